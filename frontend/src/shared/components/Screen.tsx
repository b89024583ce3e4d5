import type { ReactNode, Ref } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { SafeAreaView, type Edge } from 'react-native-safe-area-context';
import { useIsOnline } from '../hooks/useIsOnline';
import { colors, sizes, space } from '../theme';
import { layout } from '../theme/layout';

interface Props {
  /** The tab bar keeps clear of the home bar itself. */
  isTab?: boolean;
  children: ReactNode;
}

const ABOVE_TABS: Edge[] = ['top', 'left', 'right'];

/** The ground of a screen, clear of the system's bars and of the keyboard. */
export function Screen({ isTab = false, children }: Props) {
  return (
    <SafeAreaView edges={isTab ? ABOVE_TABS : undefined} style={styles.screen}>
      <KeyboardAvoidingView behavior="padding" style={layout.fill}>
        {children}
      </KeyboardAvoidingView>
    </SafeAreaView>
  );
}

/** A screen's scrolling column of sections. */
export function ScrollBody({ children, ref }: { children: ReactNode; ref?: Ref<ScrollView> }) {
  const isOnline = useIsOnline();
  return (
    <ScrollView
      ref={ref}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[layout.column, styles.body, !isOnline && styles.clearOfOfflineBanner]}
    >
      {children}
    </ScrollView>
  );
}

/** A list of rows with its controls, as wide on a tablet as a ScrollBody. */
export function ListBody({ children }: { children: ReactNode }) {
  return <View style={[layout.fill, layout.column]}>{children}</View>;
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.page },
  body: { gap: space.xl, padding: space.lg, paddingBottom: space.xl },
  clearOfOfflineBanner: { paddingBottom: 2 * sizes.tabBar },
});
