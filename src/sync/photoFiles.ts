import type { FileStore } from '../services/files/Files';

export type PhotoSize = 'full' | 'thumbnail';

function getDirectoryPath(userId: string): string {
  return `photos/${userId}`;
}

/** The file of a photo added on this phone. No URI is stored, so the directory may move. */
export function getOriginalUri(files: FileStore, userId: string, photoId: string): string {
  return files.getDocumentUri(`${getDirectoryPath(userId)}/${photoId}.jpg`);
}

/** The file of a downloaded photo, which the system may delete. */
export function getDownloadUri(
  files: FileStore,
  userId: string,
  photoId: string,
  size: PhotoSize,
): string {
  return files.getCacheUri(`${getDirectoryPath(userId)}/${photoId}-${size}.jpg`);
}

export async function deletePhotoFiles(files: FileStore, userId: string): Promise<void> {
  await files.deleteDirectory(files.getDocumentUri(getDirectoryPath(userId)));
  await files.deleteDirectory(files.getCacheUri(getDirectoryPath(userId)));
}
