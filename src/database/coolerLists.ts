import { indexById } from '../domain/collections';
import {
  type CoolerOverview,
  listLabInstructions,
  listSamples,
  listSamplingEventIds,
} from '../domain/coolers/overview';
import { compareDeadlines, findEarliestDeadline } from '../domain/holdTimes';
import type { User } from '../domain/records';
import { compareNames } from '../domain/text';
import { getDeviceTimeZone } from '../domain/times';
import type { SqlExecutor, SqlValue } from '../services/sqlite/SqlDatabase';
import { listCoolerContents } from './custodyCoolers';
import { listRecords, listRecordsByKey } from './records';

/** A lab also holds the coolers that were opened, or sealed again for another lab. */
const LAB_CONDITION = `(?1 IS NULL OR (data ->> 'labId' = ?1 AND status != 'open'))`;

async function listOverviews(
  executor: SqlExecutor,
  clauses: string,
  parameters: SqlValue[],
): Promise<CoolerOverview[]> {
  const coolers = await listRecords(executor, 'coolers', clauses, parameters);
  const states = await listCoolerContents(executor, coolers);
  const projectIds = coolers.map((cooler) => cooler.projectId);
  const eventIds = states.flatMap(listSamplingEventIds);
  const projectById = indexById(await listRecordsByKey(executor, 'projects', 'id', projectIds));
  const eventById = indexById(await listRecordsByKey(executor, 'samplingEvents', 'id', eventIds));
  const userById = indexById(await listRecords(executor, 'users'));
  const labById = indexById(await listRecords(executor, 'labs'));
  return states.map((state) => {
    const { cooler, pendingOffer, seal, bottles } = state;
    const project = projectById.get(cooler.projectId) ?? null;
    const labName = labById.get(cooler.labId)?.name ?? seal?.details.labName ?? '';
    return {
      ...state,
      id: cooler.id,
      project,
      timeZone: project?.timeZone ?? getDeviceTimeZone(),
      labName,
      custodian: userById.get(cooler.custodianId) ?? null,
      recipientName: userById.get(pendingOffer?.toUserId ?? null)?.displayName ?? labName,
      instructions: listLabInstructions(state, eventById),
      deadline: findEarliestDeadline(listSamples(bottles)),
    };
  });
}

export async function findCoolerOverview(
  executor: SqlExecutor,
  coolerId: string | null,
): Promise<CoolerOverview | null> {
  return (await listOverviews(executor, 'WHERE id = ?', [coolerId]))[0] ?? null;
}

/** Returns the coolers that no lab has received, earliest deadline first. */
export async function listActiveCoolers(
  executor: SqlExecutor,
  labId: string | null,
): Promise<CoolerOverview[]> {
  const clauses = `WHERE status IN ('open', 'sealed', 'in_transit') AND ${LAB_CONDITION}
    ORDER BY data ->> 'createdAt'`;
  const overviews = await listOverviews(executor, clauses, [labId]);
  return overviews.sort((left, right) => compareDeadlines(left.deadline, right.deadline));
}

export function listReceivedCoolers(
  executor: SqlExecutor,
  labId: string | null,
  limit: number,
): Promise<CoolerOverview[]> {
  const clauses = `WHERE status = 'received' AND ${LAB_CONDITION} ORDER BY receivedAt DESC LIMIT ?2`;
  return listOverviews(executor, clauses, [labId, limit]);
}

/** Returns the active users, couriers first. */
export async function listRecipients(executor: SqlExecutor): Promise<User[]> {
  const users = await listRecords(executor, 'users', `WHERE data ->> 'active'`);
  return users
    .filter((user) => user.displayName !== '')
    .sort(
      (left, right) =>
        Number(right.role === 'courier') - Number(left.role === 'courier') ||
        compareNames(left.displayName, right.displayName),
    );
}
