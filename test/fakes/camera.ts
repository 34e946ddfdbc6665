import { useEffect, useImperativeHandle } from 'react';

import type { PhotoViewProps, ScannerViewProps } from '../../src/services/camera/Camera';
import { createEmitter } from '../../src/services/createEmitter';
import { createFakePermission } from './permission';

/** `createImage` writes a temporary image file and returns its URI. */
export function createFakeCamera(createImage: () => Promise<string>) {
  const scanEmitter = createEmitter<string>();
  let scannerCount = 0;

  function registerScanner(onScan: ScannerViewProps['onScan']) {
    const unsubscribe = scanEmitter.subscribe(onScan);
    scannerCount++;
    return () => {
      scannerCount--;
      unsubscribe();
    };
  }

  return {
    ...createFakePermission(),
    ScannerView({ onScan }: ScannerViewProps) {
      useEffect(() => registerScanner(onScan), [onScan]);
      return null;
    },
    PhotoView({ ref, onReady }: PhotoViewProps) {
      useImperativeHandle(ref, () => ({ takePhoto: createImage }));
      useEffect(() => void onReady(), [onReady]);
      return null;
    },
    isScanning: () => scannerCount > 0,
    /** Shows one frame with a symbol that holds `text`. */
    scanCode: scanEmitter.emit,
  };
}
