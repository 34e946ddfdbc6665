import { type ChildProcess, spawn } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:net';

import type { Role } from '../src/domain/roles';
import { isDemoLoaded, loadDemo } from './demo/loadDemo';
import { buildDemoLogin, DEMO_NAMES } from './logins/demoLogins';
import { findCode } from './logins/inboxClient';
import { TEST_PIN } from './logins/signIn';
import { API_PORT, INBOX_PORT, METRO_PORT } from './ports';
import { startApiServer } from './server/apiServer';
import { createDatabase, DATABASE_URL, migrateDatabase } from './server/database';
import { startInbox } from './server/inbox';
import { listenOnLoopback } from './server/loopback';
import { stopProcess } from './server/python';

const isPhone = process.argv[2] === 'phone';
const children: ChildProcess[] = [];
let isStopping = false;

async function stopAll(exitCode: number): Promise<void> {
  if (isStopping) return;
  isStopping = true;
  await Promise.all(children.map((child) => stopProcess(child)));
  process.exit(exitCode);
}

function superviseProcess(child: ChildProcess): void {
  children.push(child);
  child.once('exit', (exitCode) => stopAll(exitCode ?? 0));
}

async function checkPortIsFree(port: number): Promise<void> {
  const server = createServer();
  await listenOnLoopback(server, port).catch(() => {
    throw new Error(`Port ${port} is in use. Stop the program that listens on it.`);
  });
  await once(server.close(), 'close');
}

async function startServer(): Promise<void> {
  await createDatabase(DATABASE_URL);
  await migrateDatabase(DATABASE_URL);
  let isLoadingDemo = !(await isDemoLoaded(DATABASE_URL));
  const inbox = await startInbox(INBOX_PORT, (message) => {
    if (!isLoadingDemo)
      console.log(`Mail to ${message.to}: ${findCode(message) ?? message.subject}`);
  });
  const server = await startApiServer({
    port: API_PORT,
    host: isPhone ? '0.0.0.0' : undefined,
    environment: { DATABASE_URL, EMAIL_URL: inbox.smtpUrl },
    uvicornArguments: ['--reload'],
  });
  superviseProcess(server.process);
  if (isLoadingDemo) {
    console.log('Loading the demo data…');
    await loadDemo({ apiUrl: server.url, inboxUrl: inbox.httpUrl, databaseUrl: DATABASE_URL });
    inbox.clearMessages();
    isLoadingDemo = false;
  }
}

function printLogins(): void {
  console.log(`Test logins (PIN ${TEST_PIN}; emailed codes are printed here):`);
  for (const role of Object.keys(DEMO_NAMES) as Role[]) {
    console.log(`  ${role.padEnd(8)} ${buildDemoLogin(role).email}`);
  }
}

function startMetro(): void {
  const target = isPhone ? ['dev/phone', '--dev-client'] : ['dev/web', '--web', '--localhost'];
  const expoArguments = ['start', ...target, '--port', String(METRO_PORT)];
  superviseProcess(
    spawn(process.execPath, [require.resolve('expo/bin/cli'), ...expoArguments], {
      stdio: 'inherit',
      env: { EXPO_OFFLINE: '1', ...process.env },
    }),
  );
}

async function main(): Promise<void> {
  // npm forwards the terminal's SIGINT, so the signal can arrive twice.
  for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => stopAll(0));
  for (const port of [API_PORT, INBOX_PORT, METRO_PORT]) await checkPortIsFree(port);
  await startServer();
  if (isStopping) return;
  printLogins();
  startMetro();
}

main().catch((error: Error) => {
  if (!isStopping) console.error(error.message);
  return stopAll(1);
});
