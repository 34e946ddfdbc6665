import Camera from 'lucide-react-native/icons/camera';
import CameraOff from 'lucide-react-native/icons/camera-off';
import Images from 'lucide-react-native/icons/images';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { MAX_PHOTO_COUNT } from '../../commands/photos/addPhoto';
import { Button } from '../../components/buttons/Button';
import { EmptyState } from '../../components/feedback/EmptyState';
import { Notice } from '../../components/feedback/Notice';
import { FallbackScreen } from '../../components/navigation/FallbackScreen';
import { Header } from '../../components/navigation/Header';
import { Screen } from '../../components/navigation/Screen';
import type { ScreenProps } from '../../components/navigation/types';
import { type Album, findAlbum } from '../../database/photos';
import { joinDetails } from '../../domain/text';
import { useWorkspace } from '../../store/hooks';
import { useDatabaseQuery } from '../../store/useQuery';
import { getAlbumTitle } from './getAlbumTitle';
import { PhotoTile } from './PhotoTile';
import { usePhotoCapture } from './usePhotoCapture';

function AlbumView({ album }: { album: Album }): ReactNode {
  const { t } = useTranslation();
  const { sync, services } = useWorkspace();
  const { event, location, photos, project } = album;
  const remainingCount = MAX_PHOTO_COUNT - photos.length;
  const { isCameraDenied, openCamera, openLibrary, overlay } = usePhotoCapture(
    { eventId: event.id, locationId: location?.id ?? null },
    remainingCount,
  );
  const countText = t('photos.count', { count: photos.length, limit: MAX_PHOTO_COUNT });
  const footer = (
    <>
      <Button
        variant={isCameraDenied ? 'primary' : 'secondary'}
        icon={Images}
        label={t(isCameraDenied ? 'photos.chooseFromLibrary' : 'photos.library')}
        isWide={isCameraDenied}
        isBusy={openLibrary.isRunning}
        onPress={openLibrary.run}
      />
      {!isCameraDenied && (
        <Button icon={Camera} label={t('photos.takePhoto')} isWide onPress={openCamera.run} />
      )}
    </>
  );
  return (
    <Screen
      header={<Header title={getAlbumTitle(album)} subtitle={joinDetails(countText, event.name)} />}
      footer={remainingCount > 0 && footer}
      actions={[openCamera, openLibrary]}
      onRefresh={sync.syncNow}
    >
      {remainingCount <= 0 && (
        <Notice message={t('photos.errors.photo_limit', { limit: MAX_PHOTO_COUNT })} />
      )}
      {isCameraDenied && remainingCount > 0 && (
        <Notice
          icon={CameraOff}
          message={t('photos.cameraDeniedTitle')}
          trailing={
            <Button
              variant="link"
              label={t('common.openSettings')}
              onPress={services.system.openSettings}
            />
          }
        />
      )}
      {photos.length === 0 ? (
        <EmptyState
          icon={Camera}
          title={t('photos.emptyTitle')}
          message={t(location ? 'photos.emptyMessage' : 'photos.emptySiteMessage')}
        />
      ) : (
        <View className="flex-row flex-wrap justify-between gap-y-4">
          {photos.map((photo) => (
            <PhotoTile key={photo.id} photo={photo} timeZone={project.timeZone} />
          ))}
        </View>
      )}
      {overlay}
    </Screen>
  );
}

export function PhotosScreen({ route: { params } }: ScreenProps<'Photos'>): ReactNode {
  const { t } = useTranslation();
  const query = useDatabaseQuery(findAlbum, params.eventId, params.locationId);
  if (!query.data) return <FallbackScreen title={t('photos.title')} query={query} />;
  return <AlbumView album={query.data} />;
}
