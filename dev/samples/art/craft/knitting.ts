import { cycle, type Dice } from '../../dice';
import { darken, lighten } from '../color';
import { polar, steps, through } from '../geometry';
import type { Scene } from '../picture';
import { blurred, clipped, disc, line, outward, place, rect, shape, tiled, type Svg } from '../svg';
import { cloth } from './table';

/** The main colour, then those that a chart calls 1 and 2. */
type Yarns = [string, string, string];

interface Knit {
  garment: keyof typeof GARMENTS;
  chart: keyof typeof CHARTS;
  yarns: Yarns;
  ground: string;
}

const STITCH = { width: 14, height: 12 };

/** One repeat of each pattern, row by row. */
const CHARTS = {
  stars:
    '0001010000 0011011000 0101110100 0110101100 0001110001 0110101100 0101110100 0011011000 0001010000 0000000000 2020202020 0202020202 0000000000',
  firs: '00010000 00111000 00010000 00111000 01111100 00111000 01111100 11111110 00010000 00000000 20002000 02020202 00200020 00000000',
  diamonds:
    '00010000 00101000 01020100 10222010 01020100 00101000 00010000 00000000 22222222 12121212 22222222 00000000 01000100 00000000',
};

function stitches(chart: string, yarns: Yarns) {
  const rows = chart.split(' ').map(row => Array.from(row, digit => cycle(yarns, Number(digit))));
  const { width, height } = STITCH;
  const eachStitch = (draw: (yarn: string) => Svg) =>
    // The last row comes first as well, since its loops hang into the next repeat.
    [...rows.slice(-1), ...rows].map((row, down) =>
      row.map((yarn, right) => place({ x: right * width, y: (down - 1) * height }, draw(yarn))),
    );
  return tiled(
    cycle(rows, 0).length * width,
    rows.length * height,
    eachStitch(yarn => rect(0, 0, width, height, darken(yarn, 0.35))),
    eachStitch(yarn => [
      shape('M1 0Q8 4 7 17Q-1 11 1 0Z', lighten(yarn, 0.08)),
      shape('M13 0Q6 4 7 17Q15 11 13 0Z', darken(yarn, 0.06)),
    ]),
  );
}

function pompom(dice: Dice, yarn: string): Svg {
  return [
    disc(8, 14, 104, '#00000030'),
    disc(0, 0, 96, darken(yarn, 0.25)),
    steps(700, t => {
      const [reach, turn] = [108 * Math.sqrt(1 - t), dice.between(0, 360)];
      const tip = polar(reach, turn);
      return line(
        through([polar(reach * 0.8, turn + dice.between(-6, 6)), tip]),
        darken(yarn, dice.between(0.06, 0.2) + (tip[0] + tip[1]) / 900),
        4,
      );
    }),
  ];
}

const GARMENTS = {
  hat: {
    body: 'M-250 150C-270-130-170-290 0-290S270-130 250 150Z',
    ribbing: 'M-262 130Q0 104 262 130Q276 210 260 290Q0 316-260 290Q-276 210-262 130Z',
    spots: [{ x: 400, y: 690, turn: -6, scale: 1.12 }],
  },
  mittens: {
    body: 'M-104 170C-140 40-140-100-120-190C-90-330 80-330 108-190L118-50C150-130 226-110 200-30C180 50 130 100 104 170Z',
    ribbing: 'M-106 160Q0 150 106 160L110 310Q0 326-110 310Z',
    spots: [
      { x: 260, y: 470, turn: -10, flip: true },
      { x: 540, y: 740, turn: 9 },
    ],
  },
  jumper: {
    body: 'M-84-330Q0-260 84-330L220-284C300-230 340 20 362 210L268 228L212-70L216 300H-216L-212-70L-268 228L-362 210C-340 20-300-230-220-284Z',
    ribbing:
      'M-214 296H214L206 372H-206ZM-360 206L-270 224L-284 296L-360 284ZM360 206L270 224L284 296L360 284ZM-78-356Q0-296 78-356L108-322Q0-216-108-322Z',
    spots: [{ x: 400, y: 600, turn: 3 }],
  },
};

export function knit({ garment, chart, yarns, ground }: Knit): Scene {
  const { body, ribbing, spots } = GARMENTS[garment];
  const [main, contrast] = yarns;
  const plumpness = outward(['#ffffff14', '#ffffff00', '#00000008', '#00000060'], { r: 0.68 });
  return dice => [
    cloth(ground),
    blurred(
      12,
      spots.map(spot =>
        place(
          { ...spot, x: spot.x + 12, y: spot.y + 18 },
          [body, ribbing].map(part => shape(part, '#00000070')),
        ),
      ),
    ),
    spots.map(spot =>
      place(
        spot,
        shape(body, stitches(CHARTS[chart], yarns)),
        shape(body, plumpness),
        clipped(shape(body, main), line(ribbing, '#00000030', 14)),
        shape(ribbing, stitches('01', [main, darken(main, 0.3), main])),
        shape(ribbing, plumpness),
        garment === 'hat' && place({ x: 0, y: -350 }, pompom(dice, contrast)),
      ),
    ),
  ];
}
