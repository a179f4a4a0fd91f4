import type { SessionSetup } from '@/domain/session/session';
import type { EventType } from '@/domain/session/session-event';

import { press, runAction } from './interactions';
import { renderApp, type RenderedApp } from './render-app';

/** Opens the Meter with a recording that has no reading yet. */
export async function renderRecording(setup?: Partial<SessionSetup>): Promise<RenderedApp> {
  const app = await renderApp({ url: '/meter' });
  await app.startSession(setup);
  return app;
}

export async function stopRecording(): Promise<void> {
  await press('Stop');
  await press('Stop and save');
}

export async function backgroundAndForegroundApp({ services }: RenderedApp): Promise<void> {
  await runAction(() => services.device.setVisibility('background'));
  await runAction(() => services.device.setVisibility('foreground'));
}

/** Completed sessions, newest first. */
export function listSavedSessions({ application }: RenderedApp) {
  return application.storage.sessions.listSessions({});
}

/** The stored events of the newest completed session. */
export async function listSavedEvents(app: RenderedApp, types: EventType[]) {
  const [session] = await listSavedSessions(app);
  if (!session) throw new Error('listSavedEvents requires a completed session');
  return app.application.storage.events.listEvents(session.id, types);
}
