import { z } from 'zod';
import { defineCallable } from './callable';
import { idSchema } from './fields';

/** `works/{fromWorkId}/links/{toWorkId}`. */
export const linkSchema = z.object({
  fromWorkId: z.string(),
  toWorkId: z.string(),
  kind: z.enum(['next', 'related']),
});

/** Joins two of the caller's works into a series, or with null ends the series at `workId`. */
export const setNextPartCall = defineCallable({
  name: 'setNextPart',
  input: z.object({ workId: idSchema, nextWorkId: idSchema.nullable() }),
  output: z.null(),
});
