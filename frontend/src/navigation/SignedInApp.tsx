import { useQuery } from '@tanstack/react-query';
import { useLeaveIfDeleted } from '../screens/delete-account/useDeleteAccount';
import { FirstRunScreen } from '../screens/first-run/FirstRunScreen';
import { Pending } from '../shared/components/Pending';
import { Screen } from '../shared/components/Screen';
import { useProfile, useProfileLocale } from '../shared/hooks/useProfile';
import { useSession } from '../shared/hooks/useSession';
import { viewerQuery } from '../shared/hooks/useViewer';
import { AppNavigator } from './AppNavigator';

/** Lets a person in once their profile, blocks and filters are known. */
export function SignedInApp({ firstLink }: { firstLink: string | null }) {
  const session = useSession();
  const profile = useProfile(session.uid);
  const viewer = useQuery(viewerQuery(session));
  useProfileLocale(profile.data);
  useLeaveIfDeleted(profile.data === null);

  if (profile.data === null) {
    return <FirstRunScreen />;
  }
  if (!profile.data || !viewer.data) {
    return (
      <Screen>
        <Pending query={profile.data ? viewer : profile} />
      </Screen>
    );
  }
  return <AppNavigator firstLink={firstLink} />;
}
