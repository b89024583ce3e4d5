import { paths } from '@meguri/domain/paths';
import { range } from 'es-toolkit';
import { addUser, db, setAccount, setAll, storedIn } from '../support/backend';
import {
  button,
  expect,
  expectAccessible,
  field,
  link,
  scrollTo,
  signIn,
  tab,
  test,
  text,
} from '../support/browser';
import { addJob, addThread, aJob } from '../support/jobs';
import { addBlock } from '../support/people';

const TITLE = '<b>{{count}}</b> $t(x)';

const radio = (page, name) => page.getByRole('radio', { name });

for (const [timezoneId, now, budget] of [
  ['Asia/Tokyo', '2099-03-01T00:30+09:00', '１０，０００'],
  ['America/Los_Angeles', '2099-03-01T23:30-08:00', '¥10,000'],
]) {
  test.describe(() => {
    test.use({ timezoneId });

    test(`jobs: a request for ${budget} due "today" around midnight in ${timezoneId}`, async ({
      page,
    }) => {
      await page.clock.install({ time: now });
      await signIn(page, await addUser(), '/jobs');
      await button(page, 'New request').click();

      await field(page, 'Genre').selectOption('manga');
      await field(page, 'Title').fill(TITLE);
      await field(page, 'Budget (yen)').fill(budget);
      await button(page, 'Deadline: Choose a day').click();
      await button(page, 'Done').click();
      await expect(button(page, 'Deadline: Mar 1, 2099')).toBeVisible();
      await button(page, 'Post request').click();

      await expect(page.getByRole('heading', { name: TITLE })).toBeVisible();
      await expect(text(page, /^Mar 1, 2099$/)).toBeVisible();
      expect(await storedIn(paths.jobRequests)).toMatchObject([
        { genre: 'manga', title: TITLE, budgetYen: 10_000, deadline: '2099-03-01' },
      ]);
      await button(page, 'Back').click();
      await expect(link(page, TITLE)).toContainText('¥10,000');
    });
  });
}

test('jobs: an edit is checked, is not lost by Back, and shows in the list', async ({ page }) => {
  const owner = await addUser();
  await addJob(owner, { deadline: '2020-01-01' });
  await signIn(page, owner, '/me/jobs');
  await expect(link(page, 'A book cover')).toContainText('Past deadline');
  await link(page, 'A book cover').click();
  await button(page, 'Edit').click();

  await field(page, 'Title').fill('A poster');
  await field(page, 'Budget (yen)').fill('999');
  await button(page, 'Save').click();
  await expect(text(page, 'Enter 1,000 or more')).toBeVisible();
  await expect(text(page, 'Choose today or a later day')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Back').click();
  await button(page, 'Cancel').click();

  await field(page, 'Budget (yen)').fill('5万');
  await button(page, 'Deadline: Jan 1, 2020').click();
  await page.getByRole('dialog').getByRole('textbox').fill('2099-05-05');
  await button(page, 'Done').click();
  await expect(text(page, 'Choose today or a later day')).toBeHidden();
  await button(page, 'Save').click();

  await expect(page.getByRole('heading', { name: 'A poster' })).toBeVisible();
  await button(page, 'Back').click();
  await expect(link(page, 'A poster')).toContainText('¥50,000Due May 5, 2099');
});

test('jobs: the list is paged, filters by genre, and holds only what can be answered', async ({
  page,
}) => {
  const [viewer, owner, blocked] = await Promise.all([addUser(), addUser(), addUser()]);
  const poem = (by, title, fields) => aJob(by, { genre: 'poem', title, ...fields });
  const jobs = [
    ...range(25).map(n => aJob(owner, { title: `Job ${n}`, deadline: `${2070 + n}-01-01` })),
    poem(owner, 'Open'),
    poem(owner, 'Overdue', { deadline: '2020-01-01' }),
    poem(owner, 'Closed', { status: 'closed' }),
    poem(owner, 'Hidden', { status: 'hidden' }),
    poem(blocked, 'Blocked'),
  ];
  await setAll(jobs.map(job => [paths.jobRequest(job.id), job]));
  await addBlock(viewer, blocked);
  for (const job of jobs) {
    await addThread(job, viewer);
  }

  await signIn(page, viewer, '/jobs');
  await expect(link(page, 'Job 0')).toBeInViewport();
  await scrollTo(link(page, 'Open'), 1500);
  await radio(page, 'Poem').click();
  await expect(page.getByTestId('job-card')).toHaveText([/Open/]);
  await expectAccessible(page);

  await button(page, 'My job requests').click();
  await radio(page, 'Replied to').click();
  await expect(link(page, 'Closed')).toBeVisible();
  await expect(link(page, 'Overdue')).toBeVisible();
  await expect(link(page, /^(Blocked|Hidden)$/)).toHaveCount(0);
  await scrollTo(link(page, 'Job 0'), 1500);

  await page.goto(`/jobs/${jobs.at(-1).id}/threads/${viewer.uid}`);
  await expect(text(page, 'You have blocked this person')).toBeVisible();
  await expect(field(page, 'Message')).toBeHidden();
});

test('jobs: someone else’s thread, a suspension and a request that is gone are explained', async ({
  page,
}) => {
  const user = await addUser();
  const job = await addJob(await addUser());
  await setAccount(user, { suspended: true });
  const creator = await addUser();
  await addThread(job, creator);
  await signIn(page, user, `/jobs/${job.id}/threads/${creator.uid}`);
  await expect(text(page, 'This conversation is not available.')).toBeVisible();

  await page.goto(`/jobs/${job.id}`);
  await expect(text(page, 'Your account is suspended')).toBeVisible();
  await expect(button(page, 'Reply privately')).toBeHidden();
  await expectAccessible(page);

  await db.doc(paths.jobRequest(job.id)).delete();
  await expect(text(page, 'This request is no longer available.')).toBeVisible();

  await button(page, 'Back').click();
  await tab(page, 'Jobs').click();
  await button(page, 'Write a request').click();
  await expect(text(page, 'Your account is suspended')).toBeVisible();
  await expect(button(page, 'Post request')).toBeDisabled();
});
