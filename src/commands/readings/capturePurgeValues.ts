import type { VisitKey } from '../../database/readings';
import { buildPurgeDraftKey, readDraft, writeDraft } from '../../database/readingsDrafts';
import { formatReadingValue } from '../../domain/readings/parameters';
import { PURGE_PARAMETERS } from '../../domain/readings/purgeRows';
import { runCommand } from '../runCommand';
import type { Workspace } from '../Workspace';

/** Fills the draft of the next purge row with the meter's stable values. */
export async function capturePurgeValues(workspace: Workspace, visitKey: VisitKey): Promise<void> {
  const values = workspace.services.meterLink.captureValues(PURGE_PARAMETERS);
  await runCommand(workspace, async ({ transaction, now }) => {
    const draftKey = buildPurgeDraftKey(visitKey);
    const { texts, capture } = await readDraft(transaction, draftKey);
    // Unless it is cleared, a value of an earlier capture would be saved as a typed one.
    for (const value of capture?.values ?? [])
      if (texts[value.parameter] === formatReadingValue(value)) texts[value.parameter] = '';
    for (const value of values) texts[value.parameter] = formatReadingValue(value);
    await writeDraft(transaction, draftKey, { texts, capture: { takenAt: now, values } });
  });
}
