import { chunk, meanBy } from 'es-toolkit';
import { decode, toRGBA8 } from 'upng-js';
import type { ImageFile } from '../shared/ports/files';
import { localFiles, withTemporary } from './localFiles';
import { resize } from './resize';

const CHANNELS = 4;
const ALPHA = 3;
const FULL = 255;
const COLOR_SAMPLE_PX = 16;
// Fine enough for a few clear pixels of the largest cut to show.
const ALPHA_SAMPLE_PX = 256;

/** Drawing apps write an alpha channel whether or not it is used, so only the pixels can tell. */
export async function hasTransparency(file: ImageFile): Promise<boolean> {
  if (file.mimeType === 'image/jpeg') {
    return false;
  }
  const values = await sample(file, ALPHA_SAMPLE_PX);
  return values.some((value, index) => index % CHANNELS === ALPHA && value < FULL);
}

/** As `#rrggbb`, seen on white. */
export async function averageColor(file: ImageFile): Promise<string> {
  const pixels = chunk(Array.from(await sample(file, COLOR_SAMPLE_PX)), CHANNELS);
  const means = [0, 1, 2].map(channel =>
    meanBy(pixels, pixel => onWhite(pixel[channel], pixel[ALPHA])),
  );
  return `#${means.map(mean => Math.round(mean).toString(16).padStart(2, '0')).join('')}`;
}

function onWhite(value = FULL, alpha = FULL): number {
  return FULL - ((FULL - value) * alpha) / FULL;
}

/** JavaScript cannot reach a native bitmap, but it can decode a small PNG of it. Gives RGBA. */
async function sample({ uri }: ImageFile, side: number): Promise<Uint8Array> {
  const png = await withTemporary(
    await resize(uri, { width: side, height: side, mimeType: 'image/png', quality: 100 }),
    small => localFiles.read(small.uri),
  );
  const [frame] = toRGBA8(decode(png.slice().buffer));
  if (!frame) {
    throw new Error(`No pixels could be read from ${uri}`);
  }
  return new Uint8Array(frame);
}
