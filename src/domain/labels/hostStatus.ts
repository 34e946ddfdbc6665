import type { LabelFormat } from './printers';

export const STATUS_FRAME_COUNT = 3;

const FRAME_PATTERN = /\u0002([^\u0002\u0003]*)\u0003/g;
const DPI_BY_DOTS_PER_MM: Record<string, LabelFormat['dpi']> = { 8: 203, 12: 300 };
/** The frame and field of each flag in a `~HS` reply. A fault also pauses, so pause is last. */
const FAULT_FLAGS = [
  ['head_open', 1, 2],
  ['paper_out', 0, 1],
  ['ribbon_out', 1, 3],
  ['overheated', 0, 11],
  ['busy', 0, 5],
  ['paused', 0, 2],
] as const;

export type PrinterFault = (typeof FAULT_FLAGS)[number][0] | 'no_reply' | 'unreachable';

/** `unreported` is a printer that accepts connections and has never answered a status query. */
export type PrinterStatus = PrinterFault | 'ready' | 'unreported';

export interface HostStatus {
  fault: PrinterFault | null;
  /** Labels that the printer has received and not yet printed. */
  pendingCount: number;
  /** In peel mode, the next label prints only after the user takes the previous one. */
  isLabelWaiting: boolean;
}

/** Returns the complete frames of `reply`, without STX and ETX. */
export function listFrames(reply: string): string[] {
  return [...reply.matchAll(FRAME_PATTERN)].map(([, frame = '']) => frame);
}

export function parseHostStatus(frames: string[]): HostStatus {
  const readField = (frameIndex: number, fieldIndex: number): number =>
    Number(frames[frameIndex]?.split(',')[fieldIndex]) || 0;
  const usesRibbon = readField(1, 4) === 1;
  const flag = FAULT_FLAGS.find(
    ([fault, frameIndex, fieldIndex]) =>
      readField(frameIndex, fieldIndex) === 1 && (fault !== 'ribbon_out' || usesRibbon),
  );
  return {
    fault: flag?.[0] ?? null,
    pendingCount: Math.max(readField(0, 4), readField(1, 8)),
    isLabelWaiting: readField(1, 7) === 1,
  };
}

/** Reads a `~HI` reply. Returns null for an unsupported resolution. */
export function parseResolution([frame = '']: string[]): LabelFormat['dpi'] | null {
  return DPI_BY_DOTS_PER_MM[Number(frame.split(',')[2])] ?? null;
}
