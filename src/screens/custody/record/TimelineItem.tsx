import type { LucideIcon } from 'lucide-react-native';
import Ban from 'lucide-react-native/icons/ban';
import FlaskConical from 'lucide-react-native/icons/flask-conical';
import Handshake from 'lucide-react-native/icons/handshake';
import Lock from 'lucide-react-native/icons/lock';
import PackageMinus from 'lucide-react-native/icons/package-minus';
import PackagePlus from 'lucide-react-native/icons/package-plus';
import Pencil from 'lucide-react-native/icons/pencil';
import TestTube from 'lucide-react-native/icons/test-tube';
import Truck from 'lucide-react-native/icons/truck';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { TimelineEntry } from '../../../components/cards/TimelineEntry';
import { PositionLine } from '../../../components/position/PositionLine';
import { AppText } from '../../../components/text/AppText';
import type { Tone } from '../../../constants/theme';
import { describeEvent, getEventTitle } from '../../../domain/coolers/eventDescriptions';
import type { CustodyRecord } from '../../../domain/coolers/overview';
import type { TimelineGroup } from '../../../domain/coolers/timelineGroups';
import {
  type EventType,
  filterEvents,
  getEventAuthor,
  getEventPosition,
} from '../../../domain/custody/events';
import { summarizeNames } from '../../../domain/planning/descriptions';
import type { CustodyEvent } from '../../../domain/records';
import { joinDetails } from '../../../domain/text';
import { formatDateTime, formatInZone, formatTime } from '../../../domain/times';

const EVENT_ICONS: Record<EventType, LucideIcon> = {
  collected: TestTube,
  packed: PackagePlus,
  unpacked: PackageMinus,
  sealed: Lock,
  shipped: Truck,
  relinquished_received: Handshake,
  lab_received: FlaskConical,
  rejected: Ban,
  corrected: Pencil,
};

interface TimelineItemProps {
  group: TimelineGroup;
  record: CustodyRecord;
  isLast: boolean;
  onExpand(): void;
}

function getEventTone(event: CustodyEvent, { overview }: CustodyRecord): Tone {
  if (event.type !== 'lab_received') return event.type === 'rejected' ? 'warning' : 'brand';
  return overview?.hasCustodyGap || !event.details.isSealIntact ? 'danger' : 'success';
}

function describeGroup({ events }: TimelineGroup): string {
  const names = filterEvents(events, 'collected').map(
    ({ details }) => details.locationName ?? details.sampleSetName,
  );
  return joinDetails(
    getEventAuthor(events[0]).displayName,
    summarizeNames([...new Set(names)].map((name) => ({ name }))),
  );
}

function GroupTimes({ group: { events }, record: { timeZone } }: TimelineItemProps): ReactNode {
  const { t } = useTranslation();
  const times = events.map((event) => event.deviceTime).sort();
  const [startTime, endTime] = [times[0]!, times.at(-1)!];
  const end = formatTime(endTime, timeZone);
  const count = events.filter((event) => event.details.isLowAccuracy).length;
  return (
    <AppText variant="caption" color="muted">
      {formatTime(startTime, timeZone) === end
        ? formatDateTime(endTime, timeZone)
        : t('custody.timeRange', { start: formatInZone(startTime, timeZone, 'MMM d, HH:mm'), end })}
      {count > 0 && ' · '}
      {count > 0 && (
        <AppText variant="captionStrong" color="danger">
          {t('custody.lowAccuracyCount', { count, total: events.length })}
        </AppText>
      )}
    </AppText>
  );
}

function EventLines({ group, record: { timeZone } }: TimelineItemProps): ReactNode {
  const { t } = useTranslation();
  const [event] = group.events;
  return (
    <>
      {event.note !== '' && (
        <AppText variant="detail" color="muted">
          {t('custody.note', { note: event.note })}
        </AppText>
      )}
      <PositionLine
        timeText={formatDateTime(event.deviceTime, timeZone)}
        position={getEventPosition(event)}
      />
      {event.type === 'relinquished_received' && (
        <PositionLine
          timeText={`${t('custody.relinquished')} ${formatDateTime(event.details.relinquishedAt, timeZone)}`}
          position={event.details.relinquishedPosition}
        />
      )}
    </>
  );
}

/** One event, or a group of routine events that a press expands. */
export function TimelineItem(props: TimelineItemProps): ReactNode {
  const { t } = useTranslation();
  const { group, record, isLast, onExpand } = props;
  const [event] = group.events;
  const count = group.events.length;
  const bottle = record.bottles.find(({ sample }) => sample?.id === event.subjectId);
  const title = getEventTitle(event);
  const entryProps =
    count > 1
      ? {
          title: t('custody.eventGroup', { count, action: title.toLowerCase() }),
          detail: describeGroup(group),
          onPress: onExpand,
        }
      : {
          title: joinDetails(title, record.subjectType === 'cooler' && bottle?.code),
          detail: describeEvent(event, record.timeZone),
        };
  const Lines = count > 1 ? GroupTimes : EventLines;
  return (
    <TimelineEntry
      {...entryProps}
      icon={EVENT_ICONS[event.type]}
      tone={getEventTone(event, record)}
      isLast={isLast}
    >
      {event.isRedacted && event.subjectType === 'sample' ? (
        <AppText variant="caption" color="muted">
          {t('custody.withheld')}
        </AppText>
      ) : (
        <Lines {...props} />
      )}
    </TimelineEntry>
  );
}
