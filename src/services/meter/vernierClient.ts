import {
  decodeVernierFrame,
  encodeVernierCommand,
  splitVernierFrames,
  type VernierValue,
} from '../../domain/meters/vernierFrames';
import type { DriverContext } from './MeterDriver';

const serviceUuid = 'd91714ef-28b9-4f91-ba16-f0d9a604f112';
const COMMAND_ADDRESS = { serviceUuid, characteristicUuid: 'f4bf14a6-c7d5-4b6d-8aa8-df1a7c83adcb' };
const RESPONSE_ADDRESS = {
  serviceUuid,
  characteristicUuid: 'b41e6675-a329-40e0-aa01-44d2f444babe',
};
const MAX_WRITE_LENGTH = 20;
const REPLY_TIMEOUT_MS = 5000;

interface VernierClient {
  /** Resolves with the reply's payload. The meter accepts one command at a time. */
  sendCommand(body: readonly number[]): Promise<Uint8Array>;
}

interface PendingCommand {
  commandId: number | undefined;
  resolve(payload: Uint8Array): void;
  reject(error: Error): void;
}

export function createVernierClient(
  { connection, clock, signal }: DriverContext,
  onMeasurement: (values: VernierValue[]) => void,
): VernierClient {
  let receivedBytes: Uint8Array = new Uint8Array();
  let counter = 0xff;
  let pendingCommand: PendingCommand | null = null;

  function handleFrame(bytes: Uint8Array): void {
    const frame = decodeVernierFrame(bytes);
    // After a lost notification, the bytes that follow a corrupt frame start in mid-frame.
    if (frame === null) receivedBytes = new Uint8Array();
    else if (frame.type === 'measurement') {
      if (frame.values.length > 0) onMeasurement(frame.values);
    } else if (frame.counter === counter && frame.commandId === pendingCommand?.commandId)
      pendingCommand.resolve(frame.payload);
  }

  async function writeFrame(frame: Uint8Array): Promise<void> {
    for (let offset = 0; offset < frame.length; offset += MAX_WRITE_LENGTH)
      await connection.writeBytes(COMMAND_ADDRESS, frame.slice(offset, offset + MAX_WRITE_LENGTH));
  }

  function rejectCommand(reason: string): void {
    pendingCommand?.reject(new Error(`Go Direct command ${pendingCommand.commandId} ${reason}.`));
  }

  signal.addEventListener('abort', () => rejectCommand('was aborted'));
  connection.watchBytes(RESPONSE_ADDRESS, (bytes) => {
    const { frames, rest } = splitVernierFrames(Uint8Array.of(...receivedBytes, ...bytes));
    receivedBytes = rest;
    frames.forEach(handleFrame);
  });

  return {
    sendCommand(body) {
      counter = (counter - 1) & 0xff;
      const cancelTimeout = clock.startTimer(() => rejectCommand('timed out'), REPLY_TIMEOUT_MS);
      return new Promise<Uint8Array>((resolve, reject) => {
        pendingCommand = { commandId: body[0], resolve, reject };
        writeFrame(encodeVernierCommand(counter, body)).catch(reject);
      }).finally(cancelTimeout);
    },
  };
}
