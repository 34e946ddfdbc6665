import { createCooler } from '../../../src/commands/coolers/createCooler';
import { openCooler } from '../../../src/commands/coolers/openCooler';
import { packBottles } from '../../../src/commands/coolers/packBottles';
import { unpackBottles } from '../../../src/commands/coolers/unpackBottles';
import { acceptOffer } from '../../../src/commands/custody/acceptOffer';
import { cancelOffer } from '../../../src/commands/custody/cancelOffer';
import { listCoolerContents } from '../../../src/database/custodyCoolers';
import { listRecords } from '../../../src/database/records';
import type { Cooler } from '../../../src/domain/records';
import {
  applySeal,
  buildConfirmation,
  createOffer,
  receiveAtLab,
  shipByParcel,
} from '../../support/custody';
import { buildPositionStamp, type Phone } from '../../support/phone';
import { type Action, pickRecord, pickRequiredItem, type World } from '../world';

async function listCoolers({ database }: Phone) {
  return listCoolerContents(database, await listRecords(database, 'coolers', 'ORDER BY id'));
}

/** Returns the coolers that the phone shows in its user's custody, which may be outdated. */
async function listHeldCoolers(phone: Phone, ...statuses: Cooler['status'][]) {
  return (await listCoolers(phone)).filter(
    ({ cooler }) => cooler.custodianId === phone.userId && statuses.includes(cooler.status),
  );
}

function scanSeal(world: World, coolerId: string) {
  return pickRequiredItem(
    world,
    [...world.seals.values()].filter((seal) => seal.coolerId === coolerId),
  );
}

async function scanHeldSeal(phone: Phone, world: World) {
  const { cooler } = pickRequiredItem(world, await listHeldCoolers(phone, 'sealed', 'in_transit'));
  return scanSeal(world, cooler.id);
}

/** The labels include those of a colleague's bottles that this phone has not pulled. */
async function packLooseBottles(phone: Phone, world: World) {
  const packedCodes = (await listCoolers(phone)).flatMap(({ bottles }) =>
    bottles.map(({ code }) => code),
  );
  const looseCodes = world.bottleCodes.filter((code) => !packedCodes.includes(code));
  const codes = Array.from({ length: 3 }, () => pickRequiredItem(world, looseCodes));
  const project = await pickRecord(phone, world, 'projects');
  const cooler =
    (await listHeldCoolers(phone, 'open'))[0]?.cooler ??
    (await createCooler(phone, { projectId: project.id, name: `Cooler ${world.stepIndex}` }));
  await packBottles(phone, { coolerId: cooler.id, codes, position: buildPositionStamp(phone) });
}

async function unpackBottle(phone: Phone, world: World) {
  const { cooler, bottles } = pickRequiredItem(world, await listHeldCoolers(phone, 'open'));
  const codes = [pickRequiredItem(world, bottles).code];
  await unpackBottles(phone, { coolerId: cooler.id, codes, position: buildPositionStamp(phone) });
}

async function sealOpenCooler(phone: Phone, world: World) {
  const { cooler } = pickRequiredItem(world, await listHeldCoolers(phone, 'open'));
  world.seals.set(cooler.id, await applySeal(phone, cooler.id));
}

async function breakSeal(phone: Phone, world: World) {
  const { coolerId } = await scanHeldSeal(phone, world);
  await openCooler(phone, { coolerId, reason: 'Added ice', position: buildPositionStamp(phone) });
  world.seals.delete(coolerId);
}

async function offerHeldCooler(phone: Phone, world: World) {
  const seal = await scanHeldSeal(phone, world);
  const others = world.devices.filter((device) => device.phone !== phone);
  const [recipient] = world.random.shuffleItems(others, ({ session }) =>
    session.account.role === 'courier' ? 3 : 1,
  );
  world.tickets.push(await createOffer(phone, recipient!.phone, seal));
}

function cancelOwnOffer(phone: Phone, world: World) {
  const tickets = world.tickets.filter(({ offer }) => offer.fromUserId === phone.userId);
  return cancelOffer(phone, pickRequiredItem(world, tickets).offer.id);
}

function acceptTicket(phone: Phone, world: World) {
  const tickets = world.tickets.filter(({ offer }) => offer.toUserId === phone.userId);
  const ticket = pickRequiredItem(world, tickets);
  const seal = scanSeal(world, ticket.cooler.id);
  return acceptOffer(phone, { ticket, seal, ...buildConfirmation(phone) });
}

async function shipHeldCooler(phone: Phone, world: World) {
  await shipByParcel(phone, await scanHeldSeal(phone, world));
}

function receiveWithTicket(phone: Phone, world: World) {
  const ticket = pickRequiredItem(
    world,
    world.tickets.filter(({ offer }) => offer.toLabId),
  );
  return receiveAtLab(phone, scanSeal(world, ticket.cooler.id), { ticket });
}

function receiveBySeal(phone: Phone, world: World) {
  return receiveAtLab(phone, pickRequiredItem(world, [...world.seals.values()]));
}

export const CUSTODY_ACTIONS: Action[] = [
  { roles: ['tech'], weight: 5, perform: packLooseBottles },
  { roles: ['tech'], weight: 2, perform: unpackBottle },
  { roles: ['tech', 'pm'], weight: 15, perform: sealOpenCooler },
  { roles: ['tech', 'pm'], weight: 3, perform: breakSeal },
  { roles: ['tech', 'pm', 'courier'], weight: 20, perform: offerHeldCooler },
  { roles: ['tech', 'pm', 'courier'], weight: 1.5, perform: cancelOwnOffer },
  { roles: ['tech', 'pm', 'courier'], weight: 30, perform: acceptTicket },
  { roles: ['tech', 'pm', 'courier'], weight: 3, perform: shipHeldCooler },
  { roles: ['lab'], weight: 25, perform: receiveWithTicket },
  { roles: ['lab'], weight: 3, perform: receiveBySeal },
];
