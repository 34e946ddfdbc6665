import initSqlJs, { type Database } from 'sql.js';

import { createSqlDatabase, type SqlValue } from '../../src/services/sqlite/SqlDatabase';

function queryRows<Row>(file: Database, sql: string, parameters: SqlValue[]) {
  const statement = file.prepare(sql, parameters);
  try {
    const rows: Row[] = [];
    while (statement.step()) rows.push(statement.getAsObject() as Row);
    return rows;
  } finally {
    statement.free();
  }
}

/** Real SQLite in memory. A file outlives its connections, so the app can restart on it. */
export function createMemoryDatabases() {
  const files = new Map<string, Database>();
  let statementHook: ((sql: string) => void) | null = null;
  return {
    files,
    /** The hook runs before each statement, and can throw to simulate a storage fault. */
    setStatementHook(hook: typeof statementHook) {
      statementHook = hook;
    },
    async openDatabase(fileName: string) {
      const file = files.get(fileName) ?? new (await initSqlJs()).Database();
      files.set(fileName, file);
      let isOpen = true;
      async function runOperation<Result>(sql: string, operation: () => Result) {
        if (!isOpen) throw new Error(`Database ${fileName} is closed.`);
        statementHook?.(sql);
        return operation();
      }
      return createSqlDatabase({
        executeScript: (sql) => runOperation(sql, () => void file.exec(sql)),
        runStatement: (sql, parameters = []) =>
          runOperation(sql, () => void file.run(sql, parameters)),
        queryRows: (sql, parameters = []) =>
          runOperation(sql, () => queryRows(file, sql, parameters)),
        async close() {
          isOpen = false;
        },
      });
    },
    async deleteDatabase(fileName: string) {
      files.get(fileName)?.close();
      files.delete(fileName);
    },
  };
}
