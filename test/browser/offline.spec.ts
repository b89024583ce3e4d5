import { paths } from '@meguri/domain/paths';
import { addUser, addWork, addWorks, db, storedIn } from '../support/backend';
import {
  button,
  cutOff,
  expect,
  expectAccessible,
  field,
  fillSignIn,
  link,
  signIn,
  skipDeadline,
  tab,
  test,
  text,
} from '../support/browser';
import { cardTitles } from '../support/cards';
import { readDevice } from '../support/deviceStorage';

const storedOnDevice = async page => JSON.stringify(await readDevice(page));
const banner = page => text(page, 'Offline — showing what is saved');
const heart = (page, title) => page.getByRole('checkbox', { name: `Like ${title}`, exact: true });

for (const how of ['no network', 'server silent']) {
  test(`offline: with ${how}, a cold start shows what was seen, and it recovers by itself`, async ({
    page,
  }) => {
    await addWorks(await addUser(), 4, { caption: 'Seen before' });
    await signIn(page, await addUser());
    await expect.poll(() => cardTitles(page)).toHaveLength(4);
    const titles = await cardTitles(page);
    await expect.poll(() => storedOnDevice(page)).toContain(titles[0]);

    const reconnect = await cutOff(page, how);
    await page.clock.install();
    await page.reload();

    await expect.poll(() => cardTitles(page)).toEqual(titles);
    if (how === 'server silent') {
      await skipDeadline(page);
    }
    await expect(banner(page)).toBeVisible();
    await heart(page, titles[0]).click();
    await expect(text(page, 'You are offline.')).toBeVisible();
    await expect(heart(page, titles[0])).not.toBeChecked();
    await button(page, 'Shuffle').click();
    await link(page, titles[0]).click();
    await expect(text(page, 'Seen before')).toBeVisible();
    await button(page, 'Back').click();
    expect(await cardTitles(page)).toEqual(titles);
    await expectAccessible(page);

    await reconnect();
    await expect(banner(page)).toBeHidden({ timeout: 30_000 });
    await heart(page, titles[1]).click();
    await expect.poll(() => storedIn(paths.likes)).toHaveLength(1);
    await expect(heart(page, titles[0])).not.toBeChecked();
  });
}

test('offline: a server that falls silent gives a message, never "No works yet", and both agree afterwards', async ({
  page,
}) => {
  const work = await addWork(await addUser());
  await signIn(page, await addUser());
  await expect(heart(page, work.title)).toBeVisible();
  const reconnect = await cutOff(page, 'server silent');

  await heart(page, work.title).click();
  await page.getByRole('radio', { name: 'Poem' }).click();

  await expect(text(page, 'The server is not answering.')).toBeVisible();
  await expect(text(page, 'No works yet')).toHaveCount(0);
  await expect(heart(page, work.title)).not.toBeChecked();
  await reconnect();
  await expect(banner(page)).toBeHidden({ timeout: 30_000 });
  await expect(heart(page, work.title)).not.toBeChecked();
  expect(await storedIn(paths.likes)).toEqual([]);
});

test('offline: unlocking is disabled, with a message, until the connection is back', async ({
  page,
}) => {
  const work = await addWork(await addUser(), { pointPrice: 10 });
  await signIn(page, await addUser(), `/works/${work.id}`);
  const unlock = button(page, 'Unlock for 10 points');
  await expect(unlock).toBeEnabled();

  await page.context().setOffline(true);
  await expect(unlock).toBeDisabled();
  await expect(text(page, 'You are offline.')).toBeVisible();

  await page.context().setOffline(false);
  await expect(unlock).toBeEnabled({ timeout: 30_000 });
});

test('a refused write shows a message and changes nothing', async ({ page }) => {
  const [creator, viewer] = [await addUser(), await addUser()];
  const work = await addWork(creator);
  await db.doc(paths.block(creator.uid, viewer.uid)).set({ blockedId: viewer.uid });
  await signIn(page, viewer);

  await heart(page, work.title).click();

  await expect(text(page, 'You cannot do that. Nothing was changed.')).toBeVisible();
  await expect(heart(page, work.title)).not.toBeChecked();
  expect(await storedIn(paths.likes)).toEqual([]);
});

test('the next person on a device sees no paid page, like, draft or history of the last', async ({
  page,
}) => {
  const [first, second] = [await addUser(), await addUser()];
  const body = 'An opening that anyone may read\nPaid end';
  const work = await addWork(await addUser(), { pointPrice: 10, body });
  await db.doc(paths.unlock(first.uid, work.id)).set({ userId: first.uid, workId: work.id });
  await signIn(page, first);
  await heart(page, work.title).click();
  await link(page, work.title).click();
  await button(page, 'Read').click();
  await expect(text(page, 'Paid end')).toBeVisible();
  await expect.poll(() => storedOnDevice(page)).toContain('Paid end');
  await page.goto('/post');
  await field(page, 'Title').fill('A private draft');
  await expect(text(page, 'Draft saved')).toBeVisible();

  await page.goto('/settings');
  await button(page, 'Sign out').click();
  await expect.poll(() => storedOnDevice(page)).not.toMatch(/Paid end|An opening/);
  expect(await storedOnDevice(page)).toContain(`users/${first.uid}/textPlaces`);
  await fillSignIn(page, second);

  await expect(heart(page, work.title)).not.toBeChecked();
  await tab(page, 'Profile').click();
  await button(page, 'Drafts').click();
  await expect(text(page, 'Unfinished posts save themselves here')).toBeVisible();
  await button(page, 'Back').click();
  await button(page, 'Recently viewed').click();
  await expect(page.getByRole('heading', { name: 'Recently viewed' })).toBeVisible();
  await expect(link(page, work.title)).toHaveCount(0);
  await page.goto(`/works/${work.id}`);
  await expect(button(page, 'Unlock for 10 points')).toBeVisible();
  await expect(text(page, 'Paid end')).toHaveCount(0);
});
