import fc from 'fast-check';
import { expect, test } from 'vitest';

import { layoutBandChart } from './band-chart-geometry';

const SIZE = { width: 288, height: 168 };

test('flags only the bars that exceed their target', () => {
  const { bands } = layoutBandChart(
    [44, 45, 45.1].map((levelDb) => ({ label: '', levelDb, targetDb: 45 })),
    SIZE,
  );
  expect(bands.map(({ bar }) => bar?.isAboveTarget)).toEqual([false, false, true]);
});

test('draws no bar for a band without a level', () => {
  expect(layoutBandChart([{ label: '63', levelDb: null }], SIZE).bands[0]?.bar).toBeNull();
});

test('draws no curve without a target', () => {
  expect(layoutBandChart([{ label: '63', levelDb: 50 }], SIZE).targetPath).toBe('');
});

test('keeps the bars of two series visible, apart and inside the plot', () => {
  const levelArbitrary = fc.double({ min: 0, max: 130, noNaN: true });
  const bandArbitrary = fc.record({
    label: fc.constant(''),
    levelDb: levelArbitrary,
    secondLevelDb: levelArbitrary,
  });
  fc.assert(
    fc.property(fc.array(bandArbitrary, { minLength: 8, maxLength: 8 }), (chartBands) => {
      const { plot, bands } = layoutBandChart(chartBands, SIZE);
      const bars = bands
        .flatMap(({ bar, secondBar }) => [bar, secondBar])
        .filter((bar) => bar !== null);
      expect(bars).toHaveLength(16);
      let previousRight = plot.left;
      for (const { x, y, width, height } of bars) {
        expect(x).toBeGreaterThan(previousRight);
        expect(y).toBeGreaterThan(plot.top);
        expect(height).toBeGreaterThan(2);
        previousRight = x + width;
      }
      expect(previousRight).toBeLessThan(plot.right);
    }),
  );
});
