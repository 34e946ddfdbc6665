import { t } from '../../i18n';
import { describeOffset, type LengthUnit } from '../geometry';
import { getCoordinates, type RecordPosition } from '../position';
import type { Location, PlannedSample } from '../records';
import { joinDetails } from '../text';
import type { BottleCounts } from './progress';
import { isAtLocation } from './proximity';
import { formatDepths, type Material } from './sampleSets';

/** Names whichever of the QC type, the matrix and the depth is not the default. */
export function describeMaterial(material: Material, lengthUnit: LengthUnit): string {
  return joinDetails(
    material.qcType !== 'none' && t(`terms.qcType.${material.qcType}`),
    material.matrix !== 'water' && t(`terms.matrix.${material.matrix}`),
    formatDepths(material, lengthUnit),
  );
}

/** Returns text such as `Monitoring well · screen 15–25 ft`. */
export function describeLocation(location: Location, unit: LengthUnit): string {
  const { type, screenTop: top, screenBottom: bottom } = location;
  return joinDetails(
    t(`terms.locationType.${type}`),
    top !== null && bottom !== null && t('fieldwork.location.screen', { top, bottom, unit }),
  );
}

/** Distinguishes a line from the other lines of its location. */
export function getLineName(line: Material & { analyses: string[] }, unit: LengthUnit): string {
  return joinDetails(line.analyses.join(', '), describeMaterial(line, unit));
}

/** Returns `You are here`, text such as `140 ft SW`, or null when either position is unknown. */
export function describeDistance(
  position: RecordPosition,
  location: Pick<Location, 'lat' | 'lon'>,
  unit: LengthUnit,
): string | null {
  if (isAtLocation(position, location)) return t('fieldwork.event.here');
  const [from, to] = [getCoordinates(position), getCoordinates(location)];
  return from && to && describeOffset(from, to, unit);
}

export function describeBottleCounts({
  plannedCount,
  collectedCount,
  bottleCount,
}: BottleCounts): string {
  const count = plannedCount + bottleCount - collectedCount;
  if (count === 0) return t('fieldwork.event.noBottles');
  return bottleCount > 0 && bottleCount < count
    ? t('fieldwork.bottleProgress', { collectedCount: bottleCount, count })
    : t('terms.bottleCount', { count });
}

/** Joins `notes` and the lines' instructions, one on each line and without repeats. */
export function joinInstructions(
  notes: string[],
  plannedSamples: readonly Pick<PlannedSample, 'analyses' | 'instructions'>[],
): string {
  const lineNotes = plannedSamples
    .filter((line) => line.instructions)
    .map((line) => `${line.analyses.join(', ')}: ${line.instructions}`);
  return [...new Set([...notes, ...lineNotes])].filter(Boolean).join('\n');
}
