import { indexById } from '../collections';
import type { Cooler, CustodyEvent } from '../records';
import type { Bottle } from './contents';
import { type EventOf, filterEvents } from './events';
import { type Digest, GENESIS_HASH, hashEvent } from './hash';

/** In order of precedence: a verification reports the first cause that it finds. */
const RESULT_BY_CAUSE = {
  hash: 'invalid',
  link: 'invalid',
  contents: 'invalid',
  sample: 'invalid',
  missing_event: 'incomplete',
  missing_bottle: 'incomplete',
} as const;

interface Finding {
  cause: keyof typeof RESULT_BY_CAUSE;
  event: CustodyEvent | null;
  /** The bottle that the finding concerns. */
  code?: string;
}

export interface Verification {
  result: Cooler['verificationResult'];
  /** `server` when this user does not receive enough of the record to check all of it. */
  source: 'phone' | 'server';
  /** The number of events whose hash this phone recomputed. */
  eventCount: number;
  cause: Finding['cause'] | null;
  event: CustodyEvent | null;
  code: string | null;
}

interface VerificationInput {
  /** The cooler's and the bottles' events, and any others that they cite or that cite them. */
  events: CustodyEvent[];
  bottles: Bottle[];
  seal: EventOf<'sealed'> | null;
  /** The stored row, which holds the server's view of the cooler. */
  row: Cooler | null;
  /** The ids in `row.sampleIds` that have no row on this phone. Null skips the contents check. */
  absentSampleIds: string[] | null;
}

async function checkHash(event: CustodyEvent, digest: Digest): Promise<Finding[]> {
  const isValid =
    (await hashEvent(event, digest)) === event.hash && event.accuracyM === event.details.accuracyM;
  return isValid ? [] : [{ cause: 'hash', event }];
}

function checkLink(event: CustodyEvent, previous: CustodyEvent | undefined): Finding[] {
  if (event.prevEventId && !previous) return [{ cause: 'missing_event', event }];
  const isValid = previous
    ? previous.hash === event.prevHash && previous.subjectId === event.subjectId
    : event.prevHash === GENESIS_HASH && ['collected', 'sealed'].includes(event.type);
  return isValid ? [] : [{ cause: 'link', event }];
}

/** Returns the event that the bottle's rows contradict. Users and locations are compared by id. */
function findContradictedEvent(
  { sample, sampleSet, events }: Bottle,
  collected: EventOf<'collected'>,
): CustodyEvent | null {
  if (!sample || !sampleSet || collected.isRedacted) return null;
  const { details } = collected;
  const sampleKeys = ['code', 'bottleType', 'preservative', 'accuracyM', 'isLowAccuracy'] as const;
  const setKeys = ['locationId', 'matrix', 'qcType', 'depthTop', 'depthBottom'] as const;
  const isEqual =
    sampleKeys.every((key) => sample[key] === details[key]) &&
    setKeys.every((key) => sampleSet[key] === details[key]) &&
    sampleSet.name === details.sampleSetName &&
    JSON.stringify(sample.analyses) === JSON.stringify(details.analyses) &&
    sample.collectedBy === collected.toUserId &&
    sample.recordedAt === collected.deviceTime &&
    sample.lat === collected.lat &&
    sample.lon === collected.lon;
  if (!isEqual) return collected;
  const correction = filterEvents(events, 'corrected').pop();
  if (sample.collectedAt !== (correction?.details.newValue ?? collected.deviceTime)) {
    return correction ?? collected;
  }
  const voiding = filterEvents(events, 'rejected').pop();
  return sample.voidReason === (voiding?.note ?? '') ? null : (voiding ?? collected);
}

function checkBottle(bottle: Bottle, seal: EventOf<'sealed'> | null): Finding[] {
  const { code } = bottle;
  if (!bottle.sample || !bottle.sampleSet) return [{ cause: 'missing_bottle', event: seal, code }];
  const [collected] = filterEvents(bottle.events, 'collected');
  if (!collected) return [{ cause: 'missing_event', event: seal, code }];
  const sealedHash = seal?.details.samples.find((entry) => entry.code === code)?.collectedHash;
  if (sealedHash && sealedHash !== collected.hash)
    return [{ cause: 'contents', event: seal, code }];
  const event = findContradictedEvent(bottle, collected);
  return event ? [{ cause: 'sample', event, code }] : [];
}

function checkRow({ row, seal, bottles, events, absentSampleIds }: VerificationInput): Finding[] {
  if (!row || !absentSampleIds) return [];
  const hasReceipt = events.some((event) => event.type === 'lab_received');
  if ((row.status === 'received' && !hasReceipt) || (row.sealCode && !seal)) {
    return [{ cause: 'missing_event', event: null }];
  }
  if (!seal || seal.details.sealCode !== row.sealCode) return [];
  const sealedIds = bottles.flatMap(({ sample }) => sample?.id ?? []);
  const addedCount = row.sampleIds.filter((id) => !sealedIds.includes(id)).length;
  if (addedCount > Math.min(absentSampleIds.length, bottles.length - sealedIds.length)) {
    return [{ cause: 'contents', event: seal }];
  }
  // The server adds a late bottle's id to the row after it has stored the bottle.
  const isComplete = sealedIds.every((id) => row.sampleIds.includes(id));
  return isComplete ? [] : [{ cause: 'missing_bottle', event: seal }];
}

/** The server's `chain/verification.py` has the same rules. */
export async function verifyCustody(
  input: VerificationInput,
  digest: Digest,
): Promise<Verification> {
  const { events, bottles, seal, row, absentSampleIds } = input;
  const eventById = indexById(events);
  const fullEvents = events.filter((event) => !event.isRedacted);
  const heldBottles = bottles.filter((bottle) => bottle.sample !== null);
  // The server lists every absent bottle, so they have arrived but are not sent to this user.
  const areBottlesWithheld =
    heldBottles.length < bottles.length &&
    heldBottles.length + (absentSampleIds?.length ?? 0) === bottles.length;
  const findings = [
    ...(await Promise.all(fullEvents.map((event) => checkHash(event, digest)))).flat(),
    ...events.flatMap((event) => checkLink(event, eventById.get(event.prevEventId))),
    ...(areBottlesWithheld ? heldBottles : bottles).flatMap((bottle) => checkBottle(bottle, seal)),
    ...checkRow(input),
  ];
  const [finding] = Object.keys(RESULT_BY_CAUSE).flatMap((cause) =>
    findings.filter((candidate) => candidate.cause === cause),
  );
  const base = { eventCount: fullEvents.length, cause: null, event: null, code: null };
  const result = finding ? RESULT_BY_CAUSE[finding.cause] : 'valid';
  const isPartial = areBottlesWithheld || fullEvents.length < events.length;
  const serverResult = row?.verificationResult ?? 'incomplete';
  return isPartial && result !== 'invalid' && (result === 'valid' || serverResult === 'invalid')
    ? { ...base, result: serverResult, source: 'server' }
    : { ...base, ...finding, result, source: 'phone' };
}
