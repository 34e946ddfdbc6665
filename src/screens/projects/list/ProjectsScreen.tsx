import BookOpenText from 'lucide-react-native/icons/book-open-text';
import FolderPlus from 'lucide-react-native/icons/folder-plus';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AddButton } from '../../../components/buttons/AddButton';
import { Button } from '../../../components/buttons/Button';
import { IconButton } from '../../../components/buttons/IconButton';
import { EmptyListText } from '../../../components/feedback/EmptyListText';
import { EmptyState } from '../../../components/feedback/EmptyState';
import { PillToggle } from '../../../components/fields/PillToggle';
import { SearchField } from '../../../components/fields/SearchField';
import { ListScreen } from '../../../components/navigation/ListScreen';
import { TabHeader } from '../../../components/navigation/TabHeader';
import { useAppNavigation } from '../../../components/navigation/useAppNavigation';
import { findPortfolio } from '../../../database/projects';
import { matchesSearch } from '../../../domain/text';
import { useWorkspace } from '../../../store/hooks';
import { useDatabaseQuery } from '../../../store/useQuery';
import { FirstProjectIntro } from './FirstProjectIntro';
import { ProjectCard } from './ProjectCard';
import { SetupChecklist } from './SetupChecklist';

export function ProjectsScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { sync } = useWorkspace();
  const query = useDatabaseQuery(findPortfolio);
  const [searchText, setSearchText] = useState('');
  const [view, setView] = useState<'active' | 'archived'>('active');

  const projects = query.data?.projects ?? [];
  const activeProjects = projects.filter((project) => !project.archived);
  const archivedProjects = projects.filter((project) => project.archived);
  const visibleProjects =
    view === 'archived' && archivedProjects.length > 0 ? archivedProjects : activeProjects;
  const matches = visibleProjects.filter(({ name, client, shortCode, siteAddress }) =>
    matchesSearch(searchText, name, client, shortCode, siteAddress),
  );

  const newProjectProps = {
    label: t('projects.projectEditor.newTitle'),
    onPress: () => navigation.navigate('ProjectEditor', {}),
  };
  const isEmpty = visibleProjects.length === 0;

  function renderEmptyState(): ReactElement | null {
    if (projects.length === 0) return null;
    if (!isEmpty) return <EmptyListText text={t('common.noMatches')} />;
    return (
      <EmptyState
        icon={FolderPlus}
        title={t('projects.list.noActiveTitle')}
        message={t('projects.list.noActiveMessage')}
      />
    );
  }

  return (
    <ListScreen
      header={
        <TabHeader
          title={t('terms.tab.Projects')}
          subtitle={query.data?.organizationName}
          action={
            <IconButton
              icon={BookOpenText}
              label={t('projects.catalog.title')}
              onPress={() => navigation.navigate('Catalog')}
            />
          }
        />
      }
      // Before the first pull the list is loading, not removed.
      query={{ ...query, data: query.data ?? undefined }}
      items={query.data ? matches : undefined}
      renderItem={(project) => <ProjectCard project={project} />}
      emptyState={renderEmptyState()}
      floatingButton={!isEmpty && <AddButton {...newProjectProps} />}
      footer={query.data && isEmpty && <Button {...newProjectProps} icon={Plus} isWide />}
      onRefresh={sync.syncNow}
    >
      {query.data && projects.length === 0 && <FirstProjectIntro />}
      {query.data && (
        <SetupChecklist
          completedSteps={query.data.completedSteps}
          projectId={activeProjects[0]?.id}
          draftEventId={query.data.draftEventId}
        />
      )}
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
