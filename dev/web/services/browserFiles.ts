import type { FilePicker, FileSharer, FileStore } from '../../../src/services/files/Files';

// The Cache API keeps files across reloads. Its keys must be HTTP URLs, which are never requested.
function openFileCache(): Promise<Cache> {
  return caches.open('files');
}

async function readBlob(uri: string): Promise<Blob> {
  const response = await (await openFileCache()).match(uri);
  if (!response) throw new Error(`File ${uri} does not exist.`);
  return response.blob();
}

export const browserFileStore: FileStore = {
  getDocumentUri: (relativePath) => `${location.origin}/documents/${relativePath}`,
  getCacheUri: (relativePath) => `${location.origin}/cache/${relativePath}`,
  hasFile: async (uri) => (await (await openFileCache()).match(uri)) !== undefined,
  readFile: async (uri) => new Uint8Array(await (await readBlob(uri)).arrayBuffer()),
  writeFile: async (uri, bytes) => (await openFileCache()).put(uri, new Response(bytes)),
  deleteFile: async (uri) => void (await (await openFileCache()).delete(uri)),
  async deleteDirectory(uri) {
    const cache = await openFileCache();
    for (const key of await cache.keys())
      if (key.url.startsWith(`${uri}/`)) await cache.delete(key);
  },
  getImageUri: async (uri) => URL.createObjectURL(await readBlob(uri)),
};

export async function saveTemporaryFile(blob: Blob): Promise<string> {
  const uri = browserFileStore.getCacheUri(crypto.randomUUID());
  await browserFileStore.writeFile(uri, new Uint8Array(await blob.arrayBuffer()));
  return uri;
}

export const browserFilePicker: FilePicker = {
  async pickFile() {
    const input = Object.assign(document.createElement('input'), { type: 'file' });
    await new Promise((resolve) => {
      input.onchange = input.oncancel = resolve;
      input.click();
    });
    const file = input.files?.[0];
    return file
      ? { uri: await saveTemporaryFile(file), name: file.name, byteCount: file.size }
      : null;
  },
};

/** Downloads the file. A browser cannot render a PDF, so that one arrives as its HTML source. */
export const browserFileSharer: FileSharer = {
  async shareFile(uri) {
    const download = uri.slice(uri.lastIndexOf('/') + 1).replace(/\.pdf$/, '.html');
    Object.assign(document.createElement('a'), {
      href: URL.createObjectURL(await readBlob(uri)),
      download,
    }).click();
  },
};
