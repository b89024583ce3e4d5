import { deleteAccountCall } from '@meguri/domain/accountDeletion';
import { paths } from '@meguri/domain/paths';
import { EmailAuthProvider, reauthenticateWithCredential, type User } from 'firebase/auth';
import type { SocialProvider } from '../../shared/ports/device';
import type { Session } from '../../shared/ports/Ports';
import { askSocialCredential, signOut } from '../../shared/services/authService';
import { askServer } from '../../shared/services/connection';
import { listStored, removeStored, userKey } from '../../shared/services/deviceStorage';
import { documentExists } from '../../shared/services/firestore';
import { call } from '../../shared/services/functions';
import { Failure } from '../../shared/transforms/failure';

/** How a person shows that the account is theirs. */
export type Proof = { password: string } | { provider: SocialProvider };

async function signedInUser({ auth }: Session): Promise<User> {
  await askServer(() => auth.authStateReady());
  if (!auth.currentUser) {
    throw new Failure('signedOut');
  }
  return auth.currentUser;
}

/** The ways in which this account can sign in on this device. */
export async function fetchSignInWays(session: Session) {
  const linked = (await signedInUser(session)).providerData.map(way => way.providerId);
  return {
    hasPassword: linked.includes(EmailAuthProvider.PROVIDER_ID),
    providers: session.socialSignIn.providers.filter(name => linked.includes(`${name}.com`)),
  };
}

/** False if the person cancels. */
export async function signInAgain(session: Session, proof: Proof): Promise<boolean> {
  const user = await signedInUser(session);
  const credential =
    'password' in proof
      ? EmailAuthProvider.credential(user.email ?? '', proof.password)
      : await askSocialCredential(session, proof.provider);
  if (credential) {
    await askServer(() => reauthenticateWithCredential(user, credential));
  }
  return credential !== null;
}

export function deleteAccount(session: Session): Promise<null> {
  return call(session, deleteAccountCall, null);
}

export function fetchIsDeleted(session: Session): Promise<boolean> {
  return documentExists(session, paths.deletedAccount(session.uid));
}

/** Signs out first, so that no open screen saves anything afterwards. */
export async function leaveDevice(session: Session): Promise<void> {
  const { uid, localFiles } = session;
  await signOut(session);
  await Promise.all([listStored(userKey(uid, '')).then(removeStored), localFiles.removeKept(uid)]);
}
