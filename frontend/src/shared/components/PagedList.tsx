import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import { useLayoutEffect, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RefreshControl, StyleSheet, View } from 'react-native';
import { useBackToTop } from '../hooks/useBackToTop';
import { useIsOnline } from '../hooks/useIsOnline';
import { useLoadMore } from '../hooks/useLoadMore';
import type { Paged } from '../hooks/usePaged';
import { colors, radius, space } from '../theme';
import { layout } from '../theme/layout';
import { IconButton } from './IconButton';
import { Pending } from './Pending';

export interface PagedListProps<Item> {
  list: Paged<Item>;
  header?: ReactElement;
  /** Shown only when the server said that there is nothing. */
  empty: ReactElement;
  /** Shown after the last item. */
  end?: ReactElement;
  /** The list returns to its top when this changes. */
  topKey?: unknown;
}

type ItemProps<Item> = Pick<
  FlashListProps<Item>,
  'renderItem' | 'keyExtractor' | 'getItemType' | 'numColumns' | 'contentContainerStyle'
>;

const SCREENS_AHEAD = 2;
const KEEP_OFFSET = { disabled: true };

export function PagedList<Item>({
  list,
  header,
  empty,
  end,
  topKey,
  ...itemProps
}: PagedListProps<Item> & ItemProps<Item>) {
  const { t } = useTranslation();
  const ref = useRef<FlashListRef<Item>>(null);
  const backToTop = useBackToTop();
  const isOnline = useIsOnline();
  const [isPulled, setIsPulled] = useState(false);
  const onEndReached = useLoadMore(list, topKey);
  const { items, hasMore } = list;

  useLayoutEffect(() => {
    ref.current?.scrollToOffset({ offset: 0, animated: false });
  }, [topKey]);

  function refresh(): void {
    setIsPulled(true);
    void list.refresh().finally(() => setIsPulled(false));
  }

  const pending = <Pending query={{ ...list, refetch: list.retry }} />;
  const ending = items?.length ? end : empty;
  return (
    <View style={layout.fill}>
      <FlashList
        {...itemProps}
        ref={ref}
        data={items}
        ListHeaderComponent={header}
        ListFooterComponent={!items || hasMore ? pending : ending}
        onEndReached={onEndReached}
        onEndReachedThreshold={SCREENS_AHEAD}
        onScroll={backToTop.onScroll}
        maintainVisibleContentPosition={KEEP_OFFSET}
        keyboardShouldPersistTaps="handled"
        refreshControl={
          <RefreshControl
            refreshing={isPulled && isOnline}
            onRefresh={refresh}
            tintColor={colors.accent}
            colors={[colors.accent]}
            progressBackgroundColor={colors.card}
          />
        }
      />
      {backToTop.isOffered && (
        <IconButton
          icon={ArrowUp}
          label={t('common.backToTop')}
          onPress={() => ref.current?.scrollToOffset({ offset: 0, animated: false })}
          style={styles.backToTop}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  backToTop: {
    position: 'absolute',
    right: space.lg,
    bottom: space.lg,
    borderRadius: radius.pill,
    backgroundColor: colors.accentFill,
  },
});
