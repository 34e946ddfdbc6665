import { listRecordsByKey } from '../../database/records';
import { AppError } from '../../domain/AppError';
import type { CoolerState } from '../../domain/custody/coolerState';
import type { EventLink, EventOf, EventType } from '../../domain/custody/events';
import { GENESIS_HASH, hashEvent } from '../../domain/custody/hash';
import { findLatestEvent } from '../../domain/custody/order';
import type { PositionStamp } from '../../domain/position';
import type { CustodyEvent, Location, Sample, SampleSet, User } from '../../domain/records';
import type { CommandScope } from '../runCommand';

const RECEIVING_TYPES: EventType[] = ['collected', 'relinquished_received', 'lab_received'];

type Party = Pick<User, 'id' | 'displayName'>;

/** A CommandScope fits. `account` is the event's author. */
export interface EventScope extends Pick<CommandScope, 'crypto' | 'now'> {
  account: Party;
}

interface EventValues<Type extends EventType> {
  type: Type;
  position: PositionStamp;
  details: Omit<EventOf<Type>['details'], keyof CustodyEvent['details']>;
  /** Hashed as given, so pass it through `cleanText` first. */
  note?: string;
}

interface ChainValues extends Pick<CustodyEvent, 'subjectType' | 'subjectId'> {
  previous: EventLink | null;
  relinquisher?: Party;
}

/** Builds and hashes the event that extends `values.previous`. It writes nothing. */
export async function createCustodyEvent<Type extends EventType>(
  { account, crypto, now }: EventScope,
  values: EventValues<Type> & ChainValues,
): Promise<EventOf<Type>> {
  const { type, position, previous } = values;
  const [fromUser, toUser] = RECEIVING_TYPES.includes(type)
    ? [values.relinquisher, account]
    : [account, undefined];
  const event = {
    id: crypto.createUuid(),
    subjectType: values.subjectType,
    subjectId: values.subjectId,
    type,
    fromUserId: fromUser?.id ?? null,
    toUserId: toUser?.id ?? null,
    deviceTime: now,
    gpsTime: position.gpsTime,
    lat: position.lat,
    lon: position.lon,
    accuracyM: position.accuracyM,
    prevEventId: previous?.id ?? null,
    prevHash: previous?.hash ?? GENESIS_HASH,
    note: values.note ?? '',
    details: {
      schemaVersion: 1,
      accuracyM: position.accuracyM,
      isLowAccuracy: position.isLowAccuracy,
      isMockLocation: position.isMockLocation,
      fromUserName: fromUser?.displayName ?? null,
      toUserName: toUser?.displayName ?? null,
      ...values.details,
    },
    syncedAt: null,
  };
  return { ...event, hash: await hashEvent(event, crypto.hashText) } as unknown as EventOf<Type>;
}

/** Builds the event that extends the cooler's latest event on this phone. */
export function createCoolerEvent<Type extends EventType>(
  scope: EventScope,
  { cooler, latestEvent: previous }: CoolerState,
  values: EventValues<Type>,
): Promise<EventOf<Type>> {
  return createCustodyEvent(scope, {
    ...values,
    subjectType: 'cooler',
    subjectId: cooler.id,
    previous,
  });
}

/** Builds the event that extends the latest event of the bottle `sampleId` on this phone. */
export async function createSampleEvent<Type extends EventType>(
  scope: CommandScope,
  sampleId: string,
  values: EventValues<Type>,
): Promise<EventOf<Type>> {
  const chain = await listRecordsByKey(scope.transaction, 'custodyEvents', 'subjectId', [sampleId]);
  const previous = findLatestEvent(chain);
  if (previous === null) {
    throw new AppError('chain_not_synced', `Sample ${sampleId} has no custody event.`);
  }
  return createCustodyEvent(scope, {
    ...values,
    subjectType: 'sample',
    subjectId: sampleId,
    previous,
  });
}

/** Builds a bottle's first event. `sample` must hold the same `position`. */
export function createCollectedEvent(
  scope: EventScope,
  sample: Sample,
  sampleSet: SampleSet,
  location: Pick<Location, 'name'> | null,
  position: PositionStamp,
): Promise<EventOf<'collected'>> {
  const { code, bottleType, preservative, analyses } = sample;
  const { locationId, matrix, qcType, depthTop, depthBottom } = sampleSet;
  return createCustodyEvent(
    { ...scope, now: sample.recordedAt },
    {
      type: 'collected',
      subjectType: 'sample',
      subjectId: sample.id,
      previous: null,
      position,
      details: {
        ...{ code, bottleType, preservative, analyses },
        ...{ locationId, matrix, qcType, depthTop, depthBottom },
        sampleSetName: sampleSet.name,
        locationName: locationId && (location?.name ?? null),
        nonce: scope.crypto.createUuid(),
      },
    },
  );
}
