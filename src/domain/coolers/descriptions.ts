import { t } from '../../i18n';
import type { Bottle } from '../custody/contents';
import type { CustodyException } from '../custody/exceptions';
import type { Verification } from '../custody/verification';
import type { Sample } from '../records';
import { joinDetails } from '../text';
import { formatDateTime } from '../times';
import { describeShipment, getEventTitle } from './eventDescriptions';
import { type CoolerOverview, groupBottles } from './overview';

const MAX_RUSH_DAYS = 4;

export function describeTurnaround(dayCount: number | null): string {
  if (dayCount === null) return t('lab.turnaround.standard');
  const key = dayCount <= MAX_RUSH_DAYS ? 'rush' : 'days';
  return t(`lab.turnaround.${key}`, { count: dayCount });
}

/** Returns text such as `14 bottles in 3 samples`. */
export function describeContents(bottles: readonly Bottle[]): string {
  const bottleText = t('terms.bottleCount', { count: bottles.length });
  if (bottles.some((bottle) => bottle.sampleSet === null)) return bottleText;
  const samples = t('coolers.sampleCount', { count: groupBottles(bottles).length });
  return t('coolers.contents', { bottles: bottleText, samples });
}

export function describeContainer({ analyses, bottleType, preservative }: Sample): string {
  return joinDetails(analyses.join(', '), bottleType, preservative);
}

export function describeBottleProblem({ sample, rejectionReason }: Bottle): string | null {
  if (sample?.voidReason) return t('custody.event.voided');
  return rejectionReason && t(`lab.rejection.${rejectionReason}`);
}

/** Returns text such as `with Sam Ito, courier`. */
export function describeCoolerStatus(overview: CoolerOverview): string {
  const { cooler, custodian, latestEvent, pendingOffer, recipientName, timeZone } = overview;
  if (cooler.receivedAt) {
    return t('coolers.summary.received', { time: formatDateTime(cooler.receivedAt, timeZone) });
  }
  if (pendingOffer) {
    return latestEvent?.type === 'shipped'
      ? describeShipment(latestEvent.details)
      : t('coolers.summary.offered', { name: recipientName });
  }
  if (custodian === null) return '';
  const name = custodian.displayName;
  if (cooler.status === 'open') return t('coolers.summary.open', { name });
  return t(`coolers.summary.${custodian.role === 'courier' ? 'withCourier' : 'sealed'}`, { name });
}

/** Describes what was checked, or names the event that failed. */
export function describeVerification(verification: Verification, timeZone: string): string {
  const { cause, event, code, source, eventCount } = verification;
  if (cause === null) return t(`custody.verification.source.${source}`, { count: eventCount });
  const eventText =
    event && `${getEventTitle(event)}, ${formatDateTime(event.deviceTime, timeZone)}`;
  const subject = [code, eventText].filter(Boolean).join(', ');
  return [t(`custody.verification.cause.${cause}`), subject].filter(Boolean).join(': ');
}

export function describeException({ kind, events, codes }: CustodyException): string {
  return t(`custody.exception.${kind}`, { count: events.length, codes: codes.join(', ') });
}
