import { renderHook } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { useIsStacked } from './use-is-stacked';

test.each([
  { width: 360, fontScale: 1.15, expected: false },
  { width: 359, fontScale: 1, expected: true },
  { width: 390, fontScale: Math.fround(1.3), expected: true },
  { width: 390, fontScale: 2, expected: true },
])('returns $expected at $width dp and font scale $fontScale', ({ width, fontScale, expected }) => {
  Dimensions.set({ window: { width, height: 844, scale: 2, fontScale } });

  expect(renderHook(useIsStacked).result.current).toBe(expected);
});
