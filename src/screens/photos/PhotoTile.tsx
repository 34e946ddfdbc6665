import ImageOff from 'lucide-react-native/icons/image-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, Image, Pressable, StyleSheet, View } from 'react-native';

import { useAppNavigation } from '../../components/navigation/useAppNavigation';
import { LowAccuracyLabel } from '../../components/position/LowAccuracyLabel';
import { AppText } from '../../components/text/AppText';
import { colors } from '../../constants/theme';
import type { Photo } from '../../domain/records';
import { formatDateTime } from '../../domain/times';
import { UploadChip } from './UploadChip';
import { usePhotoImage } from './usePhotoImage';

function Thumbnail({ photo }: { photo: Photo }): ReactNode {
  const { uri, error } = usePhotoImage(photo, 'thumbnail');
  if (uri) return <Image source={{ uri }} resizeMethod="resize" style={StyleSheet.absoluteFill} />;
  if (error) return <ImageOff size={28} color={colors.muted} />;
  return <ActivityIndicator color={colors.muted} />;
}

export function PhotoTile({ photo, timeZone }: { photo: Photo; timeZone: string }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <Pressable
      role="button"
      onPress={() => navigation.navigate('PhotoViewer', { photoId: photo.id })}
      className="w-[48%] active:opacity-70"
    >
      <View className="mb-1.5 aspect-square items-center justify-center overflow-hidden rounded-card bg-quiet">
        <Thumbnail photo={photo} />
        <View className="absolute bottom-2 left-2">
          <UploadChip state={photo.uploadState} />
        </View>
      </View>
      <AppText variant="label" color={photo.caption ? 'ink' : 'muted'} numberOfLines={2}>
        {photo.caption || t('photos.noCaption')}
      </AppText>
      <AppText variant="caption" color="muted">
        {formatDateTime(photo.takenAt, timeZone)}
      </AppText>
      {photo.isLowAccuracy && <LowAccuracyLabel />}
    </Pressable>
  );
}
