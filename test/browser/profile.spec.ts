import { paths } from '@meguri/domain/paths';
import { range } from 'es-toolkit';
import sharp from 'sharp';
import {
  addUser,
  addWork,
  db,
  filesOf,
  readBlob,
  setAccount,
  stored,
  storedIn,
} from '../support/backend';
import {
  button,
  cutOff,
  expect,
  expectAccessible,
  field,
  link,
  scrollTo,
  signIn,
  tab,
  test,
  text,
} from '../support/browser';
import { cardTitles } from '../support/cards';
import { anImage } from '../support/images';
import { addBlock, addFollowers } from '../support/people';
import { colorAt } from '../support/pixels';

async function choosePicture(page, buffer) {
  const chooser = page.waitForEvent('filechooser');
  await button(page, 'Choose a picture').click();
  await (await chooser).setFiles({ name: 'me.jpg', mimeType: 'image/jpeg', buffer });
}

test('acceptance 8: a liked work is listed in Liked works until it is tapped again', async ({
  page,
}) => {
  await addWork(await addUser(), { title: 'Tide' });
  await signIn(page, await addUser());
  const heart = page.getByRole('checkbox', { name: 'Like Tide' });

  await heart.click();
  await tab(page, 'Profile').click();
  await button(page, 'Liked works').click();
  await expect(page.getByRole('heading', { name: 'Liked works' })).toBeVisible();
  await expect(link(page, 'Tide')).toBeVisible();
  await heart.click();

  await expect(text(page, 'Works you like appear here.')).toBeVisible();
  expect(await storedIn(paths.likes)).toEqual([]);
});

test('profile: shows works by genre, and its counts follow each tap on Follow', async ({
  page,
}) => {
  const [viewer, creator] = await Promise.all([
    addUser({ displayName: 'Viewer' }),
    addUser({ displayName: 'Creator', bio: 'Ink and paper' }),
  ]);
  await addWork(creator, { title: 'A poem' });
  await addWork(creator, { title: 'A novel', genre: 'novel' });
  await signIn(page, viewer, `/users/${creator.uid}`);

  await expect(text(page, 'Ink and paper')).toBeVisible();
  await expect.poll(() => cardTitles(page)).toEqual(['A novel', 'A poem']);
  await page.getByRole('radio', { name: 'Novel' }).click();
  await expect.poll(() => cardTitles(page)).toEqual(['A novel']);
  await expectAccessible(page);

  await expect(link(page, '0 followers')).toBeVisible();
  const held = [];
  await page.route(/:commit/, route => held.push(route), { times: 1 });
  for (const [tapped, shown] of [
    ['Follow', '1 follower'],
    ['Following', '0 followers'],
    ['Follow', '1 follower'],
  ]) {
    await button(page, tapped).click();
    await expect(link(page, shown)).toBeVisible();
  }
  expect(await storedIn(paths.follows)).toEqual([]);
  await expect.poll(() => held).toHaveLength(1);
  await held[0].continue();
  await link(page, '1 follower').click();
  await expect(link(page, 'Viewer')).toBeVisible();
  await expect(button(page, 'Follow')).toBeHidden();

  await button(page, 'Back').click();
  await cutOff(page);
  await button(page, 'Following').click();
  await expect(text(page, /The server is not answering|You are offline/)).toBeVisible();
  await expect(link(page, '1 follower')).toBeVisible();
});

test('profile: lists go in pages, and blocked and deleted people say so', async ({ page }) => {
  const [viewer, blocked, ...fans] = await Promise.all(
    ['Viewer', 'Blocked', ...range(22).map(index => `Fan ${index}`)].map(displayName =>
      addUser({ displayName }),
    ),
  );
  const star = fans.shift();
  await addFollowers(star, [blocked, ...fans]);
  await addBlock(viewer, blocked);
  await signIn(page, viewer, `/users/${star.uid}/followers`);

  await expect(link(page, 'Fan 1')).toBeVisible();
  await expect(link(page, 'Blocked')).toBeHidden();
  await expectAccessible(page);
  await link(page, 'Fan 1').locator('..').getByRole('button').click();
  await scrollTo(link(page, 'Fan 21'), 600);

  await button(page, 'Back').click();
  await tab(page, 'Profile').click();
  await link(page, '1 following').click();
  await expect(link(page, 'Fan 1')).toBeVisible();
  await button(page, 'Following').click();
  await expect(text(page, 'Not following anyone yet.')).toBeVisible();

  await page.goto(`/users/${blocked.uid}`);
  await expect(text(page, 'You have blocked this person.')).toBeVisible();
  await expect(text(page, blocked.handle)).toBeHidden();
  await button(page, 'Blocked users').click();
  await expect(page).toHaveURL('/settings/blocked');

  await page.goto('/users/nobody');
  await expect(text(page, 'This account has been deleted.')).toBeVisible();
});

test('own profile: shows the balance, hidden works, a suspension and the moderator’s way', async ({
  page,
}) => {
  const user = await addUser();
  const work = await addWork(user, { title: 'Hidden novel', genre: 'novel' });
  await addWork(user, { title: 'A poem' });
  await db.doc(paths.work(work.id)).update({ status: 'hidden' });
  await signIn(page, user, '/me');

  await expect(link(page, 'A poem')).toBeInViewport({ ratio: 0.9 });
  await page.getByRole('radio', { name: 'Novel' }).click();
  await expect.poll(() => cardTitles(page)).toEqual(['Hidden novel']);
  await expect(button(page, 'Points')).toContainText('0 pt');
  await expect(button(page, 'Moderation')).toBeHidden();

  await setAccount(user, { pointBalance: 1_200, role: 'moderator', suspended: true });

  await expect(button(page, 'Points')).toContainText('1,200 pt');
  await expect(text(page, 'Your account is suspended')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Moderation').click();
  await expect(page).toHaveURL('/moderation');
});

test('edit profile: refuses bad input without loss, and keeps one avatar file', async ({
  page,
}) => {
  const [user, other] = await Promise.all([addUser(), addUser()]);
  const avatarPath = async () => (await stored(paths.user(user.uid))).avatarUrl;
  const saveAndEditAgain = async () => {
    await button(page, 'Save').click();
    await button(page, 'Edit').click();
  };
  await signIn(page, user, '/me');
  await button(page, 'Edit').click();

  await choosePicture(page, await anImage({ format: 'gif' }));
  await expect(text(page, 'The file is not a JPEG, PNG or WebP image.')).toBeVisible();
  const photo = sharp(await anImage()).withExif({ IFD0: { Artist: 'private' } });
  await choosePicture(page, await photo.jpeg().toBuffer());
  await field(page, 'Display name').fill('𠮷'.repeat(30));
  await field(page, 'Handle').fill(other.handle);
  await field(page, 'Bio').fill('𠮷'.repeat(301));
  await button(page, 'Save').click();
  await expect(text(page, 'Use at most 300 characters')).toBeVisible();
  await field(page, 'Bio').fill('𠮷'.repeat(300));
  await button(page, 'Save').click();
  await expect(text(page, 'That handle is taken')).toBeVisible();
  expect(filesOf(user)).toEqual([]);
  await expectAccessible(page);

  await button(page, 'Back').click();
  await button(page, 'Cancel').click();
  await field(page, 'Handle').fill('@Yuki_01 ');
  await saveAndEditAgain();
  await expect(field(page, 'Handle')).toHaveValue('yuki_01');
  await expect(field(page, 'Bio')).toHaveValue('𠮷'.repeat(300));
  expect(await stored(paths.handle(user.handle))).toBeUndefined();
  const first = await avatarPath();
  const { width, height, exif } = await sharp(readBlob(first)).metadata();
  expect({ width, height, exif }).toEqual({ width: 256, height: 256, exif: undefined });

  await choosePicture(page, await anImage({ color: 'coral' }));
  await saveAndEditAgain();
  expect(await avatarPath()).not.toBe(first);
  await expect.poll(() => filesOf(user), { timeout: 45_000 }).toEqual([await avatarPath()]);

  // A picture covers the initial, and one that cannot load looks like none.
  const avatar = text(page, /^𠮷$/).locator('..');
  const look = () => avatar.screenshot();
  await expect(async () => {
    const box = await avatar.boundingBox();
    expect(await colorAt(page, { x: box.x + box.width / 2, y: box.y + box.height / 2 })).toBe(
      '#f75',
    );
  }).toPass();
  await page.route(`**/${await avatarPath()}`, route => route.abort());
  await page.reload();
  await expect(avatar).toBeVisible();
  const unloaded = await look();

  await button(page, 'Remove picture').click();
  expect(await look()).toEqual(unloaded);
  await button(page, 'Save').click();
  await expect.poll(() => filesOf(user)).toEqual([]);
  expect(await avatarPath()).toBeNull();
});
