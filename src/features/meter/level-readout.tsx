import { memo, useMemo } from 'react';

import type { LiveStore } from '@/application/recording/measurement';
import { LevelBar } from '@/design-system/charts/level-bar';
import { HeroReading } from '@/design-system/hero-reading';
import type { Tone } from '@/design-system/tokens';
import { getStandard, type StandardId } from '@/domain/exposure/standard';
import { listThresholds } from '@/features/common/charts/thresholds';
import { useFocusedStore } from '@/features/common/live/use-focused-store';
import { NO_VALUE } from '@/features/common/text/figures';
import { useFormatter } from '@/features/common/use-formatter';

type LevelReadoutProps = {
  liveStore: LiveStore;
  standardId: StandardId;
  tone: Tone;
  hasLevelBar?: boolean;
};

/** The only part of the Meter that renders between two samples. */
export const LevelReadout = memo(function LevelReadout({
  liveStore,
  standardId,
  tone,
  hasLevelBar = true,
}: LevelReadoutProps) {
  const { t, formatDb } = useFormatter();
  const levelDb = useFocusedStore(liveStore, 'level', (level) => level?.levelDb ?? null);
  const thresholdsDb = useMemo(
    () => listThresholds(getStandard(standardId), t).map((threshold) => threshold.levelDb),
    [standardId, t],
  );

  return (
    <>
      <HeroReading value={levelDb === null ? NO_VALUE : formatDb(levelDb)} unit={t('units.dbA')} />
      {hasLevelBar && <LevelBar levelDb={levelDb} thresholdsDb={thresholdsDb} tone={tone} />}
    </>
  );
});
