import TcpSocket from 'react-native-tcp-socket';

import { type LabelPrinter, PRINTER_TIMEOUT_MS } from './LabelPrinter';

export const tcpLabelPrinter: LabelPrinter = {
  openConnection({ host, port }, onText) {
    const socket = new TcpSocket.Socket();
    const failure = new Promise<never>((_, reject) => {
      socket.on('error', reject);
      socket.on('close', () => reject(new Error(`The connection to ${host}:${port} closed.`)));
    });
    // The socket also closes when no write is waiting for it.
    failure.catch(() => undefined);
    socket.on('data', (data) => onText(data.toString()));
    // The `interface` option is omitted: it would bind the whole app, sync included, to that network.
    const connection = new Promise<void>((resolve) => {
      socket.connect({ host, port, connectTimeout: PRINTER_TIMEOUT_MS }, resolve);
    });

    async function writeText(text: string): Promise<void> {
      await connection;
      await new Promise<void>((resolve, reject) => {
        // Unlike in Node, the callback must be the third argument.
        socket.write(text, 'ascii', (error) => (error ? reject(error) : resolve()));
      });
    }

    return {
      writeText: (text) => Promise.race([failure, writeText(text)]),
      // A socket that is destroyed while connecting can still connect, and would then stay open.
      close: () => void connection.then(() => socket.destroy()),
    };
  },
};
