import { Sheet } from '../../../components/sheets/Sheet';
import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import type { ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/buttons/Button';
import { ErrorNotice } from '../../../components/feedback/ErrorNotice';
import { DateField } from '../../../components/fields/DateField';
import { FormTextField } from '../../../components/fields/FormFields';
import { AppText } from '../../../components/text/AppText';
import {
  createTimeCorrectionSchema,
  type TimeCorrection,
} from '../../../domain/fieldwork/timeCorrection';
import { formatInZone, getCalendarDate, getZoneAbbreviation } from '../../../domain/times';
import { useServices } from '../../../store/hooks';
import { useAsyncAction } from '../../../store/useAsyncAction';

interface CorrectTimeSheetProps {
  initialTime: string;
  timeZone: string;
  onSubmit(correction: TimeCorrection): Promise<void>;
  onClose(): void;
}

export function CorrectTimeSheet({
  initialTime,
  timeZone,
  onSubmit,
  onClose,
}: CorrectTimeSheetProps): ReactNode {
  const { t } = useTranslation();
  const { clock } = useServices();
  const { control, formState, handleSubmit } = useForm({
    resolver: standardSchemaResolver(createTimeCorrectionSchema(timeZone, clock.getTime)),
    defaultValues: {
      date: getCalendarDate(initialTime, timeZone),
      clockTime: formatInZone(initialTime, timeZone, 'HH:mm'),
      reason: '',
    },
  });
  const { field: dateField, fieldState: dateState } = useController({ control, name: 'date' });
  const save = useAsyncAction(
    handleSubmit(async (correction) => {
      await onSubmit(correction);
      onClose();
    }),
  );
  return (
    <Sheet
      title={t('fieldwork.correction.title')}
      hasUnsavedEdits={formState.isDirty}
      footer={
        <Button
          label={t('fieldwork.correction.confirm')}
          isWide
          isBusy={save.isRunning}
          onPress={save.run}
        />
      }
      onClose={onClose}
    >
      <AppText color="muted">{t('fieldwork.correction.message')}</AppText>
      <DateField
        label={t('fieldwork.correction.date')}
        value={dateField.value}
        error={dateState.error?.message}
        onChange={dateField.onChange}
      />
      <FormTextField
        control={control}
        name="clockTime"
        label={t('fieldwork.correction.time', { zone: getZoneAbbreviation(initialTime, timeZone) })}
        inputMode="numeric"
        selectTextOnFocus
      />
      <FormTextField control={control} name="reason" label={t('common.reason')} />
      <ErrorNotice source={save} />
    </Sheet>
  );
}
