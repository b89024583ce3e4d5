import type { LucideIcon } from 'lucide-react-native';
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { colors, radius, sizes, space, type ColorName } from '../theme';
import { layout } from '../theme/layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

type Variant = 'filled' | 'outlined' | 'dashed' | 'plain';

interface Props {
  label: string;
  onPress: () => void;
  variant?: Variant;
  icon?: LucideIcon;
  isBusy?: boolean;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

const CONTENT_COLOR: Record<Variant, ColorName> = {
  filled: 'title',
  outlined: 'body',
  dashed: 'accentText',
  plain: 'accentText',
};

export function Button({
  label,
  onPress,
  variant = 'filled',
  icon: Icon,
  isBusy = false,
  disabled = false,
  style,
}: Props) {
  const color = CONTENT_COLOR[variant];
  return (
    <Touchable
      label={label}
      onPress={onPress}
      disabled={disabled || isBusy}
      aria-busy={isBusy}
      style={[layout.row, styles.button, styles[variant], style]}
    >
      {isBusy ? (
        <ActivityIndicator aria-hidden color={colors[color]} />
      ) : (
        Icon && <Icon size={sizes.smallIcon} color={colors[color]} />
      )}
      <Text variant="strong" color={color} centered style={layout.shrink}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    justifyContent: 'center',
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderRadius: radius.card,
  },
  filled: { backgroundColor: colors.accentFill },
  outlined: { borderWidth: 1, borderColor: colors.outline },
  dashed: { borderWidth: 1, borderStyle: 'dashed', borderColor: colors.accent },
  plain: { paddingHorizontal: space.sm },
});
