import { z } from 'zod';
import { instantSchema, optionalText, problem, requiredText } from './fields';
import { LIMITS } from './limits';
import { normalizeHandle } from './text/normalize';

export const LOCALES = ['ja', 'en'] as const;
export const localeSchema = z.enum(LOCALES);
export type Locale = z.infer<typeof localeSchema>;

/** What people type about themselves. */
export const profileFieldsSchema = z.object({
  displayName: requiredText(LIMITS.displayName),
  handle: z
    .string()
    .overwrite(normalizeHandle)
    .regex(/^[a-z0-9_]*$/, problem('handleCharacters'))
    .min(LIMITS.handle.min, problem('tooShort', LIMITS.handle.min))
    .max(LIMITS.handle.max, problem('tooLong', LIMITS.handle.max)),
  bio: optionalText(LIMITS.bio),
});
export type ProfileFields = z.infer<typeof profileFieldsSchema>;

/** `users/{uid}`. */
export const profileSchema = z.object({
  /** The Firebase uid, which is also the document's id. */
  authSubject: z.string(),
  displayName: z.string(),
  handle: z.string(),
  bio: z.string(),
  /** A blob path; the media store turns it into an address. */
  avatarUrl: z.string().nullable(),
  locale: localeSchema,
  searchKey: z.string(),
  createdAt: instantSchema,
});
export type Profile = z.infer<typeof profileSchema>;
