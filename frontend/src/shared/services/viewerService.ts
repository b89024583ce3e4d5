import { accountSchema, PLAIN_ACCOUNT, type Account } from '@meguri/domain/account';
import { DEFAULT_FILTERS, filtersSchema, type Viewer } from '@meguri/domain/filters';
import { paths } from '@meguri/domain/paths';
import { collection, orderBy, query } from 'firebase/firestore';
import { z } from 'zod';
import type { Session } from '../ports/Ports';
import { readAll, readDocument, watchDocument, type Watcher } from './firestore';

const blockedIdSchema = z.object({ blockedId: z.string() }).transform(block => block.blockedId);

export async function fetchViewer(session: Session): Promise<Viewer> {
  const { db, uid } = session;
  const [filters, blockedIds] = await Promise.all([
    readDocument(session, paths.filters(uid), filtersSchema),
    readAll(
      query(collection(db, paths.blocks(uid)), orderBy('createdAt', 'desc')),
      blockedIdSchema,
    ),
  ]);
  return { uid, filters: filters ?? DEFAULT_FILTERS, blockedIds };
}

export async function fetchAccount(session: Session): Promise<Account> {
  return (await readDocument(session, paths.account(session.uid), accountSchema)) ?? PLAIN_ACCOUNT;
}

export function watchAccount(session: Session, { onChange, onError }: Watcher<Account>) {
  return watchDocument(session, paths.account(session.uid), accountSchema, {
    onChange: account => onChange(account ?? PLAIN_ACCOUNT),
    onError,
  });
}
