import { paths } from '@meguri/domain/paths';
import { difference } from 'es-toolkit';
import { addUser, addWork, addWorks, db, stored } from '../support/backend';
import {
  button,
  expect,
  expectAccessible,
  link,
  scrollBy,
  signIn,
  test,
  text,
} from '../support/browser';
import { fireSchedule } from '../support/callAs';
import { cardTitles, scrollThroughFeed } from '../support/cards';
import { readDevice } from '../support/deviceStorage';

const firstFour = async page => (await cardTitles(page)).slice(0, 4);

async function openFeed(page, viewer) {
  await signIn(page, viewer ?? (await addUser()));
  await expect.poll(() => firstFour(page)).toHaveLength(4);
}

async function shuffle(page) {
  const before = await firstFour(page);
  await button(page, 'Shuffle').click();
  await expect.poll(async () => (await firstFour(page))[0]).not.toBe(before[0]);
  return firstFour(page);
}

test('acceptance 1: an empty database shows the empty message', async ({ page }) => {
  await signIn(page, await addUser());

  await expect(text(page, 'No works yet — be the first to post.')).toBeVisible();
});

test('acceptance 2: each refresh changes the order, and a lap repeats nothing', async ({
  page,
}) => {
  const works = await addWorks(await addUser(), 30);
  await openFeed(page);

  expect(await shuffle(page)).not.toEqual(await shuffle(page));
  expect((await scrollThroughFeed(page)).sort()).toEqual(works.map(work => work.title).sort());
  await expectAccessible(page);
});

test('feed: a redraw in mid-lap repeats nothing', async ({ page }) => {
  await addWorks(await addUser(), 60);
  await openFeed(page);

  await fireSchedule('redrawKeys');
  const titles = await scrollThroughFeed(page);

  expect(titles.length).toBeGreaterThan(20);
  expect(new Set(titles).size).toBe(titles.length);
});

test('feed: own and hidden works stay out, and pages are refilled past them', async ({ page }) => {
  const viewer = await addUser();
  await addWorks(viewer, 80, { title: 'Own' });
  const [hidden, ...others] = await addWorks(await addUser(), 6);
  await db.doc(paths.work(hidden.id)).update({ status: 'hidden' });
  await openFeed(page, viewer);

  expect((await scrollThroughFeed(page)).sort()).toEqual(others.map(work => work.title));
});

test('feed: a genre chip keeps only that genre', async ({ page }) => {
  const creator = await addUser();
  await addWorks(creator, 25);
  await addWork(creator, { genre: 'photo', title: 'The photo' });
  await openFeed(page);

  await page.getByRole('radio', { name: 'Photo' }).click();

  await expect.poll(() => cardTitles(page)).toEqual(['The photo']);
});

test('feed: "Back to the previous set" undoes a shuffle', async ({ page }) => {
  await addWorks(await addUser(), 30);
  await openFeed(page);
  const before = await firstFour(page);

  await shuffle(page);
  await button(page, 'Back to the previous set').click();

  await expect.poll(() => firstFour(page)).toEqual(before);
});

test('feed: a restart keeps the set for half an hour, and sets read ahead do not pile up', async ({
  page,
}) => {
  const savedSets = async () => {
    const { queries = [] } = JSON.parse((await readDevice(page)).values.cache ?? '{}');
    return queries.filter(query => query.queryKey[1] === 'feed').map(query => query.queryHash);
  };
  await addWorks(await addUser(), 30);
  await openFeed(page);
  const shown = await firstFour(page);
  await expect.poll(savedSets).toHaveLength(2);
  const saved = await savedSets();

  await page.reload();
  await expect.poll(async () => difference(await savedSets(), saved)).toHaveLength(1);
  expect(await savedSets()).toHaveLength(2);
  expect(await firstFour(page)).toEqual(shown);

  await page.clock.setSystemTime(Date.now() + 31 * 60_000);
  await page.reload();
  await expect(button(page, 'Back to the previous set')).toBeEnabled();
  await expect.poll(() => firstFour(page)).not.toEqual(shown);
});

test('feed: shuffling a tag leaves that tag lower in the stack as it was', async ({ page }) => {
  await addWorks(await addUser(), 30, { tags: ['cat'] });
  await signIn(page, await addUser(), '/tags/cat');
  await expect.poll(() => firstFour(page)).toHaveLength(4);
  const lower = await firstFour(page);

  await link(page, lower[0]).click();
  await link(page, '#cat').click();
  await expect.poll(() => firstFour(page)).toHaveLength(4);
  await shuffle(page);
  await button(page, 'Back').click();
  await button(page, 'Back').click();

  await expect.poll(() => firstFour(page)).toEqual(lower);
  await expect(button(page, 'Back to the previous set')).toBeDisabled();
});

test('feed: a tag opens a random feed within that tag', async ({ page }) => {
  const creator = await addUser();
  const work = await addWork(creator, { title: 'Cat', tags: ['ネコ'] });
  await addWork(creator, { title: 'Kitten', tags: ['ねこ'], genre: 'novel' });
  await addWork(creator, { title: 'Dog', tags: ['いぬ'] });
  await signIn(page, await addUser(), `/works/${work.id}`);

  await link(page, '#ネコ').click();

  await expect.poll(async () => (await cardTitles(page)).sort()).toEqual(['Cat', 'Kitten']);
  await page.getByRole('radio', { name: 'Novel' }).click();
  await expect.poll(() => cardTitles(page)).toEqual(['Kitten']);
});

test('feed: liking card 35 from its detail returns to the same place, heart filled', async ({
  page,
}) => {
  const works = await addWorks(await addUser(), 50);
  await openFeed(page);
  const title = (await scrollThroughFeed(page))[34];
  await expect(async () => {
    await scrollBy(page, -300);
    await expect(link(page, title)).toBeInViewport({ ratio: 1, timeout: 200 });
  }).toPass({ intervals: [0] });
  const place = await link(page, title).boundingBox();

  await link(page, title).click();
  await page.getByRole('checkbox', { name: 'Like', exact: true }).click();
  expect(await page.getByTestId('work-card').count()).toBeLessThan(20);
  await button(page, 'Back').click();

  await expect(page.getByRole('checkbox', { name: `Like ${title}`, exact: true })).toBeChecked();
  await expect.poll(() => link(page, title).boundingBox()).toEqual(place);
  const { id } = works.find(work => work.title === title);
  await expect.poll(async () => (await stored(paths.work(id))).likeCount).toBe(1);
});
