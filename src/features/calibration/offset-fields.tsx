import Slider from '@react-native-community/slider';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/design-system/icon-button';
import { TextField } from '@/design-system/text-field';
import { colors, sizes, spacing, tones } from '@/design-system/tokens';
import { OFFSET_RANGE_DB } from '@/domain/calibration/calibration';
import type { LevelAverage } from '@/domain/calibration/level-average';
import { OFFSET_STEP_DB, stepOffset } from '@/domain/calibration/offset';
import { isInRange, parseDecimal } from '@/domain/input/decimal';
import { useFormatter } from '@/features/common/use-formatter';

type OffsetFieldsProps = {
  value: string;
  error?: string;
  onChangeText: (text: string) => void;
  average: LevelAverage | null;
};

/** The text is the only state; the slider and the step buttons read and rewrite it. */
export function OffsetFields({ average, ...fieldProps }: OffsetFieldsProps) {
  const { t, formatDb, formatSignedDb, formatNumber } = useFormatter();
  const typedDb = parseDecimal(fieldProps.value);
  const offsetDb = stepOffset(typedDb ?? 0, 0);
  const stepText = formatNumber(OFFSET_STEP_DB);
  const setOffset = (newOffsetDb: number) => fieldProps.onChangeText(formatSignedDb(newOffsetDb));
  const hint =
    average && typedDb !== null && isInRange(typedDb, OFFSET_RANGE_DB)
      ? t('calibration:offset.corrected', { levelDb: formatDb(average.levelDb + offsetDb) })
      : t('calibration:offset.hint', { maxDb: OFFSET_RANGE_DB.max });

  return (
    <>
      <TextField
        label={t('calibration:offset.label')}
        hint={hint}
        unit={t('units.db')}
        keypad="signedDecimal"
        {...fieldProps}
      />
      <View style={styles.stepper}>
        <IconButton
          icon="remove"
          accessibilityLabel={t('calibration:offset.decrease', { stepDb: stepText })}
          isOutlined
          isRepeatable
          isDisabled={offsetDb === OFFSET_RANGE_DB.min}
          onPress={() => setOffset(stepOffset(offsetDb, -1))}
        />
        <Slider
          accessibilityLabel={t('calibration:offset.slider')}
          accessibilityValue={{ text: `${formatSignedDb(offsetDb)} ${t('units.db')}` }}
          minimumValue={OFFSET_RANGE_DB.min}
          maximumValue={OFFSET_RANGE_DB.max}
          step={OFFSET_STEP_DB}
          value={offsetDb}
          onValueChange={setOffset}
          minimumTrackTintColor={colors.controlBorder}
          maximumTrackTintColor={colors.controlBorder}
          thumbTintColor={tones.primary.foreground}
          style={styles.slider}
        />
        <IconButton
          icon="add"
          accessibilityLabel={t('calibration:offset.increase', { stepDb: stepText })}
          isOutlined
          isRepeatable
          isDisabled={offsetDb === OFFSET_RANGE_DB.max}
          onPress={() => setOffset(stepOffset(offsetDb, 1))}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  stepper: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  slider: { flex: 1, height: sizes.touchTarget },
});
