import type { ReactNode } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { DateField } from '../../../components/fields/DateField';
import { FormNumberField, FormTextField } from '../../../components/fields/FormFields';
import { MultiSelectField } from '../../../components/fields/SelectField';
import { shiftEndDate } from '../../../domain/planning/eventDefaults';
import type { EventInput } from '../../../domain/planning/formSchemas';
import type { User } from '../../../domain/records';

export function DetailsFields({ assignableUsers }: { assignableUsers: User[] }): ReactNode {
  const { t } = useTranslation();
  const { control } = useFormContext<EventInput>();
  const date = useController({ control, name: 'date' }).field;
  const { field: endDate, fieldState: endDateState } = useController({ control, name: 'endDate' });
  const assignees = useController({ control, name: 'assigneeIds' }).field;

  function changeDate(newDate: string): void {
    endDate.onChange(shiftEndDate({ date: date.value, endDate: endDate.value }, newDate));
    date.onChange(newDate);
  }

  return (
    <>
      <FormTextField
        control={control}
        name="name"
        label={t('projects.eventEditor.name')}
        selectTextOnFocus
      />
      <DateField label={t('projects.eventEditor.date')} value={date.value} onChange={changeDate} />
      <DateField
        label={t('projects.eventEditor.endDate')}
        value={endDate.value ?? date.value}
        error={endDateState.error?.message}
        onChange={(newDate) => endDate.onChange(newDate === date.value ? null : newDate)}
      />
      <MultiSelectField
        label={t('projects.eventEditor.assignees')}
        options={assignableUsers.map(({ id, displayName, role }) => ({
          value: id,
          label: displayName,
          detail: t(`terms.role.${role}`),
        }))}
        values={assignees.value}
        onChange={assignees.onChange}
      />
      <FormTextField
        control={control}
        name="instructions"
        label={t('projects.eventEditor.instructions')}
        multiline
        isOptional
      />
      <FormTextField
        control={control}
        name="labInstructions"
        label={t('projects.eventEditor.labInstructions')}
        multiline
        isOptional
      />
      <FormNumberField
        control={control}
        name="turnaroundDays"
        label={t('projects.eventEditor.turnaround')}
        placeholder={t('projects.eventEditor.turnaroundPlaceholder')}
        unit={t('projects.eventEditor.turnaroundUnit')}
        inputMode="numeric"
        isUnsigned
        isOptional
      />
    </>
  );
}
