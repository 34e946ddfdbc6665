import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../components/feedback/EmptyState';
import { ListScreen } from '../../components/navigation/ListScreen';
import { TabHeader } from '../../components/navigation/TabHeader';
import { type AgendaEntry, loadAgenda, PAST_EVENT_PAGE_SIZE } from '../../database/fieldworkAgenda';
import type { AgendaSection } from '../../domain/fieldwork/agenda';
import { formatInZone, getDeviceTimeZone } from '../../domain/times';
import { useAccount, useWorkspace } from '../../store/hooks';
import { useCurrentTime } from '../../store/useCurrentTime';
import { useDatabaseQuery } from '../../store/useQuery';
import { AgendaRow } from './AgendaRow';
import { TodaySection } from './TodaySection';

type AgendaItem = AgendaEntry & { id: string; isFirstInSection: boolean };

function listSectionItems(entries: AgendaEntry[], section: AgendaSection): AgendaItem[] {
  const matches = entries.filter((entry) => entry.section === section);
  return matches.map((entry, index) => ({
    ...entry,
    id: entry.event.id,
    isFirstInSection: index === 0,
  }));
}

function getDayPeriod(time: Date): 'morning' | 'afternoon' | 'evening' {
  if (time.getHours() < 12) return 'morning';
  return time.getHours() < 18 ? 'afternoon' : 'evening';
}

export function HomeScreen(): ReactNode {
  const { t } = useTranslation();
  const account = useAccount();
  const { sync } = useWorkspace();
  const time = useCurrentTime();
  const [pastLimit, setPastLimit] = useState(PAST_EVENT_PAGE_SIZE);
  const query = useDatabaseQuery(loadAgenda, account.id, time.toISOString(), pastLimit);
  const entries = query.data;
  const pastCount = entries?.filter(({ section }) => section === 'past').length;
  const sections = ['unfinished', 'upcoming', 'past'] as const;
  return (
    <ListScreen
      header={
        <TabHeader
          title={t(`home.greeting.${getDayPeriod(time)}`, {
            name: account.displayName.split(' ')[0],
          })}
          subtitle={formatInZone(time, getDeviceTimeZone(), 'EEEE, MMMM d')}
        />
      }
      query={query}
      onRefresh={sync.syncNow}
      onEndReached={() => pastCount === pastLimit && setPastLimit(pastLimit + PAST_EVENT_PAGE_SIZE)}
      items={entries && sections.flatMap((section) => listSectionItems(entries, section))}
      renderItem={(item) => <AgendaRow entry={item} showsSection={item.isFirstInSection} />}
      emptyState={
        entries?.length ? (
          <></>
        ) : (
          <EmptyState
            icon={CalendarCheck}
            title={t('home.emptyTitle')}
            message={t('home.emptyMessage')}
          />
        )
      }
    >
      {entries?.length ? <TodaySection entries={entries} /> : null}
    </ListScreen>
  );
}
