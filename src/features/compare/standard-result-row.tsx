import { StyleSheet, View } from 'react-native';

import type { Formatter } from '@/application/localization/formatter';
import { AppText } from '@/design-system/app-text';
import { DataRow } from '@/design-system/data-row';
import { Metric } from '@/design-system/metric';
import { MetricGrid } from '@/design-system/metric-grid';
import { spacing } from '@/design-system/tokens';
import { calculatePelDosePct, type ExposurePeriod } from '@/domain/exposure/dose';
import { getStandard } from '@/domain/exposure/standard';
import type { Session } from '@/domain/session/session';
import { getStatusTone } from '@/features/common/results/status-tone';
import {
  describeFigure,
  type Figure,
  getFigure,
  getPelDoseLabel,
} from '@/features/common/text/figures';
import { describeVerdict } from '@/features/common/text/verdict-text';
import { useFormatter } from '@/features/common/use-formatter';

type StandardResultRowProps = { result: Session; histogram: readonly ExposurePeriod[] };

function listFigures({ result, histogram }: StandardResultRowProps, formatter: Formatter) {
  const figures: Figure[] = [
    getFigure('twaShort', result, formatter),
    getFigure('shiftDose', result, formatter),
  ];
  if (result.standardId !== 'osha') return figures;

  const pelDose = {
    ...getFigure('shiftDose', { ...result, dosePct: calculatePelDosePct(histogram) }, formatter),
    label: getPelDoseLabel(result.overloadSec > 0, formatter.t),
  };
  return [...figures, pelDose];
}

export function StandardResultRow(props: StandardResultRowProps) {
  const formatter = useFormatter();
  const { t } = formatter;
  const { result } = props;
  const standard = getStandard(result.standardId);
  const { status, reasons, advice } = describeVerdict(result, standard, t);
  const statusLabel = t(`exposure:status.${status}`);
  const figures = listFigures(props, formatter);
  // The reasons after the deciding rule apply to every standard, so the screen shows them once.
  const explanation = result.verdict === 'ok' ? advice : reasons[0];
  const figureLabels = figures.map(describeFigure);

  return (
    <DataRow
      tone={getStatusTone(status)}
      title={standard.citation}
      badgeLabel={statusLabel}
      caption={t('compare:standards.parameters', { replace: standard })}
      accessibilityLabel={[standard.citation, statusLabel, ...figureLabels, explanation].join(', ')}
    >
      <View style={styles.details}>
        <MetricGrid columnCount={2}>
          {figures.map((figure) => (
            <Metric key={figure.label} {...figure} />
          ))}
        </MetricGrid>
        <AppText variant="caption" color="secondary">
          {explanation}
        </AppText>
      </View>
    </DataRow>
  );
}

const styles = StyleSheet.create({
  details: { gap: spacing.sm },
});
