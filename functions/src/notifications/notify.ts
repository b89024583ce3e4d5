import { paths } from '@meguri/domain/paths';
import { FieldValue } from 'firebase-admin/firestore';
import type { Server } from '../server';
import type { Writer } from '../shared/documents';
import { addressTo, type Announcement } from './announcement';
import { sendPushes } from './sendPushes';

/** Adds notifications to the write that causes them. Their pushes go out once it has committed. */
export function notify(server: Server, writer: Writer, announcement: Announcement): void {
  for (const userId of announcement.userIds) {
    const notification = addressTo(userId, announcement);
    writer.set(server.db.collection(paths.notifications).doc(notification.id), {
      ...notification,
      readAt: null,
      createdAt: FieldValue.serverTimestamp(),
    });
  }
  // Pushes do not wait for a sender: they would all arrive on the day that one is supplied.
  if (server.pushSender && announcement.userIds.length > 0) {
    sendPushes.schedule(server, writer, announcement);
  }
}
