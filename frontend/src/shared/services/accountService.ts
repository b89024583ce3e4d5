import { accountSchema, PLAIN_ACCOUNT, type Account } from '@meguri/domain/account';
import { paths } from '@meguri/domain/paths';
import type { Session } from '../ports/Ports';
import { readDocument, watchDocument, type Watcher } from './firestore';

export async function fetchAccount(session: Session): Promise<Account> {
  return (await readDocument(session, paths.account(session.uid), accountSchema)) ?? PLAIN_ACCOUNT;
}

export function watchAccount(session: Session, { onChange, onError }: Watcher<Account>) {
  return watchDocument(session, paths.account(session.uid), accountSchema, {
    onChange: account => onChange(account ?? PLAIN_ACCOUNT),
    onError,
  });
}
