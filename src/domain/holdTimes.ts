import { t } from '../i18n';
import type { Sample } from './records';

const MINUTE_MS = 60_000;
const HOUR_MS = 60 * MINUTE_MS;
const DAY_MS = 24 * HOUR_MS;

type HoldTimeFields = Pick<Sample, 'collectedAt' | 'holdTimeHours' | 'analyses' | 'voidReason'>;

export interface HoldDeadline {
  endsAt: string;
  /** The analyses of the bottle, of which the one with the shortest hold time sets `endsAt`. */
  analyses: string[];
}

export type HoldUrgency = 'expired' | 'critical' | 'near' | 'normal';

/** The hold time runs from collection, to the minute. A voided bottle has no deadline. */
export function getHoldDeadline(bottle: HoldTimeFields): HoldDeadline | null {
  if (bottle.holdTimeHours === null || bottle.voidReason) return null;
  const endMs = Date.parse(bottle.collectedAt) + bottle.holdTimeHours * HOUR_MS;
  return { endsAt: new Date(endMs).toISOString(), analyses: bottle.analyses };
}

/** Orders the earliest deadline first and null last. */
export function compareDeadlines(first: HoldDeadline | null, second: HoldDeadline | null): number {
  if (first === null || second === null) return Number(first === null) - Number(second === null);
  return Date.parse(first.endsAt) - Date.parse(second.endsAt);
}

export function findEarliestDeadline(bottles: readonly HoldTimeFields[]): HoldDeadline | null {
  return bottles.map(getHoldDeadline).sort(compareDeadlines)[0] ?? null;
}

export function getHoldUrgency({ endsAt }: HoldDeadline, currentTime: Date): HoldUrgency {
  const remainingMs = Date.parse(endsAt) - currentTime.getTime();
  if (remainingMs <= 0) return 'expired';
  if (remainingMs <= DAY_MS) return 'critical';
  return remainingMs <= 2 * DAY_MS ? 'near' : 'normal';
}

/** Returns text such as `44 h left`. It rounds down, so it never overstates the remaining time. */
export function describeRemainingTime({ endsAt }: HoldDeadline, currentTime: Date): string {
  const remainingMs = Date.parse(endsAt) - currentTime.getTime();
  if (remainingMs <= 0) return t('coolers.hold.expired');
  if (remainingMs < HOUR_MS) {
    return t('coolers.hold.minutes', { count: Math.floor(remainingMs / MINUTE_MS) });
  }
  return remainingMs < 3 * DAY_MS
    ? t('coolers.hold.hours', { count: Math.floor(remainingMs / HOUR_MS) })
    : t('coolers.hold.days', { count: Math.floor(remainingMs / DAY_MS) });
}

/** Returns text such as `Nitrate: 9 h left`. */
export function describeDeadline(deadline: HoldDeadline, currentTime: Date): string {
  const [analysis, ...otherAnalyses] = deadline.analyses;
  const remainingTime = describeRemainingTime(deadline, currentTime);
  if (analysis === undefined) return remainingTime;
  const suffix = otherAnalyses.length > 0 ? ` +${otherAnalyses.length}` : '';
  return `${analysis}${suffix}: ${remainingTime}`;
}
