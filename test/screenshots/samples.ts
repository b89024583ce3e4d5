import { paths } from '@meguri/domain/paths';
import pLimit from 'p-limit';
import { emailOf, SAMPLE_PASSWORD } from '../../dev/samples/accounts';
import { seedSamples } from '../../dev/samples/seedSamples';
import { TEST_DATA_DIR } from '../stack/testStackFiles';
import { auth, db, setAll, storedIn } from '../support/backend';

/** Who signs in, and the titles of the works that they meet. */
const CAST = {
  en: {
    creator: 'bracken',
    feed: ['Fourth Night, Finally', 'Low Tide', 'Bolt & Bear 2: Forecast', 'Snow Star Mittens'],
    titles: {
      picture: 'Robin, Mostly Circle',
      manga: 'Bolt & Bear 1: The Seed',
      novel: 'The Errata Office, Part One',
      locked: 'Bolt & Bear 3: Sleep Mode',
    },
  },
  ja: {
    creator: 'shiori',
    feed: ['終電は月の下', '八重菊の手まり', 'ねこの郵便屋さん　第2話', '三匹の錦鯉'],
    titles: {
      picture: '沖つ白波',
      manga: 'ねこの郵便屋さん　第1話',
      novel: '終点遺失物係　一　傘',
      locked: '朝焼けの富士',
    },
  },
};

export const seedTestSamples = () => seedSamples({ db, auth, dataDir: TEST_DATA_DIR });

async function workTitled(title) {
  return (await storedIn(paths.works, 'title', title))[0];
}

const inTurn = pLimit(1);

/** With every key next to 0, a draw wraps round at once and so begins with these titles. */
export function withFeedOf(titles, openFeed) {
  return inTurn(async () => {
    const placeOf = ({ title }) => (titles.includes(title) ? titles.indexOf(title) : titles.length);
    const works = await storedIn(paths.works);
    await setAll(
      works.map(work => [paths.work(work.id), { ...work, randKey: placeOf(work) * 1e-12 }]),
    );
    await openFeed();
  });
}

export async function samplesIn(locale) {
  const { creator, feed, titles } = CAST[locale];
  const { uid, email } = await auth.getUserByEmail(emailOf(creator));
  const [ownJob] = await storedIn(paths.jobRequests, 'ownerId', uid);
  const [otherJob] = await storedIn(
    paths.jobRequests,
    'genre',
    locale === 'ja' ? 'photo' : 'manga',
  );
  const [thread] = await storedIn(paths.threads(ownJob.id));
  const works = await Promise.all(
    Object.entries(titles).map(async ([part, title]) => [part, await workTitled(title)]),
  );
  return {
    ...Object.fromEntries(works),
    creator: { uid, email, password: SAMPLE_PASSWORD },
    feed,
    ownJob,
    otherJob,
    thread,
  };
}
