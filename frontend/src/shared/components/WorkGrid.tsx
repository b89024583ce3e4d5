import { isShownTo } from '@meguri/domain/filters';
import type { Work } from '@meguri/domain/work';
import { useQueryClient } from '@tanstack/react-query';
import { useCallback, useEffect, useMemo } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { prefetchLikes } from '../hooks/useLike';
import { useSession } from '../hooks/useSession';
import { useViewer } from '../hooks/useViewer';
import { space } from '../theme';
import { PagedList, type PagedListProps } from './PagedList';
import { WorkCard } from './WorkCard';

const GAP = space.md;
const EDGE = space.lg - GAP / 2;
const MIN_COLUMNS = 2;
const MIN_TABLET_CELL_WIDTH = 185;

const keyOf = (work: Work) => work.id;
const typeOf = (work: Work) => (work.cover ? 'image' : 'text');

/** Any list of works as cards, less those that the viewer has blocked or muted. */
export function WorkGrid({ list, header, ...props }: PagedListProps<Work>) {
  const session = useSession();
  const client = useQueryClient();
  const viewer = useViewer();
  const insets = useSafeAreaInsets();
  const room = useWindowDimensions().width - insets.left - insets.right - 2 * EDGE;
  const columns = Math.max(MIN_COLUMNS, Math.floor(room / MIN_TABLET_CELL_WIDTH));
  const cardWidth = room / columns - GAP;

  const items = useMemo(
    () => list.items?.filter(work => isShownTo(viewer, work)),
    [list.items, viewer],
  );
  useEffect(() => prefetchLikes(client, session, items ?? []), [client, session, items]);

  const renderCard = useCallback(
    ({ item }: { item: Work }) => <WorkCard work={item} width={cardWidth} />,
    [cardWidth],
  );
  return (
    <PagedList
      {...props}
      list={{ ...list, items }}
      header={header && <View style={styles.header}>{header}</View>}
      numColumns={columns}
      renderItem={renderCard}
      keyExtractor={keyOf}
      getItemType={typeOf}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: EDGE, paddingBottom: EDGE },
  header: { marginHorizontal: -EDGE },
});
