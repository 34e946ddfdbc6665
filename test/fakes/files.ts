import type { Bytes, FileStore, PickedFile } from '../../src/services/files/Files';

export function createFakeFileStore() {
  const contents = new Map<string, Bytes>();
  const store = {
    contents,
    documentDirectory: 'file:///documents',
    getDocumentUri: (relativePath: string): string => `${store.documentDirectory}/${relativePath}`,
    getCacheUri: (relativePath: string) => `file:///cache/${relativePath}`,
    hasFile: async (uri: string) => contents.has(uri),
    async readFile(uri: string) {
      const bytes = contents.get(uri);
      if (!bytes) throw new Error(`File ${uri} does not exist.`);
      return bytes;
    },
    writeFile: async (uri: string, bytes: Bytes) => void contents.set(uri, bytes),
    deleteFile: async (uri: string) => void contents.delete(uri),
    async deleteDirectory(uri: string) {
      for (const key of contents.keys()) if (key.startsWith(`${uri}/`)) contents.delete(key);
    },
    getImageUri: async (uri: string) => uri,
  };
  return store;
}

export function createFakeFilePicker(files: FileStore) {
  const queue: PickedFile[] = [];
  return {
    pickFile: async () => queue.shift() ?? null,
    /** Sets the file that the user picks next. */
    async enqueueFile(name: string, bytes: Bytes) {
      const uri = files.getCacheUri(`picked/${name}`);
      await files.writeFile(uri, bytes);
      queue.push({ uri, name, byteCount: bytes.length });
    },
  };
}

export function createFakeFileSharer(files: FileStore) {
  const sharedFiles: { uri: string; mimeType: string; bytes: Bytes }[] = [];
  return {
    sharedFiles,
    async shareFile(uri: string, mimeType: string) {
      sharedFiles.push({ uri, mimeType, bytes: await files.readFile(uri) });
    },
  };
}

/** Its PDF files hold the HTML source. */
export function createFakeDocumentPrinter(files: FileStore) {
  const printedDocuments: string[] = [];
  const renderedDocuments: string[] = [];
  return {
    printedDocuments,
    renderedDocuments,
    printHtml: async (html: string) => void printedDocuments.push(html),
    async renderPdf(html: string) {
      const uri = files.getCacheUri(`print/${renderedDocuments.push(html)}.pdf`);
      await files.writeFile(uri, new TextEncoder().encode(html));
      return uri;
    },
  };
}
