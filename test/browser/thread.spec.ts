import { paths } from '@meguri/domain/paths';
import { range } from 'es-toolkit';
import {
  collection,
  collectionGroup,
  doc,
  getCount,
  getDoc,
  getDocs,
  query,
  where,
} from 'firebase/firestore/lite';
import { addUser, storedIn } from '../support/backend';
import {
  button,
  expect,
  expectAccessible,
  field,
  link,
  scrollTo,
  signIn,
  test,
  text,
} from '../support/browser';
import { allowedOf, firestoreAs } from '../support/firestoreAs';
import { addJob, addMessages, addThread } from '../support/jobs';
import { addModerator } from '../support/reports';

let owner, creator, job, threadUrl;

/** Newest first. */
const messages = page => page.getByTestId('message').filter({ visible: true });
const storedTexts = async () =>
  (await storedIn(paths.messages(job.id, creator.uid))).map(message => message.text).sort();

async function say(page, words) {
  await field(page, 'Message').fill(words);
  await button(page, 'Send').click();
}

/** Asks for the conversation in every way that the SDK offers, and names the ways that were allowed. */
async function allowedReads(user) {
  const db = firestoreAs(user);
  const said = collection(db, paths.messages(job.id, creator.uid));
  const [{ id }] = await storedIn(said.path);
  const threads = collection(db, paths.threads(job.id));
  const allThreads = collectionGroup(db, 'threads');
  return allowedOf({
    message: getDoc(doc(said, id)),
    messages: getDocs(said),
    messageCount: getCount(said),
    allMessages: getDocs(collectionGroup(db, 'messages')),
    thread: getDoc(doc(threads, creator.uid)),
    threads: getDocs(threads),
    allThreads: getDocs(allThreads),
    ownersThreads: getDocs(query(threads, where('ownerId', '==', owner.uid))),
    creatorsThreads: getDocs(query(allThreads, where('creatorId', '==', creator.uid))),
  });
}

async function arrange() {
  owner = await addUser({ displayName: 'Owner' });
  creator = await addUser({ displayName: 'Creator' });
  job = await addJob(owner);
  threadUrl = `/jobs/${job.id}/threads/${creator.uid}`;
}

test('thread: two browsers hold a conversation that nobody else can read, until it is closed', async ({
  page,
  otherPage: owners,
}) => {
  await arrange();
  await Promise.all([signIn(page, creator, `/jobs/${job.id}`), signIn(owners, owner, '/me/jobs')]);
  await expect(text(owners, 'Payment is agreed and made outside the app.')).toBeVisible();

  await button(page, 'Reply privately').click();
  await say(page, 'May I draw it?');
  await say(page, 'I like foxes.');
  await expect(link(owners, 'Unread: Creator')).toContainText('I like foxes.');
  await expectAccessible(owners);

  await link(owners, 'Unread: Creator').click();
  await expect
    .poll(() => storedIn(paths.notifications, 'userId', owner.uid))
    .toMatchObject([{ type: 'job_reply', readAt: expect.anything() }]);
  await owners.goto(`/jobs/${job.id}`);
  await link(owners, 'Creator').click();
  await say(owners, 'Yes, please.');
  const conversation = ['Yes, please.', 'I like foxes.', 'May I draw it?'];
  await expect(messages(page)).toHaveText(conversation);
  await expect(messages(owners)).toHaveText(conversation);
  await expectAccessible(page);

  const ofBoth = ['message', 'messages', 'messageCount', 'thread'];
  expect(await allowedReads(owner)).toEqual([...ofBoth, 'ownersThreads']);
  expect(await allowedReads(creator)).toEqual([...ofBoth, 'creatorsThreads']);
  expect(await allowedReads(await addUser())).toEqual([]);
  expect(await allowedReads(await addModerator())).toEqual([]);

  await button(owners, 'See works').click();
  await expect(owners).toHaveURL(`/users/${creator.uid}`);
  await owners.goBack();
  await link(owners, job.title).click();
  await button(owners, 'Close request').click();
  await button(owners.getByRole('dialog'), 'Close request').click();

  await expect(text(page, 'This request is closed')).toBeVisible();
  await expect(field(page, 'Message')).toBeHidden();
  await expect(messages(page)).toHaveText(conversation);
  await expect(button(owners, 'Edit')).toBeHidden();
  await expectAccessible(owners);
});

test('thread: Enter sends nothing, and a failed message stays and never arrives twice', async ({
  page,
}) => {
  await arrange();
  await signIn(page, creator, threadUrl);

  await field(page, 'Message').fill('あ'.repeat(1999));
  const keyboard = await page.context().newCDPSession(page);
  await keyboard.send('Input.imeSetComposition', {
    text: 'ねこ',
    selectionStart: 2,
    selectionEnd: 2,
  });
  await expect(text(page, 'Use at most 2,000 characters')).toBeVisible();
  await keyboard.send('Input.dispatchKeyEvent', {
    type: 'keyDown',
    key: 'Enter',
    windowsVirtualKeyCode: 229,
  });
  await keyboard.send('Input.insertText', { text: '猫' });
  await expect(field(page, 'Message')).toHaveValue(`${'あ'.repeat(1999)}猫`);
  await expect(button(page, 'Send')).toBeEnabled();
  await expect(messages(page)).toHaveCount(0);

  // The first try is held up on its way, and lands just ahead of the second.
  const commits = /documents:commit/;
  await page.route(commits, route => route.abort(), { times: 1 });
  await say(page, 'Held up');
  await field(page, 'Message').fill('Half a thou');
  await expect(text(page, 'Not sent')).toBeVisible();
  await page.reload();
  await expect(field(page, 'Message')).toHaveValue('Half a thou');
  await page.route(commits, route => route.fetch().then(() => route.continue()), { times: 1 });
  await button(page, 'Send again').click();
  await expect(text(page, /Not sent|Sending/)).toHaveCount(0);

  // This one lands, and its answer is lost.
  await page.route(commits, route => route.fetch().then(() => route.abort()), { times: 1 });
  await say(page, 'No answer');

  await expect(messages(page)).toHaveText(['No answer', 'Held up']);
  await expect(text(page, /Not sent|Sending/)).toHaveCount(0);
  expect(await storedTexts()).toEqual(['Held up', 'No answer']);
});

test('thread: what came during an absence is all there, a page at a time', async ({ page }) => {
  await arrange();
  const lines = range(24).map(n => [owner, `Line ${n}${'\n.'.repeat(4)}`]);
  await addThread(job, creator);
  await addMessages(job, creator, lines.slice(0, 1));
  await signIn(page, creator, `/jobs/${job.id}`);
  await button(page, 'Reply privately').click();
  await expect(messages(page)).toHaveCount(1);
  await button(page, 'Back').click();

  await addMessages(job, creator, lines.slice(1));
  await button(page, 'Reply privately').click();
  await expect(text(page, 'Line 23')).toBeInViewport();
  await scrollTo(text(page, 'Only the two of you'), -1500);

  await expect(messages(page)).toHaveText(lines.map(([, words]) => words).reverse());
});
