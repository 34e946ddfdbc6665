import { t } from '../../i18n';
import type { en } from '../../i18n/en';
import { html, type HtmlValue } from '../documents/html';
import { renderTable } from '../documents/report';
import { describeMaterial } from '../fieldwork/descriptions';
import { describeAccuracy, type RecordPosition } from '../position';
import { describeMeasurement, formatMeasurement, getParameterLabel } from '../readings/parameters';
import { isPurgeParameter } from '../readings/purgeRows';
import type { Project } from '../records';
import { joinDetails } from '../text';
import { formatDateTime } from '../times';
import { omitVoided, type ReportPage } from './pages';

type ColumnKey = keyof typeof en.exports.report.column;

/** Renders nothing without `rows`. */
export function renderTitledTable(
  title: string,
  columns: ColumnKey[],
  rows: HtmlValue[][],
): HtmlValue {
  const headings = columns.map((key) => t(`exports.report.column.${key}`));
  return rows.length > 0 && [html`<h2>${title}</h2>`, renderTable(headings, rows)];
}

function renderTimeCell(time: string, position: RecordPosition, project: Project): HtmlValue {
  return [
    html`<p class="nowrap">${formatDateTime(time, project.timeZone)}</p>`,
    position.isLowAccuracy && html`<p class="danger">${describeAccuracy(position)}</p>`,
  ];
}

export function renderSamples({ bottles }: ReportPage, project: Project): HtmlValue {
  const rows = omitVoided(bottles).map(({ set, ...bottle }) => [
    html`<span class="code nowrap">${bottle.code}</span>`,
    [set.name, html`<p class="muted">${describeMaterial(set, project.lengthUnit)}</p>`],
    bottle.analyses.join(', '),
    joinDetails(bottle.bottleType, bottle.preservative),
    renderTimeCell(bottle.collectedAt, bottle, project),
  ]);
  const columns: ColumnKey[] = ['code', 'sample', 'analyses', 'bottle', 'time'];
  return renderTitledTable(t('exports.report.samples'), columns, rows);
}

/** Lists the readings that the purge table does not show. */
export function renderReadings({ readings }: ReportPage, project: Project): HtmlValue {
  const rows = omitVoided(readings)
    .filter((reading) => reading.purgeRowId === null || !isPurgeParameter(reading.parameter))
    .map((reading) => [
      getParameterLabel(reading.parameter),
      formatMeasurement(reading),
      reading.meterId ?? t('exports.report.typed'),
      renderTimeCell(reading.takenAt, reading, project),
    ]);
  const columns: ColumnKey[] = ['parameter', 'value', 'source', 'time'];
  return renderTitledTable(t('exports.report.readings'), columns, rows);
}

export function renderVoidedRecords({ bottles, readings }: ReportPage): HtmlValue {
  const rows = [...bottles, ...readings]
    .filter((record) => record.voidReason)
    .map((record) => [
      html`<s>${'code' in record ? record.code : describeMeasurement(record)}</s>`,
      record.voidReason,
    ]);
  return renderTitledTable(t('exports.report.voided'), ['record', 'reason'], rows);
}
