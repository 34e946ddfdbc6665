import { MAX_PHOTO_SIDE_PX } from '../../constants/limits';
import { countPhotos } from '../../database/photos';
import { insertUpload } from '../../database/photoUploads';
import { AppError } from '../../domain/AppError';
import { pickRecordPosition, type RecordPosition } from '../../domain/position';
import type { Photo } from '../../domain/records';
import type { DeviceServices } from '../../services/DeviceServices';
import type { Bytes } from '../../services/files/Files';
import { getOriginalUri } from '../../sync/photoFiles';
import { type CommandScope, runCommand } from '../runCommand';
import type { Workspace } from '../Workspace';
import { summarizePhoto } from './summarizePhoto';

export const MAX_PHOTO_COUNT = 20;
const UNKNOWN_POSITION = { lat: null, lon: null, accuracyM: null, isLowAccuracy: false };

interface NewPhoto {
  eventId: string;
  /** Null for a photo of the site. */
  locationId: string | null;
  /** An image of any size, from the camera or the library. */
  sourceUri: string;
  /** Null for a library photo, which was not taken where the phone is now. */
  position: RecordPosition | null;
  caption?: string;
}

async function readResizedImage(
  { imageResizer, files }: DeviceServices,
  sourceUri: string,
): Promise<Bytes> {
  const uri = await imageResizer
    .resizeImage(sourceUri, MAX_PHOTO_SIDE_PX)
    .catch((error: unknown) => {
      throw new AppError('photo_unreadable', String(error));
    });
  const bytes = await files.readFile(uri);
  await files.deleteFile(uri);
  return bytes;
}

async function saveRecord(
  { transaction, account, now, saveAction }: CommandScope,
  { eventId, locationId, position, caption = '' }: NewPhoto,
  file: Pick<Photo, 'id' | 'sha256'>,
): Promise<Photo> {
  if ((await countPhotos(transaction, eventId, locationId)) >= MAX_PHOTO_COUNT) {
    throw new AppError('photo_limit', `Location ${locationId} has ${MAX_PHOTO_COUNT} photos.`, {
      limit: MAX_PHOTO_COUNT,
    });
  }
  const recordPosition = pickRecordPosition(position ?? UNKNOWN_POSITION);
  const data = { ...file, ...recordPosition, eventId, locationId, caption, takenAt: now };
  const photo: Photo = {
    ...data,
    takenBy: account.id,
    objectKey: '',
    uploadState: 'pending',
    isDeleted: false,
  };
  const summary = await summarizePhoto(transaction, photo);
  await insertUpload(transaction, { id: photo.id, summary, createdAt: now });
  await saveAction({
    action: 'addPhoto',
    data,
    table: 'photos',
    summary,
    rows: { photos: [photo] },
  });
  return photo;
}

/** Writes the file before the record, so that no record lacks its file. */
export async function addPhoto(workspace: Workspace, newPhoto: NewPhoto): Promise<Photo> {
  const { files, crypto } = workspace.services;
  const bytes = await readResizedImage(workspace.services, newPhoto.sourceUri);
  const file = { id: crypto.createUuid(), sha256: await crypto.hashBytes(bytes) };
  const uri = getOriginalUri(files, workspace.getSession().account.id, file.id);
  try {
    await files.writeFile(uri, bytes).catch((error: unknown) => {
      throw new AppError('storage_failed', String(error));
    });
    return await runCommand(workspace, (scope) => saveRecord(scope, newPhoto, file));
  } catch (error) {
    if (error instanceof AppError) await files.deleteFile(uri);
    throw error;
  }
}
