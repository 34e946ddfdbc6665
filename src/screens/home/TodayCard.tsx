import ArrowRight from 'lucide-react-native/icons/arrow-right';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { Button } from '../../components/buttons/Button';
import { Card } from '../../components/cards/Card';
import { Chip, ChipRow } from '../../components/cards/Chip';
import { HoldTimeChip } from '../../components/cards/HoldTimeChip';
import { ProgressBar } from '../../components/cards/ProgressBar';
import { useAppNavigation } from '../../components/navigation/useAppNavigation';
import { AppText } from '../../components/text/AppText';
import type { AgendaEntry } from '../../database/fieldworkAgenda';
import { type EventProgress, findNextLocation } from '../../domain/fieldwork/progress';
import { joinDetails } from '../../domain/text';

export function TodayCard({
  event,
  project,
  progress,
  deadline,
}: AgendaEntry & { progress: EventProgress }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { collectedCount, plannedCount, locations } = progress;
  const isStarted =
    progress.bottleCount > 0 || locations.some(({ status }) => status !== 'pending');
  const nextLocation = findNextLocation(progress)?.location;
  const bottleText = t('fieldwork.bottleProgress', { collectedCount, count: plannedCount });
  const params = { eventId: event.id };

  function openNextStep(): void {
    if (!navigation.isFocused()) return;
    // The location list goes on the stack first, so that Back leads to it.
    navigation.navigate('EventRun', params);
    if (nextLocation)
      navigation.navigate('LocationWork', { ...params, locationId: nextLocation.id });
    else navigation.navigate('FinishEvent', params);
  }

  return (
    <Card isHighlighted className="gap-3">
      <Pressable
        role="button"
        aria-label={t('home.openEvent', { name: event.name })}
        accessibilityHint={joinDetails(project.name, bottleText)}
        onPress={() => navigation.navigate('EventRun', params)}
        className="gap-2 active:opacity-60"
      >
        <View>
          <View className="flex-row flex-wrap items-center justify-between gap-x-2 gap-y-1">
            <AppText variant="title" className="max-w-full" numberOfLines={3}>
              {event.name}
            </AppText>
            {isStarted && <Chip tone="brand" label={t('terms.eventStatus.in_progress')} />}
          </View>
          <AppText variant="detail" color="muted" numberOfLines={2}>
            {joinDetails(project.name, project.shortCode)}
          </AppText>
        </View>
        {!isStarted && event.instructions !== '' && (
          <AppText variant="detail" numberOfLines={3}>
            {event.instructions}
          </AppText>
        )}
        <View className="flex-row flex-wrap justify-between gap-x-3">
          <AppText variant="label">{bottleText}</AppText>
          <AppText variant="detail" color="muted">
            {t('home.locationProgress', {
              resolvedCount: progress.resolvedLocationCount,
              count: locations.length,
            })}
          </AppText>
        </View>
        <ProgressBar label={bottleText} value={collectedCount} total={plannedCount} />
        {deadline && (
          <ChipRow className="mt-1">
            <HoldTimeChip deadline={deadline} showsAnalysis />
          </ChipRow>
        )}
      </Pressable>
      <Button
        icon={ArrowRight}
        label={
          nextLocation
            ? t(isStarted ? 'home.continueAt' : 'home.startAt', { name: nextLocation.name })
            : t('fieldwork.finish.title')
        }
        onPress={openNextStep}
      />
    </Card>
  );
}
