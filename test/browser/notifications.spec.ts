import { paths } from '@meguri/domain/paths';
import { range } from 'es-toolkit';
import { addUser, addWork, eventually, storedIn } from '../support/backend';
import {
  button,
  cutOff,
  expect,
  expectAccessible,
  field,
  fillSignIn,
  link,
  scrollTo,
  signIn,
  tab,
  test,
  text,
} from '../support/browser';
import {
  addBlock,
  addFollowers,
  newWorkBy,
  onThePhone,
  purchaseOf,
  pushesTo,
  pushService,
  replyBy,
  tell,
} from '../support/people';

const AWKWARD = '<b>{{count}}</b> $t(x)';

const bell = page => tab(page, 'Notifications');
const questionsTo = user => pushService.permissions.read().filter(({ uid }) => uid === user.uid);
const devicesOf = user => storedIn(paths.devices(user.uid));

async function registeredToken(user) {
  await expect.poll(() => devicesOf(user)).toHaveLength(1);
  return (await devicesOf(user))[0].token;
}

async function tapPush(token, count) {
  await eventually(() => expect(pushesTo(token)).toHaveLength(count));
  await onThePhone(`tap?token=${token}`);
}

test('acceptance 9: a follower gets one notification of a new work, which opens it', async ({
  page,
}) => {
  const [follower, creator] = await Promise.all([addUser(), addUser({ displayName: 'Creator' })]);
  await signIn(page, follower, `/users/${creator.uid}`);
  await expect(link(page, '0 followers')).toBeVisible();
  expect(questionsTo(follower)).toEqual([]);
  await button(page, 'Follow').click();
  const token = await registeredToken(follower);
  expect(questionsTo(follower)).toHaveLength(1);
  await button(page, 'Back').click();
  await bell(page).click();
  await expect(text(page, 'Follow creators to hear of their new works')).toBeVisible();

  const work = await addWork(creator, { title: AWKWARD });

  await eventually(() => expect(pushesTo(token)).toHaveLength(1));
  await expect(bell(page)).toHaveText('1Notifications');
  await link(page, `Unread: Creator posted a new work: ${AWKWARD}`).click();
  await expect(page.getByRole('heading', { name: AWKWARD })).toBeVisible();
  await button(page, 'Back').click();
  await expect(bell(page)).toHaveText('Notifications');
  expect(await storedIn(paths.notifications)).toMatchObject([
    { userId: follower.uid, type: 'new_work', refId: work.id },
  ]);
});

test('notifications: go in pages, are marked as read, and leave out blocked people', async ({
  page,
}) => {
  const [user, creator, blocked] = await Promise.all(
    ['User', 'Creator', 'Blocked'].map(displayName => addUser({ displayName })),
  );
  await addBlock(user, blocked);
  await tell(user, newWorkBy(creator, 'oldest'));
  await tell(user, ...range(12).map(index => newWorkBy(blocked, `unwanted-${index}`)));
  await signIn(page, user, '/notifications');
  await expect(bell(page)).toHaveText('1Notifications');
  await expect(text(page, 'oldest')).toBeVisible();
  await expect(text(page, 'unwanted')).toHaveCount(0);

  await tell(user, ...range(25).map(index => newWorkBy(creator, `work-${index}`)));
  await tell(user, newWorkBy(creator, 'gone'), replyBy(creator, 'job'), purchaseOf(1_200, 'paid'));
  await expect(bell(page)).toHaveText('9+Notifications');
  await expectAccessible(page);
  await link(page, 'Unread: Creator posted a new work: gone').click();
  await expect(text(page, 'This work is no longer available.')).toBeVisible();
  await button(page, 'Back').click();
  await link(page, 'Unread: Creator replied about a job request: job').click();
  await expect(page).toHaveURL(`/jobs/job/threads/${creator.uid}`);
  await expect(text(page, 'no longer available')).toBeVisible();
  await button(page, 'Back').click();
  await button(link(page, 'Unread: You bought 1,200 pt').locator('..'), 'Mark as read').click();
  await expect(link(page, 'You bought 1,200 pt')).toBeVisible();

  await scrollTo(text(page, 'oldest'), 800);
  await expect(text(page, 'work-0')).toBeInViewport();
  await button(page, 'Mark all as read').click();
  await expect(link(page, 'Creator posted a new work: oldest')).toBeVisible();
  await expect(bell(page)).toHaveText('Notifications');
  expect(await storedIn(paths.notifications, 'readAt', null)).toEqual([]);
});

test('push: follows the language, and a tap opens the target, from a cold start too', async ({
  page,
}) => {
  const [user, creator] = await Promise.all([addUser(), addUser()]);
  await addFollowers(creator, [user]);
  await signIn(page, user, '/notifications');
  await button(page, 'Turn on').click();
  const token = await registeredToken(user);

  await tell(user, purchaseOf(500, 'paid'));
  await tapPush(token, 1);
  await expect(page).toHaveURL('/me/points');
  await expect.poll(() => storedIn(paths.notifications, 'readAt', null)).toEqual([]);

  await page.goto('/settings');
  await page.getByRole('radio', { name: '日本語' }).click();
  await expect.poll(() => devicesOf(user)).toMatchObject([{ token, locale: 'ja' }]);
  await page.goto('about:blank');
  await addWork(creator, { title: '潮' });
  await tapPush(token, 2);
  await page.goto('/');

  await expect(page.getByRole('heading', { name: '潮' })).toBeVisible();
  expect(pushesTo(token)[1].body).toBe('新作「潮」を投稿しました');
});

test('push: after a refusal nobody is asked again, and the settings are offered', async ({
  page,
}) => {
  const [user, creator] = await Promise.all([addUser(), addUser()]);
  await onThePhone(`answer/denied?uid=${user.uid}`);
  await signIn(page, user, `/users/${creator.uid}`);

  await button(page, 'Follow').click();
  await button(page, 'Back').click();
  await bell(page).click();
  await expect.poll(() => questionsTo(user)).toHaveLength(1);
  await button(page, 'Turn on').click();

  await expect(page.getByRole('dialog', { name: 'Settings' })).toBeVisible();
  expect(questionsTo(user)).toMatchObject([{ answer: 'denied' }]);
  expect(await devicesOf(user)).toEqual([]);
});

test('push: signing out ends the token, and offline as soon as it can', async ({ page }) => {
  const [first, second] = await Promise.all([addUser(), addUser()]);
  const signOut = async () => {
    await tab(page, 'Profile').click();
    await button(page, 'Settings').click();
    await button(page, 'Sign out').click();
    await expect(field(page, 'Email')).toBeVisible();
  };
  await signIn(page, first, `/users/${second.uid}`);
  await button(page, 'Follow').click();
  const firstToken = await registeredToken(first);
  await button(page, 'Back').click();

  await signOut();
  expect(await devicesOf(first)).toEqual([]);
  await expect.poll(() => pushService.isLive(firstToken)).toBe(false);

  await fillSignIn(page, second);
  const secondToken = await registeredToken(second);
  const reconnect = await cutOff(page);
  await signOut();
  expect(pushService.isLive(secondToken)).toBe(true);
  await reconnect();

  await expect.poll(() => pushService.isLive(secondToken)).toBe(false);
});
