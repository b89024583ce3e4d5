import { confined, NO_ZOOM, zoomedAbout } from '../ZoomTransform';

const FRAME = { width: 400, height: 800 };

test('what lies under the fingers stays there, in one step or in two', () => {
  const focus = { x: 100, y: 500 };
  const fourfold = { scale: 4, x: 300, y: -300 };
  expect(zoomedAbout(NO_ZOOM, 4, focus, FRAME)).toEqual(fourfold);
  expect(zoomedAbout(zoomedAbout(NO_ZOOM, 2, focus, FRAME), 4, focus, FRAME)).toEqual(fourfold);
  expect(zoomedAbout(fourfold, 0.2, focus, FRAME)).toEqual(NO_ZOOM);
});

test('a page can be moved only until its edge meets the edge of the screen', () => {
  const page = { width: 400, height: 600 };
  expect(confined({ scale: 2, x: 999, y: -999 }, page, FRAME)).toEqual({
    scale: 2,
    x: 200,
    y: -200,
  });
});
