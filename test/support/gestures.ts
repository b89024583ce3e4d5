// Real touches, sent through Chromium's input pipeline. A point is `{ x, y }` in CSS pixels.

const STEPS = 8;
const sessions = new WeakMap();

async function touch(page, type, points = []) {
  if (!sessions.has(page)) {
    sessions.set(page, page.context().newCDPSession(page));
  }
  const touchPoints = points.map((point, id) => ({ ...point, id }));
  await (await sessions.get(page)).send('Input.dispatchTouchEvent', { type, touchPoints });
}

/** Moves each finger along its `[from, to]`. */
async function stroke(page, paths, { restsAtEnd = false } = {}) {
  const at = part =>
    paths.map(([from, to]) => ({
      x: from.x + (to.x - from.x) * part,
      y: from.y + (to.y - from.y) * part,
    }));
  await touch(page, 'touchStart', at(0));
  for (let step = 1; step <= STEPS; step += 1) {
    await touch(page, 'touchMove', at(step / STEPS));
  }
  for (let frame = 0; restsAtEnd && frame < STEPS; frame += 1) {
    await page.evaluate(() => new Promise(requestAnimationFrame));
  }
  await touch(page, 'touchEnd');
}

/** A point by its fractions of the screen. */
export function pointAt(page, across = 0.5, down = 0.5) {
  const { width, height } = page.viewportSize();
  return { x: width * across, y: height * down };
}

export async function tap(page, point = pointAt(page)) {
  // Sent together, so that a busy machine cannot stretch a tap into a long press.
  await Promise.all([touch(page, 'touchStart', [point]), touch(page, 'touchEnd')]);
}

export async function doubleTap(page, point = pointAt(page)) {
  await Promise.all([tap(page, point), tap(page, point)]);
}

/** The finger stops before it lifts, so nothing is flung. */
export function drag(page, from, to) {
  return stroke(page, [[from, to]], { restsAtEnd: true });
}

/** The finger crosses most of the screen towards `left`, `right`, `up` or `down`. */
export function swipe(page, towards, through = pointAt(page)) {
  const [across, down] = { left: [-1, 0], right: [1, 0], up: [0, -1], down: [0, 1] }[towards];
  const reach = pointAt(page, 0.38 * across, 0.25 * down);
  const end = side => ({ x: through.x + side * reach.x, y: through.y + side * reach.y });
  return stroke(page, [[end(-1), end(1)]]);
}

/** Two fingers end `factor` times as far apart as they began. */
export function pinch(page, factor, { x, y } = pointAt(page)) {
  const widest = pointAt(page, 0.4).x;
  const [from, to] = factor > 1 ? [widest / factor, widest] : [widest, widest * factor];
  const finger = side => [from, to].map(reach => ({ x: x + side * reach, y }));
  return stroke(page, [finger(-1), finger(1)]);
}

/** Drags a reader's slider to a fraction of its track, counted from the left. */
export async function slideTo(page, fraction) {
  const track = await page.getByTestId('slider-track').filter({ visible: true }).boundingBox();
  const at = part => ({ x: track.x + track.width * part, y: track.y + track.height / 2 });
  await drag(page, at(0.5), at(fraction));
}
