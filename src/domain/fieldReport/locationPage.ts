import { t } from '../../i18n';
import { html, type HtmlValue } from '../documents/html';
import { renderFields } from '../documents/report';
import { describeLocation } from '../fieldwork/descriptions';
import { formatDecimal } from '../numbers';
import { formatEventDates } from '../planning/descriptions';
import { formatCoordinates, getCoordinates } from '../position';
import { formatMeasurement } from '../readings/parameters';
import { describeWaterElevation } from '../readings/waterLevel';
import type { Project, SamplingEvent } from '../records';
import { joinDetails } from '../text';
import { formatDateTime } from '../times';
import { type FieldReport, listTechnicianNames, omitVoided, type ReportPage } from './pages';
import { renderPurgeTable } from './purgeTable';
import { renderReadings, renderSamples, renderVoidedRecords } from './recordTables';

/** Data URIs by photo id. */
export type ImageSources = ReadonlyMap<string, string | null>;

export function getPageTitle({ location }: ReportPage): string {
  return location?.name ?? t('exports.report.sitePage');
}

export function describeOutcome({
  location,
  visit,
  bottles,
  readings,
  photos,
}: ReportPage): string {
  const count = omitVoided(bottles).length;
  if (!visit && count + readings.length + photos.length === 0) return t('exports.report.noRecords');
  const outcome =
    count > 0 || !location ? t('terms.bottleCount', { count }) : t('exports.report.notSampled');
  return joinDetails(outcome, visit?.outcomeReason);
}

function renderSummary(report: FieldReport, page: ReportPage): HtmlValue {
  const { location, visit } = page;
  if (location === null) return null;
  const unit = report.project.lengthUnit;
  const formatLength = (length: number | null): string =>
    length === null ? '' : `${formatDecimal(length)} ${unit}`;
  const coordinates = getCoordinates(location);
  const level = omitVoided(page.readings).find(({ parameter }) => parameter === 'depth_to_water');
  const fields = [
    ['type', describeLocation(location, unit)],
    ['position', coordinates && formatCoordinates(coordinates)],
    ['technicians', listTechnicianNames(report, [page]).join(', ')],
    ['outcome', describeOutcome(page)],
    ['wellDepth', formatLength(location.wellDepth)],
    ['casingElevation', formatLength(location.casingElevation)],
    [
      'waterLevel',
      level && joinDetails(formatMeasurement(level), describeWaterElevation(level, location, unit)),
    ],
    ['unstableReason', visit?.unstableReason, true],
    ['observations', visit?.observations, true],
  ] as const;
  return renderFields(
    fields.map(
      ([key, value, isWide]) =>
        Boolean(value) && { label: t(`exports.report.field.${key}`), value, isWide },
    ),
  );
}

function renderPhotos(page: ReportPage, sources: ImageSources, project: Project): HtmlValue {
  if (page.photos.length === 0) return null;
  const figures = page.photos.map((photo) => {
    const source = sources.get(photo.id);
    return html`<figure>
      ${source ? html`<img src="${source}" alt="" />` : html`<p class="warning">${t('exports.report.noImage')}</p>`}
      <figcaption>
        ${photo.caption}
        <p class="muted">${formatDateTime(photo.takenAt, project.timeZone)}</p>
      </figcaption>
    </figure>`;
  });
  // Photos may continue on a further page, so their heading repeats the location.
  const title = joinDetails(t('exports.report.photos'), page.location?.name);
  return html`<h2>${title}</h2>
    <div>${figures}</div>`;
}

export function renderLocationPage(
  report: FieldReport,
  event: SamplingEvent,
  page: ReportPage,
  imageSources: ImageSources,
): HtmlValue {
  const { project } = report;
  const parts = [
    renderSummary(report, page),
    renderPurgeTable(page.readings, project),
    renderReadings(page, project),
    renderSamples(page, project),
    renderVoidedRecords(page),
    renderPhotos(page, imageSources, project),
  ];
  return html`<section>
    <header>
      <div class="titles">
        <h1>${getPageTitle(page)}</h1>
        <p class="muted">${joinDetails(project.name, event.name, formatEventDates(event))}</p>
      </div>
    </header>
    ${parts}
  </section>`;
}
