import { openCooler } from '../../src/commands/coolers/openCooler';
import { voidSamples } from '../../src/commands/fieldwork/voidSamples';
import {
  findCoolerOverview,
  listActiveCoolers,
  listReceivedCoolers,
} from '../../src/database/coolerLists';
import { findCoolerDetails } from '../../src/database/coolerPacking';
import { upsertRecords } from '../../src/database/records';
import { createTeamWithSeal } from '../support/coolerScreens';
import {
  createCustodyTeam,
  createPackedCooler,
  createSealedCooler,
  receiveAtLab,
} from '../support/custody';
import { buildPositionStamp, syncPhones } from '../support/phone';

/** Seals one VOC vial, the metals bottle and the nitrate bottle, each in a cooler of its own. */
async function sealThreeCoolers() {
  const team = await createCustodyTeam();
  const seals = [];
  for (const sample of team.samples.slice(2)) {
    seals.push(await createSealedCooler(team.tech, [sample], sample.analyses[0]));
  }
  await syncPhones(team.tech, team.receiver);
  return { ...team, seals };
}

test('the earliest hold time orders the lab’s list', async () => {
  const { receiver, lab } = await sealThreeCoolers();
  const overviews = await listActiveCoolers(receiver.database, lab.id);
  expect(overviews.map(({ cooler }) => cooler.name)).toEqual([
    'Nitrate 300.0',
    'VOCs 8260D',
    'Metals 6020',
  ]);
});

test('a page of received coolers is newest first, in a constant number of queries', async () => {
  const { receiver, lab, seals } = await sealThreeCoolers();
  for (const seal of seals) await receiveAtLab(receiver, seal);
  const queryRows = jest.spyOn(receiver.database, 'queryRows');
  await listReceivedCoolers(receiver.database, lab.id, 1);
  const queryCount = queryRows.mock.calls.length;
  const overviews = await listReceivedCoolers(receiver.database, lab.id, 2);
  expect(overviews.map(({ cooler }) => cooler.name)).toEqual(['Nitrate 300.0', 'Metals 6020']);
  expect(queryRows).toHaveBeenCalledTimes(2 * queryCount);
});

test('an opened cooler leaves the lab’s list', async () => {
  const { tech, receiver, lab, seal } = await createTeamWithSeal();
  await openCooler(tech, { ...seal, reason: 'Add ice', position: buildPositionStamp(tech) });
  await syncPhones(tech, receiver);
  expect(await listActiveCoolers(receiver.database, lab.id)).toEqual([]);
});

test('instructions that changed after sealing are current and marked', async () => {
  const { receiver, event, seal } = await createTeamWithSeal();
  const changedEvent = { ...event, labInstructions: 'Add MTBE.' };
  await upsertRecords(receiver.database, 'samplingEvents', [changedEvent]);
  expect((await findCoolerOverview(receiver.database, seal.coolerId))?.instructions).toMatchObject([
    { labInstructions: 'Add MTBE.', hasChangedSinceSeal: true },
  ]);
});

test('unpacked bottles exclude voided bottles and those in any cooler', async () => {
  const { tech, samples } = await createCustodyTeam();
  await createSealedCooler(tech, samples.slice(0, 2));
  await voidSamples(tech, [samples[2]!.id], 'Dropped', buildPositionStamp(tech));
  const cooler = await createPackedCooler(tech, [samples[3]!], 'Cooler 2');
  await syncPhones(tech);
  const details = await findCoolerDetails(tech.database, cooler.id);
  expect(details?.unpackedBottles.map(({ code }) => code)).toEqual([samples[4]!.code]);
});

test('the packing query scans no table that grows with the samples', async () => {
  const { tech, samples } = await createCustodyTeam();
  const cooler = await createPackedCooler(tech, samples.slice(1));
  const queryRows = jest.spyOn(tech.database, 'queryRows');
  await findCoolerDetails(tech.database, cooler.id);
  const scannedTables = [];
  for (const [sql, parameters] of [...queryRows.mock.calls]) {
    const steps = await tech.database.queryRows<{ detail: string }>(
      `EXPLAIN QUERY PLAN ${sql}`,
      parameters,
    );
    scannedTables.push(...steps.flatMap(({ detail }) => /^SCAN (\w+)/.exec(detail)?.[1] ?? []));
  }
  expect(new Set(scannedTables)).toEqual(new Set(['json_each', 'labs', 'users']));
});
