import type { Schemas } from '../domain/records';
import type { SqlExecutor } from '../services/sqlite/SqlDatabase';

/** A block that the phone already holds keeps its record of used numbers. */
export function insertCodeBlocks(
  executor: SqlExecutor,
  blocks: Schemas['CodeBlock'][],
): Promise<void> {
  return executor.runStatement(
    `INSERT OR IGNORE INTO codeBlocks (projectId, firstSequence, nextSequence, lastSequence, endSequence)
     SELECT value ->> 'projectId', value ->> 'firstSequence', value ->> 'firstSequence',
            value ->> 'lastSequence', value ->> 'lastSequence'
     FROM json_each(?)`,
    [JSON.stringify(blocks)],
  );
}

export function deleteCodeBlocks(executor: SqlExecutor): Promise<void> {
  return executor.runStatement('DELETE FROM codeBlocks');
}
