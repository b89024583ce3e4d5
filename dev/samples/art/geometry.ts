import { range, windowed } from 'es-toolkit';
import type { Dice } from '../dice';
import { HEIGHT, WIDTH } from './svg';

export type Point = readonly [x: number, y: number];
/** A cubic Bézier curve. */
export type Curve = readonly [Point, Point, Point, Point];

/** Calls `make` with shares that run evenly from 0 to 1. */
export function steps<Item>(count: number, make: (share: number, index: number) => Item): Item[] {
  return range(count).map(index => make(index / Math.max(1, count - 1), index));
}

/** Degrees run clockwise from straight up. */
export function polar(radius: number, degrees: number): Point {
  const angle = (degrees * Math.PI) / 180;
  return [radius * Math.sin(angle), -radius * Math.cos(angle)];
}

export function through(points: readonly Point[]): string {
  return `M${points.join('L')}`;
}

export function trace([start, ...rest]: Curve): string {
  return `M${start.join()}C${rest.join(' ')}`;
}

/** A place on the curve, turned so that "up" points along it. */
export function along([a, b, c, d]: Curve, t: number) {
  const s = 1 - t;
  const position = (axis: 0 | 1) =>
    s ** 3 * a[axis] + 3 * s * s * t * b[axis] + 3 * s * t * t * c[axis] + t ** 3 * d[axis];
  const speed = (axis: 0 | 1) =>
    s * s * (b[axis] - a[axis]) + 2 * s * t * (c[axis] - b[axis]) + t * t * (d[axis] - c[axis]);
  const turn = (Math.atan2(speed(0), -speed(1)) * 180) / Math.PI;
  return { x: position(0), y: position(1), turn };
}

/** A skyline across the sheet, by midpoint displacement. */
export function ridge(dice: Dice, level: number, relief: number): Point[] {
  const tilt = dice.pick([-1, 1]);
  let points = steps(4, (t, index): Point => {
    const rise = tilt * (-1) ** index * dice.between(0.2, 1) * relief;
    return [t * (WIDTH + 300) - 150 + dice.between(-90, 90), level + rise];
  });
  for (const depth of range(6)) {
    const jitter = relief * 0.45 * 0.54 ** depth;
    points = windowed(points, 2).flatMap(([from = [0, 0], to = [0, 0]], index): Point[] => [
      ...(index === 0 ? [from] : []),
      [(from[0] + to[0]) / 2, (from[1] + to[1]) / 2 + dice.between(-jitter, jitter)],
      to,
    ]);
  }
  return points;
}

/** The area between a skyline and the level beneath it. */
export function beneath(points: readonly Point[], bottom = HEIGHT): string {
  return `${through(points)}V${bottom}H-300Z`;
}
