import type { Device } from '@meguri/domain/notification';
import { paths } from '@meguri/domain/paths';
import type { Locale } from '@meguri/domain/user';
import { doc, serverTimestamp } from 'firebase/firestore';
import pLimit from 'p-limit';
import { z } from 'zod';
import type { Ports, Session } from '../ports/Ports';
import type { Push } from '../ports/Push';
import { withinDeadline } from './connection';
import { readStored, removeStored, writeStored } from './deviceStorage';
import { commit } from './firestore';
import { logFailure } from './notices';

/** Whose pushes this device gets. It outlives a sign-out until the token is known to be dead. */
const REGISTRATION_KEY = 'pushRegistration';
const RETRY_MS = 5_000;

const registrationSchema = z.object({ uid: z.string(), token: z.string() });
const readRegistration = () => readStored(REGISTRATION_KEY, registrationSchema);

/** One change at a time, so that a late deletion cannot end the next person's token. */
const inTurn = pLimit(1);

function deviceRef({ db, uid }: Session, token: string) {
  return doc(db, paths.device(uid, encodeURIComponent(token)));
}

/** A token serves one person, so that nobody gets the pushes of whoever was here before. */
async function deleteTokenOfOthers(push: Push, uid: string | null): Promise<void> {
  const registration = await readRegistration();
  if (registration && registration.uid !== uid) {
    await withinDeadline(push.deleteToken());
    await removeStored([REGISTRATION_KEY]);
  }
}

export async function registerDevice(session: Session, push: Push, locale: Locale): Promise<void> {
  const { uid } = session;
  const device = await inTurn(async (): Promise<Device> => {
    await deleteTokenOfOthers(push, uid);
    const token = await withinDeadline(push.getToken());
    await writeStored(REGISTRATION_KEY, { uid, token });
    return { token, locale };
  });
  await commit(session, transaction =>
    transaction.set(deviceRef(session, device.token), { ...device, updatedAt: serverTimestamp() }),
  );
}

export async function unregisterDevice(session: Session): Promise<void> {
  const registration = await readRegistration();
  if (registration?.uid === session.uid) {
    await commit(session, transaction =>
      transaction.delete(deviceRef(session, registration.token)),
    );
  }
}

/** For while nobody is signed in: tries until the last person's token is dead. Returns its stop. */
export function retirePushToken({ push }: Ports): () => void {
  const timer = setInterval(attempt, RETRY_MS);
  const stop = () => clearInterval(timer);

  function attempt(): void {
    inTurn(async () => push && deleteTokenOfOthers(push, null)).then(stop, logFailure);
  }
  attempt();
  return stop;
}
