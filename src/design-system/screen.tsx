import type { ReactNode } from 'react';
import {
  KeyboardAvoidingView,
  type StyleProp,
  StyleSheet,
  View,
  type ViewStyle,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { FormScrollView } from './form-scroll-view';
import { colors, sizes, spacing } from './tokens';
import { useBottomInset } from './use-bottom-inset';

type ScreenProps = {
  /** Full-bleed. Wrap text and controls in `Gutter`. */
  children: ReactNode;
  header?: ReactNode;
  /** A `StickyActionBar`, which stays above the keyboard. */
  footer?: ReactNode;
  /** False where the content is a virtualized list or scrolls by itself. */
  isScrollable?: boolean;
  contentStyle?: StyleProp<ViewStyle>;
};

export function Screen({
  children,
  header,
  footer,
  isScrollable = true,
  contentStyle,
}: ScreenProps) {
  const insets = useSafeAreaInsets();
  const bottomInset = useBottomInset();
  const contentInset = footer ? 0 : bottomInset;

  return (
    // Edge-to-edge Android does not resize the window for the keyboard, so both platforms pad.
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      <View style={[styles.column, { paddingTop: insets.top }]}>
        {header}
        {isScrollable ? (
          <FormScrollView
            contentContainerStyle={[
              styles.scrollContent,
              { paddingBottom: contentInset + spacing.lg },
              contentStyle,
            ]}
          >
            {children}
          </FormScrollView>
        ) : (
          <View style={[styles.fixedContent, { paddingBottom: contentInset }, contentStyle]}>
            {children}
          </View>
        )}
        {footer}
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, alignItems: 'center', backgroundColor: colors.background },
  column: { flex: 1, width: '100%', maxWidth: sizes.contentMaxWidth },
  scrollContent: { flexGrow: 1, gap: spacing.lg },
  fixedContent: { flex: 1 },
});
