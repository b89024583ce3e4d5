import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, space } from '../theme';
import { layout } from '../theme/layout';
import { Text } from './Text';

interface Props {
  icon: LucideIcon;
  text: string;
  /** What to do next. */
  children?: ReactNode;
}

/** Stands where content would: nothing here, the end, or a failure. */
export function Message({ icon: Icon, text, children }: Props) {
  return (
    <View style={[layout.centered, styles.message]}>
      <Icon size={40} strokeWidth={1.5} color={colors.secondary} />
      <Text centered>{text}</Text>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  message: { gap: space.lg, paddingHorizontal: space.xl, paddingVertical: 2 * space.xl },
});
