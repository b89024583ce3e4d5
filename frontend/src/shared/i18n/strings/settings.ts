export const settings = {
  title: { en: 'Settings', ja: '設定' },
  general: { en: 'General', ja: '一般' },
  language: { en: 'Language', ja: '言語' },
  blockedUsers: { en: 'Blocked users', ja: 'ブロック中のユーザー' },
  about: { en: 'About', ja: 'このアプリについて' },
  terms: { en: 'Terms of use', ja: '利用規約' },
  privacy: { en: 'Privacy policy', ja: 'プライバシーポリシー' },
  contact: { en: 'Contact', ja: 'お問い合わせ' },
  version: { en: 'Version', ja: 'バージョン' },
  account: { en: 'Account', ja: 'アカウント' },
  deleteAccount: { en: 'Delete account', ja: 'アカウントを削除' },

  filters: {
    title: { en: 'Filters', ja: '表示フィルター' },
    intro: {
      en: 'Filters take works out of every list, and never change the order. Works that you let back in rejoin the feed at the next shuffle.',
      ja: 'フィルターはすべての一覧に適用され、並び順には影響しません。解除した作品は、次のシャッフルからホームに表示されます。',
    },
    labels: { en: 'Labelled works', ja: 'ラベルつきの作品' },
    sensitive: { en: 'Sensitive works', ja: 'センシティブな作品' },
    modes: {
      cover: { en: 'Cover until tapped', ja: 'タップするまで隠す' },
      hide: { en: 'Hide', ja: '表示しない' },
      show: { en: 'Show', ja: 'そのまま表示する' },
    },
    muteAi: { en: 'Mute works made with AI', ja: 'AI使用の作品をミュート' },
    muteAiHint: {
      en: 'Goes by the label that creators set.',
      ja: '作者の申告にもとづきます。',
    },
    mutedTags: { en: 'Muted tags', ja: 'ミュート中のタグ' },
    addTags: { en: 'Tags to mute', ja: 'ミュートするタグ' },
    addTagsHint: {
      en: 'Separate tags with spaces.',
      ja: 'スペース区切りで複数追加できます。',
    },
    mute: { en: 'Mute', ja: '追加' },
    unmute: { en: 'Unmute #{{tag}}', ja: '#{{tag}} のミュートを解除' },
  },
} as const;
