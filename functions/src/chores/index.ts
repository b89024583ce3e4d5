import { paths } from '@meguri/domain/paths';
import { onDocumentCreated } from 'firebase-functions/firestore';
import { onSchedule } from 'firebase-functions/scheduler';
import type { Server } from '../server';
import type { Chore } from './defineChore';
import { resumeStalledChores, runChore } from './runChore';

const TIMEOUT_SECONDS = 540;

export function choreFunctions(server: Server, chores: Chore[]) {
  return {
    runChore: onDocumentCreated(
      { document: `${paths.chores}/{id}`, retry: true, timeoutSeconds: TIMEOUT_SECONDS },
      event => runChore(server, chores, server.db.doc(event.document)),
    ),
    resumeChores: onSchedule(
      { schedule: 'every 15 minutes', timeoutSeconds: TIMEOUT_SECONDS },
      () => resumeStalledChores(server, chores),
    ),
  };
}
