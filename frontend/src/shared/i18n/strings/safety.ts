import type { ReportReason } from '@meguri/domain/report';
import type { Phrase } from '../phrases';

const reasons = {
  sexual: { en: 'Sexual content', ja: '性的な内容' },
  violent: { en: 'Violence or self-harm', ja: '暴力・自傷' },
  harassment: { en: 'Harassment or hate', ja: '嫌がらせ・差別' },
  stolen: { en: 'Stolen work or identity', ja: '無断転載・なりすまし' },
  spam: { en: 'Spam or fraud', ja: 'スパム・詐欺' },
  other: { en: 'Something else', ja: 'その他' },
} as const satisfies Record<ReportReason, Phrase>;

export const safety = {
  reasons,
  report: {
    title: {
      work: { en: 'Report this work', ja: 'この作品を通報' },
      job: { en: 'Report this request', ja: 'この依頼を通報' },
      user: { en: 'Report this user', ja: 'このユーザーを通報' },
    },
    reason: { en: 'Reason', ja: '理由' },
    note: { en: 'Details', ja: '詳細' },
    messagesArePrivate: {
      en: 'Moderators cannot read your messages. Quote here what they should know.',
      ja: '運営はメッセージを閲覧できません。必要な内容はここに引用してください。',
    },
    terms: {
      en: 'Only moderators see who reported. You can send {{limit}} reports a day.',
      ja: '通報者がわかるのは運営だけです。通報は1日{{limit}}件まで送れます。',
    },
    send: { en: 'Send report', ja: '通報する' },
    done: {
      en: 'Thank you. The moderators have your report.',
      ja: '通報を受け付けました。ご協力ありがとうございます。',
    },
  },
  block: {
    menu: { en: 'Block this user', ja: 'このユーザーをブロック' },
    title: { en: 'Block @{{handle}}?', ja: '@{{handle}} さんをブロックしますか？' },
    message: {
      en: 'You will no longer see their works, requests or messages. Follows end both ways, and neither of you can follow, like or message the other. They are not notified.',
      ja: '相手の作品・依頼・メッセージが表示されなくなります。お互いのフォローは解除され、フォロー・いいね・メッセージもできなくなります。相手には通知されません。',
    },
    confirm: { en: 'Block', ja: 'ブロック' },
    done: {
      en: 'Blocked. You can undo it in Settings.',
      ja: 'ブロックしました。設定から解除できます。',
    },
  },
  blocked: {
    empty: {
      en: 'You have not blocked anyone. You can block from the menu of a work, profile or conversation.',
      ja: 'ブロック中のユーザーはいません。作品・プロフィール・メッセージのメニューからブロックできます。',
    },
    note: {
      en: 'Unblocking does not bring follows back.',
      ja: 'ブロックを解除しても、フォローは元に戻りません。',
    },
    creator: {
      en: 'You have blocked the creator of this work.',
      ja: 'この作品の作者をブロックしています。',
    },
    undo: { en: 'Unblock', ja: '解除する' },
    undone: { en: 'Unblocked.', ja: 'ブロックを解除しました。' },
  },
  deletion: {
    goes: {
      heading: { en: 'Deleted for good', ja: '完全に削除されるもの' },
      profile: {
        en: 'Your profile, handle, likes and follows',
        ja: 'プロフィール、ユーザーID、いいね、フォロー',
      },
      works: {
        en: 'All your works, and the drafts on this device',
        ja: 'すべての作品と、この端末の下書き',
      },
      jobs: {
        en: 'Your job requests, and your conversations on both sides',
        ja: '依頼とメッセージ（相手の画面からも消えます）',
      },
      points: {
        en: 'Your points and unlocks, with no refund',
        ja: 'ポイントとアンロック（払い戻しはありません）',
      },
      balance: {
        en: 'Your {{balance, number}} pt and your unlocks, with no refund',
        ja: '残高{{balance, number}} ptとアンロック（払い戻しはありません）',
      },
      sold: {
        en: 'Works that others have paid for go too. Their buyers can no longer read them.',
        ja: 'ほかの人が購入した作品も削除され、購入者も読めなくなります。',
      },
    },
    stays: {
      en: 'Other people’s point histories keep the titles of works they paid for. Reports that you sent stay, without your name.',
      ja: 'ほかの人のポイント履歴には、購入された作品のタイトルが残ります。あなたが送った通報は、名前を消して保管されます。',
    },
    proof: {
      heading: { en: 'Confirm that it is you', ja: '本人確認' },
      next: { en: 'Next', ja: '次へ' },
      wrongPassword: { en: 'The password is wrong.', ja: 'パスワードが違います。' },
      wrongAccount: {
        en: 'Choose the account that you signed in with.',
        ja: 'ログイン中のものと同じアカウントを選んでください。',
      },
      noWay: {
        en: 'This device does not offer the way you sign in. Use one that does, or contact us from Settings.',
        ja: 'この端末ではお使いのログイン方法を利用できません。対応する端末を使うか、設定からお問い合わせください。',
      },
    },
    confirm: {
      title: { en: 'Delete your account?', ja: 'アカウントを削除しますか？' },
      message: {
        en: 'Your works, points and messages go at once. This cannot be undone.',
        ja: '作品・ポイント・メッセージはすぐに削除されます。元には戻せません。',
      },
      button: { en: 'Delete', ja: '削除する' },
    },
    done: {
      en: 'Your account was deleted. Thank you for using Meguri.',
      ja: 'アカウントを削除しました。ご利用ありがとうございました。',
    },
    appleGrantLeft: {
      en: 'Your account was deleted. Please also remove Meguri under Sign in with Apple in your Apple Account.',
      ja: 'アカウントを削除しました。Apple Accountの「Appleでサインイン」からも、Meguriを削除してください。',
    },
  },
} as const;
