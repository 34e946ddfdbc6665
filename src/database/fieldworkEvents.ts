import type { WorkContext } from '../domain/fieldwork/collection';
import type { EventProgress } from '../domain/fieldwork/progress';
import type { Location } from '../domain/records';
import type { SqlExecutor } from '../services/sqlite/SqlDatabase';
import { loadBottleStates } from './custodyBottles';
import { findWorkContext } from './fieldwork';
import { listProjectLocations } from './locations';
import { loadEventProgress } from './progress';
import { listRecords } from './records';
import { listUnprintedSampleIds } from './samples';

export interface EventRun extends WorkContext {
  progress: EventProgress;
}

interface OpenWork extends EventRun {
  unprintedSampleIds: string[];
  unpackedCount: number;
}

export async function findEventRun(
  executor: SqlExecutor,
  eventId: string,
): Promise<EventRun | null> {
  const context = await findWorkContext(executor, eventId, null);
  if (context === null) return null;
  const progressByEventId = await loadEventProgress(executor, [context.event]);
  return { ...context, progress: progressByEventId[eventId]! };
}

export async function findOpenWork(
  executor: SqlExecutor,
  eventId: string,
): Promise<OpenWork | null> {
  const run = await findEventRun(executor, eventId);
  if (run === null) return null;
  const clauses = "WHERE eventId = ? AND voidReason = '' ORDER BY +code";
  const samples = await listRecords(executor, 'samples', clauses, [eventId]);
  const states = Object.values(await loadBottleStates(executor, samples));
  return {
    ...run,
    unprintedSampleIds: await listUnprintedSampleIds(executor, samples),
    unpackedCount: states.filter((state) => state.status === 'collected').length,
  };
}

/** Returns the project's locations that are not part of the event. */
export async function listUnplannedLocations(
  executor: SqlExecutor,
  eventId: string,
): Promise<Location[]> {
  const run = await findEventRun(executor, eventId);
  if (run === null) return [];
  const includedIds = new Set(run.progress.locations.map(({ location }) => location.id));
  const locations = await listProjectLocations(executor, run.project.id);
  return locations.filter((location) => !includedIds.has(location.id));
}
