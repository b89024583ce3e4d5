import { z } from 'zod';
import { instantSchema } from './fields';
import { localeSchema } from './user';

/** What happened. `actorId` is who did it, and `title` is the title as it was then. */
export const eventSchema = z.discriminatedUnion('type', [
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

/** What a push carries, as JSON: enough to open its target without asking the server. */
export const pushPayloadSchema = eventSchema.and(z.object({ id: z.string(), userId: z.string() }));
export type PushPayload = z.infer<typeof pushPayloadSchema>;

/** `notifications/{id}`. */
export const notificationSchema = pushPayloadSchema.and(
  z.object({ readAt: instantSchema.nullable(), createdAt: instantSchema }),
);
export type Notification = z.infer<typeof notificationSchema>;

/** `users/{uid}/devices/{token}`: where to push, and in which language. */
export const deviceSchema = z.object({ token: z.string(), locale: localeSchema });
export type Device = z.infer<typeof deviceSchema>;
