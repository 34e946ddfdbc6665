import type { ChildProcess } from 'node:child_process';
import { setTimeout } from 'node:timers/promises';

import { findFreePort, LOOPBACK_HOST } from './loopback';
import { type Environment, spawnPython } from './python';

interface ApiServerOptions {
  environment: Environment;
  port?: number;
  host?: string;
  uvicornArguments?: string[];
  /** The file descriptor that receives the log. */
  output?: number;
}

interface ApiServer {
  url: string;
  process: ChildProcess;
}

/** Starts uvicorn and resolves once it answers. */
export async function startApiServer({
  environment,
  port,
  host = LOOPBACK_HOST,
  uvicornArguments = [],
  output,
}: ApiServerOptions): Promise<ApiServer> {
  const serverPort = port ?? (await findFreePort());
  const options = `--host ${host} --port ${serverPort} --log-level warning --lifespan off --timeout-keep-alive 120 --timeout-graceful-shutdown 2`;
  const child = spawnPython(
    ['-m', 'uvicorn', 'config.asgi:application', ...options.split(' '), ...uvicornArguments],
    environment,
    output,
  );
  const url = `http://${LOOPBACK_HOST}:${serverPort}`;
  while (child.exitCode === null && child.signalCode === null) {
    if (await fetch(`${url}/health`).catch(() => null)) return { url, process: child };
    await setTimeout(100);
  }
  throw new Error(`uvicorn exited with code ${child.exitCode} before it answered on ${url}.`);
}
