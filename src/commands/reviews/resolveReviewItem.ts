import { getRecord } from '../../database/records';
import { runCommand } from '../runCommand';
import type { Workspace } from '../Workspace';

export function resolveReviewItem(
  workspace: Workspace,
  id: string,
  resolutionNote: string,
): Promise<void> {
  return runCommand(workspace, async ({ transaction, account, now, saveAction }) => {
    const item = await getRecord(transaction, 'reviewItems', id);
    if (item.resolvedAt !== null && item.resolutionNote === resolutionNote) return;
    await saveAction({
      action: 'resolveReviewItem',
      data: { id, resolutionNote },
      table: 'reviewItems',
      summary: resolutionNote,
      rows: { reviewItems: [{ ...item, resolutionNote, resolvedAt: now, resolvedBy: account.id }] },
    });
  });
}
