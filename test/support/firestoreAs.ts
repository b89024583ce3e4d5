import { initializeApp } from 'firebase/app';
import { connectFirestoreEmulator, getFirestore, setLogLevel } from 'firebase/firestore/lite';
import { randomUUID } from 'node:crypto';
import { LOOPBACK, PROJECT_ID } from '../../dev/addresses';
import { ports } from './backend';

// Every refusal would be logged as a warning.
setLogLevel('error');

/** The database as a user meets it, under the rules. Use it with `firebase/firestore/lite`. */
export function firestoreAs({ uid }) {
  const firestore = getFirestore(initializeApp({ projectId: PROJECT_ID }, randomUUID()));
  connectFirestoreEmulator(firestore, LOOPBACK, ports.firestore, { mockUserToken: { sub: uid } });
  return firestore;
}

/** The names of the requests that the rules let through. */
export async function allowedOf(requests) {
  const outcomes = Object.entries(requests).map(([name, request]) =>
    request.then(
      () => [name],
      error => (error.code === 'permission-denied' ? [] : Promise.reject(error)),
    ),
  );
  return (await Promise.all(outcomes)).flat();
}
