import { Pressable, type PressableProps } from 'react-native';

/** Takes the taps on a page, and leaves its alt text and its buttons to screen readers. */
export function TapArea(props: Pick<PressableProps, 'onPress' | 'style' | 'children'>) {
  return <Pressable accessible={false} tabIndex={-1} android_disableSound {...props} />;
}
