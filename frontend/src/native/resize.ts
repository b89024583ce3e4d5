import ImageResizer from '@bam.tech/react-native-image-resizer';
import type { Size } from '@meguri/domain/imagePlan';
import type { ImageFile } from '../shared/ports/files';

export type SizedImage = ImageFile & Size;

interface Target extends Size {
  mimeType: ImageFile['mimeType'];
  /** From 0 to 100. */
  quality: number;
  mode?: 'stretch' | 'contain';
}

const FORMATS = { 'image/jpeg': 'JPEG', 'image/png': 'PNG', 'image/webp': 'WEBP' } as const;
const NO_ROTATION = 0;
const INTO_THE_CACHE = null;
const KEEPS_METADATA = false;

/** Makes a temporary file: upright, in sRGB, without metadata, and on white if it is a JPEG. */
export async function resize(uri: string, target: Target): Promise<SizedImage> {
  const { mimeType, quality, mode = 'stretch' } = target;
  const made = await ImageResizer.createResizedImage(
    uri,
    target.width,
    target.height,
    FORMATS[mimeType],
    quality,
    NO_ROTATION,
    INTO_THE_CACHE,
    KEEPS_METADATA,
    { mode },
  );
  return { uri: made.uri, width: made.width, height: made.height, mimeType };
}

/** The box is square because iOS fits a photo into it before turning it, and would lose detail. */
export function toUprightJpeg(uri: string, longSide: number, quality: number): Promise<SizedImage> {
  const box = { width: longSide, height: longSide };
  return resize(uri, { ...box, mimeType: 'image/jpeg', quality, mode: 'contain' });
}
