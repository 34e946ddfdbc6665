import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { updateVisit } from '../../../commands/fieldwork/updateVisit';
import { Button } from '../../../components/buttons/Button';
import { ErrorNotice } from '../../../components/feedback/ErrorNotice';
import { TextField } from '../../../components/fields/TextField';
import { Sheet } from '../../../components/sheets/Sheet';
import { MAX_TEXT_LENGTH } from '../../../constants/limits';
import { writeObservationsDraft } from '../../../database/fieldworkDrafts';
import type { VisitKey } from '../../../database/readings';
import { createOptionalTextSchema } from '../../../domain/fieldSchemas';
import { useWorkspace } from '../../../store/hooks';
import { useAsyncAction } from '../../../store/useAsyncAction';

const observationsSchema = createOptionalTextSchema(MAX_TEXT_LENGTH);

interface ObservationsSheetProps {
  visitKey: VisitKey;
  initialText: string;
  onClose(): void;
}

/** Keeps the text as a draft until it is saved, so closing the sheet or the app loses nothing. */
export function ObservationsSheet({
  visitKey,
  initialText,
  onClose,
}: ObservationsSheetProps): ReactNode {
  const { t } = useTranslation();
  const workspace = useWorkspace();
  const [text, setText] = useState(initialText);
  const result = observationsSchema.safeParse(text);
  const save = useAsyncAction(async () => {
    if (!result.success) return;
    await updateVisit(workspace, visitKey, { observations: result.data });
    await writeObservationsDraft(workspace.database, visitKey, null);
    onClose();
  });

  function updateText(newText: string): void {
    setText(newText);
    // A storage failure is reported to the user by the save.
    writeObservationsDraft(workspace.database, visitKey, newText).catch(console.warn);
  }

  return (
    <Sheet
      title={t('fieldwork.observations.title')}
      onClose={onClose}
      footer={<Button label={t('common.save')} isWide isBusy={save.isRunning} onPress={save.run} />}
    >
      <TextField
        label={t('fieldwork.observations.label')}
        placeholder={t('fieldwork.observations.placeholder')}
        multiline
        autoFocus
        value={text}
        error={result.error?.issues[0]?.message}
        onChangeText={updateText}
      />
      <ErrorNotice source={save} />
    </Sheet>
  );
}
