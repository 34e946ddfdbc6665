import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { collectSamples } from '../../../commands/fieldwork/collectSamples';
import { Button } from '../../../components/buttons/Button';
import { ErrorNotice } from '../../../components/feedback/ErrorNotice';
import { CheckRow } from '../../../components/fields/CheckRow';
import type { PositionGate } from '../../../components/position/usePositionGate';
import { Sheet } from '../../../components/sheets/Sheet';
import { MAX_TEXT_LENGTH } from '../../../constants/limits';
import { type CollectionState, findNearerLocation } from '../../../database/fieldworkLocations';
import { createTextSchema } from '../../../domain/fieldSchemas';
import { type CollectionLine, countBottles } from '../../../domain/fieldwork/collection';
import type { Location } from '../../../domain/records';
import { useWorkspace } from '../../../store/hooks';
import { useAsyncAction } from '../../../store/useAsyncAction';
import { BottleCounters } from './BottleCounters';
import { NearerLocationDialog } from './NearerLocationDialog';
import { UnstableReasonFields } from './UnstableReasonFields';

const reasonSchema = createTextSchema(MAX_TEXT_LENGTH);

interface CollectSheetProps {
  state: CollectionState;
  initialLines: CollectionLine[];
  gate: PositionGate;
  onCollected(sampleIds: string[]): void;
  onClose(): void;
}

export function CollectSheet(props: CollectSheetProps): ReactNode {
  const { state, initialLines, gate, onCollected, onClose } = props;
  const { event, location } = state;
  const { t } = useTranslation();
  const workspace = useWorkspace();
  const [firstSampleId] = useState(() => workspace.services.crypto.createUuid());
  const [lines, setLines] = useState(initialLines);
  const [isComposite, setIsComposite] = useState(state.sampleSets.at(-1)?.isComposite ?? false);
  const [reasonText, setReasonText] = useState('');
  const [isSubmitted, setIsSubmitted] = useState(false);
  const [nearerLocation, setNearerLocation] = useState<Location | null>(null);
  const reason = state.needsUnstableReason ? reasonSchema.safeParse(reasonText) : null;

  const collect = useAsyncAction(async (isLocationConfirmed: boolean) => {
    setIsSubmitted(true);
    const position = reason?.error ? null : await gate.acquireStamp();
    if (position === null) return;
    if (location && !isLocationConfirmed) {
      const otherLocation = await findNearerLocation(workspace.database, location, position);
      setNearerLocation(otherLocation);
      if (otherLocation) return;
    }
    const samples = await collectSamples(workspace, {
      eventId: event.id,
      locationId: location?.id ?? null,
      lines,
      position,
      isComposite,
      unstableReason: reason?.data,
      firstSampleId,
    });
    workspace.services.haptics.signalSuccess();
    onClose();
    onCollected(samples.map((sample) => sample.id));
  });

  const count = countBottles(lines);
  return (
    <Sheet
      title={
        location
          ? t('fieldwork.collect.title', { name: location.name })
          : t('fieldwork.collect.titleBlanks')
      }
      hasUnsavedEdits={reasonText !== ''}
      onClose={onClose}
      footer={
        <View className="flex-1 gap-3">
          <ErrorNotice source={collect} />
          <Button
            label={t('fieldwork.collect.confirm', { count })}
            isDisabled={count === 0}
            isBusy={collect.isRunning}
            onPress={() => collect.run(false)}
          />
        </View>
      }
    >
      {reason && (
        <UnstableReasonFields
          text={reasonText}
          error={isSubmitted ? reason.error?.issues[0]?.message : undefined}
          onChange={setReasonText}
        />
      )}
      <BottleCounters
        lines={lines}
        initialLines={initialLines}
        lengthUnit={state.project.lengthUnit}
        onChange={setLines}
      />
      {location && location.type !== 'well' && (
        <CheckRow
          label={t('fieldwork.collect.composite')}
          detail={t('fieldwork.collect.compositeDetail')}
          isChecked={isComposite}
          onChange={setIsComposite}
        />
      )}
      {gate.prompt}
      {location && nearerLocation && (
        <NearerLocationDialog
          location={location}
          nearerLocation={nearerLocation}
          onConfirm={() => void collect.run(true)}
          onClose={() => setNearerLocation(null)}
        />
      )}
    </Sheet>
  );
}
