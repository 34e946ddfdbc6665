import { getRecord, listRecordsByKey } from '../../src/database/records';
import { createCustodyTeam } from '../support/custody';
import { syncPhones } from '../support/phone';

test('acceptance 4: the API refuses to update a stored custody event', async () => {
  const { owner, tech, samples, addMember } = await createCustodyTeam();
  await syncPhones(tech);
  const [event] = await listRecordsByKey(tech.database, 'custodyEvents', 'subjectId', [
    samples[0]!.id,
  ]);

  const response = await fetch(`${owner.services.server.baseUrl}/custody-events/${event!.id}`, {
    method: 'PATCH',
    headers: {
      Authorization: `Bearer ${owner.getSession().token}`,
      'Content-Type': 'application/json',
    },
    body: JSON.stringify({ note: 'Edited', lat: 0 }),
  });

  expect(response.status).toBe(405);
  const { database } = await addMember('pm');
  expect(await getRecord(database, 'custodyEvents', event!.id)).toEqual(event);
});
