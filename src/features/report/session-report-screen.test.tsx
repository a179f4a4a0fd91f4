import { screen } from '@testing-library/react-native';

import { PRINT_TIMEOUT_MS } from '@/application/export/exporter';
import { addScriptedSession } from '@dev/sample-data/add-scripted-session';
import { advanceTimers, press } from '@test/support/interactions';
import { renderApp } from '@test/support/render-app';
import { requireValue } from '@test/support/require-value';

async function renderPreview(regionCode = 'GB') {
  const { services } = await renderApp({
    url: '/session/pump/report',
    seed: (application) => addScriptedSession(application, { id: 'pump', name: 'Pump room' }),
    beforeLaunch: ({ device }) => (device.state.locale = { languageTags: ['en'], regionCode }),
  });
  return services.exportState;
}

test('prints the previewed document in the chosen language', async () => {
  const exportState = await renderPreview();
  await press('Report language');
  await press(/^Deutsch/);
  await press('Share PDF');

  const { html } = requireValue(exportState.printedDocuments[0]);
  expect(html).toContain('<html lang="de">');
  expect(screen.getByLabelText('Report pages').props.children).toBe(html);
});

test('prints on the paper of the region', async () => {
  const exportState = await renderPreview('US');

  await press('Share PDF');

  expect(exportState.printedDocuments[0]?.paper).toMatchObject({ widthPt: 612, heightPt: 792 });
});

test('asks for free space when storage is full, and shares on a retry', async () => {
  const exportState = await renderPreview();
  exportState.fault = 'storageFull';
  await press('Share PDF');
  expect(screen.getByText('Export failed – free space')).toBeVisible();

  exportState.fault = null;
  await press('Try again');
  expect(exportState.sharedFiles).toMatchObject([{ fileName: 'Pump room.pdf' }]);
  expect(screen.queryByText(/Export failed/)).toBeNull();
});

test('shows progress until printing times out', async () => {
  const exportState = await renderPreview();
  exportState.fault = 'printHang';
  await press('Share PDF');
  expect(screen.getByLabelText('Preparing the file…')).toBeVisible();

  await advanceTimers(PRINT_TIMEOUT_MS);
  expect(screen.queryByLabelText('Preparing the file…')).toBeNull();
  expect(screen.getByText(/took too long/)).toBeVisible();
});

test('says so when the inspection no longer exists', async () => {
  await renderApp({ url: '/session/deleted/report' });
  expect(screen.getByText('Inspection not found')).toBeVisible();
});
