import { loadBottleReport, loadCoolerReport } from '../../src/database/custodyReports';
import { listRecords } from '../../src/database/records';
import type { TableName } from '../../src/domain/records';
import type { Phone } from './phone';

/** Returns every record on the phone under the key `<table>/<id>`. */
export async function readAllRecords({ database }: Phone) {
  const tables = await database.queryRows<{ name: TableName }>(
    "SELECT name FROM sqlite_master WHERE sql LIKE '%(id TEXT PRIMARY KEY, data TEXT%'",
  );
  const recordByKey: Record<string, object> = {};
  for (const { name } of tables) {
    for (const record of await listRecords(database, name)) {
      recordByKey[`${name}/${record.id}`] = record;
    }
  }
  return recordByKey;
}

/** Verifies every bottle's and cooler's chain, and describes each result other than `valid`. */
export async function listChainFailures({ database, services: { crypto } }: Phone) {
  const failures: string[] = [];
  const loaders = [
    ['samples', loadBottleReport],
    ['coolers', loadCoolerReport],
  ] as const;
  for (const [table, loadReport] of loaders) {
    for (const record of await listRecords(database, table)) {
      const report = await loadReport(database, record.id, crypto.hashText);
      const { result, cause } = report!.verification;
      if (result !== 'valid') failures.push(`${table}/${record.id} is ${result}: ${cause}`);
      if ('verificationResult' in record && record.verificationResult !== 'valid') {
        failures.push(`${table}/${record.id} is ${record.verificationResult} on the server`);
      }
    }
  }
  return failures;
}
