export const jobs = {
  title: { en: 'Job requests', ja: 'お仕事の依頼' },
  one: { en: 'Job request', ja: '依頼の詳細' },
  create: { en: 'New request', ja: '依頼を作成' },
  empty: {
    en: 'No open requests right now. Looking for a creator?',
    ja: 'いま募集中の依頼はありません。クリエイターをお探しなら、依頼を出してみましょう。',
  },
  emptyGenre: {
    en: 'No open requests in this genre right now.',
    ja: 'このジャンルで募集中の依頼はありません。',
  },
  write: { en: 'Write a request', ja: '依頼を出す' },
  gone: {
    en: 'This request is no longer available.',
    ja: 'この依頼は削除されたか、公開されていません。',
  },
  budget: { en: 'Budget', ja: '予算' },
  deadline: { en: 'Deadline', ja: '締切' },
  due: { en: 'Due {{day}}', ja: '{{day}}まで' },
  payment: {
    en: 'Payment is agreed and made outside the app. Meguri and its points take no part in it.',
    ja: '報酬の取り決めと支払いは、当事者同士がアプリの外で行います。ポイントは使えません。',
  },
  states: {
    overdue: { en: 'Past deadline', ja: '期限切れ' },
    closed: { en: 'Closed', ja: '募集終了' },
    hidden: { en: 'Hidden', ja: '非公開' },
  },
  noWriting: {
    closed: {
      en: 'This request is closed, so nobody can reply any more.',
      ja: 'この依頼は募集を終了したため、返信できません。',
    },
    hidden: {
      en: 'A moderator has hidden this request, so nobody can reply.',
      ja: 'この依頼は運営により非公開になっているため、返信できません。',
    },
    blocked: {
      en: 'You have blocked this person, so neither of you can write to the other.',
      ja: 'このユーザーをブロックしているため、メッセージのやりとりはできません。',
    },
    suspended: {
      en: 'Your account is suspended: you can read, but not post or reply.',
      ja: 'アカウントが停止されています。閲覧はできますが、依頼や返信はできません。',
    },
  },

  reply: { en: 'Reply privately', ja: '非公開で返信する' },
  openThread: { en: 'Open conversation', ja: 'やりとりを開く' },
  replies: { en: 'Replies', ja: '届いた返信' },
  allReplies: { en: 'All replies', ja: 'すべての返信を見る' },
  noReplies: { en: 'No replies.', ja: '返信はありません。' },
  noRepliesYet: {
    en: 'No replies yet. You will be notified when one comes.',
    ja: 'まだ返信はありません。届いたらお知らせします。',
  },
  unread: { en: 'Unread', ja: '未読' },
  close: {
    action: { en: 'Close request', ja: '募集を終了する' },
    title: { en: 'Close this request?', ja: '募集を終了しますか？' },
    message: {
      en: 'Its conversations stay readable, but nobody can write in them any more, not even you. This cannot be undone.',
      ja: 'これまでのやりとりは読めますが、あなたも相手もメッセージを送れなくなります。この操作は取り消せません。',
    },
  },

  mine: {
    title: { en: 'My job requests', ja: '自分の依頼' },
    posted: { en: 'Posted', ja: '出した依頼' },
    replied: { en: 'Replied to', ja: '返信した依頼' },
    nonePosted: {
      en: 'Requests you post appear here, with their replies.',
      ja: '出した依頼と、届いた返信がここに並びます。',
    },
    noneReplied: {
      en: 'Requests you reply to appear here.',
      ja: '返信した依頼がここに並びます。',
    },
    browse: { en: 'Browse requests', ja: '依頼を見てみる' },
  },

  form: {
    edit: { en: 'Edit request', ja: '依頼を編集' },
    what: { en: 'What you need', ja: '依頼の内容' },
    terms: { en: 'Terms', ja: '条件' },
    title: { en: 'Title', ja: 'タイトル' },
    description: { en: 'Description', ja: '詳しい内容' },
    descriptionHint: {
      en: 'Say what it is for, its size, and how it will be used. Everyone on Meguri can read this.',
      ja: '用途やサイズ、使用範囲などを書きましょう。この内容はすべてのユーザーに公開されます。',
    },
    budget: { en: 'Budget (yen)', ja: '予算（円）' },
    budgetHint: {
      en: '¥{{min, number}} to ¥{{max, number}}',
      ja: '{{min, number}}円〜{{max, number}}円',
    },
    chooseDay: { en: 'Choose a day', ja: '日付を選択' },
    post: { en: 'Post request', ja: '依頼を公開する' },
  },

  thread: {
    gone: {
      en: 'This conversation is not available.',
      ja: 'このやりとりは表示できません。',
    },
    private: {
      en: 'Only the two of you can read this conversation.',
      ja: 'あなたと相手だけのやりとりです。',
    },
    works: { en: 'See works', ja: '作品を見る' },
    message: { en: 'Message', ja: 'メッセージ' },
    yours: { en: 'Your message', ja: '自分のメッセージ' },
    theirs: { en: 'Their message', ja: '相手のメッセージ' },
    send: { en: 'Send', ja: '送信' },
    sending: { en: 'Sending…', ja: '送信中…' },
    notSent: { en: 'Not sent', ja: '未送信' },
    sendAgain: { en: 'Send again', ja: '再送する' },
    time: {
      en: '{{date, datetime(timeStyle: short)}}',
      ja: '{{date, datetime(timeStyle: short)}}',
    },
  },
} as const;
