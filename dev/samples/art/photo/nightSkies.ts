import type { Dice } from '../../dice';
import { fade } from '../color';
import { along, beneath, polar, ridge, steps, type Curve } from '../geometry';
import type { Scene } from '../picture';
import { pine, specks } from '../scenery';
import {
  backdrop,
  blurred,
  disc,
  downward,
  glow,
  group,
  line,
  place,
  rect,
  shape,
  WIDTH,
  type Svg,
} from '../svg';
import { frayed } from '../texture';

const GROUND = '#05070f';

function treeline(dice: Dice): Svg {
  return [
    rect(0, 1_130, WIDTH, 70, GROUND),
    steps(26, t =>
      pine(dice, [t * WIDTH, 1_180], dice.between(90, 200) + (t - 0.5) ** 2 * 700, GROUND),
    ),
  ];
}

export const milkyWay: Scene = dice => {
  const band = { x: 410, y: 540, turn: 24 };
  const scatter = () => dice.between(-1, 1) * dice.between(0, 260);
  return [
    backdrop(downward('#050818', '#101a3d', '#26305c', '#b9775a')),
    frayed(
      dice,
      0.012,
      150,
      place(
        band,
        glow(0, 0, 330, 1_000, '#6f6fc9', 0.6),
        glow(0, 160, 190, 720, '#f0b9b0', 0.8),
        glow(0, 280, 120, 320, '#fff0d0'),
        glow(8, 100, 42, 760, '#140f26'),
      ),
    ),
    place(
      band,
      steps(1_500, () =>
        disc(scatter(), dice.between(-720, 620), dice.between(0.4, 1.1), '#ffffffb0'),
      ),
    ),
    specks(dice, { count: 700, radius: 1.8 }),
    shape(beneath(ridge(dice, 1_020, 90)), '#141529'),
    shape(beneath(ridge(dice, 1_110, 50)), GROUND),
  ];
};

export const starTrails: Scene = dice => [
  backdrop(downward('#060b22', '#0f2450', '#1f4f7d', '#e0a070')),
  place(
    { x: 470, y: 400 },
    disc(0, 0, 3, '#ffffff'),
    steps(620, () => {
      const [radius, start] = [900 * dice.between(0, 1) ** 0.65, dice.between(0, 360)];
      const arc = `M${polar(radius, start).join()}A${radius} ${radius} 0 0 1 ${polar(radius, start + 30).join()}`;
      const color = dice.pick(['#ffffff', '#a9cbff', '#a9cbff', '#ffd9a8']);
      return line(arc, fade(color, dice.between(0.35, 0.95) ** 2), dice.between(0.8, 2));
    }),
  ),
  treeline(dice),
];

export const aurora: Scene = dice => {
  const curtains: Curve[] = [
    [
      [-40, 520],
      [420, 700],
      [260, 260],
      [840, 330],
    ],
    [
      [-40, 860],
      [300, 640],
      [560, 940],
      [840, 640],
    ],
  ];
  return [
    backdrop(downward('#060a1f', '#0a2238', '#0f4a4f')),
    specks(dice, { count: 420, radius: 1.8 }),
    glow(400, 680, 700, 420, '#2fe0a0', 0.35),
    blurred(
      '3 9',
      group(
        { fill: downward('#a04fe000', '#a04fe040', '#2fe0a080', '#9dffc4') },
        curtains.map(curtain =>
          steps(190, t => {
            const { x, y } = along(curtain, t);
            const height = dice.between(220, 400) + Math.sin(t * 17) * 60;
            return rect(x, y - height, 12, height, 'inherit', {
              'fill-opacity': dice.between(0.2, 0.6),
            });
          }),
        ),
      ),
    ),
    shape(beneath(ridge(dice, 1_000, 90)), downward('#4f8a94', '#0a1c2b')),
    treeline(dice),
  ];
};
