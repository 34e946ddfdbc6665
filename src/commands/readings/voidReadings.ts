import { findRecord, listRecordsByKey } from '../../database/records';
import { summarizeMeasurements } from '../../domain/readings/parameters';
import { joinDetails } from '../../domain/text';
import { runCommand } from '../runCommand';
import type { Workspace } from '../Workspace';

/** A reading that is already voided keeps its reason. */
export function voidReadings(
  workspace: Workspace,
  readingIds: readonly string[],
  voidReason: string,
): Promise<void> {
  return runCommand(workspace, async ({ transaction, saveAction }) => {
    const readings = (await listRecordsByKey(transaction, 'readings', 'id', readingIds))
      .filter((reading) => !reading.voidReason)
      .map((reading) => ({ ...reading, voidReason }));
    if (!readings[0]) return;
    const location = await findRecord(transaction, 'locations', readings[0].locationId);
    await saveAction({
      action: 'voidReadings',
      data: { ids: readings.map((reading) => reading.id), voidReason },
      table: 'readings',
      summary: joinDetails(location?.name, summarizeMeasurements(readings)),
      rows: { readings },
    });
  });
}
