import { MAX_LABEL_COUNT } from '../../constants/limits';
import { excludeStaleLabels } from '../../database/labels';
import { splitIntoChunks } from '../../domain/collections';
import type { PrintableLabel } from '../../domain/labels/content';
import type { LabelPrint } from '../../domain/records';
import { runCommand } from '../runCommand';
import type { Workspace } from '../Workspace';

const MAX_SUMMARY_CODE_COUNT = 3;

/**
 * Saves one LabelPrint for each of `labels`, as one outbox item per MAX_LABEL_COUNT labels.
 * A repeated call saves nothing.
 */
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
    const batch = { method, printerName, printedAt: now };
    for (const chunk of splitIntoChunks(entries, MAX_LABEL_COUNT)) {
      const codes = chunk.slice(0, MAX_SUMMARY_CODE_COUNT).map((entry) => entry.code);
      await saveAction({
        action: 'logPrints',
        data: { ...batch, labels: chunk },
        table: 'labelPrints',
        summary: codes.join(', ') + (chunk.length > codes.length ? '…' : ''),
        rows: {
          labelPrints: chunk.map((entry) => ({ ...entry, ...batch, printedBy: account.id })),
        },
      });
    }
  });
}
