import { subMinutes } from 'date-fns/subMinutes';

import { finishEvent } from '../../src/commands/fieldwork/finishEvent';
import { createPackedCooler } from '../../test/support/custody';
import { UNSTABLE_PURGE_ROWS } from '../../test/support/readings';
import type { ServerAddresses } from '../../test/support/testServer';
import { getShiftStart } from './calendar';
import { deliverToLab, handToCourier, packAndSeal } from './coolers';
import {
  collectTripBlank,
  type FieldRound,
  logPurge,
  photographWell,
  recordVisit,
  sampleWell,
} from './fieldRound';
import { createDepotSite, planGroundwaterRound, planSoilInvestigation } from './plans';
import { createDemoTeam, type DemoTeam } from './team';

const PREVIOUS_ROUND_DAY_OFFSET = -95;
const CANOPY_ACCURACY_M = 78;

async function recordPreviousQuarter(round: FieldRound): Promise<void> {
  const { team } = round;
  team.setTime(getShiftStart(PREVIOUS_ROUND_DAY_OFFSET));
  const samples = await collectTripBlank(round, 'planned');
  for (const index of round.locations.keys()) samples.push(...(await sampleWell(round, index + 1)));
  const seal = await packAndSeal(team, 'Cooler 1', samples);
  await finishEvent(team.phones.tech, round.event.id);
  await handToCourier(team, seal);
  await deliverToLab(team, seal);
}

/** Its cooler is received with a rejected vial, which makes a review item. */
async function recordFirstDay(round: FieldRound): Promise<void> {
  const { team } = round;
  team.setTime(getShiftStart(-2));
  const blanks = await collectTripBlank(round, 'planned');
  const samples = await sampleWell(round, 1);
  await photographWell(round, 1, 'wellhead.jpg', 'Casing and bollards in good order');
  samples.push(...(await sampleWell(round, 2)));
  const seal = await packAndSeal(team, 'Cooler 2', [...blanks, ...samples]);
  await handToCourier(team, seal);
  await deliverToLab(team, seal, {
    rejectedSamples: [{ code: samples[1]!.code, reason: 'headspace' }],
    note: 'One MW-1 vial has a 7 mm bubble. The other two are enough for the analysis.',
  });
}

/** Its cooler stays with the courier. */
async function recordSecondDay(round: FieldRound): Promise<void> {
  const { team } = round;
  team.setTime(getShiftStart(-1));
  team.advanceMinutes(360);
  const samples = [
    ...(await collectTripBlank(round, 'unplanned')),
    ...(await sampleWell(round, 3)),
  ];
  await photographWell(round, 3, 'vials.jpg', 'VOC vials, no headspace');
  await recordVisit(round, 3, {
    observations: 'Slight sheen on the purge water, and a fuel odor.',
  });
  team.advanceMinutes(20);
  await recordVisit(round, 4, { outcome: 'not_sampled', outcomeReason: 'Dry' });
  samples.push(...(await sampleWell(round, 5, CANOPY_ACCURACY_M)));
  await handToCourier(team, await packAndSeal(team, 'Cooler 3', samples));
}

/** Leaves one cooler sealed, one open, and the technician purging MW-8. */
async function recordToday(round: FieldRound): Promise<void> {
  const { team } = round;
  team.setTime(subMinutes(new Date(), 155));
  const samples = [
    ...(await collectTripBlank(round, 'unplanned')),
    ...(await sampleWell(round, 6)),
  ];
  await packAndSeal(team, 'Cooler 4', samples);
  const unsealedSamples = await sampleWell(round, 7);
  await photographWell(round, 7, 'flush-mount.jpg', 'Cracked pad, needs repair');
  await createPackedCooler(team.phones.tech, unsealedSamples, 'Cooler 5');
  team.advanceMinutes(8);
  await photographWell(round, 8, 'wellhead.jpg', 'Locked on arrival');
  team.setTime(new Date());
  await logPurge(round, 8, UNSTABLE_PURGE_ROWS);
}

/** Creates a consultancy in mid-event through the app's commands. Its users are at `domain`. */
export async function createDemoData(
  server: ServerAddresses,
  domain: string,
): Promise<DemoTeam['phones']> {
  const team = await createDemoTeam(server, domain);
  const site = await createDepotSite(team);
  const previousPlan = await planGroundwaterRound(
    team,
    site,
    PREVIOUS_ROUND_DAY_OFFSET,
    PREVIOUS_ROUND_DAY_OFFSET + 1,
  );
  const currentRound = { team, ...site, ...(await planGroundwaterRound(team, site, -2, 2)) };
  await planSoilInvestigation(team);

  await recordPreviousQuarter({ team, ...site, ...previousPlan });
  await recordFirstDay(currentRound);
  await recordSecondDay(currentRound);
  await recordToday(currentRound);

  const { tech } = team.phones;
  await team.syncPhones(tech);
  await tech.sync.uploadPhotos();
  const { pendingCount, failedCount } = tech.sync.getStatus();
  if (pendingCount + failedCount > 0) {
    throw new Error(`${pendingCount} demo uploads are pending and ${failedCount} failed.`);
  }
  return team.phones;
}
