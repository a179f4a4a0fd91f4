import { Dimensions } from 'react-native';

/** React Native's Jest preset reports a font scale of 2, at which tables are stacked. */
export function setFontScale(fontScale: number): void {
  Dimensions.set({ window: { ...Dimensions.get('window'), fontScale } });
}
