import { EARTH_RADIUS_M, RADIANS_PER_DEGREE } from '../geometry';
import type { Coordinates } from '../position';

export const MIN_ZOOM = 0;
export const MAX_ZOOM = 21;

const MAX_FIT_ZOOM = 17;
const MAX_LATITUDE = 85.051129;
/** The width of the Web Mercator world at zoom 0, in MapLibre's pixels. */
const TILE_SIZE = 512;
/** Leaves space for pin names, the scale bar and the attribution. */
const FIT_PADDING = { horizontal: 58, top: 28, bottom: 56 };
const WORLD_CAMERA = { center: { lat: 35, lon: -60 }, zoom: MIN_ZOOM };

export interface Point {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

export interface MapCamera {
  center: Coordinates;
  zoom: number;
}

export type Viewport = MapCamera & Size;

export function clampZoom(zoom: number): number {
  return Math.min(Math.max(zoom, MIN_ZOOM), MAX_ZOOM);
}

/** Returns Web Mercator coordinates from 0 to 1. */
function projectToWorld({ lat, lon }: Coordinates): Point {
  const latitude = Math.min(Math.max(lat, -MAX_LATITUDE), MAX_LATITUDE) * RADIANS_PER_DEGREE;
  return { x: lon / 360 + 0.5, y: 0.5 - Math.asinh(Math.tan(latitude)) / (2 * Math.PI) };
}

/** Returns a function that gives the pixel of coordinates, on the nearest copy of the world. */
export function createProjection(viewport: Viewport): (coordinates: Coordinates) => Point {
  const center = projectToWorld(viewport.center);
  const scale = TILE_SIZE * 2 ** viewport.zoom;
  return (coordinates) => {
    const { x, y } = projectToWorld(coordinates);
    return {
      x: (x - center.x - Math.round(x - center.x)) * scale + viewport.width / 2,
      y: (y - center.y) * scale + viewport.height / 2,
    };
  };
}

export function unprojectPoint(viewport: Viewport, point: Point): Coordinates {
  const center = projectToWorld(viewport.center);
  const scale = TILE_SIZE * 2 ** viewport.zoom;
  const x = center.x + (point.x - viewport.width / 2) / scale;
  const y = center.y + (point.y - viewport.height / 2) / scale;
  return {
    lat: Math.atan(Math.sinh(Math.PI * (1 - 2 * y))) / RADIANS_PER_DEGREE,
    lon: (x - Math.floor(x) - 0.5) * 360,
  };
}

export function containsPoint({ width, height }: Size, { x, y }: Point, margin = 0): boolean {
  return x >= -margin && x <= width + margin && y >= -margin && y <= height + margin;
}

export function getMetersPerPixel({ center, zoom }: MapCamera): number {
  const parallelLengthM = 2 * Math.PI * EARTH_RADIUS_M * Math.cos(center.lat * RADIANS_PER_DEGREE);
  return parallelLengthM / (TILE_SIZE * 2 ** zoom);
}

/** Returns the camera that shows all `positions` in a view of `size`. */
export function fitCamera(positions: readonly Coordinates[], size: Size): MapCamera {
  if (!positions[0]) return WORLD_CAMERA;
  const origin = { center: positions[0], zoom: 0, width: 0, height: 0 };
  let [left, right, top, bottom] = [0, 0, 0, 0];
  for (const { x, y } of positions.map(createProjection(origin))) {
    left = Math.min(left, x);
    right = Math.max(right, x);
    top = Math.min(top, y);
    bottom = Math.max(bottom, y);
  }
  const scale = Math.min(
    Math.max(size.width - 2 * FIT_PADDING.horizontal, 1) / (right - left),
    Math.max(size.height - FIT_PADDING.top - FIT_PADDING.bottom, 1) / (bottom - top),
  );
  const zoom = clampZoom(Math.min(Math.log2(scale), MAX_FIT_ZOOM));
  const paddingOffset = (FIT_PADDING.bottom - FIT_PADDING.top) / 2 ** zoom;
  const center = { x: (left + right) / 2, y: (top + bottom + paddingOffset) / 2 };
  return { center: unprojectPoint(origin, center), zoom };
}
