import { cycle } from '../../dice';
import { mix } from '../color';
import { polar, steps, type Curve } from '../geometry';
import { letter } from '../lettering';
import type { Scene } from '../picture';
import { specks } from '../scenery';
import { backdrop, outline, place, rect, SERIF, WIDTH } from '../svg';
import { fern, leaf, leafyStem, type Plant } from './plants';

interface Planting {
  ground: string;
  plant: Plant;
  colors: string[];
  green?: string;
}

const GREEN = '#4f7d56';

/** Flowers on long stems, seen from the side. */
export function meadow({ ground, plant, colors, green = GREEN }: Planting): Scene {
  return dice => {
    const stemTo = (x: number, y: number): Curve => [
      [x + dice.between(-90, 90), 1_240],
      [x + dice.between(-90, 90), 1_000],
      [x + dice.between(-80, 80), y + 200],
      [x, y],
    ];
    const heads = steps(9, (t, index) => ({
      x: 120 + ((index * 0.618 + 0.5) % 1) * 570,
      y: 210 + t * 740,
      scale: dice.between(0.95, 1.4),
    }));
    return [
      backdrop(ground),
      steps(9, t =>
        place(
          { x: t * WIDTH, y: dice.between(820, 1_050), scale: 3.2 },
          fern(dice, mix(ground, green, 0.25)),
        ),
      ),
      heads.map(({ x, y }) =>
        leafyStem(stemTo(x, y), mix(green, ground, dice.between(0, 0.25)), 5, 1.2),
      ),
      heads.map((head, index) => place(head, plant(dice, cycle(colors, index)))),
    ];
  };
}

/** A few large heads among their leaves, seen from above. */
export function shrub({ ground, plant, colors, green = GREEN }: Planting): Scene {
  const heads = [
    { x: 590, y: 230, scale: 1.3 },
    { x: 230, y: 500, scale: 1.65 },
    { x: 570, y: 830, scale: 1.85 },
    { x: 140, y: 1_080, scale: 1.25 },
  ];
  return dice => [
    backdrop(ground),
    specks(dice, { count: 160, radius: 5 }),
    heads.map(head =>
      place(
        head,
        steps(7, t => {
          const turn = t * 308 + dice.between(-18, 18);
          const [x, y] = polar(48, turn);
          return place(
            { x, y, turn, scale: dice.between(1, 1.35) },
            leaf(mix(green, ground, dice.between(0, 0.35))),
          );
        }),
      ),
    ),
    heads.map((head, index) => place(head, plant(dice, cycle(colors, index)))),
  ];
}

/** A tossed repeat, as on cloth. */
export function tossed({ ground, plant, colors }: Planting): Scene {
  return dice => [
    backdrop(ground),
    specks(dice, { count: 200, radius: 4, color: cycle(colors, 0) }),
    steps(7, (down, row) =>
      steps(4, (_, column) =>
        place(
          {
            x: column * 250 + (row % 2) * 125,
            y: 30 + down * 1_150,
            turn: dice.between(0, 360),
            scale: dice.between(0.85, 1.25),
          },
          plant(dice, dice.pick(colors)),
        ),
      ),
    ),
  ];
}

export function fernPlate(label: string): Scene {
  const ink = '#3d4a34';
  return dice => [
    backdrop('#f1e9d2'),
    rect(40, 40, 720, 1_120, 'none', outline(ink, 2)),
    place({ x: 265, y: 700, scale: 2.5, turn: -22 }, fern(dice, '#9aae6b')),
    place({ x: 545, y: 715, scale: 2.4, turn: 25 }, fern(dice, '#b8863f')),
    place({ x: 400, y: 570, scale: 3.4 }, fern(dice, '#2f5d43')),
    letter(400, 1_100, 34, label, { 'font-family': SERIF, 'font-weight': 400, fill: ink }),
  ];
}
