import { type Digest, GENESIS_HASH, hashEvent } from '../../src/domain/custody/hash';
import type { CustodyEvent, Schemas } from '../../src/domain/records';

type PushBody = Schemas['PushRequest'];

function listCustodyEvents(value: unknown): CustodyEvent[] {
  if (typeof value !== 'object' || value === null) return [];
  if ('prevHash' in value) return [value as CustodyEvent];
  return Object.values(value).flatMap(listCustodyEvents);
}

/** A server with three rules: it ignores duplicate ids, refuses broken chains and edits no event. */
export function createMemoryServer(digest: Digest) {
  const itemIds = new Set<string>();
  const eventById = new Map<string, CustodyEvent>();

  async function fitsChain(event: CustodyEvent) {
    const previous = event.prevEventId
      ? eventById.get(event.prevEventId)
      : { hash: GENESIS_HASH, subjectId: event.subjectId };
    const isLinked = previous?.hash === event.prevHash && previous.subjectId === event.subjectId;
    return isLinked && event.hash === (await hashEvent(event, digest));
  }

  async function storeItem({ id, payload }: PushBody['items'][number]) {
    if (itemIds.has(id)) return { id, status: 200, error: null };
    const events = listCustodyEvents(payload);
    if ((await Promise.all(events.map(fitsChain))).includes(false)) {
      const message = `A hash or a link in item ${id} does not hold.`;
      return { id, status: 409, error: { code: 'broken_chain', message } };
    }
    itemIds.add(id);
    for (const event of events) eventById.set(event.id, event);
    return { id, status: 201, error: null };
  }

  async function handlePush({ items }: PushBody) {
    const results: Schemas['ItemResult'][] = [];
    for (const item of items) results.push(await storeItem(item));
    const status = results.every((result) => result.error) ? results[0]?.status : 200;
    return Response.json({ results }, { status });
  }

  return {
    async fetch(request: Request) {
      const route = `${request.method} ${new URL(request.url).pathname}`;
      if (route === 'POST /sync/push') return handlePush((await request.json()) as PushBody);
      return route.includes(' /custody-events/')
        ? Response.json({ code: 'method_not_allowed', message: route }, { status: 405 })
        : Response.json({ code: 'not_found', message: route }, { status: 404 });
    },
  };
}
