import Printer from 'lucide-react-native/icons/printer';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../components/feedback/EmptyState';
import { FallbackScreen } from '../../components/navigation/FallbackScreen';
import { Header } from '../../components/navigation/Header';
import { Screen } from '../../components/navigation/Screen';
import type { ScreenProps } from '../../components/navigation/types';
import { loadBottleLabels } from '../../database/labelsForBottles';
import { joinDetails } from '../../domain/text';
import { useDatabaseQuery } from '../../store/useQuery';
import { PrintStep } from './PrintStep';
import { RecordSummary } from './RecordSummary';

export function PrintLabelsScreen({ route }: ScreenProps<'PrintLabels'>): ReactNode {
  const { t } = useTranslation();
  const query = useDatabaseQuery(loadBottleLabels, route.params.sampleIds);
  const title = t('printing.labelsTitle');
  if (!query.data) return <FallbackScreen title={title} query={query} />;
  const { labels, firstSample, sourceName, timeZone } = query.data;
  if (labels.length === 0) {
    return (
      <Screen header={<Header title={title} />}>
        <EmptyState
          icon={Printer}
          title={t('printing.voidedTitle')}
          message={t('printing.voidedMessage')}
        />
      </Screen>
    );
  }
  const subtitle = joinDetails(sourceName, t('terms.bottleCount', { count: labels.length }));
  return (
    <PrintStep header={<Header title={title} subtitle={subtitle} />} kind="bottle" labels={labels}>
      <RecordSummary
        eventType="collected"
        time={firstSample.collectedAt}
        timeZone={timeZone}
        position={firstSample}
      />
    </PrintStep>
  );
}
