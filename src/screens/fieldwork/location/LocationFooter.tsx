import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/buttons/Button';
import { useAppNavigation } from '../../../components/navigation/useAppNavigation';
import { ReasonSheet } from '../../../components/sheets/ReasonSheet';
import type { LocationOverview } from '../../../database/fieldworkLocations';
import { type CollectionLine, listRemainingLines } from '../../../domain/fieldwork/collection';
import { isResolved } from '../../../domain/fieldwork/progress';
import type { LocationVisit } from '../../../domain/records';

interface LocationFooterProps {
  overview: LocationOverview;
  onCollect(lines: CollectionLine[]): void;
  onMarkDone(): void;
  onSaveOutcome(outcome: LocationVisit['outcome'], reason: string): Promise<void>;
}

function NextStepButton({ overview }: { overview: LocationOverview }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { event, nextLocation } = overview;
  return nextLocation ? (
    <Button
      label={t('fieldwork.location.next', { name: nextLocation.name })}
      isWide
      onPress={() =>
        navigation.replace('LocationWork', { eventId: event.id, locationId: nextLocation.id })
      }
    />
  ) : (
    <Button
      label={t('fieldwork.location.backToList')}
      isWide
      onPress={() => navigation.popTo('EventRun', { eventId: event.id })}
    />
  );
}

export function LocationFooter({
  overview,
  onCollect,
  onMarkDone,
  onSaveOutcome,
}: LocationFooterProps): ReactNode {
  const { t } = useTranslation();
  const [isClosing, setIsClosing] = useState(false);
  if (isResolved(overview.status)) return <NextStepButton overview={overview} />;

  const { location, plannedSamples, samples } = overview;
  const remainingLines = listRemainingLines(plannedSamples, samples);
  const outcome = samples.some((sample) => !sample.voidReason) ? 'done' : 'not_sampled';
  return (
    <>
      <Button
        variant="secondary"
        label={t('fieldwork.location.cannotSample')}
        onPress={() => setIsClosing(true)}
      />
      {remainingLines.length > 0 ? (
        <Button
          label={t('fieldwork.collect.all', { count: remainingLines.length })}
          isWide
          onPress={() => onCollect(remainingLines)}
        />
      ) : (
        <Button label={t('fieldwork.location.markDone')} isWide onPress={onMarkDone} />
      )}
      {isClosing && (
        <ReasonSheet
          title={t(`fieldwork.location.closeTitle.${outcome}`, { name: location.name })}
          message={t('fieldwork.location.closeMessage')}
          suggestions={Object.values(t('fieldwork.location.closeReasons', { returnObjects: true }))}
          confirmLabel={t('fieldwork.location.close')}
          onSubmit={(reason) => onSaveOutcome(outcome, reason)}
          onClose={() => setIsClosing(false)}
        />
      )}
    </>
  );
}
