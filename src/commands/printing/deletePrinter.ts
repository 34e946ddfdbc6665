import { updatePrinterList } from '../../database/printers';
import { runCommand } from '../runCommand';
import type { Workspace } from '../Workspace';

export function deletePrinter(workspace: Workspace, printerId: string): Promise<void> {
  return runCommand(workspace, ({ transaction }) =>
    updatePrinterList(transaction, (printers) =>
      printers.filter((printer) => printer.id !== printerId),
    ),
  );
}
