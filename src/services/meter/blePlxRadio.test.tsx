import { PermissionsAndroid, Platform } from 'react-native';
import { BleManager } from 'react-native-ble-plx';

import { createBlePlxRadio } from './blePlxRadio';

jest.mock('react-native-ble-plx', () => ({
  ...jest.requireActual('react-native-ble-plx'),
  BleManager: jest.fn(),
}));

const ADDRESS = { serviceUuid: 'service', characteristicUuid: 'characteristic' };

function mockManager(states = ['PoweredOn']) {
  const subscription = { remove: jest.fn() };
  const device = {
    onDisconnected: jest.fn().mockReturnValue(subscription),
    discoverAllServicesAndCharacteristics: jest.fn().mockResolvedValue(null),
    readCharacteristicForService: jest.fn().mockResolvedValue({ value: '/6kA' }),
    writeCharacteristicWithoutResponseForService: jest.fn(),
    monitorCharacteristicForService: jest.fn().mockReturnValue(subscription),
  };
  const manager = {
    connectToDevice: jest.fn().mockResolvedValue(device),
    cancelDeviceConnection: jest.fn().mockRejectedValue(new Error('Device is not connected.')),
    startDeviceScan: jest.fn().mockResolvedValue(null),
    onStateChange(listener: (state: string) => void) {
      void Promise.resolve().then(() => states.forEach((state) => listener(state)));
      return subscription;
    },
  };
  jest
    .mocked(BleManager)
    .mockClear()
    .mockImplementation(() => manager as unknown as BleManager);
  return { manager, device, subscription };
}

afterEach(() => jest.restoreAllMocks());

test('reading the iOS permission does not trigger the system prompt', async () => {
  mockManager();
  expect(await createBlePlxRadio().getPermission()).toBe('undetermined');
  expect(BleManager).not.toHaveBeenCalled();
});

test.each([
  ['Unauthorized', 'denied'],
  ['PoweredOff', 'granted'],
])('the iOS state %s means %s', async (state, expected) => {
  mockManager(['Unknown', state]);
  expect(await createBlePlxRadio().requestPermission()).toBe(expected);
});

test.each([
  [30, 'granted'],
  [31, 'denied'],
])('on Android API level %i, location access alone means %s', async (apiLevel, expected) => {
  jest.replaceProperty(Platform, 'OS', 'android');
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(apiLevel);
  jest.spyOn(PermissionsAndroid, 'requestMultiple').mockImplementation();
  jest
    .spyOn(PermissionsAndroid, 'check')
    .mockImplementation(async (name) => name.endsWith('LOCATION'));
  expect(await createBlePlxRadio().requestPermission()).toBe(expected);
});

test('a scan reports the advertised name and the signal strength', () => {
  const { manager } = mockManager();
  const onAdvertisement = jest.fn();
  createBlePlxRadio().scanDevices(onAdvertisement, jest.fn());
  manager.startDeviceScan.mock.calls[0][2](null, { id: 'A1', localName: 'BLE-C600', rssi: -60 });
  expect(onAdvertisement).toHaveBeenCalledWith({ deviceId: 'A1', name: 'BLE-C600', rssi: -60 });
});

test('a scan with location services off has its own error code', () => {
  const { manager } = mockManager();
  const onError = jest.fn();
  createBlePlxRadio().scanDevices(jest.fn(), onError);
  manager.startDeviceScan.mock.calls[0][2]({ errorCode: 601 }, null);
  expect(onError.mock.calls[0][0].code).toBe('meter_scan_location_off');
});

test('bytes cross the native boundary as base64', async () => {
  const { device } = mockManager();
  const connection = await createBlePlxRadio().connectDevice(
    'A1',
    new AbortController().signal,
    jest.fn(),
  );
  const bytes = Uint8Array.of(0xff, 0xa9, 0x00);
  const listener = jest.fn();
  await connection.writeBytes(ADDRESS, bytes);
  connection.watchBytes(ADDRESS, listener);
  device.monitorCharacteristicForService.mock.calls[0][2](null, { value: '/6kA' });
  expect(device.writeCharacteristicWithoutResponseForService).toHaveBeenCalledWith(
    'service',
    'characteristic',
    '/6kA',
  );
  expect(await connection.readBytes(ADDRESS)).toEqual(bytes);
  expect(listener).toHaveBeenCalledWith(bytes);
});

test('an abort releases the device and its subscriptions', async () => {
  const { manager, subscription } = mockManager();
  const controller = new AbortController();
  await createBlePlxRadio().connectDevice('A1', controller.signal, jest.fn());
  controller.abort();
  expect(subscription.remove).toHaveBeenCalled();
  expect(manager.cancelDeviceConnection).toHaveBeenCalledWith('A1');
});
