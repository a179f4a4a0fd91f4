import { describe, expect, test } from 'vitest';

import { colors, printColors, printTones, seriesStyles, tones } from './tokens';

/** WCAG 2.2, "relative luminance". */
function getLuminance(hexColor: string): number {
  return [0.2126, 0.7152, 0.0722].reduce((luminance, weight, index) => {
    const channel = parseInt(hexColor.slice(1 + index * 2, 3 + index * 2), 16) / 255;
    return (
      luminance +
      weight * (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4)
    );
  }, 0);
}

function getContrast(first: string, second: string): number {
  const luminances = [getLuminance(first), getLuminance(second)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

function getLowestContrast(foregrounds: string[], backgrounds: string[]): number {
  return Math.min(
    ...foregrounds.flatMap((foreground) =>
      backgrounds.map((background) => getContrast(foreground, background)),
    ),
  );
}

const TEXT_COLORS = [colors.text, colors.textSecondary, colors.textTertiary];
const SURFACES = [colors.background, colors.surface, colors.surfacePressed, colors.surfaceSelected];

describe('text contrast of 4.5:1', () => {
  test('is computed as published for #767676 on white', () => {
    expect(getContrast('#767676', '#FFFFFF')).toBeCloseTo(4.54, 2);
  });

  test('holds for text on every surface', () => {
    expect(getLowestContrast(TEXT_COLORS, SURFACES)).toBeGreaterThanOrEqual(4.5);
  });

  test('holds for placeholders', () => {
    expect(getContrast(colors.textDisabled, colors.surface)).toBeGreaterThanOrEqual(4.5);
  });

  test('holds for the primary button', () => {
    expect(getContrast(colors.textOnPrimary, tones.primary.foreground)).toBeGreaterThanOrEqual(4.5);
  });

  test.each(Object.entries(tones))(
    'holds for the %s tone',
    (_name, { foreground, tint, heroFill }) => {
      expect(
        getLowestContrast([foreground, ...TEXT_COLORS], [tint, heroFill, ...SURFACES]),
      ).toBeGreaterThanOrEqual(4.5);
    },
  );

  test.each(Object.entries(printTones))(
    'holds for the %s tone in print',
    (_name, { foreground, tint }) => {
      const foregrounds = [foreground, printColors.text, printColors.textSecondary];
      expect(
        getLowestContrast(foregrounds, [tint, printColors.background, printColors.surface]),
      ).toBeGreaterThanOrEqual(4.5);
    },
  );
});

describe('graphic contrast of 3:1', () => {
  test('holds for control borders', () => {
    expect(getLowestContrast([colors.controlBorder], SURFACES)).toBeGreaterThanOrEqual(3);
  });

  test.each(seriesStyles)(
    'holds for the series $color on screen and in print',
    ({ color, printColor }) => {
      expect(getContrast(color, colors.background)).toBeGreaterThanOrEqual(3);
      expect(getContrast(printColor, printColors.background)).toBeGreaterThanOrEqual(3);
    },
  );
});
