import CloudCheck from 'lucide-react-native/icons/cloud-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../components/feedback/EmptyState';
import { Notice } from '../../components/feedback/Notice';
import { Header } from '../../components/navigation/Header';
import { ListScreen } from '../../components/navigation/ListScreen';
import { listUnsyncedItems, type OutboxItem } from '../../database/outbox';
import { listUnsyncedUploads, type PhotoUpload } from '../../database/photoUploads';
import type { SqlExecutor } from '../../services/sqlite/SqlDatabase';
import { useAppSelector, useWorkspace } from '../../store/hooks';
import { useDatabaseQuery } from '../../store/useQuery';
import { getSyncCondition } from '../../sync/syncStatus';
import { UploadCard } from '../photos/UploadCards';
import { OutboxItemCard } from './OutboxItemCard';
import { SyncButtons } from './SyncButtons';

async function listUnsyncedWork(executor: SqlExecutor): Promise<(OutboxItem | PhotoUpload)[]> {
  const work = [...(await listUnsyncedItems(executor)), ...(await listUnsyncedUploads(executor))];
  return ['failed', 'pending'].flatMap((state) => work.filter((item) => item.state === state));
}

export function OutboxScreen(): ReactNode {
  const { t } = useTranslation();
  const { sync } = useWorkspace();
  const status = useAppSelector((state) => state.sync);
  const query = useDatabaseQuery(listUnsyncedWork);
  const condition = getSyncCondition(status);
  const count = status.pendingCount + status.failedCount;
  return (
    <ListScreen
      header={
        <Header title={t('sync.title')} subtitle={count > 0 && t('sync.itemCount', { count })} />
      }
      hidesSyncBanner
      query={query}
      items={query.data}
      renderItem={(item) =>
        'payload' in item ? <OutboxItemCard item={item} /> : <UploadCard upload={item} />
      }
      emptyState={
        <EmptyState
          icon={CloudCheck}
          title={t('sync.allSyncedTitle')}
          message={t('sync.allSyncedMessage')}
        />
      }
      onRefresh={sync.syncNow}
      footer={<SyncButtons />}
    >
      {condition && (
        <Notice
          tone={condition === 'expired' || condition === 'failed' ? 'warning' : 'neutral'}
          title={t(`sync.state.${condition}`)}
          message={t(`sync.stateMessage.${condition}`)}
        />
      )}
    </ListScreen>
  );
}
