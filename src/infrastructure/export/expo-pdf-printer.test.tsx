import { Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';

import { A4_PAPER } from '@/features/report/paper';

import { expoPdfPrinter } from './expo-pdf-printer';

const mockMove = jest.fn();
const mockDeleteDirectory = jest.fn();

jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({
  Paths: { cache: 'cache', availableDiskSpace: 0 },
  File: jest.fn((uri) => ({ uri, move: (target: { uri: string }) => mockMove(uri, target.uri) })),
  Directory: jest.fn((...segments) => ({
    exists: true,
    delete: () => mockDeleteDirectory(segments.join('/')),
  })),
}));

function printReport() {
  return expoPdfPrinter.printToFile(
    { html: '<p>Report</p>', paper: A4_PAPER },
    { uri: 'file:///exports/Report.pdf', path: '/exports/Report.pdf' },
  );
}

beforeEach(() => jest.clearAllMocks());

test('prints at the size of the paper and moves the result to the export file', async () => {
  jest.mocked(printToFileAsync).mockResolvedValue({ uri: 'file:///Print/1.pdf', numberOfPages: 2 });
  await printReport();

  expect(jest.mocked(printToFileAsync).mock.lastCall?.[0]).toMatchObject({
    width: 595,
    height: 842,
    margins: { top: 36 },
  });
  expect(mockMove).toHaveBeenCalledWith('file:///Print/1.pdf', 'file:///exports/Report.pdf');
});

test.each([
  ['An error occurred while writing the PDF data', 1e6, 'storageFull'],
  ['write failed: ENOSPC (No space left on device)', 1e9, 'storageFull'],
  ['An error occurred while writing the PDF data', 1e9, 'unavailable'],
])(
  'reports "%s" with %i free bytes as %s and removes the partial file',
  async (message, freeBytes, failure) => {
    Object.assign(Paths, { availableDiskSpace: freeBytes });
    jest.mocked(printToFileAsync).mockRejectedValue(new Error(message));

    await expect(printReport()).rejects.toMatchObject({ failure });
    expect(mockDeleteDirectory).toHaveBeenCalledWith('cache/Print');
  },
);
