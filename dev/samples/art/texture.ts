import type { Dice } from '../dice';
import { define, downward, element, filter, group, HEIGHT, rect, WIDTH, type Svg } from './svg';

interface Noise {
  color: string;
  /** Across and down. Unequal frequencies make streaks. */
  frequency: readonly [number, number];
  /** How hard the edges of the patches are. */
  contrast?: number;
  /** At 0.5 half of the area stays clear; more leaves more clear. */
  threshold?: number;
  octaves?: number;
  top?: number;
  bottom?: number;
}

function turbulence(dice: Dice, baseFrequency: number | string, numOctaves: number): Svg {
  const seed = Math.round(dice.between(1, 999));
  return element('feTurbulence', {
    type: 'fractalNoise',
    baseFrequency,
    numOctaves,
    seed,
    result: 'noise',
  });
}

/** Patches of one colour: clouds, ripples, wood grain. */
export function noise(dice: Dice, options: Noise): Svg {
  const {
    color,
    frequency,
    contrast = 3,
    threshold = 0.5,
    octaves = 4,
    top = 0,
    bottom = HEIGHT,
  } = options;
  const patches = define(
    'filter',
    { x: 0, y: 0, width: 1, height: 1, 'color-interpolation-filters': 'sRGB' },
    turbulence(dice, frequency.join(' '), octaves),
    element('feColorMatrix', { values: `${'0 '.repeat(18)}${contrast} ${-contrast * threshold}` }),
    element('feComposite', { in: 'SourceGraphic', operator: 'in' }),
  );
  return rect(0, top, WIDTH, bottom - top, color, { filter: patches });
}

/** Noise that thins out towards its top and bottom. */
export function vapour(dice: Dice, options: Noise & { top: number; bottom: number }): Svg {
  const { top, bottom } = options;
  const fading = rect(0, top, WIDTH, bottom - top, downward('#000', '#fff', '#fff', '#000'));
  return group({ mask: define('mask', {}, fading) }, noise(dice, options));
}

/** Frays the edges of a drawing by up to `reach`. */
export function frayed(dice: Dice, frequency: number, reach: number, ...children: Svg[]) {
  const channels = { xChannelSelector: 'R', yChannelSelector: 'G' };
  const displace = element('feDisplacementMap', {
    in: 'SourceGraphic',
    in2: 'noise',
    scale: reach,
    ...channels,
  });
  return group({ filter: filter(turbulence(dice, frequency, 3), displace) }, children);
}
