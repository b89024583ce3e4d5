import { aLogin } from '../../support/backend';
import { button, fillSignIn } from '../../support/browser';

/** From sign-up to the lists of someone who has done nothing yet. */
export async function newcomer({ page, words, visit, press, shoot }) {
  const login = aLogin();
  await page.goto('/');
  await button(page, words.signIn.submit.signIn).waitFor();
  await shoot('sign-in');
  await press(words.signIn.switchTo.reset);
  await shoot('reset');
  await press(words.signIn.switchTo.signIn);
  await press(words.signIn.switchTo.signUp);
  await press(words.signIn.submit.signUp);
  await shoot('sign-up');

  await fillSignIn(page, login);
  await button(page, words.firstRun.start).waitFor();
  await shoot('first-run');
  await page.getByLabel(words.firstRun.displayName).fill('Newcomer');
  await page.getByLabel(words.firstRun.handle).fill(login.handle);
  await press(words.firstRun.start);
  await page.getByRole('tablist').waitFor();

  await visit({
    notifications: '/notifications',
    profile: '/me',
    liked: '/me/likes',
    drafts: '/me/drafts',
    unlocked: '/me/unlocked',
    recent: '/me/recent',
    points: '/me/points',
    'my-jobs': '/me/jobs',
    filters: '/settings/filters',
    blocked: '/settings/blocked',
    moderation: '/moderation',
  });
}
