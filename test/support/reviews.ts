import { createProject } from '../../src/commands/projects/createProject';
import { findLocationWork } from '../../src/database/fieldwork';
import { listRemainingLines } from '../../src/domain/fieldwork/collection';
import { collectLocation } from './collection';
import { createCustodyTeam, createSealedCooler, GOOD_CONDITION, receiveAtLab } from './custody';
import { syncPhones } from './phone';
import { PROJECT_VALUES } from './plan';

const HOUR_MS = 3_600_000;

/** Makes the server flag eight kinds of review item, and syncs them to the owner. */
export async function createFlaggedWork() {
  const { owner, tech, receiver, samples, event, location } = await createCustodyTeam();
  const work = await findLocationWork(owner.database, event.id, location.id);
  const lines = listRemainingLines(work!.plannedSamples, [])
    .slice(0, 1)
    .map((line) => ({ ...line, preservative: 'Ascorbic acid', holdTimeHours: 168 }));
  await collectLocation(owner, event.id, location.id, { lines });
  const seal = await createSealedCooler(tech, samples);
  await syncPhones(tech, owner, receiver);
  receiver.services.clock.setWallOffset(-3 * HOUR_MS);
  await receiveAtLab(receiver, seal, { condition: { ...GOOD_CONDITION, temperatureC: 8.5 } });
  await createProject(tech, PROJECT_VALUES);
  await tech.sync.syncNow();
  await syncPhones(receiver, owner);
  return { owner };
}
