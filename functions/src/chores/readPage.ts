import { FieldPath, type Query, type QueryDocumentSnapshot } from 'firebase-admin/firestore';
import type { StepContext } from './defineChore';

const PAGE_SIZE = 250;

interface ChorePage {
  docs: QueryDocumentSnapshot[];
  next: string | null;
}

/** One page of a query, in the order of its documents' paths. */
export async function readPage(
  query: Query,
  cursor: string | null,
  size = PAGE_SIZE,
): Promise<ChorePage> {
  const first = query.orderBy(FieldPath.documentId()).limit(size);
  const { docs } = await (cursor ? first.startAfter(query.firestore.doc(cursor)) : first).get();
  return { docs, next: docs[size - 1]?.ref.path ?? null };
}

/** A chore step that deletes what the queries match, a page of each at a time. */
export async function deleteMatches(
  { batch }: StepContext,
  queries: Query[],
): Promise<string | null> {
  // What is deleted no longer matches, so every page is the first.
  const pages = await Promise.all(queries.map(query => readPage(query.select(), null)));
  pages.flatMap(page => page.docs).forEach(doc => batch.delete(doc.ref));
  return pages.find(page => page.next)?.next ?? null;
}
