import { t } from '../../i18n';
import type { LengthUnit } from '../geometry';
import { formatDecimal, formatFieldValue } from '../numbers';
import type { Reading } from '../records';

export type Measurement = Pick<Reading, 'parameter' | 'value' | 'unit'>;

interface ParameterDefinition {
  /** Null selects the project's length unit. */
  unit: string | null;
  fractionDigits: number;
  plausibleRange: readonly [min: number, max: number];
}

/** `Reading.parameter` holds one of these keys, or the name of a custom parameter. */
export const PARAMETERS = {
  depth_to_water: { unit: null, fractionDigits: 2, plausibleRange: [0, 1000] },
  flow_rate: { unit: 'mL/min', fractionDigits: 0, plausibleRange: [10, 20_000] },
  ph: { unit: 'pH', fractionDigits: 2, plausibleRange: [2, 12.5] },
  conductance: { unit: 'µS/cm', fractionDigits: 0, plausibleRange: [5, 100_000] },
  temperature: { unit: '°C', fractionDigits: 1, plausibleRange: [-2, 40] },
  dissolved_oxygen: { unit: 'mg/L', fractionDigits: 2, plausibleRange: [0, 20] },
  orp: { unit: 'mV', fractionDigits: 0, plausibleRange: [-1000, 1000] },
  turbidity: { unit: 'NTU', fractionDigits: 1, plausibleRange: [0, 4000] },
  total_depth: { unit: null, fractionDigits: 2, plausibleRange: [0, 3000] },
  oxygen_saturation: { unit: '%', fractionDigits: 1, plausibleRange: [0, 200] },
  dissolved_solids: { unit: 'ppm', fractionDigits: 0, plausibleRange: [0, 70_000] },
  salinity: { unit: 'ppt', fractionDigits: 2, plausibleRange: [0, 70] },
  pid: { unit: 'ppm', fractionDigits: 1, plausibleRange: [0, 15_000] },
} as const satisfies Record<string, ParameterDefinition>;

export type ParameterKey = keyof typeof PARAMETERS;

export const PARAMETER_KEYS = Object.keys(PARAMETERS) as ParameterKey[];

export function isParameterKey(parameter: string): parameter is ParameterKey {
  return PARAMETER_KEYS.includes(parameter as ParameterKey);
}

export function getParameterUnit(parameter: ParameterKey, lengthUnit: LengthUnit): string {
  return PARAMETERS[parameter].unit ?? lengthUnit;
}

export function getParameterLabel(parameter: string): string {
  return isParameterKey(parameter) ? t(`readings.parameter.${parameter}`) : parameter;
}

/** Pads `value` to the parameter's usual digits. It never rounds a recorded digit away. */
export function formatReadingValue({ parameter, value }: Omit<Measurement, 'unit'>): string {
  const recordedDigitCount = formatFieldValue(value).split('.')[1]?.length ?? 0;
  const usualDigitCount = isParameterKey(parameter) ? PARAMETERS[parameter].fractionDigits : 0;
  return formatDecimal(value, Math.max(recordedDigitCount, usualDigitCount));
}

/** Returns the unit to show beside a parameter's label, where `pH` would be repeated. */
export function getDisplayUnit({ parameter, unit }: Omit<Measurement, 'value'>): string {
  return unit === getParameterLabel(parameter) ? '' : unit;
}

export function getParameterDisplayUnit(parameter: ParameterKey, lengthUnit: LengthUnit): string {
  return getDisplayUnit({ parameter, unit: getParameterUnit(parameter, lengthUnit) });
}

/** Returns text such as `612 µS/cm`, or `7.00` for pH. */
export function formatMeasurement(measurement: Measurement): string {
  return `${formatReadingValue(measurement)} ${getDisplayUnit(measurement)}`.trim();
}

/** Returns text such as `Conductance 612 µS/cm`. */
export function describeMeasurement(measurement: Measurement): string {
  return `${getParameterLabel(measurement.parameter)} ${formatMeasurement(measurement)}`;
}

/** Describes a single measurement, and counts several. */
export function summarizeMeasurements(measurements: readonly Measurement[]): string {
  return measurements.length === 1
    ? describeMeasurement(measurements[0]!)
    : t('readings.readingCount', { count: measurements.length });
}
