import { loadSessionDetail } from '@/features/common/queries/load-session-detail';
import { addScriptedSession, type SessionScript } from '@dev/sample-data/add-scripted-session';

import { openTestApplication } from './open-test-application';
import { requireValue } from './require-value';

/** Saves `script` as a session that starts at 09:30 UTC, and loads it as Session Detail does. */
export async function loadScriptedDetail(script: SessionScript = {}) {
  const { application, library } = await openTestApplication();
  const { id } = await addScriptedSession(application, script);
  return requireValue(await loadSessionDetail(library, id, 'medium'));
}
