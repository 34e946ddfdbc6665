import { Sheet } from '../../../components/sheets/Sheet';
import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import type { ReactNode } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/buttons/Button';
import { FormTextField } from '../../../components/fields/FormFields';
import type { LineValues } from '../../../domain/planning/eventPlan';
import { analysisSchema, formatBottleInput } from '../../../domain/planning/formSchemas';
import { EMPTY_LINE } from '../../../domain/planning/lineTemplates';
import { BottleFields } from '../../projects/shared/BottleFields';

interface CustomLineSheetProps {
  onAdd(line: LineValues): void;
  onClose(): void;
}

export function CustomLineSheet({ onAdd, onClose }: CustomLineSheetProps): ReactNode {
  const { t } = useTranslation();
  const form = useForm({
    resolver: standardSchemaResolver(analysisSchema),
    defaultValues: { name: '', ...formatBottleInput(EMPTY_LINE) },
  });
  const submitForm = form.handleSubmit(({ name, ...values }) => {
    onAdd({ ...EMPTY_LINE, ...values, analyses: [name] });
    onClose();
  });
  return (
    <Sheet
      title={t('fieldwork.newSample.custom')}
      hasUnsavedEdits={form.formState.isDirty}
      footer={<Button label={t('common.add')} isWide onPress={submitForm} />}
      onClose={onClose}
    >
      <FormTextField
        control={form.control}
        name="name"
        label={t('fieldwork.newSample.analysis')}
        autoCorrect={false}
      />
      <FormProvider {...form}>
        <BottleFields />
      </FormProvider>
    </Sheet>
  );
}
