import { AppError } from '../../domain/AppError';
import { buildTestLabel } from '../../domain/labels/content';
import type { SavedPrinter } from '../../domain/labels/printers';
import type { Workspace } from '../Workspace';
import { sendLabels } from './sendLabels';

/** Returns `sent` for a printer that reports no status. */
export async function printTestLabel(
  workspace: Workspace,
  printer: SavedPrinter,
): Promise<'printed' | 'sent'> {
  const { printedCount, fault } = await sendLabels(workspace, printer, [buildTestLabel(printer)]);
  if (fault) {
    throw new AppError(`printer_${fault}`, `The printer at ${printer.host} has fault ${fault}.`);
  }
  return printedCount > 0 ? 'printed' : 'sent';
}
