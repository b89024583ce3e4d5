import { deviceSchema, type NotificationEvent } from '@meguri/domain/notification';
import { paths } from '@meguri/domain/paths';
import { chunk } from 'es-toolkit';
import { defineChore } from '../chores/defineChore';
import type { Server } from '../server';
import { textField } from '../shared/documents';
import { announcementSchema } from './announcement';
import { pushMessage } from './pushMessage';

const APP_NAME = 'Meguri';
const MAX_MESSAGES_AT_ONCE = 500;
// Rules cannot count documents, so one follower could otherwise stall everyone's pushes.
const MAX_DEVICES_EACH = 20;

/** A run that is cut off sends again; the collapse id lets the device show the push once. */
export const sendPushes = defineChore({
  kind: 'sendPushes',
  params: announcementSchema,
  async step({ server, batch }, announcement) {
    const [devices, sender] = await Promise.all([
      readDevices(server, announcement.userIds),
      readSenderName(server, announcement.event),
    ]);
    if (!server.pushSender || sender === null) {
      return null;
    }
    for (const some of chunk(devices, MAX_MESSAGES_AT_ONCE)) {
      const messages = some.map(device => pushMessage(announcement, sender, device));
      const { deadTokens } = await server.pushSender.send(messages);
      some
        .filter(({ token }) => deadTokens.includes(token))
        .forEach(({ ref }) => batch.delete(ref));
    }
    return null;
  },
});

async function readDevices({ db }: Server, userIds: string[]) {
  const devicesOfEach = await Promise.all(
    userIds.map(async userId => {
      const { docs } = await db.collection(paths.devices(userId)).limit(MAX_DEVICES_EACH).get();
      return docs.map(doc => ({ ...deviceSchema.parse(doc.data()), userId, ref: doc.ref }));
    }),
  );
  return devicesOfEach.flat();
}

/** Null if whoever acted has deleted their account since. */
async function readSenderName({ db }: Server, event: NotificationEvent): Promise<string | null> {
  if (event.type === 'purchase') {
    return APP_NAME;
  }
  const actor = await db.doc(paths.user(event.actorId)).get();
  return actor.exists ? textField(actor, 'displayName') : null;
}
