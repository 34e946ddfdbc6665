import Eraser from 'lucide-react-native/icons/eraser';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '../../../components/buttons/IconButton';
import { useAppNavigation } from '../../../components/navigation/useAppNavigation';
import { ConfirmDialog } from '../../../components/sheets/ConfirmDialog';
import { writeDraft } from '../../../database/readingsDrafts';
import { useWorkspace } from '../../../store/hooks';

export function DiscardDraftButton({ draftKey }: { draftKey: string }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { database } = useWorkspace();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <IconButton
        icon={Eraser}
        label={t('readings.row.discard')}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmDialog
          title={t('readings.row.discardTitle')}
          message={t('common.discardMessage')}
          confirmLabel={t('common.discard')}
          isDestructive
          onConfirm={() => writeDraft(database, draftKey, null).then(navigation.goBack)}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
