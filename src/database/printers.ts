import type { SavedPrinter } from '../domain/labels/printers';
import type { SqlExecutor } from '../services/sqlite/SqlDatabase';
import { defineSetting } from './settings';

const printersSetting = defineSetting<SavedPrinter[]>('printers');

export const defaultPrinterIdSetting = defineSetting<string>('defaultPrinterId');

export async function listPrinters(executor: SqlExecutor): Promise<SavedPrinter[]> {
  return (await printersSetting.readValue(executor)) ?? [];
}

/** When the chosen printer was removed, the first remaining one is the default. */
export async function findDefaultPrinter(executor: SqlExecutor): Promise<SavedPrinter | null> {
  const printers = await listPrinters(executor);
  const defaultId = await defaultPrinterIdSetting.readValue(executor);
  return printers.find((printer) => printer.id === defaultId) ?? printers[0] ?? null;
}

export async function updatePrinterList(
  executor: SqlExecutor,
  updateList: (printers: SavedPrinter[]) => SavedPrinter[],
): Promise<void> {
  await printersSetting.writeValue(executor, updateList(await listPrinters(executor)));
}
