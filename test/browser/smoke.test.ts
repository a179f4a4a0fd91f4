import { expect, onTestFinished, test } from 'vitest';

import { createAppDriver } from '@dev/browser/app-driver';
import { launchChromium } from '@dev/browser/launch-chromium';
import { exportWebBuild, serveWebBuild } from '@dev/browser/web-build';

test('goes from first launch to a saved inspection and through a reload, without errors or outside requests', async () => {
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
  await app.press('I understand');
  await app.press(/^HVAC/);
  await app.press('Continue');

  await app.setInput({ levelDb: 95 });
  await app.press('Start inspection');
  await app.fill('Site', 'Plant B');
  await app.press('Start');
  await app.getControl('Pause').waitFor();
  await app.feed({ levelDb: 95 }, 60);
  await app.press('Stop');
  await app.press('Stop and save');
  const verdictHeading = page.getByRole('heading', { name: 'Limit exceeded' });
  await verdictHeading.waitFor();

  await app.open(server.origin);
  await app.press(/^HVAC – Plant B – .*, Over limit, .*Leq 95\.0/);
  await verdictHeading.waitFor();

  const sessions = await page.evaluate(() =>
    window.decimark.getApplication().library.listSessions({}),
  );
  expect(sessions).toMatchObject([{ site: 'Plant B', leqDb: 95, wasRecovered: false }]);
  expect(app.consoleErrors).toEqual([]);
  expect([...requestOrigins]).toEqual([server.origin]);
}, 600_000);
