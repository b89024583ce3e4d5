import { deleteAccountCall } from '@meguri/domain/accountDeletion';
import { paths } from '@meguri/domain/paths';
import { EmailAuthProvider, reauthenticateWithCredential, type User } from 'firebase/auth';
import type { RevokeGrant, SocialProvider } from '../../shared/ports/device';
import type { Session } from '../../shared/ports/Ports';
import { askSocialCredential, signOut } from '../../shared/services/authService';
import { askServer } from '../../shared/services/connection';
import { listStored, removeStored, userKey } from '../../shared/services/deviceStorage';
import { documentExists } from '../../shared/services/firestore';
import { call } from '../../shared/services/functions';
import { logFailure } from '../../shared/services/notices';
import { Failure } from '../../shared/transforms/failure';

/** How a person shows that the account is theirs. */
export type Proof = { password: string } | { provider: SocialProvider };

/** What signing in again gave. */
export interface Proven {
  revokeGrant?: RevokeGrant;
}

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

/** Null if the person cancels. */
export async function signInAgain(session: Session, proof: Proof): Promise<Proven | null> {
  const user = await signedInUser(session);
  const given =
    'password' in proof
      ? { credential: EmailAuthProvider.credential(user.email ?? '', proof.password) }
      : await askSocialCredential(session, proof.provider);
  if (!given) {
    return null;
  }
  await askServer(() => reauthenticateWithCredential(user, given.credential));
  return { revokeGrant: given.revokeGrant };
}

/** A grant that cannot be revoked does not keep the account alive: the person can end it too. */
export async function deleteAccount(session: Session, proven: Proven) {
  const user = await signedInUser(session);
  const hasApple = user.providerData.some(way => way.providerId === 'apple.com');
  const isRevoked = await tryToRevoke(session, user, proven);
  await call(session, deleteAccountCall, null);
  return { isAppleGrantLeft: hasApple && !isRevoked };
}

async function tryToRevoke({ auth }: Session, user: User, { revokeGrant }: Proven) {
  if (!revokeGrant) {
    return false;
  }
  try {
    await askServer(async () =>
      revokeGrant({ apiKey: auth.config.apiKey, idToken: await user.getIdToken() }),
    );
    return true;
  } catch (error) {
    logFailure(error);
    return false;
  }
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
