import Send from 'lucide-react-native/icons/send';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { inviteUser } from '../../commands/team/teamRequests';
import { Button } from '../../components/buttons/Button';
import { FormTextField } from '../../components/fields/FormFields';
import { Header } from '../../components/navigation/Header';
import { Screen } from '../../components/navigation/Screen';
import { useEditor } from '../../components/navigation/useEditor';
import { useWorkspace } from '../../store/hooks';
import { EMAIL_FIELD_PROPS, useEmailForm } from '../auth/emailForm';
import { useRoleFields } from './useRoleFields';
import { useTeamReload } from './useTeam';

export function InviteScreen(): ReactNode {
  const { t } = useTranslation();
  const workspace = useWorkspace();
  const reloadTeam = useTeamReload();
  const form = useEmailForm();
  const roleFields = useRoleFields({ role: 'tech', labId: null });
  const { save: invite, dialog } = useEditor(form, {
    saveValues: ({ email }) =>
      inviteUser(workspace, { email, ...roleFields.getValues() }).then(reloadTeam),
  });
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
        control={form.control}
        name="email"
        label={t('auth.email')}
        hint={t('team.inviteHint')}
      />
      {roleFields.fields}
      {dialog}
    </Screen>
  );
}
