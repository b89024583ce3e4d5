import type { Size } from '@meguri/domain/imagePlan';
import { clamp } from 'es-toolkit';

const MAX_SCALE = 6;

export interface Point {
  x: number;
  y: number;
}

/** The screen's content is scaled about its centre, then moved by `x` and `y`. */
export interface Zoom extends Point {
  scale: number;
}

export const NO_ZOOM: Zoom = { scale: 1, x: 0, y: 0 };

/** Changes the scale while what lies under `focus`, a point of the frame, stays there. */
export function zoomedAbout(zoom: Zoom, wanted: number, focus: Point, frame: Size): Zoom {
  const scale = clamp(wanted, 1, MAX_SCALE);
  const keep = (fromCentre: number, shift: number) =>
    fromCentre - ((fromCentre - shift) * scale) / zoom.scale;
  return {
    scale,
    x: keep(focus.x - frame.width / 2, zoom.x),
    y: keep(focus.y - frame.height / 2, zoom.y),
  };
}

/** How far the content may move from the centre before the ground would show beside it. */
export function slackOf(scale: number, content: Size, frame: Size): Point {
  const slack = (side: keyof Size) =>
    Math.max(0, (Math.min(content[side], frame[side]) * scale - frame[side]) / 2);
  return { x: slack('width'), y: slack('height') };
}

export function confined({ scale, x, y }: Zoom, content: Size, frame: Size): Zoom {
  const slack = slackOf(scale, content, frame);
  return { scale, x: clamp(x, -slack.x, slack.x), y: clamp(y, -slack.y, slack.y) };
}

export function between(from: Zoom, to: Zoom, part: number): Zoom {
  const mix = (key: keyof Zoom) => from[key] * (1 - part) + to[key] * part;
  return { scale: mix('scale'), x: mix('x'), y: mix('y') };
}
