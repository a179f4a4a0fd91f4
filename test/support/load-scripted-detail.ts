import { loadSessionDetail } from '@/features/detail/load-session-detail';
import { addScriptedSession } from '@dev/sample-data/add-scripted-session';

import { openTestApplication } from './open-test-application';

/** Saves `script` as a session that starts at 09:30 UTC, and loads it as Session Detail does. */
export async function loadScriptedDetail(script = {}) {
  const { application, library } = await openTestApplication();
  const { id } = await addScriptedSession(application, script);
  return loadSessionDetail(library, id, 'medium');
}
