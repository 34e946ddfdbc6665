import { connect, createServer, type Socket } from 'node:net';

import { listenOnLoopback, LOOPBACK_HOST } from '../../dev/server/loopback';

/** `down` resets each connection. `silent` accepts it and never answers. */
export type ServiceState = 'up' | 'down' | 'silent';

/** Stands in front of the loopback service at `targetPort`, to take it down and bring it back. */
export async function startTcpProxy(targetPort: number) {
  const sockets = new Set<Socket>();
  let state: ServiceState = 'up';
  const server = createServer((socket) => {
    sockets.add(
      socket.on('close', () => sockets.delete(socket)).on('error', () => socket.destroy()),
    );
    if (state === 'down') socket.resetAndDestroy();
    if (state !== 'up') return;
    const target = connect(targetPort, LOOPBACK_HOST).on('error', () => socket.destroy());
    socket.on('close', () => target.destroy());
    socket.pipe(target).pipe(socket);
  });

  function setState(value: ServiceState) {
    if (value !== state) sockets.forEach((socket) => socket.destroy());
    state = value;
  }

  return {
    address: `${LOOPBACK_HOST}:${await listenOnLoopback(server)}`,
    setState,
    getConnectionCount: () => sockets.size,
    stop() {
      setState('down');
      server.close();
    },
  };
}
