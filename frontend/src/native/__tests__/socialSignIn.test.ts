import { appleAuth } from '@invertase/react-native-apple-authentication';
import { GoogleSignin } from '@react-native-google-signin/google-signin';
import { nativeError, onEachPlatform } from '../../../../test/support/phone/platforms';
import { createSocialSignIn } from '../socialSignIn';

jest.mock('@react-native-google-signin/google-signin', () => ({
  GoogleSignin: {
    configure: jest.fn(),
    hasPlayServices: jest.fn(),
    signIn: jest.fn(),
    signOut: jest.fn(),
  },
}));
jest.mock('@invertase/react-native-apple-authentication', () => ({
  appleAuth: {
    Error: { CANCELED: '1001' },
    Operation: { LOGIN: 1 },
    Scope: { EMAIL: 0 },
    performRequest: jest.fn(),
  },
}));

const CLIENTS = { webClientId: 'web', iosClientId: 'ios' };
const getToken = provider => createSocialSignIn(CLIENTS).getToken(provider);

beforeEach(() => jest.clearAllMocks());

onEachPlatform(os => {
  test('offers only the providers that can work', () => {
    appleAuth.isSupported = os === 'ios';
    const offered = [{ webClientId: '' }, { webClientId: 'web' }, CLIENTS].map(
      clients => createSocialSignIn(clients).providers,
    );

    expect(offered).toEqual(
      os === 'ios' ? [['apple'], ['apple'], ['google', 'apple']] : [[], ['google'], ['google']],
    );
  });

  test("gives Google's token, and ends Google's own session", async () => {
    GoogleSignin.signIn.mockResolvedValue({ type: 'success', data: { idToken: 'token' } });

    expect(await getToken('google')).toEqual({ idToken: 'token' });
    expect(GoogleSignin.configure).toHaveBeenCalledWith(CLIENTS);
    expect(GoogleSignin.signOut).toHaveBeenCalledTimes(1);
  });

  test('tells a cancelled Google sign-in from one that gave no token', async () => {
    GoogleSignin.signIn
      .mockResolvedValueOnce({ type: 'cancelled', data: null })
      .mockResolvedValueOnce({ type: 'success', data: { idToken: null } });

    expect(await getToken('google')).toBeNull();
    await expect(getToken('google')).rejects.toThrow('no ID token');
  });
});

test("gives Apple's token with the raw nonce", async () => {
  appleAuth.performRequest.mockResolvedValue({ identityToken: 'token', nonce: 'raw' });

  expect(await getToken('apple')).toEqual({ idToken: 'token', rawNonce: 'raw' });
});

test('tells a cancelled Apple sign-in from a failed one', async () => {
  appleAuth.performRequest
    .mockRejectedValueOnce(nativeError('1001'))
    .mockRejectedValueOnce(nativeError('1004'));

  expect(await getToken('apple')).toBeNull();
  await expect(getToken('apple')).rejects.toThrow('1004');
});

describe("revoking Apple's grant", () => {
  const FIREBASE = { apiKey: 'key', idToken: 'firebase token' };

  async function revokeAnswering(response, bundleId = 'app.meguri') {
    const claims = Buffer.from(JSON.stringify({ aud: bundleId, sub: '???>>>' }));
    appleAuth.performRequest.mockResolvedValue({
      identityToken: `header.${claims.toString('base64url')}.signature`,
      authorizationCode: 'code',
    });
    jest.spyOn(globalThis, 'fetch').mockResolvedValue(response);
    await (await getToken('apple')).revokeGrant(FIREBASE);
  }

  test.each(['app.a', 'app.ab', 'app.abc'])('sends the code as that of %s', async bundleId => {
    await revokeAnswering(new Response('{}'), bundleId);

    const [[url, { method, headers, body }]] = fetch.mock.calls;
    expect(`${method} ${url}`).toBe(
      'POST https://identitytoolkit.googleapis.com/v2/accounts:revokeToken?key=key',
    );
    expect(headers['X-Ios-Bundle-Identifier']).toBe(bundleId);
    expect(JSON.parse(body)).toEqual({
      providerId: 'apple.com',
      tokenType: 'CODE',
      token: 'code',
      idToken: 'firebase token',
    });
  });

  test("fails with Firebase's reason", async () => {
    const refusal = new Response('INVALID_IDP_RESPONSE', { status: 400 });

    await expect(revokeAnswering(refusal)).rejects.toThrow('INVALID_IDP_RESPONSE');
  });
});
