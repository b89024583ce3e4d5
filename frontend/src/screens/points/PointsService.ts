import { paths } from '@meguri/domain/paths';
import { ledgerEntrySchema, purchaseSchema, type Purchase } from '@meguri/domain/points';
import { collection, query, where } from 'firebase/firestore';
import type { Session } from '../../shared/ports/Ports';
import { readPage } from '../../shared/services/firestore';
import type { Cursor } from '../../shared/transforms/page';

const NEWEST_FIRST = { by: 'createdAt', direction: 'desc' } as const;

export function fetchHistory({ db, uid }: Session, cursor: Cursor | null) {
  const entries = query(collection(db, paths.ledger), where('userId', '==', uid));
  return readPage(entries, ledgerEntrySchema, { ...NEWEST_FIRST, cursor });
}

export async function fetchPendingPurchases({ db, uid }: Session): Promise<Purchase[]> {
  const pending = query(
    collection(db, paths.purchases),
    where('userId', '==', uid),
    where('status', '==', 'pending'),
  );
  return (await readPage(pending, purchaseSchema, { ...NEWEST_FIRST, cursor: null })).items;
}
