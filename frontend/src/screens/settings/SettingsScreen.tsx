import Ban from 'lucide-react-native/icons/ban';
import FileText from 'lucide-react-native/icons/file-text';
import Info from 'lucide-react-native/icons/info';
import Languages from 'lucide-react-native/icons/languages';
import LogOut from 'lucide-react-native/icons/log-out';
import Mail from 'lucide-react-native/icons/mail';
import Shield from 'lucide-react-native/icons/shield';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import UserRoundX from 'lucide-react-native/icons/user-round-x';
import { useTranslation } from 'react-i18next';
import { version } from '../../../../package.json';
import type { ScreenProps } from '../../navigation/routes';
import { Button } from '../../shared/components/Button';
import { LanguageSwitch } from '../../shared/components/LanguageSwitch';
import { MenuRow } from '../../shared/components/MenuRow';
import { Screen, ScrollBody } from '../../shared/components/Screen';
import { Section } from '../../shared/components/Section';
import { Text } from '../../shared/components/Text';
import { TopBar } from '../../shared/components/TopBar';
import { useSession } from '../../shared/hooks/useSession';
import { useSignOut } from '../../shared/hooks/useSignOut';
import { openUrl } from '../../shared/services/openUrl';
import { ValueRow } from './components/ValueRow';

const OPERATOR_LINKS = [
  { name: 'terms', icon: FileText },
  { name: 'privacy', icon: Shield },
  { name: 'contact', icon: Mail },
] as const;

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>) {
  const { t } = useTranslation();
  const { operator } = useSession();
  const signOut = useSignOut();

  return (
    <Screen>
      <TopBar title={t('settings.title')} onBack={navigation.goBack} />
      <ScrollBody>
        <Section isBare heading={t('settings.general')}>
          <ValueRow icon={Languages} label={t('settings.language')}>
            <LanguageSwitch />
          </ValueRow>
          <MenuRow
            icon={SlidersHorizontal}
            label={t('settings.filters.title')}
            onPress={() => navigation.navigate('Filters')}
          />
          <MenuRow
            icon={Ban}
            label={t('settings.blockedUsers')}
            onPress={() => navigation.navigate('BlockedUsers')}
          />
        </Section>

        <Section isBare heading={t('settings.about')}>
          {OPERATOR_LINKS.map(({ name, icon }) => (
            <MenuRow
              key={name}
              icon={icon}
              label={t(`settings.${name}`)}
              onPress={() => openUrl(operator[`${name}Url`])}
            />
          ))}
          <ValueRow icon={Info} label={t('settings.version')}>
            <Text variant="note" selectable>
              {version}
            </Text>
          </ValueRow>
        </Section>

        <Section isBare heading={t('settings.account')}>
          <MenuRow
            icon={UserRoundX}
            color="error"
            label={t('settings.deleteAccount')}
            onPress={() => navigation.navigate('DeleteAccount')}
          />
        </Section>

        <Button
          variant="outlined"
          icon={LogOut}
          label={t('signIn.signOut')}
          onPress={signOut.mutate}
          isBusy={signOut.isPending}
        />
      </ScrollBody>
    </Screen>
  );
}
