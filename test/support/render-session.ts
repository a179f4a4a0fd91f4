import { addScriptedSession, type SessionScript } from '@dev/sample-data/add-scripted-session';

import { renderApp } from './render-app';

export const SESSION_ID = 'press-line';

/** Opens Session Detail, or the route `subpath` under it, for a session saved from `script`. */
export function renderSession(script: SessionScript = {}, subpath = '') {
  return renderApp({
    url: `/session/${SESSION_ID}${subpath}`,
    seed: (application) =>
      addScriptedSession(application, { id: SESSION_ID, name: 'Press line', ...script }),
  });
}
