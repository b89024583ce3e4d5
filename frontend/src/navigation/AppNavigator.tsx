import { DarkTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useEffect, useMemo, type ReactElement } from 'react';
import { TagFeedScreen } from '../screens/feed/TagFeedScreen';
import { CrashGuard } from '../shared/components/CrashGuard';
import { useSession } from '../shared/hooks/useSession';
import { colors } from '../shared/theme';
import { later, preloadLaterScreens } from './later';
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

const SCREENS = (
  <>
    <Stack.Screen name="Tabs" component={Tabs} />
    <Stack.Screen name="TagFeed" component={TagFeedScreen} />
    <Stack.Screen name="Search" component={later(all => all.SearchScreen)} />
    <Stack.Screen name="RecentWorks" component={later(all => all.RecentWorksScreen)} />
    <Stack.Screen name="Work" component={later(all => all.WorkScreen)} />
    <Stack.Screen name="Series" component={later(all => all.SeriesScreen)} />
    <Stack.Screen name="ImageReader" component={later(all => all.ImageReaderScreen)} />
    <Stack.Screen name="TextReader" component={later(all => all.TextReaderScreen)} />
    <Stack.Screen name="Post" component={later(all => all.PostScreen)} />
    <Stack.Screen name="Drafts" component={later(all => all.DraftsScreen)} />
    <Stack.Screen name="PostingDefaults" component={later(all => all.PostingDefaultsScreen)} />
    <Stack.Screen name="Profile" component={later(all => all.ProfileScreen)} />
    <Stack.Screen name="EditProfile" component={later(all => all.EditProfileScreen)} />
    <Stack.Screen name="Follows" component={later(all => all.FollowsScreen)} />
    <Stack.Screen name="LikedWorks" component={later(all => all.LikedWorksScreen)} />
    <Stack.Screen name="UnlockedWorks" component={later(all => all.UnlockedWorksScreen)} />
    <Stack.Screen name="Points" component={later(all => all.PointsScreen)} />
    <Stack.Screen name="Job" component={later(all => all.JobScreen)} />
    <Stack.Screen name="JobForm" component={later(all => all.JobFormScreen)} />
    <Stack.Screen name="MyJobs" component={later(all => all.MyJobsScreen)} />
    <Stack.Screen name="Thread" component={later(all => all.ThreadScreen)} />
    <Stack.Screen name="Settings" component={later(all => all.SettingsScreen)} />
    <Stack.Screen name="Filters" component={later(all => all.FiltersScreen)} />
    <Stack.Screen name="BlockedUsers" component={later(all => all.BlockedUsersScreen)} />
    <Stack.Screen name="DeleteAccount" component={later(all => all.DeleteAccountScreen)} />
    <Stack.Screen name="Moderation" component={later(all => all.ModerationScreen)} />
    <Stack.Screen name="ModerationCase" component={later(all => all.CaseScreen)} />
  </>
);

export function AppNavigator({ firstLink }: { firstLink: string | null }) {
  const { operator } = useSession();
  const linking = useMemo(() => linkingOptions(operator), [operator]);
  useEffect(preloadLaterScreens, []);
  return (
    <NavigationContainer
      theme={theme}
      linking={linking}
      initialState={stateFromLink(operator, firstLink)}
      documentTitle={{ enabled: false }}
    >
      <Stack.Navigator screenOptions={{ headerShown: false }} screenLayout={guardScreen}>
        {SCREENS}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
