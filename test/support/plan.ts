import { createEvent } from '../../src/commands/events/createEvent';
import { createLocation } from '../../src/commands/locations/createLocation';
import { createProject } from '../../src/commands/projects/createProject';
import { getRecord, listRecords } from '../../src/database/records';
import { isBlank } from '../../src/domain/fieldwork/sampleSets';
import type { EventValues, LineValues } from '../../src/domain/planning/eventPlan';
import type { ActionData, Location, Project } from '../../src/domain/records';
import { getCalendarDate } from '../../src/domain/times';
import { DEFAULT_FIX } from '../fakes/location';
import { type Phone, syncPhones } from './phone';

const METERS_PER_DEGREE = 111_195;

export const PROJECT_VALUES = {
  name: 'Riverside Fuel Depot',
  client: 'Great Lakes Petroleum',
  siteAddress: '410 River Road, Traverse City, MI',
  poNumber: 'PO-2291',
  labId: null,
  timeZone: 'America/Detroit',
  lengthUnit: 'ft',
} as const;

export const VOC_LINE: LineValues = {
  matrix: 'water',
  qcType: 'none',
  depthTop: null,
  depthBottom: null,
  analyses: ['VOCs 8260D'],
  bottleType: '40 mL VOA vial',
  count: 3,
  preservative: 'HCl',
  holdTimeHours: 336,
  requiresCooling: true,
  instructions: '',
};

export const METALS_LINE: LineValues = {
  ...VOC_LINE,
  analyses: ['Metals 6020'],
  bottleType: '250 mL plastic',
  count: 1,
  preservative: 'HNO3',
  holdTimeHours: 4320,
  requiresCooling: false,
};

export const NITRATE_LINE: LineValues = {
  ...METALS_LINE,
  analyses: ['Nitrate 300.0'],
  preservative: '',
  holdTimeHours: 48,
  requiresCooling: true,
};

interface EventOptions {
  /** A line applies to the wells at `wellIndexes`, by default all. A blank has no location. */
  lines?: (LineValues & { wellIndexes?: number[] })[];
  event?: Partial<EventValues>;
  shouldPublish?: boolean;
}

export interface PlanOptions extends EventOptions {
  wellCount?: number;
  project?: Partial<ActionData<'createProject'>>;
}

/** Index 0 is on DEFAULT_FIX. The others lie on a spiral, 30 to 150 m from it. */
function getWellCoordinates(index: number, wellCount: number) {
  const distanceM = index === 0 ? 0 : 30 + (120 * index) / wellCount;
  const degrees = distanceM / METERS_PER_DEGREE;
  const bearing = index * 2.4;
  return {
    lat: DEFAULT_FIX.lat + degrees * Math.cos(bearing),
    lon:
      DEFAULT_FIX.lon + (degrees * Math.sin(bearing)) / Math.cos((DEFAULT_FIX.lat * Math.PI) / 180),
  };
}

/** Creates a project with the organization's first lab and the wells MW-1, MW-2…, and syncs. */
export async function createSite(manager: Phone, { wellCount = 3, ...options }: PlanOptions = {}) {
  const [lab] = await listRecords(manager.database, 'labs');
  const { id } = await createProject(manager, {
    ...PROJECT_VALUES,
    labId: lab?.id ?? null,
    ...options.project,
  });
  const locations: Location[] = [];
  for (let index = 0; index < wellCount; index++) {
    const { lat, lon } = getWellCoordinates(index, wellCount);
    const location = await createLocation(manager, {
      projectId: id,
      name: `MW-${index + 1}`,
      shortCode: `MW${index + 1}`,
      type: 'well',
      notes: '',
      lat: Number(lat.toFixed(6)),
      lon: Number(lon.toFixed(6)),
      casingElevation: 612.4,
      casingDiameter: 2,
      wellDepth: 28,
      screenTop: 18,
      screenBottom: 28,
    });
    locations.push(location);
  }
  await syncPhones(manager);
  return { project: await getRecord(manager.database, 'projects', id), locations };
}

/** Creates an event for today at all of `site.locations`, and syncs the manager and assignees. */
export async function planEvent(
  manager: Phone,
  assignees: Phone[],
  site: { project: Project; locations: Location[] },
  { lines = [VOC_LINE, METALS_LINE, NITRATE_LINE], event, shouldPublish = true }: EventOptions = {},
) {
  const locationIds = site.locations.map((location) => location.id);
  const storedEvent = await createEvent(manager, site.project.id, {
    values: {
      name: 'Q1 groundwater',
      date: getCalendarDate(manager.services.clock.getTime(), site.project.timeZone),
      endDate: null,
      assigneeIds: (assignees.length > 0 ? assignees : [manager]).map((phone) => phone.userId),
      instructions: 'Low-flow purge. Fill VOC vials first, no headspace.',
      labInstructions: 'Report to the method detection limit.',
      turnaroundDays: null,
      ...event,
    },
    locationIds,
    lines: lines.map(({ wellIndexes, ...values }, sortIndex) => ({
      values,
      sortIndex,
      locationIds: isBlank(values)
        ? [null]
        : (wellIndexes?.map((index) => locationIds[index]!) ?? locationIds),
      storedSamples: [],
    })),
    shouldPublish,
  });
  await syncPhones(manager, ...assignees);
  return storedEvent;
}

/** `createSite`, then `planEvent`. `location` is MW-1, which lies on DEFAULT_FIX. */
export async function createPlan(manager: Phone, assignees: Phone[], options: PlanOptions = {}) {
  const site = await createSite(manager, options);
  return {
    ...site,
    location: site.locations[0]!,
    ...(await planEvent(manager, assignees, site, options)),
  };
}
