import Package from 'lucide-react-native/icons/package';
import ScanLine from 'lucide-react-native/icons/scan-line';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AddButton } from '../../../components/buttons/AddButton';
import { IconButton } from '../../../components/buttons/IconButton';
import { EmptyState } from '../../../components/feedback/EmptyState';
import { TabHeader } from '../../../components/navigation/TabHeader';
import { useAppNavigation } from '../../../components/navigation/useAppNavigation';
import { MANAGER_ROLES } from '../../../domain/roles';
import { useAccount } from '../../../store/hooks';
import { CoolerList } from './CoolerList';

export function CoolersScreen(): ReactNode {
  const { t } = useTranslation();
  const { navigate } = useAppNavigation();
  // Managers have no Scan tab.
  const scanButton = MANAGER_ROLES.includes(useAccount().role) && (
    <IconButton icon={ScanLine} label={t('terms.tab.Scan')} onPress={() => navigate('ScanCode')} />
  );
  return (
    <CoolerList
      header={
        <TabHeader
          title={t('terms.tab.Coolers')}
          subtitle={t('coolers.subtitle')}
          action={scanButton}
        />
      }
      activeLabelKey="coolers.active"
      emptyState={
        <EmptyState
          icon={Package}
          title={t('coolers.emptyTitle')}
          message={t('coolers.emptyMessage')}
        />
      }
      floatingButton={
        <AddButton label={t('coolers.new')} onPress={() => navigate('NewCooler', {})} />
      }
    />
  );
}
