import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../../shared/components/Text';
import { colors, sizes, space } from '../../../shared/theme';
import { layout } from '../../../shared/theme/layout';

interface Props {
  icon: LucideIcon;
  label: string;
  children: ReactNode;
}

/** A row that holds its value, where a menu row would lead to it. */
export function ValueRow({ icon: Icon, label, children }: Props) {
  return (
    <View style={[layout.wrap, styles.row]}>
      <Icon size={sizes.smallIcon} color={colors.secondary} />
      <Text color="title" style={styles.label}>
        {label}
      </Text>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { columnGap: space.md, rowGap: 0, borderBottomWidth: 1, borderColor: colors.inset },
  label: { flexGrow: 1, paddingVertical: space.md },
});
