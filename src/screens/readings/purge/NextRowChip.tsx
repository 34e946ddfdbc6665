import Timer from 'lucide-react-native/icons/timer';
import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from '../../../components/cards/Chip';
import { PURGE_ROW_INTERVAL_MS } from '../../../domain/readings/purgeRows';
import { formatInZone } from '../../../domain/times';
import { useServices } from '../../../store/hooks';
import { useCurrentTime } from '../../../store/useCurrentTime';

/** A purge whose next row is later than this has ended. */
const MAX_OVERDUE_MS = 30 * 60_000;

export function NextRowChip({ lastRowTime }: { lastRowTime: string }): ReactNode {
  const { t } = useTranslation();
  const { clock, haptics } = useServices();
  const dueMs = Date.parse(lastRowTime) + PURGE_ROW_INTERVAL_MS;
  const remainingMs = Math.min(dueMs - useCurrentTime(1000).getTime(), PURGE_ROW_INTERVAL_MS);

  useEffect(() => {
    const delayMs = dueMs - clock.getTime().getTime();
    return delayMs > 0 ? clock.startTimer(haptics.signalSuccess, delayMs) : undefined;
  }, [clock, dueMs, haptics]);

  if (remainingMs < -MAX_OVERDUE_MS) return null;
  if (remainingMs <= 0)
    return <Chip tone="active" icon={Timer} label={t('readings.purge.rowDue')} />;
  const time = formatInZone(new Date(remainingMs), 'UTC', 'm:ss');
  return <Chip tone="brand" icon={Timer} label={t('readings.purge.nextRow', { time })} />;
}
