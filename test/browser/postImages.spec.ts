import { paths } from '@meguri/domain/paths';
import { range } from 'es-toolkit';
import sharp from 'sharp';
import { addUser, addWork, filesOf, readBlob, stored, storedIn } from '../support/backend';
import {
  button,
  expect,
  expectAccessible,
  field,
  link,
  signIn,
  skipDeadline,
  tab,
  test,
  text,
} from '../support/browser';
import { readDevice } from '../support/deviceStorage';
import { anImage, colorAt, isNear } from '../support/images';
import {
  aFile,
  fillPost,
  namedFilesOf,
  onUpload,
  pagesOf,
  pick,
  publish,
} from '../support/posting';

// A page's number is its shade of grey, so that the order can be read from the stored files.
const GREY_STEP = 5;
async function numbered(number) {
  const grey = number * GREY_STEP;
  const color = { r: grey, g: grey, b: grey };
  return aFile(`p${number}.png`, await anImage({ width: 80, height: 120, color }));
}
const numberOf = async blobPath => Math.round((await colorAt(readBlob(blobPath)))[1] / GREY_STEP);
const orderOf = async work =>
  Promise.all((await pagesOf(work)).map(page => numberOf(page.blobPath)));

async function startManga(page, files) {
  const creator = await addUser();
  await signIn(page, creator, '/post');
  await fillPost(page, { genre: 'manga', title: 'Pages', files: await Promise.all(files) });
  return creator;
}

test('pages: one tap sorts by name, hands move the rest, and only a failed page is sent again', async ({
  page,
}) => {
  const creator = await startManga(page, [10, 2, 1, 7].map(numbered));
  await button(page, 'Sort by file name').click();
  await button(page, 'Page 3 · p7.png').click();
  await button(page, 'Move to the end').click();
  await field(page, 'Alt text').fill('The last page');
  await expectAccessible(page);
  await button(page, 'Done').click();

  let isFailing = true;
  const arrived = [];
  await onUpload(page, async (route, blobPath) => {
    const response = await route.fetch();
    const number = await numberOf(blobPath);
    if (number === 2 && isFailing) {
      return route.abort();
    }
    arrived.push(number);
    return route.fulfill({ response });
  });
  await button(page, 'Publish').click();
  await expect(text(page, 'Page 2 · p2.png: The server is not answering.')).toBeVisible();
  await expect(button(page, 'Try again')).toBeVisible();
  await expectAccessible(page);
  isFailing = false;
  arrived.length = 0;
  const work = await publish(page, 'Try again');

  expect(arrived).toEqual([2]);
  expect(await orderOf(work)).toEqual([1, 2, 10, 7]);
  expect((await pagesOf(work)).map(each => each.alt)).toEqual(['', '', '', 'The last page']);
  expect(filesOf(creator)).toEqual(await namedFilesOf(work));
});

/** Stalls the keeping of picked files, and gives the way to let it go on. */
async function stallKeeping(page) {
  const stall = await page.evaluateHandle(() => {
    const { put } = window.Cache.prototype;
    const { promise, resolve } = Promise.withResolvers();
    window.Cache.prototype.put = function (...given) {
      return promise.then(() => put.apply(this, given));
    };
    return { end: resolve };
  });
  return () => stall.evaluate(({ end }) => end());
}

test('pages: Back asks while picked images are being added, and leaving keeps no stray file', async ({
  page,
}) => {
  const question = text(page, 'Still adding your files');
  await signIn(page, await addUser(), '/post');
  let goOn = await stallKeeping(page);
  await fillPost(page, {
    genre: 'manga',
    title: 'Pages',
    files: await Promise.all([1, 2].map(numbered)),
  });
  await field(page, 'Genre').selectOption('novel');
  await button(page, 'Back').click();
  await expect(question).toBeVisible();
  await goOn();
  await expect(question).toBeHidden();
  await field(page, 'Genre').selectOption('manga');
  await expect(button(page, 'Page 2 · p2.png')).toBeVisible();
  const { files } = await readDevice(page);

  goOn = await stallKeeping(page);
  await pick(page, 'Add images', await Promise.all([3, 4].map(numbered)));
  await button(page, 'Back').click();
  await button(page, 'Leave anyway').click();
  await expect(field(page, 'Title')).toBeHidden();
  await goOn();

  await tab(page, 'Profile').click();
  await button(page, 'Drafts').click();
  await link(page, 'Pages').click();
  await expect(page.getByRole('button', { name: /^Page \d/ })).toHaveCount(2);
  await expect.poll(async () => (await readDevice(page)).files).toEqual(files);
});

test('upload: 50 pages, a third failing and a reload at page 31, end as one whole work', async ({
  page,
}) => {
  await page.clock.install();
  const creator = await startManga(page, range(1, 51).map(numbered));
  const finished = [];
  let uploads = 0;
  let isHeld = true;
  await onUpload(page, (route, blobPath) => {
    uploads += 1;
    if (uploads % 3 === 0) {
      return route.abort();
    }
    if (isHeld && finished.length === 31) {
      return undefined;
    }
    finished.push(blobPath);
    return route.continue();
  });

  await button(page, 'Publish').click({ timeout: 60_000 });
  await expect(text(page, /^3[01] \/ 50$/)).toBeVisible();
  await expect.poll(() => filesOf(creator)).toHaveLength(31);
  await skipDeadline(page);
  await expect(text(page, 'Nothing is getting through.')).toBeVisible();
  await page.reload();
  isHeld = false;
  await expect(async () => {
    await page.getByRole('button', { name: /^(Publish|Try again)$/ }).click();
    await expect(text(page, 'Publishing…')).toBeVisible();
    await expect(text(page, 'Publishing…')).toBeHidden();
    await expect(button(page, 'Try again')).toBeHidden({ timeout: 1 });
  }).toPass();

  const [work, ...others] = await storedIn(paths.works);
  expect(others).toEqual([]);
  expect(await orderOf(work)).toEqual(range(1, 51));
  expect(finished.sort()).toEqual(await namedFilesOf(work));
  expect(filesOf(creator)).toEqual(finished);
});

test('upload: a cancelled draft that is discarded leaves nothing on the server', async ({
  page,
}) => {
  const creator = await startManga(page, [1, 2, 3].map(numbered));
  let uploads = 0;
  await onUpload(page, route => ((uploads += 1) <= 2 ? route.continue() : undefined));

  // Two taps that come before the next render: Cancel has to end both.
  await expect(button(page, 'Publish')).toBeEnabled();
  await button(page, 'Publish').evaluate(element => [element.click(), element.click()]);
  await expect.poll(() => filesOf(creator)).toHaveLength(2);

  await expect.poll(() => uploads).toBe(4);
  const abandoned = page.waitForEvent('requestfailed', request => request.method() === 'PUT');
  await button(page, 'Cancel').click();
  await abandoned;
  await expect(field(page, 'Title')).toHaveValue('Pages');
  await page.goto('/me/drafts');
  await button(page, 'Discard Pages').click();
  await button(page, 'Discard').click();

  await expect.poll(() => filesOf(creator)).toEqual([]);
  expect(await storedIn(paths.works)).toEqual([]);
});

test('upload: a draft whose Discard lost its answer still publishes with every file', async ({
  page,
}) => {
  const creator = await startManga(page, [1, 2].map(numbered));
  await page.route('**/publishWork', route => route.fulfill({ status: 500 }), { times: 1 });
  await button(page, 'Publish').click();
  await expect(text(page, 'Publishing did not finish.')).toBeVisible();
  expect(filesOf(creator)).toHaveLength(3);
  const form = page.url();

  await page.route('**/discardDraft', route => route.fetch().then(() => route.abort()));
  await page.goto('/me/drafts');
  await button(page, 'Discard Pages').click();
  await button(page, 'Discard').click();
  await expect.poll(() => filesOf(creator)).toEqual([]);
  await expect.poll(() => storedIn(paths.chores)).toEqual([]);
  await page.goto(form);
  const work = await publish(page);

  expect(filesOf(creator).sort()).toEqual(await namedFilesOf(work));
});

test('edit: readers keep the old revision until the new one is whole, then old files go', async ({
  page,
}) => {
  const creator = await addUser();
  const images = (await Promise.all([1, 2, 3].map(numbered))).map(file => file.buffer);
  const { id } = await addWork(creator, { genre: 'manga', title: 'Before', images });
  await signIn(page, creator, `/works/${id}`);
  await button(page, 'Edit').click();

  await field(page, 'Title').fill('After');
  await button(page, 'Page 1').click();
  await button(page, 'Remove').click();
  await button(page, 'Page 2').click();
  await pick(page, 'Replace', await numbered(9));
  await button(page, 'Done').click();
  let meanwhile;
  await page.route('**/publishWork', async route => {
    const work = await stored(paths.work(id));
    meanwhile = [work.title, await orderOf(work)];
    await route.continue();
  });
  const work = await publish(page, 'Publish changes');

  expect(meanwhile).toEqual(['Before', [1, 2, 3]]);
  await expect(page.getByRole('heading', { name: 'After' })).toBeVisible();
  expect(await orderOf(work)).toEqual([2, 9]);
  expect(await numberOf(work.cover.thumbnailPath)).toBe(2);
  await expect.poll(() => filesOf(creator)).toEqual(await namedFilesOf(work));
});

test('images: a bad file is refused by name and cause, and the others stay', async ({ page }) => {
  const jpeg = await anImage({ format: 'jpeg' });
  const bomb = Buffer.from(await anImage());
  [16, 20].forEach(offset => bomb.writeUInt32BE(50_000, offset));
  await startManga(page, [
    aFile('huge.jpg', Buffer.concat([jpeg, Buffer.alloc(21 * 1024 * 1024)])),
    aFile('moving.jpg', await anImage({ format: 'gif' })),
    aFile('good.png', jpeg),
    aFile('paper.jpg', Buffer.from('%PDF-1.7\n')),
    aFile('half.jpg', jpeg.subarray(0, jpeg.length / 2)),
    aFile('bomb.png', bomb),
  ]);

  await expect(page.getByRole('alert')).toHaveText([
    'huge.jpg: The file is larger than 20 MB.',
    'moving.jpg: The file is not a JPEG, PNG or WebP image.',
    'paper.jpg: The file is not a JPEG, PNG or WebP image.',
    'half.jpg: The file is damaged or cut off.',
    'bomb.png: The image is over 100 megapixels, or too long.',
  ]);
  await expect(page.getByRole('button', { name: /^Page / })).toHaveAccessibleName(
    'Page 1 · good.png',
  );
});

/** A picture whose upright top left is red, stored the way that a camera would in this orientation. */
async function aPhoto(orientation, format) {
  const corner = await anImage({ width: 64, height: 16, color: 'red' });
  const upright = await sharp(await anImage({ width: 120, height: 80, color: 'blue' }))
    .composite([{ input: corner, left: 0, top: 0 }])
    .toBuffer();
  const undo = { 6: 8, 8: 6 }[orientation] ?? orientation;
  const turned = await sharp(await sharp(upright).withMetadata({ orientation: undo }).toBuffer())
    .autoOrient()
    .toBuffer();
  const photo = sharp(turned)
    .withMetadata({ orientation })
    .withExifMerge({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '35/1 41/1 0/1' } });
  return aFile(`${orientation}.${format}`, await photo.toFormat(format).toBuffer());
}

test('images: stored files are upright, bare of metadata, true in colour, and sliced if long', async ({
  page,
}) => {
  const clear = sharp({ create: { width: 60, height: 90, channels: 4, background: '#0000' } });
  const profiled = sharp(await anImage({ color: '#c83c28' })).withIccProfile('p3');
  const creator = await startManga(page, [
    aFile('clear.png', await clear.png().toBuffer()),
    aFile('profiled.jpg', await profiled.jpeg({ quality: 100 }).toBuffer()),
    aFile('strip.png', await anImage({ width: 800, height: 20_000 })),
    aFile('large.png', await anImage({ width: 5_000, height: 1_000 })),
    ...['jpg', 'png', 'webp'].flatMap(format => range(1, 9).map(turn => aPhoto(turn, format))),
  ]);
  const work = await publish(page);
  const [transparent, coloured, strip, large, ...photos] = await pagesOf(work);

  expect((await colorAt(readBlob(transparent.blobPath)))[3]).toBe(0);
  expect(await colorAt(readBlob(work.cover.thumbnailPath))).toEqual([255, 255, 255, 255]);
  expect(isNear(await colorAt(readBlob(coloured.blobPath)), [200, 60, 40])).toBe(true);
  expect(strip).toMatchObject({ width: 800, height: 20_000, sliceHeight: 4_000, full: null });
  expect(large).toMatchObject({ width: 1_200, full: { width: 4_096 } });
  const isUpright = async ({ width, height, blobPath }) =>
    width > height &&
    isNear(await colorAt(readBlob(blobPath), 52, 6), [255, 0, 0]) &&
    isNear(await colorAt(readBlob(blobPath), 6, 34), [0, 0, 255]);
  expect(await Promise.all(photos.map(isUpright))).toEqual(Array(24).fill(true));
  for (const blobPath of filesOf(creator)) {
    const { exif, xmp, iptc } = await sharp(readBlob(blobPath)).metadata();
    expect({ exif, xmp, iptc }).toEqual({});
  }
});
