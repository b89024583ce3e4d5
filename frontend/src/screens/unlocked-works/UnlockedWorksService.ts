import { paths } from '@meguri/domain/paths';
import { unlockSchema } from '@meguri/domain/points';
import { collection, query, where } from 'firebase/firestore';
import type { Session } from '../../shared/ports/Ports';
import { readPage } from '../../shared/services/firestore';
import type { Cursor } from '../../shared/transforms/page';

export function fetchUnlocks({ db, uid }: Session, cursor: Cursor | null) {
  const unlocks = query(collection(db, paths.unlocks), where('userId', '==', uid));
  return readPage(unlocks, unlockSchema, { by: 'createdAt', direction: 'desc', cursor });
}
