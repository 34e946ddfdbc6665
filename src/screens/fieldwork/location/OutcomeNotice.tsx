import Ban from 'lucide-react-native/icons/ban';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/buttons/Button';
import { Notice } from '../../../components/feedback/Notice';
import { PositionLine } from '../../../components/position/PositionLine';
import type { LocationOverview } from '../../../database/fieldworkLocations';

interface OutcomeNoticeProps {
  overview: LocationOverview;
  onReopen: (() => void) | null;
}

/** Renders nothing unless a user has closed the location. */
export function OutcomeNotice({
  overview: { visit, status },
  onReopen,
}: OutcomeNoticeProps): ReactNode {
  const { t } = useTranslation();
  if (visit === null || visit.outcome === 'open') return null;
  const appearance =
    status === 'not_sampled'
      ? ({ tone: 'warning', icon: Ban, title: t('fieldwork.status.not_sampled') } as const)
      : ({ tone: 'success', title: t('fieldwork.location.closed') } as const);
  return (
    <Notice
      {...appearance}
      message={visit.outcomeReason}
      trailing={
        onReopen && (
          <Button variant="link" label={t('fieldwork.location.reopen')} onPress={onReopen} />
        )
      }
    >
      <PositionLine position={visit} />
    </Notice>
  );
}
