import { systemClock } from '../services/clock/Clock';
import { createScheduler } from './scheduler';

test('failures are retried after 5 s, 30 s, 2 min, then every 10 min', async () => {
  const startTimer = jest.fn();
  const scheduler = createScheduler({ ...systemClock, startTimer }, () =>
    Promise.reject(new Error('Failure')),
  );
  for (let attempt = 0; attempt < 5; attempt++) await scheduler.runTask();
  expect(startTimer.mock.calls.map(([, delayMs]) => delayMs / 1000)).toEqual([
    5, 30, 120, 600, 600,
  ]);
});

test('requests that arrive before a run starts share that run', async () => {
  const task = jest.fn(async () => undefined);
  const scheduler = createScheduler(systemClock, task);
  await Promise.all([scheduler.runTask(), scheduler.runTask()]);
  expect(task).toHaveBeenCalledTimes(1);
});
