import { MAX_BOTTLE_COUNT } from '../../constants/limits';
import { groupBy } from '../collections';
import { isBlank } from '../fieldwork/sampleSets';
import type { Analysis } from '../records';
import { isVolatile } from '../volatiles';
import type { EventPlan, LineValues } from './eventPlan';
import { listLinesAtLocation, pickLineValues } from './planLines';

export const EMPTY_LINE: LineValues = {
  matrix: 'water',
  qcType: 'none',
  depthTop: null,
  depthBottom: null,
  analyses: [],
  bottleType: '',
  count: 1,
  preservative: '',
  holdTimeHours: null,
  requiresCooling: true,
  instructions: '',
};

/** Returns one container for `analyses`, with the strictest of their requirements. */
export function buildCatalogLine(analyses: [Analysis, ...Analysis[]]): LineValues {
  const { matrix, bottleType, preservative } = analyses[0];
  const holdTimes = analyses.flatMap((analysis) => analysis.holdTimeHours ?? []);
  return {
    ...EMPTY_LINE,
    matrix,
    bottleType,
    preservative,
    analyses: analyses.map((analysis) => analysis.name),
    count: Math.max(...analyses.map((analysis) => analysis.bottleCount)),
    holdTimeHours: holdTimes.length > 0 ? Math.min(...holdTimes) : null,
    requiresCooling: analyses.some((analysis) => analysis.requiresCooling),
  };
}

/** With `sharesBottles`, analyses with the same matrix, bottle and preservative form one line. */
export function buildCatalogLines(analyses: Analysis[], sharesBottles: boolean): LineValues[] {
  const groups = groupBy(analyses, ({ id, matrix, bottleType, preservative }) =>
    sharesBottles ? JSON.stringify([matrix, bottleType, preservative]) : id,
  );
  return [...groups.values()].map(buildCatalogLine);
}

/** Returns each distinct regular line of `sourceLines` as a line of `qcType`. */
export function buildQcLines(
  sourceLines: LineValues[],
  qcType: LineValues['qcType'],
): LineValues[] {
  const candidates = sourceLines
    .filter((values) => values.qcType === 'none')
    .map((values) => ({
      ...pickLineValues(values),
      ...(isBlank({ qcType }) && { depthTop: null, depthBottom: null, instructions: '' }),
      qcType,
      // The spike and its duplicate each need the volume of the regular sample.
      count: qcType === 'ms_msd' ? Math.min(2 * values.count, MAX_BOTTLE_COUNT) : values.count,
    }));
  return [...groupBy(candidates, (values) => JSON.stringify(values)).values()].map(
    ([values]) => values,
  );
}

/** Returns the lines that a QC sample can repeat: the event's for a blank, else its parent's. */
export function listQcCandidates(
  plan: EventPlan,
  qcType: LineValues['qcType'],
  parentLocationId: string | null,
): LineValues[] {
  const lines = isBlank({ qcType }) ? plan.lines : listLinesAtLocation(plan, parentLocationId);
  return buildQcLines(
    lines.map((line) => line.values),
    qcType,
  );
}

/** A trip blank is analyzed for volatiles only. */
export function isDefaultQcLine({ qcType, analyses, bottleType }: LineValues): boolean {
  return qcType !== 'trip_blank' || [...analyses, bottleType].some(isVolatile);
}
