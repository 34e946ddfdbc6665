import { createPrinter } from '../../src/commands/printing/createPrinter';
import type { PrinterValues } from '../../src/domain/labels/printers';
import type { Driver } from './Driver';
import type { Phone } from './phone';

export const PRINTER_VALUES: PrinterValues = {
  name: 'Truck printer',
  host: '192.168.1.50',
  port: 9100,
  labelSize: '3x2',
  dpi: 203,
};

export function saveTestPrinter(phone: Phone, values: Partial<PrinterValues> = {}) {
  return createPrinter(phone, { ...PRINTER_VALUES, ...values });
}

/** Adds a printer from the Printers screen, or from a print step that has none. */
export async function addPrinterOnScreen(app: Driver, { name, host } = PRINTER_VALUES) {
  await app.pressControl('Add printer');
  await app.fillField('Name', name);
  await app.fillField('IP address or host name', host);
  await app.pressControl('Save');
}
