import type { JobFields } from '@meguri/domain/job';
import { paths } from '@meguri/domain/paths';
import { doc, serverTimestamp } from 'firebase/firestore';
import type { Session } from '../../shared/ports/Ports';
import { commit } from '../../shared/services/firestore';

/** Creates the request or edits it, so posting again after a lost answer makes no second one. */
export function saveJob(session: Session, id: string, fields: JobFields): Promise<void> {
  const job = doc(session.db, paths.jobRequest(id));
  const whenNew = { id, ownerId: session.uid, status: 'open', createdAt: serverTimestamp() };
  return commit(session, async transaction =>
    (await transaction.get(job)).exists()
      ? transaction.update(job, fields)
      : transaction.set(job, { ...fields, ...whenNew }),
  );
}
