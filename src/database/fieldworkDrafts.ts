import type { SqlExecutor } from '../services/sqlite/SqlDatabase';
import type { VisitKey } from './readings';
import { defineSetting, type Setting } from './settings';

function getDraftSetting({ eventId, locationId }: VisitKey): Setting<string> {
  return defineSetting(`observationsDraft:${eventId}:${locationId}`);
}

export function readObservationsDraft(
  executor: SqlExecutor,
  key: VisitKey,
): Promise<string | null> {
  return getDraftSetting(key).readValue(executor);
}

export function writeObservationsDraft(
  executor: SqlExecutor,
  key: VisitKey,
  text: string | null,
): Promise<void> {
  return getDraftSetting(key).writeValue(executor, text);
}
