import { paths } from '@meguri/domain/paths';
import { splitIntoChunks } from '@meguri/domain/text/chunks';
import { seedPage, seedThumbnail } from '../../dev/seeding/seedImages';
import { fileReport } from '../../functions/src/moderation/fileReport';
import { publishWork } from '../../functions/src/works/publishWork';
import { TEST_DATA_DIR } from '../stack/testStackFiles';
import { addUser, eventually, server, setAccount, setAll, stored, storedIn } from './backend';

export async function addModerator() {
  const moderator = await addUser();
  await setAccount(moderator, { role: 'moderator' });
  return moderator;
}

/** Reports a work, a job request or a user. Gives the id of the target's first case. */
export async function addReport(reporter, kind, { id, uid }, complaint = {}) {
  const target = { kind, id: id ?? uid };
  await fileReport(server, reporter.uid, {
    target,
    complaint: { reason: 'spam', note: '', ...complaint },
  });
  return `${kind}_${target.id}_1`;
}

/** Publishes a work's next revision, with a new `body` or a single new `image`. */
export async function reviseWork({ uid }, { id, ...fields }, { body = '', image, ...changes }) {
  const target = { ...server, dataDir: TEST_DATA_DIR };
  const revision = (await stored(paths.work(id))).revision + 1;
  const parts = image
    ? [{ ...(await seedPage(target, uid, image)), alt: '' }]
    : splitIntoChunks(body).map(text => ({ text }));
  const pathOf = image ? paths.page : paths.chunk;
  await setAll(
    parts.map((part, order) => [pathOf(id, revision, order), { ...part, revision, order }]),
  );
  await publishWork(server, uid, {
    workId: id,
    revision,
    fields: { ...fields, ...changes },
    partCount: parts.length,
    thumbnail: image ? await seedThumbnail(target, uid, image) : null,
  });
}

/** Waits until no chore names any of these ids. */
export function choresDone(...ids) {
  return eventually(async () => {
    const waiting = (await storedIn(paths.chores)).map(chore => JSON.stringify(chore));
    const left = waiting.filter(chore => ids.some(id => chore.includes(id)));
    if (left.length > 0) {
      throw new Error(`Chores are still waiting: ${left.join()}`);
    }
  });
}
