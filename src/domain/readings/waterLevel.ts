import type { Location } from '../records';
import type { LengthUnit, Measurement } from './parameters';

const METERS_PER_UNIT = { ft: 0.3048, m: 1 };

/**
 * Returns the casing elevation minus a depth to water, in `lengthUnit`. Returns null for any other
 * parameter, and for a location without a casing elevation.
 */
export function computeWaterElevation(
  { parameter, value, unit }: Measurement,
  { casingElevation }: Pick<Location, 'casingElevation'>,
  lengthUnit: LengthUnit,
): number | null {
  if (parameter !== 'depth_to_water' || casingElevation === null) return null;
  if (unit !== 'ft' && unit !== 'm') return null;
  const depth = (value * METERS_PER_UNIT[unit]) / METERS_PER_UNIT[lengthUnit];
  return Number((casingElevation - depth).toFixed(3));
}
