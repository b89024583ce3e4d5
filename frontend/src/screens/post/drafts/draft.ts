import { directionSchema, genreSchema } from '@meguri/domain/genre';
import { postingOptionsSchema } from '@meguri/domain/work';
import { pageFilesSchema } from '@meguri/domain/workContent';
import { z } from 'zod';

const draftPageSchema = z.object({
  id: z.string(),
  alt: z.string(),
  /** The paths are chosen as the page is added, so that sending again replaces and never adds. */
  files: pageFilesSchema,
  /** Sent only if this page is the first. A published later page has no colour yet. */
  thumbnail: z.object({ blobPath: z.string(), color: z.string().nullable() }),
  /** The file on this device. Null for a page that is already published. */
  picked: z
    .object({
      name: z.string(),
      sourcePath: z.string(),
      previewPath: z.string(),
      mimeType: z.enum(['image/webp', 'image/jpeg', 'image/png']),
      width: z.number(),
      height: z.number(),
      orientation: z.number(),
    })
    .nullable(),
});
export type DraftPage = z.infer<typeof draftPageSchema>;

const linkedWorkSchema = z.object({ id: z.string(), title: z.string() });
export type LinkedWork = z.infer<typeof linkedWorkSchema>;

export const LINK_KINDS = ['previous', 'next', 'related'] as const;
export type LinkKind = (typeof LINK_KINDS)[number];
export type DraftLinks = Record<LinkKind, LinkedWork[]>;

const typedOptionsSchema = postingOptionsSchema.extend({ pointPrice: z.string() });
export type TypedOptions = z.infer<typeof typedOptionsSchema>;

/** The form as typed. It has no limits: a draft keeps whatever was entered. */
const draftValuesSchema = typedOptionsSchema.extend({
  genre: genreSchema,
  title: z.string(),
  caption: z.string(),
  tags: z.string(),
  sensitive: z.boolean(),
  madeWithAi: z.boolean(),
  direction: directionSchema,
  pages: z.array(draftPageSchema),
  /** The parts that the editor shows one at a time. Joined, they are the body. */
  body: z.array(z.string()),
  links: z.record(z.enum(LINK_KINDS), z.array(linkedWorkSchema)),
  /** Parts that the draft began with or has linked. One that was linked elsewhere is never cut. */
  neighbourIds: z.array(z.string()).optional(),
});
export type DraftValues = z.infer<typeof draftValuesSchema>;

export interface Draft {
  /** The work's id, which makes publishing safe to repeat. */
  id: string;
  isEdit: boolean;
  values: DraftValues;
}

/** A draft as the device lists it. The body's parts are stored apart. */
export const draftHeadSchema = z.object({
  id: z.string(),
  isEdit: z.boolean(),
  values: draftValuesSchema.omit({ body: true }),
  bodyParts: z.number(),
  savedAtMs: z.number(),
});
export type DraftHead = z.infer<typeof draftHeadSchema>;
