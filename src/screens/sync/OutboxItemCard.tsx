import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { exportItem } from '../../commands/outbox/exportItem';
import { retryItem } from '../../commands/outbox/retryItem';
import { Button } from '../../components/buttons/Button';
import { RowGroup } from '../../components/cards/Card';
import { Chip } from '../../components/cards/Chip';
import { Row } from '../../components/cards/Row';
import { describeErrorCode } from '../../components/feedback/describeError';
import { ErrorNotice } from '../../components/feedback/ErrorNotice';
import { AppText } from '../../components/text/AppText';
import type { OutboxItem } from '../../database/outbox';
import { formatDateTime, getDeviceTimeZone } from '../../domain/times';
import { useWorkspace } from '../../store/hooks';
import { useAsyncAction } from '../../store/useAsyncAction';

export function OutboxItemCard({ item }: { item: OutboxItem }): ReactNode {
  const { t } = useTranslation();
  const workspace = useWorkspace();
  const retry = useAsyncAction(() => retryItem(workspace, item.id));
  const share = useAsyncAction(() => exportItem(workspace, item));
  const title = t(`actions.${item.payload.action}`);
  const refusal = item.state === 'failed' ? item.lastError : null;
  const chip = refusal ? (
    <Chip tone="danger" icon={CircleAlert} label={t('sync.failed')} />
  ) : (
    <Chip icon={Clock} label={t('sync.waiting')} />
  );
  return (
    <RowGroup>
      <Row title={title} detail={item.summary} trailing={chip}>
        <AppText variant="caption" color="muted">
          {formatDateTime(item.createdAt, getDeviceTimeZone())}
        </AppText>
      </Row>
      {refusal && (
        <View className="gap-3 py-3">
          <AppText variant="detail" color="danger">
            {describeErrorCode(refusal.code)}
          </AppText>
          <ErrorNotice source={retry} />
          <ErrorNotice source={share} />
          <View className="flex-row gap-2.5">
            <Button
              variant="secondary"
              label={t('sync.export')}
              accessibilityLabel={t('sync.exportItem', { title })}
              isWide
              onPress={share.run}
            />
            <Button
              label={t('sync.retry')}
              accessibilityLabel={t('sync.retryItem', { title })}
              isWide
              onPress={retry.run}
            />
          </View>
        </View>
      )}
    </RowGroup>
  );
}
