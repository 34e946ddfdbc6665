import { t } from '../i18n';
import { formatDecimal } from './numbers';
import type { Schemas } from './records';

export const MAX_ACCURACY_M = 50;
const MAX_FIX_AGE_MS = 60_000;

export type Coordinates = Schemas['Coordinates'];

export interface GpsFix extends Coordinates {
  accuracyM: number | null;
  gpsTime: string;
  /** Null on iOS, which does not report it. */
  isMockLocation: boolean | null;
}

/** The position columns of a record. */
export type RecordPosition = Pick<Schemas['Sample'], 'lat' | 'lon' | 'accuracyM' | 'isLowAccuracy'>;

/** What a significant event records about where it happened. */
export interface PositionStamp extends RecordPosition {
  gpsTime: string | null;
  isMockLocation: boolean | null;
}

/** A fix older than 60 s may belong to the previous location, so it counts as no fix. */
export function createPositionStamp(fix: GpsFix | null, fixAgeMs: number): PositionStamp {
  if (fix === null || fixAgeMs > MAX_FIX_AGE_MS) {
    return {
      lat: null,
      lon: null,
      accuracyM: null,
      gpsTime: null,
      isMockLocation: null,
      isLowAccuracy: true,
    };
  }
  // Android reports an unknown accuracy as 0, and iOS as a negative number.
  const accuracyM = fix.accuracyM !== null && fix.accuracyM > 0 ? fix.accuracyM : null;
  return { ...fix, accuracyM, isLowAccuracy: accuracyM === null || accuracyM > MAX_ACCURACY_M };
}

export function pickRecordPosition({
  lat,
  lon,
  accuracyM,
  isLowAccuracy,
}: RecordPosition): RecordPosition {
  return { lat, lon, accuracyM, isLowAccuracy };
}

export function getCoordinates({
  lat,
  lon,
}: Pick<RecordPosition, 'lat' | 'lon'>): Coordinates | null {
  return lat === null || lon === null ? null : { lat, lon };
}

export function formatCoordinates({ lat, lon }: Coordinates): string {
  return `${formatDecimal(lat, 5)}, ${formatDecimal(lon, 5)}`;
}

export function describeAccuracy({ lat, accuracyM, isLowAccuracy }: RecordPosition): string {
  if (accuracyM !== null) {
    return t(isLowAccuracy ? 'position.lowAccuracyMeters' : 'position.accuracy', {
      meters: Math.ceil(accuracyM),
    });
  }
  if (!isLowAccuracy) return '';
  return t(lat === null ? 'position.noFix' : 'position.lowAccuracy');
}
