import { LIMITS } from '@meguri/domain/limits';
import { paths } from '@meguri/domain/paths';
import { Timestamp } from 'firebase-admin/firestore';
import { deleteWork } from '../../functions/src/works/deleteWork';
import {
  addUser,
  addWork,
  db,
  filesOf,
  server,
  setAll,
  stored,
  storedIn,
} from '../support/backend';
import {
  button,
  expect,
  expectAccessible,
  field,
  link,
  scrollTo,
  signIn,
  test,
  text,
} from '../support/browser';
import { anImage } from '../support/images';
import { addJob, addMessages, addThread } from '../support/jobs';
import { addModerator, addReport, choresDone, reviseWork } from '../support/reports';

const choose = (page, name) => page.getByRole('radio', { name }).click();

async function openReportForm(page, label) {
  await button(page, 'More').click();
  await button(page, label).click();
}

async function decide(page, action) {
  await button(page, action).click();
  await button(page.getByRole('dialog'), action).click();
  await expect(page.getByRole('dialog')).toBeHidden();
}

test('moderation: a reported work is hidden, its owner sees that, and it is restored', async ({
  page,
  otherPage,
}) => {
  const [creator, moderator] = await Promise.all([addUser(), addModerator()]);
  const body = `${'A line of the story.\n'.repeat(300)}The last line.`;
  const work = await addWork(creator, {
    title: 'Night train',
    genre: 'novel',
    body,
    pointPrice: 5,
  });
  await addReport(await addUser(), 'work', work);
  await signIn(otherPage, creator, `/works/${work.id}`);
  await signIn(page, moderator, `/works/${work.id}`);

  await openReportForm(page, 'Report this work');
  await button(page, 'Send report').click();
  await expect(text(page, 'Choose a reason')).toBeVisible();
  await choose(page, 'Stolen work or identity');
  await field(page, 'Details').fill('It is from a magazine.');
  await expectAccessible(page);
  await button(page, 'Send report').click();
  await expect(text(page, 'The moderators have your report.')).toBeVisible();

  await page.goto('/moderation');
  await expect(link(page, 'Night train')).toContainText('2 reports');
  await expectAccessible(page);
  await link(page, 'Night train').click();
  await scrollTo(text(page, 'The last line.'), 600);
  await choose(page, 'Reports (2)');
  await expect(text(page, 'It is from a magazine.')).toBeVisible();
  await decide(page, 'Hide');
  await expect(text(otherPage, 'A moderator has hidden this work.')).toBeVisible();

  await button(page, 'Back').click();
  await expect(text(page, 'No reports are waiting.')).toBeVisible();
  await choose(page, 'Actioned');
  await link(page, 'Night train').click();
  await decide(page, 'Restore');
  await expect(text(otherPage, 'A moderator has hidden this work.')).toBeHidden();
  await choose(page, 'History');
  await expect(text(page, new RegExp(`^@${moderator.handle} · .+\\d:\\d\\d`))).toHaveCount(2);

  await otherPage.goto('/moderation');
  await expect(text(otherPage, 'Only moderators can open this.')).toBeVisible();
});

test('moderation: a work that was edited, then deleted, still shows as reported and can be closed', async ({
  page,
}) => {
  const creator = await addUser();
  const images = [await anImage(), { image: await anImage({ width: 333 }), alt: 'The bad page' }];
  const work = await addWork(creator, { title: 'As reported', genre: 'manga', images });
  await addReport(await addUser(), 'work', work);
  await reviseWork(creator, work, { title: 'Tidied up', image: await anImage({ width: 222 }) });
  await addReport(await addUser(), 'work', work);
  await deleteWork(server, creator.uid, work.id);
  await choresDone(work.id);
  const picture = name => page.getByLabel(name).locator('img');

  await signIn(page, await addModerator(), '/moderation');
  await link(page, 'As reported').click();

  await expect(text(page, 'Deleted by its owner')).toBeVisible();
  await expect(button(page, 'Hide')).toBeHidden();
  await expectAccessible(page);
  await scrollTo(page.getByLabel('Page 2'), 600);
  await expect(text(page, 'Page 2 · The bad page')).toBeVisible();
  await expect(picture('Page 2')).toHaveJSProperty('naturalWidth', 333);

  await choose(page, 'Reports (2)');
  await button(page, 'Show the version they reported').click();
  await expect(text(page, 'Tidied up')).toBeVisible();
  await expect(picture('Page 1')).toHaveJSProperty('naturalWidth', 222);

  await decide(page, 'Dismiss');
  await expect.poll(() => filesOf(creator)).toEqual([]);
  await button(page, 'Back').click();
  await choose(page, 'Dismissed');
  await expect(link(page, 'As reported')).toBeVisible();
});

test('moderation: a report from a thread copies no message, and the daily limit loses no text', async ({
  page,
}) => {
  const [reporter, owner] = await Promise.all([addUser(), addUser()]);
  const job = await addJob(owner);
  await addThread(job, reporter);
  await addMessages(job, reporter, [[owner, 'Private words']]);
  await signIn(page, reporter, `/jobs/${job.id}/threads/${reporter.uid}`);

  await openReportForm(page, 'Report this user');
  await choose(page, 'Harassment or hate');
  await button(page, 'Send report').click();
  await expect(text(page, 'The moderators have your report.')).toBeVisible();
  const reports = await storedIn(paths.reports);
  expect(reports).toMatchObject([{ userId: owner.uid, copy: { handle: owner.handle } }]);
  expect(JSON.stringify(reports)).not.toContain('Private words');

  await db.doc(paths.quota(reporter.uid, 'report')).update({ used: LIMITS.perDay.report });
  await page.goto(`/jobs/${job.id}`);
  await openReportForm(page, 'Report this request');
  await choose(page, 'Something else');
  await field(page, 'Details').fill('They never pay.');
  await button(page, 'Send report').click();
  await expect(text(page, 'You have reached the daily limit')).toBeInViewport();
  await button(page, 'Cancel').click();
  await openReportForm(page, 'Report this request');
  await expect(field(page, 'Details')).toHaveValue('They never pay.');
});

test('moderation: the queue is paged, and a user at its end is suspended and reinstated', async ({
  page,
}) => {
  const user = await addUser({ displayName: 'Last in line', bio: 'Buy followers here' });
  const last = await stored(paths.case(await addReport(await addUser(), 'user', user)));
  await setAll(
    Array.from({ length: 24 }, (_, index) => {
      const copy = { ...last.copy, displayName: `Earlier ${index}` };
      const id = `user_earlier${index}_1`;
      return [paths.case(id), { ...last, id, copy, since: Timestamp.fromMillis(index) }];
    }),
  );
  await signIn(page, await addModerator(), '/moderation');
  await expect(link(page, 'Earlier 0')).toBeInViewport();

  await scrollTo(link(page, 'Last in line'), 600);
  await link(page, 'Last in line').click();
  await expect(text(page, 'Buy followers here')).toBeVisible();
  await decide(page, 'Suspend');
  expect(await stored(paths.account(user.uid))).toEqual({ suspended: true });

  await decide(page, 'Reinstate');
  expect(await stored(paths.account(user.uid))).toEqual({ suspended: false });
});
