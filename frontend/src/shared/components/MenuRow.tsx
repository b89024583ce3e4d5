import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { StyleSheet } from 'react-native';
import { colors, sizes, space, type ColorName } from '../theme';
import { layout } from '../theme/layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props {
  label: string;
  onPress: () => void;
  icon?: LucideIcon;
  /** Stands before the chevron. */
  detail?: string;
  color?: ColorName;
}

export function MenuRow({ label, onPress, icon: Icon, detail, color = 'title' }: Props) {
  return (
    <Touchable
      label={label}
      accessibilityHint={detail}
      onPress={onPress}
      style={[layout.row, styles.row]}
    >
      {Icon && <Icon size={sizes.smallIcon} color={colors.secondary} />}
      <Text color={color} style={layout.fill}>
        {label}
      </Text>
      {detail ? <Text variant="note">{detail}</Text> : null}
      <ChevronRight size={sizes.smallIcon} color={colors.secondary} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    gap: space.md,
    paddingVertical: space.md,
    borderBottomWidth: 1,
    borderColor: colors.inset,
  },
});
