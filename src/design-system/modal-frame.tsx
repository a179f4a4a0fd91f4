import { type ReactNode, useEffect, useRef } from 'react';
import { KeyboardAvoidingView, Pressable, StyleSheet, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';

import { DOUBLE_TAP_INTERVAL_MS } from './app-pressable';
import { colors, durationsMs } from './tokens';
import { useHardwareBack } from './use-hardware-back';

// Reanimated skips the animation under Reduce Motion.
const fadeIn = FadeIn.duration(durationsMs.fast);

type ModalFrameProps = {
  children: ReactNode;
  /** Called by Android's back button and VoiceOver's escape gesture. */
  onDismiss: () => void;
  onScrimPress: () => void;
};

/** The scrim and dismissal behaviour shared by dialogs and sheets. */
export function ModalFrame({ children, onDismiss, onScrimPress }: ModalFrameProps) {
  const isScrimEnabled = useRef(false);
  useHardwareBack(onDismiss);

  // The second tap of a double tap on the opening control lands on the scrim.
  useEffect(() => {
    const timeout = setTimeout(() => {
      isScrimEnabled.current = true;
    }, DOUBLE_TAP_INTERVAL_MS);
    return () => clearTimeout(timeout);
  }, []);

  return (
    <View onAccessibilityEscape={onDismiss} style={styles.frame}>
      <Animated.View entering={fadeIn} style={[StyleSheet.absoluteFill, styles.scrim]} />
      <Pressable
        aria-hidden
        tabIndex={-1}
        onPress={() => isScrimEnabled.current && onScrimPress()}
        style={StyleSheet.absoluteFill}
      />
      <KeyboardAvoidingView behavior="padding" style={styles.content}>
        {children}
      </KeyboardAvoidingView>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1 },
  scrim: { backgroundColor: colors.scrim },
  content: { flex: 1, pointerEvents: 'box-none' },
});
