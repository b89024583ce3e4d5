const KATAKANA = /[ァ-ヶ]/g;
const KATAKANA_TO_HIRAGANA = 'あ'.charCodeAt(0) - 'ア'.charCodeAt(0);
const TAG_SEPARATORS = /[\s#,、;]+/;
const TYPED_NUMBER = /^[¥\\]?\s*(\d+|\d{1,3}(?:[,、 ]\d{3})+)\s*(万?)\s*(?:円|yen|pts?)?$/;

function foldWidthAndCase(text: string): string {
  return text.normalize('NFKC').toLowerCase().trim();
}

export function normalizeEmail(typed: string): string {
  return foldWidthAndCase(typed);
}

export function normalizeHandle(typed: string): string {
  return foldWidthAndCase(typed).replace(/^@/, '');
}

export function parseTags(typed: string): string[] {
  return [...new Set(foldWidthAndCase(typed).split(TAG_SEPARATORS))].filter(tag => tag !== '');
}

/** Gives NaN for anything that is not plainly a whole number: `1,5` is not 15. */
export function parseTypedNumber(typed: string): number {
  const [, digits, tenThousands] = TYPED_NUMBER.exec(foldWidthAndCase(typed)) ?? [];
  return digits ? Number(digits.replace(/\D/g, '')) * (tenThousands ? 10_000 : 1) : NaN;
}

/** Makes texts equal that differ only in width, case, kana or spacing. */
export function toSearchKey(text: string): string {
  return foldWidthAndCase(text)
    .replace(/\s+/g, ' ')
    .replace(KATAKANA, kana => String.fromCharCode(kana.charCodeAt(0) + KATAKANA_TO_HIRAGANA));
}
