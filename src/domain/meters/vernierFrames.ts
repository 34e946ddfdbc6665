const COMMAND_MARKER = 0x58;
const MEASUREMENT_MARKER = 0x20;
const LENGTH_OFFSET = 1;
const CHECKSUM_OFFSET = 3;
const HEADER_LENGTH = 5;
const VALUE_LENGTH = 4;

interface MeasurementLayout {
  readChannelNumbers(view: DataView): number[];
  countOffset: number;
  valuesOffset: number;
  isInteger?: boolean;
}

const SINGLE_CHANNEL_LAYOUT: MeasurementLayout = {
  readChannelNumbers: (view) => [view.getUint8(6)],
  countOffset: 7,
  valuesOffset: 8,
};

const LAYOUTS_BY_TYPE: Record<number, MeasurementLayout> = {
  0x06: {
    readChannelNumbers: (view) => listMaskBits(view.getUint16(5, true)),
    countOffset: 7,
    valuesOffset: 9,
  },
  0x07: {
    readChannelNumbers: (view) => listMaskBits(view.getUint32(5, true)),
    countOffset: 9,
    valuesOffset: 11,
  },
  0x08: SINGLE_CHANNEL_LAYOUT,
  0x09: { ...SINGLE_CHANNEL_LAYOUT, isInteger: true },
  0x0a: SINGLE_CHANNEL_LAYOUT,
  0x0b: { ...SINGLE_CHANNEL_LAYOUT, isInteger: true },
};

export interface VernierValue {
  channelNumber: number;
  value: number;
}

type VernierFrame =
  | { type: 'reply'; commandId: number; counter: number; payload: Uint8Array }
  | { type: 'measurement'; values: VernierValue[] };

export function createDataView(bytes: Uint8Array): DataView {
  return new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
}

export function listMaskBits(mask: number): number[] {
  return Array.from({ length: 32 }, (_, bit) => bit).filter((bit) => (mask >>> bit) & 1);
}

function computeChecksum(frame: Uint8Array): number {
  return (
    frame.reduce((sum, byte, index) => (index === CHECKSUM_OFFSET ? sum : sum + byte), 0) % 256
  );
}

/** `body` is the command id followed by its arguments. */
export function encodeVernierCommand(counter: number, body: readonly number[]): Uint8Array {
  const frame = Uint8Array.of(COMMAND_MARKER, 0, counter, 0, ...body);
  frame[LENGTH_OFFSET] = frame.length;
  frame[CHECKSUM_OFFSET] = computeChecksum(frame);
  return frame;
}

/** Splits received bytes into whole frames and the start of the next frame. */
export function splitVernierFrames(bytes: Uint8Array): { frames: Uint8Array[]; rest: Uint8Array } {
  const frames: Uint8Array[] = [];
  let rest = bytes;
  while (rest.length >= (rest[LENGTH_OFFSET] ?? Infinity)) {
    const length = rest[LENGTH_OFFSET]!;
    if (length < HEADER_LENGTH) return { frames, rest: new Uint8Array() };
    frames.push(rest.slice(0, length));
    rest = rest.slice(length);
  }
  return { frames, rest };
}

function decodeMeasurement(view: DataView): VernierFrame | null {
  const layout = LAYOUTS_BY_TYPE[view.getUint8(4)];
  // The other types report the start time, the period and dropped samples.
  if (!layout) return { type: 'measurement', values: [] };
  if (view.byteLength < layout.valuesOffset) return null;
  const channelNumbers = layout.readChannelNumbers(view);
  const valueCount = view.getUint8(layout.countOffset) * channelNumbers.length;
  if (view.byteLength < layout.valuesOffset + valueCount * VALUE_LENGTH) return null;
  const values = Array.from({ length: valueCount }, (_, index) => {
    const offset = layout.valuesOffset + index * VALUE_LENGTH;
    return {
      channelNumber: channelNumbers[index % channelNumbers.length]!,
      value: layout.isInteger ? view.getInt32(offset, true) : view.getFloat32(offset, true),
    };
  });
  return { type: 'measurement', values };
}

/** Returns null for a corrupt frame. */
export function decodeVernierFrame(bytes: Uint8Array): VernierFrame | null {
  if (bytes.length <= HEADER_LENGTH || bytes[LENGTH_OFFSET] !== bytes.length) return null;
  if (bytes[CHECKSUM_OFFSET] !== computeChecksum(bytes)) return null;
  if (bytes[0] === MEASUREMENT_MARKER) return decodeMeasurement(createDataView(bytes));
  return { type: 'reply', commandId: bytes[4]!, counter: bytes[5]!, payload: bytes.slice(6) };
}
