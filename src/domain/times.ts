import { TZDate } from '@date-fns/tz';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

type Instant = string | Date;

export function getDeviceTimeZone(): string {
  return Intl.DateTimeFormat().resolvedOptions().timeZone;
}

/** Formats `time` in `timeZone` with a date-fns `pattern`. */
export function formatInZone(time: Instant, timeZone: string, pattern: string): string {
  return format(new TZDate(new Date(time), timeZone), pattern);
}

export function getZoneAbbreviation(time: Instant, timeZone: string): string {
  const formatter = new Intl.DateTimeFormat('en-US', { timeZone, timeZoneName: 'short' });
  // On iOS, Hermes's `formatToParts` returns `GMT` as the zone name of `GMT+1`.
  return formatter.format(new Date(time)).split(/\s/).at(-1)!;
}

/** Returns text such as `09:45 EST`. */
export function formatTime(time: Instant, timeZone: string): string {
  return `${formatInZone(time, timeZone, 'HH:mm')} ${getZoneAbbreviation(time, timeZone)}`;
}

/** Returns text such as `Jan 8, 09:45 EST`. */
export function formatDateTime(time: Instant, timeZone: string): string {
  return `${formatInZone(time, timeZone, 'MMM d')}, ${formatTime(time, timeZone)}`;
}

/** Returns the `yyyy-MM-dd` date on which `time` falls in `timeZone`. */
export function getCalendarDate(time: Instant, timeZone: string): string {
  return formatInZone(time, timeZone, 'yyyy-MM-dd');
}

/** Formats a `yyyy-MM-dd` date without passing it through UTC. */
export function formatCalendarDate(date: string, pattern = 'MMM d, yyyy'): string {
  return format(parseISO(date), pattern);
}
