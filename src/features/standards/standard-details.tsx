import { View } from 'react-native';

import { AppText } from '@/design-system/app-text';
import { DataRow } from '@/design-system/data-row';
import { Footnotes } from '@/design-system/footnotes';
import { Gutter } from '@/design-system/gutter';
import { Hero } from '@/design-system/hero';
import { KeyValueRow } from '@/design-system/key-value-row';
import { Metric } from '@/design-system/metric';
import { MetricGrid } from '@/design-system/metric-grid';
import { Section } from '@/design-system/section';
import { SectionHeader } from '@/design-system/section-header';
import { Table } from '@/design-system/table';
import { getThresholdDb, type Standard } from '@/domain/exposure/standard';
import { useSettings } from '@/features/common/application-context';
import { listStandardParameters } from '@/features/common/text/standard-parameters';
import { useFormatter } from '@/features/common/use-formatter';

import { listDutyTiers, listExposureTimeRows } from './standard-text';

/** The parameters of the daily exposure, which the hero shows. */
const DAILY_PARAMETER_NAMES = [
  'criterion',
  'exchangeRate',
  'actionLevel',
  'upperActionLevel',
  'limit',
];

export function StandardDetails({ standard }: { standard: Standard }) {
  const formatter = useFormatter();
  const { t } = formatter;
  const { doseThreshold, defaultStandardId } = useSettings();
  const thresholdDb = getThresholdDb(standard, doseThreshold);
  const parameters = listStandardParameters(standard, thresholdDb, t);
  const dailyParameters = parameters.filter(({ name }) => DAILY_PARAMETER_NAMES.includes(name));
  const otherParameters = parameters.filter((parameter) => !dailyParameters.includes(parameter));

  return (
    <>
      <Gutter>
        <Hero
          tone="primary"
          caption={t(`exposure:standardRegion.${standard.id}`)}
          trailingText={standard.id === defaultStandardId ? t('standards:default') : undefined}
          footer={
            <MetricGrid columnCount={2}>
              {dailyParameters.map(({ name, label, value }) => (
                <Metric key={name} label={label} value={value} />
              ))}
            </MetricGrid>
          }
        >
          <AppText role="heading" variant="title">
            {standard.citation}
          </AppText>
        </Hero>
      </Gutter>
      <View>
        <SectionHeader title={t('standards:exposureTime.title')} />
        <Table
          columns={[
            { title: t('standards:exposureTime.level') },
            { title: t('standards:exposureTime.fullDay') },
            { title: t('exposure:figure.allowedTime'), flex: 1.2 },
          ]}
          rows={listExposureTimeRows(standard, formatter)}
        />
        <Footnotes notes={[t(`standards:note.${standard.id}`)]} />
      </View>
      <Section
        title={t('standards:otherParameters')}
        footnote={thresholdDb === standard.thresholdDb ? undefined : t('standards:customThreshold')}
      >
        {otherParameters.map(({ name, label, value }) => (
          <KeyValueRow key={name} label={label} value={value} />
        ))}
      </Section>
      <Section title={t('exposure:nextSteps.title')}>
        {listDutyTiers(standard, t).map(({ tone, title, duty }) => (
          <DataRow key={title} tone={tone} title={title} accessibilityLabel={`${title}, ${duty}`}>
            <AppText color="secondary">{duty}</AppText>
          </DataRow>
        ))}
      </Section>
    </>
  );
}
