import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { changeMemberRole } from '../../commands/team/teamRequests';
import { Button } from '../../components/buttons/Button';
import { Notice } from '../../components/feedback/Notice';
import { Header } from '../../components/navigation/Header';
import { Screen } from '../../components/navigation/Screen';
import type { ScreenProps } from '../../components/navigation/types';
import { useAccount, useWorkspace } from '../../store/hooks';
import { useAsyncAction } from '../../store/useAsyncAction';
import { useRoleFields } from './useRoleFields';
import { useTeamReload } from './useTeam';

export function MemberRoleScreen({ navigation, route }: ScreenProps<'MemberRole'>): ReactNode {
  const { member } = route.params;
  const { t } = useTranslation();
  const workspace = useWorkspace();
  const reloadTeam = useTeamReload();
  const isCurrentUser = useAccount().id === member.id;
  const roleFields = useRoleFields(member);
  const save = useAsyncAction(async () => {
    const values = roleFields.getValues();
    await changeMemberRole(workspace, member.id, values);
    reloadTeam();
    if (isCurrentUser && values.role !== 'owner') navigation.popToTop();
    else navigation.goBack();
  });
  return (
    <Screen
      header={<Header title={t('team.changeRole')} subtitle={member.displayName} />}
      actions={[save]}
      footer={<Button label={t('common.save')} isWide isBusy={save.isRunning} onPress={save.run} />}
    >
      {isCurrentUser && <Notice tone="warning" message={t('team.ownRoleMessage')} />}
      {roleFields.fields}
      <Notice message={t('team.roleChangeMessage')} />
    </Screen>
  );
}
