import type { UseQueryResult } from '@tanstack/react-query';
import { StyleSheet, View } from 'react-native';
import { Pending } from '../../../shared/components/Pending';
import { useIsOnline } from '../../../shared/hooks/useIsOnline';
import { colors, radius, sizes, space } from '../../../shared/theme';

/** Stands in for text that is not here. A message gets the app's own ground, whatever the paper. */
export function Awaited({ query }: { query: UseQueryResult }) {
  const isOnline = useIsOnline();
  const hasMessage = !query.isFetching && (query.isError || !isOnline);
  return (
    <View style={[styles.awaited, hasMessage && styles.message]}>
      <Pending query={query} />
    </View>
  );
}

const styles = StyleSheet.create({
  awaited: { marginHorizontal: space.lg, marginVertical: sizes.topBar + space.lg },
  message: { borderRadius: radius.card, backgroundColor: colors.card },
});
