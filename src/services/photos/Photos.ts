export interface PhotoLibrary {
  /** Returns the URIs of the chosen images, or none when the user cancels. */
  pickPhotos(maxCount: number): Promise<string[]>;
}

export interface ImageResizer {
  /** Returns the URI of an upright, temporary JPEG with no side longer than `maxSidePx`. */
  resizeImage(uri: string, maxSidePx: number): Promise<string>;
}
