import { paths } from '@meguri/domain/paths';
import {
  addUser,
  addWork,
  aLogin,
  filesOf,
  setAccount,
  stored,
  storedIn,
} from '../support/backend';
import {
  button,
  expect,
  expectAccessible,
  field,
  fillSignIn,
  signIn,
  test,
  text,
} from '../support/browser';
import { readDevice } from '../support/deviceStorage';
import { choresDone } from '../support/reports';
import { documentsNaming } from '../support/scan';

const onDevice = async page => JSON.stringify(await readDevice(page));

async function givePassword(page, password) {
  await field(page, 'Password').fill(password);
  await button(page, 'Next').click();
}

async function confirm(page) {
  await button(page, 'Delete').click();
  await expect(text(page, 'Your account was deleted.')).toBeVisible();
  await expect(field(page, 'Email')).toBeVisible();
}

test('account deletion: after the right password, server and device keep nothing of it', async ({
  page,
}) => {
  const user = await addUser();
  await setAccount(user, { pointBalance: 1_200 });
  const work = await addWork(user, { genre: 'photo' });
  await signIn(page, user, `/works/${work.id}`);
  await expect.poll(() => onDevice(page)).toContain(`users/${user.uid}/recentWorks`);
  await page.evaluate(async uid => {
    await (await caches.open('kept-files')).put(`/kept/${uid}/a-draft/page/`, new Response(''));
  }, user.uid);

  await page.goto('/settings/delete-account');
  await expect(text(page, 'Your 1,200 pt and your unlocks, with no refund')).toBeVisible();
  await expect(text(page, 'Their buyers can no longer read them.')).toBeVisible();
  await givePassword(page, 'not the one');
  await expect(text(page, 'The password is wrong.')).toBeVisible();
  await expectAccessible(page);
  await givePassword(page, user.password);
  await button(page, 'Cancel').click();
  expect(await stored(paths.user(user.uid))).toBeDefined();

  await givePassword(page, user.password);
  await confirm(page);

  await choresDone(user.uid, work.id);
  expect(await documentsNaming([user.uid, user.handle])).toEqual([paths.deletedAccount(user.uid)]);
  expect(filesOf(user)).toEqual([]);
  await expect.poll(() => onDevice(page)).not.toContain(user.uid);
  await fillSignIn(page, user);
  await expect(text(page, 'The email or password is wrong.')).toBeVisible();

  await signIn(page, await addUser({ handle: user.handle }), `/works/${work.id}`);
  await expect(text(page, 'This work is no longer available.')).toBeVisible();
});

test('account deletion: when the answer is lost, the device finds out and signs out', async ({
  page,
}) => {
  const user = await addUser();
  await signIn(page, user, '/settings/delete-account');
  await page.route('**/asia-northeast1/deleteAccount', async route => {
    await route.fetch();
    await route.abort();
  });

  await givePassword(page, user.password);
  await confirm(page);

  await expect.poll(() => onDevice(page)).not.toContain(user.uid);
});

for (const provider of ['Google', 'Apple']) {
  test(`account deletion: an account made with ${provider} signs in there again`, async ({
    page,
  }) => {
    await page.goto('/settings/delete-account');
    await button(page, `Continue with ${provider}`).click();
    await button(page, 'Continue').click();
    await field(page, 'Display name').fill('Leaving');
    await field(page, 'Handle').fill(aLogin().handle);
    await button(page, 'Accept and start').click();

    await button(page, `Continue with ${provider}`).click();
    await button(page, 'Cancel').click();
    await expect(field(page, 'Password')).toBeHidden();
    await button(page, `Continue with ${provider}`).click();
    await button(page, 'Continue').click();
    const hasGrant = () =>
      page.evaluate(
        key => key in window.localStorage,
        `stand-in-${provider.toLowerCase()}-account`,
      );
    await expect(button(page, 'Delete')).toBeVisible();
    expect(await hasGrant()).toBe(true);
    await confirm(page);

    expect(await storedIn(paths.users)).toEqual([]);
    expect(await hasGrant()).toBe(provider !== 'Apple');
  });
}
