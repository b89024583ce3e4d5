import BellOff from 'lucide-react-native/icons/bell-off';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../../shared/components/Button';
import { Text } from '../../../shared/components/Text';
import { colors, sizes } from '../../../shared/theme';
import { layout } from '../../../shared/theme/layout';
import { usePushOffer } from '../usePushOffer';

export function PushOffer() {
  const { t } = useTranslation();
  const turnOn = usePushOffer();
  return (
    turnOn && (
      <View style={[layout.row, layout.column, layout.gutter]}>
        <BellOff size={sizes.smallIcon} color={colors.secondary} />
        <Text variant="note" style={layout.fill}>
          {t('notifications.push.isOff')}
        </Text>
        <Button variant="plain" label={t('notifications.push.turnOn')} onPress={turnOn} />
      </View>
    )
  );
}
