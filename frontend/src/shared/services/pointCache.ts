import type { QueryClient } from '@tanstack/react-query';
import { readAgain } from './listCache';

const BOOKS = 'books';

export const bookKeys = {
  history: [BOOKS, 'history'],
  pendingPurchases: [BOOKS, 'pendingPurchases'],
  unlocks: [BOOKS, 'unlocks'],
} as const;

/** After a purchase or an unlock. The balance needs none of this: it is watched. */
export function refreshBooks(client: QueryClient): void {
  readAgain(client, [BOOKS]);
}
