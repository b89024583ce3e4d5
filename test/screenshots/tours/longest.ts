import { LIMITS } from '@meguri/domain/limits';
import { range } from 'es-toolkit';
import { addUser, addWork, aLogin, setAccount } from '../../support/backend';
import { button, field, signIn } from '../../support/browser';
import { addJob, addMessages, addThread } from '../../support/jobs';
import { addFollowers, newWorkBy, purchaseOf, tell } from '../../support/people';
import { addUnlock } from '../../support/points';
import { addReport } from '../../support/reports';
import { anyOf } from '../camera';

/** The widest text of each language: a Latin run has no place to break. */
const FILLER = { en: 'W', ja: '鬱' };

/** Every text and number at its limit, as a moderator sees them. */
export async function longest(camera) {
  const { page, locale, words, go, visit, press, choose, shoot, shootDialog } = camera;
  const long = length => FILLER[locale].repeat(length);
  const { me, other, priced, story, ownWork, job, ownJob, caseId } = await seedLongest(long);

  await signIn(page, me);
  await page.getByRole('tablist').waitFor();
  await visit({ work: `/works/${priced.id}` });
  const unlock = anyOf(words.points.unlock.action_other);
  await shoot('work-tags', { showing: button(page, unlock) });
  await shootDialog('unlock', unlock);
  await go(`/works/${ownWork.id}`);
  await shootDialog('delete-work', words.common.delete);
  await visit({
    'text-reader': `/works/${story.id}/text`,
    tag: `/tags/${priced.tags[0]}`,
    notifications: '/notifications',
    'own-profile': '/me',
    'edit-profile': '/me/edit',
    followers: `/users/${me.uid}/followers`,
    points: `/me/points?forWorkId=${priced.id}`,
    unlocked: '/me/unlocked',
    jobs: '/jobs',
    job: `/jobs/${job.id}`,
    'edit-job': `/job-form?jobId=${ownJob.id}`,
    'my-jobs': '/me/jobs',
    thread: `/jobs/${ownJob.id}/threads/${other.uid}`,
    moderation: '/moderation',
    case: `/moderation/${caseId}`,
  });
  await choose(anyOf(words.moderation.panes.reports));
  await shoot('case-reports');
  await shootDialog('case-hide', words.moderation.actions.hide.label);

  await go(`/post?workId=${ownWork.id}`);
  await shoot('edit-work', { showing: field(page, words.post.about.tags) });
  await visit({ profile: `/users/${other.uid}` });
  await press(words.common.more);
  await press(words.safety.block.menu);
  await shoot('block');
  await press(words.safety.block.confirm);
  await page.getByRole('dialog').waitFor({ state: 'hidden' });
  await shoot('notice');
  await visit({ blocked: '/settings/blocked' });
  await go('/settings/filters');
  await field(page, words.settings.filters.addTags).fill(priced.tags.join(' '));
  await press(words.settings.filters.mute);
  await shoot('filters', { showing: field(page, words.settings.filters.addTags) });
}

async function seedLongest(long) {
  const addPerson = () =>
    addUser({
      displayName: long(LIMITS.displayName),
      handle: aLogin().handle.padEnd(LIMITS.handle.max, 'w'),
      bio: long(LIMITS.bio),
    });
  const [me, other, reporter] = await Promise.all(range(3).map(addPerson));
  await setAccount(me, { role: 'moderator', pointBalance: 1_000_000 });
  await addFollowers(me, [other, reporter]);

  const title = long(LIMITS.title);
  const fields = {
    title,
    caption: long(LIMITS.caption),
    tags: range(LIMITS.tags).map(index => `${long(LIMITS.tag - 1).toLowerCase()}${index}`),
    pointPrice: LIMITS.pointPrice,
    madeWithAi: true,
  };
  const priced = await addWork(other, { ...fields, genre: 'illustration', direction: 'ltr' });
  const story = await addWork(other, { ...fields, genre: 'short_story', body: long(2_000) });
  const ownWork = await addWork(me, fields);
  await addUnlock(me, story);
  await tell(me, newWorkBy(other, priced.id, title), purchaseOf(LIMITS.pointPrice, 'refunded'));
  const caseId = await addReport(reporter, 'work', priced, { note: long(LIMITS.reportNote) });

  const terms = {
    title,
    description: long(LIMITS.jobDescription),
    budgetYen: LIMITS.budgetYen.max,
  };
  const [job, ownJob] = await Promise.all([addJob(other, terms), addJob(me, terms)]);
  await addThread(ownJob, other);
  await addMessages(ownJob, other, [
    [other, long(LIMITS.message)],
    [me, title],
  ]);
  return { me, other, priced, story, ownWork, job, ownJob, caseId };
}
