import type { PrinterStatus } from '../../domain/labels/hostStatus';
import type { SavedPrinter } from '../../domain/labels/printers';
import { queryPrinter } from '../../services/printer/printJobs';
import type { Workspace } from '../Workspace';
import { updatePrinter } from './updatePrinter';

interface CheckedPrinter {
  status: PrinterStatus;
  printer: SavedPrinter;
}

/** Reads the status. At a printer's first reply, saves its resolution and that it answers. */
export async function checkPrinter(
  workspace: Workspace,
  printer: SavedPrinter,
): Promise<CheckedPrinter> {
  const { status, detectedValues } = await queryPrinter(workspace.services, printer);
  if (detectedValues) await updatePrinter(workspace, printer.id, detectedValues);
  return { status, printer: { ...printer, ...detectedValues } };
}
