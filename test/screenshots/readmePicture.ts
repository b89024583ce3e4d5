import { mkdir } from 'node:fs/promises';
import sharp from 'sharp';
import { PHONE, shotFile } from './camera';

const FOLDER = 'docs/screenshots';
const SHOTS = [
  'browsing-feed',
  'browsing-picture',
  'browsing-manga-reader',
  'browsing-text-reader',
  'posting-form',
];
const GAP = 28;
const BEZEL = 8;
const CORNER = 20;
const FRAME = { width: PHONE.width + 2 * BEZEL, height: PHONE.height + 2 * BEZEL };

function rounded({ width, height }, corner) {
  const size = `width="${width}" height="${height}"`;
  return Buffer.from(`<svg ${size}><rect ${size} rx="${corner}" fill="#3E4C6D"/></svg>`);
}

async function framed(file) {
  const screen = await sharp(file)
    .composite([{ input: rounded(PHONE, CORNER), blend: 'dest-in' }])
    .toBuffer();
  return sharp(rounded(FRAME, CORNER + BEZEL))
    .composite([{ input: screen }])
    .toBuffer();
}

/** Phone screens side by side, on a clear ground that suits a light page and a dark one. */
export async function writeReadmePicture(locale) {
  const phones = await Promise.all(SHOTS.map(name => framed(shotFile(locale, PHONE, name))));
  const step = FRAME.width + GAP;
  const size = { width: phones.length * step - GAP, height: FRAME.height };
  await mkdir(FOLDER, { recursive: true });
  await sharp({ create: { ...size, channels: 4, background: 'transparent' } })
    .composite(phones.map((input, index) => ({ input, left: index * step, top: 0 })))
    .webp({ quality: 88, smartSubsample: true })
    .toFile(`${FOLDER}/${locale}.webp`);
}
