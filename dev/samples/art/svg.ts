import { createHash } from 'node:crypto';

/** Every scene is drawn on a sheet of this size, the shape of a card. */
export const WIDTH = 800;
export const HEIGHT = 1_200;

export const SANS = 'Noto Sans CJK JP, Hiragino Sans, Yu Gothic, sans-serif';
export const SERIF = 'Noto Serif CJK JP, Hiragino Mincho ProN, Yu Mincho, serif';

export type Svg = string | false | undefined | Svg[];

/** A gradient, pattern, clip or filter. An element that names one carries it along. */
export interface Definition {
  id: string;
  markup: string;
}
export type Paint = string | Definition;
export type Attributes = Record<string, Paint | number>;

function join(svg: Svg): string {
  return Array.isArray(svg) ? svg.map(join).join('') : svg || '';
}

export function element(name: string, attributes: Attributes, ...children: Svg[]): string {
  const entries = Object.entries(attributes);
  const definitions = entries.map(([, value]) => typeof value === 'object' && value.markup);
  const pairs = entries.map(
    ([key, value]) => `${key}="${typeof value === 'object' ? `url(#${value.id})` : value}"`,
  );
  return `${join(definitions)}<${name} ${pairs.join(' ')}>${join(children)}</${name}>`;
}

export function define(name: string, attributes: Attributes, ...children: Svg[]): Definition {
  const content = element(name, attributes, children);
  const id = `d${createHash('sha1').update(content).digest('hex').slice(0, 10)}`;
  return { id, markup: element(name, { id, ...attributes }, children) };
}

export function rect(x: number, y: number, w: number, h: number, fill: Paint, more?: Attributes) {
  return element('rect', { x, y, width: w, height: h, fill, ...more });
}

export function backdrop(fill: Paint, more?: Attributes) {
  return rect(0, 0, WIDTH, HEIGHT, fill, more);
}

export function oval(x: number, y: number, rx: number, ry: number, fill: Paint, more?: Attributes) {
  return element('ellipse', { cx: x, cy: y, rx, ry, fill, ...more });
}

export function disc(x: number, y: number, radius: number, fill: Paint, more?: Attributes) {
  return oval(x, y, radius, radius, fill, more);
}

export function shape(d: string, fill: Paint, more?: Attributes) {
  return element('path', { d, fill, ...more });
}

export function outline(stroke: Paint, width: number): Attributes {
  return { stroke, 'stroke-width': width, 'stroke-linecap': 'round', 'stroke-linejoin': 'round' };
}

export function line(d: string, stroke: Paint, width: number, more?: Attributes) {
  return shape(d, 'none', { ...outline(stroke, width), ...more });
}

export function group(attributes: Attributes, ...children: Svg[]) {
  return element('g', attributes, children);
}

interface Placement {
  x: number;
  y: number;
  scale?: number;
  /** Degrees, clockwise. */
  turn?: number;
  flip?: boolean;
}

export function place({ x, y, scale = 1, turn = 0, flip }: Placement, ...children: Svg[]) {
  const transform = `translate(${x} ${y}) rotate(${turn}) scale(${flip ? -scale : scale} ${scale})`;
  return group({ transform }, children);
}

/** The drawing and its mirror image about x = 0. */
export function mirrored(...children: Svg[]): Svg {
  return [children, place({ x: 0, y: 0, flip: true }, children)];
}

/** Copies of the drawing, turned evenly about the origin. */
export function rosette(count: number, ...children: Svg[]): Svg {
  return Array.from({ length: count }, (_, index) =>
    place({ x: 0, y: 0, turn: (360 * index) / count }, children),
  );
}

export function clipped(mask: Svg, ...children: Svg[]) {
  return group({ 'clip-path': define('clipPath', {}, mask) }, children);
}

export function filter(...steps: Svg[]): Definition {
  const area = { x: -100, y: -100, width: WIDTH + 200, height: HEIGHT + 200 };
  const settings = { filterUnits: 'userSpaceOnUse', 'color-interpolation-filters': 'sRGB' };
  return define('filter', { ...area, ...settings }, steps);
}

export function blurred(stdDeviation: number | string, ...children: Svg[]) {
  return group({ filter: filter(element('feGaussianBlur', { stdDeviation })) }, children);
}

function stops(colors: readonly string[]): Svg {
  return colors.map((color, index) =>
    element('stop', { offset: index / (colors.length - 1), 'stop-color': color }),
  );
}

export function downward(...colors: readonly string[]): Definition {
  return define('linearGradient', { x2: 0, y2: 1 }, stops(colors));
}

export function across(...colors: readonly string[]): Definition {
  return define('linearGradient', {}, stops(colors));
}

export function outward(colors: readonly string[], more: Attributes = {}): Definition {
  return define('radialGradient', more, stops(colors));
}

/** A soft light or shadow, far cheaper than a blur. */
export function glow(x: number, y: number, rx: number, ry: number, color: string, strength = 1) {
  const falloff = ['ff', 'b0', '58', '1c', '00'].map(alpha => color + alpha);
  return oval(x, y, rx, ry, outward(falloff), { 'fill-opacity': strength });
}

export function tiled(width: number, height: number, ...children: Svg[]): Definition {
  return define(
    'pattern',
    { width, height, patternUnits: 'userSpaceOnUse', stroke: 'none' },
    children,
  );
}
