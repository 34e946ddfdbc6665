import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { type ReactNode, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as z from 'zod/mini';

import { createLab } from '../../commands/team/createLab';
import { updateLab } from '../../commands/team/updateLab';
import { Button } from '../../components/buttons/Button';
import { FormTextField } from '../../components/fields/FormFields';
import { FallbackScreen } from '../../components/navigation/FallbackScreen';
import { Header } from '../../components/navigation/Header';
import { Screen } from '../../components/navigation/Screen';
import type { ScreenProps } from '../../components/navigation/types';
import { useEditor } from '../../components/navigation/useEditor';
import { findLab } from '../../database/organization';
import { saveChangedFields } from '../../domain/changedFields';
import { createEmailSchema } from '../../domain/emailSchema';
import { createTextSchema } from '../../domain/fieldSchemas';
import type { Lab } from '../../domain/records';
import { useWorkspace } from '../../store/hooks';
import { useDatabaseQuery } from '../../store/useQuery';
import { EMAIL_FIELD_PROPS } from '../auth/emailForm';

const resolver = standardSchemaResolver(
  z.object({ name: createTextSchema(), contactEmail: createEmailSchema() }),
);

function LabForm({ lab }: { lab: Lab | null }): ReactNode {
  const { t } = useTranslation();
  const workspace = useWorkspace();
  // A field that a pull changes while the form is open must not count as the user's edit.
  const [original] = useState(lab);
  const form = useForm({ resolver, defaultValues: original ?? { name: '', contactEmail: '' } });
  const { control } = form;
  const { save, dialog } = useEditor(form, {
    async saveValues(values) {
      await (original
        ? saveChangedFields(original, values, (changes) => updateLab(workspace, changes))
        : createLab(workspace, values));
    },
  });
  return (
    <Screen
      header={<Header title={t(lab ? 'team.editLab' : 'team.addLab')} />}
      actions={[save]}
      footer={<Button label={t('common.save')} isWide isBusy={save.isRunning} onPress={save.run} />}
    >
      <FormTextField
        control={control}
        name="name"
        label={t('team.labName')}
        autoCapitalize="words"
      />
      <FormTextField
        {...EMAIL_FIELD_PROPS}
        control={control}
        name="contactEmail"
        label={t('team.contactEmail')}
        hint={t('team.contactEmailHint')}
      />
      {dialog}
    </Screen>
  );
}

export function LabEditorScreen({ route }: ScreenProps<'LabEditor'>): ReactNode {
  const { t } = useTranslation();
  const labId = route.params?.labId ?? null;
  const query = useDatabaseQuery(findLab, labId);
  if (labId && !query.data) return <FallbackScreen title={t('team.editLab')} query={query} />;
  return <LabForm lab={query.data ?? null} />;
}
