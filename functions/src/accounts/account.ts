import { accountSchema, PLAIN_ACCOUNT, type Account } from '@meguri/domain/account';
import { paths } from '@meguri/domain/paths';
import type { Server } from '../server';
import { refuse } from '../shared/callable';
import { parseDocument } from '../shared/documents';

export async function readAccount({ db }: Server, uid: string): Promise<Account> {
  return parseDocument(await db.doc(paths.account(uid)).get(), accountSchema) ?? PLAIN_ACCOUNT;
}

export async function refuseIfSuspended(server: Server, uid: string): Promise<void> {
  if ((await readAccount(server, uid)).suspended) {
    refuse('suspended');
  }
}
