import { isTextGenre } from '@meguri/domain/genre';
import { paths } from '@meguri/domain/paths';
import { copySchema, type Copy, type Target } from '@meguri/domain/report';
import type {
  DocumentSnapshot,
  QueryDocumentSnapshot,
  Transaction,
} from 'firebase-admin/firestore';
import { filesOfPage } from '../files/releaseFiles';
import type { Server } from '../server';
import { refuse } from '../shared/callable';
import { textField } from '../shared/documents';
import { visibilityOfWork } from './visibility';

export interface Evidence {
  target: Target;
  ownerId: string;
  copy: Copy;
}

const SOURCES = {
  work: { pathOf: paths.work, ownerField: 'creatorId' },
  job: { pathOf: paths.jobRequest, ownerField: 'ownerId' },
  user: { pathOf: paths.user, ownerField: 'authSubject' },
};

/** The target as it is now. What the reporter may not see is refused as gone. */
export async function readEvidence(
  server: Server,
  transaction: Transaction,
  reporterId: string,
  target: Target,
): Promise<Evidence> {
  const { pathOf, ownerField } = SOURCES[target.kind];
  const source = await transaction.get(server.db.doc(pathOf(target.id)));
  const maySee =
    target.kind === 'work'
      ? await maySeeWork(server, reporterId, source)
      : source.exists && source.get('status') !== 'hidden';
  if (!maySee) {
    refuse('gone');
  }
  return {
    target,
    ownerId: textField(source, ownerField),
    copy: copySchema.parse({ ...source.data(), kind: target.kind }),
  };
}

async function maySeeWork({ db }: Server, uid: string, work: DocumentSnapshot): Promise<boolean> {
  const visibility = visibilityOfWork(work);
  return visibility === 'buyersOnly'
    ? (await db.doc(paths.unlock(uid, work.id)).get()).exists
    : visibility === 'public';
}

/** A reported work's pages or chunks, unless the case has that revision already. */
export async function readPartsToCopy(
  { db }: Server,
  transaction: Transaction,
  caseId: string,
  { target, copy }: Evidence,
): Promise<QueryDocumentSnapshot[]> {
  if (
    copy.kind !== 'work' ||
    (await transaction.get(db.doc(paths.copiedPart(caseId, copy.revision, 0)))).exists
  ) {
    return [];
  }
  const parts = isTextGenre(copy.genre) ? paths.chunks(target.id) : paths.pages(target.id);
  return (await transaction.get(db.collection(parts).where('revision', '==', copy.revision))).docs;
}

/** The pictures that a moderator needs in order to see a copy and its newly copied parts. */
export function filesOfEvidence(copy: Copy, parts: QueryDocumentSnapshot[]): string[] {
  if (copy.kind === 'work' && copy.cover && parts.length > 0) {
    return [copy.cover.thumbnailPath, ...parts.flatMap(filesOfPage)];
  }
  return copy.kind === 'user' && copy.avatarUrl ? [copy.avatarUrl] : [];
}
