import {
  collection,
  collectionGroup,
  deleteDoc,
  doc,
  getDocFromServer,
  getDocsFromServer,
  query,
  setDoc,
  updateDoc,
  where,
} from 'firebase/firestore';
import { ACCESS } from './accessTable';
import { ACTORS, isAllowed, openWorld } from './world';

const parentOf = path => path.split('/').slice(0, -1);
const filterOf = row => (row.where ? [where(row.where, '==', row.data[row.where])] : []);

const READS = {
  get: (db, { path }) => getDocFromServer(doc(db, path)),
  list: (db, { path }) => getDocsFromServer(collection(db, ...parentOf(path))),
  query: (db, row) =>
    getDocsFromServer(query(collection(db, ...parentOf(row.path)), ...filterOf(row))),
  group: (db, row) =>
    getDocsFromServer(query(collectionGroup(db, parentOf(row.path).pop()), ...filterOf(row))),
};
const OPERATIONS = [...Object.keys(READS), 'create', 'update', 'delete'];

let world;
beforeAll(async () => {
  world = await openWorld('demo-meguri-access');
});
afterAll(() => world.close());

/** Tries every operation on the row's document, and tells which were allowed. */
async function tryAs(actor, written) {
  const db = world.dbOf[actor];
  const path = written.path.replace('{me}', actor);
  const data = typeof written.data === 'function' ? written.data(actor) : written.data;
  const allowed = {};

  await world.arrange({ [path]: null });
  allowed.create = await isAllowed(setDoc(doc(db, path), data));
  await world.arrange({ [path]: data });
  await Promise.all(
    Object.entries(READS).map(async ([name, read]) => {
      allowed[name] = await isAllowed(read(db, { ...written, path, data }));
    }),
  );
  allowed.update = await isAllowed(updateDoc(doc(db, path), written.change ?? data));
  allowed.delete = await isAllowed(deleteDoc(doc(db, path)));
  await world.restore(path);
  return allowed;
}

test.each(ACCESS.map(row => [row.path, row]))('rules: %s', async (_, row) => {
  const results = {};
  for (const actor of ACTORS) {
    results[actor] = await tryAs(actor, row);
  }

  const expected = row.where ? row : { ...row, query: row.list };
  const tabulate = allows =>
    OPERATIONS.map(name => `${name}: ${ACTORS.filter(actor => allows(name, actor)).join(' ')}`);
  expect(tabulate((name, actor) => results[actor][name])).toEqual(
    tabulate((name, actor) => expected[name]?.includes(actor)),
  );
});

test("rules: the emulator's report shows every rule evaluated", async () => {
  const { report } = await (await fetch(world.coverageUrl)).json();

  const unevaluated = report.filter(rule => !rule.values).map(rule => rule.sourcePosition.line);

  expect(report.length).toBeGreaterThan(50);
  expect(unevaluated).toEqual([]);
});
