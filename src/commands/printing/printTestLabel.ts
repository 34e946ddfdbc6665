import { AppError } from '../../domain/AppError';
import { buildTestLabel } from '../../domain/labels/content';
import type { PrinterFault } from '../../domain/labels/hostStatus';
import type { SavedPrinter } from '../../domain/labels/printers';
import { buildLabelZpl } from '../../domain/labels/zpl';
import { printJobs } from '../../services/printer/printJobs';
import type { Workspace } from '../Workspace';
import { checkPrinter } from './checkPrinter';

function createFaultError({ host }: SavedPrinter, fault: PrinterFault): AppError {
  return new AppError(`printer_${fault}`, `The printer at ${host} has fault ${fault}.`);
}

/** Returns `sent` for a printer that reports no status. */
export async function printTestLabel(
  workspace: Workspace,
  savedPrinter: SavedPrinter,
): Promise<'printed' | 'sent'> {
  const { status, printer } = await checkPrinter(workspace, savedPrinter);
  if (status === 'unreachable') throw createFaultError(printer, status);
  const job = buildLabelZpl(buildTestLabel(printer), printer);
  const { printedCount, fault } = await printJobs(workspace.services, printer, [job]);
  if (fault) throw createFaultError(printer, fault);
  return printedCount > 0 ? 'printed' : 'sent';
}
