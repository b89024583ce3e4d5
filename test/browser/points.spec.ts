import { addUser, addWork, addWorks } from '../support/backend';
import {
  button,
  expect,
  expectAccessible,
  link,
  scrollTo,
  signIn,
  test,
  text,
} from '../support/browser';
import { addPurchase, addUnlock, booksOf, haveStore, ordersOf } from '../support/points';

const balance = page => page.getByTestId('balance');
const pending = page => page.getByRole('heading', { name: 'Pending' });
const unfinishedOf = user => ordersOf(user).filter(order => !order.isFinished);

async function buy(page, answer) {
  await button(page, 'Buy · ¥750').click();
  await button(page, answer).click();
}

test('points: only a paid purchase is credited, and a refund takes it back', async ({ page }) => {
  const user = await addUser();
  await signIn(page, user, '/me/points');

  await buy(page, 'Cancel');
  await buy(page, 'Decline');
  await expect(text(page, 'The payment did not go through.')).toBeVisible();
  await expect(text(page, 'Points you buy, spend and earn appear here.')).toBeVisible();
  await expect(balance(page)).toHaveText('0 pt');

  await buy(page, 'Pay');
  await expect(balance(page)).toHaveText('500 pt');
  await expect(text(page, '+500 pt')).toBeVisible();
  await expect.poll(() => unfinishedOf(user)).toEqual([]);

  const title = '<b>{{count}}</b> $t(x)';
  await addUnlock(user, await addWork(await addUser(), { title, pointPrice: 400 }));
  await haveStore(
    'refund',
    ordersOf(user).find(order => order.status === 'paid'),
  );
  await expect(text(page, 'A refund took back 400 pt')).toBeVisible();
  await expect(text(page, 'Purchase refunded')).toBeVisible();
  await expect(link(page, `Unlocked: ${title}, −400 pt`)).toBeVisible();
  await expect(balance(page)).toHaveText('0 pt');
  await expect(page.getByRole('alert')).toBeHidden();
  await expectAccessible(page);
});

test('points: a pending purchase that settles while the app is shut, and is reported twice, is credited once', async ({
  page,
}) => {
  const user = await addUser();
  await signIn(page, user, '/me/points');
  await buy(page, 'Pay later');
  await expect(pending(page)).toBeVisible();
  await page.goto('about:blank');

  await haveStore('pay', ordersOf(user)[0]);
  expect((await booksOf(user)).ledger).toEqual([]);

  // The store does not hear that the purchase is finished, so it reports it again.
  await page.route('**/store/unfinished/*', route => route.abort());
  await Promise.all([page.waitForRequest('**/store/unfinished/*'), page.goto('/')]);
  expect((await booksOf(user)).ledger).toEqual([500]);
  await page.goto('about:blank');
  await page.unrouteAll();
  expect(unfinishedOf(user)).toHaveLength(1);

  await page.goto('/me/points');
  await expect(text(page, '+500 pt')).toBeVisible();
  await expect.poll(() => unfinishedOf(user)).toEqual([]);
  await expect(pending(page)).toBeHidden();
  expect(await booksOf(user)).toEqual({ pointBalance: 500, debt: 0, ledger: [500] });
});

test('points: a late payment that cannot be verified says "try again"', async ({ page }) => {
  const user = await addUser();
  await signIn(page, user, '/me/points');
  await buy(page, 'Pay later');
  await expect(pending(page)).toBeVisible();
  const [order] = ordersOf(user);

  await haveStore('silence', order);
  await haveStore('pay', order);
  await expect(text(page, 'Your purchase is safe')).toBeVisible();
  await expect(button(page, 'Try again')).toBeEnabled();
  await expect(balance(page)).toHaveText('0 pt');
  expect(unfinishedOf(user)).toHaveLength(1);

  await haveStore('answer', order);
  await button(page, 'Try again').click();
  await expect(balance(page)).toHaveText('500 pt');
  await expect(pending(page)).toBeHidden();
  await expect(text(page, 'Your purchase is safe')).toBeHidden();
});

test('points: history and Unlocked works go on past their first page', async ({ page }) => {
  const user = await addUser();
  await addPurchase(user, 'points_100');
  for (const work of await addWorks(await addUser(), 22, { title: 'Part', pointPrice: 1 })) {
    await addUnlock(user, work);
  }

  await signIn(page, user, '/me/points');
  await scrollTo(text(page, 'Points bought'), 600);
  await page.goto('/me/unlocked');
  await scrollTo(link(page, 'Part 0'), 600);
});
