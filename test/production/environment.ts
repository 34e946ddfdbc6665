import { spawn } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import path from 'node:path';

import { findFreePort, LOOPBACK_HOST } from '../../dev/server/loopback';

interface ServiceAddresses {
  directory: string;
  databaseUrl: string;
  redisAddress: string;
  smtpAddress: string;
}

export async function startRedis(directory: string) {
  const port = await findFreePort();
  const options = ['--bind', LOOPBACK_HOST, '--port', `${port}`, '--save', '', '--dir', directory];
  const process = spawn('redis-server', options, { stdio: 'ignore' });
  await once(process, 'spawn');
  return { port, process };
}

export function buildProductionEnvironment(addresses: ServiceAddresses) {
  return {
    DJANGO_SETTINGS_MODULE: 'config.settings.production',
    SECRET_KEY: randomBytes(32).toString('hex'),
    ALLOWED_HOSTS: LOOPBACK_HOST,
    REQUIRE_HTTPS: 'false',
    DATABASE_URL: addresses.databaseUrl,
    REDIS_URL: `redis://${addresses.redisAddress}`,
    EMAIL_URL: `smtp://${addresses.smtpAddress}`,
    EMAIL_FROM: 'no-reply@example.com',
    MEDIA_ROOT: path.join(addresses.directory, 'media'),
  };
}
