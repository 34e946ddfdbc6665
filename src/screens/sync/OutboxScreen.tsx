import CloudCheck from 'lucide-react-native/icons/cloud-check';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/buttons/Button';
import { EmptyState } from '../../components/feedback/EmptyState';
import { Notice } from '../../components/feedback/Notice';
import { Header } from '../../components/navigation/Header';
import { ListScreen } from '../../components/navigation/ListScreen';
import { listUnsyncedItems } from '../../database/outbox';
import { useAppSelector, useWorkspace } from '../../store/hooks';
import { useDatabaseQuery } from '../../store/useQuery';
import { getSyncCondition } from '../../sync/syncStatus';
import { OutboxItemCard } from './OutboxItemCard';

export function OutboxScreen(): ReactNode {
  const { t } = useTranslation();
  const { sync } = useWorkspace();
  const status = useAppSelector((state) => state.sync);
  const query = useDatabaseQuery(listUnsyncedItems);
  const condition = getSyncCondition(status);
  return (
    <ListScreen
      header={<Header title={t('sync.title')} />}
      query={query}
      items={query.data}
      renderItem={(item) => <OutboxItemCard item={item} />}
      emptyState={
        <EmptyState
          icon={CloudCheck}
          title={t('sync.allSyncedTitle')}
          message={t('sync.allSyncedMessage')}
        />
      }
      onRefresh={sync.syncNow}
      footer={
        <Button
          icon={RefreshCw}
          label={t('sync.syncNow')}
          isWide
          isBusy={status.isSyncing}
          onPress={sync.syncNow}
        />
      }
    >
      {condition && <Notice message={t(`sync.stateMessage.${condition}`)} />}
    </ListScreen>
  );
}
