import * as z from 'zod/mini';

import {
  MAX_ANALYSIS_COUNT,
  MAX_BOTTLE_COUNT,
  MAX_HOLD_TIME_HOURS,
  MAX_NAME_LENGTH,
  MAX_SHORT_CODE_LENGTH,
  MAX_TEXT_LENGTH,
  MAX_TURNAROUND_DAYS,
} from '../../constants/limits';
import { t } from '../../i18n';
import {
  createNumberSchema,
  createOptionalNumberSchema,
  createOptionalTextSchema,
  createTextSchema,
} from '../fieldSchemas';
import { formatFieldValue } from '../numbers';
import type { Location, Project } from '../records';
import { cleanText } from '../text';
import type { LineValues } from './eventPlan';

const longTextSchema = createOptionalTextSchema(MAX_TEXT_LENGTH);
const lengthSchema = createOptionalNumberSchema({ min: 0 });

function isOrdered<Value extends number | string>(start: Value | null, end: Value | null): boolean {
  return start === null || end === null || start <= end;
}

export const projectSchema = z.object({
  name: createTextSchema(),
  client: createOptionalTextSchema(),
  siteAddress: longTextSchema,
  poNumber: createOptionalTextSchema(),
  labId: z.nullable(z.string()),
  timeZone: z.string(),
  lengthUnit: z.custom<Project['lengthUnit']>(),
});

export const locationSchema = z
  .object({
    name: createTextSchema(),
    // Blank selects the code derived from the name.
    shortCode: z
      .string()
      .check(
        z.trim(),
        z.toUpperCase(),
        z.regex(
          new RegExp(`^[A-Z0-9]{0,${MAX_SHORT_CODE_LENGTH}}$`),
          t('projects.validation.shortCode'),
        ),
      ),
    type: z.custom<Location['type']>(),
    notes: longTextSchema,
    lat: createOptionalNumberSchema({ min: -90, max: 90 }),
    lon: createOptionalNumberSchema({ min: -180, max: 180 }),
    casingElevation: createOptionalNumberSchema(),
    casingDiameter: lengthSchema,
    wellDepth: lengthSchema,
    screenTop: lengthSchema,
    screenBottom: lengthSchema,
  })
  .check(
    z.refine(({ lat, lon }) => lat !== null || lon === null, {
      path: ['lat'],
      error: t('projects.validation.bothCoordinates'),
    }),
    z.refine(({ lat, lon }) => lon !== null || lat === null, {
      path: ['lon'],
      error: t('projects.validation.bothCoordinates'),
    }),
    z.refine(({ screenTop, screenBottom }) => isOrdered(screenTop, screenBottom), {
      path: ['screenBottom'],
      error: t('projects.validation.depthOrder'),
    }),
  );

export const eventSchema = z
  .object({
    name: createTextSchema(),
    date: z.string(),
    endDate: z.nullable(z.string()),
    assigneeIds: z.array(z.string()),
    instructions: longTextSchema,
    labInstructions: longTextSchema,
    turnaroundDays: createOptionalNumberSchema({
      min: 1,
      max: MAX_TURNAROUND_DAYS,
      isInteger: true,
    }),
  })
  .check(
    z.refine(({ date, endDate }) => isOrdered(date, endDate), {
      path: ['endDate'],
      error: t('projects.validation.dateOrder'),
    }),
  );

const bottleShape = {
  matrix: z.custom<LineValues['matrix']>(),
  bottleType: createTextSchema(),
  count: createNumberSchema({ min: 1, max: MAX_BOTTLE_COUNT, isInteger: true }),
  preservative: createOptionalTextSchema(),
  holdTimeHours: createOptionalNumberSchema({ min: 0, max: MAX_HOLD_TIME_HOURS }),
  requiresCooling: z.boolean(),
};

const depthShape = { depthTop: lengthSchema, depthBottom: lengthSchema };

const targetShape = {
  locationIds: z
    .array(z.nullable(z.string()))
    .check(z.minLength(1, t('projects.validation.chooseOne'))),
  ...depthShape,
};

const depthOrderCheck = z.refine<Pick<LineValues, 'depthTop' | 'depthBottom'>>(
  ({ depthTop, depthBottom }) => isOrdered(depthTop, depthBottom),
  { path: ['depthBottom'], error: t('projects.validation.depthOrder') },
);

/** One name on each line, because a name may contain a comma. */
const analysisNamesSchema = z
  .pipe(
    z.string(),
    z.transform((text) => [...new Set(text.split('\n').map(cleanText).filter(Boolean))]),
  )
  .check(
    z.minLength(1, t('validation.required')),
    z.maxLength(
      MAX_ANALYSIS_COUNT,
      t('projects.validation.analysisLimit', { limit: MAX_ANALYSIS_COUNT }),
    ),
    z.refine(
      (names) => names.every((name) => name.length <= MAX_NAME_LENGTH),
      t('validation.tooLong', { count: MAX_NAME_LENGTH }),
    ),
  );

export const depthSchema = z.object(depthShape).check(depthOrderCheck);

export const analysisSchema = z.object({ name: createTextSchema(), ...bottleShape });

export const lineSchema = z
  .object({
    analyses: analysisNamesSchema,
    instructions: longTextSchema,
    ...bottleShape,
    ...targetShape,
  })
  .check(depthOrderCheck);

export const analysisSelectionSchema = z
  .object({
    analysisIds: z
      .array(z.string())
      .check(
        z.minLength(1, t('projects.validation.chooseOne')),
        z.maxLength(
          MAX_ANALYSIS_COUNT,
          t('projects.validation.analysisLimit', { limit: MAX_ANALYSIS_COUNT }),
        ),
      ),
    sharesBottles: z.boolean(),
    ...targetShape,
  })
  .check(depthOrderCheck);

export type LocationInput = z.input<typeof locationSchema>;
export type EventInput = z.input<typeof eventSchema>;
type LineInput = z.input<typeof lineSchema>;
export type BottleInput = Pick<LineInput, keyof typeof bottleShape>;
export type TargetInput = Pick<LineInput, keyof typeof targetShape>;

export function formatBottleInput(values: LineValues): BottleInput {
  const { matrix, bottleType, count, preservative, holdTimeHours, requiresCooling } = values;
  return {
    matrix,
    bottleType,
    count: String(count),
    preservative,
    holdTimeHours: formatFieldValue(holdTimeHours),
    requiresCooling,
  };
}

export function formatLocationInput(location: Partial<Location>): LocationInput {
  return {
    name: location.name ?? '',
    shortCode: location.shortCode ?? '',
    type: location.type ?? 'well',
    notes: location.notes ?? '',
    lat: formatFieldValue(location.lat ?? null),
    lon: formatFieldValue(location.lon ?? null),
    casingElevation: formatFieldValue(location.casingElevation ?? null),
    casingDiameter: formatFieldValue(location.casingDiameter ?? null),
    wellDepth: formatFieldValue(location.wellDepth ?? null),
    screenTop: formatFieldValue(location.screenTop ?? null),
    screenBottom: formatFieldValue(location.screenBottom ?? null),
  };
}
