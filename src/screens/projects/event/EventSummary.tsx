import Activity from 'lucide-react-native/icons/activity';
import Calendar from 'lucide-react-native/icons/calendar';
import FlaskConical from 'lucide-react-native/icons/flask-conical';
import TestTubes from 'lucide-react-native/icons/test-tubes';
import Users from 'lucide-react-native/icons/users';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { RowGroup } from '../../../components/cards/Card';
import { Chip, ChipRow } from '../../../components/cards/Chip';
import { Disc } from '../../../components/cards/Disc';
import { Row } from '../../../components/cards/Row';
import { InstructionPanel } from '../../../components/feedback/InstructionPanel';
import { useAppNavigation } from '../../../components/navigation/useAppNavigation';
import type { EventOverview } from '../../../database/eventsPlanning';
import { describePlanSize, formatEventDates } from '../../../domain/planning/descriptions';
import type { PlanLine } from '../../../domain/planning/eventPlan';
import { joinDetails } from '../../../domain/text';
import { BottleProgress } from '../shared/BottleProgress';
import { EventStatusChip } from '../shared/EventStatusChip';
import { BottleOrderSheet } from './BottleOrderSheet';

export function EventSummary({
  overview,
  lines,
}: {
  overview: EventOverview;
  lines: PlanLine[];
}): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const [isOrderOpen, setIsOrderOpen] = useState(false);
  const { event, assignees, counts } = overview;
  const turnaround =
    event.turnaroundDays !== null &&
    t('projects.eventEditor.turnaroundDays', { count: event.turnaroundDays });
  const labDetail = joinDetails(turnaround, event.labInstructions);
  return (
    <>
      <ChipRow className="justify-center">
        <EventStatusChip status={event.status} />
        <Chip icon={Calendar} label={formatEventDates(event)} />
      </ChipRow>
      {counts && event.status !== 'draft' && <BottleProgress {...counts} />}
      {event.instructions !== '' && <InstructionPanel text={event.instructions} />}
      <RowGroup>
        {event.status !== 'draft' && (
          <Row
            leading={<Disc icon={Activity} tone="brand" size={40} />}
            title={t('projects.project.monitor')}
            onPress={() =>
              navigation.navigate('Monitor', { projectId: event.projectId, eventId: event.id })
            }
          />
        )}
        <Row
          leading={<Disc icon={Users} tone="brand" size={40} />}
          title={t('projects.eventEditor.assignees')}
          detail={
            assignees.map((user) => user.displayName).join(', ') || t('projects.event.unassigned')
          }
        />
        {labDetail !== '' && (
          <Row
            leading={<Disc icon={FlaskConical} tone="brand" size={40} />}
            title={t('projects.eventEditor.labInstructions')}
            detail={labDetail}
          />
        )}
        <Row
          leading={<Disc icon={TestTubes} tone="brand" size={40} />}
          title={t('projects.event.bottleOrder')}
          detail={describePlanSize({ lines, locationIds: event.locationIds })}
          onPress={() => setIsOrderOpen(true)}
        />
      </RowGroup>
      {isOrderOpen && <BottleOrderSheet lines={lines} onClose={() => setIsOrderOpen(false)} />}
    </>
  );
}
