export const notifications = {
  empty: {
    en: 'Follow creators to hear of their new works here. Replies and purchases appear here too.',
    ja: 'フォロー中の作者の新作や依頼への返信などが、ここに届きます。',
  },
  unread: { en: 'Unread', ja: '未読' },
  markRead: { en: 'Mark as read', ja: '既読にする' },
  markAllRead: { en: 'Mark all as read', ja: 'すべて既読にする' },
  time: { en: '{{date, datetime(timeStyle: short)}}', ja: '{{date, datetime(timeStyle: short)}}' },
  // Each follows a person's name.
  new_work: { en: ' posted a new work', ja: 'さんが新作を投稿しました' },
  job_reply: { en: ' replied about a job request', ja: 'さんが依頼に返信しました' },
  purchase: {
    paid: { en: 'You bought {{points, number}} pt', ja: '{{points, number}} ptを購入しました' },
    failed: {
      en: 'Your purchase of {{points, number}} pt failed',
      ja: '{{points, number}} ptを購入できませんでした',
    },
    refunded: {
      en: 'Your purchase of {{points, number}} pt was refunded',
      ja: '{{points, number}} ptの購入が返金されました',
    },
  },
  push: {
    isOff: { en: 'Push notifications are off.', ja: 'プッシュ通知はオフです。' },
    turnOn: { en: 'Turn on', ja: 'オンにする' },
  },
} as const;
