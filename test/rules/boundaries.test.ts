import { jobFieldsSchema, messageTextSchema } from '@meguri/domain/job';
import { LIMITS } from '@meguri/domain/limits';
import { paths } from '@meguri/domain/paths';
import { MAX_CHUNK_UNITS } from '@meguri/domain/text/chunks';
import { profileFieldsSchema } from '@meguri/domain/user';
import { altTextSchema } from '@meguri/domain/workContent';
import { doc, writeBatch } from 'firebase/firestore';
import {
  aJob,
  aPage,
  aProfile,
  aRendition,
  blobOf,
  isAllowed,
  now,
  openWorld,
  writeAll,
} from './world';

let world;
beforeAll(async () => {
  world = await openWorld('demo-meguri-boundaries');
});
afterAll(() => world.close());

async function ownerMayCreate(documents) {
  const written = Object.keys(documents);
  await world.arrange(Object.fromEntries(written.map(path => [path, null])));
  const allowed = await isAllowed(writeAll(world.dbOf.owner, documents));
  await world.restore(...written);
  return allowed;
}

const profile = fields => ({
  'users/owner': { ...aProfile('owner'), ...fields },
  [paths.handle(fields.handle ?? 'owner')]: { uid: 'owner' },
});
const job = fields => ({ 'jobRequests/new': { ...aJob('new', 'owner'), ...fields } });
const message = fields => ({
  'jobRequests/open/threads/replier/messages/new': {
    id: 'new',
    senderId: 'owner',
    text: 'Hello',
    createdAt: now,
    ...fields,
  },
});
const page = fields => ({
  [paths.page('free', 2, fields.order ?? 0)]: { ...aPage('owner', 2), ...fields },
});
const chunk = fields => ({
  [paths.chunk('free', 2, 0)]: { revision: 2, order: 0, text: 'A line', ...fields },
});
const link = ({ toWorkId }) => ({
  [paths.link('free', toWorkId)]: { fromWorkId: 'free', toWorkId, kind: 'related', createdAt: now },
});

const dayIn = (timeZone, daysOn = 0) =>
  new Date(Date.now() + daysOn * 86_400_000).toLocaleDateString('sv', { timeZone });
const LAST_ZONE = 'Etc/GMT+12';
const jobFields = jobFieldsSchema(() => dayIn(LAST_ZONE)).shape;
const profileFields = profileFieldsSchema.shape;

const upTo = max => ({
  accepted: ['a', 'a'.repeat(max), '𠮷'.repeat(max), `${'𠮷'.repeat(max - 2)}\n𠮷`],
  refused: ['a'.repeat(max + 1), '𠮷'.repeat(max + 1), 5, null],
});
const optional = max => ({ ...upTo(max), accepted: ['', ...upTo(max).accepted] });
const required = max => ({ ...upTo(max), refused: ['', ' \n　', ...upTo(max).refused] });

const BOUNDARIES = [
  ['displayName', profileFields.displayName, profile, required(LIMITS.displayName)],
  ['bio', profileFields.bio, profile, optional(LIMITS.bio)],
  [
    'handle',
    profileFields.handle,
    profile,
    {
      accepted: ['abc', '__x__', 'a'.repeat(20)],
      refused: ['ab', 'a'.repeat(21), 'a-b', 'ゆきこ'],
    },
  ],
  ['alt', altTextSchema, page, optional(LIMITS.altText)],
  ['title', jobFields.title, job, required(LIMITS.title)],
  ['description', jobFields.description, job, optional(LIMITS.jobDescription)],
  ['genre', jobFields.genre, job, { accepted: jobFields.genre.options, refused: ['music', ''] }],
  [
    'budgetYen',
    { safeParse: yen => jobFields.budgetYen.safeParse(String(yen)) },
    job,
    { accepted: [1_000, 10_000_000], refused: [999, 10_000_001, 1_000.5, -5_000] },
  ],
  [
    'deadline',
    jobFields.deadline,
    job,
    {
      accepted: [dayIn('Asia/Tokyo'), dayIn('America/Los_Angeles'), '2400-02-29'],
      refused: [dayIn(LAST_ZONE, -1), '2999-02-30', '2999-1-1', ''],
    },
  ],
  ['text', messageTextSchema, message, required(LIMITS.message)],
];

test.each(BOUNDARIES)(
  'schema and rules agree on %s',
  async (field, schema, toDocuments, { accepted, refused }) => {
    for (const value of [...accepted, ...refused]) {
      const isAccepted = accepted.includes(value);
      expect({
        value,
        schema: schema.safeParse(value).success,
        rules: await ownerMayCreate(toDocuments({ [field]: value })),
      }).toEqual({ value, schema: isAccepted, rules: isAccepted });
    }
  },
);

const slices = count => ({
  moreSlices: Array(count - 1).fill(blobOf('owner')),
  height: count * 1200,
});

test.each([
  ['the last page', page({ order: LIMITS.mangaPages - 1 })],
  ['the most slices', page(slices(LIMITS.slices))],
  ['the longest chunk', chunk({ text: 'あ'.repeat(MAX_CHUNK_UNITS) })],
])('rules accept %s', async (_, documents) => {
  expect(await ownerMayCreate(documents)).toBe(true);
});

test.each([
  ['a role in a profile', profile({ role: 'moderator' })],
  ['a balance in a profile', profile({ pointBalance: 1 })],
  ['a made-up creation time', profile({ createdAt: new Date(0) })],
  ["an avatar under another's prefix", profile({ avatarUrl: blobOf('other') })],
  ["a page under another's prefix", page({ blobPath: blobOf('other') })],
  ["a full size under another's prefix", page({ full: aRendition('other') })],
  ["a slice under another's prefix", page({ ...slices(2), moreSlices: [blobOf('other')] })],
  ['a path that climbs out of the prefix', page({ blobPath: `owner/../${blobOf('other')}` })],
  ['one page too many', page({ order: LIMITS.mangaPages })],
  ['one slice too many', page(slices(LIMITS.slices + 1))],
  ['slices that do not add up', page({ height: 5_000 })],
  ['a chunk that is too long', chunk({ text: 'あ'.repeat(MAX_CHUNK_UNITS + 1) })],
  ['a chunk whose id names another place', chunk({ order: 1 })],
  ['a link to the work itself', link({ toWorkId: 'free' })],
  ['a link to a hidden work', link({ toWorkId: 'hidden' })],
  ['a link to no work', link({ toWorkId: 'missing' })],
  ["a request in another's name", job({ ownerId: 'other' })],
  ["a message in another's name", message({ senderId: 'replier' })],
])('rules refuse %s', async (_, documents) => {
  expect(await ownerMayCreate(documents)).toBe(false);
});

test('a handle changes only together with its claim and the release of the old one', async () => {
  const db = world.dbOf.other;
  const rename = (handle, { releases }) => {
    const batch = writeBatch(db)
      .update(doc(db, 'users/other'), { handle })
      .set(doc(db, paths.handle(handle)), { uid: 'other' });
    return isAllowed((releases ? batch.delete(doc(db, 'handles/@other')) : batch).commit());
  };

  expect(await rename('owner', { releases: true })).toBe(false);
  expect(await rename('fresh', { releases: false })).toBe(false);
  expect(await isAllowed(writeAll(db, { 'handles/@spare': { uid: 'other' } }))).toBe(false);
  expect(await rename('fresh', { releases: true })).toBe(true);
});
