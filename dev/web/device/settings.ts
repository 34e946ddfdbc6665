import { DEFAULT_FIX } from '../../../test/fakes/location';
import { VERNIER_METER, YINMIK_METER } from '../../../test/fakes/meter';
import type { DeviceSettings } from '../messages';
import type { PreviewServices } from '../services/createPreviewServices';

const ACCURACIES_M = { good: 4, poor: 120 };
const DRIFT_AMPLITUDE = 0.05;

export const DEFAULT_SETTINGS: DeviceSettings = {
  connection: 'online',
  gpsQuality: 'good',
  position: { lat: DEFAULT_FIX.lat, lon: DEFAULT_FIX.lon },
  locationPermission: 'granted',
  cameraPermission: 'granted',
  bluetoothPermission: 'granted',
  printerState: 'ready',
  meterState: 'steady',
  meterDisplay: { ph: 7, conductance: 612, temperature: 11.4, orp: -84 },
};

/** Call it every second, so that a drifting meter's values change. */
export function updateMeterDisplay(
  { meterLink }: PreviewServices,
  { meterState, meterDisplay }: DeviceSettings,
): void {
  const factor = meterState === 'drifting' ? 1 + DRIFT_AMPLITUDE * Math.sin(Date.now() / 700) : 1;
  const entries = Object.entries(meterDisplay).map(([name, value]) => [name, value * factor]);
  meterLink.setDisplay(Object.fromEntries(entries));
}

/** Passes the values in `changes` to the stand-ins. `settings` already includes them. */
export function applySettings(
  { network, location, camera, meterLink, labelPrinter, system }: PreviewServices,
  settings: DeviceSettings,
  changes: Partial<DeviceSettings>,
): void {
  const { gpsQuality, position } = settings;
  const { connection, printerState, meterState } = changes;
  location.setFix(
    gpsQuality === 'none' ? null : { ...position, accuracyM: ACCURACIES_M[gpsQuality] },
  );
  if (connection) network.setOnline(connection === 'online');
  if (changes.locationPermission || changes.cameraPermission || changes.bluetoothPermission) {
    location.setPermission(settings.locationPermission);
    camera.setPermission(settings.cameraPermission);
    meterLink.setPermission(settings.bluetoothPermission);
    // The app reads its permissions again when it returns from the system's settings.
    system.setForeground(true);
  }
  if (printerState) {
    labelPrinter.setMode(printerState === 'paperOut' ? 'ready' : printerState);
    labelPrinter.loadLabels(printerState === 'paperOut' ? 0 : Infinity);
  }
  if (meterState) {
    meterLink.setHold(meterState === 'held');
    meterLink.setSilent(meterState === 'silent');
    meterLink.setRadioOn(meterState !== 'radioOff');
    meterLink.setAdvertisements(meterState === 'outOfRange' ? [] : [VERNIER_METER, YINMIK_METER]);
    if (meterState === 'outOfRange') meterLink.dropConnection();
  }
}
