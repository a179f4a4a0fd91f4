import { AccessibilityInfo } from 'react-native';

import { navigate, runAction } from '@test/support/interactions';
import { renderApp, type RenderedApp } from '@test/support/render-app';

const announce = jest.mocked(AccessibilityInfo.announceForAccessibility);

function countAnnouncements(pattern: RegExp): number {
  return announce.mock.calls.filter(([message]) => pattern.test(message)).length;
}

/** Mounts Home and the Meter, which both contain the banners, and then opens `url`. */
async function renderBothTabs(url: '/meter' | '/settings') {
  const app = await renderApp();
  await navigate('/meter');
  await navigate(url);
  announce.mockClear();
  return app;
}

async function addNotice({ application }: RenderedApp): Promise<void> {
  await runAction(() => application.notices.addNotice({ type: 'discarded' }));
}

async function failWrite(app: RenderedApp): Promise<void> {
  await app.startSession();
  app.services.sqlDriver.setWritesFailing(true);
  await app.feed(80, 3);
}

describe.each([
  { name: 'a notice', showBanner: addNotice, pattern: /^Nothing was measured/ },
  { name: 'a save error', showBanner: failWrite, pattern: /storage is full/i },
])('the banner of $name', ({ showBanner, pattern }) => {
  test('is announced by the focused screen only', async () => {
    await showBanner(await renderBothTabs('/meter'));

    expect(countAnnouncements(pattern)).toBe(1);
  });

  test('is not announced until a screen that contains it is focused', async () => {
    await showBanner(await renderBothTabs('/settings'));
    expect(countAnnouncements(pattern)).toBe(0);

    await navigate('/');
    expect(countAnnouncements(pattern)).toBe(1);
  });
});
