import { indexById } from '../domain/collections';
import {
  type Bottle,
  type BottleStatus,
  type CoolerContents,
  deriveBottleStatus,
  isBottleInside,
} from '../domain/custody/contents';
import type { CoolerState } from '../domain/custody/coolerState';
import { type CustodyException, listExceptions } from '../domain/custody/exceptions';
import type { Digest } from '../domain/custody/hash';
import { sortChain } from '../domain/custody/order';
import { buildTimeline, listEventsWhileInside } from '../domain/custody/timeline';
import { type Verification, verifyCustody } from '../domain/custody/verification';
import type { CustodyEvent } from '../domain/records';
import type { SqlExecutor } from '../services/sqlite/SqlDatabase';
import { findHoldingCooler, listVisitedCoolers } from './custodyBottles';
import { findCoolerContents, listEventsByDetail, loadBottles } from './custodyCoolers';
import { findRecord, listRecordsByKey } from './records';

interface CustodyReport {
  /** Oldest first. */
  timeline: CustodyEvent[];
  verification: Verification;
  exceptions: CustodyException[];
}

type CoolerReport = CoolerContents & CustodyReport;

interface BottleReport extends CustodyReport {
  bottle: Bottle;
  status: BottleStatus;
  coolerState: CoolerState | null;
}

/** An event whose `subjectId` was altered has left its chain, but other events still cite it. */
async function addCitedEvents(
  executor: SqlExecutor,
  events: CustodyEvent[],
): Promise<CustodyEvent[]> {
  const eventById = indexById(events);
  const citedIds = events.map((event) => event.prevEventId).filter((id) => !eventById.has(id));
  const citedEvents = await listRecordsByKey(executor, 'custodyEvents', 'id', citedIds);
  return [...eventById.values(), ...citedEvents];
}

function listSharedCodes(states: CoolerState[], bottles: Bottle[]): string[] {
  const sealedStates = states.filter((state) => state.seal);
  return bottles
    .filter((bottle) => sealedStates.filter((state) => isBottleInside(state, bottle)).length > 1)
    .map((bottle) => bottle.code);
}

export async function loadCoolerReport(
  executor: SqlExecutor,
  coolerId: string,
  digest: Digest,
): Promise<CoolerReport | null> {
  const row = await findRecord(executor, 'coolers', coolerId);
  const state = await findCoolerContents(executor, coolerId);
  if (row === null || state === null) return null;
  const { bottles, seal } = state;
  const timeline = buildTimeline(state.events, bottles);
  const sealEvents = await listEventsByDetail(executor, 'sealCode', [row.sealCode]);
  const packingEvents = await listEventsByDetail(executor, 'coolerId', [coolerId]);
  const packedIds = packingEvents.map((event) => event.subjectId);
  const packedChains = await listRecordsByKey(executor, 'custodyEvents', 'subjectId', packedIds);
  const events = await addCitedEvents(executor, [...timeline, ...sealEvents, ...packedChains]);
  const sampleById = indexById(await listRecordsByKey(executor, 'samples', 'id', row.sampleIds));
  const absentSampleIds = row.sampleIds.filter((id) => !sampleById.has(id));
  const sharedCodes = seal
    ? listSharedCodes(await listVisitedCoolers(executor, bottles), bottles)
    : [];
  return {
    ...state,
    timeline,
    verification: await verifyCustody({ events, bottles, seal, row, absentSampleIds }, digest),
    exceptions: listExceptions({ state, bottles, timeline, sharedCodes }),
  };
}

export async function loadBottleReport(
  executor: SqlExecutor,
  sampleId: string,
  digest: Digest,
): Promise<BottleReport | null> {
  const samples = await listRecordsByKey(executor, 'samples', 'id', [sampleId]);
  const bottles = await loadBottles(executor, samples);
  const [bottle] = bottles;
  if (!bottle) return null;
  const states = await listVisitedCoolers(executor, bottles);
  const state = findHoldingCooler(states, bottle);
  const insideEvents = states.flatMap((visited) => listEventsWhileInside(visited, bottle.code));
  const coolerIds = new Set(insideEvents.map((event) => event.subjectId));
  const coolerEvents = sortChain(
    states.flatMap(({ cooler, events }) => (coolerIds.has(cooler.id) ? events : [])),
  );
  const timeline = buildTimeline(
    coolerEvents.filter((event) => insideEvents.includes(event)),
    bottles,
  );
  const events = await addCitedEvents(executor, [...bottle.events, ...coolerEvents]);
  const [seal, row] = [state?.seal ?? null, state?.cooler ?? null];
  const sharedCodes = listSharedCodes(states, bottles);
  return {
    bottle,
    status: deriveBottleStatus(bottle.sample, state),
    coolerState: state,
    timeline,
    verification: await verifyCustody(
      { events, bottles, seal, row, absentSampleIds: null },
      digest,
    ),
    exceptions: listExceptions({ state, bottles, timeline, sharedCodes }),
  };
}
