import type { LucideIcon } from 'lucide-react-native';
import type { StyleProp, ViewStyle } from 'react-native';
import { colors, sizes, type ColorName } from '../theme';
import { layout } from '../theme/layout';
import { Touchable } from './Touchable';

interface Props {
  icon: LucideIcon;
  label: string;
  onPress: () => void;
  color?: ColorName;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function IconButton({ icon: Icon, color = 'title', style, ...props }: Props) {
  return (
    <Touchable {...props} style={[layout.centered, style]}>
      <Icon size={sizes.icon} color={colors[color]} />
    </Touchable>
  );
}
