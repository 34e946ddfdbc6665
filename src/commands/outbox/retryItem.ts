import { requeueFailedItem } from '../../database/outbox';
import { runCommand } from '../runCommand';
import type { Workspace } from '../Workspace';

export function retryItem(workspace: Workspace, itemId: string): Promise<void> {
  return runCommand(workspace, ({ transaction }) => requeueFailedItem(transaction, itemId));
}
