export const points = {
  title: { en: 'Points', ja: 'ポイント' },
  balance: { en: 'Your balance', ja: '保有ポイント' },
  debt: {
    en: 'A refund took back {{points, number}} pt that you had already spent. The next points you get repay that first.',
    ja: '返金された購入のうち{{points, number}} ptは使用済みでした。次に受け取るポイントから差し引かれます。',
  },
  packs: {
    heading: { en: 'Buy points', ja: 'ポイントを購入' },
    buy: { en: 'Buy · {{price}}', ja: '{{price}}で購入' },
    note: { en: 'Points never expire.', ja: 'ポイントに有効期限はありません。' },
    unavailable: {
      en: 'Buying points is unavailable. You can still use the points you have.',
      ja: '現在、ポイントは購入できません。お持ちのポイントはそのまま使えます。',
    },
  },
  outcomes: {
    paid: {
      en: 'You bought {{points, number}} points.',
      ja: '{{points, number}}ポイントを購入しました。',
    },
    pending: {
      en: 'Waiting for payment. Your points will follow.',
      ja: 'お支払いが完了すると、ポイントが追加されます。',
    },
    failed: {
      en: 'The payment did not go through. Nothing was charged.',
      ja: 'お支払いを完了できませんでした。料金は発生していません。',
    },
    refunded: { en: 'The store has refunded this purchase.', ja: 'この購入は返金されました。' },
    refused: {
      en: 'The purchase could not be verified. If you were charged, contact us from Settings.',
      ja: '購入を確認できませんでした。料金が発生している場合は、設定からお問い合わせください。',
    },
    unconfirmed: {
      en: 'Your purchase is not confirmed yet. There is no need to buy again.',
      ja: '購入をまだ確認できていません。もう一度購入する必要はありません。',
    },
  },
  pending: {
    heading: { en: 'Pending', ja: 'お支払い待ち' },
    note: {
      en: 'The points are added once the store has your payment. You can close the app meanwhile.',
      ja: 'ストアでお支払いが確認されると追加されます。アプリを閉じても問題ありません。',
    },
  },
  unconfirmed: { en: 'Not confirmed yet', ja: '確認待ちの購入' },
  wanted: {
    short_one: { en: 'You need 1 more point.', ja: 'あと1ポイント必要です。' },
    short_other: {
      en: 'You need {{count, number}} more points.',
      ja: 'あと{{count, number}}ポイント必要です。',
    },
    enough: { en: 'You have enough points to unlock it.', ja: 'この作品をアンロックできます。' },
    back: { en: 'Back to the work', ja: '作品に戻る' },
  },
  history: {
    heading: { en: 'History', ja: '履歴' },
    empty: {
      en: 'Points you buy, spend and earn appear here.',
      ja: 'ポイントの購入・使用・獲得の履歴がここに表示されます。',
    },
    reasons: {
      purchase: { en: 'Points bought', ja: 'ポイント購入' },
      refund: { en: 'Purchase refunded', ja: '返金による取り消し' },
      unlock_spend: { en: 'Unlocked', ja: 'アンロック' },
      unlock_earn: { en: 'Earned', ja: '獲得' },
    },
  },
  unlock: {
    action_one: { en: 'Unlock for 1 point', ja: '1ポイントでアンロック' },
    action_other: {
      en: 'Unlock for {{count, number}} points',
      ja: '{{count, number}}ポイントでアンロック',
    },
    balance: { en: 'You have {{points, number}} pt.', ja: '保有ポイント：{{points, number}} pt' },
    price: { en: 'Price', ja: '価格' },
    ask: {
      title: { en: 'Unlock this work?', ja: 'アンロックしますか？' },
      message: {
        en: 'You pay once, and every point goes to the creator.',
        ja: '一度アンロックすれば、何度でも開けます。ポイントはすべて作者に届きます。',
      },
      confirm: { en: 'Unlock', ja: 'アンロック' },
    },
    short: {
      title: { en: 'Not enough points', ja: 'ポイントが足りません' },
      message: {
        en: 'Get more points, then come back to unlock this work.',
        ja: 'ポイントを購入すると、この作品をアンロックできます。',
      },
      confirm: { en: 'Get points', ja: '購入へ進む' },
    },
    done: { en: 'The work is unlocked.', ja: '作品をアンロックしました。' },
  },
  unlocked: {
    title: { en: 'Unlocked works', ja: 'アンロックした作品' },
    empty: {
      en: 'Works you unlock with points appear here.',
      ja: 'ポイントでアンロックした作品がここに並びます。',
    },
    filtered: {
      en: 'Your blocks or filters hide this work.',
      ja: 'ブロックまたはフィルターの設定により非表示になっています。',
    },
  },
} as const;
