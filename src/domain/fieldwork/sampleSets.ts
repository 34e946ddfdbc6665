import type { LengthUnit } from '../geometry';
import type { Location, Sample, SampleSet } from '../records';
import { type BottleNumber, QC_PREFIXES } from './sampleCodes';

export type Material = Pick<SampleSet, 'matrix' | 'qcType' | 'depthTop' | 'depthBottom'>;

export const BLANK_QC_TYPES = ['trip_blank', 'field_blank', 'equipment_blank'] as const;

export function isBlank({ qcType }: Pick<Material, 'qcType'>): boolean {
  return BLANK_QC_TYPES.some((blankType) => blankType === qcType);
}

/** The lab must not learn the location or the time of day of such a sample. */
export function isBlindDuplicate({ qcType }: Pick<Material, 'qcType'>): boolean {
  return qcType === 'field_duplicate';
}

/** True for the QC types that are split from a regular sample. */
export function hasParent(material: Pick<Material, 'qcType'>): boolean {
  return material.qcType !== 'none' && !isBlank(material);
}

export function pickMaterial({ matrix, qcType, depthTop, depthBottom }: Material): Material {
  return { matrix, qcType, depthTop, depthBottom };
}

export function getMaterialKey(material: Material): string {
  return JSON.stringify(pickMaterial(material));
}

export function isParentOf(parent: Material, child: Material): boolean {
  return (
    hasParent(child) && getMaterialKey(parent) === getMaterialKey({ ...child, qcType: 'none' })
  );
}

export function listDepths({ depthTop, depthBottom }: Material): number[] {
  return [depthTop, depthBottom].filter((depth) => depth !== null);
}

/** Returns text such as `2–4 ft`. It is empty for a material without a depth. */
export function formatDepths(material: Material, lengthUnit: LengthUnit | undefined): string {
  const depths = listDepths(material);
  return depths.length > 0 ? `${depths.join('–')} ${lengthUnit ?? ''}`.trim() : '';
}

/** A duplicate's name omits the depth as well as the location: either would identify its parent. */
export function buildSetName(
  set: Material & Pick<SampleSet, 'date'>,
  location: Pick<Location, 'name'> | null,
  lengthUnit: LengthUnit,
  firstNumber: BottleNumber,
): string {
  const prefix = QC_PREFIXES[set.qcType];
  const date = set.date.replaceAll('-', '');
  const matrix = set.matrix !== 'water' && set.matrix.toUpperCase();
  const depths = listDepths(set);
  const depth = depths.length > 0 && `${depths.join('-')}${lengthUnit.toUpperCase()}`;
  const parts = prefix
    ? [prefix, date, matrix, firstNumber.text]
    : [location?.name, date, matrix, depth, set.qcType === 'ms_msd' && 'MSMSD'];
  return parts.filter(Boolean).join('-');
}

/** A set's time is that of its earliest bottle that is not voided. */
export function getSetTime(
  samples: readonly Pick<Sample, 'collectedAt' | 'voidReason'>[],
): string | null {
  const times = samples.filter((sample) => !sample.voidReason).map((sample) => sample.collectedAt);
  return times.sort()[0] ?? null;
}
