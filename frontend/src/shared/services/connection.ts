import { paths } from '@meguri/domain/paths';
import NetInfo from '@react-native-community/netinfo';
import { onlineManager } from '@tanstack/react-query';
import { disableNetwork, doc, enableNetwork, getDocFromServer } from 'firebase/firestore';
import type { Session } from '../ports/Ports';
import { Failure, reasonOf } from '../transforms/failure';

const DEADLINE_MS = 9_000;
const PROBE_PAUSE_MS = 2_000;

// The library would ask a Google address whether the internet is there. We ask our own server.
NetInfo.configure({ reachabilityShouldRun: () => false });

/** Firebase waits a minute or more on a silent server. People should not. */
export function withinDeadline<T>(request: Promise<T>): Promise<T> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => reject(new Failure('unreachable')), DEADLINE_MS);
    request.finally(() => clearTimeout(timer)).then(resolve, reject);
  });
}

/** Every request of a signed-in person passes here: a silent server counts as being offline. */
export async function askServer<T>(request: () => Promise<T>): Promise<T> {
  if (!onlineManager.isOnline()) {
    throw new Failure('offline');
  }
  try {
    return await withinDeadline(request());
  } catch (error) {
    if (reasonOf(error) === 'unreachable') {
      onlineManager.setOnline(false);
    }
    throw error;
  }
}

/** Goes offline with the device, and online only when the server answers. Returns its stop. */
export function watchConnection(session: Session): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;

  function probeWhileOffline(): void {
    clearTimeout(timer);
    if (!onlineManager.isOnline()) {
      timer = setTimeout(() => {
        probe(session).then(() => onlineManager.setOnline(true), probeWhileOffline);
      }, PROBE_PAUSE_MS);
    }
  }

  // A request of the last person may have timed out after they had signed out.
  probeWhileOffline();
  const stopProbing = onlineManager.subscribe(probeWhileOffline);
  const stopListening = NetInfo.addEventListener(({ isConnected }) => {
    if (isConnected === false) {
      onlineManager.setOnline(false);
    }
  });
  return () => {
    stopListening();
    onlineManager.setOnline(true);
    stopProbing();
  };
}

async function probe({ db, uid }: Session): Promise<void> {
  // Switching the network off and on ends the SDK's back-off, which grows to a minute.
  await withinDeadline(
    Promise.all([
      disableNetwork(db),
      enableNetwork(db),
      getDocFromServer(doc(db, paths.user(uid))),
    ]),
  );
}
