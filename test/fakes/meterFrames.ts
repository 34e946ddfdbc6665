/** Encoders for the meter's side of both protocols. They share no code with the decoders. */

export interface MeterDisplay {
  ph: number;
  conductance: number;
  temperature: number;
  orp: number;
}

const PH_CHANNEL_NUMBER = 2;
const PH_CHANNEL_MASK = 1 << PH_CHANNEL_NUMBER;

export function encodeC600Frame(display: MeterDisplay, isHeld: boolean) {
  const frame = new Uint8Array(24);
  const view = new DataView(frame.buffer);
  frame.set([0x01, 0x02, 0x0b]);
  view.setInt16(3, Math.round(display.ph * 100));
  view.setInt16(5, display.conductance);
  view.setInt16(7, Math.floor(display.conductance / 2));
  view.setInt16(13, Math.round(display.temperature * 10));
  view.setUint8(17, isHeld ? 0x10 : 0);
  view.setInt16(20, display.orp);
  for (let index = 1; index < frame.length; index++) {
    const [left, right] = [~frame[index - 1]!, ~frame[index]!];
    frame[index - 1] = ((left & 0xaa) >> 1) | ((right & 0x55) << 1);
    frame[index] = ((right & 0xaa) >> 1) | ((left & 0x55) << 1);
  }
  return frame;
}

function encodeVernierFrame(marker: number, body: number[]) {
  const frame = Uint8Array.of(marker, body.length + 4, 0, 0, ...body);
  frame[3] = frame.reduce((sum, byte) => sum + byte);
  return frame;
}

export function encodeVernierMeasurement(ph: number) {
  const valueBytes = new Uint8Array(Float32Array.of(ph).buffer);
  return encodeVernierFrame(0x20, [0x06, PH_CHANNEL_MASK, 0, 1, 0, ...valueBytes]);
}

function encodeChannelInformation() {
  const payload = new Uint8Array(148);
  payload.set([PH_CHANNEL_NUMBER, 0, 1]);
  for (const offset of [8, 68]) payload.set(new TextEncoder().encode('pH'), offset);
  return [...payload];
}

/** Answers `command` as a Go Direct meter with one pH channel. */
export function encodeVernierReply(command: number[]) {
  const [, , counter = 0, , commandId = 0] = command;
  const payloads: Record<number, number[]> = {
    0x50: encodeChannelInformation(),
    0x51: [PH_CHANNEL_MASK, 0, 0, 0],
    0x56: [PH_CHANNEL_MASK, 0, 0, 0],
  };
  return encodeVernierFrame(0x98, [commandId, counter, ...(payloads[commandId] ?? [0])]);
}
