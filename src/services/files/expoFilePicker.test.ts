import { getDocumentAsync } from 'expo-document-picker';

import { expoFilePicker } from './expoFilePicker';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));

test('a cancelled picker returns null', async () => {
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });
  expect(await expoFilePicker.pickFile()).toBeNull();
});

test('a file whose provider reports no size has a null byteCount', async () => {
  const file = { uri: 'file:///wells.csv', name: 'wells.csv' };
  jest
    .mocked(getDocumentAsync)
    .mockResolvedValue({ canceled: false, assets: [{ ...file, lastModified: 0 }] });
  expect(await expoFilePicker.pickFile()).toEqual({ ...file, byteCount: null });
});
