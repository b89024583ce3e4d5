import type { Dice } from '../dice';
import { fade } from './color';
import { steps, through, type Point } from './geometry';
import { disc, glow, HEIGHT, line, place, shape, WIDTH, type Svg } from './svg';

interface Specks {
  count: number;
  radius: number;
  color?: string;
  bottom?: number;
}

/** Stars, snow or dust. */
export function specks(dice: Dice, { count, radius, color = '#ffffff', bottom = HEIGHT }: Specks) {
  return steps(count, () =>
    disc(
      dice.between(0, WIDTH),
      dice.between(0, bottom),
      radius * dice.between(0.55, 1) ** 2,
      fade(color, dice.between(0.35, 1)),
    ),
  );
}

export function rain(dice: Dice, color: string, count = 220): Svg {
  const drop = () => `M${dice.between(0, WIDTH)} ${dice.between(-40, HEIGHT)}l-8 42`;
  return line(steps(count, drop).join(''), color, 1.6);
}

export interface Orb {
  x: number;
  y: number;
  radius: number;
  color: string;
}

/** The sun or the full moon. */
export function orb({ x, y, radius, color }: Orb): Svg {
  return [glow(x, y, radius * 3.4, radius * 3.4, color, 0.55), disc(x, y, radius, color)];
}

export function crescent(x: number, y: number, scale: number, color: string): Svg {
  return place({ x, y, scale }, shape('M10-50A51 51 0 1 0 48 20A42 42 0 0 1 10-50Z', color));
}

export function sparkle(x: number, y: number, scale: number, color: string): Svg {
  return place({ x, y, scale }, shape('M0-20Q2-2 16 0Q2 2 0 20Q-2 2-16 0Q-2-2 0-20Z', color));
}

export function flock(dice: Dice, [x, y]: Point, color: string, count = 7): Svg {
  return steps(count, t =>
    place(
      {
        x: x + t * 220 + dice.between(-15, 15),
        y: y - t * 70 + dice.between(-40, 40),
        scale: dice.between(0.5, 1),
        turn: dice.between(-25, 10),
      },
      shape('M-22-8Q-8-12 0 0Q8-13 23-11Q9-7 0 5Q-8-6-22-8Z', color),
    ),
  );
}

export function pine(dice: Dice, [x, y]: Point, height: number, color: string): Svg {
  const tiers = Math.round(5 + height / 22);
  const side = (sign: number) =>
    steps(tiers, (t): Point[] => {
      const reach = sign * (2 + t * 19) * dice.between(0.7, 1.15);
      const level = -93 + t * 82;
      return [
        [reach, level + dice.between(0, 2.5)],
        [reach * 0.35, level],
      ];
    }).flat();
  const tree = through([
    [0, -100],
    ...side(1),
    [1.5, -10],
    [1.5, 8],
    [-1.5, 8],
    [-1.5, -10],
    ...side(-1).reverse(),
  ]);
  return place({ x, y, scale: height / 100 }, shape(tree, color));
}

export function torii(x: number, y: number, scale: number, color: string): Svg {
  return place(
    { x, y, scale },
    shape(
      'M-52 0l7-112h11l-4 112ZM52 0l-7-112h-11l4 112ZM-62-88H62v10H-62ZM-5-110h10v24h-10Z',
      color,
    ),
    shape('M-80-132Q0-116 80-132L72-112Q0-103-72-112Z', color),
  );
}
