import type { ChildProcess } from 'node:child_process';
import { mkdtemp, open, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { startApiServer } from '../../dev/server/apiServer';
import { buildTemporaryDatabaseUrl, createDatabase, dropDatabase } from '../../dev/server/database';
import { startInbox } from '../../dev/server/inbox';
import { findFreePort, LOOPBACK_HOST } from '../../dev/server/loopback';
import { runPython, spawnPython, stopProcess } from '../../dev/server/python';
import type { Phone } from '../support/phone';
import { shareServer } from '../support/testServer';
import { buildProductionEnvironment, startRedis } from './environment';
import { startTcpProxy } from './tcpProxy';

export const POOL_SIZE = 10;

/** Starts servers with production settings. The first one becomes the shared test server. */
export async function startDeployment(serverCount = 2) {
  const directory = await mkdtemp(path.join(tmpdir(), 'vialtrail-production-'));
  const logPath = path.join(directory, 'server.log');
  const logFile = await open(logPath, 'a');
  const redisServer = await startRedis(directory);
  const inbox = await startInbox();
  const redis = await startTcpProxy(redisServer.port);
  const smtp = await startTcpProxy(Number(new URL(inbox.smtpUrl).port));
  const databaseUrl = buildTemporaryDatabaseUrl();
  const environment = {
    ...buildProductionEnvironment({
      directory,
      databaseUrl,
      redisAddress: redis.address,
      smtpAddress: smtp.address,
    }),
    DATABASE_POOL_SIZE: `${POOL_SIZE}`,
    NOTICE_RETRY_SECONDS: '2',
  };
  const runCommand = (name: string) => runPython(['manage.py', name], environment);
  const ports = await Promise.all(Array.from({ length: serverCount }, findFreePort));
  const otherProcesses: ChildProcess[] = [redisServer.process];
  let serverProcesses: ChildProcess[] = [];

  async function startServers() {
    const options = { environment, output: logFile.fd, uvicornArguments: ['--log-level', 'info'] };
    const servers = await Promise.all(ports.map((port) => startApiServer({ ...options, port })));
    serverProcesses = servers.map((server) => server.process);
  }

  function killProcesses(processes: ChildProcess[]) {
    return Promise.all(processes.map((child) => stopProcess(child, 'SIGKILL')));
  }

  await createDatabase(databaseUrl);
  await runCommand('migrate');
  await startServers();
  shareServer({
    apiUrl: `http://${LOOPBACK_HOST}:${ports[0]}`,
    inboxUrl: inbox.httpUrl,
    databaseUrl,
  });
  return {
    directory,
    environment,
    redis,
    smtp,
    runCommand,
    startServers,
    killServers: () => killProcesses(serverProcesses),
    readLog: () => readFile(logPath, 'utf8'),
    startCelery() {
      const commands = [
        ['worker', '--pool', 'threads', '--concurrency', '4', '--without-mingle'],
        ['beat', '--schedule', path.join(directory, 'schedule')],
      ];
      for (const command of commands) {
        const options = ['-m', 'celery', '--app', 'config', ...command, '--loglevel', 'info'];
        otherProcesses.push(spawnPython(options, environment, logFile.fd));
      }
    },
    /** The socket of `phone` stays on the first server. */
    routeToSecondServer(phone: Phone) {
      phone.services.network.setInterceptor((request) =>
        fetch(new Request(request.url.replace(`:${ports[0]}`, `:${ports[1]}`), request)),
      );
    },
    /** Throws when any request was answered with 500. */
    async stop() {
      await killProcesses([...serverProcesses, ...otherProcesses]);
      for (const service of [redis, smtp, inbox]) service.stop();
      await logFile.close();
      await dropDatabase(databaseUrl);
      const [traceback] =
        /Internal Server Error.{0,8000}/s.exec(await readFile(logPath, 'utf8')) ?? [];
      await rm(directory, { recursive: true });
      if (traceback) throw new Error(traceback);
    },
  };
}

export type Deployment = Awaited<ReturnType<typeof startDeployment>>;
