import { LOCALES, localeSchema, type Locale } from '@meguri/domain/user';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import { findBestLanguageTag } from 'react-native-localize';
import { readStored, writeStored } from '../services/deviceStorage';
import { inOneLanguage, type InOneLanguage } from './phrases';
import { strings } from './strings';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: InOneLanguage<typeof strings> };
  }
}

const CHOSEN_LOCALE_KEY = 'locale';

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  lng: findBestLanguageTag(LOCALES)?.languageTag ?? 'en',
  resources: Object.fromEntries(
    LOCALES.map(locale => [locale, { translation: inOneLanguage(strings, locale) }]),
  ),
  // Texts go into <Text>, which has no markup to escape.
  interpolation: { escapeValue: false },
  initAsync: false,
});

export function currentLocale(): Locale {
  return localeSchema.parse(i18n.language);
}

/** The device's language holds until the person chooses one. */
export async function restoreChosenLocale(): Promise<void> {
  const chosen = await readStored(CHOSEN_LOCALE_KEY, localeSchema);
  if (chosen) {
    await i18n.changeLanguage(chosen);
  }
}

export async function chooseLocale(locale: Locale): Promise<void> {
  await i18n.changeLanguage(locale);
  await writeStored(CHOSEN_LOCALE_KEY, locale);
}
