import { useIsFocused } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Share from 'lucide-react-native/icons/share';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { sharePhoto } from '../../commands/photos/sharePhoto';
import { IconButton } from '../../components/buttons/IconButton';
import { Row } from '../../components/cards/Row';
import { FallbackScreen } from '../../components/navigation/FallbackScreen';
import { Header } from '../../components/navigation/Header';
import { ScreenFrame } from '../../components/navigation/ScreenFrame';
import type { ScreenProps } from '../../components/navigation/types';
import { PositionLine } from '../../components/position/PositionLine';
import { type Album, type AlbumPhoto, findAlbumOfPhoto } from '../../database/photos';
import { MANAGER_ROLES } from '../../domain/roles';
import { formatDateTime, formatInZone } from '../../domain/times';
import { useAccount, useWorkspace } from '../../store/hooks';
import { useAsyncAction } from '../../store/useAsyncAction';
import { useDatabaseQuery } from '../../store/useQuery';
import { getAlbumTitle } from './getAlbumTitle';
import { PhotoActions } from './PhotoActions';
import { PhotoImage } from './PhotoImage';
import { UploadFailure } from './UploadCards';
import { UploadChip } from './UploadChip';

interface PhotoViewerProps {
  album: Album;
  photo: AlbumPhoto;
  onSelect(photoId: string): void;
}

function PhotoViewer({ album, photo, onSelect }: PhotoViewerProps): ReactNode {
  const { t } = useTranslation();
  const workspace = useWorkspace();
  const account = useAccount();
  const { photos, project, location } = album;
  const index = photos.indexOf(photo);
  const indexText = t('photos.photoIndex', { index: index + 1, total: photos.length });
  const canEdit = photo.takenBy === account.id || MANAGER_ROLES.includes(account.role);
  const selectAdjacent = (indexOffset: number): void =>
    onSelect((photos[index + indexOffset] ?? photo).id);
  const share = useAsyncAction(() => {
    const timeText = formatInZone(photo.takenAt, project.timeZone, 'yyyyMMdd-HHmmss');
    return sharePhoto(workspace, photo.id, `${(location ?? project).name}-${timeText}`);
  });
  return (
    <ScreenFrame
      header={
        <Header
          title={getAlbumTitle(album)}
          subtitle={indexText}
          action={<IconButton icon={Share} label={t('photos.share')} onPress={share.run} />}
        />
      }
      footer={canEdit && <PhotoActions photo={photo} />}
      actions={[share]}
    >
      <View className="mt-1 flex-1 justify-center overflow-hidden bg-panel">
        <PhotoImage
          key={photo.id}
          photo={photo}
          label={photo.caption || indexText}
          onSwipe={selectAdjacent}
        />
        {index > 0 && (
          <View className="absolute bottom-3 left-3">
            <IconButton
              icon={ChevronLeft}
              label={t('photos.previous')}
              onPress={() => selectAdjacent(-1)}
            />
          </View>
        )}
        {index < photos.length - 1 && (
          <View className="absolute bottom-3 right-3">
            <IconButton
              icon={ChevronRight}
              label={t('photos.next')}
              onPress={() => selectAdjacent(1)}
            />
          </View>
        )}
      </View>
      <ScrollView className="max-h-[45%] grow-0" contentContainerClassName="px-gutter">
        <Row
          title={photo.caption || t('photos.noCaption')}
          detail={photo.authorName}
          trailing={<UploadChip state={photo.uploadState} />}
        />
        <View className="-mt-3 mb-3">
          <PositionLine
            timeText={formatDateTime(photo.takenAt, project.timeZone)}
            position={photo}
          />
        </View>
        {photo.upload?.state === 'failed' && <UploadFailure upload={photo.upload} />}
      </ScrollView>
    </ScreenFrame>
  );
}

export function PhotoViewerScreen({ route: { params } }: ScreenProps<'PhotoViewer'>): ReactNode {
  const { t } = useTranslation();
  const isFocused = useIsFocused();
  const [photoId, setPhotoId] = useState(params.photoId);
  const query = useDatabaseQuery(findAlbumOfPhoto, params.photoId);
  const album = query.data;
  const photo = album && (album.photos.find(({ id }) => id === photoId) ?? null);
  if (!album || !photo) {
    // After a deletion, the screen stays mounted while it slides out.
    return (
      isFocused && <FallbackScreen title={t('photos.title')} query={{ ...query, data: photo }} />
    );
  }
  return <PhotoViewer album={album} photo={photo} onSelect={setPhotoId} />;
}
