import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { addReadings, type ReadingEntry } from '../../../commands/readings/addReadings';
import type { Position } from '../../../components/position/usePosition';
import { ConfirmDialog } from '../../../components/sheets/ConfirmDialog';
import type { LocationReadings, VisitKey } from '../../../database/readings';
import { listPlausibilityWarnings } from '../../../domain/readings/plausibility';
import type { Reading } from '../../../domain/records';
import { useWorkspace } from '../../../store/hooks';

type FormEntry = Omit<ReadingEntry, keyof VisitKey | 'position'>;

interface EntrySaver {
  /** Saves `entry`, or first opens `dialog` when it holds an implausible value. */
  submitEntry(entry: FormEntry): Promise<void>;
  dialog: ReactNode;
}

export function useEntrySaver(
  { visitKey, location }: LocationReadings,
  position: Position,
  onSaved: (readings: Reading[]) => void,
): EntrySaver {
  const { t } = useTranslation();
  const workspace = useWorkspace();
  const [unconfirmedEntry, setUnconfirmedEntry] = useState<FormEntry | null>(null);
  const warnings = listPlausibilityWarnings(unconfirmedEntry?.values ?? [], location);

  async function saveEntry(entry: FormEntry): Promise<void> {
    const readings = await addReadings(workspace, {
      ...entry,
      ...visitKey,
      position: position.readStamp(),
    });
    if (readings.length === 0) return;
    workspace.services.haptics.signalSuccess();
    onSaved(readings);
  }

  return {
    async submitEntry(entry) {
      if (listPlausibilityWarnings(entry.values, location).length > 0) setUnconfirmedEntry(entry);
      else await saveEntry(entry);
    },
    dialog: unconfirmedEntry && (
      <ConfirmDialog
        title={t('readings.plausibility.title', { count: warnings.length })}
        message={warnings.join('\n')}
        confirmLabel={t('readings.plausibility.confirm')}
        cancelLabel={t('common.keepEditing')}
        onConfirm={() => saveEntry(unconfirmedEntry)}
        onClose={() => setUnconfirmedEntry(null)}
      />
    ),
  };
}
