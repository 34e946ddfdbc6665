import type { CustodyEvent, Sample, SampleSet, Schemas } from '../records';
import type { CoolerState } from './coolerState';
import { filterEvents } from './events';

type RejectionReason = Schemas['RejectedSample']['reason'];

export type BottleStatus = 'collected' | 'packed' | 'in_transit' | 'received' | 'rejected';

export interface Bottle {
  code: string;
  /** Null when the bottle is not on this phone, as after packing by code alone. */
  sample: Sample | null;
  sampleSet: SampleSet | null;
  /** The bottle's own events, in chain order. */
  events: CustodyEvent[];
  /** Why the lab rejected it. */
  rejectionReason: RejectionReason | null;
}

export interface CoolerContents extends CoolerState {
  /** In code order. Empty when the seal is redacted or is not on this phone. */
  bottles: Bottle[];
}

export function buildAbsentBottle(code: string): Bottle {
  return { code, sample: null, sampleSet: null, events: [], rejectionReason: null };
}

/** Returns the cooler in which a bottle's own `chain` leaves it. */
export function findPackedCoolerId(chain: readonly CustodyEvent[]): string | null {
  const lastEvent = filterEvents(chain, 'packed', 'unpacked').pop();
  return lastEvent?.type === 'packed' ? lastEvent.details.coolerId : null;
}

/** A sealed cooler holds what its seal lists. Voiding a bottle removes it from an open cooler. */
export function isBottleInside(
  { cooler, seal }: CoolerState,
  { code, sample, events }: Pick<Bottle, 'code' | 'sample' | 'events'>,
): boolean {
  if (seal) return seal.details.samples.some((entry) => entry.code === code);
  if (cooler.status !== 'open' || sample?.voidReason) return false;
  return findPackedCoolerId(events) === cooler.id || cooler.codeOnlyBottles.includes(code);
}

export function findRejectionReason({ events }: CoolerState, code: string): RejectionReason | null {
  const rejections = events.flatMap(({ details }) =>
    'rejectedSamples' in details ? details.rejectedSamples : [],
  );
  return rejections.find((rejection) => rejection.code === code)?.reason ?? null;
}

/** `state` is that of the cooler that holds `sample`. */
export function deriveBottleStatus(sample: Sample, state: CoolerState | null): BottleStatus {
  if (sample.voidReason || (state && findRejectionReason(state, sample.code))) return 'rejected';
  if (state === null) return 'collected';
  const { status } = state.cooler;
  return status === 'open' || status === 'sealed' ? 'packed' : status;
}
