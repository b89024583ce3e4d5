import { deviceSchema, type NotificationEvent } from '@meguri/domain/notification';
import { paths } from '@meguri/domain/paths';
import { chunk } from 'es-toolkit';
import { defineChore } from '../chores/defineChore';
import type { Server } from '../server';
import { textField } from '../shared/documents';
import { announcementSchema } from './announcement';
import { pushMessage } from './pushMessage';

const APP_NAME = 'Meguri';
const MAX_IN_FILTER_VALUES = 30;
const MAX_MESSAGES_AT_ONCE = 500;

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
  const found = await Promise.all(
    chunk(userIds, MAX_IN_FILTER_VALUES).map(some =>
      db.collectionGroup('devices').where('userId', 'in', some).get(),
    ),
  );
  return found
    .flatMap(({ docs }) => docs)
    .map(device => ({ ...deviceSchema.parse(device.data()), ref: device.ref }));
}

/** Null if whoever acted has deleted their account since. */
async function readSenderName({ db }: Server, event: NotificationEvent): Promise<string | null> {
  if (event.type === 'purchase') {
    return APP_NAME;
  }
  const actor = await db.doc(paths.user(event.actorId)).get();
  return actor.exists ? textField(actor, 'displayName') : null;
}
