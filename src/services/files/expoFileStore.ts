import { Directory, File, Paths } from 'expo-file-system';

import type { FileStore } from './Files';

async function deleteIfPresent(entry: File | Directory): Promise<void> {
  if (entry.exists) entry.delete();
}

export const expoFileStore: FileStore = {
  getDocumentUri: (relativePath) => Paths.join(Paths.document, relativePath),
  getCacheUri: (relativePath) => Paths.join(Paths.cache, relativePath),
  hasFile: async (uri) => new File(uri).exists,
  readFile: (uri) => new File(uri).bytes(),
  async writeFile(uri, bytes) {
    const file = new File(uri);
    file.create({ intermediates: true, overwrite: true });
    file.write(bytes);
  },
  deleteFile: (uri) => deleteIfPresent(new File(uri)),
  deleteDirectory: (uri) => deleteIfPresent(new Directory(uri)),
  getImageUri: async (uri) => uri,
};
