import { FUNCTIONS_REGION } from '@meguri/domain/callable';
import { initializeApp } from 'firebase/app';
import { connectAuthEmulator, initializeAuth, type Persistence } from 'firebase/auth';
import { connectFirestoreEmulator, getFirestore } from 'firebase/firestore';
import { connectFunctionsEmulator, getFunctions } from 'firebase/functions';
import { LOOPBACK, PROJECT_ID, type StackPorts } from '../addresses';

/** The Firebase ports, served by the emulators. */
export function connectEmulators(ports: StackPorts, persistence: Persistence, appName?: string) {
  const app = initializeApp({ projectId: PROJECT_ID, apiKey: 'emulator' }, appName);
  const auth = initializeAuth(app, { persistence });
  const db = getFirestore(app);
  const functions = getFunctions(app, FUNCTIONS_REGION);

  connectAuthEmulator(auth, `http://${LOOPBACK}:${ports.auth}`, { disableWarnings: true });
  connectFirestoreEmulator(db, LOOPBACK, ports.firestore);
  connectFunctionsEmulator(functions, LOOPBACK, ports.functions);
  return { auth, db, functions };
}
