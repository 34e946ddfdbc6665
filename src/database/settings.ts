import type { SqlExecutor } from '../services/sqlite/SqlDatabase';

/** A JSON value that stays on this phone. */
export interface Setting<Value> {
  readValue(executor: SqlExecutor): Promise<Value | null>;
  /** Null deletes the value. */
  writeValue(executor: SqlExecutor, value: Value | null): Promise<void>;
}

export function defineSetting<Value>(key: string): Setting<Value> {
  return {
    async readValue(executor) {
      const [row] = await executor.queryRows<{ value: string }>(
        'SELECT value FROM settings WHERE key = ?',
        [key],
      );
      return row ? (JSON.parse(row.value) as Value) : null;
    },
    writeValue: (executor, value) =>
      value === null
        ? executor.runStatement('DELETE FROM settings WHERE key = ?', [key])
        : executor.runStatement('INSERT OR REPLACE INTO settings VALUES (?, ?)', [
            key,
            JSON.stringify(value),
          ]),
  };
}
