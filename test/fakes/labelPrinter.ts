import type { PrinterAddress } from '../../src/domain/labels/printers';
import { createEmitter } from '../../src/services/createEmitter';

/** `stalled` never completes a write. `silent` prints but answers no query. */
type PrinterMode = 'ready' | 'refusing' | 'stalled' | 'silent';

/** Returns the decoded data of each field whose commands include `command`, such as `^A0`. */
export function listFieldTexts(zpl: string, command: string) {
  return zpl
    .split('^FS')
    .filter((field) => field.includes(command))
    .map((field) => field.slice(field.indexOf('^FD') + 3))
    .map((data) => decodeURIComponent(data.replace(/%/g, '%25').replace(/_/g, '%')));
}

function buildFrames(...frames: string[]) {
  return frames.map((frame) => `\u0002${frame}\u0003\r\n`);
}

/** A ZPL printer at any address. It keeps a job that it cannot print until it has labels again. */
export function createFakeLabelPrinter() {
  const writes: (PrinterAddress & { text: string })[] = [];
  const printedJobs: string[] = [];
  const printEmitter = createEmitter();
  let bufferedJobs: string[] = [];
  let mode: PrinterMode = 'ready';
  let remainingLabelCount = Infinity;
  let dotsPerMm = 8;

  function printBufferedJobs() {
    for (const job of bufferedJobs.splice(0, remainingLabelCount)) {
      printedJobs.push(job);
      remainingLabelCount--;
      printEmitter.emit();
    }
  }

  function executeCommand(text: string) {
    if (text === '~HI') return buildFrames(`ZD421,V93.21.38Z,${dotsPerMm},8176KB`);
    if (text === '~HS') {
      const paperOutFlag = Number(remainingLabelCount === 0);
      return buildFrames(
        `030,${paperOutFlag},0,0406,00${bufferedJobs.length},0,0,0,000,0,0,0`,
        '000,0,0,0,0,2,6,0,00000000,1,000',
        '0000,0',
      );
    }
    bufferedJobs = text === '~JA' ? [] : [...bufferedJobs, text];
    printBufferedJobs();
    return [];
  }

  return {
    openConnection: ({ host, port }: PrinterAddress, onText: (text: string) => void) => ({
      async writeText(text: string) {
        if (mode === 'refusing') throw new Error('Connection refused');
        if (mode === 'stalled') await new Promise(() => undefined);
        writes.push({ host, port, text });
        const frames = executeCommand(text);
        if (mode === 'ready') frames.forEach((frame) => onText(frame));
      },
      close: () => undefined,
    }),
    /** Everything received, status queries included. */
    writes,
    printedJobs,
    /** Returns what a scanner reads from each printed label's QR code, oldest first. */
    listQrTexts: () =>
      printedJobs
        .flatMap((job) => listFieldTexts(job, '^BQ'))
        .map((data) => data.slice('MA,'.length)),
    watchPrints: printEmitter.subscribe,
    setMode(newMode: PrinterMode) {
      mode = newMode;
    },
    /** The paper runs out after `labelCount` more labels. */
    loadLabels(labelCount: number) {
      remainingLabelCount = labelCount;
      printBufferedJobs();
    },
    setDotsPerMm(value: number) {
      dotsPerMm = value;
    },
  };
}
