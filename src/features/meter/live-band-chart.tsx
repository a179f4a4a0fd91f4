import type { Formatter } from '@/application/localization/formatter';
import { BandChart } from '@/design-system/charts/band-chart';
import { getBandLevelDb, OCTAVE_BANDS_HZ } from '@/domain/acoustics/octave-bands';
import type { RoomTarget } from '@/domain/room-rating/room-target';
import { useApplication } from '@/features/common/application-context';
import { listChartBands } from '@/features/common/charts/chart-bands';
import { useFocusedStore } from '@/features/common/live/use-focused-store';
import { formatBand, formatRoomTarget } from '@/features/common/text/room-rating-text';
import { useFormatter } from '@/features/common/use-formatter';

function describeBands(levelsDb: readonly number[] | null, formatter: Formatter): string {
  if (levelsDb === null) return formatter.t('meter:chart.empty');
  const levels = OCTAVE_BANDS_HZ.map(
    (bandHz) =>
      `${formatBand(bandHz, formatter)} ${formatter.formatDb(getBandLevelDb(levelsDb, bandHz))}`,
  );
  return formatter.t('meter:chart.bands', { levels: levels.join('; ') });
}

/** The bars show the last second, so that they respond when plant is switched on or off. */
export function LiveBandChart({ target }: { target: RoomTarget | null }) {
  const { liveStore } = useApplication().recorder;
  const formatter = useFormatter();
  const levelsDb = useFocusedStore(
    liveStore,
    'recentSamples',
    (samples) => samples.at(-1)?.bandLevelsDb ?? null,
  );

  return (
    <BandChart
      height="fill"
      summary={describeBands(levelsDb, formatter)}
      bands={listChartBands(levelsDb, target)}
      targetLabel={target ? formatRoomTarget(target, formatter) : undefined}
    />
  );
}
