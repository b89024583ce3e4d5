import { onSchedule } from 'firebase-functions/scheduler';
import type { Server } from '../server';
import { redrawKeys } from './redrawKeys';

export function feedFunctions(server: Server) {
  return {
    redrawKeys: onSchedule(
      {
        schedule: 'every day 04:00',
        timeZone: 'Asia/Tokyo',
        retryCount: 5,
        timeoutSeconds: 1_800,
        memory: '1GiB',
      },
      () => redrawKeys(server),
    ),
  };
}
