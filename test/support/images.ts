import sharp from 'sharp';

export function anImage({ width = 400, height = 600, color = 'teal', format = 'png' } = {}) {
  return sharp({ create: { width, height, channels: 3, background: color } })
    .toFormat(format)
    .toBuffer();
}

/** Red, green, blue and alpha of one pixel. */
export async function colorAt(image, left = 0, top = 0) {
  const pixel = sharp(image).extract({ left, top, width: 1, height: 1 });
  return [...(await pixel.ensureAlpha().raw().toBuffer())];
}

/** Whether two colours differ by no more than lossy encoding explains. */
export const isNear = (color, expected) =>
  expected.every((channel, index) => Math.abs(color[index] - channel) <= 6);
