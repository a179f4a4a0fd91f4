import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { PressHandler } from './app-pressable';
import { AppText } from './app-text';
import { Button } from './button';
import { ButtonRow } from './button-row';
import { FormScrollView } from './form-scroll-view';
import { ModalFrame } from './modal-frame';
import { OverlayPortal } from './overlay-portal';
import { colors, radii, sizes, spacing } from './tokens';
import { useAnnouncement } from './use-announcement';
import { useBottomInset } from './use-bottom-inset';

export type DialogOptions = {
  title: string;
  message?: string;
  confirmLabel: string;
  /** Defaults to "Cancel". Null leaves only the confirm button, for a notice. */
  cancelLabel?: string | null;
  isDestructive?: boolean;
};

type DialogPanelProps = DialogOptions & {
  onConfirm: PressHandler;
  /** Also called by Android's back button. A tap outside never closes a dialog. */
  onCancel: () => void;
  children?: ReactNode;
};

export function Dialog({ isVisible, ...panelProps }: DialogPanelProps & { isVisible: boolean }) {
  if (!isVisible) return null;

  return (
    <OverlayPortal>
      <DialogPanel {...panelProps} />
    </OverlayPortal>
  );
}

/** The content of a dialog's overlay layer. Screens use `Dialog` or `useConfirm`. */
export function DialogPanel({
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive,
  onConfirm,
  onCancel,
  children,
}: DialogPanelProps) {
  const { t } = useTranslation('common');
  const marginTop = useSafeAreaInsets().top;
  const marginBottom = useBottomInset();
  useAnnouncement(title);

  return (
    <ModalFrame onDismiss={onCancel} onScrimPress={Keyboard.dismiss}>
      <View style={[styles.viewport, { marginTop, marginBottom }]}>
        <View role="dialog" aria-modal aria-label={title} style={styles.panel}>
          <FormScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
            <AppText role="heading" variant="heading">
              {title}
            </AppText>
            {message ? <AppText color="secondary">{message}</AppText> : null}
            {children}
          </FormScrollView>
          <View style={styles.actions}>
            <ButtonRow>
              {cancelLabel !== null && (
                <Button
                  variant="secondary"
                  label={cancelLabel ?? t('cancel')}

                  onPress={onCancel}
                />
              )}
              <Button
                variant={isDestructive ? 'danger' : 'primary'}
                label={confirmLabel}
                onPress={onConfirm}
              />
            </ButtonRow>
          </View>
        </View>
      </View>
    </ModalFrame>
  );
}

const styles = StyleSheet.create({
  viewport: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.gutter,
    pointerEvents: 'box-none',
  },
  panel: {
    flexShrink: 1,
    width: '100%',
    maxWidth: 420,
    borderRadius: radii.dialog,
    borderWidth: sizes.hairline,
    borderColor: colors.hairline,
    backgroundColor: colors.surface,
  },
  content: { gap: spacing.md, padding: spacing.lg, paddingBottom: spacing.xs },
  actions: { padding: spacing.lg },
});
