import { MAX_JSON_BODY_BYTES } from '../constants/limits';
import { insertOutboxItem } from '../database/outbox';
import { listTableEntries, upsertRecords } from '../database/records';
import { retainServerVersions } from '../database/serverVersions';
import { AppError } from '../domain/AppError';
import type {
  Account,
  ActionData,
  ActionName,
  Payload,
  RowsByTable,
  TableName,
} from '../domain/records';
import type { CryptoProvider } from '../services/crypto/CryptoProvider';
import type { SqlExecutor } from '../services/sqlite/SqlDatabase';
import type { Workspace } from './Workspace';

const STORAGE_ERROR_PATTERN = /disk is full|disk I\/O error|SQLITE_(FULL|IOERR)|ENOSPC/i;
/** Leaves room for the other fields of a push request. */
const MAX_PAYLOAD_BYTES = MAX_JSON_BODY_BYTES - 1024;

interface UserAction<Name extends ActionName> {
  action: Name;
  data: ActionData<Name>;
  /** The table of the action's main record. */
  table: TableName;
  /** Names that record in the list of unsynced items. */
  summary: string;
  /** The whole records that the action creates or changes. */
  rows: RowsByTable;
}

export interface CommandScope {
  transaction: SqlExecutor;
  account: Account;
  crypto: CryptoProvider;
  /** The phone's time, in ISO form. */
  now: string;
  /** Writes the action's rows and its outbox item. */
  saveAction<Name extends ActionName>(action: UserAction<Name>): Promise<void>;
}

function checkPayloadSize(payload: Payload): void {
  const byteCount = new TextEncoder().encode(JSON.stringify(payload)).length;
  if (byteCount > MAX_PAYLOAD_BYTES) {
    throw new AppError('action_too_large', `byteCount ${byteCount} exceeds ${MAX_PAYLOAD_BYTES}.`);
  }
}

async function saveUserAction<Name extends ActionName>(
  { transaction, crypto, now }: CommandScope,
  { action, data, table, summary, rows }: UserAction<Name>,
): Promise<void> {
  const id = crypto.createUuid();
  for (const [tableName, records] of listTableEntries(rows)) {
    await retainServerVersions(
      transaction,
      tableName,
      records.map((record) => record.id),
      id,
    );
    await upsertRecords(transaction, tableName, records);
  }
  const payload = { action, schemaVersion: 1, data } as Payload;
  checkPayloadSize(payload);
  await insertOutboxItem(transaction, { id, table, payload, summary, createdAt: now });
}

/** Runs `command` in one transaction, then refreshes the screens and starts a sync. */
export async function runCommand<Result>(
  workspace: Workspace,
  command: (scope: CommandScope) => Promise<Result>,
): Promise<Result> {
  const { crypto, clock } = workspace.services;
  const result = await workspace.database
    .runTransaction((transaction) => {
      const scope: CommandScope = {
        transaction,
        crypto,
        account: workspace.getSession().account,
        now: clock.getTime().toISOString(),
        saveAction: (action) => saveUserAction(scope, action),
      };
      return command(scope);
    })
    .catch((error: unknown) => {
      throw STORAGE_ERROR_PATTERN.test(String(error))
        ? new AppError('storage_failed', String(error))
        : error;
    });
  await workspace.sync.reportWrite();
  return result;
}
