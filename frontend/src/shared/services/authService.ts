import {
  GoogleAuthProvider,
  OAuthProvider,
  onAuthStateChanged,
  signOut as endAuthSession,
  type Auth,
  type AuthCredential,
} from 'firebase/auth';
import { z } from 'zod';
import type { RevokeGrant, SocialProvider } from '../ports/device';
import type { GetIdToken } from '../ports/MediaStore';
import type { Ports } from '../ports/Ports';
import { Failure } from '../transforms/failure';
import { readStored, writeStored } from './deviceStorage';
import { logFailure } from './notices';

const LAST_UID_KEY = 'lastUid';

/** Reports the last user at once: Auth's own first answer can take a minute on a silent server. */
export function watchSignedInUid({ auth }: Ports, onChange: (uid: string | null) => void) {
  let hasAuthAnswered = false;
  readStored(LAST_UID_KEY, z.string().nullable()).then(lastUid => {
    if (lastUid && !hasAuthAnswered) {
      onChange(lastUid);
    }
  }, logFailure);

  return onAuthStateChanged(auth, user => {
    hasAuthAnswered = true;
    const uid = user?.uid ?? null;
    onChange(uid);
    writeStored(LAST_UID_KEY, uid).catch(logFailure);
  });
}

export function idTokenOf(auth: Auth): GetIdToken {
  return async () => {
    // The app starts as the last user, before Auth has restored their session.
    await auth.authStateReady();
    return auth.currentUser?.getIdToken() ?? Promise.reject(new Failure('signedOut'));
  };
}

/** Null if the person cancels. */
export async function askSocialCredential(
  { socialSignIn }: Ports,
  provider: SocialProvider,
): Promise<{ credential: AuthCredential; revokeGrant?: RevokeGrant } | null> {
  const token = await socialSignIn.getToken(provider);
  if (!token) {
    return null;
  }
  const { idToken, rawNonce, revokeGrant } = token;
  const credential =
    provider === 'google'
      ? GoogleAuthProvider.credential(idToken)
      : new OAuthProvider('apple.com').credential({ idToken, rawNonce });
  return { credential, revokeGrant };
}

export function signOut({ auth }: Ports): Promise<void> {
  return endAuthSession(auth);
}
