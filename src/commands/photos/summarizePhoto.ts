import { findRecord, getRecord } from '../../database/records';
import type { Photo } from '../../domain/records';
import { joinDetails } from '../../domain/text';
import type { SqlExecutor } from '../../services/sqlite/SqlDatabase';

/** Names `photo` in the list of unsynced items. */
export async function summarizePhoto(executor: SqlExecutor, photo: Photo): Promise<string> {
  const location = await findRecord(executor, 'locations', photo.locationId);
  const event = await getRecord(executor, 'samplingEvents', photo.eventId);
  return joinDetails(location?.name, event.name);
}
