import { router } from 'expo-router';

import type { Launcher } from '@/features/shell/launcher';
import { addScriptedSession, type SessionScript } from '@dev/sample-data/add-scripted-session';
import { loadSampleAssessments } from '@dev/sample-data/sample-assessments';
import { loadSampleSessions } from '@dev/sample-data/sample-sessions';

import { getOpenApplication } from './get-open-application';
import type { Simulator } from './simulator';

export type DevHandle = ReturnType<typeof createDevHandle>;

declare global {
  interface Window {
    /** Set by the development entry point, for browser scripts and the browser's console. */
    decimark: DevHandle;
  }
}

export function createDevHandle(launcher: Launcher, simulator: Simulator) {
  const getApplication = () => getOpenApplication(launcher);

  return {
    launcher,
    simulator,
    router,
    getApplication,
    addSession: (script: SessionScript) => addScriptedSession(getApplication(), script),
    async loadSampleData() {
      await loadSampleSessions(getApplication());
      await loadSampleAssessments(getApplication());
    },
  };
}
