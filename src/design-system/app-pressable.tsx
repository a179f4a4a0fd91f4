import { useRef } from 'react';
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';

import { colors, PRESSED_OPACITY } from './tokens';

export const DOUBLE_TAP_INTERVAL_MS = 500;

/** A returned promise keeps the control locked until it settles. */
export type PressHandler = () => unknown;

type AppPressableProps = Omit<PressableProps, 'onPress' | 'style' | 'disabled'> & {
  accessibilityLabel: string;
  onPress: PressHandler;
  isDisabled?: boolean;
  /** Accepts every tap, for steppers, toggles and chips. */
  isRepeatable?: boolean;
  /** Rows highlight their surface; other controls dim. */
  feedback?: 'dim' | 'highlight';
  style?: StyleProp<ViewStyle>;
};

/** The base of every control: pressed feedback, and a double tap that acts once. */
export function AppPressable({
  onPress,
  isDisabled = false,
  isRepeatable = false,
  feedback = 'dim',
  role = 'button',
  style,
  ...pressableProps
}: AppPressableProps) {
  const isLocked = useRef(false);

  function handleGuardedPress() {
    if (isLocked.current) return;
    const result = onPress();
    isLocked.current = true;
    const interval = new Promise((resolve) => setTimeout(resolve, DOUBLE_TAP_INTERVAL_MS));
    // A rejection unlocks the control and is then reported as unhandled.
    void Promise.resolve(result).finally(async () => {
      await interval;
      isLocked.current = false;
    });
  }

  return (
    <Pressable
      {...pressableProps}
      role={role}
      disabled={isDisabled}
      onPress={isRepeatable ? () => onPress() : handleGuardedPress}
      style={({ pressed }) => [style, pressed && styles[feedback]]}
    />
  );
}

const styles = StyleSheet.create({
  dim: { opacity: PRESSED_OPACITY },
  highlight: { backgroundColor: colors.surfacePressed },
});
