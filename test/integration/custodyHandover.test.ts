import { readLatestCode } from '../../dev/logins/inboxClient';
import { openCooler } from '../../src/commands/coolers/openCooler';
import { acceptOffer } from '../../src/commands/custody/acceptOffer';
import { cancelOffer } from '../../src/commands/custody/cancelOffer';
import { offerCooler } from '../../src/commands/custody/offerCooler';
import {
  acceptOnSamePhone,
  receiveOnSamePhone,
  sendRecipientCode,
  verifyRecipientCode,
} from '../../src/commands/custody/samePhone';
import { listRecords } from '../../src/database/records';
import { getErrorCode } from '../../src/domain/AppError';
import type { ScannedSeal } from '../../src/domain/custody/qrCodes';
import { createPositionStamp } from '../../src/domain/position';
import {
  applySeal,
  buildConfirmation,
  createCustodyTeam,
  createOffer,
  createSealedCooler,
  getCoolerReport,
  GOOD_CONDITION,
  listOpenReviewKinds,
  receiveAtLab,
  shipByParcel,
  transferCooler,
} from '../support/custody';
import { buildPositionStamp, type Phone, syncPhones } from '../support/phone';
import { getSharedServer } from '../support/testServer';

async function openRecipientSession(holder: Phone, recipient: Phone, seal: ScannedSeal) {
  const { offer } = await createOffer(holder, recipient, seal);
  const parties = { offerId: offer.id, recipientId: recipient.userId };
  await sendRecipientCode(holder, parties);
  const { email } = recipient.getSession().account;
  const code = await readLatestCode(getSharedServer().inboxUrl, email);
  return verifyRecipientCode(holder, { ...parties, code });
}

test('each missing part of a hand-over has its own error and writes nothing', async () => {
  const { tech, courier, receiver, samples } = await createCustodyTeam();
  const otherSeal = await createSealedCooler(tech, samples.slice(0, 1), 'Cooler 2');
  const oldSeal = await createSealedCooler(tech, samples.slice(1));
  const { coolerId } = oldSeal;
  await openCooler(tech, { coolerId, reason: 'Added ice', position: buildPositionStamp(tech) });
  const seal = await applySeal(tech, coolerId);
  const values = {
    ticket: await createOffer(tech, courier, seal),
    seal,
    ...buildConfirmation(courier),
  };
  await syncPhones(tech, courier);

  const errorCodes = [
    await acceptOffer(courier, { ...values, seal: otherSeal }).catch(getErrorCode),
    await acceptOffer(courier, { ...values, seal: oldSeal }).catch(getErrorCode),
    await acceptOffer(courier, { ...values, seal: { ...seal, hash: oldSeal.hash } }).catch(
      getErrorCode,
    ),
    await acceptOffer(courier, { ...values, pin: '0000' }).catch(getErrorCode),
    await acceptOffer(tech, values).catch(getErrorCode),
    await acceptOffer(receiver, values).catch(getErrorCode),
  ];

  expect(errorCodes).toEqual([
    'seal_wrong_cooler',
    'seal_replaced',
    'seal_mismatch',
    'pin_incorrect',
    'offer_to_self',
    'not_recipient',
  ]);
  const pendingCounts = [tech, courier, receiver].map(({ sync }) => sync.getStatus().pendingCount);
  expect(pendingCounts).toEqual([0, 0, 0]);
});

test('an offer needs the custodian, their PIN and another person', async () => {
  const { owner, tech, courier, samples } = await createCustodyTeam();
  const { coolerId } = await createSealedCooler(tech, samples);
  await syncPhones(tech, owner);
  const values = { coolerId, recipient: { userId: courier.userId }, ...buildConfirmation(tech) };

  expect([
    await offerCooler(owner, values).catch(getErrorCode),
    await offerCooler(tech, { ...values, pin: '0000' }).catch(getErrorCode),
    await offerCooler(tech, { ...values, recipient: { userId: tech.userId } }).catch(getErrorCode),
  ]).toEqual(['not_custodian', 'pin_incorrect', 'offer_to_self']);
  expect(await listRecords(tech.database, 'transferOffers')).toEqual([]);
});

test('a recipient who knows of a cancellation cannot accept', async () => {
  const { owner, tech, samples } = await createCustodyTeam();
  const seal = await createSealedCooler(tech, samples);
  const ticket = await createOffer(tech, owner, seal);
  await cancelOffer(tech, ticket.offer.id);
  await syncPhones(tech, owner);

  const acceptance = acceptOffer(owner, { ticket, seal, ...buildConfirmation(owner) });

  await expect(acceptance).rejects.toMatchObject({ code: 'offer_cancelled' });
});

test('case 17: a hand-over with no fix has a null position, a flag and a valid chain', async () => {
  const { owner, tech, courier, samples } = await createCustodyTeam();
  const seal = await createSealedCooler(tech, samples);
  const confirmation = { ...buildConfirmation(tech), position: createPositionStamp(null, 0) };
  const recipient = { userId: courier.userId };
  const ticket = await offerCooler(tech, { coolerId: seal.coolerId, recipient, ...confirmation });
  await acceptOffer(courier, { ticket, seal, ...confirmation });

  await syncPhones(tech, courier, owner);

  expect(await getCoolerReport(owner, seal.coolerId)).toMatchObject({
    verification: { result: 'valid', source: 'phone', eventCount: 12 },
    exceptions: [{ kind: 'low_accuracy', events: [{ lat: null, lon: null, gpsTime: null }] }],
  });
});

test("a courier sees no bottle, and the server's verification result", async () => {
  const { tech, courier, samples } = await createCustodyTeam();
  const seal = await createSealedCooler(tech, samples);
  await transferCooler(tech, courier, seal);

  await syncPhones(tech, courier);

  expect(await getCoolerReport(courier, seal.coolerId)).toMatchObject({
    cooler: { bottleCount: 5, status: 'in_transit' },
    bottles: [],
    verification: { result: 'valid', source: 'server' },
  });
});

test("the lab's scan and PIN complete a shipment's three parts", async () => {
  const { tech, receiver, samples } = await createCustodyTeam();
  const seal = await createSealedCooler(tech, samples);
  await shipByParcel(tech, seal);
  await syncPhones(tech, receiver);

  await receiveAtLab(receiver, seal);
  await syncPhones(receiver, tech);

  const { events, shipment, exceptions } = await getCoolerReport(tech, seal.coolerId);
  expect(events.map(({ type }) => type)).toEqual([
    'sealed',
    'shipped',
    'relinquished_received',
    'lab_received',
  ]);
  expect([shipment?.details.trackingNumber, exceptions]).toEqual(['7712 3456 7890', []]);
});

test('a receipt with an unreadable seal writes no transfer and shows the gap', async () => {
  const { owner, tech, receiver, samples } = await createCustodyTeam();
  const seal = await createSealedCooler(tech, samples);
  await shipByParcel(tech, seal);
  await syncPhones(tech, receiver);

  const condition = { ...GOOD_CONDITION, isSealIntact: false };
  await receiveAtLab(receiver, seal, { seal: null, condition });
  await syncPhones(receiver, owner);

  const { events, exceptions } = await getCoolerReport(owner, seal.coolerId);
  expect(events.map(({ type }) => type)).toEqual(['sealed', 'shipped', 'lab_received']);
  expect(exceptions.map(({ kind }) => kind)).toEqual(['custody_gap', 'seal_not_intact']);
  expect(await listOpenReviewKinds(owner)).toEqual(['custody_gap', 'receipt_exception']);
});

test('an unsynced cooler with an unreadable seal is received from the offer alone', async () => {
  const { tech, receiver, samples } = await createCustodyTeam();
  const seal = await createSealedCooler(tech, samples);

  await receiveAtLab(receiver, seal, {
    seal: null,
    ticket: await createOffer(tech, receiver, seal),
  });
  await syncPhones(receiver, tech);

  expect(await getCoolerReport(tech, seal.coolerId)).toMatchObject({
    verification: { result: 'valid' },
    exceptions: [{ kind: 'custody_gap' }],
  });
});

test('case 30: receiving twice writes one receipt', async () => {
  const { tech, receiver, samples } = await createCustodyTeam();
  const seal = await createSealedCooler(tech, samples);
  const ticket = await createOffer(tech, receiver, seal);

  const attempts = [1, 2].map(() => receiveAtLab(receiver, seal, { ticket }).catch(getErrorCode));

  expect((await Promise.all(attempts)).sort()).toEqual(['cooler_received', undefined]);
  const { events } = await getCoolerReport(receiver, seal.coolerId);
  expect(events.map(({ type }) => type)).toEqual(['relinquished_received', 'lab_received']);
});

test("a courier accepts on the technician's phone", async () => {
  const { tech, courier, samples } = await createCustodyTeam();
  const seal = await createSealedCooler(tech, samples);
  const session = await openRecipientSession(tech, courier, seal);

  await acceptOnSamePhone(tech, { session, seal, ...buildConfirmation(tech) });

  expect(session.bottleCodes).toEqual([]);
  expect(await getCoolerReport(tech, seal.coolerId)).toMatchObject({
    latestEvent: { fromUserId: tech.userId, toUserId: courier.userId },
    verification: { result: 'valid' },
  });
});

test("a lab receives on the courier's phone", async () => {
  const { owner, tech, courier, receiver, samples } = await createCustodyTeam();
  const seal = await createSealedCooler(tech, samples);
  await transferCooler(tech, courier, seal);
  await syncPhones(tech);
  const session = await openRecipientSession(courier, receiver, seal);

  const values = { session, seal, condition: GOOD_CONDITION, ...buildConfirmation(courier) };
  await receiveOnSamePhone(courier, values);
  await syncPhones(owner);

  expect(session.bottleCodes).toEqual(samples.map(({ code }) => code));
  expect(await getCoolerReport(owner, seal.coolerId)).toMatchObject({
    receipt: { toUserId: receiver.userId },
    verification: { result: 'valid' },
    exceptions: [],
  });
});
