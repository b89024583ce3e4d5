import { paths } from '@meguri/domain/paths';
import { addDays, addHours, formatISO, subDays } from 'date-fns';
import { invariant } from 'es-toolkit';
import type { SeedTarget } from '../seeding/target';
import { JOBS } from './jobs';
import type { SeededAccount } from './seedAccounts';

/** Requests, threads and messages. The server's trigger notes each thread's latest message. */
export async function seedJobs({ db }: SeedTarget, accounts: SeededAccount[]): Promise<void> {
  const batch = db.batch();
  for (const [index, { owner, daysLeft, threads = {}, ...fields }] of JOBS.entries()) {
    const job = db.collection(paths.jobRequests).doc();
    const ownerId = uidOf(accounts, owner);
    const postedAt = subDays(Date.now(), index + 1);
    const deadline = formatISO(addDays(Date.now(), daysLeft), { representation: 'date' });
    batch.create(job, {
      status: 'open',
      ...fields,
      id: job.id,
      ownerId,
      deadline,
      createdAt: postedAt,
    });

    for (const [creator, texts] of Object.entries(threads)) {
      const creatorId = uidOf(accounts, creator);
      const openedAt = addHours(postedAt, 1);
      batch.create(db.doc(paths.thread(job.id, creatorId)), {
        jobRequestId: job.id,
        ownerId,
        creatorId,
        latest: null,
        createdAt: openedAt,
        updatedAt: openedAt,
      });
      texts.forEach((text, turn) => {
        const message = db.collection(paths.messages(job.id, creatorId)).doc();
        const senderId = turn % 2 === 0 ? creatorId : ownerId;
        const createdAt = addHours(openedAt, turn);
        batch.create(message, { id: message.id, senderId, text, createdAt });
      });
    }
  }
  await batch.commit();
}

function uidOf(accounts: SeededAccount[], name: string): string {
  const account = accounts.find(candidate => candidate.name === name);
  invariant(account, `No sample account is named ${name}.`);
  return account.uid;
}
