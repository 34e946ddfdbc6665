import { type Permission, PermissionsAndroid, Platform } from 'react-native';
import {
  BleErrorCode,
  BleManager,
  type Characteristic,
  State,
  type Subscription,
} from 'react-native-ble-plx';

import { AppError } from '../../domain/AppError';
import type { PermissionSource, PermissionStatus } from '../PermissionSource';
import type { BleConnection, BleRadio } from './BleRadio';

const CONNECTION_TIMEOUT_MS = 10_000;
const ANDROID_12_API_LEVEL = 31;

function decodeValue({ value }: Characteristic): Uint8Array {
  return Uint8Array.from(atob(value ?? ''), (character) => character.charCodeAt(0));
}

function createAndroidPermission(): PermissionSource {
  const { ACCESS_FINE_LOCATION, ACCESS_COARSE_LOCATION, BLUETOOTH_CONNECT, BLUETOOTH_SCAN } =
    PermissionsAndroid.PERMISSIONS;
  // Android 12 ignores a request for fine location that omits coarse location.
  const permissions: Permission[] = [ACCESS_FINE_LOCATION, ACCESS_COARSE_LOCATION];
  if (Number(Platform.Version) >= ANDROID_12_API_LEVEL)
    permissions.push(BLUETOOTH_SCAN, BLUETOOTH_CONNECT);
  // `check` does not distinguish a refusal from a permission that was never requested.
  let wasRequested = false;

  async function getPermission(): Promise<PermissionStatus> {
    const results = await Promise.all(permissions.map((name) => PermissionsAndroid.check(name)));
    if (results.every(Boolean)) return 'granted';
    return wasRequested ? 'denied' : 'undetermined';
  }

  return {
    getPermission,
    async requestPermission() {
      await PermissionsAndroid.requestMultiple(permissions);
      wasRequested = true;
      return getPermission();
    },
  };
}

/** iOS prompts when the manager is created, and restarts the app when the permission changes. */
function createIosPermission(getManager: () => BleManager): PermissionSource {
  let status: PermissionStatus = 'undetermined';
  return {
    getPermission: async () => status,
    requestPermission: () =>
      new Promise((resolve) => {
        const subscription = getManager().onStateChange((state) => {
          if (state === State.Unknown) return;
          subscription.remove();
          status = state === State.Unauthorized ? 'denied' : 'granted';
          resolve(status);
        }, true);
      }),
  };
}

async function openConnection(
  manager: BleManager,
  deviceId: string,
  signal: AbortSignal,
  onDisconnect: () => void,
): Promise<BleConnection> {
  const subscriptions: Subscription[] = [];
  signal.addEventListener('abort', () => {
    subscriptions.forEach((subscription) => subscription.remove());
    // It rejects when the device has already disconnected.
    manager.cancelDeviceConnection(deviceId).catch(() => undefined);
  });
  const device = await manager.connectToDevice(deviceId, { timeout: CONNECTION_TIMEOUT_MS });
  subscriptions.push(device.onDisconnected(() => onDisconnect()));
  await device.discoverAllServicesAndCharacteristics();
  return {
    readBytes: async ({ serviceUuid, characteristicUuid }) =>
      decodeValue(await device.readCharacteristicForService(serviceUuid, characteristicUuid)),
    async writeBytes({ serviceUuid, characteristicUuid }, bytes) {
      await device.writeCharacteristicWithoutResponseForService(
        serviceUuid,
        characteristicUuid,
        btoa(String.fromCharCode(...bytes)),
      );
    },
    watchBytes({ serviceUuid, characteristicUuid }, listener) {
      subscriptions.push(
        device.monitorCharacteristicForService(
          serviceUuid,
          characteristicUuid,
          (_error, result) => {
            if (result) listener(decodeValue(result));
          },
        ),
      );
    },
  };
}

export function createBlePlxRadio(): BleRadio {
  let manager: BleManager | null = null;
  const getManager = (): BleManager => (manager ??= new BleManager());
  return {
    ...(Platform.OS === 'android' ? createAndroidPermission() : createIosPermission(getManager)),
    watchPower(listener) {
      const subscription = getManager().onStateChange((state) => {
        if (state !== State.Unknown) listener(state === State.PoweredOn);
      }, true);
      return () => subscription.remove();
    },
    scanDevices(onAdvertisement, onError) {
      function reportError(error: Error & { errorCode?: BleErrorCode }): void {
        const isLocationOff = error.errorCode === BleErrorCode.LocationServicesDisabled;
        onError(
          new AppError(
            isLocationOff ? 'meter_scan_location_off' : 'meter_scan_failed',
            error.message,
          ),
        );
      }
      // The BLE-C600 advertises no service UUID. iOS updates `rssi` only with `allowDuplicates`.
      getManager()
        .startDeviceScan(null, { allowDuplicates: true }, (error, device) => {
          if (error) reportError(error);
          if (!device) return;
          const name = device.localName ?? device.name ?? '';
          onAdvertisement({ deviceId: device.id, name, rssi: device.rssi });
        })
        .catch(reportError);
      // It rejects when the radio is off, which has already ended the scan.
      return () =>
        void getManager()
          .stopDeviceScan()
          .catch(() => undefined);
    },
    connectDevice: (...parameters) => openConnection(getManager(), ...parameters),
  };
}
