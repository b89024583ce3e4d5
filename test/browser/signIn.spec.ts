import { paths } from '@meguri/domain/paths';
import { LOOPBACK, PROJECT_ID } from '../../dev/addresses';
import { addUser, aLogin, ports, storedIn } from '../support/backend';
import {
  button,
  cutOff,
  expect,
  expectAccessible,
  field,
  fillSignIn,
  signIn,
  skipDeadline,
  tab,
  test,
  text,
} from '../support/browser';

async function signUp(page) {
  await page.goto('/');
  await button(page, 'Create an account').click();
  await fillSignIn(page, aLogin());
}

async function fillFirstRun(page, displayName, handle) {
  await field(page, 'Display name').fill(displayName);
  await field(page, 'Handle').fill(handle);
}

test('sign-in: a new account chooses a name and a handle, and survives a restart', async ({
  page,
}) => {
  await signUp(page);
  await fillFirstRun(page, '𠮷'.repeat(31), '@Yuki_01 ');
  await button(page, 'Accept and start').click();
  await expect(text(page, 'Use at most 30 characters')).toBeVisible();
  await expectAccessible(page);

  await field(page, 'Display name').fill('𠮷'.repeat(30));
  await button(page, 'Accept and start').click();
  await expect(tab(page, 'Home')).toBeVisible();
  await page.reload();

  await expect(tab(page, 'Home')).toBeVisible();
  expect(await storedIn(paths.users)).toMatchObject([
    { handle: 'yuki_01', displayName: '𠮷'.repeat(30) },
  ]);
});

test('sign-in: of two people racing for a handle, one gets it', async ({ page, otherPage }) => {
  const both = [page, otherPage];
  for (const each of both) {
    await signUp(each);
    await fillFirstRun(each, 'Racer', '__x__');
  }

  await Promise.all(both.map(each => button(each, 'Accept and start').click()));

  const count = async find => (await Promise.all(both.map(each => find(each).count()))).sort();
  await expect.poll(() => count(each => tab(each, 'Home'))).toEqual([0, 1]);
  await expect.poll(() => count(each => text(each, 'That handle is taken'))).toEqual([0, 1]);
  expect(await storedIn(paths.users)).toHaveLength(1);
});

test('sign-in: a wrong password is refused inline, and an untidy email is not', async ({
  page,
}) => {
  const user = await addUser();
  await page.goto('/');

  await fillSignIn(page, { ...user, password: 'not the one' });
  await expect(text(page, 'The email or password is wrong.')).toBeVisible();
  await expectAccessible(page);

  await fillSignIn(page, { ...user, email: ` ${user.email.toUpperCase()} ` });
  await expect(tab(page, 'Home')).toBeVisible();
});

test('sign-in: a silent service disables the button, then asks to try again', async ({ page }) => {
  await page.clock.install();
  await page.goto('/');
  await cutOff(page, 'server silent');

  await fillSignIn(page, aLogin());

  await expect(button(page, 'Sign in')).toBeDisabled();
  await skipDeadline(page);
  await expect(text(page, 'The server is not answering.')).toBeVisible();
  await expect(button(page, 'Sign in')).toBeEnabled();
});

test('sign-in: a forgotten password gets a link by mail', async ({ page }) => {
  const { email } = await addUser();
  await page.goto('/');

  await button(page, 'Forgot password?').click();
  await field(page, 'Email').fill(email);
  await button(page, 'Send reset link').click();

  await expect(text(page, 'a reset link is on its way')).toBeVisible();
  const mails = await fetch(
    `http://${LOOPBACK}:${ports.auth}/emulator/v1/projects/${PROJECT_ID}/oobCodes`,
  );
  expect((await mails.json()).oobCodes).toContainEqual(
    expect.objectContaining({ email, requestType: 'PASSWORD_RESET' }),
  );
});

for (const provider of ['Google', 'Apple']) {
  test(`sign-in: ${provider} leads to the first run, and sign-out leads back`, async ({ page }) => {
    await page.goto('/');

    await button(page, `Continue with ${provider}`).click();
    await button(page, 'Continue').click();
    await expect(field(page, 'Handle')).toBeVisible();

    await button(page, 'Sign out').click();
    await expect(field(page, 'Email')).toBeVisible();
  });
}

test.describe('on a Japanese device', () => {
  test.use({ locale: 'ja-JP' });

  test('sign-in: the language follows the device until another is chosen', async ({ page }) => {
    await page.goto('/');
    await expect(button(page, 'ログイン')).toBeVisible();

    await page.getByRole('radio', { name: 'English' }).click();
    await expect(button(page, 'Sign in')).toBeVisible();
    await signIn(page, await addUser({ locale: 'ja' }));

    await expect(tab(page, 'Home')).toBeVisible();
    await expect.poll(() => storedIn(paths.users)).toMatchObject([{ locale: 'en' }]);
  });
});
