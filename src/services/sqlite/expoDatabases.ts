import { deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';

import { createSqlDatabase, type DatabaseProvider } from './SqlDatabase';

export const expoDatabases: DatabaseProvider = {
  async openDatabase(fileName) {
    const connection = await openDatabaseAsync(fileName);
    return createSqlDatabase({
      executeScript: (sql) => connection.execAsync(sql),
      runStatement: async (sql, parameters = []) =>
        void (await connection.runAsync(sql, parameters)),
      queryRows: (sql, parameters = []) => connection.getAllAsync(sql, parameters),
      close: () => connection.closeAsync(),
    });
  },
  deleteDatabase: (fileName) => deleteDatabaseAsync(fileName),
};
