import { shareServer, startTestServer } from '../support/testServer';

declare global {
  var stopSharedServer: () => Promise<void>;
}

export default async function startSharedServer() {
  const server = await startTestServer();
  shareServer(server.addresses);
  globalThis.stopSharedServer = server.stop;
}
