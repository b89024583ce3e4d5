import { z } from 'zod';
import { instantSchema } from './fields';

/** What happened. `actorId` is who did it, and `title` is the title as it was then. */
const eventSchema = z.discriminatedUnion('type', [
  z.object({
    type: z.literal('new_work'),
    /** The work. */
    refId: z.string(),
    actorId: z.string(),
    title: z.string(),
  }),
  z.object({
    type: z.literal('job_reply'),
    /** The job request; with `creatorId` it names the thread. */
    refId: z.string(),
    creatorId: z.string(),
    actorId: z.string(),
    title: z.string(),
  }),
  z.object({
    type: z.literal('purchase'),
    /** The purchase. */
    refId: z.string(),
    outcome: z.enum(['paid', 'failed', 'refunded']),
    points: z.number(),
  }),
]);
export type NotificationEvent = z.infer<typeof eventSchema>;

/** `notifications/{id}`. */
export const notificationSchema = eventSchema.and(
  z.object({
    id: z.string(),
    userId: z.string(),
    readAt: instantSchema.nullable(),
    createdAt: instantSchema,
  }),
);
export type Notification = z.infer<typeof notificationSchema>;
