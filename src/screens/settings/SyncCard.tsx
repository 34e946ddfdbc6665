import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { RowGroup } from '../../components/cards/Card';
import { Disc } from '../../components/cards/Disc';
import { Row } from '../../components/cards/Row';
import { useAppNavigation } from '../../components/navigation/useAppNavigation';
import { useAppSelector } from '../../store/hooks';
import { getSyncCondition } from '../../sync/syncStatus';
import { SyncButtons } from '../sync/SyncButtons';
import { describeLastSync } from '../team/descriptions';

export function SyncCard(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const lastSyncTime = useAppSelector(({ sync }) => sync.lastSyncTime);
  const condition = useAppSelector(
    ({ sync }) => getSyncCondition(sync) ?? (sync.lastSyncTime ? null : 'syncing'),
  );
  return (
    <RowGroup>
      <View className="pb-4 pt-1">
        <Row
          title={t(condition ? `sync.state.${condition}` : 'settings.upToDate')}
          detail={describeLastSync(lastSyncTime)}
          leading={
            <Disc
              icon={condition ? CloudAlert : CloudCheck}
              tone={condition ? 'warning' : 'success'}
              size={40}
            />
          }
          onPress={() => navigation.navigate('Outbox')}
          accessibilityLabel={t('settings.syncStatus', { status: describeLastSync(lastSyncTime) })}
        />
        <View className="flex-row gap-2.5">
          <SyncButtons />
        </View>
      </View>
    </RowGroup>
  );
}
