import { View } from 'react-native';

import { type ForegroundColor, getForegroundColor } from './app-text';
import { iconGlyphs } from './icon-glyphs';
import { sizes } from './tokens';

const STROKE_WIDTH = 1.9;

export type IconName = keyof typeof iconGlyphs;

type IconProps = { name: IconName; color?: ForegroundColor; size?: number };

/** Decorative: the adjacent text or the enclosing control carries the accessible name. */
export function Icon({ name, color = 'default', size = sizes.icon }: IconProps) {
  const Glyph = iconGlyphs[name];

  return (
    <View aria-hidden>
      <Glyph color={getForegroundColor(color)} size={size} strokeWidth={STROKE_WIDTH} />
    </View>
  );
}
