import { paths } from '@meguri/domain/paths';
import { outlineSchema, type Outline } from '@meguri/domain/text/outline';
import type { Work } from '@meguri/domain/work';
import { textChunkSchema, workPageSchema, type WorkPage } from '@meguri/domain/workContent';
import { collection, query, where } from 'firebase/firestore';
import type { z } from 'zod';
import type { Session } from '../ports/Ports';
import { Failure } from '../transforms/failure';
import { documentExists, readAll, readDocument } from './firestore';

export type Revision = Pick<Work, 'id' | 'revision'>;

export function fetchPages({ db }: Session, { id, revision }: Revision): Promise<WorkPage[]> {
  const pages = query(collection(db, paths.pages(id)), where('revision', '==', revision));
  return readAll(pages, workPageSchema);
}

export async function fetchBody({ db }: Session, { id, revision }: Revision): Promise<string> {
  const chunks = query(collection(db, paths.chunks(id)), where('revision', '==', revision));
  return (await readAll(chunks, textChunkSchema)).map(chunk => chunk.text).join('');
}

export async function fetchChunk(session: Session, work: Revision, order: number): Promise<string> {
  return (await readPart(session, paths.chunk(work.id, work.revision, order), textChunkSchema))
    .text;
}

export function fetchOutline(session: Session, work: Revision): Promise<Outline> {
  return readPart(session, paths.outline(work.id), outlineSchema);
}

export function fetchIsUnlocked(session: Session, workId: string): Promise<boolean> {
  return documentExists(session, paths.unlock(session.uid, workId));
}

async function readPart<T>(session: Session, path: string, schema: z.ZodType<T>): Promise<T> {
  const part = await readDocument(session, path, schema);
  if (part === null) {
    throw new Failure('gone');
  }
  return part;
}
