import { fade } from '../color';
import { disc, group, mirrored, oval, place, rect, shape, type Svg } from '../svg';
import { INK, PEN, WHITE } from './ink';
import { PROPS } from './props';

export interface Actor {
  who: keyof typeof CAST;
  mood: keyof typeof FACES;
  /** A slash starts a new line of the balloon. */
  says?: string;
  holds?: keyof typeof PROPS;
}

const NO_PEN = { stroke: 'none' };
const TEAR = '#a9dcf5';

const dotEyes = mirrored(oval(25, -2, 3.6, 5.4, INK));
const smile = shape('M-11 16q5 8 11 0q6 8 11 0', 'none');
const laugh = shape('M-11 14H11Q10 32 0 32T-11 14Z', '#f08a8f');

const FACES = {
  calm: [dotEyes, smile],
  happy: [mirrored(shape('M16 1q9-13 18 0', 'none')), laugh],
  shocked: [
    mirrored(disc(25, -4, 12, WHITE), disc(25, -4, 1.4, INK)),
    oval(0, 26, 8, 12, INK),
    shape('M76-52l16-14M84-32l20-5M-76-52l-16-14', 'none'),
  ],
  puzzled: [
    dotEyes,
    shape('M-7 20h14M15-19q9-8 19-2M-34-16h17', 'none'),
    shape('M54-34q-13 20 0 21q13-1 0-21Z', TEAR),
  ],
  sad: [dotEyes, mirrored(shape('M15-20l18 7', 'none')), shape('M-9 24q9-10 18 0', 'none')],
  moved: [
    mirrored(
      oval(25, -3, 8, 9, INK),
      disc(27, -6, 4, WHITE, NO_PEN),
      shape('M35 7q-10 17 0 18q10-1 0-18Z', TEAR, { 'stroke-width': 2 }),
    ),
    smile,
  ],
  smug: [
    mirrored(shape('M14-6H37', 'none'), shape('M21-6a5 7 0 0 0 10 0Z', INK)),
    shape('M-9 18q12 8 21-4', 'none'),
  ],
  asleep: [
    mirrored(shape('M16 0q9 9 18 0', 'none')),
    oval(0, 21, 4, 5, WHITE),
    shape('M72-58h13l-13 15h13M94-86h18l-18 20h18', 'none'),
  ],
};

function catHead(fur: string): Svg {
  return [
    mirrored(shape('M18-46L54-76Q66-50 60-20Z', fur)),
    oval(0, 0, 68, 54, fur),
    shape('M-12-52v14M0-54v18M12-52v14', 'none'),
    mirrored(shape('M56 8l24-4M56 18l23 5', 'none')),
  ];
}

const CAST = {
  cat: { fur: '#ffe2b0', head: catHead },
  postcat: {
    fur: WHITE,
    head: (fur, color) => [
      catHead(fur),
      shape('M-34-44L-40-76Q0-92 40-76L34-44Z', color),
      shape('M-38-44Q0-22 38-44Z', INK),
      disc(0, -64, 7, '#ffd84d'),
    ],
  },
  rabbit: {
    fur: WHITE,
    head: fur => [
      mirrored(
        place(
          { x: 26, y: -74, turn: 8 },
          oval(0, 0, 17, 46, fur),
          oval(0, 0, 6, 30, '#f9cfd6', NO_PEN),
        ),
      ),
      oval(0, 0, 62, 54, fur),
    ],
  },
  bear: {
    fur: '#cfa27a',
    head: fur => [
      mirrored(disc(48, -44, 20, fur), disc(49, -45, 8, '#f6e3cc', NO_PEN)),
      oval(0, 0, 70, 58, fur),
      oval(0, 20, 25, 21, '#f6e3cc', NO_PEN),
      oval(0, 8, 5, 3, INK),
    ],
  },
  robot: {
    fur: '#d5dee6',
    head: (metal, color) => [
      shape('M0-50V-76', 'none'),
      disc(0, -82, 9, color),
      mirrored(rect(60, -16, 14, 34, color, { rx: 4 })),
      rect(-63, -52, 126, 104, metal, { rx: 22 }),
      rect(-50, -32, 100, 72, WHITE, { rx: 16 }),
    ],
  },
} satisfies Record<string, { fur: string; head: (fur: string, color: string) => Svg }>;

/** Stands on the origin, about 200 tall. */
export function drawActor({ who, mood, holds }: Actor, color: string): Svg {
  const { fur, head } = CAST[who];
  const armTurn = mood === 'happy' || mood === 'shocked' ? -125 : -30;
  return group(
    PEN,
    (who === 'cat' || who === 'postcat') &&
      shape('M-34-22Q-84-20-80-66q8-10 14 0Q-66-38-34-38Z', fur),
    mirrored(
      oval(21, -7, 18, 10, fur),
      !holds && place({ x: 32, y: -66, turn: armTurn }, rect(-10, -4, 20, 48, fur, { rx: 10 })),
    ),
    shape('M-32-90C-52-50-50-10-26-10H26C50-10 52-50 32-90Z', fur),
    shape('M-35-84H35L0-52Z', color),
    holds === 'umbrella' && place({ x: 0, y: -48 }, PROPS.umbrella(color)),
    place(
      { x: 0, y: -130, turn: mood === 'puzzled' || mood === 'asleep' ? 7 : 0 },
      head(fur, color),
      mirrored(oval(42, 16, 10, 6, fade('#f2657a', 0.4), NO_PEN)),
      FACES[mood],
    ),
    holds &&
      place(
        { x: 0, y: -48 },
        holds !== 'umbrella' && PROPS[holds](color),
        mirrored(disc(40, holds === 'box' ? -14 : 8, 10, fur)),
      ),
  );
}

function role(who: Actor['who']) {
  return (mood: Actor['mood'], says?: string, holds?: Actor['holds']): Actor => ({
    who,
    mood,
    says,
    holds,
  });
}

export const cat = role('cat');
export const postcat = role('postcat');
export const rabbit = role('rabbit');
export const bear = role('bear');
export const robot = role('robot');
