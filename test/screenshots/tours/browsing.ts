import { field, signIn, text } from '../../support/browser';
import { tap } from '../../support/gestures';
import { anyOf } from '../camera';
import { withFeedOf } from '../samples';

/** A sample creator goes through the app on an ordinary day. */
export async function browsing(camera, samples) {
  await withFeedOf(samples.feed, async () => {
    await signIn(camera.page, samples.creator);
    await camera.page.getByTestId('work-card').first().waitFor();
  });
  await findWorks(camera, samples);
  await readWorks(camera, samples);
  await answerJobs(camera, samples);
  await camera.visit({
    notifications: '/notifications',
    'own-profile': '/me',
    profile: `/users/${samples.manga.creatorId}`,
    following: `/users/${samples.creator.uid}/following`,
    'edit-profile': '/me/edit',
    liked: '/me/likes',
    recent: '/me/recent',
    settings: '/settings',
    'delete-account': '/settings/delete-account',
  });
}

async function findWorks(camera, { picture, locked }) {
  const { page, words, visit, choose, shoot, shootDialog } = camera;
  await shoot('feed');
  await visit({ tag: `/tags/${picture.tags[0]}`, search: '/search' });
  await field(page, words.search.label).fill(picture.tags[0]);
  // A tag's works come in random order, so no particular one need be mounted.
  await page.getByTestId('work-card').filter({ visible: true }).first().waitFor();
  await shoot('found-works');
  await choose(words.search.creators.name);
  await field(page, words.search.label).fill('@sample');
  await text(page, '@sample_bolt').waitFor();
  await shoot('found-creators');

  await visit({ picture: `/works/${picture.id}` });
  await shootDialog('download', words.work.download.title);
  await visit({ locked: `/works/${locked.id}` });
  await shootDialog('too-few-points', anyOf(words.points.unlock.action_other));
  await shootDialog('more', words.common.more);
  await shootDialog('report', words.common.more, words.safety.report.title.work);
}

async function readWorks(camera, { manga, novel }) {
  const { page, words, visit, press, choose, shoot } = camera;
  await visit({
    manga: `/works/${manga.id}`,
    series: `/series/${manga.seriesId}`,
    'manga-reader': `/works/${manga.id}/pages?page=1`,
    novel: `/works/${novel.id}`,
  });
  await shoot('novel-links', { showing: text(page, words.work.links.related).last() });
  await visit({ 'text-controls': `/works/${novel.id}/text` });
  await press(words.textReader.contents);
  await shoot('text-contents');
  await press(words.textReader.appearance);
  await choose(words.textReader.papers.sepia);
  await shoot('text-appearance');
  await tap(page);
  await shoot('text-reader');
}

async function answerJobs({ words, visit, shootDialog }, { ownJob, otherJob, thread }) {
  await visit({
    jobs: '/jobs',
    job: `/jobs/${otherJob.id}`,
    'job-form': '/job-form',
    'my-jobs': '/me/jobs',
    thread: `/jobs/${ownJob.id}/threads/${thread.creatorId}`,
    'own-job': `/jobs/${ownJob.id}`,
  });
  await shootDialog('close-job', words.jobs.close.action);
}
