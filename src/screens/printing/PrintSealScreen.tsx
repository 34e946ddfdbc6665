import LockOpen from 'lucide-react-native/icons/lock-open';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../components/feedback/EmptyState';
import { FallbackScreen } from '../../components/navigation/FallbackScreen';
import { Header } from '../../components/navigation/Header';
import { Screen } from '../../components/navigation/Screen';
import type { ScreenProps } from '../../components/navigation/types';
import { loadSealLabel } from '../../database/labelsForSeals';
import { getEventPosition } from '../../domain/custody/events';
import { useDatabaseQuery } from '../../store/useQuery';
import { PrintStep } from './PrintStep';
import { RecordSummary } from './RecordSummary';

export function PrintSealScreen({ route }: ScreenProps<'PrintSeal'>): ReactNode {
  const { t } = useTranslation();
  const query = useDatabaseQuery(loadSealLabel, route.params.coolerId);
  const title = t('printing.sealTitle');
  if (!query.data) return <FallbackScreen title={title} query={query} />;
  if (query.data === 'unsealed') {
    return (
      <Screen header={<Header title={title} />}>
        <EmptyState
          icon={LockOpen}
          title={t('printing.noSealTitle')}
          message={t('printing.noSealMessage')}
        />
      </Screen>
    );
  }
  const { label, sealedEvent, coolerName, timeZone } = query.data;
  return (
    <PrintStep header={<Header title={title} subtitle={coolerName} />} kind="seal" labels={[label]}>
      <RecordSummary
        eventType="sealed"
        time={sealedEvent.deviceTime}
        timeZone={timeZone}
        position={getEventPosition(sealedEvent)}
      />
    </PrintStep>
  );
}
