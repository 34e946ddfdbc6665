import type { VisitKey } from '../../database/readings';
import { writeDraft } from '../../database/readingsDrafts';
import { findRecord, getRecord } from '../../database/records';
import { pickRecordPosition, type RecordPosition } from '../../domain/position';
import { summarizeMeasurements } from '../../domain/readings/parameters';
import type { ReadingValue } from '../../domain/readings/purgeRowForm';
import type { Reading } from '../../domain/records';
import { joinDetails } from '../../domain/text';
import { runCommand } from '../runCommand';
import type { Workspace } from '../Workspace';

export interface ReadingEntry extends VisitKey {
  values: readonly ReadingValue[];
  position: RecordPosition;
  /** Becomes the first reading's id. An entry whose id is already stored is ignored. */
  id?: string;
  purgeRowId?: string;
  /** Defaults to the current time. */
  takenAt?: string;
  /** The draft to delete in the same transaction. */
  draftKey?: string;
}

/** Saves one reading, one meter capture or one purge row as one outbox item. */
export function addReadings(workspace: Workspace, entry: ReadingEntry): Promise<Reading[]> {
  return runCommand(workspace, async ({ transaction, account, crypto, now, saveAction }) => {
    const {
      id = crypto.createUuid(),
      eventId,
      locationId,
      purgeRowId = null,
      takenAt = now,
    } = entry;
    if (await findRecord(transaction, 'readings', id)) return [];
    const location = await getRecord(transaction, 'locations', locationId);
    const position = pickRecordPosition(entry.position);
    const sharedFields = { eventId, locationId, purgeRowId, takenAt, ...position };
    const values = entry.values.map((value, index) => ({
      ...value,
      id: index === 0 ? id : crypto.createUuid(),
    }));
    const readings = values.map<Reading>((value) => ({
      ...sharedFields,
      ...value,
      source: value.meterId === null ? 'manual' : 'bluetooth',
      takenBy: account.id,
      voidReason: '',
    }));
    await saveAction({
      action: 'addReadings',
      data: { ...sharedFields, values },
      table: 'readings',
      summary: joinDetails(location.name, summarizeMeasurements(values)),
      rows: { readings },
    });
    if (entry.draftKey) await writeDraft(transaction, entry.draftKey, null);
    return readings;
  });
}
