export const signIn = {
  tagline: {
    en: 'Every work gets the same\nchance to find you.',
    ja: 'すべての作品に、\n同じだけのめぐり逢いを。',
  },
  email: { en: 'Email', ja: 'メールアドレス' },
  password: { en: 'Password', ja: 'パスワード' },
  passwordHint: { en: 'At least {{min}} characters', ja: '{{min}}文字以上' },
  heading: {
    signIn: { en: 'Welcome back', ja: 'おかえりなさい' },
    signUp: { en: 'New account', ja: '新規登録' },
    reset: { en: 'Reset your password', ja: 'パスワードの再設定' },
  },
  submit: {
    signIn: { en: 'Sign in', ja: 'ログイン' },
    signUp: { en: 'Sign up', ja: '登録する' },
    reset: { en: 'Send reset link', ja: '再設定メールを送る' },
  },
  switchTo: {
    signIn: { en: 'Back to sign-in', ja: 'ログインに戻る' },
    signUp: { en: 'Create an account', ja: 'アカウントを作成' },
    reset: { en: 'Forgot password?', ja: 'パスワードをお忘れの方' },
  },
  resetSent: {
    en: 'If that address has an account, a reset link is on its way.',
    ja: '登録済みのアドレスであれば、再設定用のメールが届きます。',
  },
  social: {
    google: { en: 'Continue with Google', ja: 'Googleで続ける' },
    apple: { en: 'Continue with Apple', ja: 'Appleで続ける' },
  },
  signOut: { en: 'Sign out', ja: 'ログアウト' },
} as const;

export const firstRun = {
  title: { en: 'Welcome', ja: 'ようこそ' },
  intro: {
    en: 'Choose how others will know you. You can change both later.',
    ja: 'ほかの人に表示される名前を決めましょう。あとから変更できます。',
  },
  displayName: { en: 'Display name', ja: '表示名' },
  handle: { en: 'Handle', ja: 'ユーザーID' },
  handleHint: {
    en: '{{min}}–{{max}} characters: a–z, 0–9 and _',
    ja: '{{min}}〜{{max}}文字の半角英数字と _',
  },
  accept: {
    en: 'Please read the terms and the privacy policy before you start.',
    ja: 'はじめる前に、利用規約とプライバシーポリシーをご確認ください。',
  },
  terms: { en: 'Terms of use', ja: '利用規約' },
  privacy: { en: 'Privacy policy', ja: 'プライバシーポリシー' },
  start: { en: 'Accept and start', ja: '同意してはじめる' },
} as const;
