import type { Copy } from '@meguri/domain/report';
import { slicesOf, textChunkSchema, workPageSchema, type Slice } from '@meguri/domain/workContent';
import { z } from 'zod';

/** One row of a copied work. A strip is a row for each slice, so that few are mounted at once. */
export type Piece =
  | { key: string; text: string }
  | { key: string; slice: Slice; page: number; alt: string; opensPage: boolean };

export const piecesSchema: z.ZodType<Piece[]> = z.union([
  textChunkSchema.transform(({ order, text }) => [{ key: `${order}`, text }]),
  workPageSchema.transform(page =>
    slicesOf(page).map((slice, index) => ({
      key: `${page.order}-${index}`,
      slice,
      page: page.order + 1,
      alt: page.alt,
      opensPage: index === 0,
    })),
  ),
]);

export function titleOf(copy: Copy): string {
  return copy.kind === 'user' ? copy.displayName : copy.title;
}
