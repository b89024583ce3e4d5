import type { ScreenGuard } from '../shared/ports/device';
import NativeScreenGuard from './specs/NativeScreenGuard';

export const screenGuard: ScreenGuard = {
  setEnabled: isEnabled => NativeScreenGuard.setEnabled(isEnabled),

  onScreenshot(listener) {
    const subscription = NativeScreenGuard.onScreenshot(listener);
    return () => subscription.remove();
  },
};
