export const search = {
  label: { en: 'Search', ja: '検索' },
  placeholder: { en: 'Title, #tag, name or @handle', ja: 'タイトル、#タグ、名前、@ID' },
  clear: { en: 'Clear search', ja: '入力を消去' },
  intro: {
    en: 'Find works by a tag or the start of a title, and creators by the start of a name or handle. Nothing is ranked.',
    ja: '作品はタグかタイトルの先頭で、クリエイターは名前かユーザーIDの先頭で探せます。人気順には並びません。',
  },
  works: {
    name: { en: 'Works', ja: '作品' },
    empty: {
      en: 'No work has this tag, or a title that starts this way.',
      ja: 'このタグの作品や、この言葉で始まるタイトルは見つかりませんでした。',
    },
    instead: { en: 'Search works instead', ja: '作品から探す' },
  },
  creators: {
    name: { en: 'Creators', ja: 'クリエイター' },
    empty: {
      en: 'No name or handle starts this way.',
      ja: 'この言葉で始まる名前やユーザーIDは見つかりませんでした。',
    },
    instead: { en: 'Search creators instead', ja: 'クリエイターから探す' },
  },

  recent: {
    title: { en: 'Recently viewed', ja: '閲覧履歴' },
    empty: {
      en: 'Works you open appear here. The list stays on this device.',
      ja: '開いた作品がここに並びます。履歴はこの端末にだけ保存されます。',
    },
    clear: { en: 'Clear', ja: '消去' },
    clearAll: { en: 'Clear history', ja: '履歴を消去' },
    clearTitle: { en: 'Clear your history?', ja: '履歴を消去しますか？' },
    clearMessage: {
      en: 'This empties the list on this device. Your likes stay.',
      ja: 'この端末の閲覧履歴がすべて消えます。いいねはそのまま残ります。',
    },
  },
} as const;
