import {
  type Bottle,
  type BottleStatus,
  deriveBottleStatus,
  isBottleInside,
} from '../domain/custody/contents';
import type { CoolerState } from '../domain/custody/coolerState';
import { filterEvents } from '../domain/custody/events';
import type { Cooler, Sample } from '../domain/records';
import type { SqlExecutor } from '../services/sqlite/SqlDatabase';
import { loadBottles, loadCoolerStates } from './custodyCoolers';
import { IN_JSON_ARRAY, listRecords } from './records';

export interface BottleState {
  status: BottleStatus;
  cooler: Cooler | null;
  isSealed: boolean;
}

function buildOverlapCondition(field: keyof Cooler): string {
  return `EXISTS (SELECT 1 FROM json_each(coolers.data, '$.${field}') AS entry
    WHERE entry.value ${IN_JSON_ARRAY})`;
}

// A redacted chain has no `packed` event, so its cooler is searched for within its project.
const VISITED_COOLERS_CLAUSES = `WHERE id IN (
  SELECT value FROM json_each(?)
  UNION ALL SELECT id FROM coolers
    WHERE json_array_length(data, '$.codeOnlyBottles') > 0
    AND ${buildOverlapCondition('codeOnlyBottles')}
  UNION ALL SELECT id FROM coolers
    WHERE projectId IN (SELECT projectId FROM samplingEvents WHERE id ${IN_JSON_ARRAY})
    AND ${buildOverlapCondition('sampleIds')}
)`;

/** Returns the coolers that hold one of `bottles` or once did. */
export async function listVisitedCoolers(
  executor: SqlExecutor,
  bottles: readonly Bottle[],
): Promise<CoolerState[]> {
  const packedEvents = bottles.flatMap(({ events }) => filterEvents(events, 'packed'));
  const redactedBottles = bottles.filter(({ events }) => events[0]?.isRedacted);
  const parameters = [
    packedEvents.map(({ details }) => details.coolerId),
    bottles.map(({ code }) => code),
    redactedBottles.map(({ sample }) => sample?.eventId),
    redactedBottles.map(({ sample }) => sample?.id),
  ].map((values) => JSON.stringify(values));
  const coolers = await listRecords(executor, 'coolers', VISITED_COOLERS_CLAUSES, parameters);
  return loadCoolerStates(executor, coolers);
}

/** Prefers a sealed cooler, whose contents are attested, to an open one. */
export function findHoldingCooler(states: CoolerState[], bottle: Bottle): CoolerState | null {
  const holders = states.filter((state) => isBottleInside(state, bottle));
  return holders.find((state) => state.seal) ?? holders[0] ?? null;
}

/** Maps the id of each of `samples` to its derived status and its cooler. */
export async function loadBottleStates(
  executor: SqlExecutor,
  samples: readonly Sample[],
): Promise<Record<string, BottleState>> {
  const bottles = await loadBottles(executor, samples);
  const states = await listVisitedCoolers(executor, bottles);
  const entries = bottles.map((bottle): [string, BottleState] => {
    const state = findHoldingCooler(states, bottle);
    const status = deriveBottleStatus(bottle.sample, state);
    return [bottle.sample.id, { status, cooler: state?.cooler ?? null, isSealed: !!state?.seal }];
  });
  return Object.fromEntries(entries);
}
