import Gauge from 'lucide-react-native/icons/gauge';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/buttons/Button';
import { EmptyState } from '../../../components/feedback/EmptyState';
import { Header } from '../../../components/navigation/Header';
import { ListScreen } from '../../../components/navigation/ListScreen';
import type { ScreenProps } from '../../../components/navigation/types';
import { listReadingGroups } from '../../../domain/readings/readingGroups';
import { joinDetails } from '../../../domain/text';
import { useWorkspace } from '../../../store/hooks';
import { useLocationReadings } from '../useLocationReadings';
import { ReadingCard } from './ReadingCard';

export function ReadingsScreen({ navigation, route }: ScreenProps<'Readings'>): ReactNode {
  const { t } = useTranslation();
  const { sync } = useWorkspace();
  const query = useLocationReadings(route.params);
  const records = query.data ?? undefined;
  const footer = records && (
    <>
      {records.readings.some((reading) => reading.purgeRowId !== null) && (
        <Button
          variant="secondary"
          label={t('readings.purge.title')}
          onPress={() => navigation.navigate('PurgeLog', route.params, { pop: true })}
        />
      )}
      <Button
        label={t('readings.add.title')}
        isWide
        onPress={() => navigation.navigate('AddReading', route.params, { pop: true })}
      />
    </>
  );
  return (
    <ListScreen
      header={
        <Header
          title={t('readings.list.title')}
          subtitle={joinDetails(records?.location.name, records?.event.name)}
        />
      }
      query={query}
      items={records && listReadingGroups(records.readings)}
      renderItem={(group) => <ReadingCard records={records!} group={group} />}
      emptyState={
        <EmptyState
          icon={Gauge}
          title={t('readings.list.emptyTitle')}
          message={t('readings.list.emptyMessage')}
        />
      }
      footer={footer}
      onRefresh={sync.syncNow}
    />
  );
}
