import Archive from 'lucide-react-native/icons/archive';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/buttons/Button';
import { EmptyListText } from '../../../components/feedback/EmptyListText';
import { Notice } from '../../../components/feedback/Notice';
import { PillToggle } from '../../../components/fields/PillToggle';
import { SearchField } from '../../../components/fields/SearchField';
import { SiteMap } from '../../../components/map/SiteMap';
import { ListScreen } from '../../../components/navigation/ListScreen';
import type { ScreenFrameProps } from '../../../components/navigation/ScreenFrame';
import { useAppNavigation } from '../../../components/navigation/useAppNavigation';
import type { ProjectOverview } from '../../../database/projects';
import { getCoordinates } from '../../../domain/position';
import type { Location, SamplingEvent } from '../../../domain/records';
import { matchesSearch } from '../../../domain/text';
import { useWorkspace } from '../../../store/hooks';
import type { QueryResult } from '../../../store/useQuery';
import { EventCard } from './EventCard';
import { LocationCard } from './LocationCard';
import { ProjectTiles } from './ProjectTiles';

interface ProjectContentsProps extends ScreenFrameProps {
  query: QueryResult<unknown>;
  overview: ProjectOverview;
}

/** The map, events and locations of a project that has any. */
export function ProjectContents({ overview, ...screenProps }: ProjectContentsProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { sync } = useWorkspace();
  const { project, locations, events, countsByEventId } = overview;
  const [view, setView] = useState<'events' | 'locations'>(
    events.length > 0 ? 'events' : 'locations',
  );
  const [searchText, setSearchText] = useState('');
  const matches = locations.filter(({ name, shortCode, notes }) =>
    matchesSearch(searchText, name, shortCode, notes),
  );
  const openLocation = (locationId?: string): void =>
    navigation.navigate('LocationEditor', { projectId: project.id, locationId });

  const planningButtons = (
    <>
      {view === 'locations' && (
        <Button
          variant="secondary"
          label={t('projects.locationEditor.newTitle')}
          onPress={openLocation}
        />
      )}
      <Button
        icon={Plus}
        label={t('projects.eventEditor.newTitle')}
        isWide
        onPress={() => {
          setView('events');
          navigation.navigate('EventEditor', { projectId: project.id });
        }}
      />
    </>
  );
  return (
    <ListScreen<SamplingEvent | Location>
      {...screenProps}
      footer={screenProps.footer || planningButtons}
      onRefresh={sync.syncNow}
      items={view === 'events' ? events : matches}
      renderItem={(item) =>
        'status' in item ? (
          <EventCard event={item} counts={countsByEventId[item.id]} />
        ) : (
          <LocationCard location={item} onPress={() => openLocation(item.id)} />
        )
      }
      emptyState={
        view === 'events' ? (
          <EmptyListText text={t('projects.project.noEventsMessage')} />
        ) : (
          <EmptyListText
            text={t(
              locations.length > 0 ? 'common.noMatches' : 'projects.project.noLocationsMessage',
            )}
          />
        )
      }
    >
      {project.archived && (
        <Notice
          icon={Archive}
          title={t('projects.project.archivedTitle')}
          message={t('projects.project.downloadedMessage')}
        />
      )}
      {locations.some(getCoordinates) && (
        <SiteMap
          pins={locations}
          outline={project.siteOutline}
          lengthUnit={project.lengthUnit}
          onPinPress={openLocation}
        />
      )}
      <ProjectTiles project={project} />
      <PillToggle
        options={[
          { value: 'events', label: t('projects.project.events', { total: events.length }) },
          {
            value: 'locations',
            label: t('projects.project.locations', { total: locations.length }),
          },
        ]}
        value={view}
        onChange={(newView) => {
          setSearchText('');
          setView(newView);
        }}
      />
      {view === 'locations' && (
        <SearchField label={t('projects.project.searchLocations')} onSearch={setSearchText} />
      )}
    </ListScreen>
  );
}
