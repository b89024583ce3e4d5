import { appleAuth } from '@invertase/react-native-apple-authentication';
import { GoogleSignin } from '@react-native-google-signin/google-signin';
import { compact } from 'es-toolkit';
import { Platform } from 'react-native';
import type { SocialSignIn, SocialToken } from '../shared/ports/device';
import { appleGrantRevoker } from './appleGrant';
import { unlessCancelled } from './nativeError';

interface GoogleClients {
  webClientId?: string;
  iosClientId?: string;
}

/** Offers Google where its client ids are set, and Apple on Apple's devices. */
export function createSocialSignIn(google: GoogleClients): SocialSignIn {
  const hasGoogle = google.webClientId && (Platform.OS === 'android' || google.iosClientId);
  return {
    providers: compact([hasGoogle && 'google', appleAuth.isSupported && 'apple'] as const),
    getToken: provider => (provider === 'google' ? askGoogle(google) : askApple()),
  };
}

async function askGoogle(clients: GoogleClients) {
  GoogleSignin.configure(clients);
  await GoogleSignin.hasPlayServices();
  const { data } = await GoogleSignin.signIn();
  if (!data) {
    return null;
  }
  // Firebase keeps the session. Google's own would let the next person in without being asked.
  await GoogleSignin.signOut();
  return { idToken: required(data.idToken) };
}

async function askApple(): Promise<SocialToken | null> {
  // The library draws the nonce, sends Apple its hash, and gives it back raw, as Firebase wants it.
  const answer = await unlessCancelled(
    appleAuth.Error.CANCELED,
    appleAuth.performRequest({
      requestedOperation: appleAuth.Operation.LOGIN,
      requestedScopes: [appleAuth.Scope.EMAIL],
    }),
  );
  if (!answer) {
    return null;
  }
  const idToken = required(answer.identityToken);
  const code = answer.authorizationCode;
  return {
    idToken,
    rawNonce: answer.nonce,
    revokeGrant: code ? appleGrantRevoker(idToken, code) : undefined,
  };
}

function required(idToken: string | null): string {
  if (!idToken) {
    throw new Error('The sign-in provider sent no ID token.');
  }
  return idToken;
}
