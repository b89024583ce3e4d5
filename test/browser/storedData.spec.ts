import { paths } from '@meguri/domain/paths';
import { redrawKeys } from '../../functions/src/feed/redrawKeys';
import { loadOnDevice, loadOnServer, readFixture } from '../fixtures/loadFixture';
import { filesOf, server, stored, storedIn } from '../support/backend';
import { button, expect, field, link, signIn, test, text } from '../support/browser';
import { readDevice } from '../support/deviceStorage';
import { bodyOf, namedFilesOf, onUpload, publish } from '../support/posting';
import { reader, shownText } from '../support/textReader';

// The fixture's user chose English, so every English text below also proves that choice.
test.use({ locale: 'ja-JP' });

const radio = (page, name) => page.getByRole('radio', { name, exact: true });
const expectPicture = within =>
  expect(within.locator('img').last()).toHaveJSProperty('naturalWidth', 80);

/** Follows a link within the running app, which is quicker than a launch. */
function open(page, path) {
  return page.evaluate(address => {
    window.history.pushState(null, '', address);
    window.dispatchEvent(new window.PopStateEvent('popstate'));
  }, path);
}

async function expectOn(page, path, ...texts) {
  await open(page, path);
  for (const shown of texts) {
    await expect(text(page, shown).first()).toBeVisible();
  }
}

test('stored data: all that the first release wrote opens whole', async ({ page }) => {
  const fixture = readFixture('firstRelease');
  const user = await loadOnServer(fixture);
  await signIn(page, user);
  await loadOnDevice(page, fixture);
  await page.goto('/me/recent');
  await expect(link(page, 'Three colours')).toBeVisible();

  await test.step('pending chores and a redraw that was cut off are finished', async () => {
    const [{ keys }] = await storedIn(paths.redrawPages);
    await redrawKeys(server);
    expect(await Promise.all(keys.map(({ id }) => stored(paths.work(id))))).toMatchObject(keys);

    await expect.poll(() => storedIn(paths.chores)).toEqual([]);
    const { avatarUrl } = await stored(paths.user('maker'));
    const needed = [avatarUrl, ...(await namedFilesOf(await stored(paths.work('manga'))))];
    expect(filesOf({ uid: 'maker' })).toEqual(needed.sort());
    await expectOn(page, '/notifications', 'Just published', 'A book cover', '500 pt');
  });

  await test.step('people, points and settings', async () => {
    await expectOn(page, '/users/maker', '@maker', 'The bio of Maker', /^1\s*follower$/);
    await expectOn(page, '/me/points', '370 pt', 'Points bought', 'Night train', 'Withdrawn');
    await expectOn(page, '/me/likes', 'Three colours');
    await expectOn(page, '/settings/blocked', 'Spammer');
    await expectOn(page, '/me/unlocked', 'Night train', 'Withdrawn');
    await expectOn(page, '/settings/filters', 'spiders');
    await open(page, '/me/defaults');
    await expect(field(page, 'Price in points')).toHaveValue('200');
  });

  await test.step('works, and the places where they were left', async () => {
    await expectOn(page, '/works/withdrawn/text', 'Kept for its buyers');
    await expectOn(page, '/works/answer', 'Second thoughts', 'Three colours');
    await expectOn(page, '/works/manga', 'A short comic', 'ネコ', 'Night train');
    expect((await stored(paths.work('manga'))).likeCount).toBe(1);

    await open(page, '/works/manga/pages');
    await expect(page.getByRole('slider')).toHaveAttribute('aria-valuetext', '2 / 3');
    await expect(radio(page, 'Left to right')).toBeChecked();
    await expectPicture(page.getByRole('img', { name: 'Page 2 of 3 All green' }));

    await open(page, '/works/novel/text');
    await expect.poll(() => shownText(page)).toBe('二海が見えた。');
    await expect(reader(page)).toHaveCSS('background-color', 'rgb(244, 236, 220)');
  });

  await test.step('a job request and its thread, with what was not sent', async () => {
    await expectOn(page, '/jobs/cover', 'A fox under a lantern.', '¥30,000');
    await expectOn(page, '/jobs/cover/threads/reader', 'May I draw it?', 'Yes, please.', 'Held up');
    await expect(field(page, 'Message')).toHaveValue('Half a thou');
  });

  await test.step('an open case and a closed one', async () => {
    await open(page, '/moderation/work_manga_1');
    await expectPicture(page.getByLabel('Page 1').filter({ visible: true }));
    await radio(page, 'Reports (1)').click();
    await expect(text(page, 'Seen elsewhere')).toBeVisible();
    await expectOn(page, '/moderation/user_spammer_1', 'Reinstate');
    await radio(page, 'History').click();
    await expect(text(page, /^@reader · /)).toBeVisible();
  });

  await test.step('drafts are published whole, and no file is sent twice', async () => {
    await open(page, '/me/drafts');
    await link(page, 'Half a novel').click();
    expect(await bodyOf(await publish(page))).toBe(
      `${'A line of the first part.\n'.repeat(193)}The second part.`,
    );

    const before = filesOf(user);
    const sent = [];
    await onUpload(page, (route, blobPath) => {
      sent.push(blobPath);
      return route.continue();
    });
    await open(page, '/me/drafts');
    await link(page, 'Half sent').click();
    const work = await publish(page);
    expect(work).toMatchObject({ length: 2, pointPrice: 200 });
    expect([...before, ...sent].sort()).toEqual(await namedFilesOf(work));
  });

  await test.step('signing out ends the push registration', async () => {
    await open(page, '/settings');
    await button(page, 'Sign out').click();
    await expect.poll(async () => (await readDevice(page)).values.pushRegistration).toBeUndefined();
  });
});
