import type { Dice } from '../../dice';
import { darken, fade, lighten } from '../color';
import { polar, steps } from '../geometry';
import type { Scene } from '../picture';
import { sparkle } from '../scenery';
import {
  backdrop,
  clipped,
  disc,
  downward,
  glow,
  line,
  mirrored,
  outline,
  oval,
  place,
  rect,
  shape,
  type Svg,
} from '../svg';
import { camellia, daisy, leaf } from './plants';

interface Portrait {
  ground: string;
  skin: string;
  hair: string;
  clothes: string;
  accent: string;
  cut: keyof typeof CUTS;
  wears: keyof typeof ACCESSORIES;
  /** The colour of open eyes. */
  eyes?: string;
}

const INK = '#2b1c26';
const TORSO =
  'M-60 230C-130 280-250 280-280 420L-310 700H310L280 420C250 280 130 280 60 230Q0 300-60 230Z';
const BLUNT =
  'M-176 60C-210-150-110-224 0-224S210-150 176 60Q150 10 142-46L70-42L60-84L48-42H-70L-82-78L-90-42L-142-46Q-150 10-176 60Z';
const PARTED =
  'M-174 80C-214-150-110-224 0-224S214-150 174 80C150-10 90-50 44-136C10-60-90-40-136-20Q-156 20-174 80Z';

const CUTS = {
  bob: (hair: string) => ({
    back: shape(
      'M0-220C-200-220-236-20-222 130Q-206 226-90 218H90Q206 226 222 130C236-20 200-220 0-220Z',
      darken(hair, 0.25),
    ),
    front: shape(BLUNT, hair),
  }),
  long: (hair: string) => ({
    back: shape(
      'M0-220C-230-220-200 40-250 190S-230 400-300 500H300C230 400 300 340 250 190S230-220 0-220Z',
      darken(hair, 0.2),
    ),
    front: shape(PARTED, hair),
  }),
  bun: (hair: string) => ({
    back: [disc(0, -250, 92, darken(hair, 0.2)), oval(0, -20, 186, 190, darken(hair, 0.2))],
    front: [shape(PARTED, hair), mirrored(line('M166 40Q176 140 146 210', hair, 9))],
  }),
  curls: (hair: string) => ({
    back: [
      disc(0, -40, 220, hair),
      steps(15, t =>
        disc(polar(215, t * 280 - 140)[0], polar(215, t * 280 - 140)[1] - 40, 62, hair),
      ),
    ],
    front: steps(8, t => disc(...polar(168, t * 150 - 75), 54, hair)),
  }),
};

const ACCESSORIES = {
  headphones: (_: Dice, color: string): Svg => [
    line('M-198 0C-220-320 220-320 198 0', color, 24),
    mirrored(
      rect(160, -40, 66, 140, color, { rx: 32 }),
      rect(152, -30, 24, 120, darken(color, 0.4), { rx: 12 }),
    ),
  ],
  camellia: (dice: Dice, color: string): Svg => [
    shape('M-58 212L0 300L-24 350L-96 246Z', '#e9dcc8'),
    shape('M58 212L96 246L-150 700H-210L0 300Z', '#fff6e8'),
    place(
      { x: 150, y: -130 },
      [20, 150].map(turn => place({ x: 0, y: 0, turn, scale: 1.35 }, leaf('#3f7354'))),
      place({ x: 0, y: 0, scale: 0.85 }, camellia(dice, color)),
    ),
  ],
  daisies: (dice: Dice, color: string): Svg => [
    mirrored(disc(160, 130, 36, 'none', outline('#f2c14e', 7))),
    steps(6, t => {
      const [x, y] = polar(225, t * 130 - 65);
      return place({ x, y, scale: dice.between(0.6, 0.85) }, daisy(dice, color));
    }),
  ],
  beret: (_: Dice, color: string): Svg => [
    mirrored(disc(72, 32, 56, '#ffffff22', outline('#8a5a2b', 5))),
    line('M-17 24Q0 12 17 24', '#8a5a2b', 5),
    place(
      { x: -24, y: -196, turn: -12 },
      oval(0, 0, 212, 82, color),
      line('M0-78l6-28', color, 14),
    ),
    rect(20, 270, 96, 300, darken(color, 0.15), { rx: 14 }),
    rect(-130, 208, 260, 104, color, { rx: 52 }),
  ],
};

function eye(iris: string | undefined): Svg {
  if (!iris) {
    return line('M40 34Q72 62 108 30M100 38l12 10M86 46l7 12', INK, 6);
  }
  const white = shape('M36 40C40-2 100-6 112 30C108 70 48 74 36 40Z', '#ffffff');
  return [
    white,
    clipped(
      white,
      oval(72, 32, 25, 32, downward(darken(iris, 0.6), iris, lighten(iris, 0.4))),
      oval(72, 30, 11, 15, INK),
    ),
    disc(82, 18, 7, '#ffffff'),
    line('M35 34C44-2 98-6 114 28l9-6', INK, 7),
  ];
}

export function portrait({
  ground,
  skin,
  hair,
  clothes,
  accent,
  cut,
  wears,
  eyes,
}: Portrait): Scene {
  const { back, front } = CUTS[cut](hair);
  return dice => [
    backdrop(ground),
    disc(400, 520, 365, lighten(ground, 0.3)),
    steps(30, () =>
      sparkle(
        dice.between(20, 780),
        dice.between(20, 1_000),
        dice.between(0.3, 1.1),
        lighten(ground, 0.8),
      ),
    ),
    place(
      { x: 400, y: 520, scale: 1.12, turn: dice.between(-5, 5) },
      back,
      rect(-56, 130, 112, 180, downward(darken(skin, 0.3), darken(skin, 0.06), skin)),
      shape(TORSO, clothes),
      clipped(
        shape(TORSO, clothes),
        steps(8, t => line(`M-320 ${320 + t * 350}q320 50 640 0`, fade(accent, 0.3), 13)),
      ),
      mirrored(oval(154, 50, 22, 34, darken(skin, 0.06))),
      shape('M-156-40C-156-220 156-220 156-40C162 100 90 178 0 196C-90 178-162 100-156-40Z', skin),
      mirrored(
        glow(96, 96, 54, 36, '#f2657a', 0.5),
        eye(eyes),
        line('M46-20Q76-34 106-20', darken(hair, 0.2), 5),
      ),
      line('M2 82l-6 12h8', darken(skin, 0.3), 3.5),
      shape('M-26 128Q0 136 26 128Q0 162-26 128Z', '#cf4a5a'),
      front,
      cut !== 'curls' &&
        line('M-128-126Q-90-178-30-184M-4-186h16', fade(lighten(hair, 0.5), 0.5), 10),
      ACCESSORIES[wears](dice, accent),
    ),
  ];
}
