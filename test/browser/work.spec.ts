import { paths } from '@meguri/domain/paths';
import { addUser, addWork, db, filesOf, storedIn } from '../support/backend';
import {
  button,
  expect,
  expectAccessible,
  field,
  link,
  signIn,
  test,
  text,
} from '../support/browser';
import { callAs } from '../support/callAs';
import { anImage } from '../support/images';
import { fillPost, publish } from '../support/posting';

const heading = (page, name) => page.getByRole('heading', { name, exact: true });
const DOWNLOADABLE = { genre: 'photo', allowDownload: true, usageScope: 'non_commercial_credit' };

test('acceptance 4: Download appears only where it is allowed', async ({ page }) => {
  const creator = await addUser();
  const closed = await addWork(creator, { genre: 'photo' });
  await signIn(page, await addUser(), `/works/${closed.id}`);

  await expect(button(page, 'Share')).toBeVisible();
  await expect(button(page, 'Download')).toHaveCount(0);
  await expectAccessible(page);
});

test('detail: an unreadable update crashes nothing, and the next one shows', async ({ page }) => {
  const work = await addWork(await addUser());
  const retitle = title => db.doc(paths.work(work.id)).update({ title });
  await signIn(page, await addUser(), `/works/${work.id}`);
  await expect(heading(page, work.title)).toBeVisible();

  const logged = page.waitForEvent('console', message => message.type() === 'error');
  await retitle(5);
  await logged;
  await retitle('Mended');

  await expect(heading(page, 'Mended')).toBeVisible();
});

test('download: the scope shows first, names are safe, and a failure shows as one', async ({
  page,
}) => {
  const images = [await anImage(), await anImage({ width: 1_600 })];
  const work = await addWork(await addUser(), { ...DOWNLOADABLE, title: '[a] 1/2 🐇?', images });
  const saved = [];
  page.on('download', download => saved.push(download.suggestedFilename()));
  const [, second] = await storedIn(paths.pages(work.id));
  await page.route(`**/${second.full.blobPath}`, route => route.abort(), { times: 1 });
  await signIn(page, await addUser(), `/works/${work.id}`);

  await button(page, 'Download').click();
  await expect(text(page, 'Non-commercial use, with credit')).toBeVisible();
  expect(saved).toEqual([]);
  await button(page, 'Save all 2').click();
  await expect(text(page, 'The server is not answering.')).toBeVisible();
  await button(page, 'Save all 2').click();

  await expect(text(page, 'Saved.')).toBeVisible();
  await expect.poll(() => saved).toEqual(['a_1_2-01.webp', 'a_1_2-02.webp']);
});

test('acceptance 6: Share appears only where it is allowed', async ({ page }) => {
  const work = await addWork(await addUser(), { ...DOWNLOADABLE, allowShare: false });
  await signIn(page, await addUser(), `/works/${work.id}`);

  await expect(button(page, 'Download')).toBeVisible();
  await expect(button(page, 'Share')).toHaveCount(0);
});

test('share: the title goes as typed, with a link that opens the work after sign-in', async ({
  page,
  otherPage,
}) => {
  const work = await addWork(await addUser(), { title: '<b>{{count}}</b> $t(x)' });
  await signIn(page, await addUser(), `/works/${work.id}`);

  await button(page, 'Share').click();
  const [title, url] = (await page.locator('dialog p').innerText()).split('\n');
  await signIn(otherPage, await addUser(), url);

  expect(title).toBe(work.title);
  await expect(heading(otherPage, work.title)).toBeVisible();
});

test('acceptance 7: a screenshot brings a notice and a cover, while any work is open', async ({
  page,
}) => {
  const creator = await addUser();
  const [first, second] = [await addWork(creator), await addWork(creator, { title: 'Second' })];
  await callAs(creator, 'setNextPart', { workId: first.id, nextWorkId: second.id });
  await signIn(page, await addUser(), `/works/${first.id}`);
  await link(page, 'Next: Second').click();
  await button(page, 'Back').click();
  await expect(heading(page, first.title)).toBeVisible();

  await page.keyboard.press('PrintScreen');
  await expect(text(page, 'Screenshots of works are not allowed.')).toBeVisible();
  await expect(heading(page, first.title)).toHaveCount(0);
  await button(page, 'Back to the work').click();

  await page.emulateMedia({ media: 'print' });
  await expect(page.locator('body')).toBeHidden();
  await page.emulateMedia({ media: 'screen' });
  await button(page, 'Back').click();
  await page.emulateMedia({ media: 'print' });
  await expect(button(page, 'Shuffle')).toBeVisible();
});

test('acceptance 11: Next leads to the next part until that is deleted', async ({
  page,
  otherPage,
}) => {
  const creator = await addUser();
  const first = await addWork(creator, { genre: 'photo', title: 'Work A' });
  await signIn(page, creator, '/post');
  await fillPost(page, { genre: 'novel', title: 'Work B', body: 'It goes on.' });
  await button(page, 'Choose the previous part').click();
  await button(page, 'Work A').click();
  await publish(page);
  await expect(link(page, 'Previous: Work A')).toBeVisible();

  await signIn(otherPage, await addUser(), `/works/${first.id}`);
  await expect(text(otherPage, 'Part 1 of 2')).toBeVisible();
  await link(otherPage, 'Next: Work B').click();
  await expect(heading(otherPage, 'Work B')).toBeVisible();

  await button(page, 'Delete').click();
  await button(page.getByRole('dialog'), 'Delete').click();
  await expect(text(otherPage, 'This work is no longer available.')).toBeVisible();
  await button(otherPage, 'Back').click();
  await expect(heading(otherPage, 'Work A')).toBeVisible();
  await expect(link(otherPage, 'Next: Work B')).toHaveCount(0);
  await expect.poll(() => storedIn(paths.links(first.id))).toEqual([]);
});

test('links: related works come from likes, a title or a pasted link, and can be removed', async ({
  page,
}) => {
  const [creator, other] = [await addUser(), await addUser()];
  const [liked, , pasted] = [
    await addWork(other, { title: 'Liked' }),
    await addWork(other, { title: 'ネコの話' }),
    await addWork(other, { title: 'Pasted', genre: 'photo' }),
  ];
  await db
    .doc(paths.like(creator.uid, liked.id))
    .set({ userId: creator.uid, workId: liked.id, createdAt: new Date() });
  await signIn(page, creator, '/post');
  await fillPost(page, { genre: 'poem', title: 'Hub', body: 'See also' });

  await button(page, 'Add a related work').click();
  await page.getByRole('radio', { name: 'Liked works' }).click();
  await expect(button(page, 'Liked')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Liked').click();
  for (const [typed, title] of [
    ['ねこ', 'ネコの話'],
    [`Pasted meguri://works/${pasted.id}`, 'Pasted'],
  ]) {
    await button(page, 'Add a related work').click();
    await field(page, 'Title or pasted link').fill(typed);
    await button(page, title).click();
  }
  const work = await publish(page);
  for (const title of ['Liked', 'ネコの話', 'Pasted']) {
    await expect(link(page, title)).toBeVisible();
  }

  await button(page, 'Edit').click();
  await button(page, 'Remove the link to Liked').click();
  await publish(page, 'Publish changes');
  await expect(link(page, 'Liked')).toHaveCount(0);
  expect(await storedIn(paths.links(work.id))).toHaveLength(2);
});

test('series: an edit cuts only the links that its writer removed', async ({ page }) => {
  const creator = await addUser();
  const [one, two, three] = await Promise.all(
    ['One', 'Two', 'Three'].map(title => addWork(creator, { title })),
  );
  await callAs(creator, 'setNextPart', { workId: one.id, nextWorkId: two.id });
  await signIn(page, creator, `/post?workId=${two.id}`);
  await button(page, 'Remove the link to One').click();

  await callAs(creator, 'setNextPart', { workId: two.id, nextWorkId: three.id });
  await publish(page, 'Publish changes');

  expect(await storedIn(paths.links(one.id))).toEqual([]);
  expect(await storedIn(paths.links(two.id))).toMatchObject([{ toWorkId: three.id }]);
});

test('series: a loop is refused, and the half that got linked can be taken back', async ({
  page,
}) => {
  const creator = await addUser();
  const [one, two] = await Promise.all(['One', 'Two'].map(title => addWork(creator, { title })));
  await callAs(creator, 'setNextPart', { workId: one.id, nextWorkId: two.id });
  await signIn(page, creator, '/post');
  await fillPost(page, { genre: 'poem', title: 'Prologue', body: 'Before' });
  await button(page, 'Choose the previous part').click();
  await button(page, 'Two').click();
  await button(page, 'Choose the next part').click();
  await button(page, 'One').click();
  await button(page, 'Publish').click();

  await button(page, 'Back to the form').click();
  await button(page, 'Remove the link to Two').click();
  const prologue = await publish(page);

  expect(await storedIn(paths.links(two.id))).toEqual([]);
  expect(await storedIn(paths.links(prologue.id))).toMatchObject([{ toWorkId: one.id }]);
});

test('series: hidden and deleted parts drop out, and the contents list the rest', async ({
  page,
}) => {
  const creator = await addUser();
  const parts = [];
  for (const title of ['One', 'Two', 'Three', 'Four']) {
    parts.push(await addWork(creator, { title, genre: title === 'Three' ? 'manga' : 'novel' }));
  }
  for (const [index, { id }] of parts.slice(1).entries()) {
    await callAs(creator, 'setNextPart', { workId: parts[index].id, nextWorkId: id });
  }
  await db.doc(paths.work(parts[1].id)).update({ status: 'hidden' });
  await callAs(creator, 'deleteWork', { workId: parts[2].id });
  await signIn(page, await addUser(), `/works/${parts[3].id}`);

  await expect(link(page, 'Previous: One')).toBeVisible();
  await expect(text(page, 'Part 2 of 2')).toBeVisible();
  await button(page, 'Series contents').click();

  await expect(link(page, 'Part 1: One')).toBeVisible();
  await expect(link(page, 'Part 2: Four')).toBeVisible();
  await expectAccessible(page);
  await expect.poll(() => filesOf(creator)).toEqual([]);
});
