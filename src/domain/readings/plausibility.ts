import { t } from '../../i18n';
import { formatDecimal } from '../numbers';
import type { Location } from '../records';
import { describeMeasurement, isParameterKey, type Measurement, PARAMETERS } from './parameters';

function findWarning(measurement: Measurement, wellDepth: number | null): string | null {
  const { parameter, value, unit } = measurement;
  if (!isParameterKey(parameter)) return null;
  const description = describeMeasurement(measurement);
  if (parameter === 'depth_to_water' && wellDepth !== null && value > wellDepth) {
    const depth = formatDecimal(wellDepth);
    return t('readings.plausibility.belowWell', { measurement: description, depth, unit });
  }
  const [min, max] = PARAMETERS[parameter].plausibleRange;
  if (value >= min && value <= max) return null;
  return t('readings.plausibility.outsideRange', {
    measurement: description,
    min: formatDecimal(min),
    max: formatDecimal(max),
  });
}

/** Returns a sentence for each measurement that looks like a typing error. */
export function listPlausibilityWarnings(
  measurements: readonly Measurement[],
  { wellDepth }: Pick<Location, 'wellDepth'>,
): string[] {
  return measurements.flatMap((measurement) => findWarning(measurement, wellDepth) ?? []);
}
