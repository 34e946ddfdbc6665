import type { Session } from '../domain/records';
import type { DeviceServices } from '../services/DeviceServices';
import type { SqlDatabase } from '../services/sqlite/SqlDatabase';
import { deleteCodeBlocks } from './codeBlocks';
import { migrateDatabase } from './migrations';
import { databaseIdentitySetting, pullPositionSetting } from './syncState';

export function getDatabaseFileName(userId: string): string {
  return `vialtrail-${userId}.db`;
}

export async function openUserDatabase(
  { databases, crypto }: DeviceServices,
  { account, deviceId }: Session,
): Promise<{ database: SqlDatabase; databaseId: string }> {
  const database = await databases.openDatabase(getDatabaseFileName(account.id));
  await migrateDatabase(database);
  const databaseId = await database.runTransaction(async (transaction) => {
    const identity = await databaseIdentitySetting.readValue(transaction);
    if (identity?.deviceId === deviceId) return identity.databaseId;
    // A file restored from another phone's backup must not use that phone's sample numbers.
    const newIdentity = { deviceId, databaseId: crypto.createUuid() };
    await deleteCodeBlocks(transaction);
    await databaseIdentitySetting.writeValue(transaction, newIdentity);
    const position = await pullPositionSetting.readValue(transaction);
    await pullPositionSetting.writeValue(transaction, position && { ...position, cursor: '' });
    return newIdentity.databaseId;
  });
  return { database, databaseId };
}
