import { getRecord } from '../../database/records';
import type { ActionData } from '../../domain/records';
import { runCommand } from '../runCommand';
import type { Workspace } from '../Workspace';
import { checkAnalysis } from './checkAnalysis';

/** `changes` holds the id and only the fields that the user changed. */
export function updateAnalysis(
  workspace: Workspace,
  changes: ActionData<'updateAnalysis'>,
): Promise<void> {
  return runCommand(workspace, async ({ transaction, saveAction }) => {
    const analysis = { ...(await getRecord(transaction, 'analyses', changes.id)), ...changes };
    if (changes.name || changes.matrix) await checkAnalysis(transaction, analysis);
    await saveAction({
      action: 'updateAnalysis',
      data: changes,
      table: 'analyses',
      summary: analysis.name,
      rows: { analyses: [analysis] },
    });
  });
}
