import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, sizes, space } from '../theme';
import { layout } from '../theme/layout';
import { Text } from './Text';

interface Props {
  icon: LucideIcon;
  text: string;
  /** What to do next. */
  children?: ReactNode;
}

/** Japanese wraps in mid-word, which centred text shows badly. */
const oneSentenceALine = (text: string) => text.replace(/。(?=.)/g, '。\n');

/** Stands where content would: nothing here, the end, or a failure. */
export function Message({ icon: Icon, text, children }: Props) {
  return (
    <View style={[layout.centered, styles.message]}>
      <Icon size={40} strokeWidth={1.5} color={colors.secondary} />
      <Text centered>{oneSentenceALine(text)}</Text>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  message: {
    alignSelf: 'center',
    maxWidth: sizes.dialog,
    gap: space.lg,
    paddingHorizontal: space.xl,
    paddingVertical: 2 * space.xl,
  },
});
