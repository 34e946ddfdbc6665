import Ban from 'lucide-react-native/icons/ban';
import Check from 'lucide-react-native/icons/check';
import FlaskConical from 'lucide-react-native/icons/flask-conical';
import Package from 'lucide-react-native/icons/package';
import Printer from 'lucide-react-native/icons/printer';
import Truck from 'lucide-react-native/icons/truck';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip, ChipRow } from '../../../components/cards/Chip';
import { HoldTimeChip } from '../../../components/cards/HoldTimeChip';
import { RowCard } from '../../../components/cards/Row';
import { VoidChip } from '../../../components/cards/VoidChip';
import { PositionLine } from '../../../components/position/PositionLine';
import { AppText } from '../../../components/text/AppText';
import type { SetBottle } from '../../../database/samples';
import { getHoldDeadline } from '../../../domain/holdTimes';
import { joinDetails } from '../../../domain/text';
import { formatDateTime } from '../../../domain/times';

const STATUS_CHIPS = {
  collected: { tone: 'success', icon: Check },
  packed: { tone: 'brand', icon: Package },
  in_transit: { tone: 'active', icon: Truck },
  received: { tone: 'success', icon: FlaskConical },
  rejected: { tone: 'danger', icon: Ban },
} as const;

interface BottleCardProps {
  bottle: SetBottle;
  timeZone: string;
  onPress(): void;
}

export function BottleCard({ bottle, timeZone, onPress }: BottleCardProps): ReactNode {
  const { t } = useTranslation();
  const { status, voidReason, labelPrintCount, collectedAt, recordedAt } = bottle;
  return (
    <RowCard
      title={bottle.code}
      isCode
      detail={joinDetails(bottle.analyses.join(', '), bottle.bottleType, bottle.preservative)}
      onPress={onPress}
    >
      <PositionLine timeText={formatDateTime(collectedAt, timeZone)} position={bottle} />
      {collectedAt !== recordedAt && (
        <AppText variant="captionStrong" color="warning">
          {t('fieldwork.set.recordedTime', { time: formatDateTime(recordedAt, timeZone) })}
        </AppText>
      )}
      <ChipRow className="mt-2">
        {voidReason ? (
          <VoidChip reason={voidReason} />
        ) : (
          <Chip {...STATUS_CHIPS[status]} label={t(`fieldwork.set.status.${status}`)} />
        )}
        {labelPrintCount === 0 && !voidReason && (
          <Chip tone="warning" icon={Printer} label={t('fieldwork.set.labelNotPrinted')} />
        )}
        {labelPrintCount > 1 && (
          <Chip icon={Printer} label={t('printing.printCount', { count: labelPrintCount })} />
        )}
        {status !== 'received' && status !== 'rejected' && (
          <HoldTimeChip deadline={getHoldDeadline(bottle)} />
        )}
      </ChipRow>
    </RowCard>
  );
}
