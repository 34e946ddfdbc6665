import { t } from '../../../i18n';
import { describeEvent, getEventTitle } from '../../coolers/eventDescriptions';
import type { CustodyRecord } from '../../coolers/overview';
import { getEventPosition } from '../../custody/events';
import type { CustodyEvent } from '../../records';
import { type Html, html, type HtmlValue } from '../html';
import { renderTable } from '../report';
import { isSourceHidden } from './blinding';
import { formatFormTime, renderPosition, renderSectionTitle } from './formatting';

function listFactCells(event: CustodyEvent, timeZone: string): HtmlValue[] {
  const relinquishment =
    event.type === 'relinquished_received' &&
    html`<p class="muted">
      ${t('custody.relinquished')} ${renderPosition(event.details.relinquishedPosition)}
    </p>`;
  return [
    html`<p>${describeEvent(event, timeZone)}</p>
      <i class="multiline">${event.note}</i>`,
    html`<p>${formatFormTime(event.deviceTime, timeZone)}</p>
      <p>${renderPosition(getEventPosition(event))}</p>
      ${relinquishment}`,
  ];
}

export function renderEventTable(record: CustodyRecord): Html {
  const { bottles, timeline, timeZone } = record;
  const codeById = new Map(bottles.map(({ sample, code }) => [sample?.id, code]));
  const hiddenEvents = bottles.flatMap((bottle) =>
    isSourceHidden(record, bottle) ? bottle.events : [],
  );
  const hiddenIds = new Set(hiddenEvents.map((event) => event.id));
  // In time order, a duplicate's events would be adjacent to those of its source.
  const events = [...hiddenEvents, ...timeline.filter((event) => !hiddenIds.has(event.id))];
  const rows = events.map((event, index) => {
    const sealCode = 'sealCode' in event.details && event.details.sealCode;
    return [
      index + 1,
      html`<b>${getEventTitle(event)}</b>
        <p class="code">${codeById.get(event.subjectId) ?? sealCode}</p>`,
      ...(hiddenIds.has(event.id) ? [null, t('custody.withheld')] : listFactCells(event, timeZone)),
      html`<p class="code hash">${event.hash}</p>`,
    ];
  });
  const headings = (['number', 'event', 'details', 'timeAndPosition', 'hash'] as const).map((key) =>
    t(`custody.form.${key}`),
  );
  return renderTable(
    headings,
    rows,
    'events',
    renderSectionTitle(t('custody.form.events'), record),
  );
}
