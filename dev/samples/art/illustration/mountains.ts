import type { Dice } from '../../dice';
import { fade, mix } from '../color';
import { beneath, ridge, steps } from '../geometry';
import type { Scene } from '../picture';
import { flock, orb, pine, specks, torii, type Orb } from '../scenery';
import {
  backdrop,
  clipped,
  downward,
  glow,
  group,
  line,
  oval,
  place,
  rect,
  shape,
  WIDTH,
  type Svg,
} from '../svg';

interface Mountains {
  sky: string[];
  haze: string;
  land: string;
  sun: Orb;
  foreground: 'lake' | 'forest' | 'camp' | 'balloons';
}

const SHORE = 820;

function lake(dice: Dice, { sky, sun }: Mountains): Svg {
  const gate = torii(300, 1_000, 1.7, '#d63c2a');
  return [
    rect(0, SHORE, WIDTH, 380, downward(...sky.toReversed())),
    glow(sun.x, SHORE + 130, 110, 150, sun.color, 0.7),
    group({ transform: 'translate(0 1700) scale(1 -0.7)', opacity: 0.3 }, gate),
    steps(70, t => {
      const ripple = `M${dice.between(-40, WIDTH)} ${SHORE + 6 + t * t * 370}h${dice.between(30, 140)}`;
      return line(ripple, fade('#ffffff', dice.between(0.1, 0.45)), 1.5 + t * 2);
    }),
    gate,
  ];
}

function forest(dice: Dice, { land }: Mountains): Svg {
  return steps(13, t =>
    pine(dice, [t * WIDTH, 1_210], 130 + (t - 0.55) ** 2 * 1_300 + dice.between(0, 90), land),
  );
}

function camp(dice: Dice, { land }: Mountains): Svg {
  return [
    shape('M0 1090Q400 1010 800 1100V1200H0Z', land),
    [40, 130, 690, 770].map(x => pine(dice, [x, 1_110], dice.between(300, 460), land)),
    glow(400, 1_040, 260, 150, '#ffb24d', 0.6),
    shape('M380 950L480 965L560 1072L450 1084Z', '#e8862e'),
    shape('M380 950L450 1084L290 1076Z', '#ffc35c'),
    shape('M378 985L402 1082L342 1079Z', '#fff4cf'),
  ];
}

function balloons(dice: Dice): Svg {
  const envelope = 'M-14 78C-30 50-68 26-68-18A68 66 0 0 1 68-18C68 26 30 50 14 78Z';
  const spots = [
    { x: 620, y: 560, scale: 0.45 },
    { x: 130, y: 640, scale: 0.6 },
    { x: 610, y: 220, scale: 0.85 },
    { x: 330, y: 380, scale: 2 },
  ];
  return spots.map(spot => {
    const color = dice.pick(['#e4572e', '#d9435f', '#f2a541']);
    const stripes = [70, 52, 32, 11].map((reach, index) =>
      oval(0, -4, reach, 86, index % 2 ? '#fff6e3' : color),
    );
    return place(
      spot,
      line('M-13 78L-8 98M13 78L8 98', '#4a3428', 1.2),
      rect(-10, 96, 20, 15, '#6b4631', { rx: 3 }),
      clipped(shape(envelope, color), stripes, glow(66, 30, 70, 120, '#4a1d3a', 0.45)),
    );
  });
}

const FOREGROUNDS = { lake, forest, camp, balloons };

export function mountains(options: Mountains): Scene {
  const { sky, haze, land, sun, foreground } = options;
  const depth = foreground === 'lake' ? 230 : 470;
  return dice => [
    backdrop(haze),
    rect(0, 0, WIDTH, 760, downward(...sky)),
    foreground === 'camp' && specks(dice, { count: 260, radius: 2.4, bottom: 600 }),
    orb(sun),
    foreground === 'forest' && flock(dice, [130, 300], land),
    steps(5, (t, index) => {
      const level = 560 + t * depth;
      const color = mix(haze, land, 0.22 + t * 0.62);
      const crest = ridge(dice, level, 125 - t * 85);
      const wooded = index < 3 ? [] : crest.filter(() => dice.chance(0.5));
      return [
        shape(beneath(crest, level + 260), downward(color, mix(color, haze, 0.75))),
        wooded.map(([x, y]) => pine(dice, [x, y + 8], dice.between(30, 62) * t, color)),
      ];
    }),
    FOREGROUNDS[foreground](dice, options),
  ];
}
