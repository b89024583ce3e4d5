import { z } from 'zod';
import { defineCallable } from './callable';
import { idSchema } from './fields';
import { workFieldsSchema } from './work';

const thumbnailSchema = z.object({
  blobPath: z.string(),
  color: z.string().regex(/^#[0-9a-f]{6}$/i),
});
export type Thumbnail = z.infer<typeof thumbnailSchema>;

/** Makes `revision`, whose pages or chunks the owner has written, the one that people read. */
export const publishWorkCall = defineCallable({
  name: 'publishWork',
  input: z.object({
    workId: idSchema,
    revision: z.int().min(1),
    fields: workFieldsSchema,
    /** How many pages or chunks the revision has. */
    partCount: z.int().min(1),
    thumbnail: thumbnailSchema.nullable(),
  }),
  output: z.null(),
});
export type PublishRequest = z.infer<typeof publishWorkCall.input>;

// Well above what the most pages with the most slices come to, with pages replaced on the way.
const MAX_DISCARDED_FILES = 10_000;

/** Removes what was sent for a work but is no part of it as published. */
export const discardDraftCall = defineCallable({
  name: 'discardDraft',
  input: z.object({ workId: idSchema, blobPaths: z.array(z.string()).max(MAX_DISCARDED_FILES) }),
  output: z.null(),
});

export const deleteWorkCall = defineCallable({
  name: 'deleteWork',
  input: z.object({ workId: idSchema }),
  output: z.null(),
});

/** Tells a creator how many people would keep a work if it were deleted, but not who. */
export const countBuyersCall = defineCallable({
  name: 'countBuyers',
  input: z.object({ workId: idSchema }),
  output: z.number(),
});
