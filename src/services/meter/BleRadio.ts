import type { PermissionSource } from '../PermissionSource';
import type { Unsubscribe } from '../Unsubscribe';

export interface Advertisement {
  deviceId: string;
  name: string;
  /** Signal strength in dBm. */
  rssi: number | null;
}

interface CharacteristicAddress {
  serviceUuid: string;
  characteristicUuid: string;
}

export interface BleConnection {
  readBytes(address: CharacteristicAddress): Promise<Uint8Array>;
  /** Writes without response. */
  writeBytes(address: CharacteristicAddress, bytes: Uint8Array): Promise<void>;
  /** The subscription ends with the connection. */
  watchBytes(address: CharacteristicAddress, listener: (bytes: Uint8Array) => void): void;
}

/** The Bluetooth Low Energy operations that the meter drivers need. */
export interface BleRadio extends PermissionSource {
  /** Also reports the current state. Requires the permission. */
  watchPower(listener: (isOn: boolean) => void): Unsubscribe;
  scanDevices(
    onAdvertisement: (advertisement: Advertisement) => void,
    onError: (error: Error) => void,
  ): Unsubscribe;
  /** Aborting `signal` ends the attempt or the connection, without calling `onDisconnect`. */
  connectDevice(
    deviceId: string,
    signal: AbortSignal,
    onDisconnect: () => void,
  ): Promise<BleConnection>;
}
