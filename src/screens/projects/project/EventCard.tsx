import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '../../../components/cards/Card';
import { useAppNavigation } from '../../../components/navigation/useAppNavigation';
import { AppText } from '../../../components/text/AppText';
import type { PlanCounts } from '../../../domain/fieldwork/progress';
import { formatEventDates } from '../../../domain/planning/descriptions';
import type { SamplingEvent } from '../../../domain/records';
import { joinDetails } from '../../../domain/text';
import { BottleProgress } from '../shared/BottleProgress';
import { EventStatusChip } from '../shared/EventStatusChip';

export function EventCard({
  event,
  counts,
}: {
  event: SamplingEvent;
  counts: PlanCounts | undefined;
}): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <Card
      className="gap-3"
      isHighlighted={event.status === 'in_progress'}
      onPress={() => navigation.navigate('Event', { eventId: event.id })}
    >
      <View>
        <View className="flex-row items-start gap-3">
          <AppText variant="strong" className="flex-1">
            {event.name}
          </AppText>
          <EventStatusChip status={event.status} />
        </View>
        <AppText variant="detail" color="muted">
          {joinDetails(
            formatEventDates(event),
            t('terms.locationCount', { count: event.locationIds.length }),
          )}
        </AppText>
      </View>
      {counts && event.status !== 'draft' && <BottleProgress {...counts} />}
    </Card>
  );
}
