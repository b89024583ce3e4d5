import { z } from 'zod';
import {
  instantSchema,
  integerBetween,
  optionalText,
  problem,
  requiredText,
  typedNumber,
} from './fields';
import { genreSchema } from './genre';
import { LIMITS } from './limits';

/** What a requester types. `today` is asked at each check, since a form can stay open overnight. */
export function jobFieldsSchema(today: () => string) {
  return z.object({
    genre: genreSchema,
    title: requiredText(LIMITS.title),
    description: optionalText(LIMITS.jobDescription),
    budgetYen: typedNumber(integerBetween(LIMITS.budgetYen.min, LIMITS.budgetYen.max)),
    deadline: z.iso
      .date({ error: problem('required'), abort: true })
      .refine(day => day >= today(), problem('deadlinePast')),
  });
}
export type JobFields = z.infer<ReturnType<typeof jobFieldsSchema>>;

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
  /** The owner closes a request; a moderator hides one. */
  status: z.enum(['open', 'closed', 'hidden']),
  createdAt: instantSchema,
});
export type JobRequest = z.infer<typeof jobRequestSchema>;

/** An overdue request has left the list, but takes replies until it is closed. */
export function stateOfJob({ status, deadline }: JobRequest, today: string) {
  return status === 'open' && deadline < today ? 'overdue' : status;
}

export const messageTextSchema = requiredText(LIMITS.message);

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
export type ThreadId = Pick<Thread, 'jobRequestId' | 'creatorId'>;

export function otherMember(thread: Pick<Thread, 'ownerId' | 'creatorId'>, uid: string): string {
  return uid === thread.ownerId ? thread.creatorId : thread.ownerId;
}
