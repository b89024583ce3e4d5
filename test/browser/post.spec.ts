import { paths } from '@meguri/domain/paths';
import { convert, stringToCode } from 'encoding-japanese';
import { addUser, addWork, addWorks, storedIn } from '../support/backend';
import {
  button,
  cutOff,
  expect,
  expectAccessible,
  field,
  link,
  signIn,
  tab,
  test,
  text,
} from '../support/browser';
import { anImage } from '../support/images';
import { addFollowers } from '../support/people';
import { aFile, bodyOf, fillPost, pick, publish } from '../support/posting';

const toggle = (page, name) => page.getByRole('switch', { name });

test('acceptance 3: a work by a creator with no followers reaches a stranger', async ({
  page,
  otherPage,
}) => {
  await addWorks(await addUser(), 8);
  await signIn(page, await addUser());
  await tab(page, 'Post').click();
  const body = '　はじめの行\n\n\n  second line \n';
  await fillPost(page, { genre: 'poem', title: 'Nobody follows me', body });
  await field(page, 'Tags').fill('＃ＡＲＴ　art　ｲﾗｽﾄ、イラスト');
  await expectAccessible(page);
  const work = await publish(page);

  await signIn(otherPage, await addUser());
  await expect(async () => {
    await button(otherPage, 'Shuffle').click();
    await expect(link(otherPage, work.title)).toBeVisible({ timeout: 500 });
  }).toPass({ intervals: [0] });

  expect(await storedIn(paths.follows)).toEqual([]);
  expect(await bodyOf(work)).toBe(body);
  expect(work.tags).toEqual(['art', 'イラスト']);
});

test('acceptance 5: allowing downloads needs a usage scope', async ({ page }) => {
  await signIn(page, await addUser(), '/post');
  await button(page, 'Publish').click();
  await expect(text(page, 'Add at least one image')).toBeInViewport();
  await expect(text(page, 'Fill this in')).toBeVisible();

  await fillPost(page, { genre: 'photo', title: 'Sea', files: [aFile('a.png', await anImage())] });
  await toggle(page, 'Allow downloads').click();
  await button(page, 'Publish').click();

  await expect(text(page, 'Choose a usage scope')).toBeInViewport();
  expect(await storedIn(paths.works)).toEqual([]);
  await expectAccessible(page);

  await page.getByRole('radio', { name: 'Personal use only' }).click();
  expect(await publish(page)).toMatchObject({ allowDownload: true, usageScope: 'personal_only' });
});

test('acceptance 12: defaults prefill new posts, on this device only', async ({
  page,
  otherPage,
}) => {
  const creator = await addUser();
  const older = await addWork(creator);
  await signIn(page, creator, '/me/defaults');
  await field(page, 'Price in points').fill('２００');
  await toggle(page, 'Allow downloads').click();
  await page.getByRole('radio', { name: 'Commercial use allowed' }).click();
  await expectAccessible(page);
  await button(page, 'Save').click();

  await tab(page, 'Post').click();
  await expect(field(page, 'Price in points')).toHaveValue('200');

  await fillPost(page, { genre: 'poem', title: 'Paid', body: '前半です後半です' });
  await expect(page.getByTestId('locked-preview')).toHaveText('前半です');
  expect(await publish(page)).toMatchObject({
    pointPrice: 200,
    allowDownload: false,
    usageScope: null,
    excerpt: '前半です',
  });

  await page.goto(`/post?workId=${older.id}`);
  await expect(field(page, 'Price in points')).toHaveValue('0');
  await signIn(otherPage, creator, '/post');
  await expect(field(otherPage, 'Price in points')).toHaveValue('0');
});

test('drafts: typed text and picked files outlive Back, a restart and being offline', async ({
  page,
}) => {
  await signIn(page, await addUser(), '/post');
  await fillPost(page, { genre: 'photo', title: 'Half', files: [aFile('a.png', await anImage())] });
  await expect(button(page, 'Page 1 · a.png')).toBeVisible();
  await button(page, 'Back').click();

  await tab(page, 'Post').click();
  await link(page, 'Half').click();
  await cutOff(page);
  await fillPost(page, { genre: 'novel', title: 'Half done', body: 'あ'.repeat(500) });
  await button(page, 'Back').click();
  await tab(page, 'Post').click();
  await expect(link(page, 'Half done')).toBeVisible();
  await page.goto('/me/drafts');
  await expectAccessible(page);
  await link(page, 'Half done').click();

  await expect(field(page, 'Text')).toHaveValue('あ'.repeat(500));
  await expect(button(page, 'Publish')).toBeDisabled();
  await expect(text(page, 'You cannot publish while offline.')).toBeVisible();
  await field(page, 'Genre').selectOption('photo');
  await expect(button(page, 'Page 1 · a.png').locator('img')).toHaveJSProperty('naturalWidth', 300);

  await button(page, 'Back').click();
  await button(page, 'Discard Half done').click();
  await button(page, 'Discard').click();
  await expect(text(page, 'Unfinished posts save themselves here')).toBeVisible();
  await expect
    .poll(() => page.evaluate(async () => (await (await caches.open('kept-files')).keys()).length))
    .toBe(0);
});

test('post: publishing again after a lost answer makes one work and one notification', async ({
  page,
}) => {
  const [creator, follower] = [await addUser(), await addUser()];
  await addFollowers(creator, [follower]);
  await signIn(page, creator, '/post');
  await fillPost(page, { genre: 'poem', title: 'Once', body: 'Only once' });
  const loseAnswer = route => route.fetch().then(() => route.abort());
  await page.route('**/publishWork', loseAnswer, { times: 1 });

  await button(page, 'Publish').click();
  await expect(text(page, 'Publishing did not finish.')).toBeVisible();
  await button(page, 'Back to the form').click();
  await publish(page);

  await expect.poll(() => storedIn(paths.chores)).toEqual([]);
  expect(await storedIn(paths.works)).toMatchObject([{ title: 'Once', status: 'published' }]);
  expect(await storedIn(paths.notifications)).toMatchObject([{ userId: follower.uid }]);
  await page.goto('/me/drafts');
  await expect(text(page, 'Unfinished posts save themselves here')).toBeVisible();
});

test('editor: a composition that passes the limit survives, and Enter sends nothing', async ({
  page,
}) => {
  await signIn(page, await addUser(), '/post');
  await fillPost(page, { genre: 'poem', title: 'あ'.repeat(98), body: '詩' });
  const input = await page.context().newCDPSession(page);

  const reading = 'とうきょう';
  await input.send('Input.imeSetComposition', {
    text: reading,
    selectionStart: 5,
    selectionEnd: 5,
  });
  await expect(field(page, 'Title')).toHaveValue('あ'.repeat(98) + reading);
  await input.send('Input.insertText', { text: '東京' });
  await page.keyboard.press('Enter');

  await expect(text(page, '100 / 100')).toBeVisible();
  expect(await storedIn(paths.works)).toEqual([]);
  expect((await publish(page)).title).toBe(`${'あ'.repeat(98)}東京`);
});

test('editor: buttons write ruby, emphasis and a page break, and the preview sets them', async ({
  page,
}) => {
  await signIn(page, await addUser(), '/post');
  await field(page, 'Genre').selectOption('novel');
  await field(page, 'Text').fill('その人々');

  await page.keyboard.press('Shift+ArrowLeft');
  await page.keyboard.press('Shift+ArrowLeft');
  await button(page, 'Ruby').click();
  await page.keyboard.insertText('ひとびと');
  await page.keyboard.press('End');
  await button(page, 'Page break').click();
  await button(page, 'Emphasis').click();
  await page.keyboard.insertText('今');

  await expect(field(page, 'Text')).toHaveValue('その｜人々《ひとびと》\n[newpage]\n《《今》》');
  await toggle(page, 'Preview').click();
  await expect(text(page, 'ひとびと')).toBeVisible();
  await expect(text(page, '《')).toHaveCount(0);
});

test('editor: a 500,000-character Shift_JIS manuscript is imported, edited in parts and published', async ({
  page,
}) => {
  const manuscript = Array.from({ length: 4_999 }, (_, line) => `　${line}`.padEnd(99, '本')).join(
    '\n',
  );
  const bytes = convert(stringToCode(manuscript.replaceAll('\n', '\r\n')), 'SJIS', 'UNICODE');
  await signIn(page, await addUser(), '/post');
  await fillPost(page, { genre: 'novel', title: 'Long', body: 'まえがき' });

  await pick(page, 'Import a .txt file', aFile('picture.txt', await anImage()));
  await expect(text(page, 'The file holds no text that can be read.')).toBeVisible();
  await pick(page, 'Import a .txt file', aFile('novel.txt', Buffer.from(bytes)));
  await button(page, 'Add to the end').click();
  await button(page, 'Section 1 of 100').click();
  await page.getByRole('button', { name: /^100\. / }).click();
  await field(page, 'Text').press('Control+End');
  await page.keyboard.insertText('了'.repeat(97));
  await button(page, 'Publish').click();
  await expect(text(page, 'Use at most 500,000 characters')).toBeVisible();
  await field(page, 'Text').press('Control+End');
  await page.keyboard.press('Backspace');
  await expect(text(page, '500,000 / 500,000')).toBeVisible();

  const body = await bodyOf(await publish(page));
  expect(body === `まえがき\n${manuscript}${'了'.repeat(96)}`).toBe(true);
});
