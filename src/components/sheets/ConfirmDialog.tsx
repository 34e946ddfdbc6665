import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { useAsyncAction } from '../../store/useAsyncAction';
import { Button } from '../buttons/Button';
import { Disc } from '../cards/Disc';
import { ErrorNotice } from '../feedback/ErrorNotice';
import { AppText } from '../text/AppText';
import { Overlay } from './Overlay';

interface ConfirmDialogProps {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  /** The dialog closes when it succeeds, and shows its error when it rejects. */
  onConfirm(): unknown;
  onClose(): void;
  children?: ReactNode;
}

export function ConfirmDialog({
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive,
  onConfirm,
  onClose,
  children,
}: ConfirmDialogProps): ReactNode {
  const { t } = useTranslation();
  const confirm = useAsyncAction(async () => {
    await onConfirm();
    onClose();
  });
  return (
    <Overlay alignment="center" onClose={onClose}>
      <View className="mb-12 w-[90%] max-w-[400px] shrink rounded-dialog bg-white">
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerClassName="gap-3 p-6">
          <View className="items-center">
            <Disc icon={TriangleAlert} tone={isDestructive ? 'danger' : 'warning'} size={56} />
          </View>
          <AppText variant="title" role="heading" className="text-center">
            {title}
          </AppText>
          <AppText color="muted" className="mb-2 text-center">
            {message}
          </AppText>
          {children}
          <ErrorNotice source={confirm} />
          <Button
            variant={isDestructive ? 'danger' : 'primary'}
            label={confirmLabel}
            isBusy={confirm.isRunning}
            onPress={confirm.run}
          />
          <Button variant="secondary" label={cancelLabel ?? t('common.cancel')} onPress={onClose} />
        </ScrollView>
      </View>
    </Overlay>
  );
}
