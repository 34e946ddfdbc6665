import FlaskConical from 'lucide-react-native/icons/flask-conical';
import FolderPlus from 'lucide-react-native/icons/folder-plus';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AddButton } from '../../../components/buttons/AddButton';
import { IconButton } from '../../../components/buttons/IconButton';
import { EmptyState } from '../../../components/feedback/EmptyState';
import { PillToggle } from '../../../components/fields/PillToggle';
import { SearchField } from '../../../components/fields/SearchField';
import { ListScreen } from '../../../components/navigation/ListScreen';
import { TabHeader } from '../../../components/navigation/TabHeader';
import { useAppNavigation } from '../../../components/navigation/useAppNavigation';
import { findOrganizationSummary } from '../../../database/organization';
import { listProjectSummaries } from '../../../database/projects';
import { matchesSearch } from '../../../domain/text';
import { useWorkspace } from '../../../store/hooks';
import { useDatabaseQuery } from '../../../store/useQuery';
import { EmptyListText } from '../shared/EmptyListText';
import { ProjectCard } from './ProjectCard';
import { SetupChecklist } from './SetupChecklist';

export function ProjectsScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { sync } = useWorkspace();
  const query = useDatabaseQuery(listProjectSummaries);
  const { data: organization } = useDatabaseQuery(findOrganizationSummary);
  const [searchText, setSearchText] = useState('');
  const [view, setView] = useState<'active' | 'archived'>('active');

  const projects = query.data ?? [];
  const activeProjects = projects.filter((project) => !project.archived);
  const archivedProjects = projects.filter((project) => project.archived);
  const visibleProjects =
    view === 'archived' && archivedProjects.length > 0 ? archivedProjects : activeProjects;
  const matches = visibleProjects.filter(({ name, client, shortCode, siteAddress }) =>
    matchesSearch(searchText, name, client, shortCode, siteAddress),
  );

  const emptyKind = projects.length === 0 ? 'empty' : 'noActive';
  const emptyState = (
    <EmptyState
      icon={FolderPlus}
      title={t(`projects.list.${emptyKind}Title`)}
      message={t(`projects.list.${emptyKind}Message`)}
    />
  );
  return (
    <ListScreen
      header={
        <TabHeader
          title={t('terms.tab.Projects')}
          subtitle={organization?.name}
          action={
            <IconButton
              icon={FlaskConical}
              label={t('projects.catalog.title')}
              onPress={() => navigation.navigate('Catalog')}
            />
          }
        />
      }
      query={query}
      items={query.data && matches}
      renderItem={(project) => <ProjectCard project={project} />}
      emptyState={
        visibleProjects.length > 0 ? <EmptyListText text={t('common.noMatches')} /> : emptyState
      }
      floatingButton={
        <AddButton
          label={t('projects.projectEditor.newTitle')}
          onPress={() => navigation.navigate('ProjectEditor', {})}
        />
      }
      onRefresh={sync.syncNow}
    >
      <SetupChecklist projectId={activeProjects[0]?.id} />
      {projects.length > 1 && (
        <SearchField label={t('projects.list.search')} onSearch={setSearchText} />
      )}
      {archivedProjects.length > 0 && (
        <PillToggle<typeof view>
          options={[
            { value: 'active', label: t('projects.list.active', { total: activeProjects.length }) },
            {
              value: 'archived',
              label: t('projects.list.archived', { total: archivedProjects.length }),
            },
          ]}
          value={view}
          onChange={setView}
        />
      )}
    </ListScreen>
  );
}
