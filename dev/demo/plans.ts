import { importLocations } from '../../src/commands/imports/importLocations';
import { createLocation } from '../../src/commands/locations/createLocation';
import { createProject } from '../../src/commands/projects/createProject';
import type { StoredEvent } from '../../src/domain/planning/eventPlan';
import type { Location, Project } from '../../src/domain/records';
import { formatCalendarDate } from '../../src/domain/times';
import {
  METALS_LINE,
  NITRATE_LINE,
  planEvent,
  PROJECT_VALUES,
  VOC_LINE,
} from '../../test/support/plan';
import { getSiteDate } from './calendar';
import { DEPOT_LAYOUT, MILL_STREET_LAYOUT, type SiteLayout } from './sites';
import type { DemoTeam } from './team';

export interface DemoSite {
  project: Project;
  locations: Location[];
}

type Construction = Pick<
  Location,
  'type' | 'casingElevation' | 'casingDiameter' | 'wellDepth' | 'screenTop' | 'screenBottom'
>;

const BORING_CONSTRUCTION: Construction = {
  type: 'soil_boring',
  casingElevation: null,
  casingDiameter: null,
  wellDepth: null,
  screenTop: null,
  screenBottom: null,
};
const WELL_DEPTHS = [28, 28, 25, 14, 24, 24, 25, 25, 28, 30];

function buildWellConstruction(index: number): Construction {
  const wellDepth = WELL_DEPTHS[index]!;
  return {
    type: 'well',
    casingElevation: Number((607.4 + wellDepth * 0.18 + index * 0.03).toFixed(2)),
    casingDiameter: 2,
    wellDepth,
    screenTop: wellDepth - 10,
    screenBottom: wellDepth,
  };
}

async function createSite(
  team: DemoTeam,
  values: Partial<Pick<Project, 'name' | 'client' | 'siteAddress' | 'poNumber'>>,
  layout: SiteLayout,
  buildConstruction: (index: number) => Construction,
): Promise<DemoSite> {
  const { pm } = team.phones;
  const project = await createProject(pm, { ...PROJECT_VALUES, ...values, labId: team.lab.id });
  const locations: Location[] = [];
  for (const [index, location] of layout.locations.entries()) {
    const keys = { projectId: project.id, shortCode: location.name.replace('-', '') };
    locations.push(await createLocation(pm, { ...location, ...keys, ...buildConstruction(index) }));
  }
  const ring = layout.outline.map(({ lat, lon }) => [lon, lat]);
  const geoJson = JSON.stringify({ type: 'Polygon', coordinates: [[...ring, ring[0]]] });
  const file = { name: 'boundary.geojson', bytes: new TextEncoder().encode(geoJson), options: {} };
  await importLocations(pm, project.id, file);
  return { project, locations };
}

export function createDepotSite(team: DemoTeam): Promise<DemoSite> {
  return createSite(team, {}, DEPOT_LAYOUT, buildWellConstruction);
}

export function planGroundwaterRound(
  { phones: { pm, tech } }: DemoTeam,
  site: DemoSite,
  firstDayOffset: number,
  lastDayOffset: number,
): Promise<StoredEvent> {
  const date = getSiteDate(firstDayOffset);
  return planEvent(pm, [tech], site, {
    event: {
      name: `${formatCalendarDate(date, 'QQQ')} groundwater`,
      date,
      endDate: getSiteDate(lastDayOffset),
      turnaroundDays: 10,
    },
    lines: [
      VOC_LINE,
      { ...METALS_LINE, instructions: 'Filter in the field if turbidity is over 10 NTU.' },
      NITRATE_LINE,
      { ...VOC_LINE, qcType: 'field_duplicate', wellIndexes: [2] },
      { ...VOC_LINE, qcType: 'trip_blank' },
    ],
  });
}

/** Adds a second project, with a published event next week and a draft after it. */
export async function planSoilInvestigation(team: DemoTeam): Promise<void> {
  const { pm, tech } = team.phones;
  const values = {
    name: 'Mill Street lot',
    client: 'Boardman Land Bank',
    siteAddress: '88 Mill Street, Traverse City, MI',
    poNumber: 'PO-2307',
  };
  const site = await createSite(team, values, MILL_STREET_LAYOUT, () => BORING_CONSTRUCTION);
  const jar = { matrix: 'soil', bottleType: '4 oz glass jar', count: 1, preservative: '' } as const;
  const metals = { ...METALS_LINE, ...jar, analyses: ['Soil metals 6020'] };
  const pahs = { ...VOC_LINE, ...jar, analyses: ['Soil PAHs 8270E SIM'] };
  const shallowLines = [metals, pahs].map((line) => ({ ...line, depthTop: 0, depthBottom: 2 }));
  const instructions = 'Screen each core with the PID. Decontaminate the sampler between borings.';
  const labInstructions = 'Report on a dry-weight basis.';
  await planEvent(pm, [tech], site, {
    event: { name: 'Soil borings', date: getSiteDate(6), instructions, labInstructions },
    lines: [...shallowLines, { ...pahs, depthTop: 6, depthBottom: 8 }],
  });
  await planEvent(pm, [tech], site, {
    event: { name: 'Confirmation sampling', date: getSiteDate(34), instructions, labInstructions },
    lines: shallowLines,
    shouldPublish: false,
  });
}
