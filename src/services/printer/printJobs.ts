import {
  type HostStatus,
  parseHostStatus,
  parseResolution,
  type PrinterFault,
  type PrinterStatus,
  STATUS_FRAME_COUNT,
} from '../../domain/labels/hostStatus';
import type { SavedPrinter } from '../../domain/labels/printers';
import type { Clock } from '../clock/Clock';
import { PRINTER_TIMEOUT_MS } from './LabelPrinter';
import {
  PrinterConnectionError,
  type PrinterServices,
  type PrinterSession,
  runPrinterSession,
} from './printerSession';

/** The wait for a reply that the printer may not implement. */
const OPTIONAL_REPLY_TIMEOUT_MS = 1500;
const POLL_INTERVAL_MS = 200;
const PEEL_TIMEOUT_MS = 60_000;
const CANCEL_ALL_COMMAND = '~JA';

export interface PrintOutcome {
  /** The number of jobs, from the first, that the printer reported as printed. */
  printedCount: number;
  /** The number of jobs written to a printer that reports no status. */
  unconfirmedCount: number;
  fault: PrinterFault | null;
}

interface PrinterReport {
  status: PrinterStatus;
  /** Set when the printer answers for the first time. */
  detectedValues?: Pick<SavedPrinter, 'dpi' | 'reportsStatus'>;
}

function classifyError(error: unknown): 'unreachable' {
  if (error instanceof PrinterConnectionError) return 'unreachable';
  throw error;
}

async function readStatus(session: PrinterSession, timeoutMs: number): Promise<HostStatus | null> {
  const frames = await session.queryFrames('~HS', STATUS_FRAME_COUNT, timeoutMs);
  return frames && parseHostStatus(frames);
}

/** Some printers stop answering when the paper is out, so a missing expected reply is a fault. */
function summarizeStatus(hostStatus: HostStatus | null, printer: SavedPrinter): PrinterStatus {
  if (hostStatus) return hostStatus.fault ?? 'ready';
  return printer.reportsStatus ? 'no_reply' : 'unreported';
}

/** Polls until the printer's buffer is empty, or it reports a fault, or the timeout passes. */
async function waitForLabel(
  session: PrinterSession,
  clock: Clock,
): Promise<{ isPrinted: boolean; fault: PrinterFault | null }> {
  const startMs = clock.getMonotonicMs();
  let timeoutMs = PRINTER_TIMEOUT_MS;
  while (clock.getMonotonicMs() - startMs < timeoutMs) {
    // A printer answers ~HS ahead of a format that it is still parsing, so the delay comes first.
    await new Promise<void>((resolve) => clock.startTimer(resolve, POLL_INTERVAL_MS));
    const status = await readStatus(session, PRINTER_TIMEOUT_MS);
    if (status === null) return { isPrinted: false, fault: 'no_reply' };
    const isPrinted = status.pendingCount === 0;
    if (isPrinted || status.fault) return { isPrinted, fault: status.fault };
    if (status.isLabelWaiting) timeoutMs = PEEL_TIMEOUT_MS;
  }
  return { isPrinted: false, fault: 'busy' };
}

export function queryPrinter(
  services: PrinterServices,
  printer: SavedPrinter,
): Promise<PrinterReport> {
  return runPrinterSession<PrinterReport>(services, printer, async (session) => {
    const hostStatus = await readStatus(session, OPTIONAL_REPLY_TIMEOUT_MS);
    const status = summarizeStatus(hostStatus, printer);
    if (hostStatus === null || printer.reportsStatus) return { status };
    const frames = await session.queryFrames('~HI', 1, OPTIONAL_REPLY_TIMEOUT_MS);
    return {
      status,
      detectedValues: { reportsStatus: true, dpi: parseResolution(frames ?? []) ?? printer.dpi },
    };
  }).catch((error: unknown) => ({ status: classifyError(error) }));
}

/** Prints `jobs` one at a time, and stops at the first fault. It never sends a job twice. */
export async function printJobs(
  services: PrinterServices,
  printer: SavedPrinter,
  jobs: readonly string[],
): Promise<PrintOutcome> {
  const counts = { printedCount: 0, unconfirmedCount: 0 };
  const fault = await runPrinterSession(services, printer, async (session) => {
    const timeoutMs = printer.reportsStatus ? PRINTER_TIMEOUT_MS : OPTIONAL_REPLY_TIMEOUT_MS;
    const status = summarizeStatus(await readStatus(session, timeoutMs), printer);
    if (status !== 'ready' && status !== 'unreported') return status;
    for (const job of jobs) {
      await session.sendText(job);
      if (status === 'unreported') {
        counts.unconfirmedCount++;
        continue;
      }
      const result = await waitForLabel(session, services.clock);
      if (result.isPrinted) counts.printedCount++;
      // A buffered job would print after the fault is cleared, and duplicate the reprint.
      else await session.sendText(CANCEL_ALL_COMMAND);
      if (result.fault) return result.fault;
    }
    return null;
  }).catch(classifyError);
  return { ...counts, fault: counts.printedCount === jobs.length ? null : fault };
}
