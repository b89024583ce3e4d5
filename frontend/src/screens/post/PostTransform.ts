import { problem } from '@meguri/domain/fields';
import { isTextGenre, maxPagesOf } from '@meguri/domain/genre';
import { LIMITS } from '@meguri/domain/limits';
import { countCharacters } from '@meguri/domain/text/characters';
import { parseTypedNumber } from '@meguri/domain/text/normalize';
import { hasVisibleText } from '@meguri/domain/text/excerpt';
import { workFieldsSchema } from '@meguri/domain/work';
import { altTextSchema } from '@meguri/domain/workContent';
import { sumBy } from 'es-toolkit';
import { z } from 'zod';
import type { DraftValues } from './drafts/draft';

function findBodyProblem({ body }: DraftValues): string | null {
  if (sumBy(body, countCharacters) > LIMITS.body) {
    return problem('tooLong', LIMITS.body);
  }
  return body.some(hasVisibleText) ? null : problem('required');
}

function findPagesProblem({ pages, genre }: DraftValues): string | null {
  if (pages.length > maxPagesOf(genre)) {
    return problem('tooManyPages', maxPagesOf(genre));
  }
  if (pages.some(page => !altTextSchema.safeParse(page.alt).success)) {
    return problem('altTooLong', LIMITS.altText);
  }
  return pages.length > 0 ? null : problem('pagesRequired');
}

const contentSchema = z
  .custom<DraftValues>()
  .superRefine((values, context) => {
    const isText = isTextGenre(values.genre);
    const message = isText ? findBodyProblem(values) : findPagesProblem(values);
    if (message) {
      context.addIssue({ code: 'custom', path: [isText ? 'body' : 'pages'], message });
    }
  })
  .transform(() => ({}));

const typedFieldsSchema = z.preprocess(
  (values: DraftValues) => ({
    ...values,
    tags: [values.tags],
    pointPrice: parseTypedNumber(values.pointPrice),
  }),
  workFieldsSchema,
);

/** Takes the form as typed, and gives the work's fields or every problem at once. */
export const postFormSchema = contentSchema.and(typedFieldsSchema);
