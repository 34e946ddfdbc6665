import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { MAX_TEXT_LENGTH } from '../../constants/limits';
import { createTextSchema } from '../../domain/fieldSchemas';
import { useAsyncAction } from '../../store/useAsyncAction';
import { Button } from '../buttons/Button';
import { ErrorNotice } from '../feedback/ErrorNotice';
import { ChoiceField } from '../fields/ChoiceField';
import { TextField } from '../fields/TextField';
import { AppText } from '../text/AppText';
import { Sheet } from './Sheet';

const reasonSchema = createTextSchema(MAX_TEXT_LENGTH);

interface ReasonSheetProps {
  title: string;
  message: string;
  fieldLabel?: string;
  /** Common reasons, which fill the field with one tap. */
  suggestions?: string[];
  confirmLabel: string;
  isDestructive?: boolean;
  /** The sheet closes when it succeeds, and shows its error when it rejects. */
  onSubmit(reason: string): unknown;
  onClose(): void;
}

export function ReasonSheet({
  title,
  message,
  fieldLabel,
  suggestions,
  confirmLabel,
  isDestructive,
  onSubmit,
  onClose,
}: ReasonSheetProps): ReactNode {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const [isSubmitted, setIsSubmitted] = useState(false);
  const reason = reasonSchema.safeParse(text);
  const submit = useAsyncAction(async () => {
    setIsSubmitted(true);
    if (!reason.success) return;
    await onSubmit(reason.data);
    onClose();
  });
  return (
    <Sheet
      title={title}
      hasUnsavedEdits={text.trim() !== '' && !suggestions?.includes(text)}
      onClose={onClose}
      footer={
        <Button
          variant={isDestructive ? 'danger' : 'primary'}
          label={confirmLabel}
          isWide
          isBusy={submit.isRunning}
          onPress={submit.run}
        />
      }
    >
      <AppText color="muted">{message}</AppText>
      {suggestions && (
        <ChoiceField
          label={t('common.suggestions')}
          options={suggestions.map((value) => ({ value, label: value }))}
          value={text}
          onChange={setText}
        />
      )}
      <TextField
        label={fieldLabel ?? t('common.reason')}
        multiline
        value={text}
        onChangeText={setText}
        error={isSubmitted ? reason.error?.issues[0]?.message : undefined}
      />
      <ErrorNotice source={submit} />
    </Sheet>
  );
}
