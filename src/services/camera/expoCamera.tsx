import { Camera as CameraPermissions, CameraView } from 'expo-camera';
import { type ReactNode, useImperativeHandle, useRef } from 'react';
import { StyleSheet } from 'react-native';

import type { Camera, PhotoViewProps, ScannerViewProps } from './Camera';

function ScannerView({ isTorchOn, onScan }: ScannerViewProps): ReactNode {
  return (
    <CameraView
      style={StyleSheet.absoluteFill}
      enableTorch={isTorchOn}
      barcodeScannerSettings={{ barcodeTypes: ['qr', 'code128'] }}
      onBarcodeScanned={({ data }) => onScan(data)}
    />
  );
}

function PhotoView({ ref, onReady }: PhotoViewProps): ReactNode {
  const cameraRef = useRef<CameraView>(null);
  useImperativeHandle(ref, () => ({
    async takePhoto() {
      if (cameraRef.current === null) throw new Error('CameraView is not mounted.');
      return (await cameraRef.current.takePictureAsync()).uri;
    },
  }));
  return <CameraView ref={cameraRef} style={StyleSheet.absoluteFill} onCameraReady={onReady} />;
}

export const expoCamera: Camera = {
  getPermission: async () => (await CameraPermissions.getCameraPermissionsAsync()).status,
  requestPermission: async () => (await CameraPermissions.requestCameraPermissionsAsync()).status,
  ScannerView,
  PhotoView,
};
