import type { SqlDatabase } from '../../services/sqlite/SqlDatabase';
import { initialSchema } from './001-initial';

/** Append only: a database's `user_version` is the number of migrations that it has run. */
export const MIGRATIONS = [initialSchema];

/** Each migration commits together with its version, so an interrupted one runs again whole. */
export async function migrateDatabase(database: SqlDatabase): Promise<void> {
  const [row] = await database.queryRows<{ user_version: number }>('PRAGMA user_version');
  const version = row?.user_version ?? 0;
  if (version > MIGRATIONS.length) {
    throw new Error(`Database version ${version} is newer than this app's ${MIGRATIONS.length}.`);
  }
  for (const [index, script] of MIGRATIONS.entries()) {
    if (index < version) continue;
    await database.runTransaction((transaction) =>
      transaction.executeScript(`${script}\nPRAGMA user_version = ${index + 1};`),
    );
  }
}
