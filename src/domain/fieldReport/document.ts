import { colors } from '../../constants/theme';
import { t } from '../../i18n';
import { html, type HtmlValue } from '../documents/html';
import { buildReport, renderFields } from '../documents/report';
import { formatEventDates } from '../planning/descriptions';
import { formatInZone } from '../times';
import {
  describeOutcome,
  getPageTitle,
  type ImageSources,
  renderLocationPage,
} from './locationPage';
import { type FieldReport, listTechnicianNames, omitVoided, type ReportSection } from './pages';
import { renderTitledTable } from './recordTables';

const FIELD_REPORT_CSS = `
section, article + article { break-before: page; }
section header { margin-bottom: 5pt; padding-bottom: 4pt; }
section h2 { margin: 8pt 0 3pt; }
section th, section td { padding: 1.5pt 4pt; }
.purge th, .purge td { width: 9.3%; text-align: right; }
.purge tr > :first-child { width: auto; text-align: left; }
.purge small { display: block; font-size: 6.5pt; line-height: 1.15; }
figure { display: inline-block; width: 24%; margin: 0 1% 6pt 0; vertical-align: top; break-inside: avoid; }
figure > :first-child { display: block; width: 100%; height: 90pt; margin-bottom: 3pt; object-fit: contain; background: ${colors.field}; }
figure > p { padding: 34pt 8pt 0; text-align: center; }
`;

function renderEventSummary(report: FieldReport, { event, pages }: ReportSection): HtmlValue {
  const fields = [
    ['client', report.project.client],
    ['date', formatEventDates(event)],
    ['status', t(`terms.eventStatus.${event.status}`)],
    ['technicians', listTechnicianNames(report, pages).join(', ')],
    ['site', report.project.siteAddress],
  ] as const;
  const rows = pages.map((page) => [
    getPageTitle(page),
    describeOutcome(page),
    omitVoided(page.readings).length,
    page.photos.length,
  ]);
  return [
    html`<h2>${event.name}</h2>`,
    renderFields(
      fields.map(
        ([key, value]) => value !== '' && { label: t(`exports.report.field.${key}`), value },
      ),
    ),
    renderTitledTable(
      t('exports.report.summary'),
      ['location', 'outcome', 'readings', 'photos'],
      rows,
    ),
  ];
}

/** Each event has a summary page, then one page for each location. */
export function buildFieldReportHtml(
  report: FieldReport,
  imageSources: ImageSources,
  creationTime: Date,
): string {
  const { project, sections } = report;
  const date = formatInZone(creationTime, project.timeZone, 'MMM d, yyyy');
  return buildReport({
    title: t('exports.kind.report.title'),
    subtitle: project.name,
    aside: html`<p class="muted">${t('exports.report.created', { date })}</p>`,
    css: FIELD_REPORT_CSS,
    body: sections.map(
      (section) =>
        html`<article>
          ${renderEventSummary(report, section)}
          ${section.pages.map((page) => renderLocationPage(report, section.event, page, imageSources))}
        </article>`,
    ),
  });
}
