import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

export async function runPostgresTool(
  tool: 'psql' | 'pg_dump' | 'pg_restore',
  databaseUrl: string,
  ...options: string[]
) {
  return (await promisify(execFile)(tool, ['--dbname', databaseUrl, ...options])).stdout;
}

/** Returns one line for each row. */
export async function queryServer(databaseUrl: string, sql: string) {
  const options = ['--no-psqlrc', '--no-align', '--tuples-only', '--command', sql];
  return (await runPostgresTool('psql', databaseUrl, ...options)).split('\n').filter(Boolean);
}
