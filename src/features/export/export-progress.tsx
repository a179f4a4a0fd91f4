import { StyleSheet, View } from 'react-native';

import { LoadingView } from '@/design-system/loading-view';
import { ModalFrame } from '@/design-system/modal-frame';
import { colors, radii, sizes, spacing } from '@/design-system/tokens';
import { useAnnouncement } from '@/design-system/use-announcement';

const ignoreDismissal = () => undefined;

/** Covers the screen, so that nothing can change the data that is being written. */
export function ExportProgress({ label }: { label: string }) {
  useAnnouncement(label);

  return (
    <ModalFrame onDismiss={ignoreDismissal} onScrimPress={ignoreDismissal}>
      <View style={styles.viewport}>
        <View style={styles.panel}>
          <LoadingView label={label} />
        </View>
      </View>
    </ModalFrame>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1, alignItems: 'center', justifyContent: 'center', padding: spacing.gutter },
  panel: {
    minWidth: 220,
    borderRadius: radii.dialog,
    borderWidth: sizes.hairline,
    borderColor: colors.hairline,
    backgroundColor: colors.surface,
  },
});
