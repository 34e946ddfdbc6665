import { TZDate } from '@date-fns/tz';
import * as z from 'zod/mini';

import { MAX_TEXT_LENGTH, MIN_YEAR } from '../../constants/limits';
import { t } from '../../i18n';
import { createTextSchema } from '../fieldSchemas';
import { formatInZone } from '../times';

const CLOCK_TIME_PATTERN = /^(\d{1,2})[:.]?(\d{2})$/;

export interface TimeCorrection {
  time: Date;
  /** Not empty. */
  reason: string;
}

type TimeCorrectionInput = Record<'date' | 'clockTime' | 'reason', string>;

/** Reads `9:45` or `0945` on `date`. Returns null for a time that `timeZone` skips or lacks. */
function parseClockTime(date: string, text: string, timeZone: string): Date | null {
  const [, hours, minutes] = CLOCK_TIME_PATTERN.exec(text.trim()) ?? [];
  if (hours === undefined) return null;
  const [year = 0, month = 0, day = 0] = date.split('-').map(Number);
  const time = new TZDate(year, month - 1, day, Number(hours), Number(minutes), timeZone);
  const exists = formatInZone(time, timeZone, 'H:mm') === `${Number(hours)}:${minutes}`;
  return exists ? new Date(time.getTime()) : null;
}

export function createTimeCorrectionSchema(
  timeZone: string,
  getCurrentTime: () => Date,
): z.ZodMiniType<TimeCorrection, TimeCorrectionInput> {
  const fields = z.object({
    date: z.string(),
    clockTime: z.string(),
    reason: createTextSchema(MAX_TEXT_LENGTH),
  });
  const parser = z.transform(({ date, clockTime, reason }: TimeCorrectionInput, context) => {
    // In a zone east of UTC, MIN_YEAR starts before the server's range.
    if (parseInt(date, 10) <= MIN_YEAR) {
      const message = t('fieldwork.correction.earlyDate', { year: MIN_YEAR });
      context.issues.push({ code: 'custom', path: ['date'], message, input: date });
      return z.NEVER;
    }
    const time = parseClockTime(date, clockTime, timeZone);
    if (time !== null && time <= getCurrentTime()) return { time, reason };
    const message = t(
      time ? 'fieldwork.correction.futureTime' : 'fieldwork.correction.invalidTime',
    );
    context.issues.push({ code: 'custom', path: ['clockTime'], message, input: clockTime });
    return z.NEVER;
  });
  return z.pipe(fields, parser);
}
