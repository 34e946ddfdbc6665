import * as z from 'zod/mini';

import { AppError } from '../AppError';
import { createOptionalNumberSchema } from '../fieldSchemas';
import type { LengthUnit } from '../geometry';
import type { Reading } from '../records';
import { getParameterUnit, type Measurement } from './parameters';
import { PURGE_PARAMETERS } from './purgeRows';

/** `meterId` is null for a typed value. */
export type ReadingValue = Measurement & Pick<Reading, 'meterId'>;

export const purgeRowFormSchema = z.record(z.string(), createOptionalNumberSchema());

/** A value counts as the meter's only while it equals the captured one. */
export function findCapturedValue(
  capturedValues: readonly ReadingValue[],
  parameter: string,
  value: number | null,
): ReadingValue | undefined {
  return capturedValues.find(
    (candidate) => candidate.parameter === parameter && candidate.value === value,
  );
}

/** Omits blank fields, and throws when all are blank. */
export function listPurgeRowValues(
  numbers: z.output<typeof purgeRowFormSchema>,
  capturedValues: readonly ReadingValue[],
  lengthUnit: LengthUnit,
): ReadingValue[] {
  const values = PURGE_PARAMETERS.flatMap((parameter) => {
    const value = numbers[parameter] ?? null;
    if (value === null) return [];
    const meterId = findCapturedValue(capturedValues, parameter, value)?.meterId ?? null;
    return { parameter, value, unit: getParameterUnit(parameter, lengthUnit), meterId };
  });
  if (values.length === 0) throw new AppError('purge_row_empty', 'Every field is blank.');
  return values;
}
