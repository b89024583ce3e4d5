import type { Dice } from '../../dice';
import { darken, fade, lighten, mix } from '../color';
import { polar, steps, through } from '../geometry';
import type { Scene } from '../picture';
import { crescent, orb, rain, specks } from '../scenery';
import { backdrop, disc, downward, glow, line, place, rect, shape, WIDTH, type Svg } from '../svg';

interface Town {
  sky: [top: string, middle: string, horizon: string];
  walls: string[];
  night: 'train' | 'fireworks' | 'snow' | 'rain';
}

const LAMPS = ['#ffd98a', '#ffc15e', '#fff0c2'];
const NEON = ['#ff5fa2', '#5ff2e6', '#ffe66d'];

function windows(dice: Dice, columns: number, rows: number, unlit: string): Svg {
  return steps(columns * rows, (_, index) => {
    const [x, y] = [16 + (index % columns) * 30, 22 + Math.floor(index / columns) * 42];
    return rect(x, y, 16, 23, dice.chance(0.55) ? dice.pick(LAMPS) : unlit, { rx: 2 });
  });
}

function house(dice: Dice, wall: string, isSnowy: boolean): Svg {
  const roof = dice.pick(['M-10 4L54-52L118 4Z', 'M-10 4L14-40H94L118 4Z']);
  return [
    rect(76, -56, 14, 44, darken(wall, 0.3)),
    rect(0, 0, 108, 260, downward(wall, darken(wall, 0.6))),
    shape(roof, isSnowy ? lighten(wall, 0.88) : darken(wall, 0.5)),
    windows(dice, 3, 3, darken(wall, 0.35)),
    dice.chance(0.3) && glow(54, 90, 100, 90, '#ffb85c', 0.4),
  ];
}

function tower(dice: Dice, wall: string): Svg {
  const neon = dice.pick(NEON);
  return place(
    { x: 0, y: dice.between(-330, 0) },
    line('M30 0v-46M60 0v-16h26v16', wall, 5),
    rect(0, 0, 108, 700, downward(wall, darken(wall, 0.6))),
    windows(dice, 3, 11, darken(wall, 0.25)),
    dice.chance(0.4) && [
      glow(100, 110, 80, 130, neon, 0.6),
      rect(90, 56, 20, 108, neon, { rx: 5 }),
    ],
  );
}

function firework(dice: Dice, radius: number, color: string): Svg {
  return [
    glow(0, 0, radius * 1.4, radius * 1.4, color, 0.35),
    [1, 0.7, 0.4].map(ring =>
      steps(Math.round(44 * ring), t => {
        const reach = radius * ring * dice.between(0.92, 1.05);
        const tip = polar(reach, t * 352);
        return [
          line(through([polar(reach * 0.68, t * 352), tip]), lighten(color, 1 - ring), 2.4),
          disc(...tip, 3.4, lighten(color, 0.7)),
        ];
      }),
    ),
  ];
}

function viaduct(color: string): Svg {
  return [
    steps(5, (_, index) =>
      shape(`M${index * 200 - 60} 900h201v300h-24V1020a76 76 0 0 0-152 0V1200h-25Z`, color),
    ),
    glow(330, 860, 460, 100, '#ffc15e', 0.35),
    shape('M632 866L800 826V900Z', fade('#fff0c2', 0.4)),
    steps(3, (_, car) =>
      place(
        { x: car * 224 - 30, y: 822 },
        rect(0, 0, 216, 74, '#efe2c4', { rx: 14 }),
        rect(0, 48, 216, 24, '#c8443c'),
        steps(5, t => rect(14 + t * 158, 14, 30, 26, '#ffb53d', { rx: 4 })),
      ),
    ),
  ];
}

const SKIES: Record<Town['night'], Scene> = {
  train: () => orb({ x: 560, y: 250, radius: 96, color: '#fff3cf' }),
  snow: () => crescent(190, 190, 1.3, '#fff3cf'),
  rain: () => glow(400, 520, 600, 360, '#ff5fa2', 0.5),
  fireworks: dice => [
    place({ x: 300, y: 290 }, firework(dice, 220, '#ffb347')),
    place({ x: 630, y: 480 }, firework(dice, 135, '#ff6b9d')),
    place({ x: 650, y: 140 }, firework(dice, 90, '#6fe3e1')),
    place({ x: 130, y: 600 }, firework(dice, 80, '#b69cff')),
  ],
};

export function town({ sky, walls, night }: Town): Scene {
  const skyline = { train: 560, snow: 470, rain: 560, fireworks: 790 }[night];
  return dice => [
    backdrop(downward(...sky, sky[2])),
    night !== 'rain' && specks(dice, { count: 140, radius: 2.2, bottom: skyline }),
    SKIES[night](dice),
    steps(night === 'snow' ? 6 : 4, t => {
      const scale = 0.5 + t * 0.85;
      const shift = dice.between(0, 80);
      return steps(Math.ceil(WIDTH / (112 * scale)) + 2, (slope, index) => {
        const wall = mix(dice.pick(walls), sky[2], 0.55 * (1 - t));
        const y = skyline + t ** 1.35 * (1_090 - skyline) + dice.between(-26, 26) - slope * 50;
        return place(
          { x: index * 112 * scale - shift, y, scale },
          rect(-4, 120, 120, 900, darken(wall, 0.6)),
          night === 'rain' ? tower(dice, wall) : house(dice, wall, night === 'snow'),
        );
      });
    }),
    night === 'train' && viaduct(darken(sky[0], 0.5)),
    night === 'snow' && specks(dice, { count: 320, radius: 5.5 }),
    night === 'rain' && rain(dice, '#ffffff55'),
  ];
}
