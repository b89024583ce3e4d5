import type { ThreadMessage } from '@meguri/domain/job';
import Lock from 'lucide-react-native/icons/lock';
import type { Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import { Message } from '../../../shared/components/Message';
import { Pending } from '../../../shared/components/Pending';
import { Text } from '../../../shared/components/Text';
import { useIsOnline } from '../../../shared/hooks/useIsOnline';
import { useLoadMore } from '../../../shared/hooks/useLoadMore';
import type { Paged } from '../../../shared/hooks/usePaged';
import { sizes, space } from '../../../shared/theme';
import { layout } from '../../../shared/theme/layout';
import type { Row } from '../ThreadTransform';
import type { Outbox } from '../useOutbox';
import { Bubble } from './Bubble';

interface Props {
  messages: Paged<ThreadMessage>;
  outbox: Outbox;
  ref: Ref<FlatList<Row>>;
}

const SCREENS_MOUNTED = 7;
// Whoever has scrolled up to read stays where they are when a message comes.
const FOLLOW_AT_END = { minIndexForVisible: 0, autoscrollToTopThreshold: 80 };

/** Inverted, so that it rests on the newest message as the keyboard comes and goes. */
export function MessageList({ messages, outbox, ref }: Props) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const onEndReached = useLoadMore(messages);
  return (
    <FlatList
      ref={ref}
      inverted
      data={outbox.rows}
      keyExtractor={row => row.id}
      renderItem={({ item }) => (
        <Bubble
          row={item}
          onSendAgain={() => outbox.sendAgain(item)}
          onRemove={() => outbox.remove(item)}
        />
      )}
      ListHeaderComponent={<View style={!isOnline && styles.underOfflineBanner} />}
      ListFooterComponent={
        !messages.items || messages.hasMore ? (
          <Pending query={{ ...messages, refetch: messages.retry }} />
        ) : (
          <Message icon={Lock} text={t('jobs.thread.private')}>
            <Text variant="note" centered>
              {t('jobs.payment')}
            </Text>
          </Message>
        )
      }
      onEndReached={onEndReached}
      windowSize={SCREENS_MOUNTED}
      maintainVisibleContentPosition={FOLLOW_AT_END}
      keyboardShouldPersistTaps="handled"
      tabIndex={0}
      contentContainerStyle={[layout.column, styles.content]}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: space.lg, paddingVertical: space.sm },
  underOfflineBanner: { height: sizes.touch },
});
