import { toByteArray } from 'base64-js';
import { z } from 'zod';
import type { RevokeGrant } from '../shared/ports/device';

const REVOKE_URL = 'https://identitytoolkit.googleapis.com/v2/accounts:revokeToken';

const claimsSchema = z.object({ aud: z.string() });

/**
 * The JS SDK's `revokeAccessToken` takes an access token only, and iOS gives a code. So this makes
 * the request of Firebase's iOS SDK, on which Firebase trades the code with Apple and revokes it.
 */
export function appleGrantRevoker(identityToken: string, code: string): RevokeGrant {
  return async ({ apiKey, idToken }) => {
    const response = await fetch(`${REVOKE_URL}?key=${encodeURIComponent(apiKey)}`, {
      method: 'POST',
      headers: {
        'Content-Type': 'application/json',
        'X-Ios-Bundle-Identifier': bundleIdOf(identityToken),
      },
      body: JSON.stringify({ providerId: 'apple.com', tokenType: 'CODE', token: code, idToken }),
    });
    if (!response.ok) {
      throw new Error(`The Apple grant was not revoked: ${await response.text()}`);
    }
  };
}

/** Apple addresses its token, like its code, to the app's bundle id. */
function bundleIdOf(identityToken: string): string {
  const [, claims = ''] = identityToken.split('.');
  const bytes = toByteArray(claims.padEnd(4 * Math.ceil(claims.length / 4), '='));
  return claimsSchema.parse(JSON.parse(String.fromCharCode(...bytes))).aud;
}
