import { createHash, randomBytes, randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';

import path from 'node:path';
import NodeWebSocket from 'ws';

import { createServerConnection } from '../../src/services/api/ServerConnection';
import type { CryptoProvider } from '../../src/services/crypto/CryptoProvider';
import type { DeviceServices } from '../../src/services/DeviceServices';
import { createMemoryDatabases } from './databases';
import { createFakeDatePicker } from './datePicker';
import { createFakeFilePicker, createFakeFileSharer, createFakeFileStore } from './files';
import { createFakeMapView } from './map';
import { createPortableFakes } from './portableServices';
import { createFakeSecureStore } from './system';

const PHOTO_PATH = path.join(__dirname, '../fixtures/photo.jpg');

async function hashContent(content: string | Uint8Array) {
  return createHash('sha256').update(content).digest('hex');
}

export const nodeCrypto: CryptoProvider = {
  createUuid: () => randomUUID(),
  getRandomBytes: randomBytes,
  hashText: hashContent,
  hashBytes: hashContent,
};

/** One phone's hardware, for Node. Each fake also has the controls that a test needs. */
export function createFakeServices(apiUrl: string) {
  const files = createFakeFileStore();
  const connection = {
    ...createServerConnection(apiUrl),
    openSocket: (url: string) => new NodeWebSocket(url) as unknown as WebSocket,
  };
  async function createImage() {
    const uri = files.getCacheUri(`camera/${randomUUID()}.jpg`);
    await files.writeFile(uri, new Uint8Array(readFileSync(PHOTO_PATH)));
    return uri;
  }
  return {
    ...createPortableFakes(connection, files, createImage),
    databases: createMemoryDatabases(),
    secureStore: createFakeSecureStore(),
    crypto: nodeCrypto,
    files,
    filePicker: createFakeFilePicker(files),
    fileSharer: createFakeFileSharer(files),
    DatePicker: createFakeDatePicker(),
    MapView: createFakeMapView(),
  } satisfies DeviceServices;
}

export type FakeServices = ReturnType<typeof createFakeServices>;
