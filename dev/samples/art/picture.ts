import type { Region } from '@meguri/domain/imagePlan';
import { once } from 'es-toolkit';
import sharp from 'sharp';
import { createDice, type Dice } from '../dice';
import { element, HEIGHT, rect, tiled, WIDTH, type Svg } from './svg';

export type Scene = (dice: Dice) => Svg;

export interface Picture {
  scene: Scene;
  alt: string;
  /** The part of the scene that is shown: a close-up, or all of a long strip. */
  view?: Region;
  hasGrain?: boolean;
}

const SHEET: Region = { x: 0, y: 0, width: WIDTH, height: HEIGHT };
const GRAIN = { side: 200, maxAlpha: 13 };

const loadGrain = once(async () => {
  const dice = createDice('grain');
  const size = { width: GRAIN.side, height: GRAIN.side };
  const greyAndAlpha = Uint8Array.from({ length: 2 * GRAIN.side ** 2 }, (_, index) =>
    index % 2 === 0 ? dice.pick([0, 255]) : dice.between(0, GRAIN.maxAlpha),
  );
  const png = await sharp(greyAndAlpha, { raw: { ...size, channels: 2 } })
    .png()
    .toBuffer();
  const href = `data:image/png;base64,${png.toString('base64')}`;
  return tiled(size.width, size.height, element('image', { ...size, href }));
});

/** The same seed gives the same picture. */
export async function renderPicture(
  { scene, view = SHEET, hasGrain }: Omit<Picture, 'alt'>,
  seed: string,
  width = WIDTH,
): Promise<Buffer> {
  const svg = element(
    'svg',
    {
      xmlns: 'http://www.w3.org/2000/svg',
      width,
      height: Math.round((width * view.height) / view.width),
      viewBox: [view.x, view.y, view.width, view.height].join(' '),
    },
    scene(createDice(seed)),
    hasGrain && rect(view.x, view.y, view.width, view.height, await loadGrain()),
  );
  return sharp(Buffer.from(svg)).removeAlpha().png({ compressionLevel: 0 }).toBuffer();
}
