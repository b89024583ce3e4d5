import sharp from 'sharp';

export function anImage({ width = 400, height = 600, color = 'teal', format = 'png' } = {}) {
  return sharp({ create: { width, height, channels: 3, background: color } })
    .toFormat(format)
    .toBuffer();
}
