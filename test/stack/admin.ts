import { getApps, initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { LOOPBACK, PROJECT_ID, type StackPorts } from '../../dev/addresses';

/** Keeps Google's libraries from looking for a cloud metadata server. */
export function offCloudEnvironment(ports: StackPorts) {
  return { METADATA_SERVER_DETECTION: 'none', GCE_METADATA_HOST: `${LOOPBACK}:${ports.hub}` };
}

/** The Admin SDK, pointed at the emulators. */
export function connectAdmin(ports: StackPorts) {
  Object.assign(process.env, offCloudEnvironment(ports), {
    FIRESTORE_EMULATOR_HOST: `${LOOPBACK}:${ports.firestore}`,
    FIREBASE_AUTH_EMULATOR_HOST: `${LOOPBACK}:${ports.auth}`,
  });
  const app = getApps()[0] ?? initializeApp({ projectId: PROJECT_ID });
  return { db: getFirestore(app), auth: getAuth(app) };
}
