import type { ComponentType } from 'react';
import { AppRegistry } from 'react-native';

/** What MainActivity.kt and AppDelegate.swift ask for. */
const ROOT_NAME = 'Meguri';

export function registerRoot<Props extends object>(Root: ComponentType<Props>, props: Props): void {
  AppRegistry.registerComponent(ROOT_NAME, () => () => <Root {...props} />);
}
