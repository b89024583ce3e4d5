import type { Locale } from '@meguri/domain/user';
import { mapValues } from 'es-toolkit';

/** One text in every language: a missing translation does not compile. */
export type Phrase = Record<Locale, string>;

export interface Phrases {
  [key: string]: Phrase | Phrases;
}

export type InOneLanguage<T> = {
  [Key in keyof T]: T[Key] extends Phrase ? T[Key]['en'] : InOneLanguage<T[Key]>;
};

export function inOneLanguage(phrases: Phrases, locale: Locale): object {
  return mapValues(phrases, entry =>
    isPhrase(entry) ? entry[locale] : inOneLanguage(entry, locale),
  );
}

function isPhrase(entry: Phrase | Phrases): entry is Phrase {
  return typeof entry.en === 'string';
}
