import { openCooler } from '../../src/commands/coolers/openCooler';
import { packBottles } from '../../src/commands/coolers/packBottles';
import { unpackBottles } from '../../src/commands/coolers/unpackBottles';
import { updateCooler } from '../../src/commands/coolers/updateCooler';
import { voidSamples } from '../../src/commands/fieldwork/voidSamples';
import { createLab } from '../../src/commands/team/createLab';
import { loadBottleStates } from '../../src/database/custodyBottles';
import { loadBottleReport } from '../../src/database/custodyReports';
import { listRecords } from '../../src/database/records';
import { getErrorCode } from '../../src/domain/AppError';
import type { Sample } from '../../src/domain/records';
import { collectLocation } from '../support/collection';
import {
  applySeal,
  createCustodyTeam,
  createPackedCooler,
  createSealedCooler,
  getCoolerReport,
  GOOD_CONDITION,
  listOpenReviewKinds,
  receiveAtLab,
} from '../support/custody';
import { buildPositionStamp, type Phone, syncPhones } from '../support/phone';
import { planEvent, VOC_LINE } from '../support/plan';

function buildPacking(phone: Phone, coolerId: string, ...codes: string[]) {
  return { coolerId, codes, position: buildPositionStamp(phone) };
}

async function getBottleReport({ database, services }: Phone, sample: Sample) {
  return (await loadBottleReport(database, sample.id, services.crypto.hashText))!;
}

test('packing refuses foreign, voided and already packed bottles', async () => {
  const { tech, samples } = await createCustodyTeam();
  const [inside, elsewhere, voided] = samples as [Sample, Sample, Sample];
  const { id } = await createPackedCooler(tech, [inside]);
  await createPackedCooler(tech, [elsewhere], 'Cooler 2');
  await voidSamples(tech, [voided.id], 'Cracked', buildPositionStamp(tech));

  const codes = ['0123456789', 'P99-MW1-0001', voided.code, elsewhere.code];
  const results = codes.map((code) =>
    packBottles(tech, buildPacking(tech, id, code)).catch(getErrorCode),
  );

  expect(await Promise.all(results)).toEqual([
    'bottle_unrecognized',
    'bottle_other_project',
    'bottle_voided',
    'bottle_in_other_cooler',
  ]);
});

test('packing skips a bottle that is already inside', async () => {
  const { tech, samples } = await createCustodyTeam();
  const { id } = await createPackedCooler(tech, samples);

  expect(await packBottles(tech, buildPacking(tech, id, samples[0]!.code))).toEqual([]);
});

test('case 30: sealing twice writes one seal', async () => {
  const { tech, samples } = await createCustodyTeam();
  const { id } = await createPackedCooler(tech, samples);

  const [, errorCode] = await Promise.all(
    [1, 2].map(() => applySeal(tech, id).catch(getErrorCode)),
  );

  expect(errorCode).toBe('cooler_sealed');
  expect((await getCoolerReport(tech, id)).events).toHaveLength(1);
});

test('case 13: events after the clock is set back are stored in chain order and flagged', async () => {
  const { owner, tech, samples } = await createCustodyTeam();
  tech.services.clock.setWallOffset(-24 * 3_600_000);
  const { coolerId } = await createSealedCooler(tech, samples.slice(0, 1));
  tech.services.clock.setWallOffset(0);

  await syncPhones(tech, owner);

  expect(await getCoolerReport(owner, coolerId)).toMatchObject({
    timeline: [{ type: 'collected' }, { type: 'packed' }, { type: 'sealed' }],
    verification: { result: 'valid' },
    exceptions: [{ kind: 'time_out_of_order' }],
  });
  expect(await listOpenReviewKinds(owner)).toEqual(['time_out_of_order']);
});

test("a bottle's timeline holds its cooler's events only while it was inside", async () => {
  const { owner, tech, samples } = await createCustodyTeam();
  const { coolerId } = await createSealedCooler(tech, samples);
  await openCooler(tech, { coolerId, reason: 'Wrong bottle', position: buildPositionStamp(tech) });
  tech.services.clock.advanceTime(1000);
  await unpackBottles(tech, buildPacking(tech, coolerId, samples[0]!.code));
  await applySeal(tech, coolerId);

  await syncPhones(tech, owner);

  const { timeline, status, verification } = await getBottleReport(owner, samples[0]!);
  expect(timeline.map(({ type }) => type)).toEqual([
    'collected',
    'packed',
    'sealed',
    'rejected',
    'unpacked',
  ]);
  expect([status, verification.result]).toEqual(['collected', 'valid']);
  expect((await getCoolerReport(owner, coolerId)).bottles).toHaveLength(4);
});

test("a colleague's unsynced bottle is sealed by code, and verifies once it arrives", async () => {
  const { owner, tech, samples, event, locations } = await createCustodyTeam();
  const [sample] = (await collectLocation(owner, event.id, locations[1]!.id)) as [Sample];
  const { id } = await createPackedCooler(tech, samples);
  await packBottles(tech, buildPacking(tech, id, sample.code.toLowerCase()));
  await applySeal(tech, id);
  await syncPhones(tech);
  const expected = { result: 'incomplete', cause: 'missing_bottle', code: sample.code };
  expect((await getCoolerReport(tech, id)).verification).toMatchObject(expected);

  await syncPhones(owner, tech);

  expect((await getCoolerReport(tech, id)).verification.result).toBe('valid');
  expect(await loadBottleStates(owner.database, [sample])).toMatchObject({
    [sample.id]: { status: 'packed', isSealed: true, cooler: { id } },
  });
});

test("a technician sees the server's result for a cooler of another event", async () => {
  const team = await createCustodyTeam();
  const { owner, tech, location } = team;
  const { event } = await planEvent(owner, [], team);
  const { coolerId } = await createSealedCooler(
    owner,
    await collectLocation(owner, event.id, location.id),
  );

  await syncPhones(owner, tech);

  const { verification } = await getCoolerReport(tech, coolerId);
  expect(verification).toMatchObject({ result: 'valid', source: 'server' });
});

test('a cooler goes to the lab that it was changed to before sealing', async () => {
  const { owner, tech, receiver, samples, addMember } = await createCustodyTeam();
  const lab = await createLab(owner, { name: 'Bayview Labs', contactEmail: 'lab@example.com' });
  await syncPhones(owner, tech);
  const { id } = await createPackedCooler(tech, samples);
  await updateCooler(tech, { id, name: 'Blue cooler', labId: lab.id });
  await applySeal(tech, id);

  await syncPhones(tech, receiver);

  const { database } = await addMember('lab', 'Lee Park', lab.id);
  expect(await listRecords(database, 'coolers')).toMatchObject([{ name: 'Blue cooler' }]);
  expect(await listRecords(receiver.database, 'coolers')).toEqual([]);
});

test('a bottle that the lab rejects has the status rejected', async () => {
  const { tech, receiver, samples } = await createCustodyTeam();
  const [broken, intact] = samples as [Sample, Sample];
  const seal = await createSealedCooler(tech, samples);
  const rejectedSamples = [{ code: broken.code, reason: 'broken' as const }];
  await receiveAtLab(receiver, seal, { condition: { ...GOOD_CONDITION, rejectedSamples } });

  await syncPhones(receiver, tech);

  expect(await loadBottleStates(tech.database, samples)).toMatchObject({
    [broken.id]: { status: 'rejected' },
    [intact.id]: { status: 'received' },
  });
});

test("a lab's report of a blind duplicate has the server's result and no source", async () => {
  const lines = [VOC_LINE, { ...VOC_LINE, qcType: 'field_duplicate' as const }];
  const { tech, receiver, samples, location } = await createCustodyTeam({ lines });
  const { coolerId } = await createSealedCooler(tech, samples);
  await syncPhones(tech, receiver);
  const duplicate = samples.find(({ code }) => code.includes('DUP'))!;

  const { bottle, coolerState, verification } = await getBottleReport(receiver, duplicate);

  const secrets = ['MW', location.id, duplicate.collectedAt, String(duplicate.lat)];
  expect(secrets.filter((secret) => JSON.stringify(bottle).includes(secret))).toEqual([]);
  expect(coolerState?.cooler.id).toBe(coolerId);
  expect(verification).toMatchObject({ result: 'valid', source: 'server' });
});

test('loading a report scans no table', async () => {
  const { tech, samples } = await createCustodyTeam();
  const { coolerId } = await createSealedCooler(tech, samples);
  const statements = new Set<string>();
  tech.services.databases.setStatementHook((sql) => statements.add(sql));
  await getCoolerReport(tech, coolerId);
  await getBottleReport(tech, samples[0]!);
  tech.services.databases.setStatementHook(null);

  const plans = await Promise.all(
    [...statements].map((sql) =>
      tech.database.queryRows<{ detail: string }>(`EXPLAIN QUERY PLAN ${sql}`),
    ),
  );

  expect(plans.length).toBeGreaterThan(5);
  expect(plans.flat().filter(({ detail }) => /^SCAN (?!.*VIRTUAL)/.test(detail))).toEqual([]);
});
