import { router } from 'expo-router';
import { StyleSheet } from 'react-native';

import type { SessionFilter } from '@/application/ports/storage';
import { Button, type ButtonAction } from '@/design-system/button';
import { Panel } from '@/design-system/panel';
import { spacing } from '@/design-system/tokens';
import { useIsLargeText } from '@/design-system/use-is-stacked';
import { useFormatter } from '@/features/common/use-formatter';
import { useCsvExport } from '@/features/export/use-csv-export';

type HomeToolsProps = { filter: SessionFilter; canCompare: boolean; onCompare: () => void };

/** The columns are equal, except that a long word widens its own instead of breaking. */
function ToolButton(props: ButtonAction & { isDisabled?: boolean }) {
  const flexShrink = props.label.includes(' ') ? 1 : 0;
  return (
    <Button variant="text" iconPosition="top" style={[styles.tool, { flexShrink }]} {...props} />
  );
}

/** The actions that work on several sessions. The export contains those that match `filter`. */
export function HomeTools({ filter, canCompare, onCompare }: HomeToolsProps) {
  const { t } = useFormatter();
  const { exportRegister } = useCsvExport();
  const isLargeText = useIsLargeText();

  return (
    <Panel style={[styles.row, isLargeText && styles.wrapping]}>
      <ToolButton
        icon="tasks"
        label={t('home:dailyExposure')}
        onPress={() => router.push('/assessments')}
      />
      <ToolButton
        icon="compare"
        label={t('home:compare')}
        isDisabled={!canCompare}
        onPress={onCompare}
      />
      <ToolButton
        icon="csv"
        label={t('home:exportRegister')}
        onPress={() => exportRegister(filter)}
      />
    </Panel>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    justifyContent: 'space-around',
    gap: spacing.xs,
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.xs,
  },
  wrapping: { flexWrap: 'wrap' },
  tool: {
    minWidth: '30%',
    justifyContent: 'flex-start',
    paddingTop: spacing.xs + 2,
  },
});
