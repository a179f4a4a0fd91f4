import { StyleSheet, View } from 'react-native';
import { CircularProgress } from 'react-native-circular-progress';

import { AppPressable, type PressHandler } from '../app-pressable';
import { AppText } from '../app-text';
import { colors, tones } from '../tokens';

const SIZE = 76;
const STROKE_WIDTH = 6;
/** The longest value that fits the ring at the larger text size, as in "99.9%". */
const MAX_LARGE_VALUE_LENGTH = 5;

type DoseRingProps = {
  /** Above 100 the ring stays full and takes the over-limit tone. */
  percent: number;
  /** The formatted percentage. */
  value: string;
  label: string;
  /** Opens an explanation. */
  onPress: PressHandler;
};

export function DoseRing({ percent, value, label, onPress }: DoseRingProps) {
  return (
    <AppPressable accessibilityLabel={`${label} ${value}`} onPress={onPress}>
      <CircularProgress
        size={SIZE}
        width={STROKE_WIDTH}
        rotation={0}
        fill={percent}
        tintColor={tones[percent > 100 ? 'overLimit' : 'primary'].foreground}
        backgroundColor={colors.hairline}
      />
      <View style={styles.texts}>
        <AppText
          variant={value.length > MAX_LARGE_VALUE_LENGTH ? 'captionStrong' : 'bodyStrong'}
          isTabular
          allowFontScaling={false}
          numberOfLines={1}
          adjustsFontSizeToFit
        >
          {value}
        </AppText>
        <AppText
          variant="small"
          color="tertiary"
          allowFontScaling={false}
          numberOfLines={1}
          adjustsFontSizeToFit
        >
          {label}
        </AppText>
      </View>
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  texts: {
    position: 'absolute',
    width: SIZE,
    height: SIZE,
    padding: STROKE_WIDTH,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
