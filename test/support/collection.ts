import {
  type CollectionRequest,
  collectSamples,
} from '../../src/commands/fieldwork/collectSamples';
import { findLocationWork } from '../../src/database/fieldwork';
import { listRemainingLines } from '../../src/domain/fieldwork/collection';
import { getCoordinates } from '../../src/domain/position';
import type { Location } from '../../src/domain/records';
import { DEFAULT_FIX } from '../fakes/location';
import { createOrganization } from './organization';
import { buildPositionStamp, type Phone } from './phone';
import { createPlan, type PlanOptions } from './plan';

/** Creates an organization whose technician holds a published event for today. */
export async function startFieldDay(options: PlanOptions = {}) {
  const { owner, addMember } = await createOrganization();
  const tech = await addMember('tech');
  return { owner, tech, ...(await createPlan(owner, [tech], options)) };
}

export function buildLocationFix(location: Location | null) {
  return { ...DEFAULT_FIX, ...(location && getCoordinates(location)) };
}

/** Returns what the location's screen holds when its Collect button is pressed. */
export async function buildCollectionRequest(
  phone: Phone,
  eventId: string,
  locationId: string | null,
) {
  const work = (await findLocationWork(phone.database, eventId, locationId))!;
  return {
    eventId,
    locationId,
    lines: listRemainingLines(work.plannedSamples, work.samples),
    position: buildPositionStamp(phone, buildLocationFix(work.location)),
  };
}

/**
 * Collects every remaining planned bottle while standing at the location. A null `locationId`
 * selects the event's blanks. It does not sync.
 */
export async function collectLocation(
  phone: Phone,
  eventId: string,
  locationId: string | null,
  overrides: Partial<CollectionRequest> = {},
) {
  const request = await buildCollectionRequest(phone, eventId, locationId);
  return collectSamples(phone, { ...request, ...overrides });
}
