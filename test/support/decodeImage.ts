import { readFileSync } from 'node:fs';

import { prepareZXingModule, readBarcodes } from 'zxing-wasm/reader';

// Without wasmBinary, the decoder downloads its module from a CDN.
const wasmBinary = new Uint8Array(
  readFileSync(require.resolve('zxing-wasm/reader/zxing_reader.wasm')),
).buffer;
prepareZXingModule({ overrides: { wasmBinary } });

/** Returns the text of each symbol in `png`, by format. */
export async function decodeImage(png: Buffer) {
  const symbols = await readBarcodes(new Uint8Array(png), { formats: ['QRCode', 'Code128'] });
  return Object.fromEntries(symbols.map(({ format, text }) => [format, text]));
}
