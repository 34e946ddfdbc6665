import { randomUUID } from 'node:crypto';

import { findCoolerDetails } from '../../src/database/coolerPacking';
import { loadAgenda } from '../../src/database/fieldworkAgenda';
import { listRecords, upsertRecords } from '../../src/database/records';
import { collectLocation, startFieldDay } from '../support/collection';
import {
  createCustodyTeam,
  createPackedCooler,
  createSealedCooler,
  receiveAtLab,
} from '../support/custody';
import { syncPhones } from '../support/phone';

test('the agenda lists the open events, then only the latest past ones', async () => {
  const { tech, event } = await startFieldDay({ wellCount: 1 });
  const pastEvents = [
    { date: '2021-01-01', status: 'cancelled' },
    { date: '2020-01-01', status: 'completed' },
    { date: '2022-01-01', status: 'completed' },
    { date: '2023-01-01', status: 'completed', assigneeIds: [] },
  ].map((values) => ({ ...event, ...values, id: randomUUID() }));
  await upsertRecords(tech.database, 'samplingEvents', pastEvents);
  const entries = await loadAgenda(tech.database, tech.userId, new Date().toISOString(), 2);
  expect(entries.map((entry) => entry.event.date)).toEqual([
    event.date,
    '2022-01-01',
    '2021-01-01',
  ]);
});

test('a bottle in a received cooler is not listed as unpacked', async () => {
  const { tech, receiver, samples } = await createCustodyTeam({ wellCount: 1 });
  const seal = await createSealedCooler(tech, samples.slice(0, 3));
  await syncPhones(tech, receiver);
  await receiveAtLab(receiver, seal);
  await syncPhones(receiver, tech);
  const cooler = await createPackedCooler(tech, [samples[3]!], 'Cooler 2');
  const details = await findCoolerDetails(tech.database, cooler.id);
  expect(details?.unpackedBottles.map((bottle) => bottle.code)).toEqual([samples[4]!.code]);
});

test('a long push travels compressed and is applied', async () => {
  const { owner, tech, event } = await startFieldDay({ wellCount: 4 });
  for (const locationId of event.locationIds) await collectLocation(tech, event.id, locationId);
  const encodings: (string | null)[] = [];
  tech.services.network.setInterceptor((request, sendRequest) => {
    if (request.method === 'POST') encodings.push(request.headers.get('Content-Encoding'));
    return sendRequest();
  });
  await syncPhones(tech, owner);
  expect(encodings).toEqual(['gzip']);
  expect(await listRecords(owner.database, 'samples')).toHaveLength(20);
});
