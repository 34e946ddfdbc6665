import { addFieldLocation } from '../../src/commands/fieldwork/addFieldLocation';
import { correctSampleTimes } from '../../src/commands/fieldwork/correctSampleTimes';
import { updateVisit } from '../../src/commands/fieldwork/updateVisit';
import { voidSamples } from '../../src/commands/fieldwork/voidSamples';
import { findEventRun } from '../../src/database/fieldworkEvents';
import { getRecord, listRecords } from '../../src/database/records';
import { collectLocation, startFieldDay } from '../support/collection';
import { createSealedCooler } from '../support/custody';
import { buildPositionStamp, syncPhones } from '../support/phone';

test('a bottle voided twice has one void event and is due again', async () => {
  const { owner, tech, event, location } = await startFieldDay({ wellCount: 1 });
  const [sample] = await collectLocation(tech, event.id, location.id);
  await voidSamples(tech, [sample!.id], 'Broken', buildPositionStamp(tech));
  await voidSamples(tech, [sample!.id], 'Broken', buildPositionStamp(tech));
  await syncPhones(tech, owner);
  expect(await listRecords(owner.database, 'custodyEvents')).toHaveLength(6);
  expect((await findEventRun(owner.database, event.id))!.progress).toMatchObject({
    collectedCount: 4,
    openCount: 1,
    locations: [{ status: 'in_progress' }],
  });
});

test('a bottle in a sealed cooler cannot be voided', async () => {
  const { tech, event, location } = await startFieldDay();
  const samples = await collectLocation(tech, event.id, location.id);
  await createSealedCooler(tech, samples);
  await expect(
    voidSamples(tech, [samples[0]!.id], 'Broken', buildPositionStamp(tech)),
  ).rejects.toMatchObject({ code: 'void_sealed' });
});

test('a correction reaches the manager with the recorded time kept', async () => {
  const { owner, tech, event, location } = await startFieldDay();
  const [sample] = await collectLocation(tech, event.id, location.id);
  const time = new Date(Date.parse(sample!.recordedAt) - 600_000);
  await correctSampleTimes(
    tech,
    [sample!.id],
    { time, reason: 'Entered late' },
    buildPositionStamp(tech),
  );
  await syncPhones(tech, owner);
  expect(await getRecord(owner.database, 'samples', sample!.id)).toEqual({
    ...sample,
    collectedAt: time.toISOString(),
  });
});

test('two offline phones write to one visit', async () => {
  const { owner, tech, event, location } = await startFieldDay();
  const key = { eventId: event.id, locationId: location.id };
  await updateVisit(tech, key, { outcome: 'not_sampled', outcomeReason: 'Dry' });
  await updateVisit(owner, key, { observations: 'Cap missing' });
  await syncPhones(tech, owner);
  expect(await listRecords(owner.database, 'locationVisits')).toMatchObject([
    { outcomeReason: 'Dry', observations: 'Cap missing' },
  ]);
});

test('a location added in the field joins the event once', async () => {
  const { owner, tech, event } = await startFieldDay({ wellCount: 1 });
  const values = { name: 'Seep', type: 'surface_water', lat: null, lon: null } as const;
  await addFieldLocation(tech, event.id, values);
  await expect(addFieldLocation(tech, event.id, values)).rejects.toMatchObject({
    code: 'field_location_exists',
  });
  await syncPhones(tech, owner);
  const { progress } = (await findEventRun(owner.database, event.id))!;
  expect(progress.locations.map(({ location }) => location.name)).toEqual(['MW-1', 'Seep']);
});
