import { findCustodyRecord, type CustodySubject } from '../../src/database/coolerRecords';
import { buildCustodyForm } from '../../src/domain/documents/custodyForm';
import type { Phone } from './phone';

export async function buildFormHtml({ database, services }: Phone, subject: CustodySubject) {
  const record = await findCustodyRecord(database, subject, services.crypto.hashText);
  return buildCustodyForm(record!, services.clock.getTime());
}
