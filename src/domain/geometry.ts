import { t } from '../i18n';
import type { Coordinates } from './position';
import type { Project } from './records';

export type LengthUnit = Project['lengthUnit'];

export const EARTH_RADIUS_M = 6_371_008.8;
export const RADIANS_PER_DEGREE = Math.PI / 180;

export const METERS_PER_UNIT = { ft: 0.3048, mi: 1609.344, m: 1, km: 1000 };
const LONG_UNITS = { ft: 'mi', m: 'km' } as const;
const COMPASS_DIRECTIONS = ['N', 'NE', 'E', 'SE', 'S', 'SW', 'W', 'NW'] as const;

function getAngles(from: Coordinates, to: Coordinates): [number, number, number] {
  return [
    from.lat * RADIANS_PER_DEGREE,
    to.lat * RADIANS_PER_DEGREE,
    (to.lon - from.lon) * RADIANS_PER_DEGREE,
  ];
}

/** Returns the great-circle distance, by the haversine formula. */
export function getDistanceM(from: Coordinates, to: Coordinates): number {
  const [fromLat, toLat, lonDelta] = getAngles(from, to);
  const haversine =
    Math.sin((toLat - fromLat) / 2) ** 2 +
    Math.cos(fromLat) * Math.cos(toLat) * Math.sin(lonDelta / 2) ** 2;
  return 2 * EARTH_RADIUS_M * Math.asin(Math.min(Math.sqrt(haversine), 1));
}

function getBearingDegrees(from: Coordinates, to: Coordinates): number {
  const [fromLat, toLat, lonDelta] = getAngles(from, to);
  const east = Math.sin(lonDelta) * Math.cos(toLat);
  const north =
    Math.cos(fromLat) * Math.sin(toLat) - Math.sin(fromLat) * Math.cos(toLat) * Math.cos(lonDelta);
  return (Math.atan2(east, north) / RADIANS_PER_DEGREE + 360) % 360;
}

/** Returns the nearest of eight directions, relative to true north. */
export function getCompassDirection(from: Coordinates, to: Coordinates): string {
  const direction = COMPASS_DIRECTIONS[Math.round(getBearingDegrees(from, to) / 45)] ?? 'N';
  return t(`map.direction.${direction}`);
}

function selectDisplayUnit(distanceM: number, unit: LengthUnit): keyof typeof METERS_PER_UNIT {
  return distanceM >= METERS_PER_UNIT[LONG_UNITS[unit]] ? LONG_UNITS[unit] : unit;
}

/** Returns text such as `140 ft` or `2.4 mi`. */
export function formatDistance(distanceM: number, unit: LengthUnit): string {
  const displayUnit = selectDisplayUnit(distanceM, unit);
  const value = distanceM / METERS_PER_UNIT[displayUnit];
  const fractionDigits = displayUnit !== unit && value < 10 ? 1 : 0;
  return t(`map.distance.${displayUnit}`, { value: Number(value.toFixed(fractionDigits)) });
}

/** Returns text such as `140 ft SW`. */
export function describeOffset(from: Coordinates, to: Coordinates, unit: LengthUnit): string {
  return `${formatDistance(getDistanceM(from, to), unit)} ${getCompassDirection(from, to)}`;
}

/** Rounds down to 1, 2 or 5 times a power of ten in the display unit. Returns meters. */
export function roundScaleDistance(distanceM: number, unit: LengthUnit): number {
  const metersPerUnit = METERS_PER_UNIT[selectDisplayUnit(distanceM, unit)];
  const stepM = 10 ** Math.floor(Math.log10(distanceM / metersPerUnit)) * metersPerUnit;
  return stepM * ([5, 2].find((factor) => factor * stepM <= distanceM) ?? 1);
}
