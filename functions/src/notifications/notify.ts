import type { NotificationEvent } from '@meguri/domain/notification';
import { paths } from '@meguri/domain/paths';
import { FieldValue } from 'firebase-admin/firestore';
import type { Server } from '../server';
import type { Writer } from '../shared/documents';

interface Announcement {
  userIds: string[];
  /** Names the occasion: a user has one notification for each key, the latest. */
  key: string;
  event: NotificationEvent;
}

/** Adds notifications to the write that causes them. */
export function notify(
  { db }: Server,
  writer: Writer,
  { userIds, key, event }: Announcement,
): void {
  for (const userId of userIds) {
    const id = `${userId}_${event.type}_${key}`;
    writer.set(db.collection(paths.notifications).doc(id), {
      ...event,
      id,
      userId,
      readAt: null,
      createdAt: FieldValue.serverTimestamp(),
    });
  }
}
