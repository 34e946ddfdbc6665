import { TZDate } from '@date-fns/tz';
import { addDays } from 'date-fns/addDays';
import { set } from 'date-fns/set';

import { getCalendarDate } from '../../src/domain/times';
import { PROJECT_VALUES } from '../../test/support/plan';

const { timeZone } = PROJECT_VALUES;

/** Returns 08:10 at the site, `dayOffset` days from today. */
export function getShiftStart(dayOffset: number): Date {
  return set(addDays(TZDate.tz(timeZone), dayOffset), { hours: 8, minutes: 10 });
}

export function getSiteDate(dayOffset: number): string {
  return getCalendarDate(getShiftStart(dayOffset), timeZone);
}
