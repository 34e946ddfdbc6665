import Flag from 'lucide-react-native/icons/flag';
import PackageOpen from 'lucide-react-native/icons/package-open';
import Printer from 'lucide-react-native/icons/printer';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { finishEvent } from '../../../commands/fieldwork/finishEvent';
import { Button } from '../../../components/buttons/Button';
import { Disc } from '../../../components/cards/Disc';
import { RowCard } from '../../../components/cards/Row';
import { EmptyState } from '../../../components/feedback/EmptyState';
import { FallbackScreen } from '../../../components/navigation/FallbackScreen';
import { Header } from '../../../components/navigation/Header';
import { ListScreen } from '../../../components/navigation/ListScreen';
import type { ScreenProps } from '../../../components/navigation/types';
import { AppText } from '../../../components/text/AppText';
import { findOpenWork } from '../../../database/fieldworkEvents';
import { useWorkspace } from '../../../store/hooks';
import { useAsyncAction } from '../../../store/useAsyncAction';
import { useDatabaseQuery } from '../../../store/useQuery';
import { WorkItemCard } from './WorkItemCard';
import { partitionWorkItems } from './workItems';

export function FinishEventScreen({ navigation, route }: ScreenProps<'FinishEvent'>): ReactNode {
  const { t } = useTranslation();
  const { eventId } = route.params;
  const workspace = useWorkspace();
  const query = useDatabaseQuery(findOpenWork, eventId);
  const finish = useAsyncAction(async () => {
    await finishEvent(workspace, eventId);
    workspace.services.haptics.signalSuccess();
    navigation.popToTop();
  });
  const title = t('fieldwork.finish.title');
  if (!query.data) return <FallbackScreen title={title} query={query} />;

  const { event, progress, unprintedSampleIds: sampleIds, unpackedCount } = query.data;
  const items = partitionWorkItems(progress).toDo;
  const hasOpenWork = items.length + sampleIds.length + unpackedCount > 0;
  return (
    <ListScreen
      header={<Header title={title} subtitle={event.name} />}
      actions={[finish]}
      footer={
        <Button
          label={hasOpenWork ? t('fieldwork.finish.anyway') : title}
          isWide
          isBusy={finish.isRunning}
          onPress={finish.run}
        />
      }
      query={query}
      items={items}
      renderItem={(item) => <WorkItemCard eventId={eventId} item={item} />}
      emptyState={
        hasOpenWork ? (
          <></>
        ) : (
          <EmptyState
            icon={Flag}
            title={t('fieldwork.finish.completeTitle')}
            message={t('fieldwork.finish.completeMessage')}
          />
        )
      }
    >
      {hasOpenWork && <AppText color="muted">{t('fieldwork.finish.openMessage')}</AppText>}
      {sampleIds.length > 0 && (
        <RowCard
          leading={<Disc icon={Printer} tone="warning" />}
          title={t('fieldwork.unprinted', { count: sampleIds.length })}
          onPress={() => navigation.navigate('PrintLabels', { sampleIds })}
        />
      )}
      {unpackedCount > 0 && (
        <RowCard
          leading={<Disc icon={PackageOpen} tone="warning" />}
          title={t('fieldwork.finish.unpacked', { count: unpackedCount })}
          onPress={() => navigation.navigate('NewCooler', { projectId: event.projectId })}
        />
      )}
    </ListScreen>
  );
}
