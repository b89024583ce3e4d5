import type { SocialSignIn } from '../../frontend/src/shared/ports/device';

/** The Auth emulator cannot revoke a grant, and its tokens must not go to the real service. */
export function withoutRevoking({ providers, getToken }: SocialSignIn): SocialSignIn {
  return {
    providers,
    async getToken(provider) {
      const token = await getToken(provider);
      return token && { ...token, revokeGrant: undefined };
    },
  };
}
