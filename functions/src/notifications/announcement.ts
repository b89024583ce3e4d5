import { eventSchema, type PushPayload } from '@meguri/domain/notification';
import { z } from 'zod';

export const announcementSchema = z.object({
  userIds: z.array(z.string()),
  /** Names the occasion: a user has one notification for each key, the latest. */
  key: z.string(),
  event: eventSchema,
});
export type Announcement = z.infer<typeof announcementSchema>;

export function addressTo(userId: string, { key, event }: Announcement): PushPayload {
  return { ...event, id: `${userId}_${event.type}_${key}`, userId };
}
