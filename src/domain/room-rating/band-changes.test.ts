import { describe, expect, test } from 'vitest';

import { calculateBandChanges } from './band-changes';

describe('calculateBandChanges', () => {
  test.each([
    [64.1, 61.1, -3, 'lower'],
    [64.1, 61.2, -2.9, 'noClearDifference'],
    [61.1, 64, 2.9, 'noClearDifference'],
    [61.1, 64.1, 3, 'higher'],
  ])('reports %d dB to %d dB as %d dB, %s', (beforeDb, afterDb, changeDb, direction) => {
    const createSpectrum = (levelDb: number) => [50, levelDb, 50, 50, 50, 50, 50, 50];

    const changes = calculateBandChanges(createSpectrum(beforeDb), createSpectrum(afterDb));

    expect(changes[1]).toEqual({ bandHz: 125, changeDb, direction });
  });
});
