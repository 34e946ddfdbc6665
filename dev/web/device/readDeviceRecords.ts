import { listActiveCoolers } from '../../../src/database/coolerLists';
import { listRecords } from '../../../src/database/records';
import { indexById } from '../../../src/domain/collections';
import { type CoolerOverview, findOfferTicket } from '../../../src/domain/coolers/overview';
import { formatOfferQr, formatSealQr } from '../../../src/domain/custody/qrCodes';
import { getCoordinates } from '../../../src/domain/position';
import { joinDetails } from '../../../src/domain/text';
import type { SqlExecutor } from '../../../src/services/sqlite/SqlDatabase';
import type { DeviceRecords, ScannableCode } from '../messages';

const LATEST_LABELS_CLAUSES = `WHERE data ->> 'sampleId' IS NOT NULL ORDER BY data ->> 'printedAt' DESC, code LIMIT 60`;

function listCoolerCodes(overview: CoolerOverview): ScannableCode[] {
  const { cooler, seal } = overview;
  const label = joinDetails(cooler.name, cooler.sealCode);
  const ticket = findOfferTicket(overview);
  const codes: ScannableCode[] = [];
  if (seal) codes.push({ kind: 'seal', label, text: formatSealQr(seal) });
  if (ticket) codes.push({ kind: 'offer', label, text: formatOfferQr(ticket) });
  return codes;
}

export async function readDeviceRecords(executor: SqlExecutor): Promise<DeviceRecords> {
  const projectById = indexById(await listRecords(executor, 'projects'));
  const locations = await listRecords(executor, 'locations');
  const prints = await listRecords(executor, 'labelPrints', LATEST_LABELS_CLAUSES);
  const coolers = await listActiveCoolers(executor, null);
  return {
    locations: locations
      .flatMap((location) => {
        const position = getCoordinates(location);
        const label = joinDetails(location.name, projectById.get(location.projectId)?.name);
        return position && !location.isDeleted ? { label, position } : [];
      })
      .sort((left, right) => left.label.localeCompare(right.label, 'en', { numeric: true })),
    codes: [
      ...coolers.flatMap(listCoolerCodes),
      ...prints.map<ScannableCode>(({ code }) => ({ kind: 'bottle', label: code, text: code })),
    ],
  };
}
