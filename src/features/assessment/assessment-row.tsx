import { router } from 'expo-router';

import { DataRow } from '@/design-system/data-row';
import { Metric } from '@/design-system/metric';
import { MetricGrid } from '@/design-system/metric-grid';
import type { Assessment } from '@/domain/assessment/assessment';
import { assessDailyExposure } from '@/domain/assessment/daily-exposure';
import { getStandard } from '@/domain/exposure/standard';
import { getResultStatus } from '@/domain/exposure/verdict';
import { getStatusTone } from '@/features/common/results/status-tone';
import { describeFigure } from '@/features/common/text/figures';
import { useFormatter } from '@/features/common/use-formatter';

import { listDailyFigures } from './assessment-text';

export function AssessmentRow({ assessment }: { assessment: Assessment }) {
  const formatter = useFormatter();
  const { t } = formatter;
  const exposure = assessDailyExposure(assessment);
  const status = exposure && getResultStatus(exposure);
  const badgeLabel = status ? t(`exposure:status.${status}`) : undefined;
  const figures = exposure ? listDailyFigures(exposure, formatter).slice(0, 2) : [];
  const details = [
    getStandard(assessment.standardId).label,
    ...(exposure
      ? [
          t('assessment:taskCount', { count: exposure.tasks.length }),
          formatter.formatDuration(exposure.durationSec),
        ]
      : [t('assessment:tasks.emptyTitle')]),
  ];

  return (
    <DataRow
      tone={status ? getStatusTone(status) : 'neutral'}
      title={assessment.name}
      badgeLabel={badgeLabel}
      caption={details.join(' · ')}
      accessibilityLabel={[assessment.name, badgeLabel, ...details, ...figures.map(describeFigure)]
        .filter(Boolean)
        .join(', ')}
      onPress={() => router.push(`/assessment/${assessment.id}`)}
    >
      {exposure && (
        <MetricGrid columnCount={2}>
          {figures.map((figure) => (
            <Metric key={figure.label} {...figure} isInline />
          ))}
        </MetricGrid>
      )}
    </DataRow>
  );
}
