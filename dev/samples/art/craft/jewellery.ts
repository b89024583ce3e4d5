import { cycle, type Dice } from '../../dice';
import { darken, lighten } from '../color';
import { along, polar, steps, through, type Curve, type Point } from '../geometry';
import type { Scene } from '../picture';
import { sparkle } from '../scenery';
import {
  across,
  disc,
  glow,
  line,
  mirrored,
  outline,
  outward,
  oval,
  place,
  rect,
  shape,
  type Svg,
} from '../svg';
import { cloth } from './table';

const BRASS = '#d9b25a';
const POLISHED = across('#a67c2e', '#fbe9a9', '#d9b25a', '#8a6420');
const FACETS = 12;

/** A pear-cut stone in its setting, 200 wide. */
function gem(dice: Dice, color: string): Svg {
  const corner = (share: number, index: number): Point => {
    const [x, y] = polar(100, (index * 360) / FACETS);
    return y < 0 ? [share * x * (1 + y / 260), share * y * 1.7] : [share * x, share * y];
  };
  const rim = (share: number) => `${through(steps(FACETS, (_, index) => corner(share, index)))}Z`;
  const glint = () => dice.pick([lighten, darken])(color, dice.between(0, 0.5));
  return [
    glow(22, 10, 170, 210, '#000000', 0.55),
    disc(0, -198, 17, 'none', outline(BRASS, 8)),
    shape(rim(1.06), color, outline(POLISHED, 15)),
    steps(FACETS, (_, index) => [
      shape(through([corner(1, index), corner(1, index + 1), corner(0.58, index + 0.5)]), glint()),
      shape(
        through([corner(1, index), corner(0.58, index - 0.5), corner(0.58, index + 0.5)]),
        glint(),
      ),
      shape(
        through([[0, 0], corner(0.58, index - 0.5), corner(0.58, index + 0.5)]),
        lighten(color, dice.between(0, 0.35)),
      ),
    ]),
    sparkle(-48, -52, 2, '#ffffff'),
  ];
}

function bead([x, y]: Point, radius: number, color: string): Svg {
  return [
    glow(x + radius * 0.35, y + radius * 0.5, radius * 1.5, radius * 1.5, '#000000', 0.55),
    disc(
      x,
      y,
      radius,
      outward([lighten(color, 0.55), color, darken(color, 0.5)], { cx: 0.6, cy: 0.68, r: 0.72 }),
    ),
    oval(x - radius * 0.35, y - radius * 0.42, radius * 0.22, radius * 0.15, '#ffffffe0'),
  ];
}

export function pendant(ground: string, stone: string): Scene {
  const chain: Curve = [
    [6, 0],
    [120, -140],
    [300, -320],
    [270, -600],
  ];
  return dice => [
    cloth(ground),
    place(
      { x: 400, y: 560 },
      mirrored(
        steps(44, (t, index) =>
          place(
            along(chain, t),
            oval(4, 4, 5, 10, '#00000030'),
            oval(
              0,
              0,
              index % 2 ? 1.5 : 6.5,
              10,
              'none',
              outline(index % 2 ? '#fbe9a9' : BRASS, 3.4),
            ),
          ),
        ),
      ),
    ),
    place({ x: 400, y: 830, scale: 1.35 }, gem(dice, stone)),
  ];
}

export function moonEarrings(ground: string, stone: string): Scene {
  const moon = 'M-62-84A104 104 0 1 0 62-84A78 78 0 1 1-62-84Z';
  return dice => [
    cloth(ground),
    rect(112, 176, 600, 880, '#00000030', { rx: 22 }),
    rect(100, 160, 600, 880, '#f6f0e4', { rx: 18 }),
    [260, 540].map(x =>
      place(
        { x, y: 560 },
        place({ x: 7, y: 10 }, shape(moon, '#00000028')),
        line('M0-250L-62-84M0-250L62-84M0-250V-50M0 104V180', BRASS, 3.5),
        shape(moon, POLISHED),
        bead([0, -256], 20, BRASS),
        bead([0, -36], 24, '#efe6e0'),
        place({ x: 0, y: 280, scale: 0.5 }, gem(dice, stone)),
      ),
    ),
  ];
}

export function bracelet(ground: string, colors: string[]): Scene {
  return dice => [
    cloth(ground),
    place(
      { x: 400, y: 520 },
      steps(15, (_, index) => bead(polar(250, index * 24 + 12), 13, BRASS)),
      steps(15, (_, index) => bead(polar(250, index * 24), 45, cycle(colors, index))),
    ),
    steps(5, (t, index) =>
      bead([170 + t * 480, dice.between(930, 1_100)], dice.between(24, 40), cycle(colors, index)),
    ),
  ];
}
