import type { ChartBand } from '@/design-system/charts/band-chart-geometry';
import { isLessCertainBand, OCTAVE_BANDS_HZ } from '@/domain/acoustics/octave-bands';
import { calculateCurveLevelsDb } from '@/domain/room-rating/rating-curves';
import type { RoomTarget } from '@/domain/room-rating/room-target';

export function listChartBands(
  bandLevelsDb: readonly number[] | null,
  target: RoomTarget | null,
): ChartBand[] {
  const targetLevelsDb = target && calculateCurveLevelsDb(target);
  return OCTAVE_BANDS_HZ.map((bandHz, bandIndex) => ({
    label: bandHz < 1000 ? String(bandHz) : `${bandHz / 1000}k`,
    levelDb: bandLevelsDb?.[bandIndex] ?? null,
    targetDb: targetLevelsDb?.[bandIndex],
    isLessCertain: isLessCertainBand(bandHz),
  }));
}
