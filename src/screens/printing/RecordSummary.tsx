import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SuccessMark } from '../../components/feedback/SuccessMark';
import { PositionLine } from '../../components/position/PositionLine';
import { AppText } from '../../components/text/AppText';
import type { RecordPosition } from '../../domain/position';
import { formatDateTime, formatTime, getCalendarDate } from '../../domain/times';
import { useServices } from '../../store/hooks';

interface RecordSummaryProps {
  eventType: 'collected' | 'sealed';
  time: string;
  timeZone: string;
  position: RecordPosition;
}

/** Shows that the record is saved, whatever happens to its label. */
export function RecordSummary({
  eventType,
  time,
  timeZone,
  position,
}: RecordSummaryProps): ReactNode {
  const { t } = useTranslation();
  const { clock } = useServices();
  const isToday = getCalendarDate(time, timeZone) === getCalendarDate(clock.getTime(), timeZone);
  return (
    <View className="items-center gap-1 pb-1">
      <SuccessMark size={64} />
      <AppText variant="title" className="text-center">
        {isToday
          ? t(`printing.${eventType}At`, { time: formatTime(time, timeZone) })
          : t(`printing.${eventType}On`, { time: formatDateTime(time, timeZone) })}
      </AppText>
      <PositionLine position={position} />
    </View>
  );
}
