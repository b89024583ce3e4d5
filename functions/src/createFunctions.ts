import { FUNCTIONS_REGION } from '@meguri/domain/callable';
import type { App } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { setGlobalOptions } from 'firebase-functions/options';
import { accountChores, accountFunctions } from './accounts';
import { blockChores, blockFunctions } from './blocks';
import { choreFunctions } from './chores';
import { feedFunctions } from './feed';
import { likeFunctions } from './likes';
import { linkFunctions } from './links';
import { moderationChores, moderationFunctions } from './moderation';
import { notificationChores } from './notifications';
import { pointFunctions } from './points';
import { profileFunctions } from './profiles';
import type { Server, ServerPorts } from './server';
import { threadFunctions } from './threads';
import { workChores, workFunctions } from './works';

/** Every Cloud Function, by its deployed name. */
export function createFunctions(app: App, ports: ServerPorts) {
  setGlobalOptions({ region: FUNCTIONS_REGION });
  const server: Server = { ...ports, db: getFirestore(app), auth: getAuth(app) };

  return {
    ...workFunctions(server),
    ...linkFunctions(server),
    ...likeFunctions(server),
    ...feedFunctions(server),
    ...threadFunctions(server),
    ...pointFunctions(server),
    ...profileFunctions(server),
    ...blockFunctions(server),
    ...moderationFunctions(server),
    ...accountFunctions(server),
    ...choreFunctions(server, [
      ...workChores,
      ...notificationChores,
      ...blockChores,
      ...moderationChores,
      ...accountChores,
    ]),
  };
}
