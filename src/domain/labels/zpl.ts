import { createQrShape, QR_ERROR_CORRECTION, QR_QUIET_MODULE_COUNT } from './barcodes';
import type { LabelContent } from './content';
import type { LabelFormat } from './printers';
import { fitText, measureTextEm } from './textFitting';

/** Every length is in dots at LAYOUT_DPI. */
interface Layout {
  margin: number;
  /** The side of the square that holds the QR code and its quiet zone. */
  qrSize: number;
  codeFontSize: number;
  rowFontSize: number;
  /** The top of each line of each row that fits. A row below the QR code uses the full width. */
  rowTops: number[][];
  barcode?: { top: number; height: number };
}

const LAYOUT_DPI = 203;
const SIZES_IN = { '2x1': [2, 1], '3x2': [3, 2], '4x2': [4, 2] } as const;
/** By kind, then by label height in inches. */
const LAYOUTS: Record<LabelContent['kind'], Record<1 | 2, Layout>> = {
  bottle: {
    1: {
      margin: 14,
      qrSize: 134,
      codeFontSize: 28,
      rowFontSize: 20,
      rowTops: [[45], [67], [89], [111]],
      barcode: { top: 138, height: 52 },
    },
    2: {
      margin: 22,
      qrSize: 203,
      codeFontSize: 44,
      rowFontSize: 28,
      rowTops: [[82], [123], [164], [205, 238]],
      barcode: { top: 282, height: 100 },
    },
  },
  seal: {
    1: {
      margin: 14,
      qrSize: 203,
      codeFontSize: 28,
      rowFontSize: 20,
      rowTops: [[48], [72], [96], [120], [144], [168]],
    },
    2: {
      margin: 22,
      qrSize: 325,
      codeFontSize: 44,
      rowFontSize: 28,
      rowTops: [[78], [122], [162], [202], [242], [282], [348]],
    },
  },
};
/** Text is condensed to this fraction of its width before it is shortened. */
const MIN_CONDENSED_RATIO = 0.75;
const MAX_QR_MAGNIFICATION = 10;
const MAX_BAR_MODULE_WIDTH = 4;
/** A printer shifts a QR code down by the bar height that `^BY` sets. */
const QR_OFFSET_DOTS = 10;

/** Returns ASCII for `^FH`: commands, the escape character and non-ASCII bytes become `_XX`. */
function escapeFieldData(text: string): string {
  return text.replace(/[\\^_~]|[^ -~]+/g, (match) =>
    Array.from(
      new TextEncoder().encode(match),
      (byte) => `_${byte.toString(16).toUpperCase().padStart(2, '0')}`,
    ).join(''),
  );
}

function buildField(left: number, top: number, command: string, text: string): string {
  return `^FO${Math.round(left)},${Math.round(top)}${command}^FH^FD${escapeFieldData(text)}^FS`;
}

/** Condenses the font until `text` fits in `width`. */
function buildTextField(
  left: number,
  top: number,
  width: number,
  fontSize: number,
  text: string,
): string {
  const fontWidth = Math.floor(Math.min(fontSize, width / measureTextEm(text)));
  return buildField(left, top, `^A0N,${Math.round(fontSize)},${fontWidth}`, text);
}

/** Centers the symbol in a square of `size` at the top right. */
function buildQrField(labelWidth: number, size: number, text: string): string {
  const { moduleCount } = createQrShape(text);
  const magnification = Math.min(
    Math.floor(size / (moduleCount + 2 * QR_QUIET_MODULE_COUNT)),
    MAX_QR_MAGNIFICATION,
  );
  const inset = (size - moduleCount * magnification) / 2;
  const top = Math.max(inset - QR_OFFSET_DOTS, 0);
  return buildField(
    labelWidth - size + inset,
    top,
    `^BQN,2,${magnification}`,
    `${QR_ERROR_CORRECTION}A,${text}`,
  );
}

/** Centers the symbol, with the widest module that leaves a 10-module quiet zone on each side. */
function buildCode128Field(labelWidth: number, top: number, height: number, code: string): string {
  const moduleCount = 11 * code.length + 35;
  const fittingWidth = Math.floor(labelWidth / (moduleCount + 20));
  const moduleWidth = Math.min(Math.max(fittingWidth, 1), MAX_BAR_MODULE_WIDTH);
  const left = (labelWidth - moduleCount * moduleWidth) / 2;
  return buildField(left, top, `^BY${moduleWidth}^BCN,${Math.round(height)},N,N,N,N`, code);
}

/** Returns the ASCII job that prints `content` once. */
export function buildLabelZpl(content: LabelContent, { labelSize, dpi }: LabelFormat): string {
  const [widthIn, heightIn] = SIZES_IN[labelSize];
  const { barcode, ...layout } = LAYOUTS[content.kind][heightIn];
  const scale = dpi / LAYOUT_DPI;
  const width = widthIn * dpi;
  const margin = layout.margin * scale;
  const qrSize = Math.round(layout.qrSize * scale);
  const fontSize = layout.rowFontSize * scale;
  const getLineWidth = (top = 0): number =>
    width - margin - (top < layout.qrSize ? qrSize : margin);

  const rowFields = layout.rowTops.flatMap((tops, rowIndex) => {
    const lineWidth = getLineWidth(tops[0]);
    const widthEm = lineWidth / (fontSize * MIN_CONDENSED_RATIO);
    const lines = fitText(content.rows[rowIndex] ?? [], widthEm, tops.length);
    return lines.map((line, lineIndex) =>
      buildTextField(margin, tops[lineIndex]! * scale, lineWidth, fontSize, line),
    );
  });
  return [
    `^XA^CI28^PW${width}^LL${heightIn * dpi}^LH0,0^BY2,3,${QR_OFFSET_DOTS}`,
    buildQrField(width, qrSize, content.qrText),
    buildTextField(margin, margin, getLineWidth(), layout.codeFontSize * scale, content.code),
    ...rowFields,
    ...(barcode
      ? [buildCode128Field(width, barcode.top * scale, barcode.height * scale, content.code)]
      : []),
    '^PQ1^XZ\n',
  ].join('\n');
}
