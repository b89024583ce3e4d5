import type { QueryClient } from '@tanstack/react-query';

const BOOKS = 'books';

export const bookKeys = {
  history: [BOOKS, 'history'],
  pendingPurchases: [BOOKS, 'pendingPurchases'],
  unlocks: [BOOKS, 'unlocks'],
} as const;

/** After a purchase or an unlock. The balance needs none of this: it is watched. */
export function refreshBooks(client: QueryClient): void {
  const books = { queryKey: [BOOKS] };
  // Invalidating alone lets a first load that is under way finish with its older answer.
  void client.cancelQueries(books).then(() => client.invalidateQueries(books));
}
