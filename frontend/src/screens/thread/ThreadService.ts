import { messageSchema, type Thread, type ThreadId, type ThreadMessage } from '@meguri/domain/job';
import { notificationSchema } from '@meguri/domain/notification';
import { paths } from '@meguri/domain/paths';
import { collection, doc, limit, orderBy, query, serverTimestamp, where } from 'firebase/firestore';
import type { Session } from '../../shared/ports/Ports';
import {
  commit,
  documentExists,
  readAll,
  readPage,
  watchAll,
  type Watcher,
} from '../../shared/services/firestore';
import { Failure } from '../../shared/transforms/failure';
import { nullIfRefused } from '../../shared/transforms/nullIfRefused';
import type { Cursor } from '../../shared/transforms/page';
import { WATCHED_MESSAGES, type Outgoing } from './ThreadTransform';

/** What is known of a thread even before its first message. */
export type Parties = Pick<Thread, 'jobRequestId' | 'ownerId' | 'creatorId'>;

function messagesOf({ db }: Session, { jobRequestId, creatorId }: ThreadId) {
  return collection(db, paths.messages(jobRequestId, creatorId));
}

/** Newest first. */
export function fetchMessages(session: Session, thread: ThreadId, cursor: Cursor | null) {
  const paging = { by: 'createdAt', direction: 'desc', cursor } as const;
  return readPage(messagesOf(session, thread), messageSchema, paging);
}

export function watchNewest(session: Session, thread: ThreadId, watcher: Watcher<ThreadMessage[]>) {
  const newestFirst = query(messagesOf(session, thread), orderBy('createdAt', 'desc'));
  return watchAll(query(newestFirst, limit(WATCHED_MESSAGES)), messageSchema, watcher);
}

/**
 * The first message opens the thread. A message keeps its id and the rules refuse to overwrite one,
 * so it cannot arrive twice. It counts as sent once it can be read back, whichever try wrote it.
 */
export async function sendMessage(session: Session, parties: Parties, { id, text }: Outgoing) {
  const thread = doc(session.db, paths.thread(parties.jobRequestId, parties.creatorId));
  const message = doc(messagesOf(session, parties), id);
  const createdAt = serverTimestamp();
  const isFirst = !(await documentExists(session, thread.path));

  await commit(session, transaction => {
    if (isFirst) {
      transaction.set(thread, { ...parties, latest: null, createdAt, updatedAt: createdAt });
    }
    transaction.set(message, { id, senderId: session.uid, text, createdAt });
  }).catch(nullIfRefused);

  if (!(await documentExists(session, message.path))) {
    throw new Failure('notAllowed');
  }
}

/** Reading a thread also settles the notification that leads to it. */
export async function markRead(session: Session, { jobRequestId, creatorId }: ThreadId) {
  const { db, uid } = session;
  const notifications = collection(db, paths.notifications);
  const aboutThread = query(
    notifications,
    where('userId', '==', uid),
    where('refId', '==', jobRequestId),
    where('creatorId', '==', creatorId),
    where('readAt', '==', null),
  );
  const unread = await readAll(aboutThread, notificationSchema);

  const mark = { readAt: serverTimestamp() };
  await commit(session, transaction => {
    transaction.set(doc(db, paths.threadReadMark(uid, jobRequestId, creatorId)), mark);
    unread.forEach(({ id }) => transaction.update(doc(notifications, id), mark));
  });
}
