import type { FailureReason } from '../../transforms/failure';
import type { Phrase } from '../phrases';

export const failures: Record<FailureReason, Phrase> = {
  offline: {
    en: 'You are offline. Try again once you are connected.',
    ja: 'オフラインです。接続してからもう一度お試しください。',
  },
  unreachable: {
    en: 'The server is not answering. Check your connection and try again.',
    ja: 'サーバーに接続できません。通信状況を確認して、もう一度お試しください。',
  },
  unknown: {
    en: 'Something went wrong. Please try again.',
    ja: '問題が発生しました。もう一度お試しください。',
  },
  unavailable: {
    en: 'This feature is not available in this version of Meguri.',
    ja: 'この機能は現在ご利用いただけません。',
  },
  photoAccessDenied: {
    en: 'Meguri has no access to your photos. You can allow it in the settings.',
    ja: '写真へのアクセスが許可されていません。設定から許可できます。',
  },
  imageBytes: { en: 'The file is larger than 20 MB.', ja: 'ファイルが20MBを超えています。' },
  imageFormat: {
    en: 'The file is not a JPEG, PNG or WebP image.',
    ja: 'JPEG・PNG・WebPの画像ではありません。',
  },
  imagePixels: {
    en: 'The image is over 100 megapixels, or too long.',
    ja: '画像が1億画素を超えているか、長すぎます。',
  },
  imageDamaged: {
    en: 'The file is damaged or cut off.',
    ja: 'ファイルが破損しているため、読み込めません。',
  },
  imageCount: { en: 'A work has at most 50 images.', ja: '画像は1作品につき50枚までです。' },
  uploadFailed: {
    en: 'Some images did not arrive. Only those will be sent again.',
    ja: '一部の画像を送信できませんでした。再試行すると、その画像だけを送り直します。',
  },
  pageGone: {
    en: 'This image was removed from the work on another device. Replace or remove it.',
    ja: 'この画像は別の端末で作品から外されました。差し替えるか、削除してください。',
  },
  textFormat: {
    en: 'The file holds no text that can be read. Save it as plain text in UTF-8.',
    ja: '文章を読み取れませんでした。UTF-8のテキストファイルとして保存してください。',
  },
  textLength: {
    en: 'The text is longer than 500,000 characters. Split it into a series.',
    ja: '本文が50万文字を超えています。シリーズに分けて投稿してください。',
  },

  wrongCredentials: {
    en: 'The email or password is wrong.',
    ja: 'メールアドレスまたはパスワードが違います。',
  },
  emailTaken: {
    en: 'This email already has an account. Sign in the way you did before.',
    ja: 'このメールアドレスは登録済みです。以前と同じ方法でログインしてください。',
  },
  weakPassword: { en: 'Choose a stronger password.', ja: 'より複雑なパスワードにしてください。' },
  tooManyAttempts: {
    en: 'Too many attempts. Wait a little and try again.',
    ja: '試行回数が多すぎます。しばらくしてからお試しください。',
  },
  accountDisabled: { en: 'This account is disabled.', ja: 'このアカウントは利用できません。' },

  signedOut: { en: 'Please sign in again.', ja: 'もう一度ログインしてください。' },
  signInAgain: {
    en: 'Please confirm that it is you by signing in again.',
    ja: '本人確認のため、もう一度ログインしてください。',
  },
  invalidInput: {
    en: 'The server did not accept this. Check it and try again.',
    ja: '内容を受け付けられませんでした。確認してもう一度お試しください。',
  },
  notAllowed: {
    en: 'You cannot do that. Nothing was changed.',
    ja: 'この操作はできません。変更は行われていません。',
  },
  gone: { en: 'This is no longer available.', ja: '削除されたか、公開されていません。' },
  suspended: {
    en: 'Your account is suspended: you can read, but not post.',
    ja: 'アカウントが停止されています。閲覧はできますが、投稿はできません。',
  },
  dailyLimit: {
    en: 'You have reached the daily limit for this. It resets at midnight UTC.',
    ja: '1日の上限に達しました。日本時間の午前9時にリセットされます。',
  },
  workHidden: {
    en: 'A moderator has hidden this work, so it cannot be published again.',
    ja: 'この作品は運営により非公開になっているため、再公開できません。',
  },
  incompleteWork: {
    en: 'Part of the work did not arrive. Please publish again.',
    ja: '作品の一部を送信できませんでした。もう一度公開してください。',
  },
  editConflict: {
    en: 'This work was just changed on another device. Please publish again.',
    ja: 'この作品は別の端末で更新されました。もう一度公開してください。',
  },
  seriesTaken: {
    en: 'That work already has a part in that place.',
    ja: 'その作品には、すでに別の話がつながっています。',
  },
  seriesLoop: {
    en: 'That work is already in this series.',
    ja: 'その作品はすでに同じシリーズに入っています。',
  },
  notForSale: { en: 'This work cannot be unlocked.', ja: 'この作品はアンロックできません。' },
  priceChanged: {
    en: 'The price has changed. Nothing was charged.',
    ja: '価格が変更されました。ポイントは消費されていません。',
  },
  balanceTooLow: { en: 'You do not have enough points.', ja: 'ポイントが足りません。' },
  receiptRefused: {
    en: 'The purchase could not be verified.',
    ja: '購入を確認できませんでした。',
  },
  storeUnreachable: {
    en: 'The store is not answering. Your purchase is safe: try again shortly.',
    ja: 'ストアに接続できません。購入は失われませんので、しばらくしてからお試しください。',
  },
};
