import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import type { ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as z from 'zod/mini';

import { Button } from '../../../components/buttons/Button';
import { FormTextField } from '../../../components/fields/FormFields';
import { SelectField } from '../../../components/fields/SelectField';
import { FallbackScreen } from '../../../components/navigation/FallbackScreen';
import { Header } from '../../../components/navigation/Header';
import { Screen } from '../../../components/navigation/Screen';
import { useEditor } from '../../../components/navigation/useEditor';
import { listLabs } from '../../../database/organization';
import { createTextSchema } from '../../../domain/fieldSchemas';
import { useDatabaseQuery } from '../../../store/useQuery';

const coolerSchema = z.object({ name: createTextSchema(), labId: createTextSchema() });

type CoolerValues = z.infer<typeof coolerSchema>;

interface CoolerFormProps<Result> {
  title: string;
  submitLabel: string;
  /** A change replaces the fields that the user has not edited. */
  values: CoolerValues;
  onSave(values: CoolerValues): Promise<Result>;
  /** Defaults to going back. */
  onSaved?(result: Result): void;
  children?: ReactNode;
}

export function CoolerForm<Result>({
  title,
  submitLabel,
  values,
  onSave,
  onSaved,
  children,
}: CoolerFormProps<Result>): ReactNode {
  const { t } = useTranslation();
  const query = useDatabaseQuery(listLabs);
  const form = useForm({
    resolver: standardSchemaResolver(coolerSchema),
    values,
    resetOptions: { keepDirtyValues: true },
  });
  const { control } = form;
  const { field, fieldState } = useController({ control, name: 'labId' });
  const { save, dialog } = useEditor(form, { saveValues: onSave, leaveEditor: onSaved });
  const labs = query.data;
  if (!labs) return <FallbackScreen title={title} query={query} />;
  return (
    <Screen
      header={<Header title={title} />}
      actions={[save]}
      footer={<Button label={submitLabel} isWide isBusy={save.isRunning} onPress={save.run} />}
    >
      {children}
      <FormTextField control={control} name="name" label={t('coolers.name')} />
      <SelectField
        label={t('coolers.lab')}
        options={labs.map((lab) => ({ value: lab.id, label: lab.name }))}
        value={field.value}
        onChange={field.onChange}
        hint={labs.length === 0 ? t('coolers.noLabs') : undefined}
        error={fieldState.error && t('errors.lab_required')}
      />
      {dialog}
    </Screen>
  );
}
