import { t } from '../../../i18n';
import { groupBy, splitIntoChunks } from '../../collections';
import { describeBottleProblem } from '../../coolers/descriptions';
import {
  type CustodyRecord,
  groupBottles,
  listSamples,
  type SampleGroup,
} from '../../coolers/overview';
import type { Bottle } from '../../custody/contents';
import { formatDepths, getSetTime } from '../../fieldwork/sampleSets';
import type { Sample } from '../../records';
import { formatInZone, formatTime } from '../../times';
import { type Html, html, type HtmlValue } from '../html';
import { renderTable } from '../report';
import { isSourceHidden } from './blinding';
import { renderSectionTitle } from './formatting';

/** Further analyses continue in another table. */
const MAX_COLUMN_COUNT = 9;

interface AnalysisRequest {
  analysis: string;
  sample: Sample;
}

/** The requests that share an analysis, a container and a preservative. */
type AnalysisColumn = [AnalysisRequest, ...AnalysisRequest[]];

function listAnalysisColumns(bottles: Bottle[]): AnalysisColumn[] {
  const requests = listSamples(bottles)
    .filter((sample) => !sample.voidReason)
    .flatMap((sample) => sample.analyses.map((analysis) => ({ analysis, sample })));
  const columns = groupBy(requests, ({ analysis, sample }) =>
    JSON.stringify([analysis, sample.bottleType, sample.preservative]),
  );
  return [...columns.values()];
}

function renderColumnHeading([{ analysis, sample }]: AnalysisColumn): Html {
  const preservative = sample.preservative || t('custody.form.unpreserved');
  return html`<div class="analysis">
    <p>${analysis}</p>
    <p class="muted">${sample.bottleType}, ${preservative}</p>
  </div>`;
}

function renderBottleCode(bottle: Bottle): Html {
  const problem = describeBottleProblem(bottle);
  const text = problem ? `${bottle.code} (${problem})` : bottle.code;
  return html`<span class="bottle ${problem ? 'danger' : 'muted'}">${text}</span> `;
}

function listSampleCells(record: CustodyRecord, group: SampleGroup): HtmlValue[] {
  const { name, sampleSet, bottles } = group;
  const isHidden = bottles.some((bottle) => isSourceHidden(record, bottle));
  const time = getSetTime(listSamples(bottles));
  const qcType = sampleSet && !isHidden ? sampleSet.qcType : 'none';
  return [
    html`<p><b class="code">${name}</b> ${qcType !== 'none' && t(`terms.qcType.${qcType}`)}</p>
      ${bottles.map(renderBottleCode)}`,
    time &&
      html`<p class="nowrap">${formatInZone(time, record.timeZone, 'MMM d, yyyy')}</p>
        <p class="nowrap">${!isHidden && formatTime(time, record.timeZone)}</p>`,
    sampleSet &&
      html`<p class="nowrap">${t(`terms.matrix.${sampleSet.matrix}`)}</p>
        <p class="nowrap">${t(`custody.form.${sampleSet.isComposite ? 'composite' : 'grab'}`)}</p>
        <p>${!isHidden && formatDepths(sampleSet, record.project?.lengthUnit)}</p>`,
    bottles.length,
  ];
}

function renderSampleTable(record: CustodyRecord, columns: AnalysisColumn[], title: string): Html {
  const headings = (['sampleId', 'collected', 'matrix', 'bottles'] as const).map((key) =>
    t(`custody.form.${key}`),
  );
  const rows = groupBottles(record.bottles).map((group) => [
    ...listSampleCells(record, group),
    ...columns.map(
      (column) => column.filter(({ sample }) => sample.sampleSetId === group.id).length || null,
    ),
  ]);
  return renderTable(
    [...headings, ...columns.map(renderColumnHeading)],
    rows,
    'samples',
    renderSectionTitle(title, record),
  );
}

/** One row for each sample set. A cell counts the set's containers for that column's analysis. */
export function renderSampleTables(record: CustodyRecord): Html[] {
  if (record.bottles.length === 0) return [];
  const columns = listAnalysisColumns(record.bottles);
  const [firstChunk = [], ...otherChunks] = splitIntoChunks(columns, MAX_COLUMN_COUNT);
  return [
    renderSampleTable(record, firstChunk, t('custody.form.samples')),
    ...otherChunks.map((chunk) =>
      renderSampleTable(record, chunk, t('custody.form.furtherAnalyses')),
    ),
  ];
}
