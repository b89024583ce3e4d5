export const imageReader = {
  chrome: {
    show: { en: 'Show controls', ja: 'メニューを表示' },
    progress: { en: 'Reading progress', ja: '読んだ位置' },
  },
  page: { en: 'Page', ja: 'ページ' },
  pageOf: { en: 'Page {{page}} of {{total}}', ja: '全{{total}}ページ中 {{page}}ページ目' },
  position: { en: 'Position', ja: '位置' },
  direction: { en: 'Reading direction', ja: '読む方向' },
  failed: { en: 'This page could not be loaded.', ja: 'このページを読み込めませんでした。' },
} as const;
