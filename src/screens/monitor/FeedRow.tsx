import type { ReactNode } from 'react';

import { TimelineEntry } from '../../components/cards/TimelineEntry';
import type { AppNavigation } from '../../components/navigation/types';
import { useAppNavigation } from '../../components/navigation/useAppNavigation';
import { PositionLine } from '../../components/position/PositionLine';
import { formatDateTime, formatTime, getCalendarDate } from '../../domain/times';
import { describeEntry, type FeedEntry } from './describeEntry';

function openEntry({ navigate }: AppNavigation, entry: FeedEntry): void {
  if (entry.kind === 'collection') return navigate('SampleSet', { sampleSetId: entry.sampleSetId });
  if (entry.kind === 'photo') return navigate('PhotoViewer', { photoId: entry.id });
  if (entry.kind === 'cooler') return navigate('Custody', { coolerId: entry.coolerId });
  const params = { eventId: entry.eventId, locationId: entry.locationId };
  if (entry.kind === 'visit') return navigate('LocationWork', params);
  return navigate(entry.purgeRowId === null ? 'Readings' : 'PurgeLog', params);
}

interface FeedRowProps {
  entry: FeedEntry;
  timeZone: string;
  now: Date;
  isLast: boolean;
}

export function FeedRow({ entry, timeZone, now, isLast }: FeedRowProps): ReactNode {
  const navigation = useAppNavigation();
  const isToday = getCalendarDate(entry.time, timeZone) === getCalendarDate(now, timeZone);
  const timeText = (isToday ? formatTime : formatDateTime)(entry.time, timeZone);
  return (
    <TimelineEntry
      {...describeEntry(entry)}
      isLast={isLast}
      onPress={() => openEntry(navigation, entry)}
    >
      <PositionLine timeText={timeText} position={entry} />
    </TimelineEntry>
  );
}
