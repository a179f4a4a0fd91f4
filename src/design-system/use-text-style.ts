import { useTranslation } from 'react-i18next';
import type { TextStyle } from 'react-native';

import { fontFamilies } from './fonts';
import { type TextVariant, typography } from './tokens';

/** Wanted Sans has no kana or Han glyphs. */
const SYSTEM_FONT_LANGUAGES = ['ja', 'zh-Hans'];

/** The variant's font for the current language. For text that `AppText` cannot render. */
export function useTextStyle(variant: TextVariant): TextStyle {
  const { i18n } = useTranslation('common');
  const { fontWeight, letterSpacing, ...metrics } = typography[variant];

  // Each bundled file is one weight; adding fontWeight makes Android fall back to the system font.
  return SYSTEM_FONT_LANGUAGES.includes(i18n.language)
    ? { ...metrics, fontWeight }
    : { ...metrics, letterSpacing, fontFamily: fontFamilies[fontWeight] };
}
