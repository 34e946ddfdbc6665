import LogOut from 'lucide-react-native/icons/log-out';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { revokeDevice } from '../../commands/team/teamRequests';
import { Button } from '../../components/buttons/Button';
import { Chip } from '../../components/cards/Chip';
import { Row } from '../../components/cards/Row';
import { ConfirmDialog } from '../../components/sheets/ConfirmDialog';
import type { Schemas } from '../../domain/records';
import { useWorkspace } from '../../store/hooks';
import { describeLastSync } from './descriptions';
import { useTeamReload } from './useTeam';

interface DeviceRowProps {
  device: Schemas['MemberDevice'];
  userName: string;
}

export function DeviceRow({ device, userName }: DeviceRowProps): ReactNode {
  const { t } = useTranslation();
  const workspace = useWorkspace();
  const reloadTeam = useTeamReload();
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const { id, name, lastSyncAt, isSignedIn } = device;

  function renderTrailing(): ReactNode {
    if (id === workspace.getSession().deviceId) {
      return <Chip tone="brand" icon={Smartphone} label={t('team.thisPhone')} />;
    }
    if (!isSignedIn) return <Chip icon={LogOut} label={t('team.signedOut')} />;
    return (
      <Button
        variant="link"
        label={t('team.revoke')}
        accessibilityLabel={t('team.revokeDevice', { name })}
        onPress={() => setIsDialogOpen(true)}
      />
    );
  }

  return (
    <>
      <Row title={name} detail={describeLastSync(lastSyncAt)} trailing={renderTrailing()} />
      {isDialogOpen && (
        <ConfirmDialog
          title={t('team.revokeTitle', { name })}
          message={t('team.revokeMessage', { name: userName })}
          confirmLabel={t('team.revokeConfirm')}
          isDestructive
          onConfirm={() => revokeDevice(workspace, id).then(reloadTeam)}
          onClose={() => setIsDialogOpen(false)}
        />
      )}
    </>
  );
}
