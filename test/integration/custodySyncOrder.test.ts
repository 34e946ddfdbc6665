import { openCooler } from '../../src/commands/coolers/openCooler';
import { acceptOffer } from '../../src/commands/custody/acceptOffer';
import { cancelOffer } from '../../src/commands/custody/cancelOffer';
import { updateEvent } from '../../src/commands/events/updateEvent';
import { listRecords } from '../../src/database/records';
import { getEventAuthor } from '../../src/domain/custody/events';
import {
  applySeal,
  buildConfirmation,
  createCustodyTeam,
  createOffer,
  createSealedCooler,
  getCoolerReport,
  listOpenReviewKinds,
  receiveAtLab,
  shipByParcel,
  transferCooler,
} from '../support/custody';
import { buildPositionStamp, type Phone, syncPhones } from '../support/phone';

async function summarizeRecord(phone: Phone, coolerId: string) {
  const { cooler, events, verification, exceptions } = await getCoolerReport(phone, coolerId);
  return {
    status: cooler.status,
    events: events.map((event) => `${event.type} ${getEventAuthor(event).displayName}`),
    result: verification.result,
    exceptions: exceptions.map((exception) => exception.kind),
    reviews: await listOpenReviewKinds(phone),
  };
}

const CLEAN_RECEIPT = { status: 'received', result: 'valid', exceptions: [], reviews: [] };
const GAP = { status: 'received', exceptions: ['custody_gap'], reviews: ['custody_gap'] };

test.each([
  ['tech', 'courier', 'receiver'],
  ['tech', 'receiver', 'courier'],
  ['courier', 'tech', 'receiver'],
  ['courier', 'receiver', 'tech'],
  ['receiver', 'tech', 'courier'],
  ['receiver', 'courier', 'tech'],
] as const)(
  'an offline journey ends in one valid record when %s, %s, %s sync',
  async (...order) => {
    const team = await createCustodyTeam();
    const { owner, tech, courier, receiver } = team;
    const seal = await createSealedCooler(tech, team.samples);
    await transferCooler(tech, courier, seal);
    await receiveAtLab(receiver, seal, { ticket: await createOffer(courier, receiver, seal) });

    await syncPhones(...order.map((role) => team[role]), owner, tech, courier, receiver);

    for (const phone of [owner, tech, receiver]) {
      expect(await summarizeRecord(phone, seal.coolerId)).toEqual({
        ...CLEAN_RECEIPT,
        events: [
          'sealed Ana Reyes',
          'relinquished_received Sam Ito',
          'relinquished_received Jo Okafor',
          'lab_received Jo Okafor',
        ],
      });
      expect(await listRecords(phone.database, 'coolers')).toMatchObject([
        {
          name: 'Cooler 1',
          custodianId: receiver.userId,
          bottleCount: 5,
          verificationResult: 'valid',
        },
      ]);
    }
    expect(await listRecords(courier.database, 'coolers')).toEqual([]);
  },
);

test("case 8: a courier's transfer that arrives before the seal is applied by itself", async () => {
  const { owner, tech, courier, samples } = await createCustodyTeam();
  const seal = await createSealedCooler(tech, samples);
  await transferCooler(tech, courier, seal);
  await syncPhones(courier, owner);
  expect(await listRecords(owner.database, 'custodyEvents')).toEqual([]);
  expect((await getCoolerReport(courier, seal.coolerId)).cooler.bottleCount).toBe(5);

  await syncPhones(tech, owner);

  expect((await getCoolerReport(owner, seal.coolerId)).cooler.custodianId).toBe(courier.userId);
});

test('a gap closes when the courier who dropped the cooler off syncs', async () => {
  const { owner, tech, courier, receiver, samples } = await createCustodyTeam();
  const seal = await createSealedCooler(tech, samples);
  await transferCooler(tech, courier, seal);
  await syncPhones(tech, receiver);
  await createOffer(courier, receiver, seal);
  await receiveAtLab(receiver, seal);
  await syncPhones(receiver, owner);
  expect(await summarizeRecord(owner, seal.coolerId)).toMatchObject(GAP);

  await syncPhones(courier, owner);

  expect(await summarizeRecord(owner, seal.coolerId)).toMatchObject(CLEAN_RECEIPT);
});

test.each([
  ['only the seal has', true],
  ['nothing has', false],
])('a parcel that arrives when %s synced ends with no conflict', async (_, isSealSynced) => {
  const { owner, tech, receiver, samples } = await createCustodyTeam();
  const seal = await createSealedCooler(tech, samples);
  if (isSealSynced) await syncPhones(tech, receiver);
  await shipByParcel(tech, seal);
  await receiveAtLab(receiver, seal);

  await syncPhones(receiver, tech, owner, receiver);

  const events = ['sealed Ana Reyes', 'shipped Ana Reyes', 'lab_received Jo Okafor'];
  expect(await summarizeRecord(owner, seal.coolerId)).toEqual({ ...CLEAN_RECEIPT, events });
  expect(await summarizeRecord(receiver, seal.coolerId)).toEqual({ ...CLEAN_RECEIPT, events });
});

test('a lab receives under a newer seal than it has synced', async () => {
  const { owner, tech, receiver, samples } = await createCustodyTeam();
  const { coolerId } = await createSealedCooler(tech, samples);
  await syncPhones(tech, receiver);
  await openCooler(tech, { coolerId, reason: 'Added ice', position: buildPositionStamp(tech) });
  const seal = await applySeal(tech, coolerId);
  await shipByParcel(tech, seal);
  await receiveAtLab(receiver, seal);

  await syncPhones(receiver, tech, owner);

  expect(await summarizeRecord(owner, coolerId)).toMatchObject(CLEAN_RECEIPT);
  expect((await getCoolerReport(owner, coolerId)).seal?.id).toBe(seal.eventId);
});

test("the receipt is kept when the courier's phone never syncs", async () => {
  const { owner, tech, courier, receiver, samples } = await createCustodyTeam();
  const seal = await createSealedCooler(tech, samples);
  await transferCooler(tech, courier, seal);
  await receiveAtLab(receiver, seal, { ticket: await createOffer(courier, receiver, seal) });

  await syncPhones(receiver, tech, owner);

  expect(await summarizeRecord(owner, seal.coolerId)).toEqual({
    ...GAP,
    result: 'incomplete',
    events: ['sealed Ana Reyes', 'lab_received Jo Okafor'],
  });
});

test('a technician who was taken off the event still hands over the cooler', async () => {
  const { owner, tech, receiver, samples, event } = await createCustodyTeam();
  const seal = await createSealedCooler(tech, samples);
  await syncPhones(tech);
  await updateEvent(
    owner,
    { event, plannedSamples: [] },
    {
      values: { ...event, assigneeIds: [owner.userId] },
      locationIds: event.locationIds,
      lines: [],
      shouldPublish: false,
    },
  );
  await syncPhones(owner, tech);
  expect(await listRecords(tech.database, 'plannedSamples')).toEqual([]);

  await receiveAtLab(receiver, seal, { ticket: await createOffer(tech, receiver, seal) });
  await syncPhones(tech, receiver, owner);

  const { cooler, verification, exceptions } = await getCoolerReport(owner, seal.coolerId);
  expect([cooler.status, verification.result, exceptions]).toEqual(['received', 'valid', []]);
});

test('an acceptance takes precedence over a concurrent cancellation', async () => {
  const { tech, courier, samples } = await createCustodyTeam();
  const seal = await createSealedCooler(tech, samples);
  const ticket = await createOffer(tech, courier, seal);
  await cancelOffer(tech, ticket.offer.id);
  await acceptOffer(courier, { ticket, seal, ...buildConfirmation(courier) });

  await syncPhones(tech, courier, tech);

  const { cooler, exceptions } = await getCoolerReport(tech, seal.coolerId);
  expect([cooler.custodianId, exceptions]).toEqual([courier.userId, []]);
});

test('two acceptances of one seal are both kept, as a conflict', async () => {
  const { owner, tech, courier, samples } = await createCustodyTeam();
  const seal = await createSealedCooler(tech, samples);
  await transferCooler(tech, courier, seal);
  await cancelOffer(tech, (await getCoolerReport(tech, seal.coolerId)).pendingOffer!.id);
  await transferCooler(tech, owner, seal);

  await syncPhones(owner, tech, courier, owner);

  expect(await summarizeRecord(owner, seal.coolerId)).toMatchObject({
    result: 'valid',
    exceptions: ['branches'],
    reviews: ['custody_conflict'],
  });
  expect(await listRecords(owner.database, 'coolers')).toMatchObject([
    { custodianId: owner.userId },
  ]);
});
