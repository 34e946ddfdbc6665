import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';

import { checkPrinter } from '../../commands/printing/checkPrinter';
import type { PrinterStatus } from '../../domain/labels/hostStatus';
import type { SavedPrinter } from '../../domain/labels/printers';
import { startInterval } from '../../services/clock/Clock';
import { useWorkspace } from '../../store/hooks';

const CHECK_INTERVAL_MS = 15_000;

type DisplayedStatus = PrinterStatus | 'checking';

export function getStatusTone(status: DisplayedStatus): 'neutral' | 'success' | 'warning' {
  if (status === 'checking') return 'neutral';
  return status === 'ready' || status === 'unreported' ? 'success' : 'warning';
}

/** Polls `printer` while the screen is focused and nothing is printing. */
export function usePrinterStatus(
  printer: SavedPrinter | null | undefined,
  isPrinting = false,
): DisplayedStatus {
  const workspace = useWorkspace();
  const [latest, setLatest] = useState<{ printer: SavedPrinter; status: PrinterStatus } | null>(
    null,
  );

  useFocusEffect(
    useCallback(() => {
      if (!printer || isPrinting) return undefined;
      let isActive = true;
      const refreshStatus = (): void =>
        void checkPrinter(workspace, printer).then(
          (result) => isActive && setLatest(result),
          (error: unknown) => isActive && console.warn('The printer check failed.', error),
        );
      refreshStatus();
      const stopPolling = startInterval(workspace.services.clock, refreshStatus, CHECK_INTERVAL_MS);
      return () => {
        isActive = false;
        stopPolling();
      };
    }, [isPrinting, printer, workspace]),
  );

  return latest && latest.printer.host === printer?.host ? latest.status : 'checking';
}
