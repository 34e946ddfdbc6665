import { execFileSync } from 'node:child_process';
import { createServer } from 'node:http';
import sirv from 'sirv';

import { listenOnLoopback } from '../../dev/server/loopback';
import { shareServer, startTestServer } from '../support/testServer';

/** Playwright's globalSetup. PREVIEW_URL selects a running preview instead of a new export. */
export default async function startPreview() {
  const staticServer = createServer(sirv('dev/web/dist', { dev: true }));
  if (!process.env.PREVIEW_URL) {
    execFileSync('npx', ['expo', 'export', 'dev/web', '--platform', 'web'], { stdio: 'inherit' });
    process.env.PREVIEW_URL = `http://localhost:${await listenOnLoopback(staticServer)}`;
  }
  const server = await startTestServer();
  shareServer(server.addresses);
  return async () => {
    staticServer.close();
    await server.stop();
  };
}
