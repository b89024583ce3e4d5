import { paths } from '@meguri/domain/paths';
import { profileSchema } from '@meguri/domain/user';
import { workSchema } from '@meguri/domain/work';
import { collection, query, where } from 'firebase/firestore';
import type { Session } from '../../shared/ports/Ports';
import { readPage } from '../../shared/services/firestore';
import { searchWorksByTitle, startingWith } from '../../shared/services/searchService';
import { publishedWorks } from '../../shared/services/workService';
import type { Cursor, Page } from '../../shared/transforms/page';
import type { Search } from './SearchTransform';

/** Where each query of a search goes on. Null stands for one that has ended. */
export type Cursors = (Cursor | null)[];

async function readSideBySide<Item>(
  cursors: Cursors | null,
  readers: ((cursor: Cursor | null) => Promise<Page<Item>>)[],
): Promise<Page<Item, Cursors>> {
  const pages = await Promise.all(
    readers.map(async (read, index) => {
      const cursor = cursors?.[index] ?? null;
      return cursors && !cursor ? { items: [], next: null } : read(cursor);
    }),
  );
  const next = pages.map(page => page.next);
  return { items: pages.flatMap(page => page.items), next: next.some(Boolean) ? next : null };
}

/** Titles come in the order of their letters, and a tag's works in the day's random order. */
export function searchWorks(session: Session, { text, word }: Search, cursors: Cursors | null) {
  const tagged = query(publishedWorks(session), where('tagKeys', 'array-contains', word));
  return readSideBySide(cursors, [
    cursor => searchWorksByTitle(session, text, cursor),
    cursor => readPage(tagged, workSchema, { by: 'randKey', direction: 'asc', cursor }),
  ]);
}

export function searchCreators({ db }: Session, { text, word }: Search, cursors: Cursors | null) {
  const byStartOf = (by: string, prefix: string) => (cursor: Cursor | null) => {
    const matching = startingWith(collection(db, paths.users), by, prefix);
    return readPage(matching, profileSchema, { by, direction: 'asc', cursor });
  };
  return readSideBySide(cursors, [byStartOf('handle', word), byStartOf('searchKey', text)]);
}
