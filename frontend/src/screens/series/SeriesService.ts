import { workSchema } from '@meguri/domain/work';
import type { Session } from '../../shared/ports/Ports';
import { readPage } from '../../shared/services/firestore';
import { publishedParts } from '../../shared/services/linkService';
import type { Cursor } from '../../shared/transforms/page';

export function fetchParts(session: Session, seriesId: string, cursor: Cursor | null) {
  const paging = { by: 'seriesOrder', direction: 'asc', cursor } as const;
  return readPage(publishedParts(session, seriesId), workSchema, paging);
}
