import { loadBottleStates } from '../../database/custodyBottles';
import { listRecordsByKey } from '../../database/records';
import { AppError } from '../../domain/AppError';
import { checkBottleCount } from '../../domain/fieldwork/collection';
import type { PositionStamp } from '../../domain/position';
import { createSampleEvent } from '../custody/createCustodyEvent';
import { runCommand } from '../runCommand';
import type { Workspace } from '../Workspace';

/** Skips the bottles that are already voided. `reason` must not be empty. */
export function voidSamples(
  workspace: Workspace,
  sampleIds: string[],
  reason: string,
  position: PositionStamp,
): Promise<void> {
  return runCommand(workspace, async (scope) => {
    const storedSamples = await listRecordsByKey(scope.transaction, 'samples', 'id', sampleIds);
    const samples = storedSamples.filter((sample) => !sample.voidReason);
    if (samples.length === 0) return;
    checkBottleCount(samples.length);
    const states = await loadBottleStates(scope.transaction, samples);
    const events = [];
    for (const { id, code } of samples) {
      if (states[id]?.isSealed) {
        throw new AppError('void_sealed', `Sample ${code} is in a sealed cooler.`, { code });
      }
      const details = { reason: 'voided', sealCode: null } as const;
      events.push(
        await createSampleEvent(scope, id, { type: 'rejected', position, details, note: reason }),
      );
    }
    await scope.saveAction({
      action: 'voidSamples',
      data: { events },
      table: 'samples',
      summary: samples.map((sample) => sample.code).join(', '),
      rows: {
        samples: samples.map((sample) => ({ ...sample, voidReason: reason })),
        custodyEvents: events,
      },
    });
  });
}
