import type { Cut } from '@meguri/domain/imagePlan';
import type { ImageEditor, ImageFile } from '../../frontend/src/shared/ports/files';

/** Decoding turns an image upright and into sRGB, and a canvas carries no metadata over. */
export const canvasImageEditor: ImageEditor = {
  render: (source, cuts) =>
    withBitmap(source, async bitmap => {
      const files: ImageFile[] = [];
      for (const cut of cuts) {
        const type = 'image/webp';
        const blob = await draw(bitmap, cut).canvas.convertToBlob({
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

function draw(bitmap: ImageBitmap, { region, size, flattenOnWhite }: Omit<Cut, 'quality'>) {
  const context = new OffscreenCanvas(size.width, size.height).getContext('2d');
  if (!context) {
    throw new Error('This browser has no 2D canvas.');
  }
  if (flattenOnWhite) {
    context.fillStyle = 'white';
    context.fillRect(0, 0, size.width, size.height);
  }
  context.imageSmoothingQuality = 'high';
  context.drawImage(
    bitmap,
    region.x,
    region.y,
    region.width,
    region.height,
    0,
    0,
    size.width,
    size.height,
  );
  return context;
}
