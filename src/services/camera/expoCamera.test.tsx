import { render } from '@testing-library/react-native';
import { CameraView } from 'expo-camera';
import { createRef } from 'react';

import type { PhotoViewHandle } from './Camera';
import { expoCamera } from './expoCamera';

jest.mock('expo-camera', () => ({
  CameraView: jest.fn(() => null),
  Camera: {
    getCameraPermissionsAsync: async () => ({ status: 'undetermined' }),
    requestCameraPermissionsAsync: async () => ({ status: 'denied' }),
  },
}));

const getViewProps = () => (CameraView as unknown as jest.Mock).mock.lastCall[0];

test('reading the permission does not request it', async () => {
  expect(await expoCamera.getPermission()).toBe('undetermined');
  expect(await expoCamera.requestPermission()).toBe('denied');
});

test('the scanner reports the text of QR and Code 128 symbols', () => {
  const onScan = jest.fn();
  render(<expoCamera.ScannerView isTorchOn={false} onScan={onScan} />);
  getViewProps().onBarcodeScanned({ type: 'code128', data: 'P1-MW3-0007' });
  expect(getViewProps().barcodeScannerSettings).toEqual({ barcodeTypes: ['qr', 'code128'] });
  expect(onScan).toHaveBeenCalledWith('P1-MW3-0007');
});

test('a photo is the URI of the camera’s picture', async () => {
  const ref = createRef<PhotoViewHandle>();
  render(<expoCamera.PhotoView ref={ref} onReady={jest.fn()} />);
  getViewProps().ref.current = { takePictureAsync: async () => ({ uri: 'file:///picture.jpg' }) };
  expect(await ref.current!.takePhoto()).toBe('file:///picture.jpg');
});
