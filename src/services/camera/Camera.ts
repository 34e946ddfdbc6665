import type { ComponentType, Ref } from 'react';

import type { PermissionSource } from '../PermissionSource';

export interface ScannerViewProps {
  isTorchOn: boolean;
  /** Called for every frame that shows a QR or Code 128 symbol, so one symbol repeats. */
  onScan(text: string): void;
}

export interface PhotoViewHandle {
  /** Returns the URI of a temporary image file. */
  takePhoto(): Promise<string>;
}

export interface PhotoViewProps {
  ref: Ref<PhotoViewHandle>;
  onReady(): void;
}

/** Each view fills its parent and uses the camera for as long as it is mounted. */
export interface Camera extends PermissionSource {
  ScannerView: ComponentType<ScannerViewProps>;
  PhotoView: ComponentType<PhotoViewProps>;
}
