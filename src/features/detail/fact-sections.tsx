import { router } from 'expo-router';

import { KeyValueRow } from '@/design-system/key-value-row';
import { Section } from '@/design-system/section';
import type { SessionDetail } from '@/features/common/queries/load-session-detail';
import {
  type FactRow,
  listMeasurementRows,
  listMetadataRows,
  listQualityRows,
} from '@/features/common/text/fact-rows';
import { useFormatter } from '@/features/common/use-formatter';

function renderRows(rows: FactRow[]) {
  return rows.map((row) => <KeyValueRow key={row.label} {...row} />);
}

export function FactSections({ detail }: { detail: SessionDetail }) {
  const { session } = detail;
  const formatter = useFormatter();
  const { t } = formatter;

  return (
    <>
      <Section
        variant="heading"
        title={t('detail:measurement.title')}
        footnote={t('detail:measurement.assumption', {
          hours: formatter.formatNumber(session.shiftHours),
        })}
      >
        {renderRows(listMeasurementRows(detail, formatter))}
      </Section>
      <Section
        variant="heading"
        title={t('detail:metadata.title')}
        action={{ label: t('edit'), onPress: () => router.push(`/session/${session.id}/edit`) }}
      >
        {renderRows(listMetadataRows(session, formatter))}
      </Section>
      <Section
        variant="heading"
        title={t('detail:quality.title')}
        footnote={t('exposure:disclaimer.short')}
      >
        {renderRows(listQualityRows(detail, formatter))}
      </Section>
    </>
  );
}
