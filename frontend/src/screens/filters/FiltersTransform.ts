import { problem } from '@meguri/domain/fields';
import type { Filters } from '@meguri/domain/filters';
import { LIMITS } from '@meguri/domain/limits';
import { countCharacters } from '@meguri/domain/text/characters';
import { parseTags, toSearchKey } from '@meguri/domain/text/normalize';
import { unionBy, without } from 'es-toolkit';
import { z } from 'zod';

export type FiltersChange = (filters: Filters) => Filters;

/** ネコ and ねこ mute the same works, so only the first of them is kept. */
function joinTags(muted: string[], tags: string[]): string[] {
  return unionBy(muted, tags, toSearchKey);
}

export function muting(tags: string[]): FiltersChange {
  return filters => ({ ...filters, mutedTags: joinTags(filters.mutedTags, tags) });
}

export function unmuting(tag: string): FiltersChange {
  return filters => ({ ...filters, mutedTags: without(filters.mutedTags, tag) });
}

export function muteFormSchema(muted: string[]) {
  return z.object({
    tags: z
      .string()
      .transform(parseTags)
      .refine(tags => tags.length > 0, problem('required'))
      .refine(
        tags => tags.every(tag => countCharacters(tag) <= LIMITS.tag),
        problem('tagTooLong', LIMITS.tag),
      )
      .refine(
        tags => joinTags(muted, tags).length <= LIMITS.mutedTags,
        problem('tooManyTags', LIMITS.mutedTags),
      ),
  });
}
