import { call } from '../../../shared/services/functions';
import { logFailure } from '../../../shared/services/notices';
import { deleteAccount } from '../DeleteAccountService';

jest.mock('../../../shared/services/functions');
jest.mock('../../../shared/services/notices');

const sessionWith = (...providerIds) => ({
  auth: {
    config: { apiKey: 'key' },
    authStateReady: async () => undefined,
    currentUser: {
      providerData: providerIds.map(providerId => ({ providerId })),
      getIdToken: async () => 'token',
    },
  },
});

beforeEach(() => jest.clearAllMocks());

test("Apple's grant is revoked while the account still exists", async () => {
  const revokeGrant = jest.fn(async () => expect(call).not.toHaveBeenCalled());

  const result = await deleteAccount(sessionWith('apple.com'), { revokeGrant });

  expect(result).toEqual({ isAppleGrantLeft: false });
  expect(revokeGrant).toHaveBeenCalledWith({ apiKey: 'key', idToken: 'token' });
  expect(call).toHaveBeenCalledTimes(1);
});

test('a refused revocation is reported, and the account is deleted all the same', async () => {
  const refusal = new Error('refused');
  const revokeGrant = () => Promise.reject(refusal);

  const result = await deleteAccount(sessionWith('apple.com'), { revokeGrant });

  expect(result).toEqual({ isAppleGrantLeft: true });
  expect(logFailure).toHaveBeenCalledWith(refusal);
  expect(call).toHaveBeenCalledTimes(1);
});

test.each([
  [['password'], false],
  [['password', 'apple.com'], true],
])('after a password, an account with %j has a grant left: %s', async (ways, isAppleGrantLeft) => {
  expect(await deleteAccount(sessionWith(...ways), {})).toEqual({ isAppleGrantLeft });
});
