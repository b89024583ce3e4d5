import { paths } from '@meguri/domain/paths';
import { sampleOperator } from '../../dev/standIns/operator';
import { version } from '../../package.json';
import { addUser, addWork, db, stored } from '../support/backend';
import {
  button,
  expect,
  expectAccessible,
  field,
  link,
  signIn,
  tab,
  test,
  text,
} from '../support/browser';
import { cardTitles } from '../support/cards';

const radio = (page, name) => page.getByRole('radio', { name, exact: true });

test('settings: version, the operator’s links, language and sign-out', async ({ page }) => {
  const user = await addUser();
  await signIn(page, user, '/settings');
  await expect(text(page, version)).toBeVisible();
  await expectAccessible(page);

  const opened = [];
  await page.exposeFunction('noteOpened', url => opened.push(url));
  await page.evaluate(() => void (window.open = window.noteOpened));
  for (const name of ['Terms of use', 'Privacy policy', 'Contact']) {
    await button(page, name).click();
  }
  const { termsUrl, privacyUrl, contactUrl } = sampleOperator;
  await expect.poll(() => opened).toEqual([termsUrl, privacyUrl, contactUrl]);

  await radio(page, '日本語').click();
  await expect.poll(async () => (await stored(paths.user(user.uid))).locale).toBe('ja');
  await button(page, 'ログアウト').click();
  await expect(field(page, 'メールアドレス')).toBeVisible();
});

test('filters: each change shows at once in the feed that is already drawn', async ({ page }) => {
  const [viewer, creator] = await Promise.all([addUser(), addUser()]);
  await Promise.all([
    addWork(creator, { title: 'Plain' }),
    addWork(creator, { title: 'Sensitive', body: 'Strong words', sensitive: true }),
    addWork(creator, { title: 'Generated', madeWithAi: true }),
    addWork(creator, { title: 'Cat', tags: ['ねこ'] }),
  ]);
  await signIn(page, viewer);
  await expect(link(page, 'Sensitive')).not.toContainText('Strong words');
  const muteAi = page.getByRole('switch', { name: 'Mute works made with AI' });

  async function expectFeedAfter(change, titles) {
    await tab(page, 'Profile').click();
    await button(page, 'Settings').click();
    await button(page, 'Filters').click();
    await change();
    await button(page, 'Back').click();
    await button(page, 'Back').click();
    await tab(page, 'Home').click();
    await expect.poll(async () => (await cardTitles(page)).sort()).toEqual(titles);
  }

  await expectFeedAfter(async () => {
    await radio(page, 'Hide').click();
    await muteAi.click();
    await field(page, 'Tags to mute').fill('＃ﾈｺ');
    await button(page, 'Mute').click();
    await expectAccessible(page);
  }, ['Plain']);

  await db.doc(paths.filters(viewer.uid)).update({ mutedTags: ['ネコ', 'elsewhere'] });
  await expectFeedAfter(async () => {
    await button(page, 'Unmute #ネコ').click();
    await radio(page, 'Show').click();
  }, ['Cat', 'Plain', 'Sensitive']);
  await expect(link(page, 'Sensitive')).toContainText('Strong words');

  await page.route(/documents:commit/, route => route.abort());
  await expectFeedAfter(async () => {
    await field(page, 'Tags to mute').fill('ねこ');
    await button(page, 'Mute').click();
    await expect(text(page, 'The server is not answering.')).toBeVisible();
    await expect(field(page, 'Tags to mute')).toHaveValue('ねこ');
    await expect(button(page, 'Unmute #ねこ')).toBeHidden();
  }, ['Cat', 'Plain', 'Sensitive']);
  const filters = { sensitive: 'show', muteAi: true, mutedTags: ['elsewhere'] };
  expect(await stored(paths.filters(viewer.uid))).toEqual(filters);
});
