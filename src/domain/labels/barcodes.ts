import JsBarcode from 'jsbarcode';
import { create as createQrCode } from 'qrcode';

export const QR_ERROR_CORRECTION = 'M';
export const QR_QUIET_MODULE_COUNT = 4;

/** The dark modules of a symbol as an SVG path, in which one module is one unit. */
interface BarcodeShape {
  moduleCount: number;
  path: string;
}

/** `bits` holds `1` for each dark module. */
function traceRow(bits: string, rowIndex: number): string {
  return [...bits.matchAll(/1+/g)]
    .map(({ 0: run, index }) => `M${index} ${rowIndex}h${run.length}v1h-${run.length}z`)
    .join('');
}

/** Encodes one segment, so a printer's own symbol for `text` is never larger than this one. */
export function createQrShape(text: string): BarcodeShape {
  const { size, data } = createQrCode([{ data: text }], {
    errorCorrectionLevel: QR_ERROR_CORRECTION,
  }).modules;
  const rows = Array.from({ length: size }, (_, rowIndex) =>
    traceRow(data.slice(rowIndex * size, (rowIndex + 1) * size).join(''), rowIndex),
  );
  return { moduleCount: size, path: rows.join('') };
}

/** Uses subset B, as the printer does. The path is one unit high. */
export function createCode128Shape(text: string): BarcodeShape {
  const output: { encodings: { data: string }[] } = { encodings: [] };
  JsBarcode(output, text, { format: 'CODE128B' });
  const bits = output.encodings.map((encoding) => encoding.data).join('');
  return { moduleCount: bits.length, path: traceRow(bits, 0) };
}

/** Returns an SVG element that fills its container. It includes the quiet zone and none of `text`. */
export function createQrSvg(text: string): string {
  const { moduleCount, path } = createQrShape(text);
  const size = moduleCount + 2 * QR_QUIET_MODULE_COUNT;
  const viewBox = `-${QR_QUIET_MODULE_COUNT} -${QR_QUIET_MODULE_COUNT} ${size} ${size}`;
  return `<svg xmlns="http://www.w3.org/2000/svg" width="100%" height="100%" viewBox="${viewBox}" shape-rendering="crispEdges"><path d="${path}"/></svg>`;
}
