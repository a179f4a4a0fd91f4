import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import { BandChart } from '@/design-system/charts/band-chart';
import { LevelChart } from '@/design-system/charts/level-chart';
import { SeriesLegend } from '@/design-system/charts/series-legend';
import { DataRow } from '@/design-system/data-row';
import { Footnotes } from '@/design-system/footnotes';
import { Gutter } from '@/design-system/gutter';
import { Hero } from '@/design-system/hero';
import { Metric } from '@/design-system/metric';
import { MetricGrid } from '@/design-system/metric-grid';
import { Section } from '@/design-system/section';
import { SectionHeader } from '@/design-system/section-header';
import { TextTable } from '@/design-system/text-table';
import { spacing } from '@/design-system/tokens';
import { getStatusTone } from '@/features/common/results/status-tone';
import { useFormatter } from '@/features/common/use-formatter';

import type { BandChangesText, LeqChangeText } from './change-text';
import type { ComparisonText } from './comparison-text';

export function LeqChangeHero({ change }: { change: LeqChangeText }) {
  const { messages, figures, ...heroProps } = change;
  return (
    <Hero
      {...heroProps}
      message={messages.join(' ')}
      footer={
        <MetricGrid columnCount={2}>
          {figures.map((figure) => (
            <Metric key={figure.label} {...figure} />
          ))}
        </MetricGrid>
      }
    />
  );
}

export function SessionsSection({ sessions }: Pick<ComparisonText, 'sessions'>) {
  const { t } = useFormatter();
  return (
    <Section>
      {sessions.map(({ id, title, status, startedAt, conditions }) => {
        const statusLabel = t(`exposure:status.${status}`);
        return (
          <DataRow
            key={id}
            tone={getStatusTone(status)}
            title={title}
            badgeLabel={statusLabel}
            caption={`${startedAt}\n${conditions}`}
            accessibilityLabel={[title, statusLabel, startedAt, conditions].join(', ')}
            onPress={() => router.push({ pathname: '/session/[id]', params: { id } })}
          />
        );
      })}
    </Section>
  );
}

export function TimelinesSection({ text }: { text: ComparisonText }) {
  const { t, formatStopwatch } = useFormatter();
  return (
    <View>
      <SectionHeader variant="heading" title={t('compare:timelines')} />
      <Gutter>
        <LevelChart
          {...text.chart}
          summary={text.chartSummary}
          height={200}
          formatTime={formatStopwatch}
        />
        <SeriesLegend labels={text.sessions.map((session) => session.title)} />
      </Gutter>
      <Footnotes notes={[t('compare:timelineNote')]} />
    </View>
  );
}

export function MetricsSection({ metrics }: Pick<ComparisonText, 'metrics'>) {
  const { t } = useFormatter();
  return (
    <View>
      <SectionHeader variant="heading" title={t('compare:metrics')} />
      <TextTable {...metrics} columnFlexes={[1.5]} />
      {metrics.note && <Footnotes notes={[metrics.note]} />}
    </View>
  );
}

export function BandChangesSection({ changes }: { changes: BandChangesText }) {
  const { t } = useFormatter();
  return (
    <View>
      <SectionHeader variant="heading" title={t('bands:title')} />
      <Gutter style={styles.bandChart}>
        <BandChart bands={changes.chartBands} summary={t('compare:bands.summary')} height={200} />
        <SeriesLegend shape="bar" labels={changes.ratings} />
      </Gutter>
      <TextTable {...changes} columnFlexes={[1.4, 1, 1, 3]} />
      <Footnotes notes={changes.notes} />
    </View>
  );
}

const styles = StyleSheet.create({
  bandChart: { paddingBottom: spacing.lg },
});
