import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/buttons/Button';
import { useAppNavigation } from '../../../components/navigation/useAppNavigation';
import type { Project } from '../../../domain/records';

/** The next step of an empty state that needs an event. */
export function NewEventButton({ project }: { project: Project }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  if (project.archived) return null;
  return (
    <Button
      icon={Plus}
      label={t('projects.eventEditor.newTitle')}
      onPress={() => navigation.replace('EventEditor', { projectId: project.id })}
    />
  );
}
