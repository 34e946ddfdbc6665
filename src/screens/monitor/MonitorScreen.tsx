import Radar from 'lucide-react-native/icons/radar';
import Search from 'lucide-react-native/icons/search';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '../../components/buttons/Button';
import { IconButton } from '../../components/buttons/IconButton';
import { EmptyListText } from '../../components/feedback/EmptyListText';
import { EmptyState } from '../../components/feedback/EmptyState';
import { SearchField } from '../../components/fields/SearchField';
import { FallbackScreen } from '../../components/navigation/FallbackScreen';
import { ListScreen } from '../../components/navigation/ListScreen';
import type { ScreenProps } from '../../components/navigation/types';
import { SectionTitle } from '../../components/text/SectionTitle';
import { MAX_FEED_ENTRY_COUNT, MAX_NAME_LENGTH } from '../../constants/limits';
import { findSiteOverview } from '../../database/monitor';
import { cleanText, matchesSearch } from '../../domain/text';
import { useCurrentTime } from '../../store/useCurrentTime';
import { useDatabaseQuery } from '../../store/useQuery';
import { NewEventButton } from '../projects/shared/NewEventButton';
import { describeEntry, type FeedEntry } from './describeEntry';
import { EventPicker } from './EventPicker';
import { FeedRow } from './FeedRow';
import { MonitorHeader } from './MonitorHeader';
import { SiteSummary } from './SiteSummary';
import { POLL_INTERVAL_MS, useMonitor } from './useMonitor';

const PAGE_SIZE = 40;

/** Searches the stored entries while the server cannot. */
function filterEntries(entries: FeedEntry[], search: string): FeedEntry[] {
  return entries.filter((entry) => {
    const { title, detail } = describeEntry(entry);
    const codes = entry.kind === 'collection' ? [entry.sampleSetName, ...entry.codes] : [];
    return matchesSearch(search, title, detail, ...codes);
  });
}

export function MonitorScreen({ route }: ScreenProps<'Monitor'>): ReactNode {
  const { t } = useTranslation();
  const { projectId } = route.params;
  const now = useCurrentTime(POLL_INTERVAL_MS);
  const [eventId, setEventId] = useState(route.params.eventId);
  // Null while the search field is closed.
  const [searchText, setSearchText] = useState<string | null>(null);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const [limit, setLimit] = useState(PAGE_SIZE);
  const search = cleanText(searchText?.slice(0, MAX_NAME_LENGTH) ?? '');
  const query = useMonitor(projectId, { eventId, search, limit });
  const snapshot = query.data;
  const overviewQuery = useDatabaseQuery(
    findSiteOverview,
    projectId,
    snapshot?.progress?.eventId ?? null,
  );
  const overview = overviewQuery.data;
  if (!overview) return <FallbackScreen title={t('monitor.title')} query={overviewQuery} />;

  const entries =
    snapshot && query.error ? filterEntries(snapshot.entries, search) : snapshot?.entries;
  const emptyState = snapshot?.progress ? (
    <EmptyListText text={t(search ? 'common.noMatches' : 'monitor.noEntries')} />
  ) : (
    <EmptyState
      icon={Radar}
      title={t('monitor.noEventsTitle')}
      message={t('monitor.noEventsMessage')}
    >
      <NewEventButton project={overview.project} />
    </EmptyState>
  );

  function loadMoreEntries(): void {
    if (snapshot?.hasMore)
      setLimit(Math.min(snapshot.entries.length + PAGE_SIZE, MAX_FEED_ENTRY_COUNT));
  }

  return (
    <>
      <ListScreen
        header={<MonitorHeader project={overview.project} query={query} now={now} />}
        query={query}
        items={entries}
        renderItem={(entry) => (
          <FeedRow
            entry={entry}
            timeZone={overview.project.timeZone}
            now={now}
            isLast={entry === entries?.at(-1)}
          />
        )}
        emptyState={emptyState}
        onEndReached={loadMoreEntries}
        onRefresh={query.refetch}
      >
        {searchText !== null && (
          <View className="flex-row gap-2">
            <View className="flex-1">
              <SearchField label={t('monitor.searchHint')} autoFocus onSearch={setSearchText} />
            </View>
            <Button variant="link" label={t('common.cancel')} onPress={() => setSearchText(null)} />
          </View>
        )}
        {searchText === null && snapshot?.progress && (
          <>
            <SiteSummary
              overview={overview}
              snapshot={snapshot}
              now={now}
              canSelectEvent={!query.error}
              onEventPress={() => setIsPickerOpen(true)}
            />
            <View className="-my-3 -mr-3">
              <SectionTitle
                title={t('monitor.latest')}
                trailing={
                  <IconButton
                    icon={Search}
                    label={t('monitor.search')}
                    isPlain
                    onPress={() => setSearchText('')}
                  />
                }
              />
            </View>
          </>
        )}
      </ListScreen>
      {isPickerOpen && overview.event && (
        <EventPicker
          event={overview.event}
          onSelect={setEventId}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
