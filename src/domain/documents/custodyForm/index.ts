import { colors } from '../../../constants/theme';
import { t } from '../../../i18n';
import {
  describeException,
  describeTurnaround,
  describeVerification,
} from '../../coolers/descriptions';
import { describeRejections, formatTemperature } from '../../coolers/eventDescriptions';
import { type CustodyRecord, listSamples } from '../../coolers/overview';
import { filterEvents, getEventAuthor } from '../../custody/events';
import { formatSealQr } from '../../custody/qrCodes';
import { createQrSvg } from '../../labels/barcodes';
import { isTooWarm } from '../../packingCheck';
import { compareNames, joinDetails } from '../../text';
import { Html, html } from '../html';
import { buildReport, renderFields } from '../report';
import { renderEventTable } from './eventTable';
import { formatAnswer, formatFormTime, renderFlagged, renderSectionTitle } from './formatting';
import { renderSampleTables } from './sampleTables';
import { renderTransferTable } from './transferTable';

const FORM_CSS = `
section { break-inside: avoid; }
.seal { width: 84pt; height: 84pt; }
.title th { padding: 12pt 0 4pt; border: 0; background: none; font-size: 10.5pt; color: ${colors.brand}; }
.title span { margin-left: 6pt; font-size: 7.5pt; font-weight: normal; }
.samples td:first-child { width: 100%; }
.samples td:nth-child(n + 4) { text-align: center; vertical-align: middle; font-weight: bold; }
.analysis { height: 92pt; margin: auto; writing-mode: vertical-rl; transform: rotate(180deg); overflow-wrap: anywhere; }
.analysis .muted { font-size: 6.5pt; font-weight: normal; }
.bottle { display: inline-block; margin-right: 3pt; font-size: 7pt; }
.transfers td { width: 25%; height: 30pt; }
.events { break-before: page; }
.events td { padding: 2pt 4pt; font-size: 7pt; }
.events td:nth-child(-n + 2) { white-space: nowrap; }
.events td:nth-child(4) { width: 122pt; }
.events td:nth-child(5) { width: 1pt; }
.hash { width: 32.5ch; word-break: break-all; }
.result { font-size: 11pt; }
`;

const RESULT_CLASSES = { valid: 'success', incomplete: 'warning', invalid: 'danger' };

function renderProjectFields({ project, overview, timeline, timeZone }: CustodyRecord): Html {
  const instructions = overview?.instructions ?? [];
  const turnarounds = instructions.map(({ turnaroundDays }) => describeTurnaround(turnaroundDays));
  const samplers = filterEvents(timeline, 'collected').map(
    (event) => getEventAuthor(event).displayName,
  );
  const joinDistinct = (texts: string[]): string =>
    [...new Set(texts)].filter(Boolean).sort(compareNames).join('; ');
  const cooler = overview?.cooler;
  return renderFields([
    { label: t('coolers.project'), value: joinDetails(project?.name, project?.shortCode) },
    { label: t('custody.form.client'), value: project?.client },
    { label: t('custody.form.poNumber'), value: project?.poNumber },
    { label: t('coolers.lab'), value: overview?.labName },
    { label: t('custody.form.site'), value: project?.siteAddress },
    { label: t('custody.form.samplers'), value: joinDistinct(samplers) },
    { label: t('custody.form.turnaround'), value: joinDistinct(turnarounds) },
    { label: t('custody.form.timeZone'), value: timeZone },
    { label: t('coolers.cooler'), value: cooler?.name },
    { label: t('custody.form.seal'), value: cooler?.sealCode },
    { label: t('custody.form.bottlesInCooler'), value: cooler?.bottleCount },
    {
      label: t('custody.form.packTemperature'),
      value: cooler && cooler.packTempC !== null && formatTemperature(cooler.packTempC),
    },
    ...instructions.map(({ labInstructions, hasChangedSinceSeal }) => ({
      label: t(hasChangedSinceSeal ? 'lab.instructionsChanged' : 'lab.instructions'),
      value: labInstructions || t('lab.noInstructions'),
      isWide: true,
    })),
  ]);
}

/** The boxes stay blank until the lab's receipt. */
function renderReceiptFields({ overview, bottles, timeZone }: CustodyRecord): Html {
  const receipt = overview?.receipt;
  const details = receipt?.details;
  const rejections = describeRejections(details?.rejectedSamples ?? []);
  const isWarm = isTooWarm(details?.temperatureC ?? null, listSamples(bottles));
  return renderFields([
    {
      label: t('custody.form.receivedBy'),
      value:
        receipt &&
        `${getEventAuthor(receipt).displayName}\n${formatFormTime(receipt.deviceTime, timeZone)}`,
    },
    {
      label: t('lab.sealIntact'),
      value: details && renderFlagged(formatAnswer(details.isSealIntact), !details.isSealIntact),
    },
    {
      label: t('lab.temperature'),
      value: details && renderFlagged(formatTemperature(details.temperatureC), isWarm),
    },
    { label: t('lab.icePresent'), value: details && formatAnswer(details.isIcePresent) },
    {
      label: t('lab.bottleCondition'),
      value: details && renderFlagged(rejections || t('lab.allBottlesOk'), rejections !== ''),
      isWide: true,
    },
    { label: t('lab.notes'), value: receipt?.note, isWide: true },
  ]);
}

function renderVerification({ verification, exceptions, timeZone }: CustodyRecord): Html {
  const { result } = verification;
  return html`<p class="result ${RESULT_CLASSES[result]}">${t(`custody.form.result.${result}`)}</p>
    <p>${describeVerification(verification, timeZone)}</p>
    ${exceptions.map((exception) => html`<p class="danger">${describeException(exception)}</p>`)}`;
}

/** Returns the HTML of the chain-of-custody form. */
export function buildCustodyForm(record: CustodyRecord, currentTime: Date): string {
  const seal = record.overview?.seal;
  const time = formatFormTime(currentTime.toISOString(), record.timeZone);
  return buildReport({
    title: t('custody.title'),
    subtitle: joinDetails(record.code, t('custody.form.createdAt', { time })),
    aside: seal
      ? html`<div class="seal">${new Html(createQrSvg(formatSealQr(seal)))}</div>`
      : undefined,
    css: FORM_CSS,
    body: html`${renderProjectFields(record)} ${renderSampleTables(record)}
      <section>${renderTransferTable(record)}</section>
      <section>
        <h2 class="title">${renderSectionTitle(t('custody.form.receipt'), record)}</h2>
        ${renderReceiptFields(record)}
      </section>
      <section>
        <h2 class="title">${renderSectionTitle(t('custody.form.verification'), record)}</h2>
        ${renderVerification(record)}
      </section>
      ${renderEventTable(record)}`,
  });
}
