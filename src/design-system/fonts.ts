import type { FontWeight } from './tokens';

export const fontFamilies = {
  '500': 'WantedSans-Medium',
  '700': 'WantedSans-Bold',
  '800': 'WantedSans-ExtraBold',
} as const satisfies Record<FontWeight, string>;

/** The argument for expo-font's `useFonts`. */
export const fontAssets = {
  [fontFamilies['500']]: require('../../assets/fonts/WantedSans-Medium.otf'),
  [fontFamilies['700']]: require('../../assets/fonts/WantedSans-Bold.otf'),
  [fontFamilies['800']]: require('../../assets/fonts/WantedSans-ExtraBold.otf'),
};
