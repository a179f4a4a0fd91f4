import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { SessionFilter } from '@/application/ports/storage';
import { ChipGroup } from '@/design-system/chip-group';
import { Gutter } from '@/design-system/gutter';
import { IconButton } from '@/design-system/icon-button';
import { SearchField } from '@/design-system/search-field';
import { spacing } from '@/design-system/tokens';
import { useFormatter } from '@/features/common/use-formatter';

const STATUS_OPTIONS = ['all', 'overLimit', 'action', 'ok', 'inconclusive'] as const;

type ListFiltersProps = { filter: SessionFilter; onChange: (filter: SessionFilter) => void };

export function ListFilters({ filter, onChange }: ListFiltersProps) {
  const { t } = useFormatter();
  const [isExpanded, setIsExpanded] = useState(filter.status !== undefined);

  // Collapsing clears the status, so that a hidden filter never removes rows.
  function toggleStatusFilter(): void {
    if (filter.status) onChange({ search: filter.search });
    setIsExpanded(!isExpanded);
  }

  return (
    <View style={styles.filters}>
      <Gutter style={styles.searchLine}>
        <View style={styles.search}>
          <SearchField
            label={t('home:search')}
            shortLabel={t('home:searchShort')}
            value={filter.search ?? ''}
            onChangeText={(search) => onChange({ ...filter, search })}
          />
        </View>
        <IconButton
          isOutlined
          icon="filter"
          color={isExpanded ? 'primary' : 'secondary'}
          accessibilityLabel={t(isExpanded ? 'home:hideStatusFilter' : 'home:statusFilter')}
          onPress={toggleStatusFilter}
        />
      </Gutter>
      {isExpanded && (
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
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  filters: { gap: spacing.xs },
  searchLine: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  search: { flex: 1 },
});
