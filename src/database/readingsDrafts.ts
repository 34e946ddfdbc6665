import type { CapturedValue } from '../services/meter/MeterLink';
import type { SqlExecutor } from '../services/sqlite/SqlDatabase';
import type { VisitKey } from './readings';
import { defineSetting } from './settings';

/** The unsaved contents of a reading form. */
export interface ReadingDraft {
  texts: Record<string, string | undefined>;
  /** The meter values that filled some of `texts`. */
  capture?: { takenAt: string; values: CapturedValue[] };
}

export function buildReadingDraftKey({ eventId, locationId }: VisitKey): string {
  return `readingDraft:${eventId}:${locationId}`;
}

export function buildPurgeDraftKey(visitKey: VisitKey, purgeRowId = 'nextRow'): string {
  return `${buildReadingDraftKey(visitKey)}:${purgeRowId}`;
}

export async function readDraft(executor: SqlExecutor, key: string): Promise<ReadingDraft> {
  return (await defineSetting<ReadingDraft>(key).readValue(executor)) ?? { texts: {} };
}

export function writeDraft(
  executor: SqlExecutor,
  key: string,
  draft: ReadingDraft | null,
): Promise<void> {
  return defineSetting<ReadingDraft>(key).writeValue(executor, draft);
}

export async function hasPurgeDraft(executor: SqlExecutor, visitKey: VisitKey): Promise<boolean> {
  const { texts } = await readDraft(executor, buildPurgeDraftKey(visitKey));
  return Object.values(texts).some(Boolean);
}
