import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { LucideIcon } from 'lucide-react-native';
import Bell from 'lucide-react-native/icons/bell';
import BriefcaseBusiness from 'lucide-react-native/icons/briefcase-business';
import House from 'lucide-react-native/icons/house';
import SquarePlus from 'lucide-react-native/icons/square-plus';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { HomeScreen } from '../screens/feed/HomeScreen';
import { usePush } from '../screens/notifications/usePush';
import { useUnreadBadge } from '../screens/notifications/useUnreadBadge';
import { usePurchaseUpdates } from '../screens/points/usePurchaseUpdates';
import { CrashGuard } from '../shared/components/CrashGuard';
import { useForgetBlocked } from '../shared/hooks/useBlock';
import { colors, sizes } from '../shared/theme';
import { later } from './later';
import type { ScreenProps, TabParams } from './routes';

const Tab = createBottomTabNavigator<TabParams>();

const JobsScreen = later(all => all.JobsScreen);
const NotificationsScreen = later(all => all.NotificationsScreen);
const OwnProfileScreen = later(all => all.OwnProfileScreen);

function tabIcon(Icon: LucideIcon) {
  return ({ color }: { color: string }) => <Icon size={sizes.icon} color={color} />;
}

const ICONS = {
  Home: tabIcon(House),
  Jobs: tabIcon(BriefcaseBusiness),
  NewPost: tabIcon(SquarePlus),
  Notifications: tabIcon(Bell),
  OwnProfile: tabIcon(UserRound),
};

/** A crash in one tab leaves the tab bar, and with it the rest of the app. */
function guardTab({ children }: { children: ReactElement }) {
  return <CrashGuard>{children}</CrashGuard>;
}

/** The bottom of every stack, so what has to run all the while starts here. */
export function Tabs({ navigation }: ScreenProps<'Tabs'>) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const unreadBadge = useUnreadBadge();
  usePush();
  usePurchaseUpdates();
  useForgetBlocked();

  return (
    <Tab.Navigator
      screenLayout={guardTab}
      screenOptions={({ route }) => ({
        headerShown: false,
        title: t(`tabs.${route.name}`),
        tabBarIcon: ICONS[route.name],
        tabBarInactiveTintColor: colors.secondary,
        tabBarLabelPosition: 'below-icon',
        // Five labels fill a small phone already. On iOS a long press shows one enlarged.
        tabBarAllowFontScaling: false,
        tabBarLabelStyle: styles.label,
        tabBarStyle: { height: sizes.tabBar + insets.bottom },
      })}
    >
      <Tab.Screen name="Home" component={HomeScreen} />
      <Tab.Screen name="Jobs" component={JobsScreen} />
      <Tab.Screen
        name="NewPost"
        listeners={{
          // The form opens over the tabs, with the whole screen to itself.
          tabPress: event => {
            event.preventDefault();
            navigation.navigate('Post');
          },
        }}
      >
        {() => <View />}
      </Tab.Screen>
      <Tab.Screen
        name="Notifications"
        component={NotificationsScreen}
        options={{ tabBarBadge: unreadBadge }}
      />
      <Tab.Screen name="OwnProfile" component={OwnProfileScreen} />
    </Tab.Navigator>
  );
}

const styles = StyleSheet.create({
  // The longest label needs its tab's padding too.
  label: { maxWidth: '120%', marginHorizontal: -5, fontSize: 10, lineHeight: 16 },
});
