import type { ReactNode } from 'react';

import {
  createProjection,
  getMetersPerPixel,
  type Viewport,
} from '../../../src/domain/map/viewport';
import { DEFAULT_FIX } from '../../../test/fakes/location';

const TILE_WIDTH_M = 440;
const TILE_HEIGHT_M = 300;
const MAX_METERS_PER_PIXEL = 4;
const FILLS = {
  land: '#F1EFE9',
  water: '#BCD8EA',
  road: '#FFFFFF',
  building: '#DAD7CE',
  woods: '#E2E9D8',
};

/** A fictitious street, river and buildings, repeated from the simulated GPS position. */
export function FakeTiles({
  viewport,
  patternId,
}: {
  viewport: Viewport;
  patternId: string;
}): ReactNode {
  const origin = createProjection(viewport)(DEFAULT_FIX);
  const metersPerPixel = getMetersPerPixel({ center: DEFAULT_FIX, zoom: viewport.zoom });
  const [width, height] = [TILE_WIDTH_M / metersPerPixel, TILE_HEIGHT_M / metersPerPixel];
  return (
    <>
      <pattern
        id={patternId}
        patternUnits="userSpaceOnUse"
        x={(origin.x - width / 2) % width}
        y={(origin.y - height / 2) % height}
        width={width}
        height={height}
        viewBox={`0 0 ${TILE_WIDTH_M} ${TILE_HEIGHT_M}`}
      >
        <rect x={20} y={205} width={110} height={70} rx={24} fill={FILLS.woods} />
        <path
          d="M390 -75q18 37 0 75t0 75t0 75t0 75t0 75t0 75"
          fill="none"
          stroke={FILLS.water}
          strokeWidth={14}
        />
        <path
          d="M0 80H60L300 66L380 80H440M150 0V300"
          fill="none"
          stroke={FILLS.road}
          strokeWidth={9}
        />
        <path
          d="M228 122l44 -3l2 20l-44 3zM70 104h46v26h-46zM196 22h58v24h-58zM268 208h34v30h-34z"
          fill={FILLS.building}
        />
      </pattern>
      <rect width="100%" height="100%" fill={FILLS.land} />
      {metersPerPixel < MAX_METERS_PER_PIXEL && (
        <rect width="100%" height="100%" fill={`url(#${patternId})`} />
      )}
    </>
  );
}
