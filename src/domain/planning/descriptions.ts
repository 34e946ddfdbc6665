import { t } from '../../i18n';
import { formatDepths } from '../fieldwork/sampleSets';
import type { LengthUnit } from '../geometry';
import type { Analysis, Location, SamplingEvent } from '../records';
import { joinDetails } from '../text';
import { formatCalendarDate } from '../times';
import { countLineBottles } from './bottleOrder';
import type { EventPlan, LineValues } from './eventPlan';
import { buildCatalogLine } from './lineTemplates';
import { selectByIds } from './selection';

const MAX_LISTED_NAME_COUNT = 3;

export function formatEventDates({
  date,
  endDate,
}: Pick<SamplingEvent, 'date' | 'endDate'>): string {
  if (endDate === null || endDate === date) return formatCalendarDate(date);
  return `${formatCalendarDate(date, 'MMM d')} – ${formatCalendarDate(endDate)}`;
}

export function describeHoldTime(hours: number): string {
  return hours > 72 && hours % 24 === 0
    ? t('projects.line.holdDays', { days: hours / 24 })
    : t('projects.line.holdHours', { hours });
}

/** Returns text such as `3 × 40 mL VOA vial · HCl · 14 d hold`. */
export function describeLine(values: LineValues, lengthUnit?: LengthUnit): string {
  return joinDetails(
    formatDepths(values, lengthUnit),
    `${values.count} × ${values.bottleType}`,
    values.preservative,
    values.holdTimeHours !== null && describeHoldTime(values.holdTimeHours),
  );
}

export function describeAnalysis(analysis: Analysis): string {
  return joinDetails(
    t(`terms.matrix.${analysis.matrix}`),
    describeLine(buildCatalogLine([analysis])),
  );
}

/** Returns text such as `MW-1, MW-2, MW-3 and 9 more`. */
export function summarizeNames(records: readonly { name: string }[]): string {
  const names = records
    .slice(0, MAX_LISTED_NAME_COUNT)
    .map((record) => record.name)
    .join(', ');
  const otherCount = records.length - MAX_LISTED_NAME_COUNT;
  return otherCount > 0 ? t('projects.namesAndMore', { names, otherCount }) : names;
}

export function summarizeLocations(
  locations: Location[],
  selectedIds: readonly (string | null)[],
): string {
  const selected = selectByIds(locations, selectedIds);
  const coversAll = selected.length > 1 && selected.length === locations.length;
  return coversAll
    ? t('projects.plan.allLocations', { total: selected.length })
    : summarizeNames(selected);
}

export function describePlanSize({ lines, locationIds }: EventPlan): string {
  return joinDetails(
    t('terms.locationCount', { count: locationIds.length }),
    t('terms.bottleCount', { count: countLineBottles(lines) }),
  );
}
