import { cycle } from '../../dice';
import { darken, lighten } from '../color';
import { polar, steps, through, type Point } from '../geometry';
import type { Scene } from '../picture';
import { disc, line, outward, place, rosette, type Svg } from '../svg';
import { footShadow, tableTop, type Setting } from './table';

interface Ball {
  base: string;
  threads: string[];
  petals: number;
}

const RADIUS = 100;
const GOLD = '#e6c36a';
const SPOTS = {
  alone: [{ x: 400, y: 660, scale: 2.9 }],
  together: [
    { x: 400, y: 630, scale: 2.1 },
    { x: 190, y: 870, scale: 1.4 },
    { x: 590, y: 910, scale: 1.55 },
  ],
};

/** A straight thread on a flat chart of the ball, as it looks once wrapped round it. */
function wrap([fromX, fromY]: Point, [toX, toY]: Point): string {
  return through(
    steps(9, (t): Point => {
      const [x, y] = [fromX + (toX - fromX) * t, fromY + (toY - fromY) * t];
      const stretch = (2 * RADIUS) / (1 + x * x + y * y);
      return [x * stretch, y * stretch];
    }),
  );
}

/** The chrysanthemum stitch: two sets of zigzags, each round a little wider than the last. */
function ball({ base, threads, petals }: Ball): Svg {
  const half = 180 / petals;
  return [
    disc(0, 0, RADIUS, base),
    rosette(45, line(wrap(polar(1, 0), polar(0.9, 110)), lighten(base, 0.14), 0.4)),
    rosette(petals * 2, line(`M0 0V${-RADIUS}`, GOLD, 0.7)),
    steps(20, (t, round) => {
      const color = darken(cycle(threads, Math.floor(round / 4)), (round % 2) * 0.14);
      return [0, half].map(turn => {
        const tip = polar(0.24 + t * 0.62, turn);
        const petal = [-half, half].map(side => wrap(polar(0.04 + t * 0.34, turn + side), tip));
        return rosette(petals, line(petal.join(''), color, 1.25));
      });
    }),
    disc(0, 0, 5, GOLD),
    disc(
      0,
      0,
      RADIUS + 0.5,
      outward(['#ffffff38', '#ffffff00', '#00000030', '#000000b0'], { cx: 0.36, cy: 0.3, r: 0.8 }),
    ),
  ];
}

export function temari(setting: Setting, ...balls: Ball[]): Scene {
  const spots = balls.length === 1 ? SPOTS.alone : SPOTS.together;
  return dice => [
    tableTop(dice, setting),
    spots.map((spot, index) => [
      footShadow(spot.x, spot.y + (RADIUS - 3) * spot.scale, 80 * spot.scale),
      place(spot, ball(cycle(balls, index))),
    ]),
  ];
}
