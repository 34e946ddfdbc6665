import { t } from '../../../i18n';
import { describeShipment } from '../../coolers/eventDescriptions';
import type { CoolerOverview, CustodyRecord } from '../../coolers/overview';
import { isOfferAccepted } from '../../custody/coolerState';
import { getEventAuthor } from '../../custody/events';
import type { CustodyEvent } from '../../records';
import { type Html, html, type HtmlValue } from '../html';
import { renderTable } from '../report';
import { formatFormTime, renderFlagged, renderSectionTitle } from './formatting';

const BLANK_CELLS = [null, null];

/** Returns the name cell and the time cell of one party. */
function listPartyCells(
  party: { name: string | null; time: string; hasScannedSeal: boolean },
  timeZone: string,
): HtmlValue[] {
  const proof = t(party.hasScannedSeal ? 'custody.form.signedWithSeal' : 'custody.form.signed');
  return [
    html`<b>${party.name}</b>
      <p class="muted">${proof}</p>`,
    formatFormTime(party.time, timeZone),
  ];
}

/** Returns null when a transfer event already shows the hand-over to the lab. */
function listDeliveryCells(overview: CoolerOverview): HtmlValue[] | null {
  const { hasCustodyGap, offers, events, timeZone } = overview;
  if (hasCustodyGap) return [renderFlagged(t('custody.form.noHandOver'), true), null];
  const labOffers = offers.filter((offer) => offer.toLabId !== null);
  const offer = labOffers.find(({ cancelledAt }) => cancelledAt === null);
  const lastEvent = events.find((event) => event.id === offer?.lastEventId);
  if (!offer || !lastEvent || labOffers.some((other) => isOfferAccepted(other, events)))
    return null;
  const name = getEventAuthor(lastEvent).displayName;
  return listPartyCells({ name, time: offer.offeredAt, hasScannedSeal: false }, timeZone);
}

function listTransferCells(event: CustodyEvent, record: CustodyRecord): HtmlValue[] | null {
  const { overview, timeZone } = record;
  const hasScannedSeal = event.type !== 'lab_received' || event.details.isSealScanned;
  const author = {
    name: getEventAuthor(event).displayName,
    time: event.deviceTime,
    hasScannedSeal,
  };
  switch (event.type) {
    case 'shipped':
      return [...listPartyCells(author, timeZone), describeShipment(event.details), null];
    case 'relinquished_received': {
      const { fromUserName: name, relinquishedAt: time } = event.details;
      const parties = [{ name, time, hasScannedSeal: false }, author];
      return parties.flatMap((party) => listPartyCells(party, timeZone));
    }
    case 'lab_received': {
      const deliveryCells = overview && listDeliveryCells(overview);
      return deliveryCells && [...deliveryCells, ...listPartyCells(author, timeZone)];
    }
    default:
      return null;
  }
}

/** Until the lab's receipt, a blank row takes the signatures of people without the app. */
export function renderTransferTable(record: CustodyRecord): Html {
  const rows = record.timeline
    .map((event) => listTransferCells(event, record))
    .filter((cells) => cells !== null);
  const headings = (['relinquishedBy', 'time', 'receivedBy', 'time'] as const).map((key) =>
    t(`custody.form.${key}`),
  );
  return renderTable(
    headings,
    record.overview?.receipt ? rows : [...rows, [...BLANK_CELLS, ...BLANK_CELLS]],
    'transfers',
    renderSectionTitle(t('custody.form.transfers'), record),
  );
}
