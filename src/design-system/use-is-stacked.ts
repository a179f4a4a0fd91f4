import { useWindowDimensions } from 'react-native';

const MIN_ROW_WIDTH = 360;
// Android reports 130% as the float 1.2999999523.
const STACKED_FONT_SCALE = 1.29;

/** True below 360 dp. */
export function useIsNarrow(): boolean {
  return useWindowDimensions().width < MIN_ROW_WIDTH;
}

/** True from 130% text. */
export function useIsLargeText(): boolean {
  return useWindowDimensions().fontScale >= STACKED_FONT_SCALE;
}

/** True where side-by-side content must become a column: below 360 dp or from 130% text. */
export function useIsStacked(): boolean {
  const isNarrow = useIsNarrow();
  return useIsLargeText() || isNarrow;
}
