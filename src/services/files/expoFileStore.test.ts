import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { expoFileStore } from './expoFileStore';

// Like the native module, it throws for a missing parent, an existing file and a missing entry.
jest.mock('expo-file-system', () => {
  const fs = jest.requireActual('node:fs');
  const { dirname } = jest.requireActual('node:path');
  const Entry = jest.fn((uri: string) => ({
    exists: fs.existsSync(uri),
    create({ intermediates = false, overwrite = false } = {}) {
      if (intermediates) fs.mkdirSync(dirname(uri), { recursive: true });
      fs.writeFileSync(uri, '', { flag: overwrite ? 'w' : 'wx' });
    },
    write: (bytes: Uint8Array) => fs.writeFileSync(uri, bytes),
    bytes: async () => Uint8Array.from(fs.readFileSync(uri)),
    delete: () => fs.rmSync(uri, { recursive: true }),
  }));
  return { File: Entry, Directory: Entry };
});

const directory = mkdtempSync(path.join(tmpdir(), 'vialtrail-files-'));
const uri = `${directory}/photos/user/photo.jpg`;

afterAll(() => rmSync(directory, { recursive: true }));

test('a write creates the parent directories and replaces the file', async () => {
  await expoFileStore.writeFile(uri, Uint8Array.of(1, 2));
  await expoFileStore.writeFile(uri, Uint8Array.of(3));
  expect(await expoFileStore.readFile(uri)).toEqual(Uint8Array.of(3));
});

test('deleting a directory deletes its files', async () => {
  await expoFileStore.writeFile(uri, Uint8Array.of(1));
  await expoFileStore.deleteDirectory(`${directory}/photos`);
  expect(await expoFileStore.hasFile(uri)).toBe(false);
});

test.each(['deleteFile', 'deleteDirectory'] as const)(
  '%s ignores a missing entry',
  async (method) => {
    await expect(expoFileStore[method](`${directory}/missing`)).resolves.toBeUndefined();
  },
);
