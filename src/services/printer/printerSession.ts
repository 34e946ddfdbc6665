import { listFrames } from '../../domain/labels/hostStatus';
import type { PrinterAddress } from '../../domain/labels/printers';
import type { Clock } from '../clock/Clock';
import { type LabelPrinter, PRINTER_TIMEOUT_MS } from './LabelPrinter';

export interface PrinterServices {
  clock: Clock;
  labelPrinter: LabelPrinter;
}

/** Both methods reject with PrinterConnectionError. */
export interface PrinterSession {
  sendText(text: string): Promise<void>;
  /** Returns null when `frameCount` frames do not arrive within `timeoutMs`. */
  queryFrames(command: string, frameCount: number, timeoutMs: number): Promise<string[] | null>;
}

export class PrinterConnectionError extends Error {}

/** The end of the last queued session, by device and address. */
const queues = new WeakMap<LabelPrinter, Map<string, Promise<unknown>>>();

/** Resolves to null when `promise` does not settle within `timeoutMs`. */
function applyTimeout<Value>(
  clock: Clock,
  promise: Promise<Value>,
  timeoutMs: number,
): Promise<Value | null> {
  return new Promise((resolve, reject) => {
    const cancelTimer = clock.startTimer(() => resolve(null), Math.max(timeoutMs, 0));
    void promise.then(resolve, reject).finally(cancelTimer);
  });
}

function openSession(
  { clock, labelPrinter }: PrinterServices,
  address: PrinterAddress,
  connectDeadlineMs: number,
): PrinterSession & { close(): void } {
  let handleText: ((text: string) => void) | null = null;
  let writeTimeoutMs = connectDeadlineMs - clock.getMonotonicMs();
  const connection = labelPrinter.openConnection(address, (text) => handleText?.(text));

  async function sendText(text: string): Promise<void> {
    const write = connection.writeText(text).catch((error: unknown) => {
      throw new PrinterConnectionError(String(error));
    });
    if ((await applyTimeout(clock, write, writeTimeoutMs)) === null) {
      throw new PrinterConnectionError(`A write to ${address.host} timed out.`);
    }
    writeTimeoutMs = PRINTER_TIMEOUT_MS;
  }

  async function queryFrames(
    command: string,
    frameCount: number,
    timeoutMs: number,
  ): Promise<string[] | null> {
    let reply = '';
    const frames = new Promise<string[]>((resolve) => {
      handleText = (text) => {
        reply += text;
        if (listFrames(reply).length >= frameCount) resolve(listFrames(reply));
      };
    });
    await sendText(command);
    return applyTimeout(clock, frames, timeoutMs);
  }

  return { sendText, queryFrames, close: connection.close };
}

/**
 * Runs `task` on its own connection. A printer serves one connection at a time, so sessions queue;
 * the time in the queue counts towards the connection timeout.
 */
export function runPrinterSession<Result>(
  services: PrinterServices,
  address: PrinterAddress,
  task: (session: PrinterSession) => Promise<Result>,
): Promise<Result> {
  const connectDeadlineMs = services.clock.getMonotonicMs() + PRINTER_TIMEOUT_MS;
  const queue = queues.get(services.labelPrinter) ?? new Map<string, Promise<unknown>>();
  const key = `${address.host}:${address.port}`;
  const result = Promise.resolve(queue.get(key)).then(() => {
    const session = openSession(services, address, connectDeadlineMs);
    return task(session).finally(session.close);
  });
  queue.set(
    key,
    result.catch(() => undefined),
  );
  queues.set(services.labelPrinter, queue);
  return result;
}
