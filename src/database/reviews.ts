import { indexById } from '../domain/collections';
import type { Project, ReviewItem } from '../domain/records';
import type { SqlExecutor } from '../services/sqlite/SqlDatabase';
import { listRecords, listRecordsByKey } from './records';

export type NamedReviewItem = ReviewItem & {
  project: Project | null;
  userName: string | null;
  resolverName: string | null;
};

export interface ReviewFilter {
  /** Null selects the whole organization. */
  projectId: string | null;
  state: 'open' | 'resolved';
  limit: number;
}

const PROJECT_CONDITION = "(?1 IS NULL OR data ->> 'projectId' = ?1)";
const STATE_CLAUSES = {
  open: 'resolvedAt IS NULL ORDER BY createdAt DESC',
  resolved: 'resolvedAt IS NOT NULL ORDER BY resolvedAt DESC',
};

async function attachNames(executor: SqlExecutor, items: ReviewItem[]): Promise<NamedReviewItem[]> {
  const userIds = items.flatMap((item) => [item.userId, item.resolvedBy]);
  const projectIds = items.map((item) => item.projectId);
  const users = indexById(await listRecordsByKey(executor, 'users', 'id', userIds));
  const projects = indexById(await listRecordsByKey(executor, 'projects', 'id', projectIds));
  return items.map((item) => ({
    ...item,
    project: projects.get(item.projectId) ?? null,
    userName: users.get(item.userId)?.displayName ?? null,
    resolverName: users.get(item.resolvedBy)?.displayName ?? null,
  }));
}

export async function countOpenReviewItems(
  executor: SqlExecutor,
  projectId: string | null,
): Promise<number> {
  const [row] = await executor.queryRows<{ itemCount: number }>(
    `SELECT count(*) AS itemCount FROM reviewItems WHERE resolvedAt IS NULL AND ${PROJECT_CONDITION}`,
    [projectId],
  );
  return row!.itemCount;
}

export async function listReviewItems(
  executor: SqlExecutor,
  { projectId, state, limit }: ReviewFilter,
): Promise<NamedReviewItem[]> {
  const clauses = `WHERE ${PROJECT_CONDITION} AND ${STATE_CLAUSES[state]} LIMIT ?2`;
  return attachNames(
    executor,
    await listRecords(executor, 'reviewItems', clauses, [projectId, limit]),
  );
}

export async function findReviewItem(
  executor: SqlExecutor,
  id: string,
): Promise<NamedReviewItem | null> {
  const items = await listRecordsByKey(executor, 'reviewItems', 'id', [id]);
  return (await attachNames(executor, items))[0] ?? null;
}
