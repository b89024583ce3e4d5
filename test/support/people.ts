import { paths } from '@meguri/domain/paths';
import { Timestamp } from 'firebase-admin/firestore';
import { devServerUrl } from '../../dev/addresses';
import { createRecordingPushSender } from '../../dev/functions/recordingPushSender';
import { pushFolder } from '../../dev/server/pushFolder';
import { notify } from '../../functions/src/notifications/notify';
import { TEST_DATA_DIR } from '../stack/testStackFiles';
import { db, ports, server, setAll } from './backend';

export const pushService = pushFolder(TEST_DATA_DIR);
export const pushingServer = { ...server, pushSender: createRecordingPushSender(TEST_DATA_DIR) };

/** The first of the followers is the latest. */
export function addFollowers(followee, followers) {
  return setAll(
    followers.map(({ uid }, index) => [
      paths.follow(uid, followee.uid),
      {
        followerId: uid,
        followeeId: followee.uid,
        createdAt: Timestamp.fromMillis(Date.now() - index * 1_000),
      },
    ]),
  );
}

export function addBlock(user, blocked) {
  const block = { blockedId: blocked.uid, createdAt: Timestamp.now() };
  return db.doc(paths.block(user.uid, blocked.uid)).set(block);
}

/** Registers a device for each user, and gives the tokens. */
export async function addDevices(users, locale = 'en') {
  const devices = users.map(({ uid }) => ({ uid, token: pushService.issueToken() }));
  await setAll(devices.map(({ uid, token }) => [paths.device(uid, token), { token, locale }]));
  return devices.map(({ token }) => token);
}

export function pushesTo(...tokens) {
  const wanted = new Set(tokens);
  return pushService.deliveries.read().filter(({ token }) => wanted.has(token));
}

/** Does what the person who holds the phone would: `answer/denied?uid=…`, `tap?token=…`. */
export async function onThePhone(action) {
  const response = await fetch(`${devServerUrl(ports)}/stand-ins/push/${action}`, {
    method: 'POST',
  });
  if (!response.ok) {
    throw new Error(await response.text());
  }
}

/** Notifies a user of events through the server's own code, in one write. */
export async function tell(user, ...events) {
  const batch = db.batch();
  for (const event of events) {
    notify(pushingServer, batch, { userIds: [user.uid], key: event.refId, event });
  }
  await batch.commit();
}

export const newWorkBy = ({ uid }, refId, title = refId) => ({
  type: 'new_work',
  refId,
  actorId: uid,
  title,
});

export const replyBy = (creator, refId, title = refId) => ({
  ...newWorkBy(creator, refId, title),
  type: 'job_reply',
  creatorId: creator.uid,
});

export const purchaseOf = (points, outcome) => ({
  type: 'purchase',
  refId: `purchase-${outcome}`,
  outcome,
  points,
});
