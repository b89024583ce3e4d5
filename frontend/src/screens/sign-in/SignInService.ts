import {
  createUserWithEmailAndPassword,
  sendPasswordResetEmail,
  signInWithCredential,
  signInWithEmailAndPassword,
  type Auth,
} from 'firebase/auth';
import { currentLocale } from '../../shared/i18n';
import type { SocialProvider } from '../../shared/ports/device';
import type { Ports } from '../../shared/ports/Ports';
import { askSocialCredential } from '../../shared/services/authService';
import { withinDeadline } from '../../shared/services/connection';
import { reasonOf } from '../../shared/transforms/failure';
import type { Credentials, Mode } from './SignInTransform';

const ACTIONS: Record<Mode, (auth: Auth, email: string, password: string) => Promise<unknown>> = {
  signIn: signInWithEmailAndPassword,
  signUp: createUserWithEmailAndPassword,
  reset: sendResetLink,
};

export async function submitCredentials({ auth }: Ports, mode: Mode, given: Credentials) {
  await withinDeadline(ACTIONS[mode](auth, given.email, given.password));
}

export async function signInWithProvider(ports: Ports, provider: SocialProvider): Promise<void> {
  const given = await askSocialCredential(ports, provider);
  if (given) {
    await withinDeadline(signInWithCredential(ports.auth, given.credential));
  }
}

async function sendResetLink(auth: Auth, email: string): Promise<void> {
  auth.languageCode = currentLocale();
  try {
    await sendPasswordResetEmail(auth, email);
  } catch (error) {
    // Whether an address has an account is not told to whoever asks.
    if (reasonOf(error) !== 'wrongCredentials') {
      throw error;
    }
  }
}
