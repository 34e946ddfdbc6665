import {
  type CollectionRequest,
  collectSamples,
} from '../../src/commands/fieldwork/collectSamples';
import { findLocationWork } from '../../src/database/fieldwork';
import { listRemainingLines } from '../../src/domain/fieldwork/collection';
import { getCoordinates } from '../../src/domain/position';
import { DEFAULT_FIX } from '../fakes/location';
import { buildPositionStamp, type Phone } from './phone';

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
  const work = (await findLocationWork(phone.database, eventId, locationId))!;
  const fix = { ...DEFAULT_FIX, ...(work.location && getCoordinates(work.location)) };
  return collectSamples(phone, {
    eventId,
    locationId,
    lines: listRemainingLines(work.plannedSamples, work.samples),
    position: buildPositionStamp(phone, fix),
    ...overrides,
  });
}
