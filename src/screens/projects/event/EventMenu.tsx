import Ban from 'lucide-react-native/icons/ban';
import Copy from 'lucide-react-native/icons/copy';
import Share from 'lucide-react-native/icons/share';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { cancelEvent } from '../../../commands/events/cancelEvent';
import { deleteEvent } from '../../../commands/events/deleteEvent';
import { useAppNavigation } from '../../../components/navigation/useAppNavigation';
import { ConfirmDialog } from '../../../components/sheets/ConfirmDialog';
import { MenuButton } from '../../../components/sheets/MenuSheet';
import type { EventOverview } from '../../../database/eventsPlanning';
import { isEventEditable } from '../../../domain/planning/eventRules';
import { useWorkspace } from '../../../store/hooks';

export function EventMenu({ overview }: { overview: EventOverview }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const workspace = useWorkspace();
  const [dialog, setDialog] = useState<'cancel' | 'delete' | null>(null);
  const { event, project } = overview;
  const isDraft = event.status === 'draft';
  const deleteMessage = t(`projects.event.${isDraft ? 'delete' : 'deletePublished'}Message`);
  return (
    <>
      <MenuButton
        title={event.name}
        items={[
          !project.archived && {
            icon: Copy,
            label: t('projects.event.copy'),
            detail: t('projects.event.copyDetail'),
            onPress: () =>
              navigation.replace('EventEditor', {
                projectId: project.id,
                eventId: event.id,
                isCopy: true,
              }),
          },
          !isDraft && {
            icon: Share,
            label: t('projects.project.export'),
            onPress: () =>
              navigation.navigate('Export', { projectId: project.id, eventId: event.id }),
          },
          !isDraft &&
            isEventEditable(event) && {
              icon: Ban,
              label: t('projects.event.cancel'),
              detail: overview.hasFieldRecords ? t('projects.event.cancelDetail') : undefined,
              isDestructive: true,
              onPress: () => setDialog('cancel'),
            },
          !overview.hasFieldRecords && {
            icon: Trash,
            label: t('projects.event.delete'),
            isDestructive: true,
            onPress: () => setDialog('delete'),
          },
        ]}
      />
      {dialog && (
        <ConfirmDialog
          title={t(`projects.event.${dialog}Title`, { name: event.name })}
          message={dialog === 'cancel' ? t('projects.event.cancelMessage') : deleteMessage}
          confirmLabel={t(`projects.event.${dialog}`)}
          cancelLabel={t('projects.event.keep')}
          isDestructive
          onConfirm={() =>
            dialog === 'cancel'
              ? cancelEvent(workspace, event.id)
              : deleteEvent(workspace, event.id).then(navigation.goBack)
          }
          onClose={() => setDialog(null)}
        />
      )}
    </>
  );
}
