import type { LabelContent } from '../../domain/labels/content';
import type { SavedPrinter } from '../../domain/labels/printers';
import { buildLabelZpl } from '../../domain/labels/zpl';
import { printJobs, type PrintOutcome } from '../../services/printer/printJobs';
import type { Workspace } from '../Workspace';
import { checkPrinter } from './checkPrinter';

/** Prints without logging. A printer that has not answered yet is first asked for its resolution. */
export async function sendLabels(
  workspace: Workspace,
  savedPrinter: SavedPrinter,
  labels: readonly LabelContent[],
): Promise<PrintOutcome> {
  const check = savedPrinter.reportsStatus ? null : await checkPrinter(workspace, savedPrinter);
  if (check?.status === 'unreachable') {
    return { printedCount: 0, unconfirmedCount: 0, fault: check.status };
  }
  const printer = check?.printer ?? savedPrinter;
  const jobs = labels.map((label) => buildLabelZpl(label, printer));
  return printJobs(workspace.services, printer, jobs);
}
