import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import Building from 'lucide-react-native/icons/building';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as z from 'zod/mini';

import { Button } from '../../components/buttons/Button';
import { FormTextField } from '../../components/fields/FormFields';
import { Header } from '../../components/navigation/Header';
import { Screen } from '../../components/navigation/Screen';
import { useDiscardGuard } from '../../components/navigation/useDiscardGuard';
import { createTextSchema } from '../../domain/fieldSchemas';
import { useAsyncAction } from '../../store/useAsyncAction';
import { StepHeading } from './StepHeading';

const resolver = standardSchemaResolver(z.object({ name: createTextSchema() }));

const SUBJECTS = {
  user: { icon: UserRound, autoComplete: 'name' },
  organization: { icon: Building, autoComplete: 'organization' },
} as const;

interface NameFormProps {
  subject: keyof typeof SUBJECTS;
  initialName?: string;
  submitLabel: string;
  onSubmit(name: string): Promise<void>;
}

export function NameForm({
  subject,
  initialName = '',
  submitLabel,
  onSubmit,
}: NameFormProps): ReactNode {
  const { t } = useTranslation();
  const { icon, autoComplete } = SUBJECTS[subject];
  const { control, handleSubmit, formState } = useForm({
    resolver,
    defaultValues: { name: initialName },
  });
  const submit = useAsyncAction(() => handleSubmit(({ name }) => onSubmit(name))());
  const { isDirty, isSubmitSuccessful } = formState;
  const discardGuard = useDiscardGuard(isDirty && !submit.isRunning && !isSubmitSuccessful);
  return (
    <Screen
      header={<Header title={t(`auth.nameForm.${subject}.header`)} />}
      actions={[submit]}
      footer={<Button label={submitLabel} isWide isBusy={submit.isRunning} onPress={submit.run} />}
    >
      <StepHeading
        icon={icon}
        title={t(`auth.nameForm.${subject}.title`)}
        message={t(`auth.nameForm.${subject}.message`)}
      />
      <FormTextField
        control={control}
        name="name"
        label={t(`auth.nameForm.${subject}.label`)}
        autoCapitalize="words"
        autoComplete={autoComplete}
        enterKeyHint="done"
        onSubmitEditing={submit.run}
      />
      {discardGuard.dialog}
    </Screen>
  );
}
