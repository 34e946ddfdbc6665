import type { Unsubscribe } from '../services/Unsubscribe';
import type { SyncContext } from './SyncContext';

const UNAUTHORIZED_CLOSE_CODE = 4401;
const FIRST_RECONNECT_DELAY_MS = 1000;
const MAX_RECONNECT_DELAY_MS = 60_000;

/**
 * Keeps a socket open until the result is called. `onChange` runs when the server has something
 * new for this user, and when it refuses the token, so that the next request reports why.
 */
export function openChangeSocket(
  { services: { server, clock }, getToken }: Pick<SyncContext, 'services' | 'getToken'>,
  onChange: () => void,
): Unsubscribe {
  let socket: WebSocket;
  let cancelReconnect: Unsubscribe | undefined;
  let delayMs = FIRST_RECONNECT_DELAY_MS;

  function handleMessage(): void {
    delayMs = FIRST_RECONNECT_DELAY_MS;
    onChange();
  }

  function handleClose({ code }: { code?: number }): void {
    cancelReconnect = clock.startTimer(connectSocket, delayMs);
    delayMs = Math.min(2 * delayMs, MAX_RECONNECT_DELAY_MS);
    if (code === UNAUTHORIZED_CLOSE_CODE) onChange();
  }

  function connectSocket(): void {
    socket = server.openSocket(
      `${server.baseUrl.replace(/^http/, 'ws').replace(/\/$/, '')}/changes`,
    );
    // Servers and proxies log URLs, so the token travels in the first message.
    socket.onopen = () => socket.send(getToken());
    socket.onmessage = handleMessage;
    socket.onclose = handleClose;
  }

  connectSocket();
  return () => {
    cancelReconnect?.();
    socket.onmessage = socket.onclose = null;
    // Android ignores `close` while the socket is connecting.
    socket.onopen = () => socket.close();
    socket.close();
  };
}
