import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { PickerSheet } from '../../components/sheets/PickerSheet';
import { listProjectEvents } from '../../database/events';
import type { SamplingEvent } from '../../domain/records';
import { joinDetails } from '../../domain/text';
import { formatCalendarDate } from '../../domain/times';
import { useDatabaseQuery } from '../../store/useQuery';

interface EventPickerProps {
  event: SamplingEvent;
  onSelect(eventId: string | undefined): void;
  onClose(): void;
}

export function EventPicker({ event, onSelect, onClose }: EventPickerProps): ReactNode {
  const { t } = useTranslation();
  const events = useDatabaseQuery(listProjectEvents, event.projectId).data ?? [event];
  const options = events
    .filter(({ status }) => status !== 'draft')
    .map(({ id, name, date, status }) => ({
      value: id,
      label: name,
      detail: joinDetails(formatCalendarDate(date), t(`terms.eventStatus.${status}`)),
    }));
  return (
    <PickerSheet
      title={t('monitor.chooseEvent')}
      options={options}
      values={[event.id]}
      onChange={([eventId]) => onSelect(eventId)}
      onClose={onClose}
    />
  );
}
