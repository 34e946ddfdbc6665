import { TEST_PIN } from '../../dev/logins/signIn';
import { savePinVerifier } from '../../src/commands/session/pinVerifier';
import { listRecords } from '../../src/database/records';
import { AppError } from '../../src/domain/AppError';
import type { OfferTicket, ScannedSeal } from '../../src/domain/custody/qrCodes';
import type { RecordOf, Session, TableName } from '../../src/domain/records';
import type { Role } from '../../src/domain/roles';
import { createFakeServices } from '../fakes/services';
import { openPhone, type Phone } from '../support/phone';
import { createRandom } from './random';

export interface Device {
  /** A restart replaces it. */
  phone: Phone;
  session: Session;
  clockOffsetMs: number;
  /** The step at which an offline period ends. */
  reconnectStepIndex: number;
}

export interface Action {
  roles: Role[];
  weight: number;
  /** Throws an AppError, or saves nothing, when the user cannot do it now. */
  perform(phone: Phone, world: World): Promise<unknown>;
}

export type Counts = Record<string, number>;

export function incrementCount(counts: Counts, name: string, amount = 1) {
  counts[name] = (counts[name] ?? 0) + amount;
}

export async function createWorld(seed: number, apiUrl: string, sessions: Session[]) {
  const random = createRandom(seed);
  const startMs = Date.now();
  const world = {
    random,
    stepIndex: 0,
    devices: [] as Device[],
    /** The seal that is physically on each cooler, by cooler id. */
    seals: new Map<string, ScannedSeal>(),
    /** The offers whose QR code a recipient can scan. */
    tickets: [] as OfferTicket[],
    /** The code on each bottle's label. */
    bottleCodes: [] as string[],
    /** `<table>/<id>` of each record that a command has committed. */
    savedKeys: new Set<string>(),
    /** Copies of earlier requests that the network has yet to deliver. */
    delayedRequests: [] as (() => Promise<Response>)[],
    counts: {} as Counts,
    log: [] as string[],
  };
  for (const session of sessions) {
    const services = createFakeServices(apiUrl);
    const { createUuid, getRandomBytes } = random;
    services.crypto = { ...services.crypto, createUuid, getRandomBytes };
    // One PBKDF2 iteration runs the same check at a fraction of the cost.
    await savePinVerifier(services, session.account.id, TEST_PIN, 1);
    const phone = await openPhone(services, session);
    const device = { phone, session, clockOffsetMs: 0, reconnectStepIndex: 0 };
    services.clock.getTime = () =>
      new Date(startMs + 1000 * world.stepIndex + device.clockOffsetMs);
    world.devices.push(device);
  }
  return world;
}

export type World = Awaited<ReturnType<typeof createWorld>>;

export function logEvent(world: World, { session }: Device, name: string) {
  incrementCount(world.counts, name);
  world.log.push(`${world.stepIndex}. ${session.account.displayName}: ${name}`);
}

export function pickRequiredItem<Item>({ random }: World, items: readonly Item[]) {
  const item = random.pickItem(items);
  if (item === undefined) throw new AppError('not_found', 'items is empty.');
  return item;
}

export async function pickRecord<Table extends TableName>(
  { database }: Phone,
  world: World,
  table: Table,
  predicate: (record: RecordOf<Table>) => boolean = () => true,
) {
  const records = await listRecords(
    database,
    table,
    "WHERE data ->> 'isDeleted' IS NOT 1 ORDER BY id",
  );
  return pickRequiredItem(world, records.filter(predicate));
}
