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
import { useAppNavigation } from '../../components/navigation/useAppNavigation';
import { useDiscardGuard } from '../../components/navigation/useDiscardGuard';
import { findLab } from '../../database/organization';
import { pickChangedFields } from '../../domain/changedFields';
import { createEmailSchema } from '../../domain/emailSchema';
import { createTextSchema } from '../../domain/fieldSchemas';
import type { Lab } from '../../domain/records';
import { useWorkspace } from '../../store/hooks';
import { useAsyncAction } from '../../store/useAsyncAction';
import { useDatabaseQuery } from '../../store/useQuery';
import { EMAIL_FIELD_PROPS } from '../auth/emailForm';

const resolver = standardSchemaResolver(
  z.object({ name: createTextSchema(), contactEmail: createEmailSchema() }),
);

function LabForm({ lab }: { lab: Lab | null }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const workspace = useWorkspace();
  // A field that a pull changes while the form is open must not count as the user's edit.
  const [defaultValues] = useState({
    name: lab?.name ?? '',
    contactEmail: lab?.contactEmail ?? '',
  });
  const { control, handleSubmit, formState } = useForm({ resolver, defaultValues });
  const discardGuard = useDiscardGuard(formState.isDirty);
  const save = useAsyncAction(
    handleSubmit(async (values) => {
      const changes = pickChangedFields(defaultValues, values);
      if (lab === null) await createLab(workspace, values);
      else if (Object.keys(changes).length > 0)
        await updateLab(workspace, { ...changes, id: lab.id });
      workspace.services.haptics.signalSuccess();
      discardGuard.allowLeaving();
      navigation.goBack();
    }),
  );
  return (
    <Screen
      header={<Header title={t(lab ? 'team.editLab' : 'team.addLab')} />}
      actions={[save]}
      footer={
        <Button
          label={t('common.save')}
          isWide
          isBusy={formState.isSubmitSuccessful || save.isRunning}
          onPress={save.run}
        />
      }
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
      {discardGuard.dialog}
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
