import { type ReactNode, useCallback, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { OverlayContext, type OverlayHost } from './overlay-context';
import { Toast } from './toast';

/**
 * Draws dialogs, sheets and toasts above the navigator. They are ordinary views, not `Modal`s: iOS
 * cannot present a view controller (another modal, the share sheet) while one is being dismissed.
 * Mount it inside the app's providers and around the navigator.
 */
export function OverlayProvider({ children }: { children: ReactNode }) {
  const [layers, setLayers] = useState<ReadonlyMap<string, ReactNode>>(new Map());
  const [toast, setToast] = useState<{ id: number; message: string } | null>(null);
  const hideToast = useCallback(() => setToast(null), []);

  const host = useMemo<OverlayHost>(
    () => ({
      setLayer: (id, content) => setLayers((current) => new Map(current).set(id, content)),
      removeLayer: (id) =>
        setLayers((current) => new Map([...current].filter(([layerId]) => layerId !== id))),
      showToast: (message) => setToast((current) => ({ id: (current?.id ?? 0) + 1, message })),
    }),
    [],
  );

  return (
    <OverlayContext value={host}>
      <View style={styles.fill}>
        {/* Not collapsable: un-flattening when aria-hidden changes would re-parent the navigator. */}
        <View collapsable={false} aria-hidden={layers.size > 0} style={styles.fill}>
          {children}
        </View>
        {[...layers].map(([id, content], index) => (
          <View
            key={id}
            collapsable={false}
            aria-hidden={index < layers.size - 1}
            style={StyleSheet.absoluteFill}
          >
            {content}
          </View>
        ))}
        {toast && <Toast key={toast.id} message={toast.message} onTimeout={hideToast} />}
      </View>
    </OverlayContext>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
