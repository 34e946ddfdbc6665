import { listProjectLocations } from '../../database/locations';
import { AppError } from '../../domain/AppError';
import type { Location } from '../../domain/records';
import { isSameName } from '../../domain/text';
import type { SqlExecutor } from '../../services/sqlite/SqlDatabase';

/** Throws if another location of the project has the given `name` or `shortCode`. */
export async function checkLocation(
  executor: SqlExecutor,
  projectId: string,
  { id, name, shortCode }: Partial<Location>,
): Promise<void> {
  const others = (await listProjectLocations(executor, projectId)).filter(
    (other) => other.id !== id,
  );
  if (name && others.some((other) => isSameName(other.name, name))) {
    throw new AppError('location_name_in_use', `name ${name} is in use.`, { name });
  }
  const codeHolder = others.find((other) => other.shortCode === shortCode);
  if (codeHolder) {
    throw new AppError('location_code_in_use', `shortCode ${shortCode} is in use.`, {
      name: codeHolder.name,
    });
  }
}
