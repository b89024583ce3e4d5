import type { Cut, Size } from '@meguri/domain/imagePlan';
import type { ImageEditor, ImageFile, SourceImage } from '../../frontend/src/shared/ports/files';

/** Decoding turns an image into sRGB, and a canvas carries no metadata over. */
export const canvasImageEditor: ImageEditor = {
  render: (source, cuts) =>
    withBitmap(source, async bitmap => {
      const picture = upright(bitmap, source);
      const files: ImageFile[] = [];
      for (const cut of cuts) {
        const type = 'image/webp';
        const blob = await draw(picture, cut).canvas.convertToBlob({
          type,
          quality: cut.quality / 100,
        });
        files.push({ uri: URL.createObjectURL(blob), mimeType: type });
      }
      return files;
    }),

  averageColor: file =>
    withBitmap(file, bitmap => {
      const region = { x: 0, y: 0, width: bitmap.width, height: bitmap.height };
      const pixel = draw(bitmap, { region, size: { width: 1, height: 1 }, flattenOnWhite: true });
      const channels = Array.from(pixel.getImageData(0, 0, 1, 1).data.slice(0, 3));
      return `#${channels.map(channel => channel.toString(16).padStart(2, '0')).join('')}`;
    }),
};

async function withBitmap<T>(file: ImageFile, work: (bitmap: ImageBitmap) => T | Promise<T>) {
  const bitmap = await createImageBitmap(await (await fetch(file.uri)).blob());
  try {
    return await work(bitmap);
  } finally {
    bitmap.close();
  }
}

function blankCanvas({ width, height }: Size) {
  const context = new OffscreenCanvas(width, height).getContext('2d');
  if (!context) {
    throw new Error('This browser has no 2D canvas.');
  }
  return context;
}

const QUARTER_TURNS_BY_ORIENTATION = [0, 0, 0, 2, 2, 3, 1, 1, 3];
const MIRRORED_ORIENTATIONS = [2, 4, 5, 7];

/** Chromium applies the orientation of a JPEG or a PNG as it decodes, but not that of a WebP. */
function upright(bitmap: ImageBitmap, source: SourceImage): CanvasImageSource {
  const { mimeType, orientation, width, height } = source;
  if (mimeType !== 'image/webp' || orientation === 1) {
    return bitmap;
  }
  const context = blankCanvas(source);
  context.translate(width / 2, height / 2);
  context.rotate(((QUARTER_TURNS_BY_ORIENTATION[orientation] ?? 0) * Math.PI) / 2);
  context.scale(MIRRORED_ORIENTATIONS.includes(orientation) ? -1 : 1, 1);
  context.drawImage(bitmap, -bitmap.width / 2, -bitmap.height / 2);
  return context.canvas;
}

function draw(picture: CanvasImageSource, { region, size, flattenOnWhite }: Omit<Cut, 'quality'>) {
  const context = blankCanvas(size);
  if (flattenOnWhite) {
    context.fillStyle = 'white';
    context.fillRect(0, 0, size.width, size.height);
  }
  const { x, y, width, height } = region;
  context.imageSmoothingQuality = 'high';
  context.drawImage(picture, x, y, width, height, 0, 0, size.width, size.height);
  return context;
}
