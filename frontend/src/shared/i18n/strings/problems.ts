import type { FieldProblem } from '@meguri/domain/fields';
import type { Phrase } from '../phrases';

export const problems: Record<FieldProblem, Phrase> = {
  required: { en: 'Fill this in', ja: '入力してください' },
  tooLong: {
    en: 'Use at most {{limit, number}} characters',
    ja: '{{limit, number}}文字以内で入力してください',
  },
  tooShort: {
    en: 'Use at least {{limit, number}} characters',
    ja: '{{limit, number}}文字以上で入力してください',
  },
  notANumber: { en: 'Enter a whole number', ja: '整数で入力してください' },
  tooSmall: { en: 'Enter {{limit, number}} or more', ja: '{{limit, number}}以上にしてください' },
  tooLarge: { en: 'Enter {{limit, number}} or less', ja: '{{limit, number}}以下にしてください' },
  notAnEmail: {
    en: 'Enter an address like name@example.com',
    ja: 'メールアドレスの形式で入力してください',
  },
  handleCharacters: { en: 'Use only a–z, 0–9 and _', ja: '使える文字は a–z、0–9、_ です' },
  handleTaken: { en: 'That handle is taken', ja: 'このユーザーIDはすでに使われています' },
  tooManyTags: { en: 'Use at most {{limit}} tags', ja: 'タグは{{limit}}個までです' },
  tagTooLong: {
    en: 'A tag can have at most {{limit}} characters',
    ja: 'タグは1つ{{limit}}文字までです',
  },
  usageScopeRequired: { en: 'Choose a usage scope', ja: '利用範囲を選択してください' },
  reasonRequired: { en: 'Choose a reason', ja: '理由を選択してください' },
  pagesRequired: { en: 'Add at least one image', ja: '画像を1枚以上追加してください' },
  tooManyPages: {
    en: 'This genre takes at most {{limit}} images',
    ja: 'このジャンルの画像は{{limit}}枚までです',
  },
  altTooLong: {
    en: 'The marked image has an alt text over {{limit}} characters',
    ja: '赤枠の画像の代替テキストが{{limit}}文字を超えています',
  },
  deadlinePast: { en: 'Choose today or a later day', ja: '今日以降の日付を選んでください' },
};
