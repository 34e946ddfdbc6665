import { createServerConnection } from './api/ServerConnection';
import { expoCamera } from './camera/expoCamera';
import { systemClock } from './clock/Clock';
import { expoCrypto } from './crypto/expoCrypto';
import { NativeDatePicker } from './datePicker/NativeDatePicker';
import type { DeviceServices } from './DeviceServices';
import { expoDocumentPrinter } from './files/expoDocumentPrinter';
import { expoFilePicker } from './files/expoFilePicker';
import { expoFileSharer } from './files/expoFileSharer';
import { expoFileStore } from './files/expoFileStore';
import { expoHaptics } from './haptics/expoHaptics';
import { expoLocation } from './location/expoLocation';
import { createMapLibreView } from './map/mapLibreView';
import { createBlePlxRadio } from './meter/blePlxRadio';
import { createMeterLink } from './meter/createMeterLink';
import { netInfoMonitor } from './network/netInfoMonitor';
import { expoImageResizer } from './photos/expoImageResizer';
import { expoPhotoLibrary } from './photos/expoPhotoLibrary';
import { tcpLabelPrinter } from './printer/tcpLabelPrinter';
import { expoSecureStore } from './secureStore/expoSecureStore';
import { expoDatabases } from './sqlite/expoDatabases';
import { expoSystem } from './system/expoSystem';

export function createNativeServices(apiUrl: string): DeviceServices {
  return {
    server: createServerConnection(apiUrl),
    databases: expoDatabases,
    secureStore: expoSecureStore,
    crypto: expoCrypto,
    clock: systemClock,
    network: netInfoMonitor,
    system: expoSystem,
    location: expoLocation,
    camera: expoCamera,
    photoLibrary: expoPhotoLibrary,
    imageResizer: expoImageResizer,
    files: expoFileStore,
    filePicker: expoFilePicker,
    fileSharer: expoFileSharer,
    documentPrinter: expoDocumentPrinter,
    labelPrinter: tcpLabelPrinter,
    meterLink: createMeterLink(createBlePlxRadio(), systemClock),
    haptics: expoHaptics,
    DatePicker: NativeDatePicker,
    MapView: createMapLibreView(expoFileStore),
  };
}
