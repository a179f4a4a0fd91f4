import type { Application } from '@/application/application';
import type { Launcher } from '@/features/shell/launcher';

export function getOpenApplication(launcher: Launcher): Application {
  const state = launcher.store.getState();
  if (state.status !== 'open') throw new Error(`The launch status is ${state.status}, not open.`);
  return state.application;
}
