import type { CustodyRecord } from '../domain/coolers/overview';
import type { Digest } from '../domain/custody/hash';
import { getDeviceTimeZone } from '../domain/times';
import type { SqlExecutor } from '../services/sqlite/SqlDatabase';
import { findCoolerOverview } from './coolerLists';
import { loadBottleReport, loadCoolerReport } from './custodyReports';
import { findRecord } from './records';

export type CustodySubject = { coolerId: string } | { sampleId: string };

async function findCoolerRecord(
  executor: SqlExecutor,
  coolerId: string,
  digest: Digest,
): Promise<CustodyRecord | null> {
  const report = await loadCoolerReport(executor, coolerId, digest);
  const overview = await findCoolerOverview(executor, coolerId);
  if (report === null || overview === null) return null;
  const { project, timeZone, cooler } = overview;
  const code = cooler.sealCode ?? cooler.name;
  return { ...report, subjectType: 'cooler', code, overview, project, timeZone };
}

async function findBottleRecord(
  executor: SqlExecutor,
  sampleId: string,
  digest: Digest,
): Promise<CustodyRecord | null> {
  const report = await loadBottleReport(executor, sampleId, digest);
  if (report === null) return null;
  const { bottle, coolerState } = report;
  const event = await findRecord(executor, 'samplingEvents', bottle.sample?.eventId ?? null);
  const project = await findRecord(executor, 'projects', event?.projectId ?? null);
  return {
    ...report,
    subjectType: 'sample',
    code: bottle.code,
    overview: await findCoolerOverview(executor, coolerState?.cooler.id ?? null),
    project,
    timeZone: project?.timeZone ?? getDeviceTimeZone(),
    bottles: [bottle],
  };
}

export function findCustodyRecord(
  executor: SqlExecutor,
  subject: CustodySubject,
  digest: Digest,
): Promise<CustodyRecord | null> {
  return 'coolerId' in subject
    ? findCoolerRecord(executor, subject.coolerId, digest)
    : findBottleRecord(executor, subject.sampleId, digest);
}
