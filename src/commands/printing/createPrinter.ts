import { defaultPrinterIdSetting, updatePrinterList } from '../../database/printers';
import type { PrinterValues, SavedPrinter } from '../../domain/labels/printers';
import { runCommand } from '../runCommand';
import type { Workspace } from '../Workspace';

/** Saves a printer on this phone and makes it the default. */
export function createPrinter(workspace: Workspace, values: PrinterValues): Promise<SavedPrinter> {
  return runCommand(workspace, async ({ transaction, crypto }) => {
    const printer = { ...values, id: crypto.createUuid(), reportsStatus: false };
    await updatePrinterList(transaction, (printers) => [...printers, printer]);
    await defaultPrinterIdSetting.writeValue(transaction, printer.id);
    return printer;
  });
}
