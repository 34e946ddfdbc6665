import Archive from 'lucide-react-native/icons/archive';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import CloudDownload from 'lucide-react-native/icons/cloud-download';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { setArchiveSubscription } from '../../../commands/projects/setArchiveSubscription';
import { updateProject } from '../../../commands/projects/updateProject';
import { Button } from '../../../components/buttons/Button';
import { EmptyState } from '../../../components/feedback/EmptyState';
import { FallbackScreen } from '../../../components/navigation/FallbackScreen';
import { Header } from '../../../components/navigation/Header';
import { Screen } from '../../../components/navigation/Screen';
import type { ScreenProps } from '../../../components/navigation/types';
import { findProjectOverview } from '../../../database/projects';
import { joinDetails } from '../../../domain/text';
import { useWorkspace } from '../../../store/hooks';
import { useAsyncAction } from '../../../store/useAsyncAction';
import { useDatabaseQuery } from '../../../store/useQuery';
import { ProjectContents } from './ProjectContents';
import { ProjectMenu } from './ProjectMenu';

export function ProjectScreen({ navigation, route }: ScreenProps<'Project'>): ReactNode {
  const { t } = useTranslation();
  const workspace = useWorkspace();
  const { projectId } = route.params;
  const query = useDatabaseQuery(findProjectOverview, projectId);
  const restore = useAsyncAction(() =>
    updateProject(workspace, { id: projectId, archived: false }),
  );
  const subscribe = useAsyncAction((isSubscribed: boolean) =>
    setArchiveSubscription(workspace, projectId, isSubscribed),
  );
  if (!query.data) return <FallbackScreen title={t('projects.project.title')} query={query} />;

  const { project, locations, events } = query.data;
  const hasRecords = locations.length + events.length > 0;
  const menu = (
    <ProjectMenu
      project={project}
      onRemoveDownload={project.archived && hasRecords ? () => subscribe.run(false) : null}
    />
  );
  const screenProps = {
    header: (
      <Header
        title={project.name}
        subtitle={joinDetails(project.client, project.shortCode)}
        action={menu}
      />
    ),
    actions: [restore, subscribe],
    footer: project.archived && (
      <Button
        icon={ArchiveRestore}
        label={t('projects.project.restore')}
        isWide
        onPress={restore.run}
      />
    ),
  };
  if (hasRecords) return <ProjectContents {...screenProps} query={query} overview={query.data} />;

  if (project.archived) {
    return (
      <Screen {...screenProps}>
        <EmptyState
          icon={Archive}
          title={t('projects.project.archivedTitle')}
          message={t('projects.project.archivedMessage')}
        >
          <Button
            variant="secondary"
            icon={CloudDownload}
            label={t('projects.project.download')}
            isBusy={subscribe.isRunning}
            onPress={() => subscribe.run(true)}
          />
        </EmptyState>
      </Screen>
    );
  }
  const footer = (
    <>
      <Button
        variant="secondary"
        label={t('projects.project.import')}
        onPress={() => navigation.navigate('ImportLocations', { projectId })}
      />
      <Button
        label={t('projects.locationEditor.newTitle')}
        isWide
        onPress={() => navigation.navigate('LocationEditor', { projectId })}
      />
    </>
  );
  return (
    <Screen {...screenProps} footer={footer} onRefresh={workspace.sync.syncNow}>
      <EmptyState
        icon={MapPin}
        title={t('projects.project.noLocationsTitle')}
        message={t('projects.project.noLocationsMessage')}
      />
    </Screen>
  );
}
