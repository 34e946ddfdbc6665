import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

import type { ImageResizer } from './Photos';

const JPEG_QUALITY = 0.8;

export const expoImageResizer: ImageResizer = {
  async resizeImage(uri, maxSidePx) {
    // Loading applies the EXIF orientation, so these dimensions are the upright ones.
    const context = ImageManipulator.manipulate(uri);
    let image = await context.renderAsync();
    if (Math.max(image.width, image.height) > maxSidePx) {
      const size = image.width >= image.height ? { width: maxSidePx } : { height: maxSidePx };
      image = await context.resize(size).renderAsync();
    }
    return (await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY })).uri;
  },
};
