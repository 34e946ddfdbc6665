import type { ServerConnection } from '../../src/services/api/ServerConnection';
import type { FileStore } from '../../src/services/files/Files';
import { createFakeCamera } from './camera';
import { createFakeClock } from './clock';
import { createFakeDocumentPrinter } from './files';
import { createFakeLabelPrinter } from './labelPrinter';
import { createFakeLocation } from './location';
import { createFakeMeterLink } from './meter';
import { createFakeNetwork } from './network';
import { createFakeHaptics, createFakeSystem } from './system';

/** The fakes that run both in Node and in the browser preview. */
export function createPortableFakes(
  connection: ServerConnection,
  files: FileStore,
  createImage: () => Promise<string>,
) {
  const clock = createFakeClock();
  const network = createFakeNetwork(connection);
  return {
    server: network.server,
    clock,
    network,
    system: createFakeSystem(),
    location: createFakeLocation(clock),
    camera: createFakeCamera(createImage),
    photoLibrary: { pickPhotos: async () => [await createImage()] },
    imageResizer: { resizeImage: async (uri: string) => uri },
    documentPrinter: createFakeDocumentPrinter(files),
    labelPrinter: createFakeLabelPrinter(),
    meterLink: createFakeMeterLink(clock),
    haptics: createFakeHaptics(),
  };
}
