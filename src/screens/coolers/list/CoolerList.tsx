import PackageCheck from 'lucide-react-native/icons/package-check';
import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../../components/feedback/EmptyState';
import { PillToggle } from '../../../components/fields/PillToggle';
import { ListScreen } from '../../../components/navigation/ListScreen';
import type { ScreenFrameProps } from '../../../components/navigation/ScreenFrame';
import { listActiveCoolers, listReceivedCoolers } from '../../../database/coolerLists';
import type { CoolerOverview } from '../../../domain/coolers/overview';
import { useAccount, useWorkspace } from '../../../store/hooks';
import { useDatabaseQuery } from '../../../store/useQuery';
import { useSyncPolling } from '../../../store/useSyncPolling';
import { CoolerCard } from './CoolerCard';

const PAGE_SIZE = 15;
const POLL_INTERVAL_MS = 15_000;

interface CoolerListProps extends ScreenFrameProps {
  /** Without it, the list has no toggle and shows only active coolers. */
  activeLabelKey?: 'coolers.active' | 'lab.incoming';
  emptyState: ReactElement;
}

/** Coolers offered to the user come first, then those that they hold. */
function getPriority({ pendingOffer, cooler }: CoolerOverview, userId: string): number {
  if (pendingOffer) return pendingOffer.toUserId === userId ? 2 : 0;
  return Number(cooler.custodianId === userId);
}

export function CoolerList({
  activeLabelKey,
  emptyState,
  ...frameProps
}: CoolerListProps): ReactNode {
  const { t } = useTranslation();
  const { sync } = useWorkspace();
  const { id: userId, labId } = useAccount();
  // Zero selects the active list.
  const [receivedLimit, setReceivedLimit] = useState(0);
  const activeQuery = useDatabaseQuery(listActiveCoolers, labId);
  const receivedQuery = useDatabaseQuery(listReceivedCoolers, labId, Math.max(receivedLimit, 1));
  useSyncPolling(POLL_INTERVAL_MS);
  const showsReceived = receivedLimit > 0;
  const activeCoolers = activeQuery.data
    ?.slice()
    .sort((left, right) => getPriority(right, userId) - getPriority(left, userId));
  const receivedEmptyState = (
    <EmptyState
      icon={PackageCheck}
      title={t('coolers.receivedEmptyTitle')}
      message={t('coolers.receivedEmptyMessage')}
    />
  );

  function loadNextPage(): void {
    const isPageFull = showsReceived && receivedQuery.data?.length === receivedLimit;
    if (isPageFull) setReceivedLimit(receivedLimit + PAGE_SIZE);
  }

  return (
    <ListScreen
      {...frameProps}
      query={showsReceived ? receivedQuery : activeQuery}
      items={showsReceived ? receivedQuery.data : activeCoolers}
      renderItem={(overview, index) => (
        <CoolerCard overview={overview} isHighlighted={!showsReceived && index === 0} />
      )}
      emptyState={showsReceived ? receivedEmptyState : emptyState}
      onRefresh={sync.syncNow}
      onEndReached={loadNextPage}
    >
      {activeLabelKey && (
        <PillToggle
          options={[
            { value: 'active', label: t(activeLabelKey, { count: activeCoolers?.length ?? 0 }) },
            { value: 'received', label: t('coolers.received') },
          ]}
          value={showsReceived ? 'received' : 'active'}
          onChange={(view) => setReceivedLimit(view === 'received' ? PAGE_SIZE : 0)}
        />
      )}
    </ListScreen>
  );
}
