import { statSync } from 'node:fs';
import path from 'node:path';
import { pathToFileURL } from 'node:url';

import type { FilePicker, PickedFile } from '@/application/ports/backup';

type FakeFilePicker = FilePicker & {
  /** Sets the file that the user picks from now on. Until then the user cancels. */
  selectFile: (filePath: string, overrides?: Partial<PickedFile>) => void;
};

export function createFakeFilePicker(): FakeFilePicker {
  let selectedFile: PickedFile | null = null;

  return {
    pickFile: async () => selectedFile,
    selectFile(filePath, overrides) {
      selectedFile = {
        uri: pathToFileURL(filePath).href,
        name: path.basename(filePath),
        sizeBytes: statSync(filePath).size,
        ...overrides,
      };
    },
  };
}
