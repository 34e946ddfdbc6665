import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { RowCard } from '../../components/cards/Row';
import { useAppNavigation } from '../../components/navigation/useAppNavigation';
import { AppText } from '../../components/text/AppText';
import { SectionTitle } from '../../components/text/SectionTitle';
import type { AgendaEntry } from '../../database/fieldworkAgenda';
import { joinDetails } from '../../domain/text';
import { formatCalendarDate } from '../../domain/times';

function DateDisc({ date }: { date: string }): ReactNode {
  return (
    <View className="h-12 w-12 items-center justify-center rounded-full bg-quiet">
      <AppText variant="captionStrong" allowFontScaling={false}>
        {formatCalendarDate(date, 'MMM')}
      </AppText>
      <AppText variant="label" allowFontScaling={false} className="-mt-1">
        {formatCalendarDate(date, 'd')}
      </AppText>
    </View>
  );
}

interface AgendaRowProps {
  entry: AgendaEntry;
  showsSection: boolean;
}

export function AgendaRow({ entry, showsSection }: AgendaRowProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { event, project, section } = entry;
  const summary =
    section === 'past'
      ? t(`terms.eventStatus.${event.status}`)
      : t('terms.locationCount', { count: event.locationIds.length });
  return (
    <View className="gap-3">
      {showsSection && <SectionTitle title={t(`home.section.${section}`)} />}
      <RowCard
        leading={<DateDisc date={event.date} />}
        title={event.name}
        detail={joinDetails(project.name, summary)}
        onPress={() => navigation.navigate('EventRun', { eventId: event.id })}
      />
    </View>
  );
}
