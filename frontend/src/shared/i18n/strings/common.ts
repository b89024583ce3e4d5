import type { Direction, Genre } from '@meguri/domain/genre';
import type { UsageScope } from '@meguri/domain/work';
import type { Phrase } from '../phrases';

export const common = {
  back: { en: 'Back', ja: '戻る' },
  cancel: { en: 'Cancel', ja: 'キャンセル' },
  close: { en: 'Close', ja: '閉じる' },
  save: { en: 'Save', ja: '保存' },
  done: { en: 'Done', ja: '完了' },
  edit: { en: 'Edit', ja: '編集' },
  delete: { en: 'Delete', ja: '削除' },
  discardTitle: { en: 'Discard what you typed?', ja: '入力した内容を破棄しますか？' },
  discardMessage: { en: 'It has not been saved.', ja: '内容はまだ保存されていません。' },
  discard: { en: 'Discard', ja: '破棄する' },
  more: { en: 'More', ja: 'その他' },
  retry: { en: 'Try again', ja: '再試行' },
  loading: { en: 'Loading', ja: '読み込み中' },
  backToTop: { en: 'Back to top', ja: '先頭に戻る' },
  openSettings: { en: 'Open settings', ja: '設定を開く' },
  offline: { en: 'Offline — showing what is saved', ja: 'オフライン：保存済みの内容を表示中' },
  notSaved: {
    en: 'The server cannot be reached. This will load as soon as it can.',
    ja: 'サーバーに接続できません。つながり次第、自動で読み込みます。',
  },
  crashed: { en: 'This screen ran into a problem.', ja: 'この画面で問題が発生しました。' },
  badSettings: {
    en: 'Meguri cannot start. These settings were missing or wrong in .env when it was built:',
    ja: 'Meguriを起動できません。ビルド時の .env で、次の設定が未指定か正しくありません。',
  },
  genre: { en: 'Genre', ja: 'ジャンル' },
  allGenres: { en: 'All', ja: 'すべて' },
  formerUser: { en: 'Deleted account', ja: '退会したユーザー' },
  follow: { en: 'Follow', ja: 'フォロー' },
  following: { en: 'Following', ja: 'フォロー中' },
  number: { en: '{{value, number}}', ja: '{{value, number}}' },
  outOf: { en: '{{value, number}} / {{max, number}}', ja: '{{value, number}} / {{max, number}}' },
  points: { en: '{{value, number}} pt', ja: '{{value, number}} pt' },
  yen: { en: '¥{{value, number}}', ja: '{{value, number}}円' },
  date: { en: '{{date, datetime(dateStyle: medium)}}', ja: '{{date, datetime(dateStyle: long)}}' },
} as const;

export const tabs = {
  Home: { en: 'Home', ja: 'ホーム' },
  Jobs: { en: 'Jobs', ja: '依頼' },
  NewPost: { en: 'Post', ja: '投稿' },
  Notifications: { en: 'Notifications', ja: 'お知らせ' },
  OwnProfile: { en: 'Profile', ja: 'マイページ' },
} as const;

export const genres = {
  illustration: { en: 'Illustration', ja: 'イラスト' },
  manga: { en: 'Manga', ja: 'マンガ' },
  photo: { en: 'Photo', ja: '写真' },
  item: { en: 'Item', ja: 'アイテム' },
  novel: { en: 'Novel', ja: '小説' },
  short_story: { en: 'Short story', ja: '短編' },
  poem: { en: 'Poem', ja: '詩' },
} as const satisfies Record<Genre, Phrase>;

export const directions = {
  rtl: { en: 'Right to left', ja: '右から左' },
  ltr: { en: 'Left to right', ja: '左から右' },
  strip: { en: 'Strip', ja: '縦スクロール' },
  horizontal: { en: 'Horizontal', ja: '横書き' },
  vertical: { en: 'Vertical', ja: '縦書き' },
} as const satisfies Record<Direction, Phrase>;

export const usageScopes = {
  personal_only: { en: 'Personal use only', ja: '個人利用のみ' },
  non_commercial_credit: {
    en: 'Non-commercial use, with credit',
    ja: '非営利のみ可（要クレジット）',
  },
  commercial_ok: { en: 'Commercial use allowed', ja: '商用利用可' },
} as const satisfies Record<UsageScope, Phrase>;
