import { StyleSheet, View } from 'react-native';

import { Button } from '@/design-system/button';
import { Metric } from '@/design-system/metric';
import { MetricGrid } from '@/design-system/metric-grid';
import { Note } from '@/design-system/note';
import { TextField } from '@/design-system/text-field';
import { spacing } from '@/design-system/tokens';
import { NO_VALUE } from '@/features/common/text/figures';
import { useFormatter } from '@/features/common/use-formatter';

import type { ReferenceReading } from './use-reference-reading';

export function ReferenceFields({ reading }: { reading: ReferenceReading }) {
  const { t, formatDb, formatSignedDb } = useFormatter();
  const { heldAverage, offset } = reading;

  return (
    <>
      <TextField
        label={t('calibration:reference.label')}
        hint={t('calibration:reference.hint')}
        unit={t('units.dbA')}
        keypad="decimal"
        {...reading.fieldProps}
      />
      {heldAverage && (
        <View style={styles.result}>
          <MetricGrid>
            <Metric
              label={t('calibration:reference.heldLevel')}
              value={formatDb(heldAverage.levelDb)}
              unit={t('units.dbA')}
            />
            <Metric
              label={t('calibration:reference.newOffset')}
              value={offset && 'offsetDb' in offset ? formatSignedDb(offset.offsetDb) : NO_VALUE}
              unit={t('units.db')}
              tone={offset?.status === 'outOfRange' ? 'overLimit' : 'primary'}
            />
            <Button
              variant="text"
              label={t('calibration:reference.retake')}
              onPress={reading.holdLiveAverage}
            />
          </MetricGrid>
          {heldAverage.steadiness === 'unsteady' && (
            <Note icon="alert" color="action" text={t('calibration:reference.unsteady')} />
          )}
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  result: { gap: spacing.sm },
});
