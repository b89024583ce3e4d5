import { planPage, planThumbnail } from '@meguri/domain/imagePlan';
import sharp from 'sharp';
import { anImage } from '../../../../test/support/images';
import { aCachedFile, bytesAt, cachedFiles } from '../../../../test/support/phone/fileSystem';
import { onEachPlatform } from '../../../../test/support/phone/platforms';
import { describeImage } from '../../shared/transforms/imageBytes';
import { imageEditor } from '../imageEditor';

jest.mock(
  '@dr.pogodin/react-native-fs',
  () => require('../../../../test/support/phone/fileSystem').reactNativeFs,
);
jest.mock(
  '@bam.tech/react-native-image-resizer',
  () => require('../../../../test/support/phone/imageLibraries').imageResizer,
);
jest.mock(
  '@react-native-community/image-editor',
  () => require('../../../../test/support/phone/imageLibraries').cropper,
);

const RED = [255, 0, 0, 255];
const BLUE = [0, 0, 255, 255];
const WHITE = [255, 255, 255, 255];

const drawing = (width, height, shapes) =>
  sharp(Buffer.from(`<svg width="${width}" height="${height}">${shapes}</svg>`)).png();
const box = (x, y, width, height, fill) =>
  `<rect x="${x}" y="${y}" width="${width}" height="${height}" fill="${fill}"/>`;

/** Stores an upright picture as a camera held in that orientation would. */
async function photo(upright, orientation) {
  const mirrored = await upright.flop([2, 4, 5, 7].includes(orientation)).toBuffer();
  return sharp(mirrored)
    .rotate([0, 0, 180, 180, 270, 270, 90, 90][orientation - 1])
    .withMetadata({ orientation })
    .withExifMerge({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '35/1 41/1 0/1' } })
    .jpeg({ quality: 95 })
    .toBuffer();
}

async function prepare(bytes, uri) {
  const source = { uri: uri ?? (await aCachedFile(bytes)), ...describeImage(bytes) };
  const cuts = [planThumbnail(source), ...planPage(source).view.cuts];
  const files = await imageEditor.render(source, cuts);
  const [thumbnail, ...views] = await Promise.all(files.map(open));
  return { source, files, thumbnail, views };
}

async function open(file) {
  const image = sharp(await bytesAt(file.uri), { ignoreIcc: true });
  const meta = await image.metadata();
  const pixels = await image.ensureAlpha().raw().toBuffer();
  const at = (x, y) => Array.from(pixels.subarray(4 * (y * meta.width + x)).subarray(0, 4));
  expect(file.mimeType).toBe(`image/${meta.format}`);
  return { ...meta, at };
}

const near = color => color.map(value => expect.closeTo(value, -1));

onEachPlatform(os => {
  const lossy = os === 'android' ? 'webp' : 'jpeg';

  test.each([1, 2, 3, 4, 5, 6, 7, 8])(
    'a photo in orientation %i comes out upright, unmirrored and without metadata',
    async orientation => {
      const marks = box(0, 0, 150, 100, 'red') + box(150, 0, 150, 100, 'blue');
      const upright = drawing(300, 200, box(0, 0, 300, 200, 'white') + marks);

      const { source, files, thumbnail, views } = await prepare(await photo(upright, orientation));

      expect(views).toMatchObject([{ width: 300, height: 200, format: lossy }]);
      expect(thumbnail).toMatchObject({ width: 133, height: 200, format: lossy });
      for (const { at, width, exif, icc } of [thumbnail, ...views]) {
        expect([at(9, 9), at(width - 9, 9), at(9, 190)]).toEqual([RED, BLUE, WHITE].map(near));
        expect(exif ?? icc).toBeUndefined();
      }
      expect(cachedFiles().sort()).toEqual([source, ...files].map(file => file.uri).sort());
    },
  );

  test('a sideways photo keeps its finest lines', async () => {
    const upright = drawing(200, 600, box(0, 0, 200, 600, 'white') + box(100, 0, 1, 600, 'black'));

    const { views } = await prepare(await photo(upright, 6));

    expect(views[0].at(100, 300)[0]).toBeLessThan(40);
  });

  test('a large sideways photo is scaled to the plan, and cropped in its middle', async () => {
    const upright = drawing(
      3000,
      2001,
      box(0, 0, 3000, 2001, 'red') + box(800, 0, 1400, 2001, 'blue'),
    );

    const { thumbnail, views } = await prepare(await photo(upright, 8));

    expect(views).toMatchObject([{ width: 1200, height: 800 }]);
    expect(thumbnail).toMatchObject({ width: 360, height: 540 });
    expect([thumbnail.at(2, 2), thumbnail.at(357, 537)]).toEqual([BLUE, BLUE].map(near));
  });

  test('transparency is kept, and is white in the thumbnail', async () => {
    const { thumbnail, views } = await prepare(
      await drawing(200, 200, box(0, 100, 200, 100, 'red')).toBuffer(),
    );

    expect(views[0].format).toBe(os === 'android' ? 'webp' : 'png');
    expect(views[0].at(9, 9)[3]).toBe(0);
    expect([thumbnail.at(9, 9), thumbnail.at(9, 190)]).toEqual([WHITE, RED].map(near));
  });

  test('an alpha channel that is not used does not cost a PNG', async () => {
    const { views } = await prepare(await drawing(200, 300, box(0, 0, 200, 300, 'red')).toBuffer());

    expect(views[0].format).toBe(lossy);
  });

  test('a colour profile survives the crop, and ends as the same colours in sRGB', async () => {
    const wide = drawing(300, 300, box(0, 0, 300, 300, 'rgb(220,40,40)')).withIccProfile('p3');

    const { thumbnail } = await prepare(await wide.jpeg({ quality: 100 }).toBuffer());

    expect(thumbnail.at(9, 9)).toEqual(near([220, 40, 40, 255]));
  });

  test('a long strip keeps its width, and its slices meet', async () => {
    const shades = [0, 60, 120, 180, 240];
    const bands = shades.map((v, index) => box(0, index * 4000, 800, 4000, `rgb(${v},${v},${v})`));

    const { views } = await prepare(await drawing(800, 20_000, bands.join('')).toBuffer());

    expect(views).toMatchObject(shades.map(() => ({ width: 800, height: 4000 })));
    expect(views.map(({ at }) => at(400, 0)[0])).toEqual(near(shades));
    expect(views.map(({ at }) => at(400, 3999)[0])).toEqual(near(shades));
  });

  test('a stored page is read from its address', async () => {
    const bytes = await anImage({ width: 300, height: 300, color: 'blue' });

    const { thumbnail } = await prepare(bytes, `data:image/png;base64,${bytes.toString('base64')}`);

    expect(thumbnail.at(9, 9)).toEqual(near(BLUE));
  });

  test.each([
    [box(0, 0, 16, 16, '#0a8040'), '#0a8040'],
    [box(0, 0, 16, 4, 'black'), '#bfbfbf'],
  ])('the average colour of %s on white is %s', async (shapes, color) => {
    const uri = await aCachedFile(await drawing(16, 16, shapes).toBuffer());

    expect(await imageEditor.averageColor({ uri, mimeType: 'image/png' })).toBe(color);
    expect(cachedFiles()).toEqual([uri]);
  });
});
