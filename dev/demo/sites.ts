import { EARTH_RADIUS_M, RADIANS_PER_DEGREE } from '../../src/domain/geometry';
import type { Coordinates } from '../../src/domain/position';
import { DEFAULT_FIX } from '../../test/fakes/location';

/** Meters east and north of DEFAULT_FIX. */
type Offset = [eastM: number, northM: number];

export interface SiteLayout {
  locations: (Coordinates & { name: string; notes: string })[];
  outline: Coordinates[];
}

function convertOffset([eastM, northM]: Offset): Coordinates {
  const metersPerDegree = EARTH_RADIUS_M * RADIANS_PER_DEGREE;
  const lonScale = Math.cos(DEFAULT_FIX.lat * RADIANS_PER_DEGREE);
  return {
    lat: Number((DEFAULT_FIX.lat + northM / metersPerDegree).toFixed(6)),
    lon: Number((DEFAULT_FIX.lon + eastM / metersPerDegree / lonScale).toFixed(6)),
  };
}

function buildLayout(
  locations: [name: string, offset: Offset, notes?: string][],
  outline: Offset[],
): SiteLayout {
  return {
    locations: locations.map(([name, offset, notes = '']) => ({
      name,
      notes,
      ...convertOffset(offset),
    })),
    outline: outline.map(convertOffset),
  };
}

export const DEPOT_LAYOUT = buildLayout(
  [
    ['MW-1', [-44, 48], 'Upgradient background well.'],
    ['MW-2', [8, 54]],
    ['MW-3', [68, 46], 'Beside the former tank pit. Expect a fuel odor.'],
    ['MW-4', [128, 52], 'Shallow, and often dry.'],
    ['MW-5', [132, -2], 'Under the loading canopy, where GPS is weak.'],
    ['MW-6', [102, -34]],
    ['MW-7', [62, -8], 'Flush mount in the truck lane. Set out cones.'],
    ['MW-8', [0, 0]],
    ['MW-9', [26, -36]],
    ['MW-10', [-42, -28], 'The padlock takes key 3753.'],
  ],
  [
    [-62, 64],
    [146, 70],
    [152, -48],
    [-58, -54],
  ],
);

export const MILL_STREET_LAYOUT = buildLayout(
  [
    ['SB-1', [-905, 640]],
    ['SB-2', [-860, 646], 'Hand-clear to 5 ft: a gas line is marked nearby.'],
    ['SB-3', [-812, 622]],
    ['SB-4', [-868, 588]],
  ],
  [
    [-930, 662],
    [-790, 664],
    [-788, 570],
    [-928, 568],
  ],
);
