import FlaskConical from 'lucide-react-native/icons/flask-conical';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/buttons/Button';
import { Disc } from '../../components/cards/Disc';
import { RowCard } from '../../components/cards/Row';
import { EmptyState } from '../../components/feedback/EmptyState';
import { Header } from '../../components/navigation/Header';
import { ListScreen } from '../../components/navigation/ListScreen';
import type { ScreenProps } from '../../components/navigation/types';
import { AppText } from '../../components/text/AppText';
import { listLabs } from '../../database/organization';
import { useWorkspace } from '../../store/hooks';
import { useDatabaseQuery } from '../../store/useQuery';

export function LabsScreen({ navigation }: ScreenProps<'Labs'>): ReactNode {
  const { t } = useTranslation();
  const { sync } = useWorkspace();
  const query = useDatabaseQuery(listLabs);
  return (
    <ListScreen
      header={<Header title={t('team.labs')} />}
      query={query}
      items={query.data}
      renderItem={(lab) => (
        <RowCard
          title={lab.name}

          leading={<Disc icon={FlaskConical} tone="brand" />}
          onPress={() => navigation.navigate('LabEditor', { labId: lab.id })}
        >
          <AppText variant="detail" color="muted" numberOfLines={1} ellipsizeMode="middle">
            {lab.contactEmail}
          </AppText>
        </RowCard>
      )}
      emptyState={
        <EmptyState
          icon={FlaskConical}
          title={t('team.noLabsTitle')}
          message={t('team.noLabsMessage')}
        />
      }
      onRefresh={sync.syncNow}
      footer={
        <Button
          icon={Plus}
          label={t('team.addLab')}
          isWide
          onPress={() => navigation.navigate('LabEditor', {})}
        />
      }
    />
  );
}
