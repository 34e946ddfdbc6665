import IdCard from 'lucide-react-native/icons/id-card';
import UserCheck from 'lucide-react-native/icons/user-check';
import UserX from 'lucide-react-native/icons/user-x';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { setMemberActive } from '../../commands/team/teamRequests';
import { Button } from '../../components/buttons/Button';
import { RowGroup } from '../../components/cards/Card';
import { Avatar, Disc } from '../../components/cards/Disc';
import { Row, RowCard } from '../../components/cards/Row';
import { Notice } from '../../components/feedback/Notice';
import { FallbackScreen } from '../../components/navigation/FallbackScreen';
import { Header } from '../../components/navigation/Header';
import { Screen } from '../../components/navigation/Screen';
import type { ScreenProps } from '../../components/navigation/types';
import { ConfirmDialog } from '../../components/sheets/ConfirmDialog';
import { AppText } from '../../components/text/AppText';
import { SectionTitle } from '../../components/text/SectionTitle';
import { listLabs } from '../../database/organization';
import { useAccount, useWorkspace } from '../../store/hooks';
import { useAsyncAction } from '../../store/useAsyncAction';
import { useDatabaseQuery } from '../../store/useQuery';
import { describeLastSync, describeRole } from './descriptions';
import { DeviceRow } from './DeviceRow';
import { useTeam, useTeamReload } from './useTeam';

export function MemberScreen({ navigation, route }: ScreenProps<'Member'>): ReactNode {
  const { userId } = route.params;
  const { t } = useTranslation();
  const workspace = useWorkspace();
  const isCurrentUser = useAccount().id === userId;
  const query = useTeam();
  const reloadTeam = useTeamReload();
  const labs = useDatabaseQuery(listLabs).data;
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const reactivate = useAsyncAction(() =>
    setMemberActive(workspace, userId, true).then(reloadTeam),
  );
  const member = query.data?.members.find(({ id }) => id === userId);
  if (!member) return <FallbackScreen title={t('team.member')} query={query} />;

  const statusButton = member.active ? (
    <Button
      variant="secondary"
      icon={UserX}
      label={t('team.deactivate')}
      isWide
      onPress={() => setIsDialogOpen(true)}
    />
  ) : (
    <Button
      icon={UserCheck}
      label={t('team.reactivate')}
      isWide
      isBusy={reactivate.isRunning}
      onPress={reactivate.run}
    />
  );
  return (
    <Screen
      header={<Header title={t('team.member')} />}
      actions={[reactivate]}
      footer={!isCurrentUser && statusButton}
    >
      <View className="items-center py-2">
        <Avatar name={member.displayName} size={72} />
        <AppText variant="title" role="heading" className="mt-2 max-w-full text-center">
          {member.displayName}
        </AppText>
        <AppText variant="detail" color="muted" className="max-w-full text-center" selectable>
          {member.email}
        </AppText>
      </View>
      {!member.active && (
        <Notice
          tone="warning"
          icon={UserX}
          title={t('team.deactivated')}
          message={t('team.deactivatedMessage')}
        />
      )}
      <RowCard
        title={describeRole(member, labs)}
        detail={t('team.changeRole')}
        leading={<Disc icon={IdCard} tone="brand" />}
        onPress={() => navigation.navigate('MemberRole', { member })}
      />
      <SectionTitle title={t('team.phones')} />
      <RowGroup>
        {member.devices.map((device) => (
          <DeviceRow key={device.id} device={device} userName={member.displayName} />
        ))}
      </RowGroup>
      {isDialogOpen && (
        <ConfirmDialog
          title={t('team.deactivateTitle', { name: member.displayName })}
          message={t('team.deactivateMessage')}
          confirmLabel={t('team.deactivateConfirm')}
          isDestructive
          onConfirm={() => setMemberActive(workspace, userId, false).then(reloadTeam)}
          onClose={() => setIsDialogOpen(false)}
        >
          <RowGroup>
            {member.devices.map(({ id, name, lastSyncAt }) => (
              <Row key={id} title={name} detail={describeLastSync(lastSyncAt)} />
            ))}
          </RowGroup>
        </ConfirmDialog>
      )}
    </Screen>
  );
}
