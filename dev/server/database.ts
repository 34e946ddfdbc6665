import { randomUUID } from 'node:crypto';
import path from 'node:path';

import { runPython } from './python';

const SCRIPT_PATH = path.join(__dirname, 'database.py');

export const DATABASE_URL = process.env.DATABASE_URL ?? 'postgres:///vialtrail';

/** Returns the URL of an unused database name on the server at DATABASE_URL. */
export function buildTemporaryDatabaseUrl(): string {
  const url = new URL(DATABASE_URL);
  url.pathname = `/vialtrail_test_${randomUUID().slice(0, 8)}`;
  return url.href;
}

/** Does nothing when the database exists. */
export async function createDatabase(databaseUrl: string): Promise<void> {
  await runPython([SCRIPT_PATH, 'create', databaseUrl]);
}

export async function migrateDatabase(databaseUrl: string): Promise<void> {
  await runPython(['manage.py', 'migrate'], { DATABASE_URL: databaseUrl });
}

export async function dropDatabase(databaseUrl: string): Promise<void> {
  await runPython([SCRIPT_PATH, 'drop', databaseUrl]);
}
