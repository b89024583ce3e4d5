import type { SocialSignIn } from '../../frontend/src/shared/ports/device';
import { askInSheet } from './askInSheet';

const NAMES = { google: 'Google', apple: 'Apple' };

/** The Auth emulator takes a JSON object of claims in place of a provider's signed token. */
export const socialSignIn: SocialSignIn = {
  providers: ['google', 'apple'],

  async getToken(provider) {
    const answer = await askInSheet({
      title: `${NAMES[provider]} (stand-in)`,
      note: `Each browser has a ${NAMES[provider]} account of its own, known only to the emulator.`,
      choices: { continue: 'Continue' },
    });
    if (!answer) {
      return null;
    }
    const key = `stand-in-${provider}-account`;
    const sub = localStorage.getItem(key) ?? crypto.randomUUID();
    localStorage.setItem(key, sub);
    // The emulator revokes nothing, so the browser forgets its account.
    const forget = () => {
      localStorage.removeItem(key);
      return Promise.resolve();
    };
    return {
      idToken: JSON.stringify({ sub, email: `${sub}@${provider}.example` }),
      revokeGrant: provider === 'apple' ? forget : undefined,
    };
  },
};
