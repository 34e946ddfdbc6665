import Send from 'lucide-react-native/icons/send';
import { type ReactNode, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { publishEvent } from '../../../commands/events/publishEvent';
import { Button } from '../../../components/buttons/Button';
import { EmptyListText } from '../../../components/feedback/EmptyListText';
import { FallbackScreen } from '../../../components/navigation/FallbackScreen';
import { Header } from '../../../components/navigation/Header';
import { ListScreen } from '../../../components/navigation/ListScreen';
import type { ScreenProps } from '../../../components/navigation/types';
import { SectionTitle } from '../../../components/text/SectionTitle';
import { findEventOverview } from '../../../database/eventsPlanning';
import type { StoredEvent } from '../../../domain/planning/eventPlan';
import { isEventEditable } from '../../../domain/planning/eventRules';
import { readEventPlan } from '../../../domain/planning/planLines';
import { useWorkspace } from '../../../store/hooks';
import { useAsyncAction } from '../../../store/useAsyncAction';
import { useDatabaseQuery } from '../../../store/useQuery';
import { EventMenu } from './EventMenu';
import { EventSummary } from './EventSummary';
import { LineCard } from './LineRow';

export function EventScreen({ navigation, route }: ScreenProps<'Event'>): ReactNode {
  const { t } = useTranslation();
  const workspace = useWorkspace();
  const { eventId } = route.params;
  const query = useDatabaseQuery(findEventOverview, eventId);
  const overview = query.data;
  const lines = useMemo(() => (overview ? readEventPlan(overview).lines : []), [overview]);
  const publish = useAsyncAction((storedEvent: StoredEvent) =>
    publishEvent(workspace, storedEvent),
  );
  if (!overview) return <FallbackScreen title={t('projects.event.title')} query={query} />;

  const { event, project, locations } = overview;
  const footer = (
    <>
      {isEventEditable(event) && !project.archived && (
        <Button
          variant="secondary"
          label={t('projects.eventEditor.editTitle')}
          onPress={() => {
            publish.clearError();
            navigation.navigate('EventEditor', { projectId: project.id, eventId });
          }}
        />
      )}
      {event.status === 'draft' ? (
        <Button
          icon={Send}
          label={t('projects.event.publish')}
          isWide
          isDisabled={project.archived}
          isBusy={publish.isRunning}
          onPress={() => publish.run(overview)}
        />
      ) : (
        <Button
          label={t('projects.event.fieldWork')}
          isWide
          onPress={() => navigation.navigate('EventRun', { eventId })}
        />
      )}
    </>
  );
  return (
    <ListScreen
      header={
        <Header
          title={event.name}
          subtitle={project.name}
          action={<EventMenu overview={overview} />}
        />
      }
      footer={footer}
      actions={[publish]}
      onRefresh={workspace.sync.syncNow}
      query={query}
      items={lines.map((line, index) => ({ id: String(index), line }))}
      renderItem={({ line }) => (
        <LineCard line={line} eventLocations={locations} lengthUnit={project.lengthUnit} />
      )}
      emptyState={<EmptyListText text={t('projects.event.noBottles')} />}
    >
      <EventSummary overview={overview} lines={lines} />
      <SectionTitle title={t('projects.plan.title')} />
    </ListScreen>
  );
}
