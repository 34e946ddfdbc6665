import type { Location, Project, SampleSet } from '../records';

type QcType = SampleSet['qcType'];

/** The numbers from `nextSequence` to `lastSequence` are unused. */
export interface CodeBlock {
  firstSequence: number;
  nextSequence: number;
  lastSequence: number;
  /** The last number that the server reserved for the block. */
  endSequence: number;
  overflowCount: number;
}

export interface BottleNumber {
  sequence: number;
  /** The end of the sample code, such as `0007` or `0150-1`. */
  text: string;
}

/** These QC types replace the location in codes and names. */
export const QC_PREFIXES: Partial<Record<QcType, string>> = {
  trip_blank: 'TB',
  field_blank: 'FB',
  equipment_blank: 'EB',
  field_duplicate: 'DUP',
};

function buildBottleNumber(sequence: number, suffix = ''): BottleNumber {
  return { sequence, text: `${String(sequence).padStart(4, '0')}${suffix}` };
}

/**
 * Takes `count` numbers in ascending order, and returns them with the updated `blocks`, which must
 * be ascending and not empty. Once every number is used, a counter extends the last one.
 */
export function allocateNumbers(
  blocks: readonly CodeBlock[],
  count: number,
  isFromEnd: boolean,
): { numbers: BottleNumber[]; blocks: CodeBlock[] } {
  const updatedBlocks = blocks.map((block) => ({ ...block }));
  const sequences: number[] = [];
  for (const block of isFromEnd ? [...updatedBlocks].reverse() : updatedBlocks) {
    while (sequences.length < count && block.nextSequence <= block.lastSequence) {
      sequences.push(isFromEnd ? block.lastSequence-- : block.nextSequence++);
    }
  }
  const numbers = sequences
    .sort((left, right) => left - right)
    .map((sequence) => buildBottleNumber(sequence));
  const lastBlock = updatedBlocks.at(-1)!;
  while (numbers.length < count) {
    numbers.push(buildBottleNumber(lastBlock.endSequence, `-${++lastBlock.overflowCount}`));
  }
  return { numbers, blocks: updatedBlocks };
}

export function formatSampleCode(
  project: Pick<Project, 'shortCode'>,
  location: Pick<Location, 'shortCode'> | null,
  qcType: QcType,
  number: BottleNumber,
): string {
  return [project.shortCode, QC_PREFIXES[qcType] ?? location?.shortCode, number.text].join('-');
}
