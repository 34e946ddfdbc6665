import { loadCoolerReport } from '../../src/database/custodyReports';
import { migrateDatabase } from '../../src/database/migrations';
import { deleteRecords, getRecord, upsertRecords } from '../../src/database/records';
import type { TableName } from '../../src/domain/records';
import { createFakeServices } from '../fakes/services';
import fixture from '../fixtures/custody-tamper-cases.json';
import { getSharedServer } from '../support/testServer';

interface Change {
  operation: string;
  table: string;
  row: { id: string };
}

async function verifyChangedRecord(changes: Change[], omittedIds: string[] = []) {
  const { databases, crypto } = createFakeServices(getSharedServer().apiUrl);
  const database = await databases.openDatabase('tampering.db');
  await migrateDatabase(database);
  for (const [table, rows] of Object.entries(fixture.rows)) {
    const storedRows = rows.filter((row) => !omittedIds.includes(row.id));
    await upsertRecords(database, table as TableName, storedRows);
  }
  for (const { operation, table: name, row } of changes) {
    const table = name as TableName;
    const stored = operation === 'update' ? await getRecord(database, table, row.id) : {};
    await deleteRecords(database, table, [row.id]);
    if (operation !== 'delete') await upsertRecords(database, table, [{ ...stored, ...row }]);
  }
  const report = await loadCoolerReport(database, fixture.rows.coolers[0]!.id, crypto.hashText);
  await databases.deleteDatabase('tampering.db');
  return { result: report?.verification.result, eventId: report?.verification.event?.id ?? null };
}

test.each(fixture.cases)('$title', async ({ changes, omittedEventIds, phoneResult, eventId }) => {
  expect(await verifyChangedRecord(changes, omittedEventIds)).toEqual({
    result: phoneResult,
    eventId,
  });
});

test.each(Object.entries(fixture.hashedFieldChanges))(
  'a changed %s is invalid and names the event',
  async (fieldName, value) => {
    for (const id of fixture.timelineEventIds) {
      const { details } = fixture.rows.custodyEvents.find((event) => event.id === id)!;
      const newValue = fieldName === 'details' ? Object.assign({}, details, value) : value;
      const change = {
        operation: 'update',
        table: 'custodyEvents',
        row: { id, [fieldName]: newValue },
      };
      expect(await verifyChangedRecord([change])).toEqual({ result: 'invalid', eventId: id });
    }
  },
);
