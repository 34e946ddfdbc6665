import Send from 'lucide-react-native/icons/send';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/buttons/Button';
import { ConfirmDialog } from '../../../components/sheets/ConfirmDialog';

interface PublishButtonProps {
  hasSamples: boolean;
  isBusy: boolean;
  onPublish(): Promise<void>;
}

/** Asks first when no sample is planned, such as after a double tap on "Next: samples". */
export function PublishButton({ hasSamples, isBusy, onPublish }: PublishButtonProps): ReactNode {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <Button
        icon={Send}
        label={t('projects.event.publish')}
        isWide
        isBusy={isBusy}
        onPress={hasSamples ? onPublish : () => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmDialog
          title={t('projects.eventEditor.readingsOnlyTitle')}
          message={t('projects.eventEditor.readingsOnlyMessage')}
          confirmLabel={t('projects.eventEditor.readingsOnlyConfirm')}
          cancelLabel={t('common.keepEditing')}
          onConfirm={onPublish}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
