import { randomUUID } from 'node:crypto';
import type { Server } from '../server';
import { refuse } from '../shared/callable';
import { changeBooks, openBook, writeIfUnchanged } from './books';
import { CATALOGUE } from './catalogue';

export async function openShop(server: Server, uid: string) {
  return {
    accountToken: await accountTokenOf(server, uid),
    // Nobody should pay for points that the server could not credit.
    packs: server.receiptVerifier ? CATALOGUE : [],
  };
}

function accountTokenOf(server: Server, uid: string): Promise<string> {
  return changeBooks(server, async transaction => {
    const book = (await openBook(server, transaction, uid)) ?? refuse('notAllowed');
    if (book.account.id) {
      return book.account.id;
    }
    const id = randomUUID();
    writeIfUnchanged(transaction, book.snapshot, { id });
    return id;
  });
}
