import { MAX_FILE_BODY_BYTES } from '../../constants/limits';
import { AppError } from '../../domain/AppError';
import type { Workspace } from '../Workspace';
import type { LocationFile } from './locationFile';

function checkFileSize(byteCount: number): void {
  if (byteCount > MAX_FILE_BODY_BYTES) {
    throw new AppError(
      'import_too_large',
      `byteCount ${byteCount} exceeds ${MAX_FILE_BODY_BYTES}.`,
    );
  }
}

/** Returns null when the user cancels. */
export async function pickLocationFile({ services }: Workspace): Promise<LocationFile | null> {
  const pickedFile = await services.filePicker.pickFile();
  if (pickedFile === null) return null;
  try {
    checkFileSize(pickedFile.byteCount ?? 0);
    const bytes = await services.files.readFile(pickedFile.uri);
    checkFileSize(bytes.length);
    return { name: pickedFile.name, bytes, options: {} };
  } finally {
    // The picker returns a copy in the app's cache.
    await services.files.deleteFile(pickedFile.uri);
  }
}
