import type { Flow } from '../../components/navigation/types';
import type { SavedPrinter } from '../../domain/labels/printers';
import { PrinterEditorScreen } from './PrinterEditorScreen';
import { PrintersScreen } from './PrintersScreen';
import { PrintLabelsScreen } from './PrintLabelsScreen';
import { PrintSealScreen } from './PrintSealScreen';

export type PrintingParams = {
  PrintLabels: { sampleIds: string[] };
  PrintSeal: { coolerId: string };
  Printers: undefined;
  PrinterEditor: { printer?: SavedPrinter };
};

export const printingFlow: Flow<PrintingParams> = {
  screens: {
    PrintLabels: PrintLabelsScreen,
    PrintSeal: PrintSealScreen,
    Printers: PrintersScreen,
    PrinterEditor: PrinterEditorScreen,
  },
};
