import { useEffect } from 'react';
import type { UseFormSubscribe } from 'react-hook-form';

import { type ReadingDraft, writeDraft } from '../../../database/readingsDrafts';
import { useWorkspace } from '../../../store/hooks';

/** Stores the form's texts after every edit, so that they survive the end of the process. */
export function useDraftWriter<Texts extends ReadingDraft['texts']>(
  subscribe: UseFormSubscribe<Texts>,
  draftKey: string,
  capture?: ReadingDraft['capture'],
): void {
  const { database } = useWorkspace();
  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback({ name, type, values }) {
          if (name === undefined || type === 'blur') return;
          // The form still holds the texts, and saving them reports a storage failure.
          writeDraft(database, draftKey, { texts: { ...values }, capture }).catch(() => undefined);
        },
      }),
    [capture, database, draftKey, subscribe],
  );
}
