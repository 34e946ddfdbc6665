import { getDownloadUri, getOriginalUri, type PhotoSize } from '../../sync/photoFiles';
import { createTransferClient, downloadImage } from '../../sync/photoTransfers';
import type { Workspace } from '../Workspace';

/** Returns the URI of the photo's file, and downloads the file when this phone lacks it. */
export async function loadPhotoFile(
  { services: { files, server }, getSession }: Workspace,
  photoId: string,
  size: PhotoSize,
): Promise<string> {
  const userId = getSession().account.id;
  const originalUri = getOriginalUri(files, userId, photoId);
  if (await files.hasFile(originalUri)) return originalUri;
  const downloadUri = getDownloadUri(files, userId, photoId, size);
  if (!(await files.hasFile(downloadUri))) {
    const api = createTransferClient(server, () => getSession().token);
    await files.writeFile(downloadUri, await downloadImage(api, photoId, size));
  }
  return downloadUri;
}
