import { LIMITS } from '@meguri/domain/limits';
import { paths } from '@meguri/domain/paths';
import { Timestamp } from 'firebase-admin/firestore';
import {
  collection,
  collectionGroup,
  doc,
  documentId,
  getCount,
  getDoc,
  getDocs,
  query,
  updateDoc,
  where,
} from 'firebase/firestore/lite';
import { seedThumbnail } from '../../dev/seeding/seedImages';
import { deleteWork } from '../../functions/src/works/deleteWork';
import { TEST_DATA_DIR } from '../stack/testStackFiles';
import {
  addUser,
  addWork,
  filesOf,
  server,
  setAccount,
  setAll,
  stored,
  storedIn,
} from '../support/backend';
import { callAs } from '../support/callAs';
import { allowedOf, firestoreAs } from '../support/firestoreAs';
import { anImage } from '../support/images';
import { addJob } from '../support/jobs';
import { addModerator, addReport, choresDone, reviseWork } from '../support/reports';

let creator, reporter, moderator;

beforeEach(async () => {
  [creator, reporter, moderator] = await Promise.all([addUser(), addUser(), addModerator()]);
});

const decide = (caseId, action, who = moderator) => callAs(who, 'moderate', { caseId, action });
const standingOf = caseId => callAs(moderator, 'getStanding', { caseId });
const reportsAbout = user => storedIn(paths.reports, 'userId', user.uid);
const logOf = caseId => storedIn(paths.moderationLog, 'caseId', caseId);
const giveUnlock = ({ uid }, { id }) =>
  setAll([[paths.unlock(uid, id), { userId: uid, workId: id }]]);

describe('reporting', () => {
  test('reports of one target make one case, and reporting twice adds nothing', async () => {
    const work = await addWork(creator);
    const caseId = await addReport(reporter, 'work', work);
    await addReport(reporter, 'work', work, { reason: 'violent' });
    await addReport(moderator, 'work', work, { reason: 'stolen' });

    expect(await storedIn(paths.cases, 'ownerId', creator.uid)).toMatchObject([
      { id: caseId, reportCount: 2, reasons: ['spam', 'stolen'], status: 'open' },
    ]);
    expect(await reportsAbout(creator)).toHaveLength(2);
    expect(await stored(paths.quota(reporter.uid, 'report'))).toMatchObject({ used: 1 });
  });

  test('after a dismissal, the same person can report a work again once it has changed', async () => {
    const work = await addWork(creator);
    await decide(await addReport(reporter, 'work', work), 'dismiss');

    await addReport(reporter, 'work', work);
    expect(await reportsAbout(creator)).toHaveLength(1);

    await reviseWork(creator, work, { body: 'Worse' });
    await addReport(reporter, 'work', work);
    expect(await storedIn(paths.cases, 'ownerId', creator.uid)).toMatchObject([
      { round: 1, status: 'dismissed' },
      { round: 2, status: 'open', copy: { excerpt: 'Worse' } },
    ]);
  });

  test('a report needs a reason, and a target that is someone else’s and can be seen', async () => {
    const work = await addWork(creator);
    const send = (who, id, complaint = { reason: 'spam', note: '' }) =>
      callAs(who, 'fileReport', { target: { kind: 'work', id }, complaint });
    const note = length => ({ reason: 'other', note: '𠮷'.repeat(length) });

    await expect(send(null, work.id)).rejects.toThrow('signedOut');
    await expect(send(creator, work.id)).rejects.toThrow('notAllowed');
    await expect(send(reporter, 'nothing')).rejects.toThrow('gone');
    await expect(send(reporter, work.id, note(0))).rejects.toThrow('invalidInput');
    await expect(send(reporter, work.id, note(1_001))).rejects.toThrow('invalidInput');
    await send(reporter, work.id, note(1_000));
    await decide(`work_${work.id}_1`, 'hide');
    await expect(send(await addUser(), work.id)).rejects.toThrow('gone');
  });

  test('the longest text is copied whole, and the copy outlives the work', async () => {
    const body = `${'𠮷'.repeat(99)}\n`.repeat(LIMITS.body / 100);
    const work = await addWork(creator, { genre: 'novel', body });
    const caseId = await addReport(reporter, 'work', work);

    await deleteWork(server, creator.uid, work.id);
    await choresDone(work.id);

    expect(await storedIn(paths.chunks(work.id))).toEqual([]);
    const copied = await storedIn(paths.copiedParts(caseId));
    expect(copied.map(part => part.text).join('') === body).toBe(true);
  });

  test('reported files outlive an edit, and go when the case closes unless still named', async () => {
    const work = await addWork(creator, { genre: 'photo' });
    const reportedFiles = filesOf(creator);
    const caseId = await addReport(reporter, 'work', work);

    await reviseWork(creator, work, { image: await anImage() });
    await choresDone(work.id);
    expect(filesOf(creator)).toEqual(expect.arrayContaining(reportedFiles));
    const currentFiles = filesOf(creator).filter(file => !reportedFiles.includes(file));

    await decide(caseId, 'dismiss');
    await choresDone(work.id, creator.uid);
    expect(currentFiles).toHaveLength(2);
    expect(filesOf(creator)).toEqual(currentFiles);
    expect(await storedIn(paths.copiedParts(caseId))).toEqual([]);
    expect(await reportsAbout(creator)).toMatchObject([{ status: 'dismissed' }]);
  });

  test('a reported avatar outlives its removal, until the case closes', async () => {
    const target = { ...server, dataDir: TEST_DATA_DIR };
    const { blobPath } = await seedThumbnail(target, creator.uid, await anImage());
    const profile = server.db.doc(paths.user(creator.uid));
    await profile.update({ avatarUrl: blobPath });
    const caseId = await addReport(reporter, 'user', creator);

    await profile.update({ avatarUrl: null });
    await callAs(creator, 'discardDraft', { workId: 'none', blobPaths: [blobPath] });
    await choresDone(creator.uid);
    expect(filesOf(creator)).toEqual([blobPath]);

    await decide(caseId, 'dismiss');
    await choresDone(creator.uid);
    expect(filesOf(creator)).toEqual([]);
  });
});

describe.each([
  ['report', async () => addReport(reporter, 'user', await addUser())],
  ['publish', () => addWork(reporter)],
])('the daily limit to %s', (action, act) => {
  test('allows the last one, refuses the next, and starts again the day after', async () => {
    const quota = paths.quota(reporter.uid, action);
    await act();
    await setAll([[quota, { ...(await stored(quota)), used: LIMITS.perDay[action] - 1 }]]);

    await act();
    await expect(act()).rejects.toThrow('dailyLimit');

    await setAll([[quota, { ...(await stored(quota)), day: '2000-01-01' }]]);
    await act();
    expect(await stored(quota)).toMatchObject({ used: 1 });
  });
});

describe('moderating', () => {
  function waysToRead(user, { id }) {
    const db = firestoreAs(user);
    const works = (...filter) => query(collection(db, paths.works), where(...filter));
    const current = parts => getDocs(query(parts, where('revision', '==', 1)));
    return allowedOf({
      document: getDoc(doc(db, paths.work(id))),
      chunk: getDoc(doc(db, paths.chunk(id, 1, 0))),
      chunks: current(collection(db, paths.chunks(id))),
      pages: current(collection(db, paths.pages(id))),
      outline: getDoc(doc(db, paths.outline(id))),
      links: getDocs(collection(db, paths.links(id))),
      byId: getDocs(works('id', '==', id)),
      byName: getDocs(works(documentId(), 'in', [id])),
      byCreator: getDocs(works('creatorId', '==', creator.uid)),
      byStatus: getDocs(works('status', 'in', ['published', 'hidden'])),
      count: getCount(works('status', '==', 'hidden')),
      allChunks: current(collectionGroup(db, 'text')),
      allPages: current(collectionGroup(db, 'images')),
      reports: getDocs(query(collection(db, paths.reports), where('reporterId', '==', user.uid))),
      case: getDoc(doc(db, paths.case(`work_${id}_1`))),
      copy: getDocs(collection(db, paths.copiedParts(`work_${id}_1`))),
    });
  }

  test('no direct query reads a hidden work, not even a buyer’s', async () => {
    const work = await addWork(creator);
    const buyer = await addUser();
    await giveUnlock(buyer, work);
    const before = await waysToRead(reporter, work);
    expect(before).toEqual(expect.arrayContaining(['document', 'chunks', 'pages', 'outline']));

    await decide(await addReport(reporter, 'work', work), 'hide');

    expect(await waysToRead(reporter, work)).toEqual([]);
    expect(await waysToRead(buyer, work)).toEqual([]);
    expect(await waysToRead(creator, work)).toContain('document');
    await expect(reviseWork(creator, work, { body: 'Again' })).rejects.toThrow('workHidden');
  });

  test('a deleted work can still be hidden from its buyers, and restored to them alone', async () => {
    const work = await addWork(creator, { pointPrice: 100 });
    await giveUnlock(reporter, work);
    await deleteWork(server, creator.uid, work.id);
    const caseId = await addReport(reporter, 'work', work);

    await decide(caseId, 'hide');
    expect(await waysToRead(reporter, work)).toEqual([]);

    await decide(caseId, 'restore');
    expect(await waysToRead(reporter, work)).toContain('chunks');
    expect(await standingOf(caseId)).toEqual({ visibility: 'buyersOnly', isSuspended: false });
  });

  test('each decision is recorded once, and a restore notifies nobody', async () => {
    const work = await addWork(creator);
    await choresDone(work.id);
    const follow = { followerId: reporter.uid, followeeId: creator.uid };
    await setAll([[paths.follow(reporter.uid, creator.uid), follow]]);
    const caseId = await addReport(reporter, 'work', work);

    for (const action of ['hide', 'hide', 'dismiss', 'restore', 'restore']) {
      await decide(caseId, action);
    }
    await choresDone(work.id);

    const by = { moderatorId: moderator.uid, createdAt: expect.any(Timestamp) };
    expect((await logOf(caseId)).sort((a, b) => a.createdAt - b.createdAt)).toMatchObject([
      { ...by, action: 'hide' },
      { ...by, action: 'restore' },
    ]);
    expect(await stored(paths.work(work.id))).toMatchObject({ status: 'published' });
    expect(await reportsAbout(creator)).toMatchObject([{ status: 'actioned' }]);
    expect(await storedIn(paths.notifications, 'userId', reporter.uid)).toEqual([]);
  });

  test('a hidden job request is read only by its owner, and is restored as it was', async () => {
    const job = await addJob(creator, { status: 'closed' });
    const caseId = await addReport(reporter, 'job', job);
    const jobAs = user => doc(firestoreAs(user), paths.jobRequest(job.id));
    const listAs = (user, ...filter) =>
      getDocs(query(collection(firestoreAs(user), paths.jobRequests), where(...filter)));

    await decide(caseId, 'hide');
    const allowed = await allowedOf({
      read: getDoc(jobAs(reporter)),
      listByOwner: listAs(reporter, 'ownerId', '==', creator.uid),
      listByStatus: listAs(reporter, 'status', 'in', ['open', 'hidden']),
      listOpen: listAs(reporter, 'status', '==', 'open'),
      ownerReads: getDoc(jobAs(creator)),
      ownerLists: listAs(creator, 'ownerId', '==', creator.uid),
      ownerReopens: updateDoc(jobAs(creator), { status: 'open' }),
      ownerCloses: updateDoc(jobAs(creator), { status: 'closed' }),
    });
    expect(allowed).toEqual(['listOpen', 'ownerReads', 'ownerLists']);
    await expect(addReport(moderator, 'job', job)).rejects.toThrow('gone');

    await decide(caseId, 'restore');
    expect(await stored(paths.jobRequest(job.id))).toEqual(job);
  });

  test('a suspended user keeps their points and can read, but posts only once reinstated', async () => {
    await setAccount(creator, { pointBalance: 70 });
    const othersWork = await addWork(reporter);
    const caseId = await addReport(reporter, 'user', creator);

    await decide(caseId, 'suspend');
    await expect(addWork(creator)).rejects.toThrow('suspended');
    expect(await waysToRead(creator, othersWork)).toContain('chunks');

    await decide(caseId, 'reinstate');
    await addWork(creator);
    expect(await stored(paths.account(creator.uid))).toEqual({
      pointBalance: 70,
      suspended: false,
    });
  });

  test('only a moderator in good standing decides, and never on their own case', async () => {
    const caseId = await addReport(reporter, 'user', creator);
    const ownCaseId = await addReport(reporter, 'user', moderator);

    await expect(decide(caseId, 'suspend', reporter)).rejects.toThrow('notAllowed');
    await expect(callAs(reporter, 'getStanding', { caseId })).rejects.toThrow('notAllowed');
    await expect(decide(ownCaseId, 'dismiss')).rejects.toThrow('notAllowed');
    await setAccount(moderator, { suspended: true });
    await expect(decide(caseId, 'suspend')).rejects.toThrow('suspended');
    expect(await logOf(caseId)).toEqual([]);
  });
});
