import { updateVisit } from '../../src/commands/fieldwork/updateVisit';
import { voidSamples } from '../../src/commands/fieldwork/voidSamples';
import { voidReadings } from '../../src/commands/readings/voidReadings';
import { collectLocation } from './collection';
import { buildPositionStamp, syncPhones } from './phone';
import { takePhoto } from './photos';
import { addTypedReadings, createWellVisit, logPurgeRows } from './readings';

/** MW-1 is sampled, MW-2 is dry and MW-3 is untouched. The site photo has not been uploaded. */
export async function createReportedEvent() {
  const { owner, tech, plan, visitKey } = await createWellVisit();
  const { eventId, locationId } = visitKey;
  const [typo] = await addTypedReadings(tech, visitKey, { depth_to_water: 124.2 });
  await voidReadings(tech, [typo!.id], 'Typing mistake');
  await addTypedReadings(tech, visitKey, { total_depth: 25.1 });
  await logPurgeRows(tech, visitKey);
  const samples = await collectLocation(tech, eventId, locationId, {
    unstableReason: 'Slow recharge',
  });
  await voidSamples(tech, [samples[0]!.id], 'Air bubble', buildPositionStamp(tech));
  await updateVisit(tech, visitKey, { observations: 'Sheen <1 mm & a faint fuel odor' });
  const dryWellKey = { eventId, locationId: plan.locations[1]!.id };
  await updateVisit(tech, dryWellKey, { outcome: 'not_sampled', outcomeReason: 'Dry well' });
  await takePhoto(tech, eventId, locationId, 'Cracked well cap');
  await syncPhones(tech);
  await tech.sync.uploadPhotos();
  await takePhoto(tech, eventId, null, 'North gate');
  await syncPhones(tech, owner);
  return { owner, plan };
}
