import Ban from 'lucide-react-native/icons/ban';
import Sprout from 'lucide-react-native/icons/sprout';
import UserRoundX from 'lucide-react-native/icons/user-round-x';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '../../navigation/routes';
import { Button } from '../../shared/components/Button';
import { FollowButton } from '../../shared/components/FollowButton';
import { Message } from '../../shared/components/Message';
import { Pending } from '../../shared/components/Pending';
import { SafetyMenu } from '../../shared/components/SafetyMenu';
import { Screen } from '../../shared/components/Screen';
import { TopBar } from '../../shared/components/TopBar';
import { useAppNavigation } from '../../shared/hooks/useAppNavigation';
import { useProfile } from '../../shared/hooks/useProfile';
import { useViewer } from '../../shared/hooks/useViewer';
import { ProfileHeader } from './components/ProfileHeader';
import { ProfileWorks } from './components/ProfileWorks';

export function ProfileScreen({ route, navigation }: ScreenProps<'Profile'>) {
  const { uid } = route.params;
  const viewer = useViewer();
  const { data: profile } = useProfile(uid);
  const isBlocked = viewer.blockedIds.includes(uid);

  return (
    <Screen>
      <TopBar onBack={navigation.goBack}>
        {profile && uid !== viewer.uid && !isBlocked && (
          <SafetyMenu target={{ kind: 'user', id: uid }} ownerId={uid} />
        )}
      </TopBar>
      {isBlocked ? <BlockedPerson /> : <Person uid={uid} isViewer={uid === viewer.uid} />}
    </Screen>
  );
}

function BlockedPerson() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <Message icon={Ban} text={t('profile.blocked')}>
      <Button
        variant="outlined"
        label={t('settings.blockedUsers')}
        onPress={() => navigation.navigate('BlockedUsers', undefined, { pop: true })}
      />
    </Message>
  );
}

function Person({ uid, isViewer }: { uid: string; isViewer: boolean }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const profile = useProfile(uid);

  if (profile.data === null) {
    return <Message icon={UserRoundX} text={t('profile.gone')} />;
  }
  if (!profile.data) {
    return <Pending query={profile} />;
  }
  return (
    <ProfileWorks uid={uid} empty={<Message icon={Sprout} text={t('profile.noWorks.other')} />}>
      <ProfileHeader profile={profile.data} />
      {isViewer ? (
        <Button
          variant="outlined"
          label={t('profile.edit.title')}
          onPress={() => navigation.navigate('EditProfile')}
        />
      ) : (
        <FollowButton uid={uid} />
      )}
    </ProfileWorks>
  );
}
