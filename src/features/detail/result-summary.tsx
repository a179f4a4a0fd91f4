import { Banner } from '@/design-system/banner';
import { Gutter } from '@/design-system/gutter';
import { MetricGrid } from '@/design-system/metric-grid';
import { useIsStacked } from '@/design-system/use-is-stacked';
import { getStandard } from '@/domain/exposure/standard';
import type { Session } from '@/domain/session/session';
import { FigureMetric } from '@/features/common/results/figure-metric';
import { VerdictHero } from '@/features/common/results/verdict-hero';
import type { VerdictText } from '@/features/common/text/verdict-text';
import { useFormatter } from '@/features/common/use-formatter';

const HERO_FIGURES = ['twa', 'shiftDose', 'allowedTime'] as const;
const LEVEL_FIGURES = ['leq', 'max', 'peak', 'lcPeak'] as const;

export function ResultSummary({ session, verdict }: { session: Session; verdict: VerdictText }) {
  const { t } = useFormatter();
  const isStacked = useIsStacked();

  return (
    <Gutter>
      <VerdictHero
        verdict={verdict}
        standard={getStandard(session.standardId)}
        trailingText={session.calibratedAt === null ? t('exposure:calibration.none') : undefined}
      >
        {HERO_FIGURES.map((id) => (
          <FigureMetric key={id} id={id} result={session} />
        ))}
      </VerdictHero>
      {session.wasRecovered && <Banner tone="neutral" message={t('detail:quality.recovered')} />}
      {/* After an overload the labels say "at least", and four no longer fit on a line. */}
      <MetricGrid columnCount={isStacked || session.overloadSec > 0 ? 2 : undefined}>
        {LEVEL_FIGURES.map((id) => (
          <FigureMetric key={id} id={id} result={session} hasUnit={false} />
        ))}
      </MetricGrid>
    </Gutter>
  );
}
