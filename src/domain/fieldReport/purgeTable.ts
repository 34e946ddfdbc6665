import { t } from '../../i18n';
import { html, type HtmlValue } from '../documents/html';
import { renderTable } from '../documents/report';
import {
  formatMeasurement,
  formatReadingValue,
  getParameterDisplayUnit,
  getParameterUnit,
} from '../readings/parameters';
import { formatDecimal } from '../numbers';
import {
  describePurgeTotals,
  groupPurgeRows,
  PURGE_PARAMETERS,
  type PurgeRow,
} from '../readings/purgeRows';
import {
  assessStabilization,
  describeCriterion,
  getPurgeCriteria,
} from '../readings/stabilization';
import type { Project, Reading } from '../records';
import { joinDetails } from '../text';
import { formatDateTime } from '../times';

function renderValueCells(row: PurgeRow, { lengthUnit, timeZone }: Project): HtmlValue[] {
  const values = PURGE_PARAMETERS.map((parameter) => {
    const reading = row.readings[parameter];
    if (!reading) return '';
    const hasColumnUnit = reading.unit === getParameterUnit(parameter, lengthUnit);
    return hasColumnUnit ? formatReadingValue(reading) : formatMeasurement(reading);
  });
  const volume = row.purgedLiters !== null && formatDecimal(row.purgedLiters, 1);
  return [formatDateTime(row.takenAt, timeZone), volume, ...values];
}

function renderStabilityCells(rows: PurgeRow[], project: Project): HtmlValue[] {
  const trends = assessStabilization(rows, getPurgeCriteria(project));
  const verdicts = PURGE_PARAMETERS.map((parameter) => {
    const trend = trends.find(({ criterion }) => criterion.parameter === parameter);
    if (!trend) return '';
    const verdict = t(trend.isStable ? 'exports.report.stable' : 'exports.report.unstable');
    return html`<p class="${trend.isStable ? 'success' : 'warning'}">${verdict}</p>
      <small class="muted">${describeCriterion(trend.criterion, project.lengthUnit)}</small>`;
  });
  return [t('exports.report.lastRows'), '', ...verdicts];
}

export function renderPurgeTable(readings: readonly Reading[], project: Project): HtmlValue {
  const rows = groupPurgeRows(readings);
  const lastRow = rows.at(-1);
  if (!lastRow) return null;
  const parameterHeadings = PURGE_PARAMETERS.map(
    (key) =>
      html`${t(`readings.column.${key}`)}<br />${getParameterDisplayUnit(key, project.lengthUnit)}`,
  );
  return [
    html`<h2>${joinDetails(t('exports.report.purgeLog'), describePurgeTotals(lastRow))}</h2>`,
    renderTable(
      [t('exports.report.column.time'), t('exports.report.column.purged'), ...parameterHeadings],
      [...rows.map((row) => renderValueCells(row, project)), renderStabilityCells(rows, project)],
      'purge',
    ),
  ];
}
