import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { FallbackScreen } from '../../components/navigation/FallbackScreen';
import type { ScreenProps } from '../../components/navigation/types';
import { findCoolerDetails } from '../../database/coolerPacking';
import { useAccount } from '../../store/hooks';
import { useDatabaseQuery } from '../../store/useQuery';
import { PackingView } from './packing/PackingView';
import { SummaryView } from './summary/SummaryView';

export function CoolerScreen({ route }: ScreenProps<'Cooler'>): ReactNode {
  const { t } = useTranslation();
  const account = useAccount();
  const query = useDatabaseQuery(findCoolerDetails, route.params.coolerId);
  if (!query.data) return <FallbackScreen title={t('coolers.cooler')} query={query} />;
  const { status, custodianId } = query.data.cooler;
  return status === 'open' && custodianId === account.id ? (
    <PackingView details={query.data} />
  ) : (
    <SummaryView query={query} details={query.data} scannedSeal={route.params.seal} />
  );
}
