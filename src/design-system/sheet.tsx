import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from './app-text';
import { IconButton } from './icon-button';
import { ModalFrame } from './modal-frame';
import { OverlayPortal } from './overlay-portal';
import { colors, durationsMs, radii, sizes, spacing } from './tokens';
import { useAnnouncement } from './use-announcement';

const slideIn = FadeInDown.duration(durationsMs.standard);

export type SheetProps = { isVisible: boolean; title: string; onClose: () => void };

/** A bottom sheet whose full-bleed content scrolls. */
export function Sheet({ isVisible, ...panelProps }: SheetProps & { children: ReactNode }) {
  if (!isVisible) return null;

  return (
    <OverlayPortal>
      <SheetPanel {...panelProps} />
    </OverlayPortal>
  );
}

function SheetPanel({
  title,
  onClose,
  children,
}: Omit<SheetProps, 'isVisible'> & { children: ReactNode }) {
  const { t } = useTranslation('common');
  const insets = useSafeAreaInsets();
  useAnnouncement(title);

  return (
    <ModalFrame onDismiss={onClose} onScrimPress={onClose}>
      <View style={[styles.viewport, { paddingTop: insets.top + spacing.xxl }]}>
        <Animated.View
          entering={slideIn}
          role="dialog"
          aria-modal
          aria-label={title}
          style={styles.panel}
        >
          <View style={styles.header}>
            <AppText role="heading" variant="heading" numberOfLines={3} style={styles.title}>
              {title}
            </AppText>
            <IconButton
              icon="close"
              color="secondary"
              accessibilityLabel={t('close')}
              onPress={onClose}
            />
          </View>
          <ScrollView
            alwaysBounceVertical={false}
            indicatorStyle="white"
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={{ paddingBottom: insets.bottom + spacing.lg }}
          >
            {children}
          </ScrollView>
        </Animated.View>
      </View>
    </ModalFrame>
  );
}

const styles = StyleSheet.create({
  viewport: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'flex-end',
    pointerEvents: 'box-none',
  },
  panel: {
    flexShrink: 1,
    width: '100%',
    maxWidth: sizes.contentMaxWidth,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: spacing.sm,
    paddingLeft: spacing.gutter,
    paddingRight: spacing.xs,
  },
  title: { flex: 1 },
});
