export const imageReader = {
  chrome: {
    show: { en: 'Show controls', ja: 'メニューを表示' },
    progress: { en: 'Reading progress', ja: '読んだ位置' },
  },
  page: { en: 'Page', ja: 'ページ' },
  pageOf: { en: 'Page {{page}} of {{total}}', ja: '全{{total}}ページ中 {{page}}ページ目' },
  openPage: { en: 'Opens it full screen', ja: '全画面で開きます' },
  direction: { en: 'Reading direction', ja: '読む方向' },
  directions: {
    rtl: { en: 'Right to left', ja: '右から左' },
    ltr: { en: 'Left to right', ja: '左から右' },
    strip: { en: 'Strip', ja: '縦読み' },
  },
  failed: { en: 'This page could not be loaded.', ja: 'このページを読み込めませんでした。' },
  locked: {
    en: 'Unlock this work to see all of it.',
    ja: 'この作品の続きを見るには、アンロックが必要です。',
  },
  toWork: { en: 'Go to the work', ja: '作品ページへ' },
} as const;
