import { setTimeout } from 'node:timers/promises';

export async function waitUntil(predicate: () => unknown, timeoutMs = 20_000) {
  const deadlineMs = Date.now() + timeoutMs;
  while (!(await predicate())) {
    if (Date.now() > deadlineMs) throw new Error(`${predicate} was false for ${timeoutMs} ms.`);
    await setTimeout(20);
  }
}
