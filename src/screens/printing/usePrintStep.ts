import { useState } from 'react';

import { logPrints } from '../../commands/printing/logPrints';
import { printLabels } from '../../commands/printing/printLabels';
import { describeErrorCode } from '../../components/feedback/describeError';
import { useAppNavigation } from '../../components/navigation/useAppNavigation';
import { AppError } from '../../domain/AppError';
import type { PrintableLabel } from '../../domain/labels/content';
import { buildLabelSheet } from '../../domain/labels/labelSheet';
import type { SavedPrinter } from '../../domain/labels/printers';
import type { LabelPrint } from '../../domain/records';
import { useWorkspace } from '../../store/hooks';
import { type AsyncAction, useAsyncAction } from '../../store/useAsyncAction';

/** Labels that are logged only when the user says that they exist. */
interface Confirmation {
  method: LabelPrint['method'];
  printerName?: string;
  labels: PrintableLabel[];
}

type PrintTarget = SavedPrinter | 'sheet' | 'handwritten';

interface PrintStepState {
  /** The labels that just failed, else those never printed, else all. */
  pendingLabels: PrintableLabel[];
  print: AsyncAction<[target: PrintTarget, batch: PrintableLabel[]]>;
  confirmation: Confirmation | null;
  confirmLabels(labels: PrintableLabel[]): Promise<void>;
  cancelConfirmation(): void;
}

export function usePrintStep(labels: PrintableLabel[]): PrintStepState {
  const workspace = useWorkspace();
  const { documentPrinter, haptics } = workspace.services;
  const navigation = useAppNavigation();
  const [confirmation, setConfirmation] = useState<Confirmation | null>(null);
  const [failedLabels, setFailedLabels] = useState<PrintableLabel[]>([]);
  const missingLabels = labels.filter(
    ({ code, printCount }) =>
      printCount === 0 ||
      failedLabels.some((label) => label.code === code && label.printCount === printCount),
  );

  /** Closes the screen unless another label is still missing. */
  function completeBatch(batch: PrintableLabel[]): void {
    haptics.signalSuccess();
    const isComplete = missingLabels.every(({ code }) =>
      batch.some((label) => label.code === code),
    );
    if (isComplete && navigation.isFocused()) navigation.goBack();
  }

  async function sendToPrinter(printer: SavedPrinter, batch: PrintableLabel[]): Promise<void> {
    const { unconfirmedLabels, failure } = await printLabels(workspace, printer, batch);
    if (unconfirmedLabels.length > 0) {
      setConfirmation({ method: 'printer', printerName: printer.name, labels: unconfirmedLabels });
    } else if (!failure) {
      completeBatch(batch);
    }
    if (!failure) return;
    haptics.signalError();
    setFailedLabels(failure.labels);
    throw new AppError(
      'label_not_printed',
      `The printer at ${printer.host} has fault ${failure.fault}.`,
      {
        count: failure.labels.length,
        reason: describeErrorCode(`printer_${failure.fault}`),
      },
    );
  }

  const print = useAsyncAction(async (target: PrintTarget, batch: PrintableLabel[]) => {
    // The buttons stay mounted while the screen closes.
    if (!navigation.isFocused()) return;
    if (typeof target === 'object') return sendToPrinter(target, batch);
    if (target === 'sheet') await documentPrinter.printHtml(buildLabelSheet(batch));
    setConfirmation({ method: target, labels: batch });
  });

  async function confirmLabels(confirmedLabels: PrintableLabel[]): Promise<void> {
    if (!confirmation) return;
    await logPrints(workspace, confirmedLabels, confirmation.method, confirmation.printerName);
    setConfirmation(null);
    if (confirmedLabels.length > 0) completeBatch(confirmedLabels);
  }

  return {
    pendingLabels: missingLabels.length > 0 ? missingLabels : labels,
    print,
    confirmation,
    confirmLabels,
    cancelConfirmation: () => setConfirmation(null),
  };
}
