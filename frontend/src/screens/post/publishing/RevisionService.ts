import { paths } from '@meguri/domain/paths';
import { unifyLineEnds } from '@meguri/domain/text/characters';
import { splitIntoChunks } from '@meguri/domain/text/chunks';
import { workSchema, workStateSchema, type Work } from '@meguri/domain/work';
import { chunk } from 'es-toolkit';
import { doc, serverTimestamp } from 'firebase/firestore';
import pLimit from 'p-limit';
import type { Session } from '../../../shared/ports/Ports';
import { commit, readDocument } from '../../../shared/services/firestore';
import { Failure } from '../../../shared/transforms/failure';
import type { DraftPage } from '../drafts/draft';
import { allEnded } from './allEnded';

// Small enough for each write to meet its deadline on a slow line.
const PARTS_PER_WRITE = { pages: 25, chunks: 5 };
const WRITES_AT_ONCE = 2;

interface Part {
  path: string;
  data: object;
}

/** A revision's pages or chunks, in the groups in which they are written. */
type Parts = Part[][];

interface NextRevision {
  workId: string;
  revision: number;
}

/** Makes sure that the work has a document. Gives the work as published, or null before that. */
export async function claimWork(session: Session, workId: string): Promise<Work | null> {
  const path = paths.work(workId);
  const stored = await readDocument(session, path, workStateSchema.loose());
  if (!stored) {
    const draft = { id: workId, creatorId: session.uid, status: 'draft', revision: 0 };
    await commit(session, write =>
      write.set(doc(session.db, path), { ...draft, createdAt: serverTimestamp() }),
    );
  } else if (stored.status === 'hidden' || stored.status === 'deleted') {
    throw new Failure(stored.status === 'hidden' ? 'workHidden' : 'gone');
  }
  return stored?.status === 'published' ? workSchema.parse(stored) : null;
}

export function pageParts({ workId, revision }: NextRevision, pages: DraftPage[]): Parts {
  const parts = pages.map(({ files, alt }, order) => ({
    path: paths.page(workId, revision, order),
    data: { ...files, revision, order, alt: alt.trim() },
  }));
  return chunk(parts, PARTS_PER_WRITE.pages);
}

export function bodyParts({ workId, revision }: NextRevision, body: string[]): Parts {
  const parts = splitIntoChunks(unifyLineEnds(body.join(''))).map((text, order) => ({
    path: paths.chunk(workId, revision, order),
    data: { revision, order, text },
  }));
  return chunk(parts, PARTS_PER_WRITE.chunks);
}

/** Once cancelled, it begins no further write. */
export async function writeParts(session: Session, parts: Parts, signal: AbortSignal) {
  const writing = pLimit(WRITES_AT_ONCE);
  async function writeGroup(group: Part[]): Promise<void> {
    if (!signal.aborted) {
      await commit(session, write =>
        group.map(({ path, data }) => write.set(doc(session.db, path), data)),
      );
    }
  }
  await allEnded(parts.map(group => writing(writeGroup, group)));
}
