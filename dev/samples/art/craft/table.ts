import type { Dice } from '../../dice';
import { darken, fade, lighten } from '../color';
import { steps } from '../geometry';
import {
  across,
  backdrop,
  downward,
  glow,
  HEIGHT,
  line,
  outward,
  rect,
  shape,
  tiled,
  WIDTH,
  type Svg,
} from '../svg';

export interface Setting {
  wall: string;
  table: string;
}

const TABLE_EDGE = 780;

/** A wooden table against a wall, lit by a window on the left. */
export function tableTop(dice: Dice, { wall, table }: Setting): Svg {
  return [
    backdrop(across(lighten(wall, 0.1), wall, darken(wall, 0.16))),
    [0, 190].map(x =>
      shape(`M${x - 40} 0h160l330 ${TABLE_EDGE}h-160Z`, downward('#ffffff26', '#ffffff00')),
    ),
    rect(
      0,
      TABLE_EDGE,
      WIDTH,
      HEIGHT - TABLE_EDGE,
      downward(darken(table, 0.2), table, lighten(table, 0.08)),
    ),
    steps(70, t => {
      const grain = `M0 ${TABLE_EDGE + 8 + t ** 1.3 * 420}q200 ${dice.between(-9, 9)} 400 0t400 0`;
      return line(
        grain,
        fade(darken(table, 0.5), dice.between(0.02, 0.14)),
        dice.between(0.6, 2.6),
      );
    }),
  ];
}

/** The shadow of a thing that stands at this spot. */
export function footShadow(x: number, y: number, radius: number): Svg {
  return [
    glow(x + radius * 0.6, y - 6, radius * 1.9, radius * 0.36, '#140c08', 0.5),
    glow(x + 6, y, radius, radius * 0.16, '#140c08'),
  ];
}

/** Linen, seen from above. */
export function cloth(color: string): Svg {
  return [
    backdrop(
      outward([lighten(color, 0.12), color, darken(color, 0.2)], { cx: 0.35, cy: 0.35, r: 0.9 }),
    ),
    backdrop(tiled(6, 6, rect(0, 0, 6, 2, '#ffffff12'), rect(0, 0, 2, 6, '#00000010'))),
  ];
}
