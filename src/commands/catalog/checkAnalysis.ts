import { listCatalog } from '../../database/catalog';
import { AppError } from '../../domain/AppError';
import type { Analysis } from '../../domain/records';
import { isSameName } from '../../domain/text';
import type { SqlExecutor } from '../../services/sqlite/SqlDatabase';

/** Throws if another catalog entry has the same `name` and `matrix`. */
export async function checkAnalysis(
  executor: SqlExecutor,
  { id, name, matrix }: Analysis,
): Promise<void> {
  const others = (await listCatalog(executor)).filter(
    (other) => other.id !== id && other.matrix === matrix,
  );
  if (others.some((other) => isSameName(other.name, name))) {
    throw new AppError('analysis_name_in_use', `name ${name} is in use for ${matrix}.`, { name });
  }
}
