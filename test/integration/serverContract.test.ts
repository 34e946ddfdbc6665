import { listPendingItems } from '../../src/database/outbox';
import { hashEvent } from '../../src/domain/custody/hash';
import type { ActionData, Schemas } from '../../src/domain/records';
import { createMemoryServer } from '../fakes/memoryServer';
import { createCustodyTeam, createSealedCooler } from '../support/custody';

describe.each(['in-memory', 'real'])('the %s server', (serverKind) => {
  /** Queues a collection, a cooler, its packing and its seal, and pushes the first two. */
  async function preparePush() {
    const { tech, samples } = await createCustodyTeam();
    const seal = await createSealedCooler(tech, samples);
    const { server, crypto } = tech.services;
    const target = serverKind === 'real' ? globalThis : createMemoryServer(crypto.hashText);
    const authorization = `Bearer ${tech.getSession().token}`;
    const headers = { Authorization: authorization, 'Content-Type': 'application/json' };

    function sendRequest(method: string, path: string, body: object) {
      const options = { method, headers, body: JSON.stringify(body) };
      return target.fetch(new Request(server.baseUrl + path, options));
    }

    async function pushItems(...items: unknown[]) {
      const response = await sendRequest('POST', '/sync/push', { deviceTime: new Date(), items });
      const { results } = (await response.json()) as Schemas['PushReply'];
      return { status: response.status, itemStatuses: results.map(({ status }) => status) };
    }

    const [collection, creation, packing, sealing] = await listPendingItems(tech.database, 4);
    await pushItems(collection, creation);
    const packedEvent = (packing!.payload.data as ActionData<'packBottles'>).events[0]!;
    return { sendRequest, pushItems, packing, sealing, packedEvent, seal, crypto };
  }

  test('ignores an item whose id it has stored', async () => {
    const { pushItems, packing, sealing } = await preparePush();
    await pushItems(packing);

    expect(await pushItems(packing, sealing)).toEqual({ status: 200, itemStatuses: [200, 201] });
  });

  test('answers 409 to a wrong hash, and goes on to the next item', async () => {
    const { pushItems, packing, sealing, packedEvent } = await preparePush();
    packedEvent.note = 'Edited after hashing';

    expect(await pushItems(packing, sealing)).toEqual({ status: 200, itemStatuses: [409, 201] });
  });

  test('answers 409 to a wrong link', async () => {
    const { pushItems, packing, packedEvent, crypto } = await preparePush();
    packedEvent.prevHash = 'f'.repeat(64);
    packedEvent.hash = await hashEvent(packedEvent, crypto.hashText);

    expect(await pushItems(packing)).toEqual({ status: 409, itemStatuses: [409] });
  });

  test('answers 405 to an update or a delete of an event', async () => {
    const { sendRequest, pushItems, sealing, seal } = await preparePush();
    await pushItems(sealing);

    for (const method of ['PUT', 'PATCH', 'DELETE']) {
      const response = await sendRequest(method, `/custody-events/${seal.eventId}`, { note: '' });
      expect(response.status).toBe(405);
    }
  });
});
