import { groupBy } from '../collections';
import { isBlank, pickMaterial } from '../fieldwork/sampleSets';
import type { EventPlan, LineValues, PlanLine, StoredEvent } from './eventPlan';
import { excludeItems } from './selection';

export function pickLineValues(sample: LineValues): LineValues {
  const {
    analyses,
    bottleType,
    count,
    preservative,
    holdTimeHours,
    requiresCooling,
    instructions,
  } = sample;
  return {
    ...pickMaterial(sample),
    analyses,
    bottleType,
    count,
    preservative,
    holdTimeHours,
    requiresCooling,
    instructions,
  };
}

/** Groups equal planned samples into lines. A location occurs at most once in a line. */
export function readEventPlan({ event, plannedSamples }: StoredEvent): EventPlan {
  const occurrenceCounts = new Map<string, number>();
  const groups = groupBy(plannedSamples, (sample) => {
    const valuesKey = JSON.stringify([sample.sortIndex, pickLineValues(sample)]);
    const occurrenceCount = (occurrenceCounts.get(valuesKey + sample.locationId) ?? 0) + 1;
    occurrenceCounts.set(valuesKey + sample.locationId, occurrenceCount);
    return valuesKey + occurrenceCount;
  });
  const lines = [...groups.values()].map((storedSamples) => ({
    values: pickLineValues(storedSamples[0]),
    sortIndex: storedSamples[0].sortIndex,
    locationIds: storedSamples.map((sample) => sample.locationId),
    storedSamples,
  }));
  // Concurrent edits can leave a planned sample at a location that the event no longer lists.
  const plannedIds = plannedSamples.flatMap((sample) => sample.locationId ?? []);
  return { locationIds: [...new Set([...event.locationIds, ...plannedIds])], lines };
}

/** A regular line that covered every location also covers the added ones. */
export function setPlanLocations(plan: EventPlan, locationIds: string[]): EventPlan {
  const removedIds = excludeItems(plan.locationIds, locationIds);
  const lines = plan.lines.flatMap((line) => {
    const coversAll =
      line.values.qcType === 'none' && line.locationIds.length === plan.locationIds.length;
    if (coversAll) return { ...line, locationIds };
    const keptIds = excludeItems(line.locationIds, removedIds);
    return keptIds.length > 0 ? { ...line, locationIds: keptIds } : [];
  });
  return { locationIds, lines };
}

/** Returns the plan of `source` as new lines, without the locations missing from `existingIds`. */
export function copyEventPlan(source: StoredEvent, existingIds: ReadonlySet<string>): EventPlan {
  const { locationIds, lines } = readEventPlan(source);
  return setPlanLocations(
    { locationIds, lines: lines.map((line) => ({ ...line, storedSamples: [] })) },
    locationIds.filter((id) => existingIds.has(id)),
  );
}

export function addLines(
  plan: EventPlan,
  valuesList: LineValues[],
  locationIds: PlanLine['locationIds'],
): EventPlan {
  const firstSortIndex = Math.max(-1, ...plan.lines.map((line) => line.sortIndex)) + 1;
  const lines = valuesList.map((values, index) => ({
    values,
    sortIndex: firstSortIndex + index,
    locationIds: isBlank(values) ? [null] : locationIds,
    storedSamples: [],
  }));
  return { ...plan, lines: [...plan.lines, ...lines] };
}

/** Replacements without a location are dropped. */
export function replaceLine(plan: EventPlan, line: PlanLine, replacements: PlanLine[]): EventPlan {
  const keptLines = replacements.filter(({ locationIds }) => locationIds.length > 0);
  return { ...plan, lines: plan.lines.flatMap((other) => (other === line ? keptLines : other)) };
}

/** Changes `line` at one location only. Null `values` removes it there. */
export function editLineAtLocation(
  plan: EventPlan,
  line: PlanLine,
  locationId: string,
  values: LineValues | null,
): EventPlan {
  const ownSamples = line.storedSamples.filter((sample) => sample.locationId === locationId);
  const remainder = {
    ...line,
    locationIds: excludeItems(line.locationIds, [locationId]),
    storedSamples: excludeItems(line.storedSamples, ownSamples),
  };
  const ownLines = values
    ? [{ ...line, values, locationIds: [locationId], storedSamples: ownSamples }]
    : [];
  return replaceLine(plan, line, [remainder, ...ownLines]);
}

export function listLinesAtLocation({ lines }: EventPlan, locationId: string | null): PlanLine[] {
  return lines.filter((line) => line.locationIds.includes(locationId));
}
