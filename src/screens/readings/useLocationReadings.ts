import {
  findLocationReadings,
  type LocationReadings,
  type VisitKey,
} from '../../database/readings';
import { type QueryResult, useDatabaseQuery } from '../../store/useQuery';

export function useLocationReadings(visitKey: VisitKey): QueryResult<LocationReadings | null> {
  return useDatabaseQuery(findLocationReadings, visitKey.eventId, visitKey.locationId);
}
