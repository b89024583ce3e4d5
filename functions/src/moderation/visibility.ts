import type { Visibility } from '@meguri/domain/moderation';
import { paths } from '@meguri/domain/paths';
import type { Target } from '@meguri/domain/report';
import { FieldValue, type DocumentSnapshot, type Transaction } from 'firebase-admin/firestore';
import type { Server } from '../server';
import { textField } from '../shared/documents';
import { hasBuyers } from '../works/audience';

/** Who can see a work or a job request, and the way to change it in the same transaction. */
interface Hideable {
  visibility: Visibility;
  setHidden: (isHidden: boolean) => void;
}

/** Null for a user. */
export async function readHideable(
  server: Server,
  transaction: Transaction,
  { kind, id }: Target,
): Promise<Hideable | null> {
  return kind === 'user' ? null : (kind === 'work' ? readWork : readJob)(server, transaction, id);
}

export function visibilityOfWork(work: DocumentSnapshot): Visibility {
  switch (work.get('status')) {
    case 'published':
      return 'public';
    case 'hidden':
      return 'hidden';
    case 'deleted':
      return work.get('wasHidden') === true ? 'hidden' : 'buyersOnly';
    default:
      return 'gone';
  }
}

/** A deleted work lives on for its buyers, so it can still be hidden from them. */
async function readWork(server: Server, transaction: Transaction, id: string): Promise<Hideable> {
  const work = await transaction.get(server.db.doc(paths.work(id)));
  const isDeleted = work.get('status') === 'deleted';
  return {
    visibility: isDeleted && !(await hasBuyers(server, id)) ? 'gone' : visibilityOfWork(work),
    setHidden: isHidden => {
      const status = isHidden ? 'hidden' : 'published';
      transaction.update(work.ref, isDeleted ? { wasHidden: isHidden } : { status });
    },
  };
}

/** A restored request is open or closed, as it was before. */
async function readJob({ db }: Server, transaction: Transaction, id: string): Promise<Hideable> {
  const job = await transaction.get(db.doc(paths.jobRequest(id)));
  const ifThere = job.get('status') === 'hidden' ? 'hidden' : 'public';
  return {
    visibility: job.exists ? ifThere : 'gone',
    setHidden: isHidden => {
      const change = isHidden
        ? { status: 'hidden', formerStatus: textField(job, 'status') }
        : { status: textField(job, 'formerStatus'), formerStatus: FieldValue.delete() };
      transaction.update(job.ref, change);
    },
  };
}
