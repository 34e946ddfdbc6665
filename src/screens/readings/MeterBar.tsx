import Bluetooth from 'lucide-react-native/icons/bluetooth';
import BluetoothOff from 'lucide-react-native/icons/bluetooth-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { DeviceBar } from '../../components/cards/DeviceBar';
import { useAppNavigation } from '../../components/navigation/useAppNavigation';
import type { VisitKey } from '../../database/readings';
import { isMeterConnected } from '../../services/meter/MeterLink';
import { describeMeterState } from './meter/describeMeterState';
import { useBluetoothStatus, useMeterState } from './meter/useMeter';

interface MeterBarProps extends VisitKey {
  /** Returns to the current screen as soon as a meter connects. */
  isPairingOnly?: boolean;
}

export function MeterBar(params: MeterBarProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const meterState = useMeterState();
  const bluetoothStatus = useBluetoothStatus();
  const isUnavailable = bluetoothStatus === 'denied' || bluetoothStatus === 'off';
  const connectionState = isMeterConnected(meterState) ? 'connected' : 'disconnected';
  return (
    <DeviceBar
      state={isUnavailable ? 'unavailable' : connectionState}
      icon={isUnavailable ? BluetoothOff : Bluetooth}
      title={t('meters.title')}
      detail={isUnavailable ? t(`meters.bar.${bluetoothStatus}`) : describeMeterState(meterState)}
      onPress={() => navigation.navigate('Meter', params)}
    />
  );
}
