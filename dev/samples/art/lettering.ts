import { escape } from 'es-toolkit';
import { element, SANS, type Attributes, type Svg } from './svg';

const UPRIGHT_FORMS: Record<string, string> = {
  '「': '﹁',
  '」': '﹂',
  '、': '︑',
  '。': '︒',
  '…': '︙',
  ー: '丨',
};
const SMALL_KANA = /[ぁぃぅぇぉっゃゅょァィゥェォッャュョ]/;

export function isJapanese(text: string): boolean {
  return /[\p{Script=Hiragana}\p{Script=Katakana}\p{Script=Han}]/u.test(text);
}

/** One line of text, centred on x. */
export function letter(x: number, y: number, size: number, text: string, more?: Attributes) {
  const font = { 'font-family': SANS, 'font-size': size, 'font-weight': 700 };
  return element('text', { x, y, ...font, 'text-anchor': 'middle', ...more }, escape(text));
}

/** A column of Japanese, set letter by letter because the renderer has no vertical glyphs. */
export function letterDown(
  x: number,
  top: number,
  size: number,
  text: string,
  more?: Attributes,
): Svg {
  return Array.from(text, (character, index) => {
    const nudge = SMALL_KANA.test(character) ? size * 0.1 : 0;
    const y = top + (index + 0.88) * size - nudge;
    return letter(x + nudge, y, size, UPRIGHT_FORMS[character] ?? character, more);
  });
}
