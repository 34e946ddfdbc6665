import { shareAsync } from 'expo-sharing';

import { createFakeDocumentPrinter, createFakeFileStore } from '../../../test/fakes/files';
import { expoFileSharer } from './expoFileSharer';
import { deleteSharedFiles, sharePdf } from './sharing';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

async function shareDocument(fileName: string) {
  const files = createFakeFileStore();
  const documentPrinter = createFakeDocumentPrinter(files);
  await sharePdf({ files, documentPrinter, fileSharer: expoFileSharer }, fileName, '<p>');
  return files;
}

test('slashes and URL characters in a user’s text do not reach the file name', async () => {
  await shareDocument('Q1/Q2 #3 100%.pdf');
  expect(shareAsync).toHaveBeenLastCalledWith('file:///cache/exports/Q1-Q2-3-100-.pdf', {
    mimeType: 'application/pdf',
  });
});

test('deleting the shared files leaves no copy of a PDF', async () => {
  const files = await shareDocument('form.pdf');
  await deleteSharedFiles(files);
  expect(files.contents.size).toBe(0);
});
