import { groupBy, indexById } from '../collections';
import type {
  Location,
  LocationVisit,
  Photo,
  Project,
  Reading,
  Sample,
  SampleSet,
  SamplingEvent,
  User,
} from '../records';

export interface EventRecords {
  visits: LocationVisit[];
  sampleSets: SampleSet[];
  samples: Sample[];
  readings: Reading[];
  photos: Photo[];
}

export interface ReportPage {
  /** Null for the page of blanks and site photos. */
  location: Location | null;
  visit: LocationVisit | null;
  bottles: (Sample & { set: SampleSet })[];
  readings: Reading[];
  photos: Photo[];
}

export interface ReportSection {
  event: SamplingEvent;
  pages: ReportPage[];
}

export interface FieldReport {
  project: Project;
  users: Map<string | null, User>;
  sections: ReportSection[];
}

function groupByLocation<Item extends Reading | Photo>(items: Item[]): Map<string | null, Item[]> {
  const sortedItems = [...items].sort(
    (left, right) => Date.parse(left.takenAt) - Date.parse(right.takenAt),
  );
  return groupBy(sortedItems, (item) => item.locationId);
}

/** Planned locations come first. A location that left the plan keeps a page if it has records. */
export function buildPages(
  event: SamplingEvent,
  locations: Map<string | null, Location>,
  records: EventRecords,
): ReportPage[] {
  const sets = indexById(records.sampleSets);
  const allBottles = records.samples.flatMap((sample) => {
    const set = sets.get(sample.sampleSetId);
    return set ? [{ ...sample, set }] : [];
  });
  allBottles.sort((left, right) => left.sequence - right.sequence);
  const bottles = groupBy(allBottles, (bottle) => bottle.set.locationId);
  const visits = groupBy(records.visits, (visit): string | null => visit.locationId);
  const readings = groupByLocation(records.readings);
  const photos = groupByLocation(records.photos);
  const recordedIds = [visits, readings, bottles, photos].flatMap((groups) => [...groups.keys()]);
  return [...new Set([...event.locationIds, ...recordedIds])].map((id) => ({
    location: locations.get(id) ?? null,
    visit: visits.get(id)?.[0] ?? null,
    bottles: bottles.get(id) ?? [],
    readings: readings.get(id) ?? [],
    photos: photos.get(id) ?? [],
  }));
}

export function omitVoided<Item extends { voidReason: string }>(items: readonly Item[]): Item[] {
  return items.filter((item) => !item.voidReason);
}

export function listTechnicianNames(
  { users }: FieldReport,
  pages: readonly ReportPage[],
): string[] {
  const userIds = pages.flatMap(({ visit, bottles, readings, photos }) => [
    ...bottles.map((bottle) => bottle.collectedBy),
    ...[...readings, ...photos].map((record) => record.takenBy),
    visit?.updatedBy ?? null,
  ]);
  return [...new Set(userIds)].flatMap((id) => users.get(id)?.displayName ?? []);
}
