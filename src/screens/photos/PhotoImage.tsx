import ImageOff from 'lucide-react-native/icons/image-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';

import { Button } from '../../components/buttons/Button';
import { describeError } from '../../components/feedback/describeError';
import { AppText } from '../../components/text/AppText';
import { colors } from '../../constants/theme';
import type { Photo } from '../../domain/records';
import { usePhotoImage } from './usePhotoImage';
import { ZoomableImage } from './ZoomableImage';

interface PhotoImageProps {
  photo: Photo;
  label: string;
  onSwipe(indexOffset: number): void;
}

/** The full-size image, or its loading or error state, for a dark background. */
export function PhotoImage({ photo, ...imageProps }: PhotoImageProps): ReactNode {
  const { t } = useTranslation();
  const { uri, error, retryLoad } = usePhotoImage(photo, 'full');
  if (uri) return <ZoomableImage uri={uri} {...imageProps} />;
  if (!error) {
    return <ActivityIndicator size="large" color={colors.white} aria-label={t('common.loading')} />;
  }
  return (
    <View className="items-center gap-3 px-16">
      <ImageOff size={40} color={colors.line} />
      <AppText color="line" className="text-center">
        {describeError(error)}
      </AppText>
      <Button variant="secondary" label={t('common.retry')} onPress={retryLoad} />
    </View>
  );
}
