import { isTextGenre } from '@meguri/domain/genre';
import { paths } from '@meguri/domain/paths';
import { chunk } from 'es-toolkit';
import { randomBytes } from 'node:crypto';
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { LOOPBACK, PROJECT_ID } from '../../dev/addresses';
import { seedUser } from '../../dev/seeding/seedUser';
import { seedWork } from '../../dev/seeding/seedWork';
import { asServer } from '../../dev/seeding/target';
import { mediaFile } from '../../dev/server/mediaFolder';
import { connectAdmin } from '../stack/admin';
import { readTestPorts, TEST_DATA_DIR } from '../stack/testStackFiles';
import { anImage } from './images';
import { workFields } from './workFields';

export const ports = readTestPorts();

const target = { ...connectAdmin(ports), dataDir: TEST_DATA_DIR };

/** The Admin SDK: it arranges and inspects, past the rules. */
export const { db, auth } = target;
export const server = asServer(target);

export async function emptyDatabase() {
  const documents = `projects/${PROJECT_ID}/databases/(default)/documents`;
  const url = `http://${LOOPBACK}:${ports.firestore}/emulator/v1/${documents}`;
  // A trigger of the test before may still hold a lock.
  await eventually(async () => {
    if (!(await fetch(url, { method: 'DELETE' })).ok) {
      throw new Error('The database could not be emptied.');
    }
  });
}

export function aLogin() {
  const handle = `u${randomBytes(5).toString('hex')}`;
  return { handle, email: `${handle}@meguri.example`, password: randomBytes(12).toString('hex') };
}

export async function addUser(overrides = {}) {
  const user = { ...aLogin(), displayName: 'Someone', bio: '', locale: 'en', ...overrides };
  return { ...user, uid: await seedUser(target, user) };
}

/** Sets what only the server may: `role`, `pointBalance`, `suspended`. */
export function setAccount(user, fields) {
  return db.doc(paths.account(user.uid)).set(fields, { merge: true });
}

/** Publishes a work, by default a poem. Takes its fields, and a `body` or `images`. */
export async function addWork(creator, { body = 'First lines', images, ...overrides } = {}) {
  const fields = workFields(overrides);
  const content = isTextGenre(fields.genre)
    ? { body }
    : {
        pages: (images ?? [await anImage()]).map(image => (image.alt ? image : { image, alt: '' })),
      };
  return { ...fields, id: await seedWork(target, creator.uid, { fields, ...content }) };
}

/** Many cards, quickly: copies of one work's document, titled `<title> 0`, `<title> 1`, … */
export async function addWorks(creator, count, overrides = {}) {
  const model = db.doc(paths.work((await addWork(creator, overrides)).id));
  const fields = (await model.get()).data();
  const works = Array.from({ length: count }, (_, index) => ({
    ...fields,
    id: index === 0 ? model.id : `${model.id}-${index}`,
    title: `${fields.title} ${index}`,
    randKey: Math.random(),
  }));
  await setAll(works.map(work => [paths.work(work.id), work]));
  return works;
}

/** Writes `[path, data]` pairs. */
export async function setAll(documents) {
  for (const some of chunk(documents, 500)) {
    await some.reduce((batch, [path, data]) => batch.set(db.doc(path), data), db.batch()).commit();
  }
}

export async function stored(path) {
  return (await db.doc(path).get()).data();
}

export async function storedIn(collection, field, value) {
  const all = db.collection(collection);
  return (await (field ? all.where(field, '==', value) : all).get()).docs.map(doc => doc.data());
}

/** The blob paths that the media store holds for a user. */
export function filesOf({ uid }) {
  const folder = mediaFile(TEST_DATA_DIR, uid);
  return existsSync(folder)
    ? readdirSync(folder)
        .map(name => `${uid}/${name}`)
        .sort()
    : [];
}

export function readBlob(blobPath) {
  return readFileSync(mediaFile(TEST_DATA_DIR, blobPath));
}

/** Waits for what triggers and chores do in their own time. */
export async function eventually(check, timeoutMs = 45_000) {
  const deadline = Date.now() + timeoutMs;
  for (;;) {
    try {
      return await check();
    } catch (error) {
      if (Date.now() > deadline) {
        throw error;
      }
      await new Promise(resolve => setTimeout(resolve, 100));
    }
  }
}

/** Fills the database without setting off a trigger for each document. */
export async function withoutTriggers(work) {
  const tell = what =>
    fetch(`http://${LOOPBACK}:${ports.hub}/functions/${what}BackgroundTriggers`, { method: 'PUT' });
  await tell('disable');
  try {
    await work();
  } finally {
    await tell('enable');
  }
}
