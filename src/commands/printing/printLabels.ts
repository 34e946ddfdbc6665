import { excludeStaleLabels } from '../../database/labels';
import type { PrintableLabel } from '../../domain/labels/content';
import type { PrinterFault } from '../../domain/labels/hostStatus';
import type { SavedPrinter } from '../../domain/labels/printers';
import type { Workspace } from '../Workspace';
import { logPrints } from './logPrints';
import { sendLabels } from './sendLabels';

interface PrintFailure {
  fault: PrinterFault;
  labels: PrintableLabel[];
}

interface PrintResult {
  /** Sent to a printer that reports no status. They are logged once the user confirms them. */
  unconfirmedLabels: PrintableLabel[];
  failure: PrintFailure | null;
}

/** Prints `requestedLabels` and logs those that the printer confirms. A repeat prints nothing. */
export async function printLabels(
  workspace: Workspace,
  printer: SavedPrinter,
  requestedLabels: readonly PrintableLabel[],
): Promise<PrintResult> {
  const labels = await excludeStaleLabels(workspace.database, requestedLabels);
  const { printedCount, unconfirmedCount, fault } = await sendLabels(workspace, printer, labels);
  await logPrints(workspace, labels.slice(0, printedCount), 'printer', printer.name);
  return {
    unconfirmedLabels: labels.slice(0, unconfirmedCount),
    failure: fault && { fault, labels: labels.slice(printedCount + unconfirmedCount) },
  };
}
