import { getRecord, listRecordsByKey } from '../../database/records';
import { AppError } from '../../domain/AppError';
import { type EventOf, filterEvents } from '../../domain/custody/events';
import { createSealCode } from '../../domain/custody/qrCodes';
import type { PositionStamp } from '../../domain/position';
import { createCoolerEvent } from '../custody/createCustodyEvent';
import { runCommand } from '../runCommand';
import type { Workspace } from '../Workspace';
import { buildEventRows, getOpenCooler, replaceContents } from './heldCooler';

interface SealValues {
  coolerId: string;
  packTempC: number | null;
  position: PositionStamp;
}

export function sealCooler(
  workspace: Workspace,
  { coolerId, packTempC, position }: SealValues,
): Promise<EventOf<'sealed'>> {
  return runCommand(workspace, async (scope) => {
    const { transaction } = scope;
    const contents = await getOpenCooler(scope, coolerId);
    const { cooler, bottles } = contents;
    if (bottles.length === 0) throw new AppError('cooler_empty', `Cooler ${coolerId} is empty.`);
    const lab = await getRecord(transaction, 'labs', cooler.labId);
    const eventIds = bottles.map(({ sample }) => sample?.eventId ?? null);
    const samplingEvents = await listRecordsByKey(transaction, 'samplingEvents', 'id', eventIds);
    const event = await createCoolerEvent(scope, contents, {
      type: 'sealed',
      position,
      details: {
        sealCode: createSealCode(scope.crypto.getRandomBytes),
        packTempC,
        labId: lab.id,
        labName: lab.name,
        instructions: samplingEvents.map(({ id, labInstructions, turnaroundDays }) => ({
          eventId: id,
          labInstructions,
          turnaroundDays,
        })),
        samples: bottles.map(({ code, events }) => ({
          code,
          collectedHash: filterEvents(events, 'collected')[0]?.hash ?? null,
        })),
      },
    });
    await scope.saveAction({
      action: 'sealCooler',
      data: { event },
      table: 'custodyEvents',
      summary: cooler.name,
      rows: buildEventRows({ ...contents, cooler: replaceContents(cooler, bottles) }, event),
    });
    return event;
  });
}
