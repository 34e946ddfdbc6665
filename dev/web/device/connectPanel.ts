import type { SqlDatabase } from '../../../src/services/sqlite/SqlDatabase';
import { PANEL_ORIGIN } from '../addresses';
import type { DeviceRecords, DeviceReport, DeviceSettings, PanelMessage } from '../messages';
import type { PreviewServices } from '../services/createPreviewServices';
import { readDeviceRecords } from './readDeviceRecords';
import { applySettings, DEFAULT_SETTINGS, updateMeterDisplay } from './settings';

const REPORT_INTERVAL_MS = 1000;
const SETTINGS_KEY = 'deviceSettings';
const NO_RECORDS: DeviceRecords = { locations: [], codes: [] };

/** Returns a getter for the database that the app has open. */
function trackOpenDatabase(services: PreviewServices): () => SqlDatabase | undefined {
  const { databases } = services;
  const openDatabases = new Set<SqlDatabase>();
  services.databases = {
    ...databases,
    async openDatabase(fileName) {
      const database = await databases.openDatabase(fileName);
      openDatabases.add(database);
      return {
        ...database,
        close() {
          openDatabases.delete(database);
          return database.close();
        },
      };
    },
  };
  return () => [...openDatabases].at(-1);
}

/** Lets the panel in the parent window operate `services`. Call it before the app starts. */
export function connectPanel(services: PreviewServices, loginError: string | null): void {
  const getDatabase = trackOpenDatabase(services);
  let records = NO_RECORDS;
  let settings: DeviceSettings = {
    ...DEFAULT_SETTINGS,
    ...JSON.parse(sessionStorage.getItem(SETTINGS_KEY) ?? '{}'),
  };

  function postReport(): void {
    const report: DeviceReport = {
      ...records,
      type: 'report',
      settings,
      loginError,
      isScanning: services.camera.isScanning(),
      documents: services.documentPrinter.printedDocuments,
    };
    parent.postMessage(report, PANEL_ORIGIN);
  }

  function handleMessage({ origin, data }: MessageEvent<PanelMessage>): void {
    if (origin !== PANEL_ORIGIN) return;
    if (data.type === 'scan') services.camera.scanCode(data.text);
    if (data.type !== 'settings') return;
    settings = { ...settings, ...data.changes };
    sessionStorage.setItem(SETTINGS_KEY, JSON.stringify(settings));
    applySettings(services, settings, data.changes);
    postReport();
  }

  async function refreshReport(): Promise<void> {
    updateMeterDisplay(services, settings);
    const database = getDatabase();
    // The read fails while the app migrates or closes the database.
    records = database ? await readDeviceRecords(database).catch(() => NO_RECORDS) : NO_RECORDS;
    postReport();
  }

  applySettings(services, settings, settings);
  addEventListener('message', handleMessage);
  setInterval(refreshReport, REPORT_INTERVAL_MS);
  postReport();
}
