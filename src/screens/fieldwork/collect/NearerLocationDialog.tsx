import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmDialog } from '../../../components/sheets/ConfirmDialog';
import type { Location } from '../../../domain/records';

interface NearerLocationDialogProps {
  location: Location;
  nearerLocation: Location;
  onConfirm(): void;
  onClose(): void;
}

export function NearerLocationDialog({
  location,
  nearerLocation,
  ...handlers
}: NearerLocationDialogProps): ReactNode {
  const { t } = useTranslation();
  const names = { name: location.name, otherName: nearerLocation.name };
  return (
    <ConfirmDialog
      title={t('fieldwork.collect.nearerTitle', names)}
      message={t('fieldwork.collect.nearerMessage', names)}
      confirmLabel={t('fieldwork.collect.nearerConfirm', names)}
      {...handlers}
    />
  );
}
