export const feed = {
  search: { en: 'Search', ja: '検索' },
  shuffle: { en: 'Shuffle', ja: 'シャッフル' },
  previousSet: { en: 'Back to the previous set', ja: 'ひとつ前の並びに戻す' },
  empty: {
    en: 'No works yet — be the first to post.',
    ja: 'まだ作品がありません。最初の作品を投稿してみましょう。',
  },
  emptyTag: {
    en: 'There are no other works to show with this tag.',
    ja: 'このタグで表示できる作品は、\nほかにありません。',
  },
  post: { en: 'Post a work', ja: '作品を投稿する' },
  end: { en: 'You have come full circle.', ja: 'ひとめぐりしました。' },
  again: { en: 'Go round again', ja: 'もうひとめぐり' },
} as const;
