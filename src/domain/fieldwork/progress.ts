import type { Location, LocationVisit, PlannedSample } from '../records';

export type LocationStatus = 'pending' | 'in_progress' | 'done' | 'not_sampled';

export interface PlanCounts {
  plannedCount: number;
  /** The planned bottles that are collected and not voided, at most `count` for each line. */
  collectedCount: number;
}

export interface BottleCounts extends PlanCounts {
  /** Every bottle that is not voided, planned or not. */
  bottleCount: number;
}

export interface LocationTotals extends BottleCounts {
  /** One of the QC types planned there. */
  qcType: PlannedSample['qcType'] | null;
}

interface WorkCounts extends BottleCounts {
  /** The planned bottles still to collect. A closed location has none. */
  openCount: number;
}

export interface LocationProgress extends WorkCounts, LocationTotals {
  location: Location;
  visit: LocationVisit | null;
  status: LocationStatus;
}

export interface EventProgress extends WorkCounts {
  locations: LocationProgress[];
  resolvedLocationCount: number;
  /** The bottles that have no location. */
  blanks: Omit<LocationProgress, 'location' | 'visit'>;
}

export function isResolved(status: LocationStatus): boolean {
  return status === 'done' || status === 'not_sampled';
}

/** `hasRecords` is true when any field record exists, a voided one too. */
export function deriveLocationStatus(
  { plannedCount, collectedCount, bottleCount }: BottleCounts,
  outcome: LocationVisit['outcome'],
  hasRecords: boolean,
): LocationStatus {
  if (outcome === 'not_sampled' && bottleCount === 0) return 'not_sampled';
  if (outcome !== 'open' || (bottleCount > 0 && collectedCount === plannedCount)) return 'done';
  return hasRecords ? 'in_progress' : 'pending';
}

export function buildLocationProgress(
  location: Location,
  visit: LocationVisit | null,
  counts: LocationTotals,
  hasRecords: boolean,
): LocationProgress {
  const isStarted = hasRecords || Boolean(visit?.observations);
  const status = deriveLocationStatus(counts, visit?.outcome ?? 'open', isStarted);
  const openCount = isResolved(status) ? 0 : counts.plannedCount - counts.collectedCount;
  return { ...counts, openCount, location, visit, status };
}

export function buildEventProgress(
  locations: LocationProgress[],
  blankCounts: LocationTotals,
): EventProgress {
  const blanks = {
    ...blankCounts,
    status: deriveLocationStatus(blankCounts, 'open', blankCounts.bottleCount > 0),
    openCount: blankCounts.plannedCount - blankCounts.collectedCount,
  };
  const sumCounts = (name: keyof WorkCounts): number =>
    locations.reduce((sum, location) => sum + location[name], blanks[name]);
  return {
    plannedCount: sumCounts('plannedCount'),
    collectedCount: sumCounts('collectedCount'),
    bottleCount: sumCounts('bottleCount'),
    openCount: sumCounts('openCount'),
    locations,
    resolvedLocationCount: locations.filter(({ status }) => isResolved(status)).length,
    blanks,
  };
}

/** Returns the first started location, or else the first pending one. */
export function findNextLocation({ locations }: EventProgress): LocationProgress | null {
  return (
    locations.find(({ status }) => status === 'in_progress') ??
    locations.find(({ status }) => status === 'pending') ??
    null
  );
}
