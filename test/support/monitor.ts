import { updateVisit } from '../../src/commands/fieldwork/updateVisit';
import { collectLocation } from './collection';
import { createSealedCooler } from './custody';
import type { Driver } from './Driver';
import { buildPositionStamp, syncPhones } from './phone';
import { takePhoto } from './photos';
import type { PlanOptions } from './plan';
import { addTypedReadings, createWellVisit, logPurgeRows, UNSTABLE_PURGE_ROWS } from './readings';

export async function openMonitor(app: Driver) {
  await app.pressControl(/^Riverside/);
  await app.pressControl('Live monitor');
}

/** Syncs one record of each feed kind. MW-1 is done, MW-2 is dry and MW-3 is in progress. */
export async function createFieldDay(options?: PlanOptions) {
  const { owner, tech, plan } = await createWellVisit({ wellCount: 6, ...options });
  const eventId = plan.event.id;
  const getVisitKey = (index: number) => ({ eventId, locationId: plan.locations[index]!.id });
  const weakPosition = { ...buildPositionStamp(tech), accuracyM: 85, isLowAccuracy: true };
  await logPurgeRows(tech, getVisitKey(0), UNSTABLE_PURGE_ROWS.slice(0, 1));
  await takePhoto(tech, eventId, plan.location.id, 'Cracked well cap');
  await createSealedCooler(
    tech,
    await collectLocation(tech, eventId, plan.location.id),
    'Cooler 1',
  );
  await updateVisit(
    tech,
    getVisitKey(1),
    { outcome: 'not_sampled', outcomeReason: 'Dry' },
    weakPosition,
  );
  await addTypedReadings(tech, getVisitKey(2), { ph: 7 });
  await syncPhones(tech, owner);
  return { owner, tech, plan };
}
