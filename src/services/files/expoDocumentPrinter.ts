import { printAsync, printToFileAsync } from 'expo-print';

import type { DocumentPrinter } from './Files';

// iOS ignores the margins of a CSS @page rule. The unit is 1/72 inch.
const MARGINS = { top: 36, right: 36, bottom: 36, left: 36 };

export const expoDocumentPrinter: DocumentPrinter = {
  printHtml: (html) => printAsync({ html, margins: MARGINS }),
  renderPdf: async (html) => (await printToFileAsync({ html, margins: MARGINS })).uri,
};
