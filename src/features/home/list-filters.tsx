import { StyleSheet, View } from 'react-native';

import type { SessionFilter } from '@/application/ports/storage';
import { ChipGroup } from '@/design-system/chip-group';
import { Gutter } from '@/design-system/gutter';
import { SearchField } from '@/design-system/search-field';
import { spacing } from '@/design-system/tokens';
import { useFormatter } from '@/features/common/use-formatter';

const STATUS_OPTIONS = ['all', 'overLimit', 'action', 'ok', 'inconclusive'] as const;

type ListFiltersProps = { filter: SessionFilter; onChange: (filter: SessionFilter) => void };

export function ListFilters({ filter, onChange }: ListFiltersProps) {
  const { t } = useFormatter();

  return (
    <View style={styles.filters}>
      <Gutter>
        <SearchField
          label={t('home:search')}
          value={filter.search ?? ''}
          onChangeText={(search) => onChange({ ...filter, search })}
        />
      </Gutter>
      <ChipGroup
        isScrollable
        accessibilityLabel={t('home:statusFilter')}
        options={STATUS_OPTIONS.map((value) => ({
          value,
          label: value === 'all' ? t('home:allStatuses') : t(`exposure:status.${value}`),
        }))}
        value={filter.status ?? 'all'}
        onSelect={(value) => onChange({ ...filter, status: value === 'all' ? undefined : value })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  filters: { gap: spacing.xs },
});
