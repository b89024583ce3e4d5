import { paths } from '@meguri/domain/paths';
import { range } from 'es-toolkit';
import sharp from 'sharp';
import { addUser, addWork, storedIn } from '../support/backend';
import { button, expect, expectAccessible, link, signIn, test, text } from '../support/browser';
import { doubleTap, drag, pinch, pointAt, slideTo, swipe, tap } from '../support/gestures';
import { anImage } from '../support/images';
import { colorAt, screenPixels } from '../support/pixels';

const COLORS = ['#c00', '#0c0', '#00c', '#cc0', '#0cc', '#c0c', '#666', '#c60'];

async function addManga(images, fields = {}) {
  const [creator, reader] = await Promise.all([addUser(), addUser()]);
  const work = await addWork(creator, { genre: 'manga', direction: 'rtl', images, ...fields });
  const pages = await storedIn(paths.pages(work.id));
  return { reader, pages, detail: `/works/${work.id}`, reading: `/works/${work.id}/pages` };
}

const plainPages = (count, size = {}) =>
  Promise.all(
    COLORS.slice(0, count).map(async color => ({
      image: await anImage({ color, ...size }),
      alt: `All ${color}`,
    })),
  );

const drawing = (width, height, shapes) =>
  sharp(Buffer.from(`<svg width="${width}" height="${height}">${shapes}</svg>`))
    .png({ compressionLevel: 1 })
    .toBuffer();

function watchRequests(page) {
  const sent = [];
  page.on('request', request => sent.push(request.url() + (request.postData() ?? '')));
  return part => sent.some(request => decodeURIComponent(request).includes(part));
}

const expectColor = (page, color, point = pointAt(page)) =>
  expect.poll(() => colorAt(page, point)).toBe(color);

/** The page fills the width, so the pager has come to rest. */
async function expectPage(page, number) {
  const shown = page.getByRole('img', { name: `Page ${number} of` });
  await expect.poll(async () => (await shown.boundingBox()).x).toBe(0);
  await expectColor(page, COLORS[number - 1]);
}

const file = (page, blobPath) => page.locator(`img[src$="${blobPath}"]`).filter({ visible: true });
const direction = (page, name) => page.getByRole('radio', { name });
const slider = page => page.getByRole('slider');

async function showControls(page) {
  await expect(slider(page)).toBeHidden();
  await tap(page);
  await expect(slider(page)).toBeVisible();
}

test('right to left: swipes, tap zones and the slider turn pages, from the detail to the end', async ({
  page,
}) => {
  const { reader, pages, detail } = await addManga(await plainPages(8));
  const wasAsked = watchRequests(page);
  await signIn(page, reader, detail);

  await expect(page.getByRole('img', { name: 'Page 2 of 8 All #0c0' })).toBeAttached();
  await expectPage(page, 1);
  await swipe(page, 'right');
  await expectPage(page, 2);
  await expect(text(page, '2 / 8')).toBeVisible();
  await expectAccessible(page);

  await tap(page);
  await expect(slider(page)).toHaveAttribute('aria-valuetext', '2 / 8');
  await expect(direction(page, 'Right to left')).toBeChecked();
  await expect(page.locator('html')).toHaveAttribute('data-guarded');
  await expect
    .poll(() => pages.filter(({ blobPath }) => wasAsked(blobPath)))
    .toEqual(pages.slice(0, 6));
  await expectAccessible(page);

  await swipe(page, 'right');
  await expectPage(page, 3);
  await doubleTap(page, pointAt(page, 0.1));
  await expectPage(page, 5);
  await tap(page, pointAt(page, 0.9));
  await expectPage(page, 4);
  await expect(file(page, pages[1].blobPath)).toHaveCount(0);

  await showControls(page);
  await slideTo(page, 0);
  await expectPage(page, 8);
  await direction(page, 'Left to right').tap();
  await expectPage(page, 8);
  await slideTo(page, 0);
  await expectPage(page, 1);
  await slideTo(page, 1);
  await expectPage(page, 8);

  await swipe(page, 'left');
  await expect(text(page, 'The end')).toBeInViewport({ ratio: 1 });
  await button(page, 'Close').tap();
  await expectPage(page, 2);
});

test('right to left: a page that fails has its own retry, and the others can be read', async ({
  page,
}) => {
  const { reader, pages, reading } = await addManga(await plainPages(3));
  await page.route(`**/${pages[1].blobPath}`, route => route.abort());
  await signIn(page, reader, `${reading}?page=99`);

  await expectPage(page, 1);
  await tap(page, pointAt(page, 0.1));
  await expect(text(page, 'This page could not be loaded.')).toBeInViewport();
  await page.unrouteAll();
  await button(page, 'Try again').tap();
  await expectPage(page, 2);
});

test.describe(() => {
  // Joins fall between pixels most readily at a density that is no whole number.
  const DENSITY = 1.75;
  test.use({ deviceScaleFactor: DENSITY });

  async function expectNoSeam(page) {
    await expect(async () => {
      const pixel = await screenPixels(page);
      const rows = range(Math.ceil(100 * DENSITY), 700 * DENSITY);
      expect(rows.filter(y => Math.abs(pixel(100, y)[1] - 0x88) > 6)).toEqual([]);
    }).toPass({ timeout: 15_000 });
  }

  for (const fields of [{ direction: 'strip' }, { genre: 'illustration' }]) {
    test(`strip: 800×20,000 fills the width with no seam, as ${Object.values(fields)}`, async ({
      page,
    }) => {
      const image = await anImage({ width: 800, height: 20_000, color: '#888', format: 'jpeg' });
      const { reader, pages, detail } = await addManga([image], fields);
      const { blobPath: first, moreSlices } = pages[0];
      await signIn(page, reader, detail);
      await expect(page.getByRole('heading', { name: 'A work' })).toBeInViewport();

      await tap(page);
      await expect(slider(page)).toBeVisible();
      expect(await file(page, first).boundingBox()).toMatchObject({ x: 0, y: 0, width: 390 });
      await expect(file(page, first)).toHaveJSProperty('naturalWidth', 800);

      await slideTo(page, 0.6);
      await expect(file(page, moreSlices[1])).toBeInViewport({ ratio: 0.1 });
      await expect(file(page, moreSlices[2])).toBeInViewport({ ratio: 0.1 });
      await expect(file(page, first)).toHaveCount(0);
      await expectNoSeam(page);

      const below = file(page, moreSlices[2]).first();
      await doubleTap(page);
      await expect.poll(async () => Math.round((await below.boundingBox()).width)).toBe(975);
      await expectNoSeam(page);

      // Three such drags pass the foot of the magnified screen, so the strip has to scroll.
      const { y } = await below.boundingBox();
      for (let drags = 0; drags < 3; drags += 1) {
        await drag(page, pointAt(page, 0.5, 0.8), pointAt(page, 0.5, 0.2));
      }
      await expect.poll(async () => y - (await below.boundingBox()).y).toBeGreaterThan(1_000);
    });
  }
});

test('zoom: a double tap and a pinch load the full file, and a drag moves about the page', async ({
  page,
}) => {
  const marked = await drawing(
    1_400,
    2_100,
    '<rect width="100%" height="100%" fill="#c00"/><rect width="10%" height="100%" fill="#00c"/>',
  );
  const plain = await anImage({ width: 1_400, height: 2_100, color: COLORS[1] });
  const { reader, pages, reading } = await addManga([marked, plain]);
  const wasAsked = watchRequests(page);
  const [atLeft, abovePage] = [pointAt(page, 0.05), pointAt(page, 0.5, 0.1)];
  await signIn(page, reader, reading);
  await expectColor(page, '#00c', atLeft);
  expect(wasAsked(pages[0].full.blobPath)).toBe(false);

  await doubleTap(page);
  const full = file(page, pages[0].full.blobPath);
  await expect(full).toHaveJSProperty('naturalWidth', 1_400);
  await expect.poll(async () => Math.round((await full.boundingBox()).width)).toBe(975);
  await expectColor(page, '#c00', atLeft);
  await drag(page, pointAt(page, 0.1), pointAt(page, 0.6));
  await drag(page, pointAt(page, 0.1), pointAt(page, 0.9));
  await expectColor(page, '#00c', atLeft);

  await swipe(page, 'right');
  await expectPage(page, 2);
  await expectColor(page, '#000', abovePage);
  expect(wasAsked(pages[1].full.blobPath)).toBe(false);

  await pinch(page, 3);
  await expect(file(page, pages[1].full.blobPath)).toHaveJSProperty('naturalWidth', 1_400);
  await expectColor(page, COLORS[1], abovePage);
  await pinch(page, 0.15);
  await expectColor(page, '#000', abovePage);
  await swipe(page, 'left');
  await expectPage(page, 1);
});

test('resume: the place outlasts a change of direction, of size, and a restart', async ({
  page,
}) => {
  const { reader, detail, reading } = await addManga(await plainPages(6));
  // Each tap then scrolls all the way at once.
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await signIn(page, reader, `${reading}?page=2`);
  await expectPage(page, 3);

  const scrolledPast = async () => {
    const { y, height } = await page.getByRole('img', { name: 'Page 4 of' }).boundingBox();
    return -y / height;
  };
  await direction(page, 'Strip').tap();
  await expect.poll(scrolledPast).toBeCloseTo(-1);
  await tap(page, pointAt(page, 0.5, 0.8));
  const place = (0.75 * 844) / 585 - 1;
  await expect.poll(scrolledPast).toBeCloseTo(place);

  await page.setViewportSize({ width: 844, height: 390 });
  await expectColor(page, '#000', pointAt(page, 0.05));
  await expect.poll(scrolledPast).toBeCloseTo(place);

  await button(page, 'Show controls').press('Enter');
  await button(page, 'Back').tap();
  await expect(link(page, 'A work')).toBeVisible();
  await page.setViewportSize({ width: 320, height: 568 });
  await page.goto(detail);
  await button(page, 'Read').tap();
  await expect(direction(page, 'Strip')).toBeChecked();
  await expect.poll(scrolledPast).toBeCloseTo(place);

  const closeAndExpectFreshStart = async () => {
    await button(page, 'Close').click();
    await button(page, 'Read').tap();
    await expect(slider(page)).toHaveAttribute('aria-valuetext', '1 / 6');
  };
  await expect(async () => {
    await swipe(page, 'up');
    await expect(page.getByRole('img', { name: 'Page 6 of' })).not.toBeInViewport({ timeout: 1 });
    await expect(text(page, 'The end')).toBeInViewport({ timeout: 1 });
  }).toPass({ intervals: [50] });
  await closeAndExpectFreshStart();

  // A finger may also stop short, with the foot of the last page still above the end.
  await slideTo(page, 1);
  await drag(page, pointAt(page, 0.5, 0.75), pointAt(page, 0.5, 0.15));
  await expect(page.getByRole('img', { name: 'Page 6 of' })).toBeInViewport({ ratio: 0.1 });
  await expect(button(page, 'Close')).toBeInViewport({ ratio: 1 });
  await closeAndExpectFreshStart();
});

test("the detail paints the card's picture in its place, and transparency is never black", async ({
  page,
}) => {
  const image = await drawing(900, 600, '<rect x="50%" width="50%" height="100%" fill="#c00"/>');
  const { reader, pages } = await addManga([image], { genre: 'photo' });
  const held = new Promise(hold => page.route(`**/${pages[0].blobPath}`, hold));
  const across = share => ({ x: 390 * share, y: 180 });
  await signIn(page, reader);
  await link(page, 'A work').tap();

  const title = page.getByRole('heading', { name: 'A work' });
  const titleBefore = await title.boundingBox();
  await expectColor(page, '#fff', across(0.47));
  await expectColor(page, '#c00', across(0.53));
  expect(await colorAt(page, across(0.95))).not.toBe('#c00');

  await (await held).continue();
  await page.unrouteAll();
  await expectColor(page, '#c00', across(0.95));
  await expectColor(page, '#fff', across(0.47));
  expect(await title.boundingBox()).toEqual(titleBefore);

  await button(page, 'View full screen').tap();
  await expectColor(page, '#fff', pointAt(page, 0.25));
});

test("a link to a locked work's pages leads to its preview and asks for no page", async ({
  page,
}) => {
  const { reader, pages, detail, reading } = await addManga(await plainPages(2), {
    pointPrice: 100,
  });
  const wasAsked = watchRequests(page);
  await signIn(page, reader, reading);

  await expect(page).toHaveURL(detail);
  await expectPage(page, 1);
  await swipe(page, 'right');
  await tap(page);
  await expectPage(page, 1);
  await expect(page).toHaveURL(detail);
  expect(wasAsked('/unlocks/')).toBe(true);
  expect(wasAsked('"images"')).toBe(false);
  expect(wasAsked(pages[1].blobPath)).toBe(false);
});
