import { t } from '../../i18n';
import { groupBy } from '../collections';
import { formatDecimal } from '../numbers';
import type { Reading } from '../records';
import { joinDetails } from '../text';
import type { ParameterKey } from './parameters';

/** The columns of a purge log, in typing order. */
export const PURGE_PARAMETERS = [
  'depth_to_water',
  'flow_rate',
  'ph',
  'conductance',
  'temperature',
  'dissolved_oxygen',
  'orp',
  'turbidity',
] as const satisfies ParameterKey[];

export type PurgeParameter = (typeof PURGE_PARAMETERS)[number];

export const PURGE_ROW_INTERVAL_MS = 5 * 60_000;

export interface PurgeRow {
  id: string;
  /** The time of the row's earliest reading. */
  takenAt: string;
  readings: Partial<Record<PurgeParameter, Reading>>;
  /** Since the first row. */
  elapsedMinutes: number;
  /** Since the first row. Null until a flow rate is logged. */
  purgedLiters: number | null;
}

type TimedReadings = Pick<PurgeRow, 'id' | 'takenAt' | 'readings'>;

export function isPurgeParameter(parameter: string): parameter is PurgeParameter {
  return PURGE_PARAMETERS.includes(parameter as PurgeParameter);
}

/** A flow rate holds until the next one. The first also covers the rows before it. */
function addRunningTotals(rows: TimedReadings[]): PurgeRow[] {
  let flowRate = rows.find((row) => row.readings.flow_rate)?.readings.flow_rate?.value;
  let previousMinutes = 0;
  let purgedMl = 0;
  return rows.map((row) => {
    const elapsedMinutes = (Date.parse(row.takenAt) - Date.parse(rows[0]!.takenAt)) / 60_000;
    purgedMl += (flowRate ?? 0) * (elapsedMinutes - previousMinutes);
    previousMinutes = elapsedMinutes;
    flowRate = row.readings.flow_rate?.value ?? flowRate;
    const purgedLiters = flowRate === undefined ? null : Math.round(purgedMl) / 1000;
    return { ...row, elapsedMinutes, purgedLiters };
  });
}

/** Groups the readings of one event and location, oldest first. Voided readings are left out. */
export function groupPurgeRows(readings: readonly Reading[]): PurgeRow[] {
  const purgeReadings = readings
    .filter((reading) => reading.purgeRowId !== null)
    .sort((left, right) => Date.parse(left.takenAt) - Date.parse(right.takenAt));
  const rows = [...groupBy(purgeReadings, (reading) => reading.purgeRowId!)].flatMap(
    ([id, rowReadings]) => {
      const entries = rowReadings
        .filter((reading) => !reading.voidReason)
        .map((reading) => [reading.parameter, reading] as const);
      const row = { id, takenAt: rowReadings[0].takenAt, readings: Object.fromEntries(entries) };
      return entries.length > 0 ? [row] : [];
    },
  );
  return addRunningTotals(rows);
}

/** Returns text such as `30 min · 6.0 L purged`. */
export function describePurgeTotals({ elapsedMinutes, purgedLiters }: PurgeRow): string {
  return joinDetails(
    t('readings.purge.minutes', { minutes: Math.round(elapsedMinutes) }),
    purgedLiters !== null && t('readings.purge.purged', { liters: formatDecimal(purgedLiters, 1) }),
  );
}
