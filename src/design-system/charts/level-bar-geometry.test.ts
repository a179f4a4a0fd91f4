import fc from 'fast-check';
import { expect, test } from 'vitest';

import { layoutLevelBar, LEVEL_BAR_LABEL_WIDTH } from './level-bar-geometry';

test('places ticks on a linear scale from 40 to 120 dB', () => {
  expect(layoutLevelBar([90, 80], 320).tickXs).toEqual([160, 200]);
});

test('draws one tick where the action level equals the limit', () => {
  expect(layoutLevelBar([85, 85], 320).tickXs).toEqual([180]);
});

test('keeps labels apart at any phone width', () => {
  const thresholdsArbitrary = fc.array(fc.integer({ min: 75, max: 95 }), { maxLength: 3 });
  fc.assert(
    fc.property(thresholdsArbitrary, fc.integer({ min: 240, max: 560 }), (thresholdsDb, width) => {
      const xs = layoutLevelBar(thresholdsDb, width)
        .labels.map(({ x }) => x)
        .sort((a, b) => a - b);
      return xs.every((x, index) => x - (xs[index - 1] ?? 0) > LEVEL_BAR_LABEL_WIDTH - 0.001);
    }),
  );
});
