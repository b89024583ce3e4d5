import {
  pushPayloadSchema,
  type Notification,
  type NotificationEvent,
  type PushPayload,
} from '@meguri/domain/notification';
import { attempt, uniqBy } from 'es-toolkit';

/** So many of the newest notifications are watched. Older ones are fetched in pages. */
export const LIVE_COUNT = 20;
export const MAX_ON_BADGE = 9;

export function isFromAnyOf(uids: string[], event: NotificationEvent): boolean {
  return event.type !== 'purchase' && uids.includes(event.actorId);
}

export function badgeText(unreadCount: number): string | undefined {
  if (unreadCount === 0) {
    return undefined;
  }
  return unreadCount > MAX_ON_BADGE ? `${MAX_ON_BADGE}+` : String(unreadCount);
}

/** The watched notifications, then those of the fetched ones that are older. */
export function joinLive(live: Notification[], fetched: Notification[]): Notification[] {
  const edge = live[LIVE_COUNT - 1];
  const older = edge ? fetched.filter(({ createdAt }) => createdAt <= edge.createdAt) : [];
  return uniqBy([...live, ...older], ({ id }) => id);
}

/** Whether so many have arrived since the fetch that some may be in neither list. */
export function mayHaveGap(live: Notification[], liveAtFetch: Notification[]): boolean {
  const edge = live[LIVE_COUNT - 1];
  return edge !== undefined && edge.createdAt > (liveAtFetch[0]?.createdAt ?? 0);
}

/** Null for a push that this version of the app does not understand. */
export function parsePayload(payload: string): PushPayload | null {
  const [, parsed] = attempt(() => pushPayloadSchema.parse(JSON.parse(payload)));
  return parsed;
}
