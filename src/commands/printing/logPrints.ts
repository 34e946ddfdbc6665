import { excludeStaleLabels } from '../../database/labels';
import type { PrintableLabel } from '../../domain/labels/content';
import type { LabelPrint } from '../../domain/records';
import { runCommand } from '../runCommand';
import type { Workspace } from '../Workspace';

const MAX_SUMMARY_CODE_COUNT = 3;

/** Saves one LabelPrint for each of `labels`, as one outbox item. A repeated call saves nothing. */
export function logPrints(
  workspace: Workspace,
  labels: readonly PrintableLabel[],
  method: LabelPrint['method'],
  printerName = '',
): Promise<void> {
  return runCommand(workspace, async ({ transaction, account, crypto, now, saveAction }) => {
    const entries = (await excludeStaleLabels(transaction, labels)).map(
      ({ sampleId, coolerId, code }) => ({
        id: crypto.createUuid(),
        sampleId,
        coolerId,
        code,
      }),
    );
    if (entries.length === 0) return;
    const batch = { method, printerName, printedAt: now };
    const codes = entries.slice(0, MAX_SUMMARY_CODE_COUNT).map((entry) => entry.code);
    await saveAction({
      action: 'logPrints',
      data: { ...batch, labels: entries },
      table: 'labelPrints',
      summary: codes.join(', ') + (entries.length > codes.length ? '…' : ''),
      rows: {
        labelPrints: entries.map((entry) => ({ ...entry, ...batch, printedBy: account.id })),
      },
    });
  });
}
