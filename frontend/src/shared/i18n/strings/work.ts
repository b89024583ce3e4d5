export const work = {
  like: { en: 'Like', ja: 'いいね' },
  likeTitled: { en: 'Like {{title}}', ja: '「{{title}}」にいいね' },
  gone: {
    en: 'This work is no longer available.',
    ja: 'この作品は削除されたか、公開されていません。',
  },
  sensitive: { en: 'Sensitive', ja: 'センシティブ' },
  reveal: { en: 'Tap to show', ja: 'タップして表示' },
  madeWithAi: { en: 'Made with AI', ja: 'AI使用' },
  status: {
    hidden: { en: 'Hidden', ja: '非公開' },
    deleted: { en: 'Deleted', ja: '削除済み' },
  },
  statusNote: {
    hidden: {
      en: 'A moderator has hidden this work. Others cannot see it, and it cannot be published again.',
      ja: 'この作品は運営により非公開になりました。ほかの人には表示されず、再公開もできません。',
    },
    deleted: {
      en: 'The creator has deleted this work. Those who unlocked it can still read it.',
      ja: 'この作品は作者により削除されました。アンロック済みの方は引き続き読めます。',
    },
  },
  sensitiveNote: {
    en: 'The creator marked this work as sensitive.',
    ja: '作者がセンシティブな内容として設定した作品です。',
  },
  read: { en: 'Read', ja: '読む' },
  view: { en: 'View full screen', ja: '全画面で見る' },
  share: { en: 'Share', ja: '共有' },
  pages_one: { en: '{{count}} image', ja: '{{count}}枚' },
  pages_other: { en: '{{count}} images', ja: '{{count}}枚' },
  characters_one: { en: '1 character', ja: '1文字' },
  characters_other: {
    en: '{{count, number}} characters · {{minutes, number}} min',
    ja: '{{count, number}}文字 · 約{{minutes, number}}分',
  },
  download: {
    title: { en: 'Download', ja: 'ダウンロード' },
    scope: { en: 'The creator allows this use:', ja: '作者が許可している利用範囲：' },
    page: { en: 'Save page {{page}}', ja: '{{page}}枚目を保存' },
    all: { en: 'Save all {{total}}', ja: '{{total}}枚すべて保存' },
    done: { en: 'Saved.', ja: '保存しました。' },
  },
  delete: {
    title: { en: 'Delete this work?', ja: 'この作品を削除しますか？' },
    message: {
      en: 'It leaves feeds, likes and links for good.',
      ja: 'フィード、いいね、リンクから取り除かれます。元には戻せません。',
    },
    buyers_one: {
      en: '1 person unlocked it and can still read it.',
      ja: 'アンロック済みの1人は、引き続き読むことができます。',
    },
    buyers_other: {
      en: '{{count, number}} people unlocked it and can still read it.',
      ja: 'アンロック済みの{{count, number}}人は、引き続き読むことができます。',
    },
    done: { en: 'The work was deleted.', ja: '作品を削除しました。' },
  },
  series: {
    heading: { en: 'Series', ja: 'シリーズ' },
    contents: { en: 'Series contents', ja: 'シリーズの目次' },
    part: { en: 'Part {{part}}', ja: '第{{part}}話' },
    place: { en: 'Part {{part}} of {{total}}', ja: '全{{total}}話中 第{{part}}話' },
  },
  screenshot: {
    notice: {
      en: 'Screenshots of works are not allowed. Please respect the creator and delete it.',
      ja: '作品のスクリーンショットは禁止されています。作者のために、撮影した画像は削除してください。',
    },
    goOn: { en: 'Back to the work', ja: '作品に戻る' },
  },
  links: {
    previous: { en: 'Previous', ja: '前の話' },
    next: { en: 'Next', ja: '次の話' },
    related: { en: 'Related', ja: '関連作品' },
  },
  end: {
    finished: { en: 'The end', ja: 'おわり' },
    continued: { en: 'To be continued', ja: 'つづく' },
  },
  liked: {
    title: { en: 'Liked works', ja: 'いいねした作品' },
    empty: { en: 'Works you like appear here.', ja: 'いいねした作品がここに並びます。' },
  },
} as const;
