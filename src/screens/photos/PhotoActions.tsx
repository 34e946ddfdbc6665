import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { deletePhoto } from '../../commands/photos/deletePhoto';
import { Button } from '../../components/buttons/Button';
import { IconButton } from '../../components/buttons/IconButton';
import { useAppNavigation } from '../../components/navigation/useAppNavigation';
import { ConfirmDialog } from '../../components/sheets/ConfirmDialog';
import type { Photo } from '../../domain/records';
import { useWorkspace } from '../../store/hooks';
import { CaptionSheet } from './CaptionSheet';

export function PhotoActions({ photo }: { photo: Photo }): ReactNode {
  const { t } = useTranslation();
  const workspace = useWorkspace();
  const navigation = useAppNavigation();
  const [overlay, setOverlay] = useState<'caption' | 'delete' | null>(null);
  const closeOverlay = (): void => setOverlay(null);
  const captionLabel = t(photo.caption ? 'photos.editCaption' : 'photos.addCaption');
  return (
    <>
      <Button
        variant="secondary"
        icon={Pencil}
        label={captionLabel}
        isWide
        onPress={() => setOverlay('caption')}
      />
      <IconButton
        icon={Trash}
        color="danger"
        label={t('photos.deletePhoto')}
        onPress={() => setOverlay('delete')}
      />
      {overlay === 'caption' && (
        <CaptionSheet title={captionLabel} photo={photo} onClose={closeOverlay} />
      )}
      {overlay === 'delete' && (
        <ConfirmDialog
          title={t('photos.deleteTitle')}
          message={t('photos.deleteMessage')}
          confirmLabel={t('common.delete')}
          isDestructive
          onConfirm={() => deletePhoto(workspace, photo.id).then(navigation.goBack)}
          onClose={closeOverlay}
        />
      )}
    </>
  );
}
