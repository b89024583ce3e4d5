import type { ThreadMessage } from '@meguri/domain/job';
import { isSameDay } from 'date-fns/isSameDay';
import { differenceBy } from 'es-toolkit';

export const WATCHED_MESSAGES = 10;

export type Outgoing = Pick<ThreadMessage, 'id' | 'text'>;

export type Row =
  | (ThreadMessage & { state: 'sent'; startsDay: boolean })
  | (Outgoing & { state: 'sending' | 'failed' });

export function withoutMessages<T extends Outgoing>(messages: T[], unwanted: Outgoing[]): T[] {
  return differenceBy(messages, unwanted, message => message.id);
}

/**
 * Which of the watched messages go before the known ones; both are newest first. If every one of
 * them is new, more may have come than are watched, and adding them would leave a gap.
 */
export function findArrivals(known: ThreadMessage[], watched: ThreadMessage[]) {
  const knownUntil = known[0]?.createdAt ?? 0;
  const arrivals = withoutMessages(watched, known).filter(each => each.createdAt >= knownUntil);
  return arrivals.length < WATCHED_MESSAGES ? arrivals : 'gap';
}

/** Newest first, like `sent`. `unsent` is oldest first; what is not being sent has failed. */
export function toRows(sent: ThreadMessage[], unsent: Outgoing[], sending: Outgoing[]): Row[] {
  const waiting = withoutMessages(unsent, sent).map((message): Row => {
    const isSending = sending.some(({ id }) => id === message.id);
    return { ...message, state: isSending ? 'sending' : 'failed' };
  });
  const arrived = sent.map((message, index): Row => {
    const before = sent[index + 1];
    const startsDay = !before || !isSameDay(before.createdAt, message.createdAt);
    return { ...message, state: 'sent', startsDay };
  });
  return [...waiting.reverse(), ...arrived];
}
