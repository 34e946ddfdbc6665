import type { Photo } from '../domain/records';
import type { SqlExecutor } from '../services/sqlite/SqlDatabase';
import { countUnsyncedItems, type OutboxCounts } from './outbox';
import { IN_JSON_ARRAY } from './records';

/** The state of a photo file that this phone holds. It outlives a pull that removes the photo. */
export interface PhotoUpload {
  /** The photo's id. */
  id: string;
  /** Names the photo in the list of unsynced items. */
  summary: string;
  createdAt: string;
  state: Photo['uploadState'];
  /** The code of the last refusal. */
  errorCode: string | null;
  /** A pending upload that has it was uploaded before the server was restored. */
  uploadedAt: string | null;
}

const MAX_REFUSAL_COUNT = 3;

export function insertUpload(
  executor: SqlExecutor,
  { id, summary, createdAt }: Pick<PhotoUpload, 'id' | 'summary' | 'createdAt'>,
): Promise<void> {
  return executor.runStatement(
    'INSERT INTO photoUploads (id, summary, createdAt) VALUES (?, ?, ?)',
    [id, summary, createdAt],
  );
}

export function listUploads(executor: SqlExecutor, ids: string[]): Promise<PhotoUpload[]> {
  return executor.queryRows<PhotoUpload>(`SELECT * FROM photoUploads WHERE id ${IN_JSON_ARRAY}`, [
    JSON.stringify(ids),
  ]);
}

/** Omits a photo whose `addPhoto` item is unsynced: the outbox counts it, and it cannot upload. */
export function listUnsyncedUploads(executor: SqlExecutor): Promise<PhotoUpload[]> {
  return executor.queryRows<PhotoUpload>(
    `SELECT * FROM photoUploads WHERE state IN ('failed', 'pending') AND id NOT IN (
       SELECT payload ->> '$.data.id' FROM outbox
       WHERE state IN ('failed', 'pending') AND tableName = 'photos'
         AND payload ->> 'action' = 'addPhoto'
     ) ORDER BY state, createdAt`,
  );
}

/** Counts the unsynced outbox items together with the photo files that the server lacks. */
export async function countUnsyncedWork(executor: SqlExecutor): Promise<OutboxCounts> {
  const { pendingCount, failedCount } = await countUnsyncedItems(executor);
  const uploads = await listUnsyncedUploads(executor);
  const failedUploadCount = uploads.filter((upload) => upload.state === 'failed').length;
  return {
    pendingCount: pendingCount + uploads.length - failedUploadCount,
    failedCount: failedCount + failedUploadCount,
  };
}

export function listUploadsBefore(executor: SqlExecutor, time: Date): Promise<PhotoUpload[]> {
  return executor.queryRows<PhotoUpload>(
    "SELECT * FROM photoUploads WHERE state = 'uploaded' AND uploadedAt < ?",
    [time.toISOString()],
  );
}

export function markUploaded(
  executor: SqlExecutor,
  id: string,
  time: Date,
  epoch: string,
): Promise<void> {
  return executor.runStatement(
    `UPDATE photoUploads
     SET state = 'uploaded', uploadedAt = ?, epoch = ?, refusalCount = 0, errorCode = NULL
     WHERE id = ?`,
    [time.toISOString(), epoch, id],
  );
}

export function recordRefusal(executor: SqlExecutor, id: string, errorCode: string): Promise<void> {
  return executor.runStatement(
    `UPDATE photoUploads SET errorCode = ?, refusalCount = refusalCount + 1,
       state = iif(refusalCount + 1 >= ?, 'failed', state)
     WHERE id = ?`,
    [errorCode, MAX_REFUSAL_COUNT, id],
  );
}

export function requeueFailedUpload(executor: SqlExecutor, id: string): Promise<void> {
  return executor.runStatement(
    "UPDATE photoUploads SET state = 'pending' WHERE id = ? AND state = 'failed'",
    [id],
  );
}

export function requeueUploadsOfOtherEpochs(executor: SqlExecutor, epoch: string): Promise<void> {
  return executor.runStatement(
    "UPDATE photoUploads SET state = 'pending' WHERE state = 'uploaded' AND epoch != ?",
    [epoch],
  );
}

export function deleteUpload(executor: SqlExecutor, id: string): Promise<void> {
  return executor.runStatement('DELETE FROM photoUploads WHERE id = ?', [id]);
}
