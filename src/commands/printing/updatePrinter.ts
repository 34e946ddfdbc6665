import { updatePrinterList } from '../../database/printers';
import type { SavedPrinter } from '../../domain/labels/printers';
import { runCommand } from '../runCommand';
import type { Workspace } from '../Workspace';

type PrinterChanges = Partial<Omit<SavedPrinter, 'id'>>;

function applyChanges(printer: SavedPrinter, changes: PrinterChanges): SavedPrinter {
  const updated = { ...printer, ...changes };
  // Another address may be another model.
  const isSameAddress = updated.host === printer.host && updated.port === printer.port;
  return { ...updated, reportsStatus: updated.reportsStatus && isSameAddress };
}

export function updatePrinter(
  workspace: Workspace,
  printerId: string,
  changes: PrinterChanges,
): Promise<void> {
  return runCommand(workspace, ({ transaction }) =>
    updatePrinterList(transaction, (printers) =>
      printers.map((printer) =>
        printer.id === printerId ? applyChanges(printer, changes) : printer,
      ),
    ),
  );
}
