import { router } from 'expo-router';
import { StyleSheet } from 'react-native';

import type { SessionFilter } from '@/application/ports/storage';
import { Band } from '@/design-system/band';
import { Button } from '@/design-system/button';
import { spacing } from '@/design-system/tokens';
import { useFormatter } from '@/features/common/use-formatter';
import { useCsvExport } from '@/features/export/use-csv-export';

type HomeToolsProps = { filter: SessionFilter; canCompare: boolean; onCompare: () => void };

/** The actions that work on several sessions. The export contains those that match `filter`. */
export function HomeTools({ filter, canCompare, onCompare }: HomeToolsProps) {
  const { t } = useFormatter();
  const { exportRegister } = useCsvExport();
  const buttonProps = { variant: 'text', iconPosition: 'top', style: styles.tool } as const;

  return (
    <Band style={styles.row}>
      <Button
        {...buttonProps}
        icon="tasks"
        label={t('home:dailyExposure')}
        onPress={() => router.push('/assessments')}
      />
      <Button
        {...buttonProps}
        icon="compare"
        label={t('home:compare')}
        isDisabled={!canCompare}
        onPress={onCompare}
      />
      <Button
        {...buttonProps}
        icon="csv"
        label={t('home:exportRegister')}
        onPress={() => exportRegister(filter)}
      />
    </Band>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    gap: spacing.xs,
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.xs,
  },
  // Equal columns, except that a long word widens its own instead of breaking.
  tool: {
    minWidth: '30%',
    flexGrow: 1,
    flexShrink: 1,
    justifyContent: 'flex-start',
    paddingTop: spacing.xs + 2,
  },
});
