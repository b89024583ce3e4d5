import type { Dice } from '../../dice';
import { darken, fade, lighten, mix } from '../color';
import { beneath, ridge, steps } from '../geometry';
import type { Scene } from '../picture';
import { pine } from '../scenery';
import {
  across,
  backdrop,
  blurred,
  downward,
  glow,
  line,
  place,
  rect,
  shape,
  WIDTH,
  type Svg,
} from '../svg';
import { vapour } from '../texture';

function sunbeams(dice: Dice, color: string): Svg {
  const light = downward(fade(color, 0.55), fade(color, 0));
  return blurred(
    9,
    steps(7, t => shape(`M720-80L${t * 1_100 - 500} 1150h${dice.between(30, 130)}Z`, light)),
  );
}

export function mistyPines(mist: string, trees: string, sunlight?: string): Scene {
  return dice => [
    backdrop(downward(lighten(mist, 0.4), mist, mist)),
    steps(5, t => {
      const level = 310 + t * 790;
      const color = mix(mist, trees, 0.18 + 0.82 * t ** 1.4);
      const slope = ridge(dice, level, 110);
      const stand = slope.filter(() => dice.chance(0.75 - t * 0.55));
      return [
        t === 1 && rect(0, 800, WIDTH, 400, downward(fade(trees, 0), fade(trees, 0.8), trees)),
        shape(beneath(slope), color),
        stand.map(([x, y]) =>
          pine(
            dice,
            [x, y + dice.between(10, 70)],
            dice.between(0.6, 1.1) * (95 + t * t * 300),
            color,
          ),
        ),
        t < 1 && rect(0, level - 90, WIDTH, 1_000, downward(fade(mist, 0), mist, mist, mist)),
      ];
    }),
    vapour(dice, {
      color: lighten(mist, 0.4),
      frequency: [0.003, 0.007],
      contrast: 2.4,
      threshold: 0.44,
      top: 60,
      bottom: 1_150,
    }),
    sunlight && sunbeams(dice, sunlight),
  ];
}

function bambooStand(dice: Dice, count: number, width: number, color: string): Svg {
  const cane = across(darken(color, 0.45), color, lighten(color, 0.3), darken(color, 0.1));
  return steps(count, t => {
    const joint = width * dice.between(3.4, 4.6);
    return place(
      {
        x: t * WIDTH + dice.between(-50, 30),
        y: dice.between(-160, -20),
        turn: (t - 0.5) * -5 + dice.between(-2, 2),
      },
      rect(0, 0, width, 1_400, cane),
      steps(Math.ceil(1_400 / joint), (_, index) => [
        line(`M0 ${index * joint}q${width / 2} 5 ${width} 0`, darken(color, 0.45), width / 12),
        line(
          `M0 ${index * joint + width / 12}q${width / 2} 5 ${width} 0`,
          lighten(color, 0.5),
          width / 20,
        ),
      ]),
    );
  });
}

export const bamboo: Scene = dice => [
  backdrop(downward('#eef7c9', '#9cc77a', '#1f4a30')),
  blurred(
    5,
    bambooStand(dice, 22, 14, '#a3c98a'),
    steps(260, () =>
      place(
        {
          x: dice.between(0, WIDTH),
          y: dice.between(0, 1) ** 2 * 800,
          turn: dice.between(-60, 60),
        },
        shape('M0 0Q12 30 0 76Q-12 30 0 0Z', dice.pick(['#7fb24a', '#c9e27a', '#4f8a3f'])),
      ),
    ),
    bambooStand(dice, 9, 28, '#6aa35f'),
  ),
  bambooStand(dice, 4, 62, '#3a7d48'),
  backdrop(downward('#0a201400', '#0a201400', '#0a2014c0')),
  glow(700, 40, 520, 520, '#fffbd9', 0.9),
  sunbeams(dice, '#fffbd9'),
];
