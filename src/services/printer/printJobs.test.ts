import { createFakeLabelPrinter } from '../../../test/fakes/labelPrinter';
import type { SavedPrinter } from '../../domain/labels/printers';
import { systemClock } from '../clock/Clock';
import { printJobs, queryPrinter } from './printJobs';

const PRINTER: SavedPrinter = {
  id: '1',
  name: 'Truck',
  host: 'printer.test',
  port: 9100,
  labelSize: '3x2',
  dpi: 203,
  reportsStatus: true,
};
const NEW_PRINTER = { ...PRINTER, reportsStatus: false };
const JOBS = ['^XA1^XZ', '^XA2^XZ', '^XA3^XZ'];

let labelPrinter: ReturnType<typeof createFakeLabelPrinter>;

beforeEach(() => {
  jest.useFakeTimers();
  labelPrinter = createFakeLabelPrinter();
});
afterEach(() => jest.useRealTimers());

async function runJobs(printer = PRINTER) {
  const outcome = printJobs({ clock: systemClock, labelPrinter }, printer, JOBS);
  await jest.runAllTimersAsync();
  return outcome;
}

test('a ready printer prints each job once', async () => {
  expect(await runJobs()).toEqual({ printedCount: 3, unconfirmedCount: 0, fault: null });
  expect(labelPrinter.printedJobs).toEqual(JOBS);
});

test('a refused connection prints nothing', async () => {
  labelPrinter.setMode('refusing');
  expect(await runJobs()).toMatchObject({ printedCount: 0, fault: 'unreachable' });
});

test('a stalled connection fails after 5 s, also behind a status query', async () => {
  labelPrinter.setMode('stalled');
  const startMs = Date.now();
  void queryPrinter({ clock: systemClock, labelPrinter }, PRINTER);
  expect(await runJobs()).toMatchObject({ printedCount: 0, fault: 'unreachable' });
  expect(Date.now() - startMs).toBeCloseTo(5000, -1);
});

test('no job is sent to a printer that is out of paper', async () => {
  labelPrinter.loadLabels(0);
  expect(await runJobs()).toMatchObject({ printedCount: 0, fault: 'paper_out' });
  expect(labelPrinter.writes.map((write) => write.text)).toEqual(['~HS']);
});

test('paper that runs out midway counts only the printed labels', async () => {
  labelPrinter.loadLabels(2);
  expect(await runJobs()).toMatchObject({ printedCount: 2, fault: 'paper_out' });
});

test('paper that runs out after the last label is no failure', async () => {
  labelPrinter.loadLabels(3);
  expect(await runJobs()).toMatchObject({ printedCount: 3, fault: null });
});

test('a job left in the buffer is cancelled, so a new roll prints no duplicate', async () => {
  const { openConnection } = labelPrinter;
  labelPrinter.openConnection = (address, onText) =>
    openConnection(address, (text) => {
      labelPrinter.loadLabels(0);
      onText(text);
    });
  expect(await runJobs()).toMatchObject({ printedCount: 0, fault: 'paper_out' });
  expect(labelPrinter.writes.map((write) => write.text)).toContain(JOBS[0]);
  labelPrinter.loadLabels(10);
  expect(labelPrinter.printedJobs).toEqual([]);
});

test('no reply from a printer that has answered before is a fault', async () => {
  labelPrinter.setMode('silent');
  expect(await runJobs()).toMatchObject({ fault: 'no_reply' });
  expect(labelPrinter.printedJobs).toEqual([]);
});

test('jobs for a printer that has never answered are unconfirmed', async () => {
  labelPrinter.setMode('silent');
  expect(await runJobs(NEW_PRINTER)).toEqual({ printedCount: 0, unconfirmedCount: 3, fault: null });
});

test('the first status query detects the resolution', async () => {
  labelPrinter.setDotsPerMm(12);
  expect(await queryPrinter({ clock: systemClock, labelPrinter }, NEW_PRINTER)).toEqual({
    status: 'ready',
    detectedValues: { dpi: 300, reportsStatus: true },
  });
});
