import ChevronDown from 'lucide-react-native/icons/chevron-down';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { type ReactNode, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { Chip, ChipRow } from '../../components/cards/Chip';
import { SiteMap } from '../../components/map/SiteMap';
import { useAppNavigation } from '../../components/navigation/useAppNavigation';
import { AppText } from '../../components/text/AppText';
import { colors } from '../../constants/theme';
import type { MonitorSnapshot, SiteOverview } from '../../database/monitor';
import { describeAge } from './describeAge';
import { StatTile } from './StatTile';

interface SiteSummaryProps {
  overview: SiteOverview;
  snapshot: MonitorSnapshot;
  now: Date;
  /** False while the server cannot be reached. */
  canSelectEvent: boolean;
  onEventPress(): void;
}

/** The map, the progress and the crew of one event. */
export function SiteSummary({
  overview,
  snapshot,
  now,
  canSelectEvent,
  onEventPress,
}: SiteSummaryProps): ReactNode {
  const { t } = useTranslation();
  const { navigate } = useAppNavigation();
  const { project, event, progress, reviewCount } = overview;
  const pins = useMemo(
    () => progress?.locations.map(({ location, status }) => ({ ...location, status })) ?? [],
    [progress],
  );
  if (!event || !progress || !snapshot.progress) return null;
  const openEvent = (): void => navigate('EventRun', { eventId: event.id });
  return (
    <>
      <SiteMap
        pins={pins}
        outline={project.siteOutline}
        lengthUnit={project.lengthUnit}
        onPinPress={(locationId) => navigate('LocationWork', { eventId: event.id, locationId })}
      />
      <Pressable
        role="button"
        aria-label={t('monitor.changeEvent', { name: event.name })}
        disabled={!canSelectEvent}
        onPress={() => onEventPress()}
        className="-my-3 min-h-target flex-row items-center gap-1 py-3 active:opacity-70"
      >
        <AppText
          variant="strong"
          color={canSelectEvent ? 'brand' : 'ink'}
          className="shrink"
          numberOfLines={2}
        >
          {event.name}
        </AppText>
        {canSelectEvent && (
          <View>
            <ChevronDown size={20} color={colors.brand} />
          </View>
        )}
      </Pressable>
      <View className="flex-row flex-wrap gap-2">
        <StatTile
          value={`${snapshot.progress.collectedCount}/${snapshot.progress.plannedCount}`}
          label={t('monitor.bottles')}
          onPress={openEvent}
        />
        <StatTile
          value={`${progress.resolvedLocationCount}/${progress.locations.length}`}
          label={t('monitor.locations')}
          onPress={openEvent}
        />
        <StatTile
          value={String(reviewCount)}
          label={t('monitor.toReview')}
          needsAttention={reviewCount > 0}
          onPress={() => navigate('ProjectReviews', { projectId: project.id })}
        />
      </View>
      <ChipRow>
        {snapshot.technicians.map(({ id, displayName: name, lastSyncAt }) => (
          <Chip
            key={id}
            icon={RefreshCw}
            label={
              lastSyncAt
                ? t('monitor.synced', { name, age: describeAge(lastSyncAt, now) })
                : t('monitor.neverSynced', { name })
            }
          />
        ))}
      </ChipRow>
    </>
  );
}
