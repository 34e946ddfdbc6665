import { getDistanceM } from '../geometry';
import { getCoordinates, type RecordPosition } from '../position';

const MIN_MARGIN_M = 10;

type Point = Pick<RecordPosition, 'lat' | 'lon'>;

/** Returns null unless `position` is accurate and `point` has coordinates. */
function measureDistanceM(position: RecordPosition, point: Point): number | null {
  const [from, to] = [getCoordinates(position), getCoordinates(point)];
  return from && to && !position.isLowAccuracy ? getDistanceM(from, to) : null;
}

export function isAtLocation(position: RecordPosition, location: Point): boolean {
  const distanceM = measureDistanceM(position, location);
  return distanceM !== null && distanceM <= MIN_MARGIN_M;
}

/** True when `other` is under half as far as `target`, by more than the fix's error can explain. */
export function isClearlyNearer(position: RecordPosition, other: Point, target: Point): boolean {
  const otherM = measureDistanceM(position, other);
  const targetM = measureDistanceM(position, target);
  if (otherM === null || targetM === null) return false;
  return targetM - otherM > Math.max(otherM, 2 * (position.accuracyM ?? 0), MIN_MARGIN_M);
}
