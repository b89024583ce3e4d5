import { paths } from '@meguri/domain/paths';
import { splitIntoChunks } from '@meguri/domain/text/chunks';
import { range } from 'es-toolkit';
import { addUser, addWork, setAll } from '../support/backend';
import {
  button,
  cutOff,
  expect,
  expectAccessible,
  scrollBy,
  signIn,
  test,
  text,
} from '../support/browser';
import { callAs } from '../support/callAs';
import { drag, pointAt, slideTo, swipe, tap } from '../support/gestures';
import {
  boxOf,
  mountedLines,
  reader,
  scrollThroughText,
  shownLines,
  shownText,
  turnThroughText,
  watchContentReads,
} from '../support/textReader';
import { workFields } from '../support/workFields';

/** Fifty visible characters with the line end, starting with its own number. */
const paragraph = number =>
  `　第${String(number).padStart(4, '0')}段。ある日の暮方の事である。一人の下人が、羅生門の下で独り雨やみを待っていたのだった。\n`;
const novelOf = paragraphs => range(paragraphs).map(paragraph).join('');

const radio = (page, name) => page.getByRole('radio', { name, exact: true });
const shownNumbers = async page => ((await shownText(page)).match(/\d{4}/g) ?? []).map(Number);

async function openReader(page, fields) {
  const creator = await addUser();
  const work = await addWork(creator, { genre: 'novel', ...fields });
  await signIn(page, await addUser(), `/works/${work.id}/text`);
  await expect.poll(() => shownText(page)).not.toBe('');
  return { creator, work };
}

/** The number of the first paragraph that starts at the reading edge, just under the top bar. */
async function paragraphInPlace(page) {
  const lines = (await shownLines(page)).filter(line => line.bottom > 74);
  return Number(lines.map(line => /\d{4}/.exec(line.text)).find(Boolean));
}

async function leaveAndRestart(page, work) {
  await button(page, 'Back').click();
  await expect(button(page, 'Shuffle')).toBeVisible();
  await page.goto(`/works/${work.id}/text`);
}

test('ruby: stands over its base on even lines, from the detail into the reader', async ({
  page,
}) => {
  const lines = ['　その人々は', '', '　　本当に来た。', 'おわり'];
  const body = '　その人々《ひとびと》は\n\n　　《《本当》》に来た。\nおわり';
  const work = await addWork(await addUser(), { body });
  await signIn(page, await addUser(), `/works/${work.id}`);
  await expect(text(page, 'ひとびと')).toBeVisible();
  await expectAccessible(page);

  await text(page, 'おわり').tap();

  await expect.poll(async () => (await shownLines(page)).map(line => line.text)).toEqual(lines);
  const tops = (await shownLines(page)).map(line => line.top);
  expect(tops.map(top => top - tops[0])).toEqual([0, 34, 68, 102]);
  const [base, ruby, neighbour, unindented, dotted] = await Promise.all(
    ['人々', 'ひとびと', 'そ', 'お', '本当'].map(shown => boxOf(reader(page), shown)),
  );
  expect(ruby.x).toBeCloseTo(base.x, 0);
  expect(base.y - ruby.y).toBeGreaterThan(13);
  expect(base.y).toBe(neighbour.y);
  expect(neighbour.x - unindented.x).toBeCloseTo(18, 0);
  const dots = await reader(page).getByTestId('emphasis').boundingBox();
  expect(dots.x + dots.width / 2).toBeCloseTo(dotted.x, 0);
  await expectAccessible(page);

  await tap(page, { x: base.x, y: base.y });
  await expect(button(page, 'Appearance')).toBeHidden();
  await page.mouse.dblclick(base.x, base.y);
  expect(await page.evaluate(() => window.getSelection().toString())).toBe('');
  await page.keyboard.press('PrintScreen');
  await expect(text(page, 'Screenshots of works are not allowed')).toBeVisible();
});

test('vertical: forms and ruby are set, and pages turn from right to left to the end', async ({
  page,
}) => {
  const first = 'その人々は12日、「Meguri」を見た。';
  const body = `${first.replace('人々', '人々《ひとびと》')}\n[newpage]\n二枚目\n次の行\n[chapter:終章]\n三枚目`;
  await openReader(page, { body, direction: 'vertical' });

  const [base, ruby, digits, comma, latin] = await Promise.all(
    ['人々', 'ひとびと', '12', '、', 'Meguri'].map(shown => boxOf(reader(page), shown)),
  );
  expect(ruby.x - base.x).toBeGreaterThan(13);
  expect(Math.abs(ruby.y - base.y)).toBeLessThanOrEqual(1);
  expect(digits.height).toBeGreaterThan(digits.width);
  expect(latin.height).toBeGreaterThan(2 * latin.width);
  expect(comma.x - base.x).toBeGreaterThan(9);
  await expect(page.getByRole('article')).toHaveAccessibleName(first);
  await expectAccessible(page);

  await tap(page, pointAt(page, 0.15));
  await expect.poll(() => shownText(page)).toBe('二枚目次の行');
  await drag(page, pointAt(page, 0.8), pointAt(page, 0.2));
  await expect.poll(() => shownText(page)).toBe(first);

  await tap(page);
  await button(page, 'Contents').click();
  await expectAccessible(page);
  await button(page, '終章').click();
  await expect.poll(() => shownText(page)).toBe('終章三枚目');

  await swipe(page, 'right');
  await expect(text(page, 'The end')).toBeInViewport({ ratio: 1 });
  const like = page.getByRole('checkbox', { name: 'Like', exact: true });
  await like.click();
  await expect(like).toBeChecked();
  await expect(text(page, /^Follow$/)).toBeInViewport();

  await swipe(page, 'left', pointAt(page, 0.5, 0.2));
  await expect.poll(() => shownText(page)).toBe('終章三枚目');
  await expectAccessible(page);
});

test('text: 600 short lines and an 11,000-character paragraph read whole, both ways', async ({
  page,
}) => {
  await page.setViewportSize({ width: 1_600, height: 2_400 });
  const short = range(600).map(number => `「${number}番目」`);
  const long = novelOf(220).replaceAll('\n', '。');
  await openReader(page, { body: `${short.join('\n')}\n${long}` });
  const expectWhole = lines => {
    expect(lines.slice(0, 600)).toEqual(short);
    expect(lines.slice(600).join('')).toBe(long);
  };

  expectWhole(await scrollThroughText(page));

  await button(page, 'Show controls').click();
  await slideTo(page, 0);
  await button(page, 'Appearance').click();
  await radio(page, 'Vertical').click();
  await expect(page.getByRole('article')).toBeVisible();
  expectWhole(await turnThroughText(page));
});

for (const direction of ['horizontal', 'vertical']) {
  test(`resume: a ${direction} novel left at 56% reopens there, fetching only what is near`, async ({
    page,
  }) => {
    const reads = watchContentReads(page);
    const { work } = await openReader(page, { body: novelOf(10_000), direction });
    expect(reads.size).toBe(2);

    await slideTo(page, direction === 'vertical' ? 0.44 : 0.56);
    await expect(page.getByRole('slider')).toHaveAttribute('aria-valuetext', '56%');
    await expect.poll(() => paragraphInPlace(page)).toBe(5_600);
    // Backwards, into the chunk before.
    const to = direction === 'vertical' ? pointAt(page, 0.1) : pointAt(page, 0.5, 0.85);
    await drag(page, pointAt(page), to);
    await expect.poll(() => paragraphInPlace(page)).toBeLessThan(5_600);
    await button(page, 'Show controls').click();
    const left = await paragraphInPlace(page);
    expect(left).toBeGreaterThan(5_590);

    await leaveAndRestart(page, work);

    await expect.poll(() => paragraphInPlace(page)).toBe(left);
    expect(reads.size).toBe(4);
    expect((await mountedLines(page)).length).toBeLessThan(80);
  });
}

test('resume: the place outlasts changes of size and direction, a restart and an edit', async ({
  page,
}) => {
  const { creator, work } = await openReader(page, { body: novelOf(500) });
  await slideTo(page, 0.5);
  await expect.poll(() => paragraphInPlace(page)).toBe(250);

  await button(page, 'Appearance').click();
  await expectAccessible(page);
  const choices = ['Wide', 'Vertical', 'Sans', 'Sepia'].map(name => radio(page, name));
  for (const control of [button(page, 'Larger text'), ...choices]) {
    await control.click();
    await expect.poll(() => paragraphInPlace(page)).toBe(250);
  }
  await button(page, 'Back').click();

  const chunks = splitIntoChunks('新しい前書き。\n'.repeat(800) + novelOf(500));
  const revision = 2;
  await setAll(
    chunks.map((chunk, order) => [
      paths.chunk(work.id, revision, order),
      { revision, order, text: chunk },
    ]),
  );
  const fields = workFields({ genre: 'novel', title: 'Edited' });
  const edit = { workId: work.id, revision, fields, partCount: chunks.length, thumbnail: null };
  await callAs(creator, 'publishWork', edit);
  await page.goto(`/works/${work.id}/text`);

  await expect(reader(page).getByRole('heading', { name: 'Edited' })).toBeVisible();
  await expect.poll(() => paragraphInPlace(page)).toBe(250);
  await expect(page.getByRole('article').getByText('0250')).toHaveCSS('font-size', '20px');
  await expect(reader(page)).toHaveCSS('background-color', 'rgb(244, 236, 220)');
});

test('text: earlier text arrives without moving the page, also after an outage', async ({
  page,
}) => {
  await openReader(page, { body: novelOf(1_000) });
  await slideTo(page, 0.53);
  await expect.poll(() => paragraphInPlace(page)).toBe(530);
  const reconnect = await cutOff(page);

  await expect(async () => {
    await scrollBy(page, -2_000);
    await expect(text(page, 'The server cannot be reached').first()).toBeInViewport({
      timeout: 200,
    });
  }).toPass({ intervals: [0] });
  const topOfFirst = async () => (await shownLines(page)).find(line => /0500/.test(line.text))?.top;
  const top = await topOfFirst();
  await reconnect();

  await expect.poll(() => shownNumbers(page)).toEqual(expect.arrayContaining([499, 500]));
  await expect.poll(topOfFirst).toBe(top);
});

test('text: a link to the reader of a locked work shows the excerpt and asks for no content', async ({
  page,
}) => {
  const reads = watchContentReads(page);
  const fields = { genre: 'novel', pointPrice: 100, direction: 'vertical', body: novelOf(20) };
  const work = await addWork(await addUser(), fields);

  await signIn(page, await addUser(), `/works/${work.id}/text`);

  await expect(text(page, 'The preview ends here')).toBeVisible();
  await expect(text(page, '0005')).toBeVisible();
  await expect(page.getByText('0006')).toHaveCount(0);
  expect([...reads]).toEqual([]);
});

test('text: the detail of an open work fetches the outline and the first chunk, and no more', async ({
  page,
}) => {
  const reads = watchContentReads(page);
  const work = await addWork(await addUser(), { genre: 'novel', body: novelOf(1_000) });
  await signIn(page, await addUser(), `/works/${work.id}`);
  const opening = new Set(['current', '000001-000']);
  await expect.poll(() => reads).toEqual(opening);

  await button(page, 'Read').click();

  await expect.poll(() => shownNumbers(page)).toContain(0);
  expect(reads).toEqual(opening);
});
