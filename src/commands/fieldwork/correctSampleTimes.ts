import { listRecordsByKey } from '../../database/records';
import { AppError } from '../../domain/AppError';
import { filterEvents } from '../../domain/custody/events';
import { checkBottleCount } from '../../domain/fieldwork/collection';
import type { TimeCorrection } from '../../domain/fieldwork/timeCorrection';
import type { PositionStamp } from '../../domain/position';
import { createSampleEvent } from '../custody/createCustodyEvent';
import { runCommand } from '../runCommand';
import type { Workspace } from '../Workspace';

/** Sets `collectedAt` and keeps `recordedAt`. Skips the bottles that already have that time. */
export function correctSampleTimes(
  workspace: Workspace,
  sampleIds: string[],
  { time, reason }: TimeCorrection,
  position: PositionStamp,
): Promise<void> {
  const newValue = time.toISOString();
  return runCommand(workspace, async (scope) => {
    const storedSamples = await listRecordsByKey(scope.transaction, 'samples', 'id', sampleIds);
    const samples = storedSamples.filter((sample) => sample.collectedAt !== newValue);
    if (samples.length === 0) return;
    checkBottleCount(samples.length);
    const chains = await listRecordsByKey(
      scope.transaction,
      'custodyEvents',
      'subjectId',
      sampleIds,
    );
    const collectedEvents = filterEvents(chains, 'collected');
    const events = [];
    for (const { id, collectedAt: oldValue } of samples) {
      const correctedEventId = collectedEvents.find((event) => event.subjectId === id)?.id;
      if (!correctedEventId) {
        throw new AppError('chain_not_synced', `Sample ${id} has no collected event.`);
      }
      const details = { correctedEventId, field: 'collectedAt', oldValue, newValue } as const;
      events.push(
        await createSampleEvent(scope, id, { type: 'corrected', position, details, note: reason }),
      );
    }
    await scope.saveAction({
      action: 'correctSampleTimes',
      data: { events },
      table: 'samples',
      summary: samples.map((sample) => sample.code).join(', '),
      rows: {
        samples: samples.map((sample) => ({ ...sample, collectedAt: newValue })),
        custodyEvents: events,
      },
    });
  });
}
