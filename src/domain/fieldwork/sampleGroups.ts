import { groupBy, indexById } from '../collections';
import type { PlannedSample, Sample, SampleSet } from '../records';
import { type CollectionLine, listLineSamples, pickBottleValues } from './collection';
import { getMaterialKey, type Material, pickMaterial } from './sampleSets';

/** A planned line, or identical bottles outside the plan. `samples` excludes voided bottles. */
export interface SampleRow extends CollectionLine {
  id: string;
  samples: Sample[];
}

/** The rows of one material. They span several sets when they were filled on several days. */
interface MaterialGroup extends Material {
  id: string;
  sampleSets: SampleSet[];
  rows: SampleRow[];
}

interface LocationRecords {
  plannedSamples: PlannedSample[];
  sampleSets: SampleSet[];
  samples: Sample[];
}

function listRows({ plannedSamples, sampleSets, samples }: LocationRecords): SampleRow[] {
  const plannedSamplesById = indexById(plannedSamples);
  const setsById = indexById(sampleSets);
  const unplannedSamples = groupBy(
    samples.filter(
      (sample) => !sample.voidReason && !plannedSamplesById.has(sample.plannedSampleId),
    ),
    (sample) => JSON.stringify([sample.sampleSetId, pickBottleValues(sample)]),
  );
  return [
    ...plannedSamples.map((line) => ({
      ...pickMaterial(line),
      ...pickBottleValues(line),
      id: line.id,
      plannedSampleId: line.id,
      count: line.count,
      samples: listLineSamples(line, samples),
    })),
    ...[...unplannedSamples.values()].map((rowSamples) => ({
      ...pickMaterial(setsById.get(rowSamples[0].sampleSetId)!),
      ...pickBottleValues(rowSamples[0]),
      id: rowSamples[0].id,
      plannedSampleId: null,
      count: rowSamples.length,
      samples: rowSamples,
    })),
  ];
}

/** Regular samples come before QC samples. */
export function groupLocationSamples(records: LocationRecords): MaterialGroup[] {
  const rows = listRows(records);
  const materials = groupBy<Material, string>([...rows, ...records.sampleSets], getMaterialKey);
  return [...materials]
    .map(([id, [material]]) => ({
      ...pickMaterial(material),
      id,
      sampleSets: records.sampleSets.filter((set) => getMaterialKey(set) === id),
      rows: rows.filter((row) => getMaterialKey(row) === id),
    }))
    .sort((left, right) => Number(left.qcType !== 'none') - Number(right.qcType !== 'none'));
}
