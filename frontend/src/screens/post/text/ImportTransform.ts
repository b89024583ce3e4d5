import { LIMITS } from '@meguri/domain/limits';
import { countCharacters, unifyLineEnds } from '@meguri/domain/text/characters';
import { convert } from 'encoding-japanese';
import { Failure } from '../../../shared/transforms/failure';

/** No encoding takes more than four bytes for a character, a line end or the byte order mark. */
export const MAX_TEXT_FILE_BYTES = 4 * (LIMITS.body + 1);

const BYTE_ORDER_MARK = /^\uFEFF/;
// Control characters, and U+0A00, which no text has: it is a line end read in the wrong byte order.
const NOT_TEXT = /[^\P{Cc}\s]|\u0A00/u;

/** A `.txt` file's text. Throws a Failure that says what is wrong. */
export function toImportedText(bytes: Uint8Array): string {
  const decoded = convert(bytes, { to: 'UNICODE', type: 'string' });
  const text = unifyLineEnds(decoded.replace(BYTE_ORDER_MARK, ''));
  if (text === '' || NOT_TEXT.test(text)) {
    throw new Failure('textFormat');
  }
  if (countCharacters(text) > LIMITS.body) {
    throw new Failure('textLength');
  }
  return text;
}
