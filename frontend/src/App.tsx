import { StatusBar, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { SignedInApp } from './navigation/SignedInApp';
import { useLaunch } from './navigation/useLaunch';
import { SignInScreen } from './screens/sign-in/SignInScreen';
import { CrashGuard } from './shared/components/CrashGuard';
import { Notices } from './shared/components/Notices';
import { SessionProvider } from './shared/components/SessionProvider';
import type { Ports } from './shared/ports/Ports';
import { colors } from './shared/theme';

/** Meguri on any platform. An entry point builds the ports. */
export function App({ ports }: { ports: Ports }) {
  const launch = useLaunch(ports);
  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <StatusBar barStyle="light-content" />
        <CrashGuard>
          {launch?.uid === null && <SignInScreen ports={ports} />}
          {launch?.uid ? (
            <SessionProvider key={launch.uid} ports={ports} uid={launch.uid}>
              <SignedInApp firstLink={launch.link} />
            </SessionProvider>
          ) : null}
        </CrashGuard>
        <Notices />
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1, backgroundColor: colors.page },
});
