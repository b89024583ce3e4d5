import { toSearchKey } from '@meguri/domain/text/normalize';
import { workSchema } from '@meguri/domain/work';
import { query, where, type Query } from 'firebase/firestore';
import type { Session } from '../ports/Ports';
import type { Cursor } from '../transforms/page';
import { readPage } from './firestore';
import { publishedWorks } from './workService';

// The usual \uf8ff would end the range before full-width punctuation and emoji.
const LAST_CODE_POINT = '\u{10FFFF}';

export function startingWith(matching: Query, field: string, prefix: string): Query {
  return query(matching, where(field, '>=', prefix), where(field, '<=', prefix + LAST_CODE_POINT));
}

export function searchWorksByTitle(session: Session, typed: string, cursor: Cursor | null) {
  const matching = startingWith(publishedWorks(session), 'searchKey', toSearchKey(typed));
  return readPage(matching, workSchema, { by: 'searchKey', direction: 'asc', cursor });
}
