import type { ComponentType } from 'react';

import type { ServerConnection } from './api/ServerConnection';
import type { Camera } from './camera/Camera';
import type { Clock } from './clock/Clock';
import type { CryptoProvider } from './crypto/CryptoProvider';
import type { DatePickerProps } from './datePicker/DatePicker';
import type { DocumentPrinter, FilePicker, FileSharer, FileStore } from './files/Files';
import type { Haptics } from './haptics/Haptics';
import type { LocationProvider } from './location/LocationProvider';
import type { MapViewProps } from './map/MapView';
import type { MeterLink } from './meter/MeterLink';
import type { NetworkMonitor } from './network/NetworkMonitor';
import type { ImageResizer, PhotoLibrary } from './photos/Photos';
import type { LabelPrinter } from './printer/LabelPrinter';
import type { SecureStore } from './secureStore/SecureStore';
import type { DatabaseProvider } from './sqlite/SqlDatabase';
import type { SystemServices } from './system/SystemServices';

/** Everything outside the app's own code. An entry point builds it and passes it to `App`. */
export interface DeviceServices {
  server: ServerConnection;
  databases: DatabaseProvider;
  secureStore: SecureStore;
  crypto: CryptoProvider;
  clock: Clock;
  network: NetworkMonitor;
  system: SystemServices;
  location: LocationProvider;
  camera: Camera;
  photoLibrary: PhotoLibrary;
  imageResizer: ImageResizer;
  files: FileStore;
  filePicker: FilePicker;
  fileSharer: FileSharer;
  documentPrinter: DocumentPrinter;
  labelPrinter: LabelPrinter;
  meterLink: MeterLink;
  haptics: Haptics;
  DatePicker: ComponentType<DatePickerProps>;
  MapView: ComponentType<MapViewProps>;
}
