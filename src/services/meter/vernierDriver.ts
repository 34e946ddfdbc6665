import {
  decodeVernierChannel,
  selectVernierChannels,
  type VernierChannel,
} from '../../domain/meters/vernierChannels';
import { createDataView, listMaskBits } from '../../domain/meters/vernierFrames';
import { type DriverContext, MEASUREMENT_PERIOD_MS, type MeterDriver } from './MeterDriver';
import { createVernierClient } from './vernierClient';

const INITIALIZE = [
  0x1a, 0xa5, 0x4a, 0x06, 0x49, 0x07, 0x48, 0x08, 0x47, 0x09, 0x46, 0x0a, 0x45, 0x0b, 0x44, 0x0c,
  0x43, 0x0d, 0x42, 0x0e, 0x41,
];
const GET_DEFAULT_CHANNELS = [0x56];
const GET_AVAILABLE_CHANNELS = [0x51];
const GET_CHANNEL_INFORMATION = [0x50];
const SET_PERIOD = [0x1b, 0xff, 0x00];
const START = [0x18, 0xff, 0x01];

/** Encodes each value as a little-endian uint32. */
function encodeWords(...values: number[]): number[] {
  return values.flatMap((value) => [0, 8, 16, 24].map((shift) => (value >>> shift) & 0xff));
}

function decodeMask(payload: Uint8Array): number {
  return createDataView(payload).getUint32(0, true);
}

async function startMeasuring(context: DriverContext): Promise<void> {
  let selection: VernierChannel[] = [];
  const { sendCommand } = createVernierClient(context, (values) =>
    context.onValues(
      values.flatMap(({ channelNumber, value }) =>
        selection
          .filter((channel) => channel.channelNumber === channelNumber)
          .map(({ format }) => ({ ...format, value })),
      ),
    ),
  );

  await sendCommand(INITIALIZE);
  const defaultMask = decodeMask(await sendCommand(GET_DEFAULT_CHANNELS));
  const channels: VernierChannel[] = [];
  for (const channelNumber of listMaskBits(decodeMask(await sendCommand(GET_AVAILABLE_CHANNELS)))) {
    const payload = await sendCommand([...GET_CHANNEL_INFORMATION, channelNumber]);
    const channel = decodeVernierChannel(payload, context.meter.name);
    if (channel) channels.push(channel);
  }
  selection = selectVernierChannels(channels, defaultMask);

  const channelMask = selection.reduce((mask, { channelNumber }) => mask | (1 << channelNumber), 0);
  await sendCommand([...SET_PERIOD, ...encodeWords(MEASUREMENT_PERIOD_MS * 1000, 0)]);
  const [status] = await sendCommand([...START, ...encodeWords(channelMask, 0, 0)]);
  if (status !== 0) throw new Error(`Start of channel mask ${channelMask} returned ${status}.`);
}

export const vernierDriver: MeterDriver = {
  namePattern: /^GDX/,
  // The name is the order code and the serial number, which are the same on every phone.
  getMeterId: ({ name }) => name,
  startMeasuring,
};
