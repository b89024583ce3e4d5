import { z } from 'zod';
import { optionalText } from './fields';
import type { RenditionPlan } from './imagePlan';
import { LIMITS } from './limits';

const BLOB_NAME = /^[0-9a-f]{32}$/;

export function isBlobPathOf(uid: string, blobPath: string): boolean {
  return blobPath.startsWith(`${uid}/`) && BLOB_NAME.test(blobPath.slice(uid.length + 1));
}

/** One size of a page. Only a long strip has more slices than the first, `blobPath`. */
const renditionSchema = z.object({
  blobPath: z.string(),
  width: z.int().positive(),
  height: z.int().positive(),
  /** The height of every slice but the last. */
  sliceHeight: z.int().positive(),
  moreSlices: z.array(z.string()).max(LIMITS.slices - 1),
});
export type Rendition = z.infer<typeof renditionSchema>;

/** The view size, and the full size if the source was larger. */
export const pageFilesSchema = renditionSchema.extend({ full: renditionSchema.nullable() });
type PageFiles = z.infer<typeof pageFilesSchema>;

export const altTextSchema = optionalText(LIMITS.altText);

/** `works/{id}/images/{part}`. */
export const workPageSchema = pageFilesSchema.extend({
  revision: z.int(),
  order: z.int(),
  alt: altTextSchema,
});
export type WorkPage = z.infer<typeof workPageSchema>;

/** `works/{id}/text/{part}`. */
export const textChunkSchema = z.object({ revision: z.int(), order: z.int(), text: z.string() });

export interface Slice {
  blobPath: string;
  width: number;
  height: number;
}

/** Describes a plan whose cuts were stored under these paths. */
export function toRendition(
  { width, height, sliceHeight }: RenditionPlan,
  [blobPath, ...moreSlices]: string[],
): Rendition {
  return renditionSchema.parse({ blobPath, moreSlices, width, height, sliceHeight });
}

export function slicesOf({ blobPath, moreSlices, width, height, sliceHeight }: Rendition): Slice[] {
  return [blobPath, ...moreSlices].map((path, index) => ({
    blobPath: path,
    width,
    height: Math.min(sliceHeight, height - index * sliceHeight),
  }));
}

export function blobPathsOf(page: PageFiles): string[] {
  const renditions = page.full ? [page, page.full] : [page];
  return renditions.flatMap(({ blobPath, moreSlices }) => [blobPath, ...moreSlices]);
}
