import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Printer from 'lucide-react-native/icons/printer';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/buttons/Button';
import { IconButton } from '../../../components/buttons/IconButton';
import { Notice } from '../../../components/feedback/Notice';
import { FallbackScreen } from '../../../components/navigation/FallbackScreen';
import { Header } from '../../../components/navigation/Header';
import { ListScreen } from '../../../components/navigation/ListScreen';
import type { ScreenProps } from '../../../components/navigation/types';
import { findSampleSetDetails } from '../../../database/samples';
import { useWorkspace } from '../../../store/hooks';
import { useDatabaseQuery } from '../../../store/useQuery';
import { BottleActions, type BottleSelection } from './BottleActions';
import { BottleCard } from './BottleCard';
import { SetSummary } from './SetSummary';

export function SampleSetScreen({ navigation, route }: ScreenProps<'SampleSet'>): ReactNode {
  const { t } = useTranslation();
  const { sync } = useWorkspace();
  const query = useDatabaseQuery(findSampleSetDetails, route.params.sampleSetId);
  const [selection, setSelection] = useState<BottleSelection | null>(null);
  if (!query.data) return <FallbackScreen title={t('fieldwork.set.title')} query={query} />;

  const { event, project, sampleSet, bottles } = query.data;
  const unvoidedBottles = bottles.filter((bottle) => !bottle.voidReason);
  const unprintedBottles = unvoidedBottles.filter((bottle) => bottle.labelPrintCount === 0);
  const isReprint = unprintedBottles.length === 0;
  const sampleIds = (isReprint ? unvoidedBottles : unprintedBottles).map((bottle) => bottle.id);
  const menuButton = (
    <IconButton
      icon={Ellipsis}
      label={t('common.moreActions')}
      onPress={() => setSelection({ name: sampleSet.name, bottles: unvoidedBottles })}
    />
  );
  return (
    <>
      <ListScreen
        header={
          <Header
            title={t('fieldwork.set.title')}
            subtitle={event.name}
            action={sampleIds.length > 0 && menuButton}
          />
        }
        footer={
          sampleIds.length > 0 && (
            <Button
              variant={isReprint ? 'secondary' : 'primary'}
              icon={Printer}
              label={t(isReprint ? 'printing.reprintLabels' : 'printing.printLabels', {
                count: sampleIds.length,
              })}
              isWide
              onPress={() => navigation.navigate('PrintLabels', { sampleIds })}
            />
          )
        }
        query={query}
        items={bottles}
        onRefresh={sync.syncNow}
        renderItem={(bottle) => (
          <BottleCard
            bottle={bottle}
            timeZone={project.timeZone}
            onPress={() => setSelection({ name: bottle.code, bottles: [bottle] })}
          />
        )}
        emptyState={<Notice message={t('fieldwork.set.emptyMessage')} />}
      >
        <SetSummary details={query.data} />
      </ListScreen>
      {selection && (
        <BottleActions selection={selection} timeZone={project.timeZone} onChange={setSelection} />
      )}
    </>
  );
}
