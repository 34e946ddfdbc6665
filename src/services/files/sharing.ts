import type { Bytes, DocumentPrinter, FileSharer, FileStore } from './Files';

const SHARED_DIRECTORY = 'exports';

interface SharingServices {
  files: FileStore;
  fileSharer: FileSharer;
  documentPrinter: DocumentPrinter;
}

/** Opens the share sheet for `bytes`. `fileName` may contain users' text. */
export async function shareBytes(
  { files, fileSharer }: SharingServices,
  fileName: string,
  mimeType: string,
  bytes: Bytes,
): Promise<void> {
  const uri = files.getCacheUri(`${SHARED_DIRECTORY}/${fileName.replace(/[^\w.-]+/g, '-')}`);
  await files.writeFile(uri, bytes);
  await fileSharer.shareFile(uri, mimeType);
}

export async function sharePdf(
  services: SharingServices,
  fileName: string,
  html: string,
): Promise<void> {
  const temporaryUri = await services.documentPrinter.renderPdf(html);
  const bytes = await services.files.readFile(temporaryUri);
  await services.files.deleteFile(temporaryUri);
  await shareBytes(services, fileName, 'application/pdf', bytes);
}

export function deleteSharedFiles(files: FileStore): Promise<void> {
  return files.deleteDirectory(files.getCacheUri(SHARED_DIRECTORY));
}
