import { t } from '../../i18n';
import { getEventAuthor } from '../custody/events';
import { formatDecimal } from '../numbers';
import type { CustodyEvent, Schemas } from '../records';
import { joinDetails } from '../text';
import { formatDateTime } from '../times';

export function formatTemperature(temperatureC: number): string {
  return `${formatDecimal(temperatureC)} ${t('coolers.temperatureUnit')}`;
}

export function describeShipment({
  carrier,
  trackingNumber,
}: Pick<Schemas['ShippedDetails'], 'carrier' | 'trackingNumber'>): string {
  return `${carrier} ${trackingNumber}`.trim();
}

export function describeRejections(rejections: Schemas['RejectedSample'][]): string {
  return rejections
    .map(({ code, reason }) => `${code}: ${t(`lab.rejection.${reason}`)}`)
    .join(', ');
}

export function getEventTitle(event: CustodyEvent): string {
  return t(`custody.event.${event.type === 'rejected' ? event.details.reason : event.type}`);
}

function listEventFacts(event: CustodyEvent, timeZone: string): (string | false | null)[] {
  switch (event.type) {
    case 'collected':
      return [event.details.locationName ?? event.details.sampleSetName];
    case 'sealed': {
      const { samples, packTempC } = event.details;
      return [
        samples.length > 0 && t('terms.bottleCount', { count: samples.length }),
        packTempC !== null && formatTemperature(packTempC),
      ];
    }
    case 'shipped':
      return [describeShipment(event.details)];
    case 'lab_received':
      return [
        t(event.details.isSealIntact ? 'custody.fact.sealIntact' : 'custody.fact.sealNotIntact'),
        formatTemperature(event.details.temperatureC),
        !event.details.isIcePresent && t('custody.fact.noIce'),
        describeRejections(event.details.rejectedSamples),
      ];
    case 'rejected':
      return [event.details.sealCode];
    case 'corrected': {
      const oldTime = formatDateTime(event.details.oldValue, timeZone);
      const newTime = formatDateTime(event.details.newValue, timeZone);
      return [t('custody.fact.correction', { oldTime, newTime })];
    }
    default:
      return [];
  }
}

/** Returns who recorded `event` and what it attests, such as `Ana Reyes · 14 bottles · 3.5 °C`. */
export function describeEvent(event: CustodyEvent, timeZone: string): string {
  const { fromUserName, toUserName } = event.details;
  return event.type === 'relinquished_received'
    ? t('custody.fact.transfer', { fromUserName, toUserName })
    : joinDetails(getEventAuthor(event).displayName, ...listEventFacts(event, timeZone));
}
