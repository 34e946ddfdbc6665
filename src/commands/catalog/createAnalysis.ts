import type { Analysis } from '../../domain/records';
import { runCommand } from '../runCommand';
import type { Workspace } from '../Workspace';
import { checkAnalysis } from './checkAnalysis';

export function createAnalysis(
  workspace: Workspace,
  values: Omit<Analysis, 'id' | 'isDeleted'>,
): Promise<void> {
  return runCommand(workspace, async ({ transaction, crypto, saveAction }) => {
    const analysis = { ...values, id: crypto.createUuid(), isDeleted: false };
    await checkAnalysis(transaction, analysis);
    await saveAction({
      action: 'createAnalysis',
      data: analysis,
      table: 'analyses',
      summary: analysis.name,
      rows: { analyses: [analysis] },
    });
  });
}
