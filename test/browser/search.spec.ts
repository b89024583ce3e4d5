import { paths } from '@meguri/domain/paths';
import { addUser, addWork, addWorks, db, setAll } from '../support/backend';
import {
  button,
  expect,
  expectAccessible,
  link,
  scrollTo,
  signIn,
  test,
  text,
} from '../support/browser';
import { cardTitles } from '../support/cards';
import { addBlock } from '../support/people';

const searchFor = (page, typed) => page.getByRole('textbox', { name: 'Search' }).fill(typed);

test('search: works by tag or the start of a title, whatever the width, case or kana', async ({
  page,
}) => {
  const [viewer, creator, blocked] = await Promise.all([addUser(), addUser(), addUser()]);
  const [popular, hidden, many] = await Promise.all([
    addWork(creator, { title: 'Moonrise' }),
    addWork(creator, { title: 'ねこ hidden' }),
    addWorks(creator, 25, { title: 'Sketch', tags: ['art'] }),
    addWork(creator, { title: 'moon' }),
    addWork(creator, { title: 'Blue moon' }),
    addWork(creator, { title: 'ネコ！', tags: ['ねこ'] }),
    addWork(creator, { title: 'Tagged', tags: ['ネコ'] }),
    addWork(creator, { title: 'ねこ muted', tags: ['spoiler'] }),
    addWork(blocked, { title: 'ねこ blocked' }),
  ]);
  await db.doc(paths.work(popular.id)).update({ likeCount: 999 });
  await db.doc(paths.work(hidden.id)).update({ status: 'hidden' });
  await addBlock(viewer, blocked);
  await setAll([
    [paths.filters(viewer.uid), { sensitive: 'cover', mutedTags: ['spoiler'], muteAi: false }],
  ]);
  await signIn(page, viewer, '/search');

  await searchFor(page, 'ﾈｺ');
  await expect.poll(() => cardTitles(page)).toEqual(['ネコ！', 'Tagged']);
  await searchFor(page, '\u3000ＭＯＯ');
  await expect.poll(() => cardTitles(page)).toEqual(['moon', 'Moonrise']);
  await expectAccessible(page);

  await searchFor(page, '＃ＡＲＴ');
  const [last] = many.sort((a, b) => b.randKey - a.randKey);
  await scrollTo(link(page, last.title), 1500);
});

test('search: creators by the start of a handle or name, less the blocked', async ({ page }) => {
  const [viewer, blocked] = await Promise.all([
    addUser(),
    addUser({ handle: 'yuki_blocked', displayName: 'ユキ blocked' }),
    addUser({ handle: 'yuki_01', displayName: 'Yuki' }),
    addUser({ handle: 'yukimi', displayName: 'Dumpling' }),
    addUser({ handle: 'snow', displayName: 'ユキダルマ' }),
  ]);
  await addBlock(viewer, blocked);
  await signIn(page, viewer, '/search');
  const handles = async () => (await text(page, /^@\w+$/).allTextContents()).sort();

  await searchFor(page, 'ゆき');
  await button(page, 'Search creators instead').click();
  await expect.poll(handles).toEqual(['@snow']);
  await searchFor(page, 'YUK');
  await expect.poll(handles).toEqual(['@yuki_01', '@yukimi']);
  await expectAccessible(page);

  await button(page, 'Clear search').click();
  await page.getByRole('radio', { name: 'Works' }).click();
  await searchFor(page, '＠Ｙｕｋｉ＿');
  await expect.poll(handles).toEqual(['@yuki_01']);
});

test('recently viewed: the latest comes first, also offline, until it is cleared', async ({
  page,
}) => {
  await addWorks(await addUser(), 3, { title: 'Poem' });
  await signIn(page, await addUser());
  const view = async title => {
    await link(page, title).click();
    await expect(page.getByRole('heading', { name: title })).toBeVisible();
    await button(page, 'Back').click();
  };

  await view('Poem 0');
  await view('Poem 2');
  await button(page, 'Search').click();
  await button(page, 'Recently viewed').click();
  await expect.poll(() => cardTitles(page)).toEqual(['Poem 2', 'Poem 0']);
  await expectAccessible(page);

  await page.context().setOffline(true);
  await view('Poem 0');
  await expect.poll(() => cardTitles(page)).toEqual(['Poem 0', 'Poem 2']);
  await page.context().setOffline(false);

  await button(page, 'Clear history').click();
  await button(page, 'Clear').click();
  await expect(text(page, 'Works you open appear here.')).toBeVisible();
  await page.reload();
  await expect(text(page, 'Works you open appear here.')).toBeVisible();
});
