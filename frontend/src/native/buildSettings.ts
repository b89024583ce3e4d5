import { z } from 'zod';
import type { Operator } from '../shared/ports/Ports';

export interface BuildSettings {
  firebase: { projectId: string; apiKey: string };
  operator: Operator;
}

const webPage = z.string().regex(/^https:\/\/\S+$/);

const environmentSchema = z.object({
  FIREBASE_PROJECT_ID: z.string().min(1),
  FIREBASE_API_KEY: z.string().min(1),
  TERMS_URL: webPage,
  PRIVACY_URL: webPage,
  CONTACT_URL: webPage.or(z.string().regex(/^mailto:\S+@\S+$/)),
  LINK_PREFIX: webPage.endsWith('/').or(z.literal(['meguri://', '', undefined])),
});

type Environment = Record<keyof typeof environmentSchema.shape, string | undefined>;

/** The settings that `.env` gave this build, or the names of those that are missing or wrong. */
export function readBuildSettings(environment: Environment): {
  settings: BuildSettings | null;
  badNames: string[];
} {
  const { data, error } = environmentSchema.safeParse(environment);
  if (error) {
    return { settings: null, badNames: Object.keys(z.flattenError(error).fieldErrors) };
  }
  const settings = {
    firebase: { projectId: data.FIREBASE_PROJECT_ID, apiKey: data.FIREBASE_API_KEY },
    operator: {
      linkPrefix: data.LINK_PREFIX || 'meguri://',
      termsUrl: data.TERMS_URL,
      privacyUrl: data.PRIVACY_URL,
      contactUrl: data.CONTACT_URL,
    },
  };
  return { settings, badNames: [] };
}
