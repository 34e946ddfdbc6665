import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { FallbackScreen } from '../../../components/navigation/FallbackScreen';
import type { ScreenProps } from '../../../components/navigation/types';
import { buildPurgeDraftKey, readDraft } from '../../../database/readingsDrafts';
import { useDatabaseQuery } from '../../../store/useQuery';
import { useLocationReadings } from '../useLocationReadings';
import { PurgeRowForm } from './PurgeRowForm';

export function PurgeRowScreen({ route: { params } }: ScreenProps<'PurgeRow'>): ReactNode {
  const { t } = useTranslation();
  const query = useLocationReadings(params);
  const draftKey = buildPurgeDraftKey(params, params.purgeRowId);
  const draftQuery = useDatabaseQuery(readDraft, draftKey);
  if (!query.data || !draftQuery.data)
    return (
      <FallbackScreen title={t('readings.row.title')} query={query.data ? draftQuery : query} />
    );
  return (
    <PurgeRowForm
      records={query.data}
      purgeRowId={params.purgeRowId}
      draftKey={draftKey}
      draft={draftQuery.data}
    />
  );
}
