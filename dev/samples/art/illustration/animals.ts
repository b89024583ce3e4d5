import { darken, mix } from '../color';
import { along, steps, trace, type Curve } from '../geometry';
import type { Scene } from '../picture';
import { orb, specks } from '../scenery';
import {
  backdrop,
  disc,
  downward,
  glow,
  line,
  mirrored,
  outline,
  outward,
  oval,
  place,
  rect,
  rosette,
  shape,
  WIDTH,
  type Svg,
} from '../svg';
import { fern, leafyStem } from './plants';

const INK = '#2a2026';

function roundBird(breast: string, wing: string): Svg {
  return [
    shape('M20 50L96 210L122 196L60 36Z', wing),
    mirrored(line('M26 80v26m-9 2l9-6l9 6', INK, 4), oval(84, 16, 22, 54, wing)),
    oval(0, 0, 94, 90, outward(['#ffffff', '#ffffff', '#fbf8f4', '#dfdce4'], { cy: 0.4, r: 0.62 })),
    glow(0, 6, 92, 84, breast),
    mirrored(
      disc(27, -26, 7, INK),
      disc(29, -28, 2, '#ffffff'),
      glow(50, -6, 20, 14, '#ffa9a9', 0.7),
    ),
    shape('M-9-16L0-23L9-16L0-5Z', INK),
  ];
}

interface Perch {
  sky: string[];
  breast: string;
  wing: string;
  season: 'winter' | 'spring';
}

export function perchedBirds({ sky, breast, wing, season }: Perch): Scene {
  const perch: Curve = [
    [-20, 830],
    [250, 740],
    [520, 800],
    [830, 660],
  ];
  const boughs: Curve[] = [
    perch,
    [
      [830, 130],
      [600, 130],
      [420, 300],
      [130, 250],
    ],
    [
      [-20, 1_130],
      [200, 1_120],
      [320, 1_020],
      [560, 1_070],
    ],
  ];
  const ornament =
    season === 'winter'
      ? [
          rosette(5, disc(0, -17, 11, '#d6353b', outline('#9c1f2c', 1))),
          oval(0, -22, 24, 11, '#ffffff'),
        ]
      : [
          rosette(5, disc(0, -18, 15, '#fff4f4', outline('#f2a6b8', 1.5))),
          rosette(8, disc(0, -8, 2, '#d9486f')),
        ];
  return dice => [
    backdrop(downward(...sky)),
    disc(400, 600, 320, '#ffffff30'),
    boughs.map(bough => [
      line(trace(bough), '#54392f', bough === perch ? 22 : 13),
      steps(9, (t, index) => {
        const { x, y } = along(bough, t);
        const [dx, dy] = [dice.between(-50, 50), (index % 2 ? -1 : 1) * dice.between(40, 95)];
        return [
          line(`M${x} ${y}q0 ${dy / 2} ${dx} ${dy}`, '#54392f', 5),
          place({ x: x + dx, y: y + dy, scale: dice.between(0.85, 1.3) }, ornament),
        ];
      }),
    ]),
    (season === 'winter' ? [0.24, 0.5, 0.75] : [0.5]).map((t, _, all) => {
      const { x, y } = along(perch, t);
      const scale = all.length === 1 ? 1.9 : dice.between(1.05, 1.2);
      return place(
        { x, y: y - 108 * scale, scale, turn: dice.between(-10, 6) },
        roundBird(breast, wing),
      );
    }),
    specks(dice, { count: 110, radius: 7 }),
  ];
}

export const catAtWindow: Scene = dice => {
  const [wall, frame, fur] = ['#e9a15b', '#5a3026', '#17131f'];
  const pane = 'M130 900V400a270 270 0 0 1 540 0V900Z';
  return [
    backdrop(downward('#16204d', '#3a3f86', '#b56f9b', '#b56f9b')),
    specks(dice, { count: 170, radius: 2.6, bottom: 750 }),
    orb({ x: 500, y: 330, radius: 76, color: '#fff3cf' }),
    steps(11, t => {
      const [x, y] = [120 + t * 510, dice.between(700, 820)];
      return [
        rect(x, y, 54, 220, '#2c2859'),
        steps(4, () =>
          rect(x + dice.pick([10, 32]), y + dice.pick([14, 40, 66]), 10, 14, '#ffd98a'),
        ),
      ];
    }),
    shape(`M0 0H800V1200H0Z${pane}`, downward(darken(wall, 0.25), wall, darken(wall, 0.2)), {
      'fill-rule': 'evenodd',
    }),
    line(pane, frame, 24),
    line('M400 130V900M130 480H670', frame, 11),
    rect(70, 890, 660, 44, frame, { rx: 8 }),
    leafyStem(
      [
        [620, 820],
        [620, 740],
        [660, 700],
        [650, 600],
      ],
      '#5f9b63',
      6,
      0.9,
    ),
    shape('M570 800H672L656 892H586Z', '#f4e7d0'),
    place(
      { x: 320, y: 896 },
      mirrored(shape('M-1 0H84C146-40 124-170 58-240C88-262 92-300 80-332L84-404L30-366H-1Z', fur)),
      line('M40-14C150 20 30 130 96 190q36 26 60-10', fur, 32),
      line('M-56-240Q0-222 56-240', '#d6353b', 12),
    ),
  ];
};

export const fox: Scene = dice => {
  const [night, coat, cream] = ['#14342f', '#e8742c', '#fff1dc'];
  return [
    backdrop(downward('#2b5d50', night)),
    steps(9, t => {
      const x = t * WIDTH + dice.between(-30, 10);
      return [
        rect(x, 0, 34, 1_000, mix(night, '#dfe8d2', dice.between(0.15, 0.5))),
        steps(9, () => rect(x + dice.pick([0, 16]), dice.between(0, 950), 18, 5, night)),
      ];
    }),
    oval(400, 1_130, 720, 220, darken(night, 0.3)),
    glow(400, 640, 420, 480, '#ffe08a', 0.3),
    place(
      { x: 370, y: 1_000 },
      shape('M60 0C260 30 370-120 300-340C190-290 230-150 80-130Z', darken(coat, 0.1)),
      shape(
        'M300-340C250-318 232-280 216-240L256-256L266-212L296-238L320-204Q322-270 300-340Z',
        cream,
      ),
      mirrored(
        shape('M-1 0H120C180-80 120-230 76-390H-1Z', coat),
        shape('M-1-390H72C84-290 40-210-1-160Z', cream),
        shape('M14 4L18-130H62L54-22Q78-14 72 4Z', downward(coat, INK, INK)),
        shape('M30-540L132-668Q160-570 128-490Z', coat),
        shape('M66-544L124-626Q136-570 120-520Z', INK),
        shape('M-1-562C80-562 130-520 172-440C110-400 50-366-1-340Z', coat),
        shape('M172-440C100-480 30-450 12-372L-1-338C60-350 130-390 172-440Z', cream),
        line('M44-468q20 16 42-4', INK, 7),
      ),
      oval(0, -356, 19, 14, INK),
    ),
    [30, 130, 680, 780].map(x =>
      place(
        { x, y: 1_080, scale: 1.6, turn: (400 - x) / 22 },
        fern(dice, dice.pick(['#5f9b63', '#8fb86b'])),
      ),
    ),
    steps(26, () => {
      const [x, y] = [dice.between(0, WIDTH), dice.between(60, 1_100)];
      return orb({ x, y, radius: dice.between(2, 6), color: '#fff2a1' });
    }),
  ];
};
