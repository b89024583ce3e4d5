import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../../shared/components/Text';
import { Touchable } from '../../../shared/components/Touchable';
import { colors, radius, sizes, space } from '../../../shared/theme';
import { layout } from '../../../shared/theme/layout';

interface Props {
  tag: string;
  onUnmute: () => void;
}

export function MutedTag({ tag, onUnmute }: Props) {
  const { t } = useTranslation();
  return (
    <Touchable
      label={t('settings.filters.unmute', { tag })}
      onPress={onUnmute}
      style={[layout.row, layout.shrink, styles.tag]}
    >
      <Text variant="cardTitle" style={layout.shrink}>{`#${tag}`}</Text>
      <View>
        <X size={sizes.smallIcon} color={colors.secondary} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tag: {
    paddingHorizontal: space.md,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.outline,
  },
});
