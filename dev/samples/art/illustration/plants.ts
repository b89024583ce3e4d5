import type { Dice } from '../../dice';
import { darken, fade, lighten, mix } from '../color';
import { along, polar, steps, through, trace, type Curve } from '../geometry';
import { disc, downward, line, outline, oval, place, rosette, shape, type Svg } from '../svg';

/** Each plant is drawn about the origin, pointing up, some 100 to 200 across. */
export type Plant = (dice: Dice, color: string) => Svg;

export function leaf(color: string): Svg {
  return [
    shape('M0 0C-34-26-26-72 0-104C26-72 34-26 0 0Z', color),
    shape('M0 0C34-26 26-72 0-104Z', darken(color, 0.16)),
    line(
      'M0 0V-88M0-22l-15-16M0-44l-14-16M0-32l15-16M0-54l12-14',
      fade(lighten(color, 0.5), 0.6),
      1.2,
    ),
  ];
}

export const poppy: Plant = (dice, color) => {
  const petal = (tint: string) =>
    shape(
      'M0 0C-70-26-74-92-26-96Q0-108 24-96C74-94 70-26 0 0Z',
      downward(lighten(tint, 0.14), tint, darken(tint, 0.35)),
    );
  return place(
    { x: 0, y: 0, turn: dice.between(0, 90) },
    rosette(3, petal(darken(color, 0.1))),
    place({ x: 0, y: 0, turn: 60, scale: 0.9 }, rosette(3, petal(color))),
    rosette(20, line('M0 0V-28', '#2b1b2a', 1.5), disc(0, -30, 2.8, '#2b1b2a')),
    disc(0, 0, 14, '#b5c47a'),
    rosette(7, line('M0 0V-11', '#5d6e3c', 1.6)),
  );
};

export const daisy: Plant = (_, color) => [
  rosette(15, oval(0, -42, 10, 30, color, outline(darken(color, 0.15), 1))),
  disc(0, 0, 19, '#f0b429'),
  rosette(9, disc(0, -11, 2, '#b97a14')),
];

export const camellia: Plant = (_, color) => [
  rosette(5, disc(0, -46, 46, downward(color, darken(color, 0.4)))),
  place(
    { x: 0, y: 0, turn: 36 },
    rosette(5, disc(0, -30, 33, downward(lighten(color, 0.14), darken(color, 0.2)))),
  ),
  rosette(18, line('M0 0V-22', '#fff3d1', 3), disc(0, -24, 3.6, '#f5c33b')),
  rosette(7, disc(0, -10, 3.4, '#f5c33b')),
];

export const hydrangea: Plant = (dice, color) => [
  disc(0, 0, 92, darken(color, 0.35)),
  steps(58, (t, index) => {
    const [x, y] = polar(92 * Math.sqrt(1 - t), index * 137.5);
    const tint = lighten(mix(color, '#d89be0', dice.between(0, 0.45)), 0.22 - y / 420 + t * 0.15);
    return place(
      { x, y, turn: dice.between(0, 90), scale: 0.8 + t * 0.3 },
      rosette(4, shape('M0 0Q-16-12 0-22Q16-12 0 0Z', tint, outline(darken(tint, 0.14), 0.7))),
      disc(0, 0, 2.2, '#fffbe8'),
    );
  }),
];

export const ginkgo: Plant = (_, color) => [
  line('M0 0Q-2 40 12 74', darken(color, 0.15), 4),
  shape(
    'M0 8Q-14-26-84-46Q-76-88-40-98Q-20-110-6-102L0-66L8-104Q30-108 46-94Q78-84 84-46Q14-26 0 8Z',
    downward(lighten(color, 0.18), color),
  ),
  steps(12, t =>
    line(through([[0, 0], polar(92, -52 + t * 104)]), fade(darken(color, 0.4), 0.25), 1),
  ),
];

export const fern: Plant = (dice, color) => {
  const bend = dice.between(-60, 60);
  const stem: Curve = [
    [0, 130],
    [-bend / 3, 40],
    [0, -60],
    [bend, -140],
  ];
  const pinna = shape(
    'M0 0l-7-6l4-2l-6-8l5-1l-5-9l5-1l-4-9l4-1l-2-8l3-1L0-60L3-46l3 1l-2 8l4 1l-4 9l5 1l-5 9l5 1l-6 8l4 2Z',
    color,
  );
  return [
    line(trace(stem), color, 2.2),
    steps(22, t => {
      const spot = along(stem, 0.14 + 0.86 * t ** 0.85);
      const scale = 0.12 + Math.sin((0.25 + t * 0.75) * Math.PI) * 0.85;
      return [-72, 72].map(angle => place({ ...spot, scale, turn: spot.turn + angle }, pinna));
    }),
  ];
};

export function leafyStem(stem: Curve, color: string, leaves: number, scale: number): Svg {
  return [
    line(trace(stem), color, 5),
    steps(leaves, (t, index) => {
      const spot = along(stem, 0.1 + t * 0.7);
      const turn = spot.turn + (index % 2 ? 42 : -42);
      return place({ ...spot, turn, scale: scale * (1 - t * 0.45) }, leaf(color));
    }),
  ];
}
