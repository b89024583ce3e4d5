import { paths } from '@meguri/domain/paths';
import { addUser, addWork, db, filesOf, setAccount, stored, storedIn } from '../support/backend';
import { button, expect, expectAccessible, link, signIn, test, text } from '../support/browser';
import { anImage } from '../support/images';
import { addUnlock, booksOf } from '../support/points';
import { recordTraffic } from '../support/traffic';

let viewer, creator;
// Asking for the page empties the database first.
test.beforeEach(async ({ page: _page }) => {
  [viewer, creator] = await Promise.all([addUser(), addUser()]);
});

async function unlock(page, price) {
  await button(page, `Unlock for ${price} points`).click();
  await button(page, 'Unlock').click();
}

test('acceptance 10: a balance of 50 leads to Points, and one of 150 unlocks', async ({ page }) => {
  const work = await addWork(creator, {
    genre: 'photo',
    pointPrice: 100,
    allowDownload: true,
    usageScope: 'personal_only',
  });
  await setAccount(viewer, { pointBalance: 50 });
  await signIn(page, viewer, `/works/${work.id}`);
  await expect(text(page, 'You have 50 pt.')).toBeVisible();
  await expect(button(page, 'Download')).toBeHidden();
  await expect(button(page, 'Share')).toBeHidden();

  await button(page, 'Unlock for 100 points').click();
  await expect(text(page, 'Not enough points')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Get points').click();
  await expect(text(page, 'You need 50 more points.')).toBeVisible();
  await button(page, 'Buy · ¥160').click();
  await button(page, 'Pay').click();
  await expect(page.getByTestId('balance')).toHaveText('150 pt');
  await button(page, 'Back to the work').click();
  await unlock(page, 100);

  await expect(button(page, 'Download')).toBeVisible();
  await expect(button(page, 'Share')).toBeVisible();
  expect(await booksOf(viewer)).toEqual({ pointBalance: 50, debt: 0, ledger: [100, -100] });
  expect(await booksOf(creator)).toEqual({ pointBalance: 100, debt: 0, ledger: [100] });
});

test('unlock: a price that changes under the question is not charged', async ({ page }) => {
  const work = await addWork(creator, { pointPrice: 100 });
  await setAccount(viewer, { pointBalance: 500 });
  await signIn(page, viewer, `/works/${work.id}`);
  await button(page, 'Unlock for 100 points').click();

  await db.doc(paths.work(work.id)).update({ pointPrice: 300 });
  await expect(text(page, 'Unlock for 300 points')).toBeVisible();
  await button(page, 'Unlock').click();

  await expect(text(page, 'The price has changed. Nothing was charged.')).toBeVisible();
  expect((await booksOf(viewer)).ledger).toEqual([]);
  await unlock(page, 300);
  await expect(button(page, 'Read')).toBeEnabled();
  expect((await booksOf(viewer)).ledger).toEqual([-300]);
});

test('unlock: no locked text or file path reaches the device before it is paid for', async ({
  page,
}) => {
  const body = `${'An open line.\n'.repeat(30)}[chapter:SECRETCHAPTER]\nSECRETENDING`;
  const story = await addWork(creator, { title: 'Story', genre: 'novel', pointPrice: 100, body });
  const images = [await anImage({ width: 1_300, height: 900 }), await anImage({ color: 'red' })];
  const manga = await addWork(creator, { title: 'Comic', genre: 'manga', pointPrice: 100, images });
  const { cover } = await stored(paths.work(manga.id));
  const preview = [cover.thumbnailPath, cover.preview.blobPath, 'An open line.'];
  const lockedFiles = filesOf(creator).filter(path => !preview.includes(path));
  const locked = ['SECRETCHAPTER', 'SECRETENDING', ...lockedFiles];
  await setAccount(viewer, { pointBalance: 200 });
  const traffic = await recordTraffic(page);
  const received = secrets => secrets.filter(secret => traffic().includes(secret));

  await signIn(page, viewer);
  await expect(link(page, 'Comic')).toBeVisible();
  for (const path of [`${manga.id}/pages?page=1`, story.id, `${story.id}/text`]) {
    await page.goto(`/works/${path}`);
    await expect(button(page, 'Unlock for 100 points')).toBeVisible();
  }

  expect(lockedFiles).not.toEqual([]);
  expect(received(preview)).toEqual(preview);
  expect(received(locked)).toEqual([]);

  // The same recording does see it once it is paid for.
  await page.goto(`/works/${manga.id}`);
  await unlock(page, 100);
  await expect.poll(() => received(lockedFiles)).toEqual(lockedFiles);
});

test('unlock: a buyer keeps a work that is repriced and deleted, and sees what is gone', async ({
  page,
  otherPage,
}) => {
  await setAccount(viewer, { pointBalance: 300 });
  const [kept, hidden, erased] = await Promise.all(
    ['Kept', 'Taken down', 'Erased'].map(title => addWork(creator, { title, pointPrice: 100 })),
  );
  await Promise.all([kept, hidden, erased].map(work => addUnlock(viewer, work)));
  await db.doc(paths.work(kept.id)).update({ pointPrice: 900 });
  await db.doc(paths.work(hidden.id)).update({ status: 'hidden' });
  await db.doc(paths.work(erased.id)).delete();

  await signIn(otherPage, creator, `/works/${kept.id}`);
  await button(otherPage, 'Delete').click();
  await expect(text(otherPage, '1 person unlocked it and can still read it.')).toBeVisible();
  await button(otherPage.getByRole('dialog'), 'Delete').click();
  await expect(text(otherPage, 'The work was deleted.')).toBeVisible();
  await expect.poll(() => storedIn(paths.chores)).toEqual([]);

  await signIn(page, viewer, '/me/unlocked');
  await expect(text(page, 'This work is no longer available.')).toHaveCount(2);
  await expect(text(page, 'Erased')).toBeVisible();
  await expectAccessible(page);
  await link(page, 'Kept').click();
  await expect(button(page, 'Read')).toBeEnabled();
  expect(await storedIn(paths.chunks(kept.id))).toMatchObject([{ text: 'First lines' }]);
});
