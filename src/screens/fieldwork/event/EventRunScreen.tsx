import CircleCheck from 'lucide-react-native/icons/circle-check';
import MapPin from 'lucide-react-native/icons/map-pin';
import { type ReactNode, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/buttons/Button';
import { Notice } from '../../../components/feedback/Notice';
import { PillToggle } from '../../../components/fields/PillToggle';
import { SiteMap } from '../../../components/map/SiteMap';
import { FallbackScreen } from '../../../components/navigation/FallbackScreen';
import { Header } from '../../../components/navigation/Header';
import { ListScreen } from '../../../components/navigation/ListScreen';
import type { ScreenProps } from '../../../components/navigation/types';
import { useAppNavigation } from '../../../components/navigation/useAppNavigation';
import { usePosition } from '../../../components/position/usePosition';
import { type EventRun, findEventRun } from '../../../database/fieldworkEvents';
import { isEventOpen } from '../../../domain/fieldwork/agenda';
import { findWorkBlocker } from '../../../domain/fieldwork/collection';
import { describeDistance } from '../../../domain/fieldwork/descriptions';
import { findNextLocation } from '../../../domain/fieldwork/progress';
import { getCoordinates } from '../../../domain/position';
import { useAccount, useWorkspace } from '../../../store/hooks';
import { type QueryResult, useDatabaseQuery } from '../../../store/useQuery';
import { BlockerNotice } from '../BlockerNotice';
import { EventAddButton } from './EventAddButton';
import { EventInstructions } from './EventInstructions';
import { EventMenu } from './EventMenu';
import { WorkItemCard } from './WorkItemCard';
import { partitionWorkItems } from './workItems';

function EventRunList({ run, query }: { run: EventRun; query: QueryResult<unknown> }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { sync } = useWorkspace();
  const { stamp } = usePosition();
  const { event, project, progress } = run;
  const eventId = event.id;
  const blocker = findWorkBlocker(run, useAccount());
  const [view, setView] = useState<'toDo' | 'done'>(event.status === 'completed' ? 'done' : 'toDo');
  const items = useMemo(() => partitionWorkItems(progress), [progress]);
  const pins = useMemo(
    () => progress.locations.map(({ location, status }) => ({ ...location, status })),
    [progress],
  );
  const nextLocationId = findNextLocation(progress)?.location.id;
  const canFinish = blocker === null && isEventOpen(event);
  return (
    <ListScreen
      header={
        <Header
          title={event.name}
          subtitle={project.name}
          action={<EventMenu event={event} canFinish={canFinish} />}
        />
      }
      floatingButton={blocker === null && <EventAddButton eventId={eventId} />}
      footer={
        canFinish &&
        items.toDo.length === 0 && (
          <Button
            label={t('fieldwork.finish.title')}
            isWide
            onPress={() => navigation.navigate('FinishEvent', { eventId })}
          />
        )
      }
      query={query}
      onRefresh={sync.syncNow}
      items={items[view]}
      renderItem={(item) => (
        <WorkItemCard
          eventId={eventId}
          item={item}
          isNext={canFinish && item.id === nextLocationId}
          distanceText={item.location && describeDistance(stamp, item.location, project.lengthUnit)}
        />
      )}
      emptyState={
        view === 'toDo' ? (
          <Notice
            tone="success"
            icon={CircleCheck}
            title={t('fieldwork.event.allDoneTitle')}
            message={t('fieldwork.event.allDoneMessage')}
          />
        ) : (
          <Notice
            icon={MapPin}
            title={t('fieldwork.event.noneDoneTitle')}
            message={t('fieldwork.event.noneDoneMessage')}
          />
        )
      }
    >
      <BlockerNotice blocker={blocker} />
      <SiteMap
        pins={pins}
        outline={project.siteOutline}
        lengthUnit={project.lengthUnit}
        ownPosition={getCoordinates(stamp)}
        onPinPress={(locationId) => navigation.navigate('LocationWork', { eventId, locationId })}
      />
      {event.instructions !== '' && <EventInstructions text={event.instructions} />}
      <PillToggle<typeof view>
        options={(['toDo', 'done'] as const).map((value) => ({
          value,
          label: t(`fieldwork.event.${value}`, { count: items[value].length }),
        }))}
        value={view}
        onChange={setView}
      />
    </ListScreen>
  );
}

export function EventRunScreen({ route }: ScreenProps<'EventRun'>): ReactNode {
  const { t } = useTranslation();
  const query = useDatabaseQuery(findEventRun, route.params.eventId);
  if (!query.data) return <FallbackScreen title={t('fieldwork.event.title')} query={query} />;
  return <EventRunList run={query.data} query={query} />;
}
