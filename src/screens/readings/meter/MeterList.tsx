import BluetoothOff from 'lucide-react-native/icons/bluetooth-off';
import BluetoothSearching from 'lucide-react-native/icons/bluetooth-searching';
import Signal from 'lucide-react-native/icons/signal';
import SignalHigh from 'lucide-react-native/icons/signal-high';
import SignalMedium from 'lucide-react-native/icons/signal-medium';
import { type ReactNode, useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { Button } from '../../../components/buttons/Button';
import { Chip } from '../../../components/cards/Chip';
import { Disc } from '../../../components/cards/Disc';
import { RowCard } from '../../../components/cards/Row';
import { describeError } from '../../../components/feedback/describeError';
import { EmptyState } from '../../../components/feedback/EmptyState';
import { AppText } from '../../../components/text/AppText';
import { SectionTitle } from '../../../components/text/SectionTitle';
import { colors } from '../../../constants/theme';
import { lastMeterSetting } from '../../../database/meters';
import { formatDecimal } from '../../../domain/numbers';
import { joinDetails } from '../../../domain/text';
import type { Advertisement } from '../../../services/meter/BleRadio';
import type { Meter } from '../../../services/meter/MeterLink';
import { useDatabaseQuery } from '../../../store/useQuery';
import { useMeterScan } from './useMeterScan';

const SIGNAL_LEVELS = [
  { name: 'strong', minRssi: -67, icon: Signal },
  { name: 'fair', minRssi: -82, icon: SignalHigh },
  { name: 'weak', minRssi: -Infinity, icon: SignalMedium },
] as const;

interface MeterCardProps {
  meter: Advertisement;
  isLastUsed: boolean;
  onPress(): void;
}

function MeterCard({ meter: { name, rssi }, isLastUsed, onPress }: MeterCardProps): ReactNode {
  const { t } = useTranslation();
  const level = SIGNAL_LEVELS.find(({ minRssi }) => (rssi ?? -Infinity) >= minRssi)!;
  return (
    <RowCard
      title={name}
      detail={joinDetails(
        t(`meters.signal.${level.name}`),
        rssi !== null && t('meters.signalLevel', { level: formatDecimal(rssi) }),
      )}
      accessibilityLabel={t('meters.connect', { name })}
      leading={<Disc icon={level.icon} tone="brand" />}
      trailing={isLastUsed && <Chip tone="brand" label={t('meters.lastUsed')} />}
      isHighlighted={isLastUsed}
      onPress={onPress}
    />
  );
}

interface MeterListProps {
  /** Selects the last used meter as soon as it is in range. */
  selectsLastMeter: boolean;
  onSelect(meter: Meter): void;
}

export function MeterList({ selectsLastMeter, onSelect }: MeterListProps): ReactNode {
  const { t } = useTranslation();
  const { meters, error, restartScan } = useMeterScan();
  const lastDeviceId = useDatabaseQuery(lastMeterSetting.readValue).data?.deviceId;
  const lastMeter = meters.find((meter) => meter.deviceId === lastDeviceId);
  const selectMeter = useEffectEvent(onSelect);
  useEffect(() => {
    if (selectsLastMeter && lastMeter) selectMeter(lastMeter);
  }, [lastMeter, selectsLastMeter]);

  if (error) {
    return (
      <EmptyState
        icon={BluetoothOff}
        title={t('meters.scanStopped')}
        message={describeError(error)}
      >
        <Button label={t('common.retry')} onPress={restartScan} />
      </EmptyState>
    );
  }
  return (
    <>
      <SectionTitle
        title={t('meters.nearby')}
        trailing={<ActivityIndicator aria-label={t('meters.searching')} color={colors.brand} />}
      />
      {meters.map((meter) => (
        <MeterCard
          key={meter.deviceId}
          meter={meter}
          isLastUsed={meter === lastMeter}
          onPress={() => onSelect(meter)}
        />
      ))}
      {meters.length === 0 && (
        <EmptyState
          icon={BluetoothSearching}
          title={t('meters.searching')}
          message={t('meters.searchingMessage')}
        />
      )}
      <AppText variant="detail" color="muted" className="text-center">
        {t('meters.supported')}
      </AppText>
    </>
  );
}
