import { View } from 'react-native';

import { SectionHeader } from '@/design-system/section-header';
import { Table } from '@/design-system/table';
import { getStandard, STANDARD_IDS, type StandardId } from '@/domain/exposure/standard';
import { useFormatter } from '@/features/common/use-formatter';

/** The daily values of all standards side by side. */
export function StandardsOverview({ highlightedId }: { highlightedId: StandardId }) {
  const { t } = useFormatter();
  const rows = STANDARD_IDS.map(getStandard).map((standard) => ({
    key: standard.id,
    isHighlighted: standard.id === highlightedId,
    cells: [
      standard.label,
      [standard.actionDb, standard.upperActionDb].filter((levelDb) => levelDb !== null).join(' / '),
      String(standard.limitDb),
      `${standard.exchangeDb} ${t('units.db')}`,
    ],
  }));
  const columnNames = ['standard', 'actionLevel', 'limit', 'exchangeRate'] as const;

  return (
    <View>
      <SectionHeader title={t('standards:overview')} trailingText={t('units.dbA')} />
      <Table
        columns={columnNames.map((name) => ({ title: t(`exposure:parameter.${name}`) }))}
        rows={rows}
      />
    </View>
  );
}
