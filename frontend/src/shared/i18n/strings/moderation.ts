import type { Action } from '@meguri/domain/moderation';
import type { Phrase } from '../phrases';

const actions = {
  hide: {
    label: { en: 'Hide', ja: '非公開' },
    question: { en: 'Hide this?', ja: '非公開にしますか？' },
    effect: {
      en: 'Nobody else can see it any more, even if they paid, and its reports are closed. You can restore it later.',
      ja: '購入者を含め、ほかの人には表示されなくなり、通報は対応済みになります。あとから復元できます。',
    },
    done: { en: 'Content hidden', ja: '非公開にしました' },
  },
  restore: {
    label: { en: 'Restore', ja: '復元' },
    question: { en: 'Restore this?', ja: '復元しますか？' },
    effect: {
      en: 'It can be seen as before. Nobody is notified.',
      ja: '元どおりに表示されます。通知は送られません。',
    },
    done: { en: 'Content restored', ja: '復元しました' },
  },
  suspend: {
    label: { en: 'Suspend', ja: '利用停止' },
    question: { en: 'Suspend this user?', ja: 'このユーザーを利用停止にしますか？' },
    effect: {
      en: 'They can read, but not post or send messages, and these reports are closed. What they have posted stays until it is hidden.',
      ja: '閲覧はできますが、投稿やメッセージの送信はできなくなり、通報は対応済みになります。投稿済みの内容は、非公開にしないかぎり残ります。',
    },
    done: { en: 'User suspended', ja: '利用停止にしました' },
  },
  reinstate: {
    label: { en: 'Reinstate', ja: '停止を解除' },
    question: { en: 'Reinstate this user?', ja: '利用停止を解除しますか？' },
    effect: {
      en: 'They can post and send messages again.',
      ja: 'ふたたび投稿やメッセージの送信ができるようになります。',
    },
    done: { en: 'User reinstated', ja: '利用停止を解除しました' },
  },
  dismiss: {
    label: { en: 'Dismiss', ja: '却下' },
    question: { en: 'Dismiss these reports?', ja: '通報を却下しますか？' },
    effect: {
      en: 'They are closed, and nothing changes for the user.',
      ja: '通報を終了します。対象のユーザーには影響しません。',
    },
    done: { en: 'Reports dismissed', ja: '通報を却下しました' },
  },
} as const satisfies Record<Action, Record<'label' | 'question' | 'effect' | 'done', Phrase>>;

export const moderation = {
  actions,
  title: { en: 'Moderation queue', ja: 'モデレーション' },
  case: { en: 'Review', ja: '通報の確認' },
  moderatorsOnly: { en: 'Only moderators can open this.', ja: 'この画面は運営専用です。' },
  status: {
    open: { en: 'Open', ja: '未対応' },
    actioned: { en: 'Actioned', ja: '対応済み' },
    dismissed: { en: 'Dismissed', ja: '却下済み' },
  },
  empty: {
    open: { en: 'No reports are waiting.', ja: '未対応の通報はありません。' },
    actioned: {
      en: 'What you hide and whom you suspend appear here, where you can undo it.',
      ja: '非公開や利用停止にした通報がここに表示され、あとから取り消せます。',
    },
    dismissed: { en: 'Dismissed reports appear here.', ja: '却下した通報がここに表示されます。' },
  },
  kinds: {
    work: { en: 'Work', ja: '作品' },
    job: { en: 'Request', ja: '依頼' },
    user: { en: 'User', ja: 'ユーザー' },
  },
  reports_one: { en: '1 report', ja: '通報1件' },
  reports_other: { en: '{{count, number}} reports', ja: '通報{{count, number}}件' },
  panes: {
    content: { en: 'Content', ja: '内容' },
    reports: { en: 'Reports ({{total, number}})', ja: '通報（{{total, number}}）' },
    history: { en: 'History', ja: '対応履歴' },
  },
  now: { en: 'Now', ja: '現在の状態' },
  suspended: { en: 'Suspended', ja: '利用停止中' },
  visibility: {
    public: { en: 'Visible to everyone', ja: '公開中' },
    buyersOnly: { en: 'Deleted, but its buyers can read it', ja: '削除済み（購入者は閲覧可）' },
    hidden: { en: 'Hidden by a moderator', ja: '運営により非公開' },
    gone: { en: 'Deleted by its owner', ja: '投稿者が削除済み' },
  },
  openCurrent: { en: 'View', ja: '開く' },
  asReported: { en: 'As reported', ja: '通報時の内容' },
  page: { en: 'Page {{page}}', ja: '{{page}}枚目' },
  copyDropped: {
    en: 'The copy of the whole work was deleted when the reports were closed.',
    ja: '作品全体のコピーは、対応の完了時に削除されました。',
  },
  otherVersion: { en: 'Show the version they reported', ja: 'この通報時点の内容を見る' },
  moment: {
    en: '{{date, datetime(dateStyle: medium; timeStyle: short)}}',
    ja: '{{date, datetime(dateStyle: long; timeStyle: short)}}',
  },
  noHistory: { en: 'Nothing has been decided yet.', ja: 'まだ対応の記録はありません。' },
  ownCase: {
    en: 'This is about you, so another moderator has to decide.',
    ja: 'あなた自身への通報のため、ほかの担当者が対応します。',
  },
} as const;
