import { launchImageLibraryAsync } from 'expo-image-picker';

import type { PhotoLibrary } from './Photos';

export const expoPhotoLibrary: PhotoLibrary = {
  async pickPhotos(maxCount) {
    const { assets } = await launchImageLibraryAsync({
      mediaTypes: 'images',
      allowsMultipleSelection: maxCount > 1,
      selectionLimit: maxCount,
    });
    return (assets ?? []).map((asset) => asset.uri);
  },
};
