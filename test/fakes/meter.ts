import { AppError } from '../../src/domain/AppError';
import { type Clock, startInterval } from '../../src/services/clock/Clock';
import { createEmitter } from '../../src/services/createEmitter';
import type { Advertisement, BleConnection, BleRadio } from '../../src/services/meter/BleRadio';
import { createMeterLink } from '../../src/services/meter/createMeterLink';
import {
  encodeC600Frame,
  encodeVernierMeasurement,
  encodeVernierReply,
  type MeterDisplay,
} from './meterFrames';
import { createFakePermission } from './permission';

export const VERNIER_METER = { deviceId: 'C4:64:E3:0A:11:52', name: 'GDX-EA 064004P2', rssi: -52 };
export const YINMIK_METER = { deviceId: 'C0:00:00:01:9C:8E', name: 'BLE-C600', rssi: -78 };

const MAX_PACKET_LENGTH = 20;
const START_COMMAND_ID = 0x18;

/** The real link and drivers over a simulated radio. A connected meter reports once a second. */
export function createFakeMeterLink(clock: Clock) {
  const permission = createFakePermission();
  const powerEmitter = createEmitter<boolean>();
  const packetEmitter = createEmitter<Uint8Array>();
  const dropEmitter = createEmitter();
  const receivedCommands: number[][] = [];
  let advertisements: Advertisement[] = [VERNIER_METER, YINMIK_METER];
  let display: MeterDisplay = { ph: 7, conductance: 612, temperature: 11.4, orp: -84 };
  let isRadioOn = true;
  let isSilent = false;
  let isHeld = false;
  let fault: 'scanFails' | 'connectionStalls' | null = null;

  function sendFrame(frame: Uint8Array) {
    for (let offset = 0; offset < frame.length; offset += MAX_PACKET_LENGTH)
      packetEmitter.emit(frame.slice(offset, offset + MAX_PACKET_LENGTH));
  }

  function sendDisplayedPh() {
    if (!isSilent) sendFrame(encodeVernierMeasurement(display.ph));
  }

  function openConnection(signal: AbortSignal, onDisconnect: () => void): BleConnection {
    const subscriptions = [dropEmitter.subscribe(onDisconnect)];
    signal.addEventListener('abort', () => subscriptions.forEach((unsubscribe) => unsubscribe()));
    const writtenBytes: number[] = [];
    return {
      async readBytes() {
        if (isSilent) throw new Error('The read timed out.');
        return encodeC600Frame(display, isHeld);
      },
      async writeBytes(_address, bytes) {
        if (bytes.length > MAX_PACKET_LENGTH) throw new Error('The write exceeds the MTU.');
        if (writtenBytes.push(...bytes) < writtenBytes[1]!) return;
        const command = writtenBytes.splice(0);
        receivedCommands.push(command);
        sendFrame(encodeVernierReply(command));
        if (command[4] === START_COMMAND_ID)
          subscriptions.push(startInterval(clock, sendDisplayedPh, 1000));
      },
      watchBytes: (_address, listener) => subscriptions.push(packetEmitter.subscribe(listener)),
    };
  }

  const radio: BleRadio = {
    ...permission,
    watchPower(listener) {
      listener(isRadioOn);
      return powerEmitter.subscribe(listener);
    },
    scanDevices(onAdvertisement, onError) {
      if (fault === 'scanFails') onError(new AppError('meter_scan_failed', 'The scan failed.'));
      const sendAdvertisements = () => advertisements.forEach((item) => onAdvertisement(item));
      sendAdvertisements();
      return startInterval(clock, sendAdvertisements, 1000);
    },
    async connectDevice(deviceId, signal, onDisconnect) {
      if (fault === 'connectionStalls')
        await new Promise((_, reject) => signal.addEventListener('abort', reject));
      if (!isRadioOn || !advertisements.some((item) => item.deviceId === deviceId))
        throw new Error(`Device ${deviceId} is out of range.`);
      return openConnection(signal, onDisconnect);
    },
  };

  return {
    ...createMeterLink(radio, clock),
    /** The frames that the Go Direct meter received. */
    receivedCommands,
    setPermission: permission.setPermission,
    dropConnection: () => dropEmitter.emit(),
    /** Sends one raw notification from the Go Direct meter. */
    sendPacket: packetEmitter.emit,
    /** The Go Direct meter sends each pH at once, even while silent, and then repeats the last. */
    sendValues(...phValues: number[]) {
      for (const ph of phValues) {
        display = { ...display, ph };
        sendFrame(encodeVernierMeasurement(ph));
      }
    },
    setDisplay: (changes: Partial<MeterDisplay>) => void (display = { ...display, ...changes }),
    setAdvertisements: (value: Advertisement[]) => void (advertisements = value),
    setFault: (value: typeof fault) => void (fault = value),
    setSilent: (value: boolean) => void (isSilent = value),
    /** Only the BLE-C600 has a HOLD key. */
    setHold: (value: boolean) => void (isHeld = value),
    setRadioOn(value: boolean) {
      isRadioOn = value;
      if (!value) dropEmitter.emit();
      powerEmitter.emit(value);
    },
  };
}
