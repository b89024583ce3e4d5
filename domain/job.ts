import { z } from 'zod';
import { instantSchema } from './fields';
import { genreSchema } from './genre';

/** `jobRequests/{id}`. */
export const jobRequestSchema = z.object({
  id: z.string(),
  ownerId: z.string(),
  genre: genreSchema,
  title: z.string(),
  description: z.string(),
  budgetYen: z.number(),
  /** A calendar date, `2027-03-31`, which reads the same in every time zone. */
  deadline: z.string(),
  status: z.enum(['open', 'closed']),
  createdAt: instantSchema,
});
export type JobRequest = z.infer<typeof jobRequestSchema>;

/** `jobRequests/{id}/threads/{creatorId}/messages/{id}`. */
export const messageSchema = z.object({
  id: z.string(),
  senderId: z.string(),
  text: z.string(),
  createdAt: instantSchema,
});
export type ThreadMessage = z.infer<typeof messageSchema>;

/** `jobRequests/{id}/threads/{creatorId}`: what the owner and one creator say to each other. */
export const threadSchema = z.object({
  jobRequestId: z.string(),
  ownerId: z.string(),
  creatorId: z.string(),
  /** A copy of the newest message, which the server notes a moment after it is sent. */
  latest: messageSchema.nullable(),
  createdAt: instantSchema,
  updatedAt: instantSchema,
});
export type Thread = z.infer<typeof threadSchema>;
