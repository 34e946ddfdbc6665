import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { RowGroup } from '../../components/cards/Card';
import { Disc } from '../../components/cards/Disc';
import { Row } from '../../components/cards/Row';
import { Screen } from '../../components/navigation/Screen';
import { TabHeader } from '../../components/navigation/TabHeader';
import { useAccount, useWorkspace } from '../../store/hooks';

export function SettingsScreen(): ReactNode {
  const { t } = useTranslation();
  const { displayName, role } = useAccount();
  const { sync } = useWorkspace();
  return (
    <Screen header={<TabHeader title={displayName} subtitle={t(`terms.role.${role}`)} />}>
      <RowGroup>
        <Row
          title={t('sync.syncNow')}
          leading={<Disc icon={RefreshCw} tone="brand" size={40} />}
          onPress={sync.syncNow}
        />
      </RowGroup>
    </Screen>
  );
}
