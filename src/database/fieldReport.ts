import { indexById } from '../domain/collections';
import { buildPages, type EventRecords, type FieldReport } from '../domain/fieldReport/pages';
import type { Project } from '../domain/records';
import type { SqlExecutor } from '../services/sqlite/SqlDatabase';
import { listRecords, listRecordsByKey } from './records';

async function loadEventRecords(executor: SqlExecutor, eventId: string): Promise<EventRecords> {
  const photos = await listRecordsByKey(executor, 'photos', 'eventId', [eventId]);
  return {
    visits: await listRecordsByKey(executor, 'locationVisits', 'eventId', [eventId]),
    sampleSets: await listRecordsByKey(executor, 'sampleSets', 'eventId', [eventId]),
    samples: await listRecordsByKey(executor, 'samples', 'eventId', [eventId]),
    readings: await listRecordsByKey(executor, 'readings', 'eventId', [eventId]),
    photos: photos.filter((photo) => !photo.isDeleted),
  };
}

/** Loads the event `eventId`, or with null every event. One without field records is skipped. */
export async function loadFieldReport(
  executor: SqlExecutor,
  project: Project,
  eventId: string | null,
): Promise<FieldReport> {
  const clauses = 'WHERE projectId = ? AND id = coalesce(?, id) ORDER BY date';
  const events = await listRecords(executor, 'samplingEvents', clauses, [project.id, eventId]);
  const locations = indexById(
    await listRecordsByKey(executor, 'locations', 'projectId', [project.id]),
  );
  const sections: FieldReport['sections'] = [];
  for (const event of events) {
    const records = await loadEventRecords(executor, event.id);
    if (Object.values(records).some((list) => list.length > 0)) {
      sections.push({ event, pages: buildPages(event, locations, records) });
    }
  }
  return { project, users: indexById(await listRecords(executor, 'users')), sections };
}
