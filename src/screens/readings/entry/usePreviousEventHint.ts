import { useTranslation } from 'react-i18next';

import { listPreviousReadings, type VisitKey } from '../../../database/readings';
import { formatMeasurement } from '../../../domain/readings/parameters';
import { compareNames } from '../../../domain/text';
import { useDatabaseQuery } from '../../../store/useQuery';

/** Returns a function that describes a parameter's last value in the location's previous event. */
export function usePreviousEventHint(
  visitKey: VisitKey,
): (parameter: string) => string | undefined {
  const { t } = useTranslation();
  const { data } = useDatabaseQuery(listPreviousReadings, visitKey.eventId, visitKey.locationId);
  return (parameter) => {
    const reading = data?.find(
      (candidate) => compareNames(candidate.parameter, parameter.trim()) === 0,
    );
    return reading && t('readings.previousEvent', { value: formatMeasurement(reading) });
  };
}
