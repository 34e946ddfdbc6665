import * as z from 'zod/mini';

import { AppError } from '../AppError';
import { createNumberSchema, createOptionalNumberSchema } from '../fieldSchemas';
import { formatFieldValue } from '../numbers';
import { PURGE_PARAMETERS } from './purgeRows';
import { DEFAULT_PURGE_CRITERIA, type PurgeCriterion } from './stabilization';

const EDITABLE_PARAMETERS = [
  ...DEFAULT_PURGE_CRITERIA.map((criterion) => criterion.parameter),
  'depth_to_water' as const,
];

const sharedFields = { parameter: z.enum(PURGE_PARAMETERS), isPercent: z.boolean() };

export const criteriaFormSchema = z.object({
  criteria: z.array(
    z.discriminatedUnion('isUsed', [
      z.object({
        ...sharedFields,
        isUsed: z.literal(true),
        tolerance: createNumberSchema({ min: 0 }),
        stableBelow: createOptionalNumberSchema({ min: 0 }),
      }),
      z.object({
        ...sharedFields,
        isUsed: z.literal(false),
        tolerance: z.string(),
        stableBelow: z.string(),
      }),
    ]),
  ),
});

export type CriteriaFormInput = z.input<typeof criteriaFormSchema>;
export type CriteriaFormOutput = z.output<typeof criteriaFormSchema>;

export function buildCriteriaForm(criteria: readonly PurgeCriterion[]): CriteriaFormInput {
  return {
    criteria: EDITABLE_PARAMETERS.map((parameter) => {
      const hasParameter = (criterion: PurgeCriterion): boolean =>
        criterion.parameter === parameter;
      const criterion = [...criteria, ...DEFAULT_PURGE_CRITERIA].find(hasParameter);
      return {
        parameter,
        isUsed: criteria.some(hasParameter),
        isPercent: criterion?.isPercent ?? false,
        tolerance: formatFieldValue(criterion?.tolerance ?? null),
        stableBelow: formatFieldValue(criterion?.stableBelow ?? null),
      };
    }),
  };
}

/** Throws when none is used, because every purge would then count as stable. */
export function listUsedCriteria({ criteria }: CriteriaFormOutput): PurgeCriterion[] {
  const usedCriteria = criteria.filter((criterion) => criterion.isUsed);
  if (usedCriteria.length === 0)
    throw new AppError('purge_criteria_empty', 'No criterion is used.');
  return usedCriteria.map(({ isUsed: _isUsed, ...criterion }) => criterion);
}
