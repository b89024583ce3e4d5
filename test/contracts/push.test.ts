import { createDevServer } from '../../dev/standIns/devServer';
import { createRecordedPush } from '../../dev/standIns/recordedPush';
import { addUser, ports } from '../support/backend';
import { idTokenFor } from '../support/callAs';
import { onThePhone, pushesTo, pushingServer } from '../support/people';
import { describePush, describePushSender } from './pushContracts';

async function newDevice() {
  const user = await addUser();
  const remembered = new Map();
  const launch = () =>
    createRecordedPush(
      createDevServer(ports, () => idTokenFor(user)),
      {
        getItem: async key => remembered.get(key) ?? null,
        setItem: async (key, value) => void remembered.set(key, value),
        removeItem: async key => void remembered.delete(key),
      },
    );
  return {
    launch,
    willAnswer: answer => onThePhone(`answer/${answer}?uid=${user.uid}`),
    received: async () => pushesTo(await launch().getToken()),
    tapLatest: async () => onThePhone(`tap?token=${await launch().getToken()}`),
  };
}

const standIns = { sender: pushingServer.pushSender, newDevice };

describePush('the stand-in', standIns);
describePushSender('the stand-in', standIns);
