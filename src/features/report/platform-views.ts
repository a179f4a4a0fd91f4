import { type ComponentType, createContext, use } from 'react';

import type { ReportViewerProps } from '@/application/ports/export';

/** The components that an entry point supplies, as it supplies `Services`. */
export type PlatformViews = { ReportViewer: ComponentType<ReportViewerProps> };

export const PlatformViewsContext = createContext<PlatformViews | null>(null);

export function usePlatformViews(): PlatformViews {
  const views = use(PlatformViewsContext);
  if (views === null) throw new Error('usePlatformViews requires a PlatformViewsContext provider');
  return views;
}
