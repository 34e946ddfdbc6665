import type { PrinterAddress } from '../../domain/labels/printers';

export const PRINTER_TIMEOUT_MS = 5000;

interface PrinterConnection {
  /** Waits for the connection, then writes. Rejects when it is refused or lost. */
  writeText(text: string): Promise<void>;
  close(): void;
}

/** A raw text channel to a ZPL printer. */
export interface LabelPrinter {
  openConnection(address: PrinterAddress, onText: (text: string) => void): PrinterConnection;
}
