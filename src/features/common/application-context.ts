import { createContext, use } from 'react';
import { useStore } from 'zustand';

import type { Application } from '@/application/application';
import type { Settings } from '@/domain/settings';

export const ApplicationContext = createContext<Application | null>(null);

export function useApplication(): Application {
  const application = use(ApplicationContext);
  if (application === null)
    throw new Error('useApplication requires an ApplicationContext provider');
  return application;
}

export function useSettings(): Settings {
  return useStore(useApplication().settings.store);
}
