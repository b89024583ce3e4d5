import type { Cut, Region, Size } from '@meguri/domain/imagePlan';
import Cropper from '@react-native-community/image-editor';
import { Platform } from 'react-native';
import type { ImageEditor, ImageFile } from '../shared/ports/files';
import { withTemporary } from './localFiles';
import { averageColor, hasTransparency } from './pixels';
import { resize, toUprightJpeg, type SizedImage } from './resize';

const UPRIGHT = 1;
const BEST_QUALITY = 100;

/**
 * On Android the cropper ignores mirrored orientations and copies metadata, GPS included. So it
 * is given only upright pictures, and whatever it makes goes through the resizer afterwards.
 */
export const imageEditor: ImageEditor = {
  averageColor,

  async render(source, cuts) {
    if (source.orientation === UPRIGHT || cuts.length === 0) {
      return renderEach(source, cuts);
    }
    const scale = Math.max(...cuts.map(({ size, region }) => size.width / region.width));
    const longSide = Math.round(scale * Math.max(source.width, source.height));
    return withTemporary(await toUprightJpeg(source.uri, longSide, BEST_QUALITY), upright =>
      renderEach(
        upright,
        cuts.map(cut => ({ ...cut, region: rescale(cut.region, source, upright) })),
      ),
    );
  },
};

/** One at a time, so that one bitmap is in memory. */
async function renderEach(upright: SizedImage, cuts: Cut[]): Promise<ImageFile[]> {
  const files: ImageFile[] = [];
  for (const cut of cuts) {
    const isWhole = cut.region.width === upright.width && cut.region.height === upright.height;
    files.push(
      isWhole
        ? await encode(upright, cut)
        : await withTemporary(await crop(upright, cut.region), part => encode(part, cut)),
    );
  }
  return files;
}

async function crop(file: ImageFile, { x, y, ...size }: Region): Promise<ImageFile> {
  const format = file.mimeType === 'image/jpeg' ? 'jpeg' : 'png';
  const { uri } = await Cropper.cropImage(file.uri, { offset: { x, y }, size, format, quality: 1 });
  return { uri, mimeType: `image/${format}` };
}

async function encode(file: ImageFile, { size, quality, flattenOnWhite }: Cut): Promise<ImageFile> {
  const mimeType = await chooseType(file, flattenOnWhite);
  const { uri } = await resize(file.uri, { ...size, mimeType, quality });
  return { uri, mimeType };
}

/** Only Android writes WebP, and only writing a JPEG flattens. */
async function chooseType(file: ImageFile, flattens: boolean): Promise<ImageFile['mimeType']> {
  if (Platform.OS === 'android') {
    return flattens && (await hasTransparency(file)) ? 'image/jpeg' : 'image/webp';
  }
  return !flattens && (await hasTransparency(file)) ? 'image/png' : 'image/jpeg';
}

/** Rounds edges, not sizes, so that neighbouring slices still meet. */
function rescale(region: Region, from: Size, to: Size): Region {
  const column = (x: number) => Math.round((x * to.width) / from.width);
  const row = (y: number) => Math.round((y * to.height) / from.height);
  const [x, y] = [column(region.x), row(region.y)];
  return {
    x,
    y,
    width: column(region.x + region.width) - x,
    height: row(region.y + region.height) - y,
  };
}
