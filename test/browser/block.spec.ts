import { paths } from '@meguri/domain/paths';
import { addUser, addWork, addWorks, setAll, storedIn } from '../support/backend';
import {
  button,
  expect,
  expectAccessible,
  link,
  signIn,
  tab,
  test,
  text,
} from '../support/browser';
import { cardTitles } from '../support/cards';
import { readDevice } from '../support/deviceStorage';
import { addJob, addMessages, addThread } from '../support/jobs';
import { addFollowers } from '../support/people';

const sortedTitles = async page => (await cardTitles(page)).sort();
const savedCache = async page => (await readDevice(page)).values.cache ?? '';

async function block(page) {
  await button(page, 'More').click();
  await button(page, 'Block this user').click();
  await button(page, 'Block').click();
  await expect(text(page, 'Blocked. You can undo it in Settings.')).toBeVisible();
}

test('block: the creator of 20 consecutive works out of 25 leaves feed and cache, and five show', async ({
  page,
}) => {
  const [viewer, creator, other] = await Promise.all([addUser(), addUser(), addUser()]);
  const unwanted = await addWorks(creator, 20, { title: 'Unwanted' });
  const wanted = await addWorks(other, 5, { title: 'Wanted' });
  const ring = [...unwanted, ...wanted].map((work, place) => ({ ...work, randKey: place / 1e9 }));
  await setAll(ring.map(work => [paths.work(work.id), work]));
  await Promise.all([addFollowers(creator, [viewer]), addFollowers(viewer, [creator])]);
  await signIn(page, viewer);
  await link(page, 'Unwanted 0').click();
  await expect.poll(() => savedCache(page)).toContain(`["work","${unwanted[0].id}"]`);

  await block(page);

  await expect.poll(() => sortedTitles(page)).toEqual(wanted.map(work => work.title));
  await expect.poll(() => savedCache(page)).not.toContain('Unwanted');
  expect(await savedCache(page)).not.toContain(`["content","${unwanted[0].id}"`);
  await expect.poll(() => storedIn(paths.follows)).toEqual([]);

  await button(page, 'Shuffle').click();
  await expect(button(page, 'Back to the previous set')).toBeEnabled();
  await expect.poll(() => sortedTitles(page)).toEqual(wanted.map(work => work.title));
});

test('block: from a profile it covers the work beneath, and the list undoes it', async ({
  page,
}) => {
  const creator = await addUser({ displayName: '<b>{{count}}</b> $t(x)' });
  const work = await addWork(creator, { title: 'Night train' });
  await signIn(page, await addUser(), `/works/${work.id}`);
  await link(page, creator.displayName).click();

  await block(page);

  await expect(text(page, 'You have blocked the creator of this work.')).toBeVisible();
  await expect(text(page, 'Night train')).toHaveCount(0);

  await page.goto('/settings/blocked');
  await expect(link(page, creator.displayName)).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Unblock').click();
  await expect(text(page, 'You have not blocked anyone.')).toBeVisible();

  await button(page, 'Back').click();
  await button(page, 'Shuffle').click();
  await expect(link(page, 'Night train')).toBeVisible();
});

test('block: from a thread it takes the person’s requests and messages away', async ({ page }) => {
  const [viewer, owner] = await Promise.all([addUser(), addUser()]);
  const job = await addJob(owner, { title: 'Unwanted request' });
  await addJob(await addUser(), { title: 'Wanted request' });
  await addThread(job, viewer);
  await addMessages(job, viewer, [[owner, 'Unwanted words']]);
  await signIn(page, viewer, `/jobs/${job.id}/threads/${viewer.uid}`);
  await expect(text(page, 'Unwanted words')).toBeVisible();

  await block(page);
  await tab(page, 'Jobs').click();

  await expect(text(page, /^Wanted request/)).toBeVisible();
  await expect(text(page, 'Unwanted')).toHaveCount(0);
  await expect.poll(() => savedCache(page)).toContain('Wanted request');
  await expect.poll(() => savedCache(page)).not.toContain('Unwanted');
});
