import { MAX_BOTTLES_PER_COOLER } from '../../constants/limits';
import { findHoldingCooler, listVisitedCoolers } from '../../database/custodyBottles';
import { loadBottles } from '../../database/custodyCoolers';
import { getRecord, listRecordsByKey } from '../../database/records';
import { AppError } from '../../domain/AppError';
import { type Bottle, buildAbsentBottle } from '../../domain/custody/contents';
import { parseQrCode } from '../../domain/custody/qrCodes';
import type { Project } from '../../domain/records';
import { type CommandScope, runCommand } from '../runCommand';
import type { Workspace } from '../Workspace';
import { getOpenCooler, replaceContents } from './heldCooler';
import { createPackingEvents, type PackingValues, summarizePacking } from './packing';

function readBottleCode(text: string, project: Project): string {
  const qrCode = parseQrCode(text);
  if (qrCode?.kind !== 'bottle') throw new AppError('bottle_unrecognized', 'text is not a code.');
  const { code } = qrCode;
  if (!code.startsWith(`${project.shortCode}-`)) {
    throw new AppError('bottle_other_project', `${code} is not of ${project.shortCode}.`, { code });
  }
  return code;
}

/** A bottle moves out of a colleague's open cooler, because they cannot unpack it while offline. */
async function checkAvailability(scope: CommandScope, bottles: Bottle[]): Promise<void> {
  const states = await listVisitedCoolers(scope.transaction, bottles);
  for (const bottle of bottles) {
    const { code, sample } = bottle;
    if (sample?.voidReason) throw new AppError('bottle_voided', `${code} is voided.`, { code });
    const cooler = findHoldingCooler(states, bottle)?.cooler;
    if (cooler && (cooler.status !== 'open' || cooler.custodianId === scope.account.id)) {
      const values = { code, coolerName: cooler.name };
      throw new AppError('bottle_in_other_cooler', `${code} is in cooler ${cooler.id}.`, values);
    }
  }
}

/** Returns the codes that it packed. A bottle that is already inside is skipped. */
export function packBottles(workspace: Workspace, values: PackingValues): Promise<string[]> {
  return runCommand(workspace, async (scope) => {
    const { transaction } = scope;
    const contents = await getOpenCooler(scope, values.coolerId);
    const { cooler, latestEvent } = contents;
    const project = await getRecord(transaction, 'projects', cooler.projectId);
    const newCodes = [...new Set(values.codes.map((text) => readBottleCode(text, project)))].filter(
      (code) => !contents.bottles.some((bottle) => bottle.code === code),
    );
    if (newCodes.length === 0) return [];
    if (contents.bottles.length + newCodes.length > MAX_BOTTLES_PER_COOLER) {
      const limit = MAX_BOTTLES_PER_COOLER;
      throw new AppError('cooler_full', `A cooler holds at most ${limit} bottles.`, { limit });
    }
    const samples = await listRecordsByKey(transaction, 'samples', 'code', newCodes);
    const heldBottles = await loadBottles(transaction, samples);
    const bottles = newCodes.map(
      (code) => heldBottles.find((bottle) => bottle.code === code) ?? buildAbsentBottle(code),
    );
    await checkAvailability(scope, bottles);
    const events = await createPackingEvents(scope, 'packed', bottles, values);
    const codes = bottles.filter((bottle) => bottle.events.length === 0).map(({ code }) => code);
    const row = replaceContents(cooler, [...contents.bottles, ...bottles]);
    await scope.saveAction({
      action: 'packBottles',
      data: { coolerId: cooler.id, lastEventId: latestEvent?.id ?? null, events, codes },
      table: 'custodyEvents',
      summary: summarizePacking(contents, bottles),
      rows: {
        coolers: [{ ...row, codeOnlyBottles: [...cooler.codeOnlyBottles, ...codes] }],
        custodyEvents: events,
      },
    });
    return newCodes;
  });
}
