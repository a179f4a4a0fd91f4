import { expect, it, onTestFinished } from 'vitest';

import { createAppDriver } from '@dev/browser/app-driver';
import { launchChromium } from '@dev/browser/launch-chromium';
import { exportWebBuild, serveWebBuild } from '@dev/browser/web-build';

it('keeps an inspection through a reload, without errors or outside requests', async () => {
  await exportWebBuild();
  const server = await serveWebBuild();
  onTestFinished(server.close);
  const browser = await launchChromium();
  onTestFinished(() => browser.close());
  const page = await browser.newPage({ locale: 'en', viewport: { width: 390, height: 844 } });
  const requestOrigins = new Set<string>();
  page.context().on('request', (request) => requestOrigins.add(new URL(request.url()).origin));
  const app = createAppDriver(page);

  await app.open(server.origin);
  await app.skipOnboarding();
  await app.setInput({ levelDb: 88 });
  await app.startSession();
  await app.feed({ levelDb: 88 }, 60);
  await app.stopSession();
  await app.open(server.origin);

  const sessions = await page.evaluate(() =>
    window.decimark.getApplication().library.listSessions({}, { offset: 0, limit: 5 }),
  );
  expect(sessions).toMatchObject([{ leqDb: 88, wasRecovered: false }]);
  expect(app.consoleErrors).toEqual([]);
  expect([...requestOrigins]).toEqual([server.origin]);
}, 600_000);
