import type { FakeServices } from '../fakes/services';

export class AppKilledError extends Error {}

/** From the first statement that matches `isFatal`, no statement runs, not even a ROLLBACK. */
export function scheduleKill({ databases }: FakeServices, isFatal: (sql: string) => boolean) {
  let isKilled = false;
  databases.setStatementHook((sql) => {
    isKilled ||= isFatal(sql);
    if (isKilled) throw new AppKilledError('The app was killed.');
  });
}

/** Discards any open transaction, as SQLite does when the process starts again. */
export function recoverDatabases({ databases }: FakeServices) {
  databases.setStatementHook(null);
  // SAVEPOINT starts a transaction when none is open, which ROLLBACK requires.
  for (const file of databases.files.values()) file.exec('SAVEPOINT recovery; ROLLBACK');
}
