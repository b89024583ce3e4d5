import { notificationSchema, type Notification } from '@meguri/domain/notification';
import { paths } from '@meguri/domain/paths';
import {
  collection,
  doc,
  limit,
  orderBy,
  query,
  serverTimestamp,
  where,
  type Query,
} from 'firebase/firestore';
import type { Session } from '../../shared/ports/Ports';
import { commit, readAll, readPage, watchAll, type Watcher } from '../../shared/services/firestore';
import type { Cursor } from '../../shared/transforms/page';
import { LIVE_COUNT, MAX_ON_BADGE } from './NotificationsTransform';

const MARKED_AT_ONCE = 250;

function ownNotifications({ db, uid }: Session): Query {
  return query(collection(db, paths.notifications), where('userId', '==', uid));
}

function unreadNotifications(session: Session): Query {
  return query(ownNotifications(session), where('readAt', '==', null));
}

function newest(notifications: Query, count: number): Query {
  return query(notifications, orderBy('createdAt', 'desc'), limit(count));
}

export function fetchNotifications(session: Session, cursor: Cursor | null) {
  const paging = { by: 'createdAt', direction: 'desc', cursor, size: LIVE_COUNT } as const;
  return readPage(ownNotifications(session), notificationSchema, paging);
}

export function watchNewest(session: Session, watcher: Watcher<Notification[]>) {
  return watchAll(newest(ownNotifications(session), LIVE_COUNT), notificationSchema, watcher);
}

/** As many unread ones as the badge can tell apart. */
export function watchUnread(session: Session, watcher: Watcher<Notification[]>) {
  const unread = newest(unreadNotifications(session), MAX_ON_BADGE + 1);
  return watchAll(unread, notificationSchema, watcher);
}

export function markRead(session: Session, notifications: { id: string }[]): Promise<void> {
  return commit(session, transaction => {
    for (const { id } of notifications) {
      transaction.update(doc(session.db, paths.notifications, id), { readAt: serverTimestamp() });
    }
  });
}

export async function markAllRead(session: Session): Promise<void> {
  const nextUnread = newest(unreadNotifications(session), MARKED_AT_ONCE);
  let unread: Notification[];
  do {
    unread = await readAll(nextUnread, notificationSchema);
    await markRead(session, unread);
  } while (unread.length === MARKED_AT_ONCE);
}
