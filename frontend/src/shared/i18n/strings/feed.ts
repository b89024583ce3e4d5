export const feed = {
  search: { en: 'Search', ja: '検索' },
  shuffle: { en: 'Shuffle', ja: 'シャッフル' },
  previousSet: { en: 'Back to the previous set', ja: 'ひとつ前の並びに戻す' },
  empty: {
    en: 'No works yet — be the first to post.',
    ja: 'まだ作品がありません。最初の作品を投稿してみましょう。',
  },
  emptyTag: {
    en: 'Nobody else has posted with this tag yet.',
    ja: 'このタグの作品は、ほかにまだありません。',
  },
  post: { en: 'Post a work', ja: '作品を投稿する' },
  end: { en: 'You have come full circle.', ja: 'ひとめぐりしました。' },
  again: { en: 'Go round again', ja: 'もうひとめぐり' },
} as const;
