import { type ReactNode, useId, useLayoutEffect } from 'react';
import { Keyboard } from 'react-native';

import { useOverlayHost } from './overlay-context';

/** Renders `children` in the `OverlayProvider`. They see only the contexts above that provider. */
export function OverlayPortal({ children }: { children: ReactNode }) {
  const id = useId();
  const { setLayer, removeLayer } = useOverlayHost();

  useLayoutEffect(() => setLayer(id, children), [id, children, setLayer]);
  useLayoutEffect(() => {
    // An input behind the layer must not keep the focus.
    Keyboard.dismiss();
    return () => removeLayer(id);
  }, [id, removeLayer]);

  return null;
}
