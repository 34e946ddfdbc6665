import { printAsync, printToFileAsync } from 'expo-print';

import { expoDocumentPrinter } from './expoDocumentPrinter';

jest.mock('expo-print', () => ({
  printAsync: jest.fn(),
  printToFileAsync: jest.fn(async () => ({ uri: 'file:///form.pdf' })),
}));

test('cancelling the iOS print dialog is not an error', async () => {
  jest.mocked(printAsync).mockRejectedValue({ code: 'ERR_PRINT_INCOMPLETE' });
  await expect(expoDocumentPrinter.printHtml('<p>')).resolves.toBeUndefined();
});

test('a failed print job is an error', async () => {
  const error = { code: 'ERR_PRINTING_JOB_FAILED' };
  jest.mocked(printAsync).mockRejectedValue(error);
  await expect(expoDocumentPrinter.printHtml('<p>')).rejects.toBe(error);
});

test('a PDF has half-inch margins', async () => {
  expect(await expoDocumentPrinter.renderPdf('<p>')).toBe('file:///form.pdf');
  const margins = { top: 36, right: 36, bottom: 36, left: 36 };
  expect(printToFileAsync).toHaveBeenCalledWith({ html: '<p>', margins });
});
