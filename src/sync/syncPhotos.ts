import {
  deleteUpload,
  listUnsyncedUploads,
  listUploadsBefore,
  markUploaded,
  type PhotoUpload,
  recordRefusal,
  requeueUploadsOfOtherEpochs,
} from '../database/photoUploads';
import { type PullPosition, pullPositionSetting } from '../database/syncState';
import { AppError, getErrorCode } from '../domain/AppError';
import { type ApiClient, ApiError } from '../services/api/apiClient';
import { getOriginalUri } from './photoFiles';
import { createTransferClient, downloadImage, uploadImage } from './photoTransfers';
import { getRetentionCutoff } from './restoredServer';
import type { SyncContext } from './SyncContext';

/** `not_found` is absent: it means that the photo's record is deferred on the server. */
const REFUSAL_CODES = [
  'forbidden',
  'invalid',
  'too_large',
  'photo_invalid',
  'photo_mismatch',
  'photo_file_missing',
];

async function hasServerCopy(api: ApiClient, photoId: string): Promise<boolean> {
  try {
    await downloadImage(api, photoId, 'thumbnail');
    return true;
  } catch (error) {
    if (error instanceof ApiError && error.status === 404) return false;
    throw error;
  }
}

async function sendFile(context: SyncContext, { id, uploadedAt }: PhotoUpload): Promise<void> {
  const { files, server } = context.services;
  const api = createTransferClient(server, context.getToken);
  if (uploadedAt !== null && (await hasServerCopy(api, id))) return;
  const uri = getOriginalUri(files, context.userId, id);
  if (!(await files.hasFile(uri))) throw new AppError('photo_file_missing', `${uri} is missing.`);
  await uploadImage(api, id, await files.readFile(uri));
}

async function attemptUpload(
  context: SyncContext,
  upload: PhotoUpload,
  { epoch, serverTime }: PullPosition,
): Promise<void> {
  const { database } = context;
  try {
    await sendFile(context, upload);
    await markUploaded(database, upload.id, new Date(serverTime), epoch);
  } catch (error) {
    const code = getErrorCode(error);
    if (code !== null && REFUSAL_CODES.includes(code))
      await recordRefusal(database, upload.id, code);
    throw error;
  } finally {
    await context.publishDataChange();
  }
}

async function deleteExpiredFiles(
  { database, services, userId }: SyncContext,
  cutoff: Date,
): Promise<void> {
  for (const { id } of await listUploadsBefore(database, cutoff)) {
    await services.files.deleteFile(getOriginalUri(services.files, userId, id));
    await deleteUpload(database, id);
  }
}

/** Tries each pending upload once. It throws when any of them did not succeed. */
export async function syncPhotos(context: SyncContext): Promise<void> {
  const position = await pullPositionSetting.readValue(context.database);
  if (position === null) return;
  await requeueUploadsOfOtherEpochs(context.database, position.epoch);
  await deleteExpiredFiles(context, getRetentionCutoff(position.serverTime));
  const errors: unknown[] = [];
  for (const upload of await listUnsyncedUploads(context.database)) {
    if (upload.state !== 'pending') continue;
    // One file that always fails must not block the files after it.
    await attemptUpload(context, upload, position).catch((error: unknown) => {
      if (!(error instanceof AppError) || error.code === 'unauthenticated') throw error;
      errors.push(error);
    });
  }
  if (errors.length > 0) throw errors[0];
}
