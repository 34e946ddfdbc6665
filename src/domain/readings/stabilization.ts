import { t } from '../../i18n';
import type { LengthUnit } from '../geometry';
import { formatDecimal } from '../numbers';
import type { Project, Schemas } from '../records';
import { getParameterDisplayUnit } from './parameters';
import { isPurgeParameter, type PurgeParameter, type PurgeRow } from './purgeRows';

export const STABILIZATION_ROW_COUNT = 3;
/** Absorbs binary rounding: 7.2 - 7.1 exceeds 0.1 in floating point. */
const ROUNDING_EPSILON = 1e-9;

export type PurgeCriterion = Schemas['PurgeCriterion'] & { parameter: PurgeParameter };

export const DEFAULT_PURGE_CRITERIA: PurgeCriterion[] = [
  { parameter: 'ph', tolerance: 0.1, isPercent: false, stableBelow: null },
  { parameter: 'conductance', tolerance: 3, isPercent: true, stableBelow: null },
  { parameter: 'temperature', tolerance: 3, isPercent: true, stableBelow: null },
  { parameter: 'orp', tolerance: 10, isPercent: false, stableBelow: null },
  { parameter: 'dissolved_oxygen', tolerance: 10, isPercent: true, stableBelow: 0.5 },
  { parameter: 'turbidity', tolerance: 10, isPercent: true, stableBelow: 5 },
];

export interface ParameterTrend {
  criterion: PurgeCriterion;
  /** Every logged value, oldest first. */
  values: number[];
  isStable: boolean;
}

export function getPurgeCriteria({
  purgeCriteria,
}: Pick<Project, 'purgeCriteria'>): PurgeCriterion[] {
  return (purgeCriteria ?? DEFAULT_PURGE_CRITERIA).filter(
    (criterion): criterion is PurgeCriterion => isPurgeParameter(criterion.parameter),
  );
}

function meetsCriterion(values: number[], criterion: PurgeCriterion): boolean {
  const { tolerance, isPercent, stableBelow } = criterion;
  if (values.length < STABILIZATION_ROW_COUNT) return false;
  if (stableBelow !== null && values.every((value) => value < stableBelow)) return true;
  const mean = values.reduce((sum, value) => sum + value) / values.length;
  const maxSpan = isPercent ? (Math.abs(mean) * tolerance) / 100 : tolerance;
  return Math.max(...values) - Math.min(...values) <= maxSpan + ROUNDING_EPSILON;
}

function listValues(rows: readonly PurgeRow[], parameter: PurgeParameter): number[] {
  return rows.flatMap((row) => row.readings[parameter]?.value ?? []);
}

/** A parameter is stable only when each of the last three rows has a value for it. */
export function assessStabilization(
  rows: readonly PurgeRow[],
  criteria: readonly PurgeCriterion[],
): ParameterTrend[] {
  const lastRows = rows.slice(-STABILIZATION_ROW_COUNT);
  return criteria.map((criterion) => ({
    criterion,
    values: listValues(rows, criterion.parameter),
    isStable: meetsCriterion(listValues(lastRows, criterion.parameter), criterion),
  }));
}

/** Returns text such as `within 10% or under 5 NTU`. */
export function describeCriterion(criterion: PurgeCriterion, lengthUnit: LengthUnit): string {
  const { parameter, tolerance, isPercent, stableBelow } = criterion;
  const unit = getParameterDisplayUnit(parameter, lengthUnit);
  const appendUnit = (value: number): string => `${formatDecimal(value)}\u00A0${unit}`.trim();
  const span = isPercent ? `${formatDecimal(tolerance)}%` : appendUnit(tolerance);
  return stableBelow === null
    ? t('readings.criteria.within', { span })
    : t('readings.criteria.withinOrUnder', { span, limit: appendUnit(stableBelow) });
}
