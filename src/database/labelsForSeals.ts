import type { EventOf } from '../domain/custody/events';
import { formatSealQr } from '../domain/custody/qrCodes';
import { buildSealLabel, type PrintableLabel } from '../domain/labels/content';
import type { SqlExecutor } from '../services/sqlite/SqlDatabase';
import { findCoolerState } from './custodyCoolers';
import { countPrintsByCode } from './labels';
import { findRecord } from './records';

interface SealLabel {
  label: PrintableLabel;
  sealedEvent: EventOf<'sealed'>;
  coolerName: string;
  timeZone: string;
}

/** Returns `unsealed` for an open cooler, and null for one that is not on this phone. */
export async function loadSealLabel(
  executor: SqlExecutor,
  coolerId: string,
): Promise<SealLabel | 'unsealed' | null> {
  const state = await findCoolerState(executor, coolerId);
  const project = await findRecord(executor, 'projects', state?.cooler.projectId ?? null);
  if (!state || !project) return null;
  const { cooler, seal } = state;
  if (!seal) return 'unsealed';
  const { sealCode, labName, fromUserName } = seal.details;
  const content = buildSealLabel({
    sealCode,
    qrText: formatSealQr(seal),
    coolerName: cooler.name,
    bottleCount: cooler.bottleCount,
    project,
    labName,
    sealedAt: seal.deviceTime,
    sealerName: fromUserName ?? '',
  });
  const printCount = (await countPrintsByCode(executor, [sealCode]))[sealCode] ?? 0;
  return {
    label: { ...content, sampleId: null, coolerId, printCount },
    sealedEvent: seal,
    coolerName: cooler.name,
    timeZone: project.timeZone,
  };
}
