import { printAsync, printToFileAsync } from 'expo-print';

import type { DocumentPrinter } from './Files';

// iOS ignores the margins of a CSS @page rule. The unit is 1/72 inch.
const MARGINS = { top: 36, right: 36, bottom: 36, left: 36 };

/** iOS rejects when the user cancels the dialog. */
function ignoreCancellation(error: Error & { code?: string }): void {
  if (error.code !== 'ERR_PRINT_INCOMPLETE') throw error;
}

export const expoDocumentPrinter: DocumentPrinter = {
  printHtml: (html) => printAsync({ html, margins: MARGINS }).catch(ignoreCancellation),
  renderPdf: async (html) => (await printToFileAsync({ html, margins: MARGINS })).uri,
};
