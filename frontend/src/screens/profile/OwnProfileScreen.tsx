import Pencil from 'lucide-react-native/icons/pencil';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Sprout from 'lucide-react-native/icons/sprout';
import { useTranslation } from 'react-i18next';
import { Button } from '../../shared/components/Button';
import { ErrorText } from '../../shared/components/ErrorText';
import { MenuRow } from '../../shared/components/MenuRow';
import { Message } from '../../shared/components/Message';
import { Screen } from '../../shared/components/Screen';
import { Section } from '../../shared/components/Section';
import { TopBar } from '../../shared/components/TopBar';
import { useAccount } from '../../shared/hooks/useAccount';
import { useAppNavigation } from '../../shared/hooks/useAppNavigation';
import { useProfile } from '../../shared/hooks/useProfile';
import { useSession } from '../../shared/hooks/useSession';
import { ProfileHeader } from './components/ProfileHeader';
import { ProfileWorks } from './components/ProfileWorks';
import { Shortcuts } from './components/Shortcuts';

const OWN_BIO_LINES = 2;

export function OwnProfileScreen() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { uid } = useSession();
  const { data: profile } = useProfile(uid);
  const { data: account } = useAccount();

  return (
    <Screen isTab>
      <TopBar title={t('tabs.OwnProfile')}>
        <Button
          variant="plain"
          icon={Pencil}
          label={t('common.edit')}
          onPress={() => navigation.navigate('EditProfile')}
        />
      </TopBar>
      <ProfileWorks
        uid={uid}
        empty={
          <Message icon={Sprout} text={t('profile.noWorks.own')}>
            <Button label={t('profile.noWorks.post')} onPress={() => navigation.navigate('Post')} />
          </Message>
        }
      >
        {profile && <ProfileHeader profile={profile} bioLines={OWN_BIO_LINES} />}
        {account?.suspended && (
          <Section>
            <ErrorText>{t('failures.suspended')}</ErrorText>
          </Section>
        )}
        <Shortcuts pointBalance={account?.pointBalance} />
        {account?.role === 'moderator' && (
          <MenuRow
            icon={ShieldCheck}
            label={t('profile.shortcuts.Moderation')}
            onPress={() => navigation.navigate('Moderation')}
          />
        )}
      </ProfileWorks>
    </Screen>
  );
}
