import { sumBy } from 'es-toolkit';
import fc from 'fast-check';
import { planPage, planThumbnail } from '../imagePlan';

const anySize = fc.record({
  width: fc.integer({ min: 1, max: 10_000 }),
  height: fc.integer({ min: 1, max: 60_000 }),
});

describe('the image plan', () => {
  test('gives a large photo a view and a full size', () => {
    expect(planPage({ width: 6000, height: 4000 })).toMatchObject({
      view: { width: 1200, height: 800 },
      full: { width: 4096, height: 2731 },
    });
  });

  test('keeps an 800×20,000 strip 800 wide, in five slices, and shows its top on the card', () => {
    const strip = { width: 800, height: 20_000 };
    const { view, full } = planPage(strip);

    expect(view.cuts.map(cut => cut.size)).toEqual(Array(5).fill({ width: 800, height: 4000 }));
    expect(full).toBeNull();
    expect(planThumbnail(strip).region).toEqual({ x: 0, y: 0, width: 800, height: 1200 });
  });

  test('covers every row once, never enlarges, and stays inside the source', () => {
    fc.assert(
      fc.property(anySize, source => {
        const renditions = Object.values(planPage(source)).filter(Boolean);
        for (const { cuts, height } of renditions) {
          expect(sumBy(cuts, cut => cut.region.height)).toBe(source.height);
          expect(sumBy(cuts, cut => cut.size.height)).toBe(height);
        }
        for (const { region, size } of [
          planThumbnail(source),
          ...renditions.flatMap(r => r.cuts),
        ]) {
          expect(size.width).toBeLessThanOrEqual(Math.min(region.width, 4096));
          expect(size.height).toBeLessThanOrEqual(Math.min(region.height, 4096));
          expect(region.x + region.width).toBeLessThanOrEqual(source.width);
          expect(region.y + region.height).toBeLessThanOrEqual(source.height);
        }
      }),
      { seed: 3, numRuns: 300 },
    );
  });
});
