import { useState } from 'react';

import type { SampleSources } from '../../../database/fieldworkLocations';
import { groupLocationSamples } from '../../../domain/fieldwork/sampleGroups';
import { listSuggestedLines } from '../../../domain/fieldwork/suggestedLines';
import type { LineValues } from '../../../domain/planning/eventPlan';
import { isDefaultQcLine } from '../../../domain/planning/lineTemplates';

export interface LineSelection {
  options: { key: string; line: LineValues; isSelected: boolean }[];
  isEdited: boolean;
  setSelected(key: string, isSelected: boolean): void;
  addLine(line: LineValues): void;
}

/** The lines of an unplanned sample: those suggested by the plan, then those that the user adds. */
export function useLineSelection(
  sources: SampleSources,
  qcType: LineValues['qcType'],
): LineSelection {
  const [addedLines, setAddedLines] = useState<LineValues[]>([]);
  const [overrides, setOverrides] = useState<Record<string, boolean>>({});
  const locationLines = groupLocationSamples(sources).flatMap((group) => group.rows);
  const options = [
    ...listSuggestedLines(qcType, locationLines, sources.eventPlan).map((line) => ({
      key: JSON.stringify(line),
      line,
      isSelected: qcType !== 'none' && isDefaultQcLine(line),
    })),
    ...addedLines.map((line, index) => ({
      key: String(index),
      line: { ...line, qcType },
      isSelected: true,
    })),
  ];
  return {
    options: options.map((option) => ({
      ...option,
      isSelected: overrides[option.key] ?? option.isSelected,
    })),
    isEdited: addedLines.length > 0,
    setSelected: (key, isSelected) => setOverrides({ ...overrides, [key]: isSelected }),
    addLine: (line) => setAddedLines([...addedLines, line]),
  };
}
