import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/buttons/Button';
import { useAppNavigation } from '../../components/navigation/useAppNavigation';
import { useAppSelector, useWorkspace } from '../../store/hooks';
import { useAsyncAction } from '../../store/useAsyncAction';
import { getSyncCondition } from '../../sync/syncStatus';

/** "Sync now" stays beside "Sign in again", because reactivation makes the old token valid. */
export function SyncButtons(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const isExpired = useAppSelector((state) => getSyncCondition(state.sync) === 'expired');
  const sync = useAsyncAction(useWorkspace().sync.syncNow);
  return (
    <>
      <Button
        variant={isExpired ? 'secondary' : 'primary'}
        icon={isExpired ? undefined : RefreshCw}
        label={t('sync.syncNow')}
        isWide={!isExpired}
        isBusy={sync.isRunning}
        onPress={sync.run}
      />
      {isExpired && (
        <Button label={t('sync.signIn')} isWide onPress={() => navigation.navigate('SignIn')} />
      )}
    </>
  );
}
