import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import { type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/buttons/Button';
import { ErrorNotice } from '../../../components/feedback/ErrorNotice';
import { Notice } from '../../../components/feedback/Notice';
import { PermissionPage } from '../../../components/permissions/PermissionPage';
import type { Position } from '../../../components/position/usePosition';
import { type Coordinates, getCoordinates, MAX_ACCURACY_M } from '../../../domain/position';
import { useAsyncAction } from '../../../store/useAsyncAction';

interface OwnPositionButtonProps {
  position: Position;
  onPick(coordinates: Coordinates): void;
}

/** A location has no low-accuracy flag, so only an accurate fix is used. */
export function OwnPositionButton({ position, onPick }: OwnPositionButtonProps): ReactNode {
  const { t } = useTranslation();
  const { stamp, readStamp, permission, requestPermission } = position;
  const [request, setRequest] = useState<{ resolve(coordinates: Coordinates | null): void } | null>(
    null,
  );

  useEffect(() => {
    const currentStamp = readStamp();
    if (!currentStamp.isLowAccuracy) request?.resolve(getCoordinates(currentStamp));
  }, [readStamp, request, stamp]);

  const locate = useAsyncAction(async () => {
    await requestPermission();
    const coordinates = await new Promise<Coordinates | null>((resolve) => setRequest({ resolve }));
    setRequest(null);
    if (coordinates) onPick(coordinates);
  });
  const cancelRequest = (): void => request?.resolve(null);

  if (request && permission === 'granted') {
    return (
      <Notice
        tone="warning"
        icon={LocateFixed}
        title={t('position.waitTitle')}
        message={t('projects.locationEditor.positionWaiting', { meters: MAX_ACCURACY_M })}
        trailing={<Button variant="link" label={t('common.cancel')} onPress={cancelRequest} />}
      />
    );
  }
  const isApproximate = permission === 'approximate';
  return (
    <>
      <Button
        variant="secondary"
        icon={LocateFixed}
        label={t('projects.locationEditor.useMyPosition')}
        onPress={locate.run}
      />
      <ErrorNotice source={locate} />
      {request && (
        <PermissionPage
          icon={MapPinOff}
          title={t(isApproximate ? 'position.approximateTitle' : 'position.deniedTitle')}
          message={t(
            `projects.locationEditor.${isApproximate ? 'positionApproximate' : 'positionDeniedMessage'}`,
          )}
          onClose={cancelRequest}
        />
      )}
    </>
  );
}
