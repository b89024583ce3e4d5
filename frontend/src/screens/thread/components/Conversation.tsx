import { otherMember, type JobRequest, type ThreadMessage } from '@meguri/domain/job';
import { useMemo, useRef } from 'react';
import type { FlatList } from 'react-native';
import { BottomBar } from '../../../shared/components/BottomBar';
import { Text } from '../../../shared/components/Text';
import { useSession } from '../../../shared/hooks/useSession';
import { useWhyNoWriting } from '../../../shared/hooks/useWhyNoWriting';
import type { Row } from '../ThreadTransform';
import { useMarkRead } from '../useMarkRead';
import { useMessages } from '../useMessages';
import { useOutbox } from '../useOutbox';
import { Composer } from './Composer';
import { MessageList } from './MessageList';
import { ThreadHeader } from './ThreadHeader';

interface Props {
  job: JobRequest;
  creatorId: string;
  latest: ThreadMessage | null | undefined;
}

export function Conversation({ job, creatorId, latest }: Props) {
  const { id: jobRequestId, ownerId } = job;
  const parties = useMemo(
    () => ({ jobRequestId, ownerId, creatorId }),
    [jobRequestId, ownerId, creatorId],
  );
  const otherId = otherMember(parties, useSession().uid);
  const whyNoWriting = useWhyNoWriting(job, otherId);
  const messages = useMessages(parties);
  const outbox = useOutbox(parties, messages.items);
  const list = useRef<FlatList<Row>>(null);
  useMarkRead(parties, latest);

  function send(text: string): void {
    outbox.send(text);
    list.current?.scrollToOffset({ offset: 0, animated: false });
  }

  return (
    <>
      <ThreadHeader job={job} otherId={otherId} />
      <MessageList ref={list} messages={messages} outbox={outbox} />
      <BottomBar>
        {whyNoWriting ? (
          <Text variant="note" centered>
            {whyNoWriting}
          </Text>
        ) : (
          <Composer thread={parties} onSend={send} />
        )}
      </BottomBar>
    </>
  );
}
