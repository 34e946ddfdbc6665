import { createServerConnection } from '../../../src/services/api/ServerConnection';
import { expoCrypto } from '../../../src/services/crypto/expoCrypto';
import type { DeviceServices } from '../../../src/services/DeviceServices';
import type { SecureStore } from '../../../src/services/secureStore/SecureStore';
import { expoDatabases } from '../../../src/services/sqlite/expoDatabases';
import { createPortableFakes } from '../../../test/fakes/portableServices';
import { API_URL } from '../addresses';
import { BrowserDatePicker } from './BrowserDatePicker';
import { browserFilePicker, browserFileSharer, browserFileStore } from './browserFiles';
import { BrowserMapView } from './BrowserMapView';
import { drawPhoto } from './drawPhoto';

const GPS_INTERVAL_MS = 5000;

export type PreviewServices = DeviceServices & ReturnType<typeof createPortableFakes>;

declare global {
  /** The preview's controls and the browser tests operate the stand-ins through this object. */
  var previewServices: PreviewServices;
}

const browserSecureStore: SecureStore = {
  getItem: async (key) => localStorage.getItem(key),
  setItem: async (key, value) => localStorage.setItem(key, value),
  deleteItem: async (key) => localStorage.removeItem(key),
};

export function createPreviewServices(): PreviewServices {
  const fakes = createPortableFakes(createServerConnection(API_URL), browserFileStore, drawPhoto);
  setInterval(fakes.location.emitFix, GPS_INTERVAL_MS);
  return {
    ...fakes,
    databases: expoDatabases,
    secureStore: browserSecureStore,
    crypto: expoCrypto,
    files: browserFileStore,
    filePicker: browserFilePicker,
    fileSharer: browserFileSharer,
    DatePicker: BrowserDatePicker,
    MapView: BrowserMapView,
  };
}
