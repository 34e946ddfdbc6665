import Archive from 'lucide-react-native/icons/archive';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Pencil from 'lucide-react-native/icons/pencil';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { updateProject } from '../../../commands/projects/updateProject';
import { useAppNavigation } from '../../../components/navigation/useAppNavigation';
import { ConfirmDialog } from '../../../components/sheets/ConfirmDialog';
import { MenuButton } from '../../../components/sheets/MenuSheet';
import type { Project } from '../../../domain/records';
import { useWorkspace } from '../../../store/hooks';

interface ProjectMenuProps {
  project: Project;
  /** Null unless an archived project's records are on the phone. */
  onRemoveDownload: (() => void) | null;
}

export function ProjectMenu({ project, onRemoveDownload }: ProjectMenuProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const workspace = useWorkspace();
  const [isArchiving, setIsArchiving] = useState(false);
  const params = { projectId: project.id };
  return (
    <>
      <MenuButton
        title={project.name}
        items={[
          {
            icon: Pencil,
            label: t('projects.projectEditor.editTitle'),
            onPress: () => navigation.navigate('ProjectEditor', params),
          },
          !project.archived && {
            icon: SlidersHorizontal,
            label: t('projects.project.purgeCriteria'),
            onPress: () => navigation.navigate('PurgeCriteria', params),
          },
          !project.archived && {
            icon: Archive,
            label: t('projects.project.archive'),
            onPress: () => setIsArchiving(true),
          },
          onRemoveDownload !== null && {
            icon: CloudOff,
            label: t('projects.project.removeDownload'),
            onPress: onRemoveDownload,
          },
        ]}
      />
      {isArchiving && (
        <ConfirmDialog
          title={t('projects.project.archiveTitle', { name: project.name })}
          message={t('projects.project.archiveMessage')}
          confirmLabel={t('projects.project.archive')}
          onConfirm={() =>
            updateProject(workspace, { id: project.id, archived: true }).then(navigation.goBack)
          }
          onClose={() => setIsArchiving(false)}
        />
      )}
    </>
  );
}
