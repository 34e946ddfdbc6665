import LogOut from 'lucide-react-native/icons/log-out';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/buttons/Button';
import { useAppNavigation } from '../../components/navigation/useAppNavigation';
import { ConfirmDialog } from '../../components/sheets/ConfirmDialog';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { signOut } from '../../store/sessionThunks';

export function SignOutButton(): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const count = useAppSelector(({ sync }) => sync.pendingCount + sync.failedCount);
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const hasUnsyncedWork = count > 0;

  function openOutbox(): void {
    setIsDialogOpen(false);
    navigation.navigate('Outbox');
  }

  return (
    <>
      <Button
        variant="secondary"
        icon={LogOut}
        label={t('settings.signOut')}
        onPress={() => setIsDialogOpen(true)}
      />
      {isDialogOpen && (
        <ConfirmDialog
          title={t(hasUnsyncedWork ? 'settings.unsyncedTitle' : 'settings.signOutTitle')}
          message={
            hasUnsyncedWork
              ? t('settings.unsyncedMessage', { count })
              : t('settings.signOutMessage')
          }
          confirmLabel={t(hasUnsyncedWork ? 'settings.unsyncedConfirm' : 'settings.signOutConfirm')}
          isDestructive={hasUnsyncedWork}
          onConfirm={() => dispatch(signOut({ isDataLossConfirmed: hasUnsyncedWork }))}
          onClose={() => setIsDialogOpen(false)}
        >
          {hasUnsyncedWork && <Button label={t('settings.viewUnsynced')} onPress={openOutbox} />}
        </ConfirmDialog>
      )}
    </>
  );
}
