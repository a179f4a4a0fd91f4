import { useCallback, useEffect, useId, useRef } from 'react';
import { Keyboard } from 'react-native';

import { type DialogOptions, DialogPanel } from './dialog';
import { useOverlayHost } from './overlay-context';

/**
 * Returns a function that asks a question in a dialog and resolves to true on confirmation. It
 * resolves to false on Cancel, on Back, when a newer question replaces it, or on unmount.
 */
export function useConfirm(): (options: DialogOptions) => Promise<boolean> {
  const id = useId();
  const { setLayer, removeLayer } = useOverlayHost();
  const cancelPending = useRef<(() => void) | null>(null);

  useEffect(() => () => cancelPending.current?.(), []);

  return useCallback(
    (options) =>
      new Promise((resolve) => {
        function resolveConfirmation(isConfirmed: boolean) {
          cancelPending.current = null;
          removeLayer(id);
          resolve(isConfirmed);
        }

        cancelPending.current?.();
        cancelPending.current = () => resolveConfirmation(false);
        Keyboard.dismiss();
        setLayer(
          id,
          <DialogPanel
            key={options.title}
            {...options}
            onConfirm={() => resolveConfirmation(true)}
            onCancel={() => resolveConfirmation(false)}
          />,
        );
      }),
    [id, setLayer, removeLayer],
  );
}
