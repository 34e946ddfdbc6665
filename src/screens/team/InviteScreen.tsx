import Send from 'lucide-react-native/icons/send';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { inviteUser } from '../../commands/team/teamRequests';
import { Button } from '../../components/buttons/Button';
import { FormTextField } from '../../components/fields/FormFields';
import { Header } from '../../components/navigation/Header';
import { Screen } from '../../components/navigation/Screen';
import type { ScreenProps } from '../../components/navigation/types';
import { useDiscardGuard } from '../../components/navigation/useDiscardGuard';
import { useWorkspace } from '../../store/hooks';
import { useAsyncAction } from '../../store/useAsyncAction';
import { EMAIL_FIELD_PROPS, useEmailForm } from '../auth/emailForm';
import { useRoleFields } from './useRoleFields';
import { useTeamReload } from './useTeam';

export function InviteScreen({ navigation }: ScreenProps<'Invite'>): ReactNode {
  const { t } = useTranslation();
  const workspace = useWorkspace();
  const reloadTeam = useTeamReload();
  const { control, handleSubmit, formState } = useEmailForm();
  const roleFields = useRoleFields({ role: 'tech', labId: null });
  const discardGuard = useDiscardGuard(formState.isDirty);
  const invite = useAsyncAction(
    handleSubmit(async ({ email }) => {
      await inviteUser(workspace, { email, ...roleFields.getValues() });
      workspace.services.haptics.signalSuccess();
      reloadTeam();
      discardGuard.allowLeaving();
      navigation.goBack();
    }),
  );
  return (
    <Screen
      header={<Header title={t('team.invite')} />}
      actions={[invite]}
      footer={
        <Button
          icon={Send}
          label={t('team.sendInvitation')}
          isWide
          isBusy={invite.isRunning}
          onPress={invite.run}
        />
      }
    >
      <FormTextField
        {...EMAIL_FIELD_PROPS}
        control={control}
        name="email"
        label={t('auth.email')}
        hint={t('team.inviteHint')}
      />
      {roleFields.fields}
      {discardGuard.dialog}
    </Screen>
  );
}
