import { findRecord } from '../../src/database/records';
import { createOrganization } from '../support/organization';
import { createPlan } from '../support/plan';
import { syncPhones } from '../support/phone';
import { takePhoto } from '../support/photos';
import { waitUntil } from '../support/waitUntil';

const SOCKET_OPEN_STATE = 1;

test('a commit makes a technician’s phone pull by itself', async () => {
  const { owner, addMember } = await createOrganization();
  const tech = await addMember('tech');
  const { event } = await createPlan(owner, [tech]);
  tech.sync.start();
  await new Promise<void>(tech.sync.watchServerChanges);
  await syncPhones(tech);
  const { id } = await takePhoto(owner, event.id, null, 'Gate');
  await syncPhones(owner);
  await waitUntil(() => findRecord(tech.database, 'photos', id));
  expect(await findRecord(tech.database, 'photos', id)).toMatchObject({ caption: 'Gate' });
});

test('a socket is held only while started, online and in the foreground', async () => {
  const { sync, services } = (await createOrganization()).owner;
  const { results } = jest.spyOn(services.server, 'openSocket').mock;
  const steps = [
    () => undefined,
    sync.start,
    () => services.system.setForeground(false),
    () => services.system.setForeground(true),
    () => services.network.setOnline(false),
    () => services.network.setOnline(true),
    sync.stop,
  ];
  const socketCounts = steps.map((runStep) => {
    runStep();
    return results.filter(({ value }) => value.readyState <= SOCKET_OPEN_STATE).length;
  });
  expect(socketCounts).toEqual([0, 1, 0, 1, 0, 1, 0]);
});
