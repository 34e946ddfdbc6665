import type { ServerConnection } from '../../src/services/api/ServerConnection';
import { createEmitter } from '../../src/services/createEmitter';

/** Replaces or wraps a request. `sendRequest` forwards it to the server. */
export type Interceptor = (
  request: Request,
  sendRequest: () => Promise<Response>,
) => Promise<Response>;

/** A NetworkMonitor with airplane mode, and the `server` connection that obeys it. */
export function createFakeNetwork(connection: ServerConnection) {
  const connectionEmitter = createEmitter<boolean>();
  const sockets = new Set<WebSocket>();
  let isOnline = true;
  let allowsSockets = true;
  let interceptor: Interceptor | null = null;

  function closeSockets() {
    sockets.forEach((socket) => socket.close());
    sockets.clear();
  }

  const server: ServerConnection = {
    baseUrl: connection.baseUrl,
    async fetch(request, init) {
      if (!isOnline) throw new TypeError('Network request failed');
      if (!interceptor) return connection.fetch(request, init);
      return interceptor(request.clone(), () => connection.fetch(request.clone(), init));
    },
    openSocket(url) {
      const socket = connection.openSocket(url);
      // The ws package throws an error event that has no listener.
      socket.addEventListener('error', () => undefined);
      sockets.add(socket);
      if (!isOnline || !allowsSockets) closeSockets();
      return socket;
    },
  };

  return {
    server,
    watchConnection(listener: (isOnline: boolean) => void) {
      listener(isOnline);
      return connectionEmitter.subscribe(listener);
    },
    setOnline(value: boolean) {
      isOnline = value;
      if (!value) closeSockets();
      connectionEmitter.emit(value);
    },
    setSocketsAllowed(value: boolean) {
      allowsSockets = value;
      if (!value) closeSockets();
    },
    setInterceptor(value: Interceptor | null) {
      interceptor = value;
    },
  };
}
