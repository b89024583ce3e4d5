import { TurboModuleRegistry, type CodegenTypes, type TurboModule } from 'react-native';

export interface Spec extends TurboModule {
  setEnabled(isEnabled: boolean): void;
  /** Fires on iOS only, and only while enabled. */
  readonly onScreenshot: CodegenTypes.EventEmitter<void>;
}

// Codegen finds the module by this default export.
export default TurboModuleRegistry.getEnforcing<Spec>('ScreenGuard');
