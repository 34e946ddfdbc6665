import { PARAMETERS } from '../readings/parameters';
import type { MeterValue } from './channels';

const MEASUREMENT_HEADER = 0x0102;
const MODEL_OFFSET = 2;
const FLAGS_OFFSET = 17;
const HOLD_FLAG = 0x10;

/** Each field is a big-endian int16. A value outside `min` to `max` is a misread or a sentinel. */
const FIELDS = [
  { parameter: 'ph', fractionDigits: 2, min: 0, max: 14 },
  { parameter: 'conductance', fractionDigits: 0, min: 0, max: 32_767 },
  { parameter: 'temperature', fractionDigits: 1, min: -10, max: 100 },
  { parameter: 'orp', fractionDigits: 0, min: -2000, max: 2000 },
  { parameter: 'dissolved_solids', fractionDigits: 0, min: 0, max: 32_767 },
] as const;

const SHARED_OFFSETS = { ph: 3, conductance: 5, dissolved_solids: 7, temperature: 13 };
const C600_LAYOUT = { model: 0x0b, minLength: 24, offsets: { ...SHARED_OFFSETS, orp: 20 } };
const YC01_LAYOUT = { model: 0x0f, minLength: 18, offsets: { ...SHARED_OFFSETS, orp: 9 } };

interface YinmikFrame {
  isHeld: boolean;
  /** A field outside its range has the value NaN. */
  values: MeterValue[];
}

function mixBytes(evenBitSource: number, oddBitSource: number): number {
  return 0xff - (((evenBitSource & 0x55) << 1) | ((oddBitSource & 0xaa) >> 1));
}

function deobfuscateFrame(bytes: Uint8Array): Uint8Array {
  const frame = Uint8Array.from(bytes);
  for (let index = frame.length - 1; index > 0; index--) {
    const [previousByte, currentByte] = [frame[index - 1]!, frame[index]!];
    frame[index] = mixBytes(currentByte, previousByte);
    frame[index - 1] = mixBytes(previousByte, currentByte);
  }
  return frame;
}

/** Returns null unless `bytes` is a measurement of a BLE-C600 or a BLE-YC01. */
export function decodeYinmikFrame(bytes: Uint8Array): YinmikFrame | null {
  const frame = deobfuscateFrame(bytes);
  const view = new DataView(frame.buffer);
  const layout = [C600_LAYOUT, YC01_LAYOUT].find(({ model }) => model === frame[MODEL_OFFSET]);
  if (!layout || frame.length < layout.minLength) return null;
  if (view.getUint16(0) !== MEASUREMENT_HEADER) return null;
  const values = FIELDS.map(({ parameter, fractionDigits, min, max }) => {
    const value = view.getInt16(layout.offsets[parameter]) / 10 ** fractionDigits;
    const { unit } = PARAMETERS[parameter];
    return { parameter, unit, fractionDigits, value: value >= min && value <= max ? value : NaN };
  });
  return { isHeld: (view.getUint8(FLAGS_OFFSET) & HOLD_FLAG) !== 0, values };
}
