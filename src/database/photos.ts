import { indexById } from '../domain/collections';
import type { WorkContext } from '../domain/fieldwork/collection';
import type { Photo } from '../domain/records';
import type { SqlExecutor } from '../services/sqlite/SqlDatabase';
import { findWorkContext } from './fieldwork';
import { listUploads, type PhotoUpload } from './photoUploads';
import { findRecord, listRecords, listRecordsByKey } from './records';

export interface AlbumPhoto extends Photo {
  /** Null unless this phone holds the original file. */
  upload: PhotoUpload | null;
  authorName: string;
}

/** The photos of one location, or of the site, in one event. */
export interface Album extends WorkContext {
  photos: AlbumPhoto[];
}

/** Returns the photos of one location, oldest first. A null `locationId` selects site photos. */
function listPhotos(
  executor: SqlExecutor,
  eventId: string,
  locationId: string | null,
): Promise<Photo[]> {
  return listRecords(
    executor,
    'photos',
    `WHERE eventId = ? AND locationId IS ? AND NOT data ->> 'isDeleted'
     ORDER BY data ->> 'takenAt', id`,
    [eventId, locationId],
  );
}

export async function countPhotos(
  executor: SqlExecutor,
  eventId: string,
  locationId: string | null,
): Promise<number> {
  return (await listPhotos(executor, eventId, locationId)).length;
}

export async function findAlbum(
  executor: SqlExecutor,
  eventId: string,
  locationId: string | null,
): Promise<Album | null> {
  const context = await findWorkContext(executor, eventId, locationId);
  if (context === null) return null;
  const photos = await listPhotos(executor, eventId, locationId);
  const uploads = indexById(
    await listUploads(
      executor,
      photos.map((photo) => photo.id),
    ),
  );
  const authorIds = photos.map((photo) => photo.takenBy);
  const authors = indexById(await listRecordsByKey(executor, 'users', 'id', authorIds));
  return {
    ...context,
    photos: photos.map((photo) => ({
      ...photo,
      upload: uploads.get(photo.id) ?? null,
      uploadState: uploads.get(photo.id)?.state ?? photo.uploadState,
      authorName: authors.get(photo.takenBy)?.displayName ?? '',
    })),
  };
}

export async function findAlbumOfPhoto(executor: SqlExecutor, id: string): Promise<Album | null> {
  const photo = await findRecord(executor, 'photos', id);
  return photo && findAlbum(executor, photo.eventId, photo.locationId);
}
