import { disc, line, oval, place, rect, rosette, shape, type Svg } from '../svg';
import { INK, WHITE } from './ink';

const flowerpot = (color: string) => shape('M-22 0H22L16 32H-16Z', color);
const seedLeaves = shape('M0-12Q-26-10-26-30Q-2-32 0-12Q2-32 26-30Q26-10 0-12V0', '#9fd18b');

/** Things to hold, drawn about the paws in the comic's spot colour. */
export const PROPS = {
  letter: color => [
    rect(-32, -18, 64, 42, WHITE),
    shape('M-32-18L0 8L32-18', 'none'),
    disc(0, 7, 6, color),
  ],
  umbrella: color => [
    line('M42 6V-160', INK, 4),
    shape(
      'M-72-148Q-50-226 42-226T156-148Q128-166 99-148Q70-166 42-148Q14-166-15-148Q-44-166-72-148Z',
      color,
    ),
  ],
  cup: color => [disc(23, 6, 10, 'none'), shape('M-22-10H22V12Q20 26 0 26T-22 12Z', color)],
  cake: color => [
    oval(0, 26, 42, 7, WHITE),
    shape('M-30 24V-2L30-12V24Z', '#fff3d6'),
    rect(-30, 7, 60, 7, color),
    disc(8, -16, 9, '#e5485f'),
  ],
  plate: () => oval(0, 18, 42, 8, WHITE),
  box: () => [
    rect(-66, -14, 132, 68, '#dcb47f'),
    shape('M-66-14l-24 24h24M66-14l24 24h-24', '#c79a5f'),
  ],
  parcel: color => [rect(-36, -18, 72, 54, '#dcb47f'), rect(-7, -18, 14, 54, color)],
  pot: flowerpot,
  sprout: color => [seedLeaves, flowerpot(color)],
  flower: color =>
    place(
      { x: 92, y: 16 },
      line('M0 0V-64', INK, 4),
      seedLeaves,
      flowerpot(color),
      place(
        { x: 0, y: -76 },
        rosette(8, oval(0, -18, 8, 13, '#ffd84d')),
        disc(0, 0, 10, '#a8672f'),
      ),
    ),
  book: color => shape('M0-8L-40-18V24L0 32L40 24V-18ZV32', color),
  spoon: () =>
    place(
      { x: 52, y: -4, turn: 24 },
      rect(-4, -34, 8, 62, '#e6e9ee', { rx: 4 }),
      oval(0, -48, 14, 20, '#e6e9ee'),
    ),
  dango: () =>
    place(
      { x: 54, y: 0, turn: 20 },
      line('M0 24V-80', INK, 4),
      ['#9fd18b', WHITE, '#f7b6c2'].map((color, index) => disc(0, -14 - index * 25, 14, color)),
    ),
} satisfies Record<string, (color: string) => Svg>;
