import type { Dice } from '../../dice';
import { fade, mix } from '../color';
import { along, steps, type Curve } from '../geometry';
import { letterDown } from '../lettering';
import type { Scene } from '../picture';
import { flock, type Orb } from '../scenery';
import {
  backdrop,
  clipped,
  disc,
  downward,
  group,
  line,
  outline,
  place,
  rect,
  SERIF,
  shape,
  WIDTH,
  type Svg,
} from '../svg';

interface Print {
  subject: 'wave' | 'fuji' | 'sails' | 'surf';
  sky: string[];
  sea: string;
  sun: Orb;
  inscription: string;
}

const PAPER = '#f7eed8';
const WAVE =
  'M-460 330C-320 220-260-200 20-260C160-290 290-200 270-80C230-160 130-160 90-80C30 50 160 280 460 330V600H-460Z';
const CRESTS: Curve[] = [
  [
    [-235, -20],
    [-180, -140],
    [-110, -232],
    [20, -258],
  ],
  [
    [20, -258],
    [160, -288],
    [285, -200],
    [266, -90],
  ],
];

function wave(dice: Dice, sea: string): Svg {
  const stripes = steps(11, (t, index) =>
    line(
      `M${-420 + t * 760} 480C${-260 + t * 330} ${200 + t * 60} ${-230 + t * 225} ${-170 + t * 170} ${20 + t * 50} ${-235 + t * 140}S${260 - t * 30} ${-220 + t * 40} 270-80`,
      mix(sea, PAPER, index % 2 ? 0.22 : 0.5),
      index % 2 ? 15 : 5,
    ),
  );
  const foam = CRESTS.flatMap((crest, part) =>
    steps(13, t => ({
      ...along(crest, t),
      scale: (part ? 1.15 : 0.35 + t * 0.8) * dice.between(0.85, 1.15),
    })),
  );
  const claw = shape(
    'M-12 16C-22-14 4-40 34-30C20-28 14-20 18-14C30-22 46-14 50 2C40-6 30-4 28 4C40 4 46 16 42 30C34 14 14 30-12 16Z',
    PAPER,
    outline(sea, 2),
  );
  return [
    shape(WAVE, sea, outline(PAPER, 5)),
    clipped(shape(WAVE, sea), stripes),
    foam
      .toReversed()
      .map(spot => place(spot, place({ x: 26, y: -8, scale: 0.85, turn: 15 }, claw), claw)),
    foam.map(spot => place(spot, disc(-4, 4, 19, PAPER))),
    steps(34, () =>
      disc(dice.between(150, 380), dice.between(-200, 90), dice.between(2, 7), PAPER),
    ),
  ];
}

/** The seigaiha pattern: rows of nested arcs, larger as they come nearer. */
function calmSea(dice: Dice, sea: string, horizon: number): Svg {
  return steps(15, (t, row) => {
    const radius = 38 + t * 56;
    const y = horizon + radius + (1_170 - horizon) * t ** 1.35;
    return steps(Math.ceil(WIDTH / radius / 2) + 2, (_, column) => {
      const color = mix(sea, PAPER, dice.pick([0, 0, 0.15, 0.4]));
      const x = (2 * column - (row % 2)) * radius;
      const arcs = [1, 0.76, 0.52, 0.28].map(share => disc(x, y, radius * share, color));
      return group(outline(PAPER, 2 + t * 2.5), arcs);
    });
  });
}

function fuji(color: string): Svg {
  const cone = shape(
    'M-560 400Q-170 260-52 0L-20 8L8-2L50 4Q170 260 560 400Z',
    downward(color, color, '#27403f'),
  );
  const snow =
    'M-200-20V150L-112 128L-70 84L-72 158L-30 92L-8 170L18 96L58 160L62 88L120 140H200V-20Z';
  return [cone, clipped(cone, shape(snow, PAPER))];
}

function sailboat(): Svg {
  return [
    line('M0 0V-230', '#33241c', 5),
    shape('M-70-215H70Q98-120 72-36Q0-56-68-36Q-44-120-70-215Z', PAPER, outline('#33241c', 3)),
    [-42, -14, 14, 42].map(x => line(`M${x}-215q26 95 2 170`, '#33241c', 1.5)),
    shape('M-130-28Q0 4 150-46L104 30H-104Z', '#8a5632', outline('#33241c', 3)),
  ];
}

const SUBJECTS: Record<Print['subject'], (dice: Dice, sea: string) => Svg> = {
  wave: (dice, sea) => [
    place({ x: 640, y: 800, scale: 0.36 }, fuji(sea)),
    rect(0, 930, WIDTH, 270, mix(sea, PAPER, 0.3)),
    place({ x: 220, y: 690, scale: 1.35 }, wave(dice, sea)),
    place({ x: 560, y: 1_130, scale: 0.62 }, wave(dice, sea)),
    place({ x: 130, y: 1_170, scale: 0.55 }, wave(dice, sea)),
  ],
  surf: (dice, sea) =>
    steps(4, (t, row) =>
      steps(4, (_, column) => {
        const scale = 0.36 + t * 0.36;
        const x = (column * 660 + (row % 2) * 300) * scale;
        return place({ x, y: 690 + t * 470, scale, flip: true }, wave(dice, sea));
      }),
    ),
  fuji: (dice, sea) => [
    place({ x: 440, y: 400, scale: 1.25 }, fuji('#b8432c')),
    calmSea(dice, sea, 850),
  ],
  sails: (dice, sea) => [
    flock(dice, [380, 260], sea),
    calmSea(dice, sea, 640),
    place({ x: 620, y: 690, scale: 0.6 }, sailboat()),
    place({ x: 290, y: 900, scale: 1.3, turn: -4 }, sailboat()),
  ],
};

export function woodblock({ subject, sky, sea, sun, inscription }: Print): Scene {
  return dice => [
    backdrop(downward(...sky)),
    disc(sun.x, sun.y, sun.radius, sun.color),
    steps(4, (t, index) => {
      const [x, y] = [(index % 2) * 480 + dice.between(-120, 40), 230 + t * 380];
      const mist = [
        rect(x, y, 380, 34, PAPER, { rx: 17 }),
        rect(x + 110, y + 30, 340, 30, PAPER, { rx: 15 }),
      ];
      return group({ opacity: 0.45 }, mist);
    }),
    SUBJECTS[subject](dice, sea),
    rect(62, 62, 68, inscription.length * 42 + 30, PAPER, outline(fade(sea, 0.9), 3)),
    letterDown(96, 76, 42, inscription, { 'font-family': SERIF, fill: '#2a211c' }),
    backdrop('none', { stroke: PAPER, 'stroke-width': 44 }),
  ];
}
