import type { Dice } from '../../dice';
import { darken, fade, lighten, mix } from '../color';
import { beneath, ridge, steps, through, type Point } from '../geometry';
import type { Scene } from '../picture';
import { flock, orb, type Orb } from '../scenery';
import {
  across,
  backdrop,
  disc,
  downward,
  glow,
  HEIGHT,
  line,
  outline,
  oval,
  place,
  rect,
  rosette,
  shape,
  WIDTH,
  type Svg,
} from '../svg';
import { frayed, noise, vapour } from '../texture';

interface Seascape {
  sky: string[];
  cloud: string;
  water: [far: string, near: string];
  horizon: number;
  sun: Orb;
  landmark: 'islands' | 'jetty' | 'lighthouse';
}

function jetty(dice: Dice, horizon: number, wood: string): Svg {
  const nearness = (t: number) => 1 / (8 - 7 * t);
  const edge = (t: number, side: number): Point => [
    400 + side * 290 * nearness(t),
    horizon + nearness(t) * (HEIGHT - horizon),
  ];
  const planks = 150;
  return [
    steps(planks, t => {
      const next = t + 1 / (planks - 1);
      const plank = through([edge(t, -1), edge(t, 1), edge(next, 1), edge(next, -1)]);
      const weathered = lighten(wood, 0.4 * (1 - nearness(t)) + dice.between(0, 0.12));
      return shape(plank, weathered, outline(darken(wood, 0.5), 3 * nearness(t) ** 2));
    }),
    steps(9, t =>
      [-1, 1].map(side => {
        const [x, y] = edge(t * 0.97, side);
        const post = rect(-17, -170, 34, 230, across(darken(wood, 0.6), wood), { rx: 6 });
        return place({ x, y, scale: nearness(t * 0.97) }, post);
      }),
    ),
  ];
}

function lighthouse(rock: string): Svg {
  return [
    shape('M0-236L-640-330V-170Z', across('#fff6d000', '#fff6d070')),
    shape('M-24-40L-15-215h-9v-7h11v-26L0-266l13 18v26h11v7h-9L24-40h22v-26l26-14l26 14v30Z', rock),
    orb({ x: 0, y: -236, radius: 10, color: '#fff6d0' }),
    shape('M-190 46l40-24l30 2l26-32l34-10l20-26l150-4l50 16l90-6V60Z', rock),
  ];
}

export function seascape({ sky, cloud, water, horizon, sun, landmark }: Seascape): Scene {
  const [far, near] = water;
  const depth = HEIGHT - horizon;
  return dice => [
    rect(0, 0, WIDTH, horizon, downward(...sky)),
    glow(sun.x, sun.y, 520, 300, sun.color, 0.5),
    vapour(dice, {
      color: cloud,
      frequency: [0.0025, 0.014],
      octaves: 5,
      top: -120,
      bottom: horizon,
    }),
    orb(sun),
    landmark === 'islands' && [
      [0.35, 0.7].map(share =>
        shape(beneath(ridge(dice, horizon + 4, 52), horizon + 60), mix(far, near, share)),
      ),
      flock(dice, [110, horizon - 260], darken(near, 0.2), 5),
    ],
    rect(0, horizon, WIDTH, depth, downward(far, mix(far, near, 0.7), near)),
    glow(sun.x, horizon + depth * 0.3, 170, depth * 0.8, sun.color, 0.5),
    landmark === 'jetty'
      ? jetty(dice, horizon, '#5f4f52')
      : [
          noise(dice, {
            color: fade(darken(near, 0.4), 0.7),
            frequency: [0.012, 0.13],
            octaves: 3,
            threshold: 0.44,
            top: horizon,
          }),
          steps(900, t => {
            const spread = dice.between(-1, 1) * dice.between(0, 1) * (70 + t * 230);
            const size = dice.between(0.3, 1) * (1 + t * t * 3);
            return oval(
              sun.x + spread,
              horizon + 2 + t * t * depth,
              size * 7,
              size * 0.6,
              fade(sun.color, dice.between(0.2, 1 - t * 0.4)),
            );
          }),
        ],
    landmark === 'lighthouse' && place({ x: 600, y: horizon }, lighthouse(darken(near, 0.6))),
  ];
}

export const shoreFromAbove: Scene = dice => {
  const tideline = (y: number) =>
    `M-100 ${y + 90}C150 ${y + 130} 260 ${y - 30} 470 ${y}S760 ${y - 90} 900 ${y - 130}`;
  const parasol = (color: string) => [
    oval(20, 16, 30, 26, '#00000030'),
    rect(-58, 10, 22, 48, lighten(color, 0.4)),
    disc(0, 0, 28, '#fffaf0'),
    rosette(4, shape('M0 0V-28A28 28 0 0 1 20-20Z', color)),
  ];
  return [
    backdrop('#efdcbc'),
    shape(`${tideline(850)}V-100H-100Z`, '#d6bd9a'),
    shape(
      `${tideline(765)}V-100H-100Z`,
      downward('#053f5c', '#08738a', '#19a9ad', '#7fd8c8', '#cfd9b8'),
    ),
    frayed(
      dice,
      0.018,
      80,
      line(tideline(735), '#ffffff50', 80),
      line(tideline(770), '#ffffff', 26),
      [700, 665, 620, 440, 410].map(y => line(tideline(y), '#ffffff80', 3)),
      line(tideline(470), '#ffffff40', 46),
      line(tideline(490), '#fffffff0', 13),
    ),
    noise(dice, { color: '#ffffff40', frequency: [0.04, 0.07], octaves: 2, threshold: 0.55 }),
    place({ x: 560, y: 990, turn: 20 }, parasol('#e4572e')),
    place({ x: 330, y: 1_090, turn: -10 }, parasol('#1f7fa8')),
  ];
};

export const dunes: Scene = dice => [
  backdrop(downward('#1d5d9b', '#a9c8d9', '#f3d9b8', '#f3d9b8')),
  disc(610, 170, 20, '#ffffffb0'),
  [
    [560, 400],
    [190, 470],
    [520, 640],
  ].map(([x = 0, y = 0], index) =>
    place(
      { x, y, scale: 0.7 + index * 0.3 },
      shape(
        'M-900 260C-400 240-220 40 0 0C200 50 380 220 900 260V900H-900Z',
        downward('#f5ad62', '#d9772f', '#b85a22'),
      ),
      shape(
        'M0 0C120 90-150 170-40 290S260 480 160 900H900V260C380 220 200 50 0 0Z',
        downward('#5a2a24', '#8f4526', '#5a2a24'),
      ),
    ),
  ),
  vapour(dice, {
    color: '#5a2a2450',
    frequency: [0.012, 0.16],
    octaves: 2,
    top: 760,
    bottom: 1_400,
  }),
];
