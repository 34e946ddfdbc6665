import type { Coordinates } from '../../src/domain/position';
import type { PermissionStatus } from '../../src/services/PermissionSource';
import type { MeterDisplay } from '../../test/fakes/meterFrames';

export interface DeviceSettings {
  connection: 'online' | 'airplaneMode';
  gpsQuality: 'good' | 'poor' | 'none';
  position: Coordinates;
  locationPermission: PermissionStatus;
  cameraPermission: PermissionStatus;
  bluetoothPermission: PermissionStatus;
  printerState: 'ready' | 'paperOut' | 'refusing' | 'stalled' | 'silent';
  meterState: 'steady' | 'drifting' | 'held' | 'silent' | 'outOfRange' | 'radioOff';
  meterDisplay: MeterDisplay;
}

export interface ScannableCode {
  kind: 'offer' | 'seal' | 'bottle';
  label: string;
  text: string;
}

export interface DeviceRecords {
  locations: { label: string; position: Coordinates }[];
  codes: ScannableCode[];
}

/** What a device's frame posts to the panel. */
export interface DeviceReport extends DeviceRecords {
  type: 'report';
  settings: DeviceSettings;
  isScanning: boolean;
  /** The HTML of each document sent to the system print dialog. */
  documents: string[];
  loginError: string | null;
}

/** What the panel posts to a device's frame. */
export type PanelMessage =
  { type: 'settings'; changes: Partial<DeviceSettings> } | { type: 'scan'; text: string };
