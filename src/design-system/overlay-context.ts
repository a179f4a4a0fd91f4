import { createContext, type ReactNode, useContext } from 'react';

export type OverlayHost = {
  /** Adds a modal layer on top, or updates the one that has this `id`. */
  setLayer: (id: string, content: ReactNode) => void;
  removeLayer: (id: string) => void;
  showToast: (message: string) => void;
};

export const OverlayContext = createContext<OverlayHost | null>(null);

export function useOverlayHost(): OverlayHost {
  const host = useContext(OverlayContext);
  if (!host) throw new Error('useOverlayHost requires an OverlayProvider ancestor');
  return host;
}
