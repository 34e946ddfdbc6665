import ScanLine from 'lucide-react-native/icons/scan-line';
import Truck from 'lucide-react-native/icons/truck';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/buttons/Button';
import { EmptyState } from '../../components/feedback/EmptyState';
import { TabHeader } from '../../components/navigation/TabHeader';
import { useAppNavigation } from '../../components/navigation/useAppNavigation';
import { findLab } from '../../database/organization';
import { useAccount } from '../../store/hooks';
import { useDatabaseQuery } from '../../store/useQuery';
import { CoolerList } from '../coolers/list/CoolerList';

export function LabHomeScreen(): ReactNode {
  const { t } = useTranslation();
  const { navigate } = useAppNavigation();
  const lab = useDatabaseQuery(findLab, useAccount().labId).data;
  return (
    <CoolerList
      header={<TabHeader title={lab?.name ?? t('coolers.lab')} subtitle={t('lab.subtitle')} />}
      activeLabelKey="lab.incoming"
      emptyState={
        <EmptyState icon={Truck} title={t('lab.emptyTitle')} message={t('lab.emptyMessage')} />
      }
      footer={
        <Button
          icon={ScanLine}
          label={t('lab.scanSeal')}
          isWide
          onPress={() => navigate('ScanCode')}
        />
      }
    />
  );
}
