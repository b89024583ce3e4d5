import type { Region } from '@meguri/domain/imagePlan';
import type { Dice } from '../../dice';
import type { Point } from '../geometry';
import { clipped, outline, place, rect, type Svg } from '../svg';
import { balloon, measureBalloon } from './balloon';
import { drawActor, type Actor } from './cast';
import { INK, WHITE } from './ink';
import { SETTINGS } from './settings';

export interface Panel {
  setting: keyof typeof SETTINGS;
  /** In speaking order. A narrow panel has room for one. */
  actors: Actor[];
  narration?: string;
}

export interface Style {
  color: string;
  isRightToLeft: boolean;
}

const INSET = 12;

export function panel(setting: Panel['setting'], ...actors: Actor[]): Panel {
  return { setting, actors };
}

export function narrated(narration: string, setting: Panel['setting'], ...actors: Actor[]): Panel {
  return { setting, actors, narration };
}

/** Where an actor stands, measured from the side on which reading starts. */
function block({ width, height }: Region, actors: Actor[], index: number, isRightToLeft: boolean) {
  if (width < 1.5 * height) {
    return isRightToLeft
      ? { x: width * 0.71, y: height + 8, scale: 1.35 }
      : { x: width * 0.58, y: height + 8, scale: 1.15 };
  }
  const isAlone = actors.length === 1;
  // With nothing in hand to show, a lone actor gets a close-up.
  if (isAlone && !actors[0]?.holds) {
    return { x: width * 0.72, y: height * 1.36, scale: height / 165 };
  }
  const share = isAlone ? 0.7 : 0.385 + index * 0.23;
  return { x: width * share, y: height - 18, scale: Math.min(1.1, height / 270) };
}

export function drawPanel(
  dice: Dice,
  { setting, actors, narration }: Panel,
  frame: Region,
  { color, isRightToLeft }: Style,
): Svg {
  const { width, height } = frame;
  const fromStart = (x: number) => (isRightToLeft ? width - x : x);
  const cast = actors.map((actor, index) => ({
    actor,
    ...block(frame, actors, index, isRightToLeft),
  }));
  const inCorner = (text: string): Point => {
    const size = measureBalloon(text);
    return [INSET + size.width / 2, INSET + size.height / 2];
  };

  const speech = cast.map(({ actor: { says }, x, y, scale }, index) => {
    if (!says) {
      return [];
    }
    const [nearest, top] = inCorner(says);
    const beside =
      index === 0
        ? Math.max(nearest, x - 100 * scale - nearest)
        : Math.min(width - nearest, x + 100 * scale + nearest);
    return balloon(says, [fromStart(beside), top], [fromStart(x), y - 130 * scale]);
  });

  return place(
    frame,
    clipped(
      rect(0, 0, width, height, WHITE),
      rect(0, 0, width, height, WHITE),
      SETTINGS[setting]({ width, height, dice, color }),
      cast.map(({ actor, x, ...spot }) =>
        place({ ...spot, x: fromStart(x) }, drawActor(actor, color)),
      ),
    ),
    rect(0, 0, width, height, 'none', outline(INK, 5)),
    speech,
    narration && balloon(narration, [fromStart(inCorner(narration)[0]), inCorner(narration)[1]]),
  );
}
