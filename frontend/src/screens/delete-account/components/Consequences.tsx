import type { LucideIcon } from 'lucide-react-native';
import Coins from 'lucide-react-native/icons/coins';
import Images from 'lucide-react-native/icons/images';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import UserRound from 'lucide-react-native/icons/user-round';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Section } from '../../../shared/components/Section';
import { Text } from '../../../shared/components/Text';
import { useAccount } from '../../../shared/hooks/useAccount';
import { colors, sizes, space, type ColorName } from '../../../shared/theme';
import { layout } from '../../../shared/theme/layout';

export function Consequences() {
  const { t } = useTranslation();
  const balance = useAccount().data?.pointBalance;
  return (
    <View style={layout.stack}>
      <Section heading={t('safety.deletion.goes.heading')}>
        <Loss icon={UserRound} text={t('safety.deletion.goes.profile')} />
        <Loss icon={Images} text={t('safety.deletion.goes.works')} />
        <Loss icon={MessagesSquare} text={t('safety.deletion.goes.jobs')} />
        {balance ? (
          <Loss icon={Coins} color="points" text={t('safety.deletion.goes.balance', { balance })} />
        ) : (
          <Loss icon={Coins} text={t('safety.deletion.goes.points')} />
        )}
        <Loss icon={LockKeyhole} color="points" text={t('safety.deletion.goes.sold')} />
      </Section>
      <Text variant="note">{t('safety.deletion.stays')}</Text>
    </View>
  );
}

interface LossProps {
  icon: LucideIcon;
  text: string;
  color?: ColorName;
}

function Loss({ icon: Icon, text, color = 'body' }: LossProps) {
  return (
    <View style={[layout.row, styles.loss]}>
      <Icon size={sizes.smallIcon} color={colors[color]} />
      <Text color={color} style={layout.fill}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  loss: { gap: space.md },
});
