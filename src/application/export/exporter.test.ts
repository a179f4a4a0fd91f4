import { existsSync, readdirSync } from 'node:fs';

import { expect, onTestFinished, test, vi } from 'vitest';

import { A4_PAPER } from '@/features/report/paper';
import { createTemporaryDirectory, openTestApplication } from '@test/support/open-test-application';
import { requireValue } from '@test/support/require-value';

import { PRINT_TIMEOUT_MS } from './exporter';

const PRINT_DOCUMENT = { html: '<p>Report</p>', paper: A4_PAPER };

async function openExporter(directory = createTemporaryDirectory()) {
  const app = await openTestApplication(directory);
  return { ...app, exportPdf: () => app.exporter.exportPdf('Pump 2/3', PRINT_DOCUMENT) };
}

test('shares the printed file under a safe name, and keeps it for the receiver', async () => {
  const { exportPdf, exportState } = await openExporter();
  expect(await exportPdf()).toBe('completed');
  expect(exportState.sharedFiles).toMatchObject([
    { fileName: 'Pump 2-3.pdf', fileType: { mimeType: 'application/pdf' } },
  ]);
  expect(existsSync(requireValue(exportState.sharedFiles[0]).path)).toBe(true);
});

test('ignores a second export while one runs', async () => {
  const { exportPdf, exportState } = await openExporter();
  expect(await Promise.all([exportPdf(), exportPdf()])).toEqual(['completed', 'busy']);
  expect(exportState.sharedFiles).toHaveLength(1);
});

test.each([
  ['storageFull', 'storageFull'],
  ['writeError', 'writeFailed'],
  ['shareError', 'shareFailed'],
] as const)('reports %s as %s, leaves no file and accepts a retry', async (fault, expected) => {
  const { exportPdf, exportState } = await openExporter();
  exportState.fault = fault;
  expect(await exportPdf()).toBe(expected);
  expect(readdirSync(exportState.exportDirectory)).toEqual([]);
  exportState.fault = null;
  expect(await exportPdf()).toBe('completed');
});

test('times out when printing never finishes', async () => {
  const { exportPdf, exportState, exporter } = await openExporter();
  vi.useFakeTimers();
  onTestFinished(() => void vi.useRealTimers());
  exportState.fault = 'printHang';
  const result = exportPdf();
  await vi.advanceTimersByTimeAsync(PRINT_TIMEOUT_MS);
  expect(await result).toBe('timeout');
  expect(exporter.store.getState().status).toBe('idle');
});

test('deletes old exports at the next launch', async () => {
  const directory = createTemporaryDirectory();
  const { exportPdf, exportState, storage } = await openExporter(directory);
  await exportPdf();
  await storage.close();
  await openExporter(directory);
  expect(existsSync(requireValue(exportState.sharedFiles[0]).path)).toBe(false);
});

test('deletes exports with all other data', async () => {
  const { exportPdf, exportState, deleteAllData } = await openExporter();
  await exportPdf();
  await deleteAllData();
  expect(existsSync(requireValue(exportState.sharedFiles[0]).path)).toBe(false);
});
