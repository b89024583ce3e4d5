import { subYears } from 'date-fns';
import { sumBy } from 'es-toolkit';
import { FieldValue } from 'firebase-admin/firestore';
import { redrawKeys } from '../../functions/src/feed/redrawKeys';
import { asServer, type SeedTarget } from '../seeding/target';
import { ACCOUNTS, emailOf, SAMPLE_PASSWORD } from './accounts';
import { removeAccounts, seedAccounts } from './seedAccounts';
import { seedAudience } from './seedAudience';
import { seedJobs } from './seedJobs';
import { seedLinks, seedNewestWorks, seedOlderWorks } from './seedWorks';

// A document and not a file, so that it is saved or lost together with the data it speaks for.
const MARKER_PATH = 'dev/samples';

const LOGINS = {
  viewer: 'follows, likes and a job request',
  bracken: 'a creator, in English',
  shiori: 'a creator, in Japanese',
  moderator: 'reviews reports',
};

/** Fills in the samples once. After an interrupted attempt it starts over. */
export async function seedSamples(target: SeedTarget): Promise<void> {
  const marker = target.db.doc(MARKER_PATH);
  if ((await marker.get()).exists) {
    return;
  }
  console.log(`Making ${sumBy(ACCOUNTS, ({ works }) => works.length)} sample works, this once…`);
  await removeAccounts(target);

  const since = subYears(Date.now(), 2);
  const accounts = await seedAccounts(target, since);
  const older = await seedOlderWorks(target, accounts, since);
  await seedAudience(target, accounts, older);
  await seedJobs(target, accounts);
  // These come after the follows, so that each follower has a few notifications and not a hundred.
  const newest = await seedNewestWorks(target, accounts);
  await seedLinks(target, [...older, ...newest]);
  await redrawKeys(asServer(target));
  await marker.create({ seededAt: FieldValue.serverTimestamp() });
}

export function describeTestLogins(): string {
  const logins = Object.entries(LOGINS).map(
    ([name, note]) => `  ${emailOf(name).padEnd(26)}${note}`,
  );
  return [`Test logins (password ${SAMPLE_PASSWORD}):`, ...logins].join('\n');
}
