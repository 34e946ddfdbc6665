import { findPackedCoolerId } from '../../domain/custody/contents';
import { runCommand } from '../runCommand';
import type { Workspace } from '../Workspace';
import { getOpenCooler, replaceContents } from './heldCooler';
import { createPackingEvents, type PackingValues, summarizePacking } from './packing';

/** Returns the codes that it removed. A bottle that is not inside is skipped. */
export function unpackBottles(workspace: Workspace, values: PackingValues): Promise<string[]> {
  return runCommand(workspace, async (scope) => {
    const contents = await getOpenCooler(scope, values.coolerId);
    const { cooler, latestEvent } = contents;
    const bottles = contents.bottles.filter(({ code }) => values.codes.includes(code));
    if (bottles.length === 0) return [];
    const packedBottles = bottles.filter(({ events }) => findPackedCoolerId(events) === cooler.id);
    const events = await createPackingEvents(scope, 'unpacked', packedBottles, values);
    const codes = cooler.codeOnlyBottles.filter((code) => values.codes.includes(code));
    const codeOnlyBottles = cooler.codeOnlyBottles.filter((code) => !codes.includes(code));
    const remainingBottles = contents.bottles.filter((bottle) => !bottles.includes(bottle));
    await scope.saveAction({
      action: 'unpackBottles',
      data: { coolerId: cooler.id, lastEventId: latestEvent?.id ?? null, events, codes },
      table: 'custodyEvents',
      summary: summarizePacking(contents, bottles),
      rows: {
        coolers: [{ ...replaceContents(cooler, remainingBottles), codeOnlyBottles }],
        custodyEvents: events,
      },
    });
    return bottles.map((bottle) => bottle.code);
  });
}
