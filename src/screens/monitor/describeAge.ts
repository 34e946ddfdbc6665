import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';

import { t } from '../../i18n';

const MINUTE_MS = 60_000;

export function isRecent(time: string, now: Date): boolean {
  return now.getTime() - Date.parse(time) < MINUTE_MS;
}

/** Returns text such as `just now` or `5 minutes ago`. */
export function describeAge(time: string, now: Date): string {
  return isRecent(time, now)
    ? t('monitor.justNow')
    : formatDistanceStrict(time, now, { addSuffix: true });
}
