import { z } from 'zod';
import { instantSchema } from './fields';

/** `likes/{uid}_{workId}`. */
export const likeSchema = z.object({
  userId: z.string(),
  workId: z.string(),
  createdAt: instantSchema,
});
