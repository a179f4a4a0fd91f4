import { File } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';

import type { PdfPrinter } from '@/application/ports/export';

import { deleteCacheDirectory, PRINT_DIRECTORY_NAME, toFileError } from './expo-file-store';

export const expoPdfPrinter: PdfPrinter = {
  async printToFile({ html, paper: { widthPt, heightPt, marginPt } }, file) {
    try {
      const { uri } = await printToFileAsync({
        html,
        width: widthPt,
        height: heightPt,
        // Only iOS reads `margins`; Android reads the document's @page rule.
        margins: { top: marginPt, right: marginPt, bottom: marginPt, left: marginPt },
        // Android would otherwise apply the system font scale to the page.
        textZoom: 100,
      });
      await new File(uri).move(new File(file.uri));
    } catch (error) {
      const fileError = toFileError(error);
      deleteCacheDirectory(PRINT_DIRECTORY_NAME);
      throw fileError;
    }
  },
};
