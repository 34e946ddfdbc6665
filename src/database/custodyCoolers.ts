import { groupBy, indexById } from '../domain/collections';
import {
  type Bottle,
  buildAbsentBottle,
  type CoolerContents,
  findRejectionReason,
  isBottleInside,
} from '../domain/custody/contents';
import { type CoolerState, deriveCoolerState } from '../domain/custody/coolerState';
import { sortChain } from '../domain/custody/order';
import type { Cooler, CustodyEvent, Sample } from '../domain/records';
import type { SqlExecutor } from '../services/sqlite/SqlDatabase';
import { IN_JSON_ARRAY, listRecords, listRecordsByKey } from './records';

/** Returns the events whose indexed `details[key]` is one of `values`. */
export function listEventsByDetail(
  executor: SqlExecutor,
  key: 'coolerId' | 'sealCode',
  values: (string | null)[],
): Promise<CustodyEvent[]> {
  const expression = `data ->> '$.details.${key}'`;
  const clauses = `WHERE ${expression} IS NOT NULL AND ${expression} ${IN_JSON_ARRAY}`;
  return listRecords(executor, 'custodyEvents', clauses, [JSON.stringify(values)]);
}

export async function loadCoolerStates(
  executor: SqlExecutor,
  coolers: readonly Cooler[],
): Promise<CoolerState[]> {
  const coolerIds = coolers.map((cooler) => cooler.id);
  const events = await listRecordsByKey(executor, 'custodyEvents', 'subjectId', coolerIds);
  const offers = await listRecordsByKey(executor, 'transferOffers', 'coolerId', coolerIds);
  const eventGroups = groupBy(events, (event) => event.subjectId);
  const offerGroups = groupBy(offers, (offer) => offer.coolerId);
  return coolers.map((cooler) =>
    deriveCoolerState(cooler, eventGroups.get(cooler.id) ?? [], offerGroups.get(cooler.id) ?? []),
  );
}

export async function findCoolerState(
  executor: SqlExecutor,
  coolerId: string,
): Promise<CoolerState | null> {
  const coolers = await listRecordsByKey(executor, 'coolers', 'id', [coolerId]);
  return (await loadCoolerStates(executor, coolers))[0] ?? null;
}

/** Adds each sample's set and chain. `rejectionReason` depends on a cooler, so it is null. */
export async function loadBottles(
  executor: SqlExecutor,
  samples: readonly Sample[],
): Promise<(Bottle & { sample: Sample })[]> {
  const setIds = samples.map((sample) => sample.sampleSetId);
  const sampleIds = samples.map((sample) => sample.id);
  const setById = indexById(await listRecordsByKey(executor, 'sampleSets', 'id', setIds));
  const events = await listRecordsByKey(executor, 'custodyEvents', 'subjectId', sampleIds);
  const eventGroups = groupBy(events, (event) => event.subjectId);
  return samples.map((sample) => ({
    code: sample.code,
    sample,
    sampleSet: setById.get(sample.sampleSetId) ?? null,
    events: sortChain(eventGroups.get(sample.id) ?? []),
    rejectionReason: null,
  }));
}

function listCitedCodes({ cooler, seal }: CoolerState): string[] {
  return seal ? seal.details.samples.map((entry) => entry.code) : cooler.codeOnlyBottles;
}

/** The number of queries does not depend on the number of `coolers`. */
export async function listCoolerContents(
  executor: SqlExecutor,
  coolers: readonly Cooler[],
): Promise<CoolerContents[]> {
  const states = await loadCoolerStates(executor, coolers);
  const openIds = states.flatMap(({ cooler }) => (cooler.status === 'open' ? cooler.id : []));
  const packingEvents = await listEventsByDetail(executor, 'coolerId', openIds);
  const packedIds = new Set(packingEvents.map((event) => event.subjectId));
  const samples = await listRecords(
    executor,
    'samples',
    `WHERE id ${IN_JSON_ARRAY} OR code ${IN_JSON_ARRAY}`,
    [JSON.stringify([...packedIds]), JSON.stringify(states.flatMap(listCitedCodes))],
  );
  const heldBottles = await loadBottles(executor, samples);
  const bottleByCode = new Map(heldBottles.map((bottle) => [bottle.code, bottle]));
  const packedCodes = samples.filter(({ id }) => packedIds.has(id)).map(({ code }) => code);
  return states.map((state) => {
    const codes = new Set([...listCitedCodes(state), ...(state.seal ? [] : packedCodes)]);
    const candidates = [...codes].sort().map((code) => ({
      ...(bottleByCode.get(code) ?? buildAbsentBottle(code)),
      rejectionReason: findRejectionReason(state, code),
    }));
    if (state.seal) return { ...state, bottles: candidates };
    const bottles = candidates.filter((bottle) => isBottleInside(state, bottle));
    const bottleCount = state.cooler.status === 'open' ? bottles.length : state.cooler.bottleCount;
    return { ...state, cooler: { ...state.cooler, bottleCount }, bottles };
  });
}

export async function findCoolerContents(
  executor: SqlExecutor,
  coolerId: string,
): Promise<CoolerContents | null> {
  const coolers = await listRecordsByKey(executor, 'coolers', 'id', [coolerId]);
  return (await listCoolerContents(executor, coolers))[0] ?? null;
}
