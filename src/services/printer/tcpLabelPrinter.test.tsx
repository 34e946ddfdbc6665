import { DeviceEventEmitter, NativeModules } from 'react-native';

import type * as Adapter from './tcpLabelPrinter';

// The library's own JavaScript runs; only its native module is replaced.
const nativeModule = {
  addListener: jest.fn(),
  removeListeners: jest.fn(),
  connect: jest.fn(),
  destroy: jest.fn(),
  write: jest.fn((id: number, _base64: string, msgId: number) =>
    DeviceEventEmitter.emit('written', { id, msgId }),
  ),
};
NativeModules.TcpSockets = nativeModule;
const { tcpLabelPrinter } = jest.requireActual<typeof Adapter>('./tcpLabelPrinter');

function openConnection() {
  jest.clearAllMocks();
  const onText = jest.fn();
  const connection = tcpLabelPrinter.openConnection({ host: 'printer.test', port: 9100 }, onText);
  const [id] = nativeModule.connect.mock.calls[0];
  const emitEvent = (name: string, values = {}) =>
    DeviceEventEmitter.emit(name, { id, connection: {}, ...values });
  return { connection, onText, emitEvent, id };
}

test('the connection has a 5 s timeout and is not bound to an interface', () => {
  openConnection();
  expect(nativeModule.connect.mock.calls[0][3]).toEqual({
    host: 'printer.test',
    port: 9100,
    connectTimeout: 5000,
  });
});

test('a write waits for the connection', async () => {
  const { connection, emitEvent, id } = openConnection();
  const write = connection.writeText('~HS');
  emitEvent('connect');
  await write;
  expect(nativeModule.write).toHaveBeenCalledWith(id, btoa('~HS'), 0);
});

test('a refused connection rejects the write', async () => {
  const { connection, emitEvent } = openConnection();
  const write = connection.writeText('~HS');
  emitEvent('error', { error: 'ECONNREFUSED' });
  await expect(write).rejects.toThrow('ECONNREFUSED');
});

test('received bytes arrive as text', () => {
  const { onText, emitEvent } = openConnection();
  emitEvent('data', { data: btoa('\u0002030,0') });
  expect(onText).toHaveBeenCalledWith('\u0002030,0');
});

test('a socket that connects after it was closed is destroyed', async () => {
  const { connection, emitEvent, id } = openConnection();
  connection.close();
  emitEvent('connect');
  await Promise.resolve();
  expect(nativeModule.destroy).toHaveBeenCalledWith(id);
});
