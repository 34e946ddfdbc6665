import CameraOff from 'lucide-react-native/icons/camera-off';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { addPhoto } from '../../commands/photos/addPhoto';
import { PermissionPage } from '../../components/permissions/PermissionPage';
import { usePermission } from '../../components/permissions/usePermission';
import { usePosition } from '../../components/position/usePosition';
import type { RecordPosition } from '../../domain/position';
import type { Photo } from '../../domain/records';
import { useWorkspace } from '../../store/hooks';
import { type AsyncAction, useAsyncAction } from '../../store/useAsyncAction';
import { CameraPage } from './CameraPage';
import { CaptionSheet } from './CaptionSheet';

type Step = { name: 'idle' | 'camera' | 'denied' } | { name: 'caption'; photo: Photo };

interface PhotoCapture {
  isCameraDenied: boolean;
  openCamera: AsyncAction<[]>;
  openLibrary: AsyncAction<[]>;
  /** Render it in the screen. */
  overlay: ReactNode;
}

/** Saves each photo at once and asks for the caption afterwards, so an interruption loses none. */
export function usePhotoCapture(
  target: Pick<Photo, 'eventId' | 'locationId'>,
  remainingCount: number,
): PhotoCapture {
  const { t } = useTranslation();
  const workspace = useWorkspace();
  const { camera, photoLibrary, haptics } = workspace.services;
  const permission = usePermission(camera);
  const gps = usePosition({ promptsOnFocus: false });
  const [step, setStep] = useState<Step>({ name: 'idle' });
  const closeOverlay = (): void => setStep({ name: 'idle' });
  const isCameraDenied = permission.status === 'denied';

  async function savePhotos(uris: string[], position: RecordPosition | null): Promise<void> {
    for (const sourceUri of uris) {
      const photo = await addPhoto(workspace, { ...target, sourceUri, position });
      haptics.signalSuccess();
      if (uris.length === 1) setStep({ name: 'caption', photo });
    }
  }

  const openCamera = useAsyncAction(async () => {
    const isGranted = (await permission.requestPermission()) === 'granted';
    if (isGranted && gps.permission === 'undetermined') await gps.requestPermission();
    setStep({ name: isGranted ? 'camera' : 'denied' });
  });
  const openLibrary = useAsyncAction(async () => {
    const uris = await photoLibrary.pickPhotos(remainingCount).finally(closeOverlay);
    await savePhotos(uris, null);
  });

  const overlay = (
    <>
      {step.name === 'camera' && (
        <CameraPage
          position={gps}
          onCapture={(uri) => savePhotos([uri], gps.readStamp())}
          onClose={closeOverlay}
        />
      )}
      {step.name === 'denied' && isCameraDenied && (
        <PermissionPage
          icon={CameraOff}
          title={t('photos.cameraDeniedTitle')}
          message={t('photos.cameraDeniedMessage')}
          fallback={{ label: t('photos.chooseFromLibrary'), onPress: openLibrary.run }}
          onClose={closeOverlay}
        />
      )}
      {step.name === 'caption' && (
        <CaptionSheet title={t('photos.savedTitle')} photo={step.photo} onClose={closeOverlay} />
      )}
    </>
  );
  return { isCameraDenied, openCamera, openLibrary, overlay };
}
