import { openDatabaseAsync } from 'expo-sqlite';

import { createMemoryDatabases } from '../../../test/fakes/databases';
import { expoDatabases } from './expoDatabases';

jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn() }));

const INSERT_SQL = 'INSERT INTO wells VALUES (?)';

async function openWellDatabase() {
  const engine = await createMemoryDatabases().openDatabase('wells.db');
  (openDatabaseAsync as jest.Mock).mockResolvedValue({
    execAsync: engine.executeScript,
    runAsync: engine.runStatement,
    getAllAsync: engine.queryRows,
    closeAsync: engine.close,
  });
  const database = await expoDatabases.openDatabase('wells.db');
  await database.executeScript('CREATE TABLE wells (name TEXT)');
  return database;
}

test('a rollback does not undo a statement that another caller issued meanwhile', async () => {
  const database = await openWellDatabase();
  await Promise.allSettled([
    database.runTransaction(async (transaction) => {
      await transaction.runStatement(INSERT_SQL, ['MW-1']);
      throw new Error('Refused');
    }),
    database.runStatement(INSERT_SQL, ['MW-2']),
  ]);
  expect(await database.queryRows('SELECT name FROM wells')).toEqual([{ name: 'MW-2' }]);
});

test('a transaction that SQLite has already ended reports the original error', async () => {
  const database = await openWellDatabase();
  const result = database.runTransaction(async (transaction) => {
    await transaction.executeScript('ROLLBACK');
    throw new Error('database or disk is full');
  });
  await expect(result).rejects.toThrow('disk is full');
});

test('closing waits for a running transaction', async () => {
  const database = await openWellDatabase();
  const result = database.runTransaction((transaction) =>
    transaction.queryRows('SELECT 1 AS value'),
  );
  await database.close();
  expect(await result).toEqual([{ value: 1 }]);
});
