import FlaskConical from 'lucide-react-native/icons/flask-conical';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/buttons/Button';
import { ChipRow } from '../../../components/cards/Chip';
import { EmptyState } from '../../../components/feedback/EmptyState';
import { InstructionPanel } from '../../../components/feedback/InstructionPanel';
import { FallbackScreen } from '../../../components/navigation/FallbackScreen';
import { Header } from '../../../components/navigation/Header';
import { Screen } from '../../../components/navigation/Screen';
import type { ScreenProps } from '../../../components/navigation/types';
import { useAppNavigation } from '../../../components/navigation/useAppNavigation';
import { GpsChip } from '../../../components/position/GpsChip';
import { type CollectionState, findCollectionState } from '../../../database/fieldworkLocations';
import { findWorkBlocker } from '../../../domain/fieldwork/collection';
import { joinInstructions } from '../../../domain/fieldwork/descriptions';
import { useAccount, useWorkspace } from '../../../store/hooks';
import { useDatabaseQuery } from '../../../store/useQuery';
import { BlockerNotice } from '../BlockerNotice';
import { SampleGroups } from './SampleGroups';
import { useCollection } from './useCollection';

function BlankList({ state }: { state: CollectionState }): ReactNode {
  const { t } = useTranslation();
  const { navigate } = useAppNavigation();
  const { sync } = useWorkspace();
  const { event, plannedSamples, sampleSets } = state;
  const blocker = findWorkBlocker(state, useAccount());
  const collection = useCollection(state, (sampleIds) => navigate('PrintLabels', { sampleIds }));
  const instructions = joinInstructions([], plannedSamples);
  return (
    <Screen
      header={<Header title={t('fieldwork.blanks.title')} subtitle={event.name} />}
      actions={[collection.start]}
      onRefresh={sync.syncNow}
      footer={
        blocker === null && (
          <Button
            variant={plannedSamples.length > 0 ? 'secondary' : 'primary'}
            label={t('fieldwork.addBlank')}
            isWide
            onPress={() => navigate('AddSample', { eventId: event.id, locationId: null })}
          />
        )
      }
    >
      <ChipRow className="justify-center">
        <GpsChip position={collection.position} />
      </ChipRow>
      <BlockerNotice blocker={blocker} />
      {instructions !== '' && <InstructionPanel text={instructions} />}
      <SampleGroups state={state} onCollect={blocker ? null : collection.start.run} />
      {plannedSamples.length + sampleSets.length === 0 && (
        <EmptyState
          icon={FlaskConical}
          title={t('fieldwork.blanks.emptyTitle')}
          message={t('fieldwork.blanks.emptyMessage')}
        />
      )}
      {collection.overlay}
    </Screen>
  );
}

export function BlanksScreen({ route }: ScreenProps<'Blanks'>): ReactNode {
  const { t } = useTranslation();
  const query = useDatabaseQuery(findCollectionState, route.params.eventId, null);
  if (!query.data) return <FallbackScreen title={t('fieldwork.blanks.title')} query={query} />;
  return <BlankList state={query.data} />;
}
