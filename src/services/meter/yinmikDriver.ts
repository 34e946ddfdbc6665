import { decodeYinmikFrame } from '../../domain/meters/yinmik';
import { startInterval } from '../clock/Clock';
import { MEASUREMENT_PERIOD_MS, type MeterDriver } from './MeterDriver';

const MEASUREMENT_ADDRESS = {
  serviceUuid: '0000ff01-0000-1000-8000-00805f9b34fb',
  characteristicUuid: '0000ff02-0000-1000-8000-00805f9b34fb',
};

export const yinmikDriver: MeterDriver = {
  namePattern: /^BLE-(C600|YC01)/,
  // Every meter of a model advertises the same name.
  getMeterId: ({ name, deviceId }) => `${name} ${deviceId}`,
  async startMeasuring({ connection, clock, signal, onValues, onHold }) {
    let isReading = false;
    async function pollMeter(): Promise<void> {
      if (isReading) return;
      isReading = true;
      // A failed read is a gap in the data, which the link's silence timeout reports.
      const bytes = await connection.readBytes(MEASUREMENT_ADDRESS).catch(() => null);
      isReading = false;
      const frame = bytes && decodeYinmikFrame(bytes);
      if (frame?.isHeld) onHold();
      else if (frame) onValues(frame.values);
    }
    signal.addEventListener('abort', startInterval(clock, pollMeter, MEASUREMENT_PERIOD_MS));
  },
};
