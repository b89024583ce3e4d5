import {
  doc,
  documentId,
  getCountFromServer,
  getDocFromServer,
  getDocsFromServer,
  limit,
  onSnapshot,
  orderBy,
  query,
  runTransaction,
  startAfter,
  Timestamp,
  type DocumentSnapshot,
  type Query,
  type QuerySnapshot,
  type SnapshotMetadata,
  type Transaction,
} from 'firebase/firestore';
import { z } from 'zod';
import type { Session } from '../ports/Ports';
import { reasonOf } from '../transforms/failure';
import type { Cursor, Page } from '../transforms/page';
import { askServer } from './connection';

// Reads go to the server: offline, the SDK's memory cache would answer "nothing" as if it knew.

const PAGE_SIZE = 20;

function parseDocument<T>(snapshot: DocumentSnapshot, schema: z.ZodType<T>): T | null {
  return snapshot.exists() ? schema.parse(snapshot.data()) : null;
}

export async function readDocument<T>(
  { db }: Session,
  path: string,
  schema: z.ZodType<T>,
): Promise<T | null> {
  return parseDocument(await askServer(() => getDocFromServer(doc(db, path))), schema);
}

export async function documentExists(session: Session, path: string): Promise<boolean> {
  return (await readDocument(session, path, z.unknown())) !== null;
}

export async function readAll<T>(matching: Query, schema: z.ZodType<T>): Promise<T[]> {
  const { docs } = await askServer(() => getDocsFromServer(matching));
  return docs.map(snapshot => schema.parse(snapshot.data()));
}

export async function readCount(matching: Query): Promise<number> {
  return (await askServer(() => getCountFromServer(matching))).data().count;
}

const cursorValueSchema = z.union([
  z.string(),
  z.number(),
  z.object({ seconds: z.number(), nanoseconds: z.number() }),
]);

interface Paging {
  by: string;
  direction: 'asc' | 'desc';
  cursor: Cursor | null;
  size?: number;
  /** The SDK wants a whole path as the cursor of a collection group, and an id otherwise. */
  isGroup?: boolean;
}

export async function readPage<T>(
  matching: Query,
  schema: z.ZodType<T>,
  { by, direction, cursor, size = PAGE_SIZE, isGroup = false }: Paging,
): Promise<Page<T>> {
  let page = query(matching, orderBy(by, direction), orderBy(documentId(), direction), limit(size));
  if (cursor) {
    const { value, path } = cursor;
    const key = typeof value === 'object' ? new Timestamp(value.seconds, value.nanoseconds) : value;
    page = query(page, startAfter(key, isGroup ? path : path.split('/').pop()));
  }
  const { docs } = await askServer(() => getDocsFromServer(page));
  const last = docs[size - 1];
  return {
    items: docs.map(snapshot => schema.parse(snapshot.data())),
    next: last ? { value: cursorValueSchema.parse(last.get(by)), path: last.ref.path } : null,
  };
}

export interface Watcher<T> {
  onChange: (value: T) => void;
  onError: (error: unknown) => void;
}

/** For a document that the rules may take away, which is an answer and not a failure. */
export function nullOnceRefused<T>({ onChange, onError }: Watcher<T | null>): Watcher<T | null> {
  return {
    onChange,
    onError: error => (reasonOf(error) === 'notAllowed' ? onChange(null) : onError(error)),
  };
}

const FROM_SERVER_TOO = { includeMetadataChanges: true };

/** Passes on only what the server said. Thrown inside a listener, an error would end the app. */
function toObserver<Snapshot extends { metadata: SnapshotMetadata }, T>(
  { onChange, onError }: Watcher<T>,
  parse: (snapshot: Snapshot) => T,
) {
  return {
    error: onError,
    next(snapshot: Snapshot): void {
      try {
        if (!snapshot.metadata.fromCache) {
          onChange(parse(snapshot));
        }
      } catch (error) {
        onError(error);
      }
    },
  };
}

/** Reports what the server says, now and on each change. Returns the way to stop. */
export function watchDocument<T>(
  { db }: Session,
  path: string,
  schema: z.ZodType<T>,
  watcher: Watcher<T | null>,
): () => void {
  const parse = (snapshot: DocumentSnapshot) => parseDocument(snapshot, schema);
  return onSnapshot(doc(db, path), FROM_SERVER_TOO, toObserver(watcher, parse));
}

export function watchAll<T>(
  matching: Query,
  schema: z.ZodType<T>,
  watcher: Watcher<T[]>,
): () => void {
  const parse = ({ docs }: QuerySnapshot) => docs.map(snapshot => schema.parse(snapshot.data()));
  return onSnapshot(matching, FROM_SERVER_TOO, toObserver(watcher, parse));
}

/** Writes go in a transaction, which fails without a server. A plain write would land later. */
export function commit(
  { db }: Session,
  write: (transaction: Transaction) => unknown,
): Promise<void> {
  return askServer(() =>
    runTransaction(
      db,
      async transaction => {
        await write(transaction);
      },
      { maxAttempts: 1 },
    ),
  );
}
