import { AppError } from '../domain/AppError';
import {
  allocateNumbers,
  type BottleNumber,
  type CodeBlock,
} from '../domain/fieldwork/sampleCodes';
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

/** Marks `count` numbers as used. Call it in the transaction that saves their bottles. */
export async function reserveBottleNumbers(
  transaction: SqlExecutor,
  projectId: string,
  count: number,
  isFromEnd: boolean,
): Promise<BottleNumber[]> {
  // The last block numbers the overflow. Other used blocks would only slow each Collect.
  const storedBlocks = await transaction.queryRows<CodeBlock>(
    `SELECT * FROM codeBlocks WHERE projectId = ?1 AND (nextSequence <= lastSequence
       OR firstSequence = (SELECT max(firstSequence) FROM codeBlocks WHERE projectId = ?1))
     ORDER BY firstSequence`,
    [projectId],
  );
  if (storedBlocks.length === 0) {
    throw new AppError('no_code_block', `The phone holds no code block of project ${projectId}.`);
  }
  const { numbers, blocks } = allocateNumbers(storedBlocks, count, isFromEnd);
  await transaction.runStatement(
    `REPLACE INTO codeBlocks (projectId, firstSequence, nextSequence, lastSequence, endSequence, overflowCount)
     SELECT ?2, value ->> 'firstSequence', value ->> 'nextSequence', value ->> 'lastSequence',
            value ->> 'endSequence', value ->> 'overflowCount'
     FROM json_each(?1)`,
    [JSON.stringify(blocks), projectId],
  );
  return numbers;
}
