import { z } from 'zod';
import { parseTypedNumber } from './text/normalize';

/** What can be wrong with a field. The app has a message for each, which may name the limit. */
export type FieldProblem =
  | 'required'
  | 'tooLong'
  | 'tooShort'
  | 'notANumber'
  | 'tooSmall'
  | 'tooLarge'
  | 'notAnEmail'
  | 'handleCharacters'
  | 'handleTaken'
  | 'tooManyTags'
  | 'tagTooLong'
  | 'usageScopeRequired'
  | 'reasonRequired'
  | 'pagesRequired'
  | 'tooManyPages'
  | 'altTooLong'
  | 'deadlinePast';

/** A zod message that the app translates: `tooLong:30`. */
export function problem(name: FieldProblem, limit?: number): string {
  return limit === undefined ? name : `${name}:${limit}`;
}

/** No underscore, since ids are joined with one: `likes/{uid}_{workId}`. */
export const idSchema = z.string().regex(/^[A-Za-z0-9-]{1,64}$/);

/** A Firestore timestamp, read as milliseconds so that it survives the device's JSON cache. */
export const instantSchema = z
  .custom<{ toMillis: () => number }>(
    value => typeof value === 'object' && value !== null && 'toMillis' in value,
  )
  .transform(timestamp => timestamp.toMillis());

export function optionalText(max: number) {
  return z.string().trim().max(max, problem('tooLong', max));
}

export function requiredText(max: number) {
  return optionalText(max).min(1, problem('required'));
}

export function integerBetween(min: number, max: number) {
  return z
    .number(problem('notANumber'))
    .min(min, problem('tooSmall', min))
    .max(max, problem('tooLarge', max))
    .int(problem('notANumber'));
}

/** A text field that holds a number as people type one: `１０，０００`, `¥10,000`. */
export function typedNumber(schema: z.ZodNumber) {
  return z.string().transform(parseTypedNumber).pipe(schema);
}
