import Package from 'lucide-react-native/icons/package';
import ScanLine from 'lucide-react-native/icons/scan-line';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/buttons/Button';
import { EmptyState } from '../../components/feedback/EmptyState';
import { TabHeader } from '../../components/navigation/TabHeader';
import { useAppNavigation } from '../../components/navigation/useAppNavigation';
import { useAccount } from '../../store/hooks';
import { CoolerList } from '../coolers/list/CoolerList';

export function CourierHomeScreen(): ReactNode {
  const { t } = useTranslation();
  const { navigate } = useAppNavigation();
  return (
    <CoolerList
      header={<TabHeader title={t('lab.courier.title')} subtitle={useAccount().displayName} />}
      emptyState={
        <EmptyState
          icon={Package}
          title={t('lab.courier.emptyTitle')}
          message={t('lab.courier.emptyMessage')}
        />
      }
      footer={
        <Button
          icon={ScanLine}
          label={t('lab.courier.scan')}
          isWide
          onPress={() => navigate('ScanCode')}
        />
      }
    />
  );
}
