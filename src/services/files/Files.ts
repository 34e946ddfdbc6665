export type Bytes = Uint8Array<ArrayBuffer>;

export interface FileStore {
  /** Never store the result: on iOS the documents directory moves with each app update. */
  getDocumentUri(relativePath: string): string;
  getCacheUri(relativePath: string): string;
  hasFile(uri: string): Promise<boolean>;
  readFile(uri: string): Promise<Bytes>;
  /** Creates missing parent directories, and replaces an existing file. */
  writeFile(uri: string, bytes: Bytes): Promise<void>;
  deleteFile(uri: string): Promise<void>;
  deleteDirectory(uri: string): Promise<void>;
  /** Returns a URI from which `Image` can load the file. */
  getImageUri(uri: string): Promise<string>;
}

export interface PickedFile {
  uri: string;
  name: string;
  byteCount: number | null;
}

export interface FilePicker {
  /** Returns null when the user cancels. */
  pickFile(): Promise<PickedFile | null>;
}

export interface FileSharer {
  shareFile(uri: string, mimeType: string): Promise<void>;
}

export interface DocumentPrinter {
  /** Opens the system print dialog. */
  printHtml(html: string): Promise<void>;
  /** Returns the URI of a temporary PDF file. */
  renderPdf(html: string): Promise<string>;
}
