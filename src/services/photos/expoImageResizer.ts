import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

import type { ImageResizer } from './Photos';

const JPEG_QUALITY = 0.8;

export const expoImageResizer: ImageResizer = {
  async resizeImage(uri, maxSidePx) {
    // Loading applies the EXIF orientation, so these dimensions are the upright ones.
    const context = ImageManipulator.manipulate(uri);
    const original = await context.renderAsync();
    let image = original;
    if (Math.max(image.width, image.height) > maxSidePx) {
      const size = image.width >= image.height ? { width: maxSidePx } : { height: maxSidePx };
      image = await context.resize(size).renderAsync();
    }
    const result = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
    // A 12-megapixel bitmap holds 48 MB until it is released or garbage-collected.
    for (const nativeObject of new Set([context, original, image])) nativeObject.release();
    return result.uri;
  },
};
