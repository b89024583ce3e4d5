import { cycle, type Dice } from '../../dice';
import { darken, lighten } from '../color';
import { steps } from '../geometry';
import type { Scene } from '../picture';
import {
  backdrop,
  clipped,
  disc,
  downward,
  HEIGHT,
  line,
  place,
  rosette,
  shape,
  type Svg,
} from '../svg';
import { footShadow, tableTop, type Setting } from './table';

/** From back to front, each with how deep in shade it lies. */
const CRANE_FACETS = [
  ['M-22-46L-52-176L30-62Z', 0.34],
  ['M8 0L132-138L38-14Z', 0.3],
  ['M8 0L132-138L18-40Z', 0.1],
  ['M-14 0L-104-128L-44-14Z', 0.24],
  ['M-14 0L-104-128L-96-130L-20-42Z', 0.02],
  ['M-104-128L-96-130L-98-116L-134-100Z', 0.2],
  ['M-34-40L-4-84L2-2L-14 0Z', 0.08],
  ['M-4-84L34-44L8 0H0Z', 0.38],
  ['M-16-22L12-82L104-184Z', 0],
  ['M-16-22L104-184L48-36Z', 0.14],
  ['M-16-22L48-36L10 2Z', 0.42],
] as const;

function crane(color: string): Svg {
  return CRANE_FACETS.map(([facet, shade]) =>
    shape(facet, downward(darken(lighten(color, 0.16), shade), darken(color, shade))),
  );
}

function blossomPrint(dice: Dice): Svg {
  const blossom = [rosette(5, disc(0, -3.4, 2.3, '#fff6e8b0')), disc(0, 0, 1.4, '#e6c36a')];
  return clipped(
    CRANE_FACETS.map(([facet]) => shape(facet, '#000000')),
    steps(130, () =>
      place(
        { x: dice.between(-130, 130), y: dice.between(-180, 0), scale: dice.between(0.4, 1.1) },
        blossom,
      ),
    ),
  );
}

export function cranePair(setting: Setting, large: string, small: string): Scene {
  return dice => [
    tableTop(dice, setting),
    footShadow(410, 880, 150),
    place({ x: 410, y: 880, scale: 2.7 }, crane(large), blossomPrint(dice)),
    footShadow(220, 1_080, 70),
    place({ x: 220, y: 1_080, scale: 1.2, flip: true }, crane(small), blossomPrint(dice)),
  ];
}

export function craneMobile(colors: string[]): Scene {
  return dice => [
    backdrop(downward('#f7f3ea', '#d9e4e6')),
    [150, 400, 650].map((x, string) => [
      line(`M${x} 0V${HEIGHT - 190 + (string % 2) * 110}`, '#8a8072', 1.5),
      steps(4, (t, index) => {
        const y = 220 + t * 760 + (string % 2) * 110;
        const pose = { x, y, scale: 0.92, turn: dice.between(-9, 9), flip: dice.chance(0.5) };
        return [
          place(
            { ...pose, x: x + 24, y: y + 22 },
            shape(CRANE_FACETS.map(([facet]) => facet).join(''), '#00000012'),
          ),
          place(pose, crane(cycle(colors, index + string))),
          disc(x, y + 26, 8, '#c99a5b'),
        ];
      }),
    ]),
  ];
}
