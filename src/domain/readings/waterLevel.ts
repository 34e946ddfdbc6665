import { t } from '../../i18n';
import { type LengthUnit, METERS_PER_UNIT } from '../geometry';
import type { Location, Reading } from '../records';
import { formatReadingValue, type Measurement } from './parameters';

/** Returns null unless the measurement is a depth to water. */
function convertDepth(
  { parameter, value, unit }: Measurement,
  lengthUnit: LengthUnit,
): number | null {
  if (parameter !== 'depth_to_water' || (unit !== 'ft' && unit !== 'm')) return null;
  return (value * METERS_PER_UNIT[unit]) / METERS_PER_UNIT[lengthUnit];
}

/**
 * Returns the casing elevation minus a depth to water, in `lengthUnit`. Returns null for any other
 * parameter, and for a location without a casing elevation.
 */
export function computeWaterElevation(
  measurement: Measurement,
  { casingElevation }: Pick<Location, 'casingElevation'>,
  lengthUnit: LengthUnit,
): number | null {
  const depth = convertDepth(measurement, lengthUnit);
  if (depth === null || casingElevation === null) return null;
  return Number((casingElevation - depth).toFixed(3));
}

/** Returns text such as `Water elevation 599.98 ft`. */
export function describeWaterElevation(
  measurement: Measurement,
  location: Pick<Location, 'casingElevation'>,
  lengthUnit: LengthUnit,
): string | null {
  const value = computeWaterElevation(measurement, location, lengthUnit);
  if (value === null) return null;
  const elevation = formatReadingValue({ ...measurement, value });
  return t('readings.waterElevation', { elevation, unit: lengthUnit });
}

/** Returns the last depth to water minus the first. `readings` are oldest first. */
export function computeDrawdown(
  readings: readonly Reading[],
  lengthUnit: LengthUnit,
): number | null {
  const depths = readings
    .filter((reading) => !reading.voidReason)
    .flatMap((reading) => convertDepth(reading, lengthUnit) ?? []);
  return depths.length < 2 ? null : depths.at(-1)! - depths[0]!;
}
