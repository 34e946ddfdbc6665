import { readFile } from 'node:fs/promises';
import path from 'node:path';

import { updateVisit } from '../../src/commands/fieldwork/updateVisit';
import { addPhoto } from '../../src/commands/photos/addPhoto';
import { logPrints } from '../../src/commands/printing/logPrints';
import { loadBottleLabels } from '../../src/database/labelsForBottles';
import type { StoredEvent } from '../../src/domain/planning/eventPlan';
import type { PositionStamp } from '../../src/domain/position';
import type { Sample } from '../../src/domain/records';
import { buildLocationFix, collectLocation } from '../../test/support/collection';
import { buildPositionStamp, type Phone } from '../../test/support/phone';
import { VOC_LINE } from '../../test/support/plan';
import { PRINTER_VALUES } from '../../test/support/printer';
import { logPurgeRows } from '../../test/support/readings';
import type { DemoSite } from './plans';
import { buildStablePurgeRows } from './purgeLogs';
import type { DemoTeam } from './team';

/** One groundwater event. In this module `wellNumber` 3 is the well MW-3. */
export interface FieldRound extends DemoSite, StoredEvent {
  team: DemoTeam;
}

interface WellVisit {
  eventId: string;
  locationId: string;
  position: PositionStamp;
}

function buildWellVisit(round: FieldRound, wellNumber: number, accuracyM = 4): WellVisit {
  const location = round.locations[wellNumber - 1]!;
  const fix = { ...buildLocationFix(location), accuracyM };
  const position = buildPositionStamp(round.team.phones.tech, fix);
  return { eventId: round.event.id, locationId: location.id, position };
}

async function printBottleLabels(tech: Phone, samples: Sample[]): Promise<Sample[]> {
  const sampleIds = samples.map((sample) => sample.id);
  const { labels } = (await loadBottleLabels(tech.database, sampleIds))!;
  await logPrints(tech, labels, 'printer', PRINTER_VALUES.name);
  return samples;
}

/** The last row is at the team's current time. */
export function logPurge(round: FieldRound, wellNumber: number, rows: number[][]): Promise<void> {
  return logPurgeRows(round.team.phones.tech, buildWellVisit(round, wellNumber), rows);
}

/** Purges the well, then collects and labels its bottles. It advances the clock by 48 minutes. */
export async function sampleWell(
  round: FieldRound,
  wellNumber: number,
  accuracyM?: number,
): Promise<Sample[]> {
  const { team, event } = round;
  const { tech } = team.phones;
  team.advanceMinutes(45);
  const monthNumber = Number(event.date.slice(5, 7));
  await logPurge(round, wellNumber, buildStablePurgeRows(wellNumber + monthNumber / 40));
  team.advanceMinutes(3);
  const { locationId, position } = buildWellVisit(round, wellNumber, accuracyM);
  return printBottleLabels(tech, await collectLocation(tech, event.id, locationId, { position }));
}

export async function collectTripBlank(
  { team, event }: FieldRound,
  kind: 'planned' | 'unplanned',
): Promise<Sample[]> {
  const { tech } = team.phones;
  const line = { ...VOC_LINE, qcType: 'trip_blank', plannedSampleId: null } as const;
  const overrides = kind === 'planned' ? {} : { lines: [line] };
  return printBottleLabels(tech, await collectLocation(tech, event.id, null, overrides));
}

export function recordVisit(
  round: FieldRound,
  wellNumber: number,
  values: Parameters<typeof updateVisit>[2],
): Promise<void> {
  round.team.advanceMinutes(4);
  const visit = buildWellVisit(round, wellNumber);
  return updateVisit(round.team.phones.tech, visit, values, visit.position);
}

/** `fileName` is a file in `photos/`. */
export async function photographWell(
  round: FieldRound,
  wellNumber: number,
  fileName: string,
  caption: string,
): Promise<void> {
  const { tech } = round.team.phones;
  const sourceUri = tech.services.files.getCacheUri(fileName);
  const bytes = new Uint8Array(await readFile(path.join(__dirname, 'photos', fileName)));
  await tech.services.files.writeFile(sourceUri, bytes);
  round.team.advanceMinutes(2);
  await addPhoto(tech, { ...buildWellVisit(round, wellNumber), sourceUri, caption });
}
