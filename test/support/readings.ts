import { randomUUID } from 'node:crypto';

import { addReadings } from '../../src/commands/readings/addReadings';
import type { VisitKey } from '../../src/database/readings';
import { getParameterUnit, type ParameterKey } from '../../src/domain/readings/parameters';
import { PURGE_PARAMETERS, PURGE_ROW_INTERVAL_MS } from '../../src/domain/readings/purgeRows';
import { startFieldDay } from './collection';
import { buildPositionStamp, type Phone } from './phone';
import type { PlanOptions } from './plan';

/** In the order of PURGE_PARAMETERS. Oxygen and turbidity have not stabilized. */
export const UNSTABLE_PURGE_ROWS = [
  [12.42, 200, 7.42, 540, 12.9, 3.1, -20, 42],
  [12.5, 200, 7.28, 568, 12.4, 2.62, -41, 28],
  [12.55, 200, 7.15, 591, 11.9, 2.1, -58, 31],
  [12.58, 200, 7.06, 604, 11.6, 1.71, -72, 19],
  [12.59, 200, 7.01, 610, 11.5, 1.38, -80, 16],
  [12.6, 200, 7.02, 611, 11.4, 1.12, -83, 11.2],
  [12.6, 200, 7, 612, 11.4, 0.92, -84, 8.6],
];

export async function createWellVisit(options?: PlanOptions) {
  const { owner, tech, ...plan } = await startFieldDay(options);
  return { owner, tech, plan, visitKey: { eventId: plan.event.id, locationId: plan.location.id } };
}

export function addTypedReadings(
  phone: Phone,
  entry: VisitKey & Partial<Parameters<typeof addReadings>[1]>,
  numbers: Partial<Record<ParameterKey, number>>,
) {
  const values = Object.entries(numbers).map(([parameter, value]) => ({
    parameter,
    value,
    unit: getParameterUnit(parameter as ParameterKey, 'ft'),
    meterId: null,
  }));
  return addReadings(phone, { values, position: buildPositionStamp(phone), ...entry });
}

/** Logs `rows` five minutes apart. The last one is at the current time. */
export async function logPurgeRows(phone: Phone, visitKey: VisitKey, rows = UNSTABLE_PURGE_ROWS) {
  const endMs = phone.services.clock.getTime().getTime();
  for (const [index, row] of rows.entries()) {
    const takenAt = new Date(
      endMs - (rows.length - 1 - index) * PURGE_ROW_INTERVAL_MS,
    ).toISOString();
    const numbers = Object.fromEntries(
      row.map((value, column) => [PURGE_PARAMETERS[column], value]),
    );
    await addTypedReadings(phone, { ...visitKey, purgeRowId: randomUUID(), takenAt }, numbers);
  }
}
