import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import LocateOff from 'lucide-react-native/icons/locate-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from '../cards/Chip';
import type { Position } from './usePosition';

export function GpsChip({ position: { permission, stamp } }: { position: Position }): ReactNode {
  const { t } = useTranslation();
  if (permission === 'denied')
    return <Chip tone="danger" icon={LocateOff} label={t('position.locationOff')} />;
  if (stamp.accuracyM === null)
    return <Chip tone="warning" icon={LocateOff} label={t('position.searching')} />;
  const meters = Math.ceil(stamp.accuracyM);
  return stamp.isLowAccuracy ? (
    <Chip tone="danger" icon={LocateOff} label={t('position.lowAccuracyMeters', { meters })} />
  ) : (
    <Chip tone="success" icon={LocateFixed} label={t('position.gps', { meters })} />
  );
}
