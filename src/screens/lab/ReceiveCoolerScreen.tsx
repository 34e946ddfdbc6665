import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { receiveCooler } from '../../commands/custody/receiveCooler';
import { FallbackScreen } from '../../components/navigation/FallbackScreen';
import type { ScreenProps } from '../../components/navigation/types';
import { findCoolerOverview } from '../../database/coolerLists';
import { findOfferTicket } from '../../domain/coolers/overview';
import { useWorkspace } from '../../store/hooks';
import { useDatabaseQuery } from '../../store/useQuery';
import { useSyncPolling } from '../../store/useSyncPolling';
import { ReceiptSteps } from './ReceiptSteps';

const POLL_INTERVAL_MS = 5000;

export function ReceiveCoolerScreen({ route }: ScreenProps<'ReceiveCooler'>): ReactNode {
  const { t } = useTranslation();
  const workspace = useWorkspace();
  const { coolerId, seal, ticket } = route.params;
  const query = useDatabaseQuery(findCoolerOverview, coolerId);
  useSyncPolling(POLL_INTERVAL_MS);
  // A null result is a cooler that has not synced, which is received from its seal alone.
  if (query.data === undefined)
    return <FallbackScreen title={t('lab.receiveTitle')} query={query} />;
  const syncedTicket = query.data?.pendingOffer?.toLabId ? findOfferTicket(query.data) : null;
  return (
    <ReceiptSteps
      coolerId={coolerId}
      recordedSealCode={query.data?.cooler.sealCode}
      bottleCodes={query.data?.bottles.map((bottle) => bottle.code) ?? []}
      ticket={ticket ?? syncedTicket}
      initialSeal={seal}
      onReceive={(values) => receiveCooler(workspace, { ...values, coolerId, ticket })}
    />
  );
}
