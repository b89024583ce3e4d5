import { z } from 'zod';
import { instantSchema, integerBetween, optionalText, problem, requiredText } from './fields';
import { directionFor, directionSchema, genreSchema, isTextGenre } from './genre';
import { LIMITS } from './limits';
import { parseTags } from './text/normalize';

export const USAGE_SCOPES = ['personal_only', 'non_commercial_credit', 'commercial_ok'] as const;
export type UsageScope = (typeof USAGE_SCOPES)[number];

const tagsSchema = z
  .array(z.string())
  .max(LIMITS.tags, problem('tooManyTags', LIMITS.tags))
  .refine(
    tags => tags.every(tag => Array.from(tag).length <= LIMITS.tag),
    problem('tagTooLong', LIMITS.tag),
  );

/** The four options that a device can keep defaults for. */
export const postingOptionsSchema = z.object({
  allowDownload: z.boolean(),
  usageScope: z.enum(USAGE_SCOPES).nullable(),
  allowShare: z.boolean(),
  pointPrice: integerBetween(0, LIMITS.pointPrice),
});
export type PostingOptions = z.infer<typeof postingOptionsSchema>;

export const hasUsageScope = z.refine<PostingOptions>(
  options => !options.allowDownload || options.usageScope !== null,
  { path: ['usageScope'], error: problem('usageScopeRequired') },
);

const chosenFieldsSchema = postingOptionsSchema.extend({
  genre: genreSchema,
  title: requiredText(LIMITS.title),
  caption: optionalText(LIMITS.caption),
  tags: z.array(z.string()),
  sensitive: z.boolean(),
  madeWithAi: z.boolean(),
  direction: directionSchema,
});

/** What a creator chooses for a work. Options that do not apply to its genre come out cleared. */
export const workFieldsSchema = chosenFieldsSchema
  .extend({
    tags: z
      .array(z.string())
      .transform(tags => parseTags(tags.join(' ')))
      .pipe(tagsSchema),
  })
  .overwrite(fields => {
    const allowDownload = fields.allowDownload && !isTextGenre(fields.genre);
    return {
      ...fields,
      allowDownload,
      usageScope: allowDownload ? fields.usageScope : null,
      direction: directionFor(fields.genre, fields.direction),
    };
  })
  .check(hasUsageScope);
export type WorkFields = z.infer<typeof workFieldsSchema>;

/** What anyone may see of an image work: its thumbnail and the first slice of its first page. */
const coverSchema = z.object({
  thumbnailPath: z.string(),
  color: z.string(),
  preview: z.object({ blobPath: z.string(), width: z.number(), height: z.number() }),
  /** More than the preview's height if the first page is sliced. */
  pageHeight: z.number(),
  alt: z.string(),
});
export type Cover = z.infer<typeof coverSchema>;

/** `works/{id}` once it has been published. */
export const workSchema = chosenFieldsSchema.extend({
  id: z.string(),
  creatorId: z.string(),
  status: z.enum(['published', 'hidden', 'deleted']),
  revision: z.number(),
  randKey: z.number(),
  likeCount: z.number(),
  cover: coverSchema.nullable(),
  excerpt: z.string().nullable(),
  /** Pages, or visible characters. */
  length: z.number(),
  searchKey: z.string(),
  tagKeys: z.array(z.string()),
  seriesId: z.string().nullable(),
  /** Sorts the parts of a series. It is no part number: it may have gaps. */
  seriesOrder: z.number().nullable(),
  createdAt: instantSchema,
  updatedAt: instantSchema,
  publishedAt: instantSchema,
});
export type Work = z.infer<typeof workSchema>;

/** The part of `works/{id}` that it has in every state, as a draft too. */
export const workStateSchema = z.object({
  creatorId: z.string(),
  status: z.enum(['draft', 'published', 'hidden', 'deleted']),
  revision: z.number(),
});
