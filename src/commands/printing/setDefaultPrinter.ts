import { defaultPrinterIdSetting } from '../../database/printers';
import { runCommand } from '../runCommand';
import type { Workspace } from '../Workspace';

export function setDefaultPrinter(workspace: Workspace, printerId: string): Promise<void> {
  return runCommand(workspace, ({ transaction }) =>
    defaultPrinterIdSetting.writeValue(transaction, printerId),
  );
}
