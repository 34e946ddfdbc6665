import * as z from 'zod/mini';

import { createNumberSchema, createOptionalTextSchema, createTextSchema } from '../fieldSchemas';
import type { LengthUnit } from '../geometry';
import type { Location } from '../records';
import {
  getParameterUnit,
  type Measurement,
  PARAMETER_KEYS,
  type ParameterKey,
} from './parameters';

export const CUSTOM_PARAMETER = 'custom';

export const readingFormSchema = z.discriminatedUnion('parameter', [
  z.object({
    parameter: z.enum(PARAMETER_KEYS),
    customName: z.string(),
    customUnit: z.string(),
    value: createNumberSchema(),
  }),
  z.object({
    parameter: z.literal(CUSTOM_PARAMETER),
    customName: createTextSchema(),
    customUnit: createOptionalTextSchema(),
    value: createNumberSchema(),
  }),
]);

export type ReadingFormInput = z.input<typeof readingFormSchema>;

export function getInitialParameter({ type }: Pick<Location, 'type'>): ParameterKey {
  if (type === 'well') return 'depth_to_water';
  return type === 'soil_boring' || type === 'air' ? 'pid' : 'ph';
}

export function resolveParameter(
  { parameter, customName, customUnit }: Omit<ReadingFormInput, 'value'>,
  lengthUnit: LengthUnit,
): Omit<Measurement, 'value'> {
  return parameter === CUSTOM_PARAMETER
    ? { parameter: customName, unit: customUnit }
    : { parameter, unit: getParameterUnit(parameter, lengthUnit) };
}
