import { messageSchema, type ThreadMessage } from '@meguri/domain/job';
import { useMutation } from '@tanstack/react-query';
import { useEffect, useMemo } from 'react';
import { z } from 'zod';
import {
  useChangeDeviceValue,
  useDeviceValue,
  type DeviceValue,
} from '../../shared/hooks/useDeviceValue';
import { usePendingVariables } from '../../shared/hooks/usePendingVariables';
import { useSession } from '../../shared/hooks/useSession';
import { askServer } from '../../shared/services/connection';
import { newId } from '../../shared/services/ids';
import { sendMessage, type Parties } from './ThreadService';
import { toRows, withoutMessages, type Outgoing } from './ThreadTransform';

function outboxOf({ jobRequestId, creatorId }: Parties): DeviceValue<Outgoing[]> {
  return {
    name: `threads/${jobRequestId}_${creatorId}/unsent`,
    schema: z.array(messageSchema.pick({ id: true, text: true })),
    initial: [],
  };
}

/** A message stays on the device from the tap on Send until the server is known to have it. */
export function useOutbox(parties: Parties, sent: ThreadMessage[] | undefined) {
  const session = useSession();
  const outbox = useMemo(() => outboxOf(parties), [parties]);
  const unsent = useDeviceValue(outbox);
  const change = useChangeDeviceValue(outbox);
  const sending = usePendingVariables<Outgoing>([outbox.name]);
  const remove = (message: Outgoing) => change(all => withoutMessages(all, [message]));

  const { mutate } = useMutation({
    mutationKey: [outbox.name],
    // One at a time, so that messages arrive in the order in which they were written.
    scope: { id: outbox.name },
    mutationFn: (message: Outgoing) => askServer(() => sendMessage(session, parties, message)),
    onMutate: message => change(all => [...withoutMessages(all, [message]), message]),
    onSuccess: (_nothing, message) => remove(message),
  });

  // A message whose answer was lost turns up among the sent ones.
  useEffect(() => {
    if (sent && unsent && withoutMessages(unsent, sent).length < unsent.length) {
      change(all => withoutMessages(all, sent));
    }
  }, [change, sent, unsent]);

  return {
    rows: useMemo(() => toRows(sent ?? [], unsent ?? [], sending), [sent, unsent, sending]),
    send: (text: string) => mutate({ id: newId(session), text }),
    sendAgain: ({ id, text }: Outgoing) => mutate({ id, text }),
    remove,
  };
}

export type Outbox = ReturnType<typeof useOutbox>;
