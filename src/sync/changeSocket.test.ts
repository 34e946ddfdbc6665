import type { DeviceServices } from '../services/DeviceServices';
import { openChangeSocket } from './changeSocket';

function createSocket(url: string) {
  return {
    url,
    send: jest.fn(),
    close: jest.fn(),
    onopen: jest.fn(),
    onmessage: jest.fn(),
    onclose: jest.fn(),
  };
}

function openTestSocket() {
  const sockets: ReturnType<typeof createSocket>[] = [];
  const cancelTimer = jest.fn();
  const startTimer = jest.fn((_callback: () => void, _delayMs: number) => cancelTimer);
  const getSocket = () => sockets.at(-1)!;
  function openSocket(url: string) {
    sockets.push(createSocket(url));
    return getSocket();
  }
  const services = {
    clock: { startTimer },
    server: { baseUrl: 'https://api.example.com', openSocket },
  } as unknown as DeviceServices;
  const onChange = jest.fn();
  const closeSocket = openChangeSocket({ services, getToken: () => 'token' }, onChange);

  /** Returns the delay before the reconnect. */
  function dropConnection() {
    getSocket().onclose({ code: 1006 });
    const [reconnect, delayMs] = startTimer.mock.lastCall!;
    reconnect();
    return delayMs;
  }
  return { getSocket, dropConnection, closeSocket, cancelTimer, onChange };
}

test('the token is in the first message and not in the URL', () => {
  const socket = openTestSocket().getSocket();
  socket.onopen();
  expect([socket.url, socket.send.mock.calls]).toEqual([
    'wss://api.example.com/changes',
    [['token']],
  ]);
});

test('the reconnect delay doubles up to a minute', () => {
  const { dropConnection } = openTestSocket();
  expect(Array.from({ length: 8 }, () => dropConnection() / 1000)).toEqual([
    1, 2, 4, 8, 16, 32, 60, 60,
  ]);
});

test('a message resets the reconnect delay', () => {
  const { getSocket, dropConnection } = openTestSocket();
  dropConnection();
  getSocket().onmessage();
  expect(dropConnection()).toBe(1000);
});

test('a refused token is reported as a change', () => {
  const { getSocket, onChange } = openTestSocket();
  getSocket().onclose({ code: 4401 });
  expect(onChange).toHaveBeenCalled();
});

test('closing cancels a scheduled reconnect', () => {
  const { getSocket, closeSocket, cancelTimer } = openTestSocket();
  getSocket().onclose({ code: 1006 });
  closeSocket();
  expect(cancelTimer).toHaveBeenCalled();
});
