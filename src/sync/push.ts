import { MAX_PUSH_ITEM_COUNT } from '../constants/limits';
import {
  incrementAttempts,
  listPendingItems,
  markItemFailed,
  markItemsSynced,
  type OutboxItem,
} from '../database/outbox';
import { settleDeferredItems, settleRefusedItem } from '../database/serverVersions';
import { pullPositionSetting } from '../database/syncState';
import { AppError } from '../domain/AppError';
import type { Schemas } from '../domain/records';
import { ApiError, unwrapReply } from '../services/api/apiClient';
import { buildCompressedRequest } from '../services/api/compression';
import type { SyncContext } from './SyncContext';

type ItemResult = Schemas['ItemResult'];

/** Refusals of a whole request that are caused by its items. Others say nothing about them. */
const ITEM_ERROR_CODES = ['too_large', 'invalid', 'forbidden'];
const DEFERRED_STATUS = 202;

function isPushReply(body: unknown): body is Schemas['PushReply'] {
  return (
    typeof body === 'object' && body !== null && 'results' in body && Array.isArray(body.results)
  );
}

async function sendItems(
  { api, database, services }: SyncContext,
  items: OutboxItem[],
): Promise<ItemResult[]> {
  await incrementAttempts(
    database,
    items.map((item) => item.id),
  );
  const pendingReply = api.POST(
    '/sync/push',
    buildCompressedRequest({
      deviceTime: services.clock.getTime().toISOString(),
      epoch: (await pullPositionSetting.readValue(database))?.epoch,
      items: items.map(({ id, table, payload }) => ({ id, table, payload })),
    }),
  );
  // When every item is refused, the results arrive under an error status.
  const refusal = await pendingReply.then(
    (reply) => reply.error,
    () => null,
  );
  const body = isPushReply(refusal) ? refusal : await unwrapReply(pendingReply);
  const results = isPushReply(body) ? body.results : [];
  return results.filter((result) => items.some((item) => item.id === result.id));
}

async function saveResults(context: SyncContext, results: ItemResult[]): Promise<void> {
  await context.database.runTransaction(async (transaction) => {
    const syncedIds = results.filter((result) => !result.error).map((result) => result.id);
    await markItemsSynced(transaction, syncedIds);
    for (const { id, error } of results) {
      if (!error) continue;
      await markItemFailed(transaction, id, error);
      await settleRefusedItem(transaction, id);
    }
    const deferredIds = results.flatMap(({ id, status }) => (status === DEFERRED_STATUS ? id : []));
    await settleDeferredItems(transaction, deferredIds);
  });
  await context.publishDataChange();
}

/** Halves a refused request until the item that causes the refusal is alone. */
async function pushBatch(context: SyncContext, items: OutboxItem[]): Promise<ItemResult[]> {
  try {
    return await sendItems(context, items);
  } catch (error) {
    if (!(error instanceof ApiError) || !ITEM_ERROR_CODES.includes(error.code)) throw error;
    if (items.length > 1) return pushBatch(context, items.slice(0, Math.floor(items.length / 2)));
    const { status, code, message } = error;
    return items.map(({ id }) => ({ id, status, error: { code, message } }));
  }
}

/** Sends the pending items in order. It throws when the server's answer is unknown. */
export async function pushOutbox(context: SyncContext): Promise<void> {
  for (;;) {
    const items = await listPendingItems(context.database, MAX_PUSH_ITEM_COUNT);
    if (items.length === 0) return;
    const results = await pushBatch(context, items);
    if (results.length === 0) throw new AppError('unreachable', 'The push reply names no item id.');
    await saveResults(context, results);
  }
}
