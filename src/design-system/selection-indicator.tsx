import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { Icon } from './icon';
import { colors, durationsMs, radii, sizes, tones } from './tokens';

export type SelectionControl = 'switch' | 'radio' | 'checkbox';

const THUMB_TRAVEL = 20;

/** Draws a control's state. The enclosing row is the touch target and has the role. */
export function SelectionIndicator({
  control,
  isChecked,
}: {
  control: SelectionControl;
  isChecked: boolean;
}) {
  if (control === 'switch') return <SwitchIndicator isChecked={isChecked} />;

  if (control === 'radio') {
    return (
      <View style={[styles.box, styles.round, isChecked && styles.checkedOutline]}>
        {isChecked && <View style={styles.radioDot} />}
      </View>
    );
  }

  return (
    <View style={[styles.box, isChecked && styles.checkedFill]}>
      {isChecked && <Icon name="check" color="onPrimary" size={sizes.iconSmall} />}
    </View>
  );
}

function SwitchIndicator({ isChecked }: { isChecked: boolean }) {
  const thumbPosition = useAnimatedStyle(() => ({
    transform: [
      { translateX: withTiming(isChecked ? THUMB_TRAVEL : 0, { duration: durationsMs.fast }) },
    ],
  }));

  return (
    <View style={[styles.track, isChecked && styles.checkedFill]}>
      <Animated.View style={[styles.thumb, isChecked && styles.checkedThumb, thumbPosition]} />
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderRadius: radii.control,
    borderColor: colors.controlBorder,
  },
  round: { borderRadius: radii.pill },
  checkedOutline: { borderColor: tones.primary.foreground },
  checkedFill: { borderColor: tones.primary.foreground, backgroundColor: tones.primary.foreground },
  radioDot: {
    width: 12,
    height: 12,
    borderRadius: radii.pill,
    backgroundColor: tones.primary.foreground,
  },
  track: {
    width: 50,
    padding: 3,
    borderWidth: 2,
    borderRadius: radii.pill,
    borderColor: colors.controlBorder,
    backgroundColor: colors.surfaceSelected,
  },
  thumb: { width: 20, height: 20, borderRadius: radii.pill, backgroundColor: colors.textTertiary },
  checkedThumb: { backgroundColor: colors.textOnPrimary },
});
