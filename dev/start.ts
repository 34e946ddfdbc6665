import { spawn } from 'node:child_process';

import { findCode } from './logins/inboxClient';
import { API_PORT, INBOX_PORT } from './ports';
import { startApiServer } from './server/apiServer';
import { createDatabase, DATABASE_URL, migrateDatabase } from './server/database';
import { startInbox } from './server/inbox';
import { stopProcess } from './server/python';

async function main(): Promise<void> {
  const isPhone = process.argv[2] === 'phone';
  await createDatabase(DATABASE_URL);
  await migrateDatabase(DATABASE_URL);
  const inbox = await startInbox(INBOX_PORT, (message) =>
    console.log(`Mail to ${message.to}: ${findCode(message) ?? message.subject}`),
  );
  const server = await startApiServer({
    port: API_PORT,
    host: isPhone ? '0.0.0.0' : undefined,
    environment: { DATABASE_URL, EMAIL_URL: inbox.smtpUrl },
    uvicornArguments: ['--reload'],
  });
  const expoArguments = isPhone
    ? ['dev/phone', '--dev-client']
    : ['dev/web', '--web', '--localhost'];
  const expo = spawn(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'start', ...expoArguments],
    { stdio: 'inherit' },
  );

  async function stopAll(): Promise<void> {
    await Promise.all([stopProcess(expo), stopProcess(server.process)]);
    process.exit();
  }
  for (const child of [expo, server.process]) child.once('exit', stopAll);
  process.once('SIGINT', stopAll).once('SIGTERM', stopAll);
}

main().catch((error: Error) => {
  console.error(error.message);
  process.exit(1);
});
