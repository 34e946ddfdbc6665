import Plus from 'lucide-react-native/icons/plus';
import Ruler from 'lucide-react-native/icons/ruler';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { updateVisit } from '../../../commands/fieldwork/updateVisit';
import { Button } from '../../../components/buttons/Button';
import { IconButton } from '../../../components/buttons/IconButton';
import { Chip, ChipRow } from '../../../components/cards/Chip';
import { InstructionPanel } from '../../../components/feedback/InstructionPanel';
import { Notice } from '../../../components/feedback/Notice';
import { FallbackScreen } from '../../../components/navigation/FallbackScreen';
import { Header } from '../../../components/navigation/Header';
import { Screen } from '../../../components/navigation/Screen';
import type { ScreenProps } from '../../../components/navigation/types';
import { useAppNavigation } from '../../../components/navigation/useAppNavigation';
import { GpsChip } from '../../../components/position/GpsChip';
import { findLocationOverview, type LocationOverview } from '../../../database/fieldworkLocations';
import { findWorkBlocker } from '../../../domain/fieldwork/collection';
import { describeLocation, joinInstructions } from '../../../domain/fieldwork/descriptions';
import { formatMeasurement } from '../../../domain/readings/parameters';
import type { LocationVisit } from '../../../domain/records';
import { useAccount, useWorkspace } from '../../../store/hooks';
import { useAsyncAction } from '../../../store/useAsyncAction';
import { useDatabaseQuery } from '../../../store/useQuery';
import { BlockerNotice } from '../BlockerNotice';
import { SampleGroups } from '../collect/SampleGroups';
import { useCollection } from '../collect/useCollection';
import { LocationFooter } from './LocationFooter';
import { LocationNotes } from './LocationNotes';
import { LocationTools } from './LocationTools';
import { OutcomeNotice } from './OutcomeNotice';

function LocationWorkContent({ overview }: { overview: LocationOverview }): ReactNode {
  const { t } = useTranslation();
  const { navigate } = useAppNavigation();
  const workspace = useWorkspace();
  const { project, event, location, visit, plannedSamples, waterLevel } = overview;
  const visitKey = { eventId: event.id, locationId: location.id };
  const blocker = findWorkBlocker(overview, useAccount());
  const collection = useCollection(overview, (sampleIds) => navigate('PrintLabels', { sampleIds }));
  const saveOutcome = (outcome: LocationVisit['outcome'], outcomeReason = ''): Promise<void> =>
    updateVisit(workspace, visitKey, { outcome, outcomeReason }, collection.position.readStamp());
  const setOutcome = useAsyncAction(saveOutcome);
  const canCollect = blocker === null && (visit?.outcome ?? 'open') === 'open';
  const instructions = joinInstructions([location.notes, event.instructions], plannedSamples);
  const addSample = {
    label: t('fieldwork.addSample'),
    onPress: () => navigate('AddSample', visitKey),
  };
  return (
    <Screen
      header={
        <Header
          title={location.name}
          subtitle={describeLocation(location, project.lengthUnit)}
          action={canCollect && <IconButton icon={Plus} {...addSample} />}
        />
      }
      actions={[collection.start, setOutcome]}
      onRefresh={workspace.sync.syncNow}
      footer={
        blocker === null && (
          <LocationFooter
            overview={overview}
            onCollect={collection.start.run}
            onMarkDone={() => setOutcome.run('done')}
            onSaveOutcome={saveOutcome}
          />
        )
      }
    >
      <ChipRow className="justify-center">
        <GpsChip position={collection.position} />
        {waterLevel && (
          <Chip
            icon={Ruler}
            label={t('fieldwork.location.waterLevel', { value: formatMeasurement(waterLevel) })}
          />
        )}
      </ChipRow>
      <BlockerNotice blocker={blocker} />
      <OutcomeNotice overview={overview} onReopen={blocker ? null : () => setOutcome.run('open')} />
      {instructions !== '' && <InstructionPanel text={instructions} />}
      <LocationTools visitKey={visitKey} photoCount={overview.photoCount} />
      <SampleGroups state={overview} onCollect={canCollect ? collection.start.run : null} />
      {plannedSamples.length + overview.sampleSets.length === 0 && (
        <Notice
          message={t('fieldwork.location.noPlan')}
          trailing={canCollect && <Button variant="link" {...addSample} label={t('common.add')} />}
        />
      )}
      <LocationNotes overview={overview} visitKey={visitKey} />
      {collection.overlay}
    </Screen>
  );
}

export function LocationWorkScreen({ route }: ScreenProps<'LocationWork'>): ReactNode {
  const { t } = useTranslation();
  const { eventId, locationId } = route.params;
  const query = useDatabaseQuery(findLocationOverview, eventId, locationId);
  if (!query.data) return <FallbackScreen title={t('fieldwork.location.title')} query={query} />;
  return <LocationWorkContent overview={query.data} />;
}
