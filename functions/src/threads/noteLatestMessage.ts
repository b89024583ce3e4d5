import { jobRequestSchema, messageSchema, otherMember, threadSchema } from '@meguri/domain/job';
import { paths } from '@meguri/domain/paths';
import { notify } from '../notifications/notify';
import type { Server } from '../server';
import { parseDocument } from '../shared/documents';

/**
 * Copies a thread's newest message into the thread and tells its recipient. Triggers come at least
 * once and in any order, so the event's own message is not used: a late or repeated one finds
 * nothing to do.
 */
export async function noteLatestMessage(
  server: Server,
  jobId: string,
  creatorId: string,
): Promise<void> {
  const { db } = server;
  const threadRef = db.doc(paths.thread(jobId, creatorId));
  const messages = db.collection(paths.messages(jobId, creatorId)).orderBy('createdAt', 'desc');
  const job = parseDocument(await db.doc(paths.jobRequest(jobId)).get(), jobRequestSchema);

  await db.runTransaction(async transaction => {
    const thread = parseDocument(await transaction.get(threadRef), threadSchema);
    // Read without a lock: a message that slips in after this brings a trigger of its own.
    const [newest] = (await messages.limit(1).get()).docs;
    if (!job || !thread || !newest || newest.id === thread.latest?.id) {
      return;
    }
    const latest: Record<string, unknown> = newest.data();
    const { senderId } = messageSchema.parse(latest);
    transaction.update(threadRef, { latest, updatedAt: latest.createdAt });
    notify(server, transaction, {
      userIds: [otherMember(thread, senderId)],
      key: `${jobId}_${creatorId}`,
      event: { type: 'job_reply', refId: jobId, creatorId, actorId: senderId, title: job.title },
    });
  });
}
