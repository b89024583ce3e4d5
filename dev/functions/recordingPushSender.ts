import { partition } from 'es-toolkit';
import type { PushSender } from '../../functions/src/ports/PushSender';
import { pushFolder } from '../server/pushFolder';

/** Delivers a push by writing it down. */
export function createRecordingPushSender(dataDir: string): PushSender {
  const { deliveries, isLive } = pushFolder(dataDir);
  return {
    send(messages) {
      const [delivered, dead] = partition(messages, ({ token }) => isLive(token));
      deliveries.add(delivered);
      return Promise.resolve({ deadTokens: dead.map(({ token }) => token) });
    },
  };
}
