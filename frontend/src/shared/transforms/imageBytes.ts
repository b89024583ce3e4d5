import { planPage } from '@meguri/domain/imagePlan';
import { LIMITS } from '@meguri/domain/limits';
import { attempt } from 'es-toolkit';
import ExifReader from 'exifreader';
import { imageMeta } from 'image-meta';
import { z } from 'zod';
import type { ImageFile, SourceImage } from '../ports/files';
import { Failure } from './failure';

interface Format {
  mimeType: ImageFile['mimeType'];
  /** Decoders draw a cut-off file as far as it goes, without a word. */
  isComplete: (bytes: Uint8Array) => boolean;
}

const JPEG_START_OF_SCAN = 0xda;
const JPEG_FILL = 0xff;
const JPEG_END = [0xff, 0xd9];
const PNG_END = [0x49, 0x45, 0x4e, 0x44, 0xae, 0x42, 0x60, 0x82];
const RIFF_HEADER_BYTES = 8;
const FIRST_SIDEWAYS_ORIENTATION = 5;

const orientationSchema = z.int().min(1).max(8).catch(1);

const FORMATS: Record<string, Format> = {
  jpg: { mimeType: 'image/jpeg', isComplete: bytes => holds(bytes, JPEG_END, findScan(bytes)) },
  png: { mimeType: 'image/png', isComplete: bytes => holds(bytes, PNG_END, 0) },
  webp: {
    mimeType: 'image/webp',
    isComplete: bytes => viewOf(bytes).getUint32(4, true) + RIFF_HEADER_BYTES <= bytes.length,
  },
};

/** Judges an image by its bytes, without decoding it. Throws a Failure that says what is wrong. */
export function describeImage(bytes: Uint8Array): Omit<SourceImage, 'uri'> {
  const [, meta] = attempt(() => imageMeta(bytes));
  const format = FORMATS[meta?.type ?? ''];
  if (!meta || !format) {
    throw new Failure('imageFormat');
  }
  const orientation = orientationOf(bytes);
  const size =
    orientation >= FIRST_SIDEWAYS_ORIENTATION
      ? { width: meta.height, height: meta.width }
      : { width: meta.width, height: meta.height };

  const pixels = size.width * size.height;
  if (
    pixels > LIMITS.imagePixels ||
    (pixels > 0 && planPage(size).view.cuts.length > LIMITS.slices)
  ) {
    throw new Failure('imagePixels');
  }
  if (pixels === 0 || !format.isComplete(bytes)) {
    throw new Failure('imageDamaged');
  }
  return { ...size, mimeType: format.mimeType, orientation };
}

/** PNG and WebP can carry an orientation too. Metadata that cannot be read turns nothing. */
function orientationOf(bytes: Uint8Array): number {
  const buffer = bytes.buffer.slice(bytes.byteOffset, bytes.byteOffset + bytes.length);
  const [, tags] = attempt(() =>
    ExifReader.load(buffer, { includeTags: { exif: ['Orientation'] } }),
  );
  return orientationSchema.parse(tags?.Orientation?.value);
}

function viewOf(bytes: Uint8Array): DataView {
  return new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
}

/** Skips a JPEG's metadata, in which a thumbnail has an end marker of its own. */
function findScan(bytes: Uint8Array): number {
  const view = viewOf(bytes);
  let offset = 2;
  while (offset + 4 <= bytes.length && bytes[offset + 1] !== JPEG_START_OF_SCAN) {
    offset += bytes[offset + 1] === JPEG_FILL ? 1 : 2 + view.getUint16(offset + 2);
  }
  return offset;
}

/** Searches from the end, where the mark is unless a camera has appended a clip. */
function holds(bytes: Uint8Array, mark: number[], from: number): boolean {
  for (let at = bytes.length - mark.length; at >= from; at -= 1) {
    if (bytes[at] === mark[0] && mark.every((byte, index) => bytes[at + index] === byte)) {
      return true;
    }
  }
  return false;
}
