import type { LineValues } from '../planning/eventPlan';
import { buildQcLines } from '../planning/lineTemplates';
import { type CollectionLine, pickBottleValues } from './collection';
import { hasParent, type Material, pickMaterial } from './sampleSets';

type SourceLine = Omit<CollectionLine, 'plannedSampleId'>;

/**
 * Returns the lines that an unplanned sample can repeat. A duplicate or a spike repeats its
 * parent's, depth included; any other sample repeats the event's, without their depth.
 */
export function listSuggestedLines(
  qcType: Material['qcType'],
  locationLines: readonly SourceLine[],
  eventLines: readonly SourceLine[],
): LineValues[] {
  const sourceLines = hasParent({ qcType })
    ? locationLines
    : eventLines.map((line) => ({ ...line, depthTop: null, depthBottom: null }));
  return buildQcLines(
    sourceLines.map((line) => ({
      ...pickMaterial(line),
      ...pickBottleValues(line),
      count: line.count,
      instructions: '',
    })),
    qcType,
  );
}
