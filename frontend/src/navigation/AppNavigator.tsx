import { DarkTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo, type ReactElement } from 'react';
import { BlockedUsersScreen } from '../screens/blocked-users/BlockedUsersScreen';
import { DeleteAccountScreen } from '../screens/delete-account/DeleteAccountScreen';
import { EditProfileScreen } from '../screens/edit-profile/EditProfileScreen';
import { TagFeedScreen } from '../screens/feed/TagFeedScreen';
import { FiltersScreen } from '../screens/filters/FiltersScreen';
import { FollowsScreen } from '../screens/follows/FollowsScreen';
import { ImageReaderScreen } from '../screens/image-reader/ImageReaderScreen';
import { JobFormScreen } from '../screens/job-form/JobFormScreen';
import { JobScreen } from '../screens/jobs/JobScreen';
import { MyJobsScreen } from '../screens/jobs/MyJobsScreen';
import { LikedWorksScreen } from '../screens/liked-works/LikedWorksScreen';
import { CaseScreen } from '../screens/moderation/CaseScreen';
import { ModerationScreen } from '../screens/moderation/ModerationScreen';
import { PointsScreen } from '../screens/points/PointsScreen';
import { DraftsScreen } from '../screens/post/DraftsScreen';
import { PostScreen } from '../screens/post/PostScreen';
import { PostingDefaultsScreen } from '../screens/post/PostingDefaultsScreen';
import { ProfileScreen } from '../screens/profile/ProfileScreen';
import { RecentWorksScreen } from '../screens/recent-works/RecentWorksScreen';
import { SearchScreen } from '../screens/search/SearchScreen';
import { SeriesScreen } from '../screens/series/SeriesScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { TextReaderScreen } from '../screens/text-reader/TextReaderScreen';
import { ThreadScreen } from '../screens/thread/ThreadScreen';
import { UnlockedWorksScreen } from '../screens/unlocked-works/UnlockedWorksScreen';
import { WorkScreen } from '../screens/work/WorkScreen';
import { CrashGuard } from '../shared/components/CrashGuard';
import { useSession } from '../shared/hooks/useSession';
import { colors } from '../shared/theme';
import { linkingOptions, stateFromLink } from './linking';
import type { StackParams } from './routes';
import { Tabs } from './Tabs';

const Stack = createNativeStackNavigator<StackParams>();

const theme: Theme = {
  ...DarkTheme,
  colors: {
    primary: colors.accentText,
    background: colors.page,
    card: colors.card,
    text: colors.title,
    border: colors.inset,
    notification: colors.accentFill,
  },
};

interface ScreenLayoutProps {
  children: ReactElement;
  navigation: { canGoBack: () => boolean; goBack: () => void };
}

function guardScreen({ children, navigation }: ScreenLayoutProps) {
  return (
    <CrashGuard onBack={navigation.canGoBack() ? navigation.goBack : undefined}>
      {children}
    </CrashGuard>
  );
}

export function AppNavigator({ firstLink }: { firstLink: string | null }) {
  const { operator } = useSession();
  const linking = useMemo(() => linkingOptions(operator), [operator]);
  return (
    <NavigationContainer
      theme={theme}
      linking={linking}
      initialState={stateFromLink(operator, firstLink)}
      documentTitle={{ enabled: false }}
    >
      <Stack.Navigator screenOptions={{ headerShown: false }} screenLayout={guardScreen}>
        <Stack.Screen name="Tabs" component={Tabs} />
        <Stack.Screen name="TagFeed" component={TagFeedScreen} />
        <Stack.Screen name="Search" component={SearchScreen} />
        <Stack.Screen name="RecentWorks" component={RecentWorksScreen} />
        <Stack.Screen name="Work" component={WorkScreen} />
        <Stack.Screen name="Series" component={SeriesScreen} />
        <Stack.Screen name="ImageReader" component={ImageReaderScreen} />
        <Stack.Screen name="TextReader" component={TextReaderScreen} />
        <Stack.Screen name="Post" component={PostScreen} />
        <Stack.Screen name="Drafts" component={DraftsScreen} />
        <Stack.Screen name="PostingDefaults" component={PostingDefaultsScreen} />
        <Stack.Screen name="Profile" component={ProfileScreen} />
        <Stack.Screen name="EditProfile" component={EditProfileScreen} />
        <Stack.Screen name="Follows" component={FollowsScreen} />
        <Stack.Screen name="LikedWorks" component={LikedWorksScreen} />
        <Stack.Screen name="UnlockedWorks" component={UnlockedWorksScreen} />
        <Stack.Screen name="Points" component={PointsScreen} />
        <Stack.Screen name="Job" component={JobScreen} />
        <Stack.Screen name="JobForm" component={JobFormScreen} />
        <Stack.Screen name="MyJobs" component={MyJobsScreen} />
        <Stack.Screen name="Thread" component={ThreadScreen} />
        <Stack.Screen name="Settings" component={SettingsScreen} />
        <Stack.Screen name="Filters" component={FiltersScreen} />
        <Stack.Screen name="BlockedUsers" component={BlockedUsersScreen} />
        <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
        <Stack.Screen name="Moderation" component={ModerationScreen} />
        <Stack.Screen name="ModerationCase" component={CaseScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
