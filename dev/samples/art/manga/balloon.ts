import type { Size } from '@meguri/domain/imagePlan';
import type { Point } from '../geometry';
import { isJapanese, letter, letterDown } from '../lettering';
import { group, outline, place, rect, shape, type Svg } from '../svg';
import { INK, WHITE } from './ink';

const JAPANESE = { size: 27, leading: 35 };
const ENGLISH = { size: 22, leading: 27, advance: 11.8 };
const PADDING = 46;
const TAIL = { length: 26, halfWidth: 22 };

export function measureBalloon(text: string): Size {
  const lines = text.split('/');
  const longest = Math.max(...lines.map(line => line.length));
  return isJapanese(text)
    ? {
        width: lines.length * JAPANESE.leading + PADDING,
        height: longest * JAPANESE.size + PADDING,
      }
    : {
        width: longest * ENGLISH.advance + PADDING,
        height: lines.length * ENGLISH.leading + PADDING,
      };
}

function words(text: string): Svg {
  const lines = text.split('/');
  const top = (PADDING - measureBalloon(text).height) / 2;
  return lines.map((line, index) => {
    const offset = index - (lines.length - 1) / 2;
    return isJapanese(text)
      ? letterDown(-offset * JAPANESE.leading, top, JAPANESE.size, line, { fill: INK })
      : letter(0, offset * ENGLISH.leading + 8, ENGLISH.size, line, { fill: INK });
  });
}

/** Speech that points at its speaker, or without one a box of narration. */
export function balloon(text: string, [x, y]: Point, speaker?: Point): Svg {
  const { width, height } = measureBalloon(text);
  const body = (rx: number) => rect(-width / 2, -height / 2, width, height, WHITE, { rx });
  const paper = speaker
    ? [
        body(Math.min(width / 2, height / 2, 54)),
        tail({ width, height }, [speaker[0] - x, speaker[1] - y]),
      ]
    : body(0);
  // Drawn again without a pen, which rubs out the line between body and tail.
  return place({ x, y }, group(outline(INK, 6), paper), paper, words(text));
}

function tail({ width, height }: Size, [dx, dy]: Point): Svg {
  const toEdge =
    Math.hypot(dx, dy) /
    (Math.abs((2 * dx) / width) ** 3 + Math.abs((2 * dy) / height) ** 3) ** (1 / 3);
  const turn = (Math.atan2(dy, dx) * 180) / Math.PI;
  const root = toEdge - TAIL.length;
  return place(
    { x: 0, y: 0, turn },
    shape(
      `M${root} ${-TAIL.halfWidth}L${toEdge + TAIL.length} 0L${root} ${TAIL.halfWidth}Z`,
      WHITE,
    ),
  );
}
