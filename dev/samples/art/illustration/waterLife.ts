import type { Dice } from '../../dice';
import { darken, fade, lighten } from '../color';
import { steps } from '../geometry';
import type { Scene } from '../picture';
import { crescent, sparkle } from '../scenery';
import {
  backdrop,
  clipped,
  disc,
  downward,
  line,
  mirrored,
  outline,
  outward,
  oval,
  place,
  rosette,
  shape,
  type Svg,
} from '../svg';

const KOI =
  'M0-170C46-168 60-90 52-30C44 50 10 110-42 168C-22 100-40 50-50-30C-58-90-46-168 0-170Z';
const WHALE =
  'M-330-20C-330-120-190-140-60-110C80-80 190 10 262-90C240-120 220-150 226-190C260-180 286-160 296-136C320-160 350-166 384-160C370-120 340-96 306-82C270 80 100 150-70 140C-220 130-330 70-330-20Z';

function koi(dice: Dice, patch: string): Svg {
  const fin = fade('#fff6ea', 0.7);
  return [
    place({ x: 22, y: 26 }, shape(KOI, '#00000030')),
    mirrored(
      shape('M44-92C96-88 122-44 108-14C80-22 56-44 44-62Z', fin),
      line('M50-80L104-30M50-72L86-28', '#ffffff90', 1.5),
    ),
    shape(
      'M-34 146C-80 170-122 196-132 236C-96 228-72 212-58 196C-58 226-48 250-28 266C-14 226-22 184-34 146Z',
      fin,
    ),
    shape(KOI, '#fff8ee'),
    clipped(
      shape(KOI, patch),
      steps(7, t =>
        oval(
          dice.between(-36, 36),
          -135 + t * 250,
          dice.between(20, 40),
          dice.between(22, 38),
          patch,
        ),
      ),
      steps(4, () =>
        disc(dice.between(-40, 40), dice.between(-70, 80), dice.between(5, 13), '#23202b'),
      ),
    ),
    line('M2-60Q10 0-4 60', '#ffffffa0', 4),
    mirrored(disc(29, -138, 5, '#23202b'), line('M16-166q14-10 22-2', '#fff8ee', 2)),
  ];
}

export function pond(water: string, patches: [string, string, string]): Scene {
  const pads = [
    [90, 130],
    [250, 40],
    [730, 560],
    [60, 760],
    [690, 1_090],
    [520, 1_170],
  ] as const;
  const petal = (color: string) =>
    shape('M0 0Q-30-40 0-84Q30-40 0 0Z', color, outline('#e58aa5', 1));
  return dice => [
    backdrop(outward([lighten(water, 0.16), water, darken(water, 0.4)], { r: 0.8 })),
    steps(7, t =>
      disc(420, 560, 90 + t * t * 480, 'none', outline(fade('#ffffff', 0.2 - t * 0.13), 2.5)),
    ),
    place({ x: 510, y: 330, turn: 118, scale: 1.15, flip: true }, koi(dice, patches[0])),
    place({ x: 290, y: 720, turn: -24, scale: 1.4 }, koi(dice, patches[1])),
    place({ x: 580, y: 830, turn: 24, scale: 0.75, flip: true }, koi(dice, patches[2])),
    pads.map(([x, y]) =>
      place(
        { x, y, turn: dice.between(0, 360), scale: dice.between(0.85, 1.3) },
        disc(8, 10, 100, '#00000028'),
        shape('M0 0L18-98A100 100 0 1 1-18-98Z', dice.pick(['#5d9b62', '#7ab36b', '#3f7f5a'])),
        place({ x: 0, y: 0, turn: 20 }, rosette(9, line('M0-8V-86', '#ffffff38', 2))),
      ),
    ),
    [
      { x: 130, y: 160 },
      { x: 670, y: 1_060 },
    ].map(spot =>
      place(
        spot,
        rosette(10, petal('#f7b8ca')),
        place({ x: 0, y: 0, scale: 0.68, turn: 18 }, rosette(10, petal('#ffe6ec'))),
        disc(0, 0, 15, '#f5c33b'),
      ),
    ),
  ];
}

export const whale: Scene = dice => [
  backdrop(downward('#f9c9a4', '#f6e3c5', '#f6e3c5', '#f6e3c5')),
  crescent(640, 110, 0.8, '#ffffff'),
  place(
    { x: 330, y: 268 },
    shape('M-56-14H60L38 14H-40Z', '#c8443c'),
    shape('M0-20V-130L58-20ZM-8-20V-104L-48-20Z', '#fffdf6'),
  ),
  shape(
    `M0 280${'q25-16 50 0t50 0'.repeat(8)}V1200H0Z`,
    downward('#4cb5b8', '#1d6c93', '#123a6b', '#0b1c40'),
  ),
  steps(5, t =>
    shape(
      `M${180 + t * 380} 290h44L${t * 1_000 - 20} 1100h-130Z`,
      downward('#ffffff28', '#ffffff00'),
    ),
  ),
  place(
    { x: 385, y: 720, turn: 14 },
    shape(WHALE, downward('#16295a', '#0f1c44')),
    clipped(
      shape(WHALE, '#000000'),
      shape('M-340 0Q-200 56-90 44Q60 70 150 150H-340Z', '#d5e8ea'),
      steps(5, t =>
        line(`M-330 ${14 + t * 50}Q-160 ${78 + t * 70} 90 ${104 + t * 60}`, '#7fa6bd', 3),
      ),
      steps(26, () =>
        sparkle(
          dice.between(-270, 250),
          dice.between(-110, 10),
          dice.between(0.15, 0.55),
          '#ffe9a8',
        ),
      ),
    ),
    shape('M-90 70C-60 150 10 220 80 230C60 160 30 100-10 60Z', '#16295a'),
    line('M-182 6q14 14 30 2', '#d5e8ea', 4),
  ),
  steps(46, t =>
    place(
      {
        x: 40 + t * 720,
        y: 1_060 + Math.sin(t * 6) * 50 + dice.between(-45, 45),
        scale: dice.between(0.6, 1.1),
      },
      shape(
        'M-16 0Q-2-10 10-1L18-7V7L10 1Q-2 10-16 0Z',
        dice.pick(['#ffc15e', '#ff8f6b', '#9fe0dd']),
      ),
    ),
  ),
  steps(12, t =>
    disc(
      170 + dice.between(-26, 26),
      540 - t * 220,
      dice.between(3, 11),
      'none',
      outline('#ffffff90', 2),
    ),
  ),
];
