import { createProject } from '../../src/commands/projects/createProject';
import { finishEvent } from '../../src/commands/fieldwork/finishEvent';
import { deleteLocation } from '../../src/commands/locations/deleteLocation';
import { getRecord, listRecords } from '../../src/database/records';
import { startFieldDay } from '../support/collection';
import {
  createCustodyTeam,
  createSealedCooler,
  receiveAtLab,
  transferCooler,
} from '../support/custody';
import { dropNextReply } from '../support/dropNextReply';
import { createOrganization } from '../support/organization';
import { type Phone, signInPhone, syncPhones } from '../support/phone';
import { takePhoto } from '../support/photos';
import { PROJECT_VALUES } from '../support/plan';
import { waitUntil } from '../support/waitUntil';

const DAY_MS = 86_400_000;

async function countRetainedItems({ database }: Phone) {
  return (await database.queryRows("SELECT id FROM outbox WHERE state = 'synced'")).length;
}

test('a row that the server left unchanged replaces the edit on the phone', async () => {
  const { owner, tech, event, location } = await startFieldDay({ wellCount: 1 });
  await finishEvent(tech, event.id);
  await deleteLocation(owner, location.id);
  await syncPhones(tech, owner);
  const plannedSamples = await listRecords(owner.database, 'plannedSamples');
  expect(plannedSamples.map((sample) => sample.isDeleted)).toEqual([false, false, false]);
});

test('a deferred item keeps its effect on the phone when it is sent again after a lost reply', async () => {
  const { owner, tech, courier, samples } = await createCustodyTeam({ wellCount: 1 });
  const seal = await createSealedCooler(tech, samples);
  await syncPhones(tech, owner);
  await transferCooler(tech, courier, seal);
  await transferCooler(courier, owner, seal);
  dropNextReply(owner.services);
  await owner.sync.syncNow();
  await syncPhones(owner);
  expect((await getRecord(owner.database, 'coolers', seal.coolerId)).custodianId).toBe(
    owner.userId,
  );
});

test('a first pull removes a synced record that the user may no longer see', async () => {
  const { tech, courier, receiver, samples } = await createCustodyTeam({ wellCount: 1 });
  const newPhone = await signInPhone(courier.getSession().account);
  const seal = await createSealedCooler(tech, samples);
  await transferCooler(tech, newPhone, seal);
  await receiveAtLab(receiver, seal);
  await syncPhones(tech, receiver, newPhone);
  expect(await listRecords(newPhone.database, 'coolers')).toEqual([]);
});

test('a phone clock that jumps a year ahead deletes no retained item or photo', async () => {
  const { tech, event } = await startFieldDay({ wellCount: 1 });
  await takePhoto(tech, event.id, null);
  for (const offsetMs of [0, 365 * DAY_MS]) {
    tech.services.clock.setWallOffset(offsetMs);
    await syncPhones(tech);
    await tech.sync.uploadPhotos();
  }
  expect([await countRetainedItems(tech), tech.services.files.contents.size]).toEqual([1, 1]);
});

test.each([
  [29, 1],
  [31, 0],
])('after %i days the phone retains %i synced item', async (dayCount, expectedCount) => {
  const { owner } = await createOrganization();
  const syncedAt = new Date(Date.now() - dayCount * DAY_MS).toISOString();
  await owner.database.runStatement('UPDATE outbox SET syncedAt = ?', [syncedAt]);
  await syncPhones(owner);
  expect(await countRetainedItems(owner)).toBe(expectedCount);
});

test('a 429 reply is retried after the delay in its Retry-After header', async () => {
  const { owner } = await createOrganization();
  await createProject(owner, PROJECT_VALUES);
  const startTimer = jest.spyOn(owner.services.clock, 'startTimer');
  const init = { status: 429, headers: { 'Retry-After': '45' } };
  owner.services.network.setInterceptor(async () => new Response('', init));
  owner.sync.start();
  await waitUntil(() => startTimer.mock.calls.length > 0);
  expect(startTimer).toHaveBeenCalledWith(expect.any(Function), 45_000);
});
